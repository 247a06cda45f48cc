import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { FormRow } from '@/features/forms/FormRow';
import { FormScreen } from '@/features/forms/FormScreen';
import { InvoiceScreen } from '@/features/invoices/InvoiceScreen';
import { QuoteScreen } from '@/features/quotes/QuoteScreen';
import { FORMS } from '@/domain/forms/form';
import { keysOf } from '@/domain/keys';
import { QUOTE_STATUSES } from '@/domain/quote';
import type { Context } from '@/services/context';
import { listInvoices, listQuotes, type DocumentSummary } from '@/services/documents/documentLists';
import { findForms, type FoundForm } from '@/services/forms/formLists';
import { Choice, type Option } from '@/ui/Choice';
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
  forms: { en: 'Forms', fr: 'Fiches et PV' },
  intervention: { en: 'Interventions', fr: 'Interventions' },
  contract: { en: 'Contracts', fr: 'Contrats' },
  acceptance: { en: 'Acceptances', fr: 'Réceptions' },
  lifting: { en: 'Liftings', fr: 'Levées' },
  all: { en: 'All', fr: 'Tout' },
  search: { en: 'Number or customer', fr: 'Numéro ou client' },
  empty: { en: 'No documents here', fr: 'Aucun document ici' },
  hint: {
    en: 'A quote starts from a project, and its invoice comes with the signature.',
    fr: 'Un devis se crée depuis un chantier, et sa facture suit la signature.',
  },
  formsHint: {
    en: 'A form starts from a project’s Documents tab, or from an installed unit.',
    fr: 'Une fiche se crée dans l’onglet Documents d’un chantier, ou depuis un équipement installé.',
  },
  choose: { en: 'Choose a document', fr: 'Choisissez un document' },
  chooseHint: { en: 'It opens here.', fr: 'Il s’ouvrira ici.' },
};

const FORM_KINDS = keysOf(FORMS);

const byStatus = (value: keyof typeof STATUSES): Option<string> => ({
  value,
  label: STATUSES[value].label,
});

/** What each kind of document can be narrowed to. */
const FILTERS = {
  quotes: QUOTE_STATUSES.map(byStatus),
  invoices: INVOICE_STATUSES.map(byStatus),
  forms: FORM_KINDS.map((value): Option<string> => ({ value, label: text[value] })),
};

function kindOf(filter: string): keyof typeof FILTERS {
  return (
    keysOf(FILTERS).find(
      (kind) => kind === filter || FILTERS[kind].some(({ value }) => value === filter),
    ) ?? 'quotes'
  );
}

/** `filter` is a kind of document, or one of its filters. */
function listDocuments(
  ctx: Context,
  filter: string,
  search: string,
  limit: number,
): Promise<(DocumentSummary | FoundForm)[]> {
  const isChosen = (value: string): boolean => value === filter;
  switch (kindOf(filter)) {
    case 'quotes':
      return listQuotes(ctx, { status: QUOTE_STATUSES.find(isChosen), search, limit });
    case 'invoices':
      return listInvoices(ctx, { status: INVOICE_STATUSES.find(isChosen), search, limit });
    case 'forms':
      return findForms(ctx, { kind: FORM_KINDS.find(isChosen), search, limit });
  }
}

function DocumentList({ selected, open }: Selection): ReactElement {
  const filter = useLocalSearchParams<{ status?: string }>().status ?? 'quotes';
  const [search, setSearch] = useState('');
  const { limit, more } = usePaging(filter + search);
  const query = useQuery(listDocuments, filter, search, limit);
  const kind = kindOf(filter);
  const setFilter = (status: string): void => router.setParams({ status });
  return (
    <Screen title={text.title} back={false} scroll={false}>
      <SearchBar label={text.search} onChange={setSearch}>
        <Choice
          label={text.title}
          hideLabel
          value={kind}
          onChange={setFilter}
          options={keysOf(FILTERS).map((value) => ({ value, label: text[value] }))}
        />
      </SearchBar>
      <TabStrip
        value={filter}
        onChange={setFilter}
        tabs={[{ value: kind, label: text.all }, ...FILTERS[kind]]}
      />
      <Loaded query={query}>
        {(documents) => (
          <List
            items={documents}
            keyOf={({ id }) => id}
            extraData={selected}
            onEndReached={() => more(documents.length)}
            empty={
              <EmptyState
                icon={FileText}
                title={text.empty}
                hint={kind === 'forms' ? text.formsHint : text.hint}
              />
            }
            renderItem={(document) => {
              const isForm = 'unitId' in document;
              const path = isForm ? `/forms/${document.id}` : documentPath(document);
              const row = { selected: path === selected, onPress: () => open(path, path) };
              return isForm ? (
                <FormRow form={document} {...row} />
              ) : (
                <DocumentRow document={document} {...row} />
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
  if (kind === 'forms') return <FormScreen id={id} />;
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
