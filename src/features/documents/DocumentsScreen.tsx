import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { InvoiceScreen } from '@/features/invoices/InvoiceScreen';
import { QuoteScreen } from '@/features/quotes/QuoteScreen';
import { QUOTE_STATUSES } from '@/domain/quote';
import type { Context } from '@/services/context';
import { listInvoices, listQuotes, type DocumentSummary } from '@/services/documents/documentLists';
import { Choice } from '@/ui/Choice';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { SplitView, type Selection } from '@/ui/SplitView';
import { TabStrip } from '@/ui/TabStrip';
import { usePaging } from '@/ui/usePaging';
import { useQuery } from '@/ui/useQuery';
import { documentPath, DocumentRow } from './DocumentRow';
import { STATUSES } from './status';

const INVOICE_STATUSES = ['issued', 'paid', 'cancelled', 'creditNote'] as const;

const text = {
  title: { en: 'Documents', fr: 'Documents' },
  quotes: { en: 'Quotes', fr: 'Devis' },
  invoices: { en: 'Invoices', fr: 'Factures' },
  all: { en: 'All', fr: 'Tout' },
  search: { en: 'Number or customer', fr: 'Numéro ou client' },
  empty: { en: 'No documents here', fr: 'Aucun document ici' },
  hint: {
    en: 'A quote starts from a project, and its invoice comes with the signature.',
    fr: 'Un devis se crée depuis un chantier, et sa facture suit la signature.',
  },
  choose: { en: 'Choose a document', fr: 'Choisissez un document' },
  chooseHint: { en: 'It opens here.', fr: 'Il s’ouvrira ici.' },
};

const showsInvoices = (filter: string): boolean =>
  filter === 'invoices' || INVOICE_STATUSES.some((status) => status === filter);

/** `filter` is a status, or "quotes" or "invoices" for all of a kind. */
function listDocuments(
  ctx: Context,
  filter: string,
  search: string,
  limit: number,
): Promise<DocumentSummary[]> {
  return showsInvoices(filter)
    ? listInvoices(ctx, {
        status: INVOICE_STATUSES.find((status) => status === filter),
        search,
        limit,
      })
    : listQuotes(ctx, {
        status: QUOTE_STATUSES.find((status) => status === filter),
        search,
        limit,
      });
}

function DocumentList({ selected, open }: Selection): ReactElement {
  const filter = useLocalSearchParams<{ status?: string }>().status ?? 'quotes';
  const [search, setSearch] = useState('');
  const { limit, more } = usePaging(filter + search);
  const query = useQuery(listDocuments, filter, search, limit);
  const kind = showsInvoices(filter) ? 'invoices' : 'quotes';
  const statuses = kind === 'quotes' ? QUOTE_STATUSES : INVOICE_STATUSES;
  const setFilter = (status: string): void => router.setParams({ status });
  return (
    <Screen title={text.title} back={false} scroll={false}>
      <SearchBar label={text.search} onChange={setSearch}>
        <Choice
          label={text.title}
          hideLabel
          value={kind}
          onChange={setFilter}
          options={[
            { value: 'quotes', label: text.quotes },
            { value: 'invoices', label: text.invoices },
          ]}
        />
      </SearchBar>
      <TabStrip
        value={filter}
        onChange={setFilter}
        tabs={[
          { value: kind, label: text.all },
          ...statuses.map((value) => ({ value, label: STATUSES[value].label })),
        ]}
      />
      <Loaded query={query}>
        {(documents) => (
          <List
            items={documents}
            keyOf={({ id }) => id}
            extraData={selected}
            onEndReached={() => more(documents.length)}
            empty={<EmptyState icon={FileText} title={text.empty} hint={text.hint} />}
            renderItem={(document) => {
              const path = documentPath(document);
              return (
                <DocumentRow
                  document={document}
                  selected={path === selected}
                  onPress={() => open(path, path)}
                />
              );
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function DocumentDetail({ path }: { path: string }): ReactElement {
  const [, kind, id = ''] = path.split('/');
  return kind === 'quotes' ? <QuoteScreen id={id} /> : <InvoiceScreen id={id} />;
}

export function DocumentsScreen(): ReactElement {
  return (
    <SplitView
      list={(selection) => <DocumentList {...selection} />}
      detail={(path) => <DocumentDetail path={path} />}
      placeholder={<EmptyState icon={FileText} title={text.choose} hint={text.chooseHint} />}
    />
  );
}
