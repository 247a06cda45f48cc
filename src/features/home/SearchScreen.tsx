import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { keysOf } from '@/domain/keys';
import { common } from '@/i18n/common';
import { searchAll, type Findings } from '@/services/searchAll';
import { Body } from '@/ui/Body';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { useQuery } from '@/ui/useQuery';
import { CustomerRow } from '../customers/CustomerRow';
import { DocumentRow } from '../documents/DocumentRow';
import { FormRow } from '../forms/FormRow';
import { ProjectRow } from '../projects/ProjectRow';

const ROWS = { first: 3, more: 20 };

export const searchTitle = { en: 'Search', fr: 'Rechercher' };

const text = {
  field: { en: 'Name, town, phone or number', fr: 'Nom, ville, téléphone ou numéro' },
  customers: { en: 'Customers', fr: 'Clients' },
  projects: { en: 'Projects', fr: 'Chantiers' },
  quotes: { en: 'Quotes', fr: 'Devis' },
  invoices: { en: 'Invoices and credit notes', fr: 'Factures et avoirs' },
  forms: { en: 'Forms', fr: 'Fiches et procès-verbaux' },
  start: {
    title: { en: 'Search everything', fr: 'Cherchez partout' },
    hint: {
      en: 'Customers, projects, quotes, invoices and forms.',
      fr: 'Clients, chantiers, devis, factures et fiches.',
    },
  },
  none: {
    title: { en: 'Nothing found', fr: 'Aucun résultat' },
    hint: { en: 'Try fewer letters.', fr: 'Essayez avec moins de lettres.' },
  },
};

function rowsOf(found: Findings): Record<keyof Findings, ReactElement[]> {
  return {
    customers: found.customers.map((customer) => (
      <CustomerRow
        key={customer.id}
        customer={customer}
        onPress={() => router.push(`/customers/${customer.id}`)}
      />
    )),
    projects: found.projects.map((project) => <ProjectRow key={project.id} project={project} />),
    quotes: found.quotes.map((quote) => <DocumentRow key={quote.id} document={quote} />),
    invoices: found.invoices.map((invoice) => <DocumentRow key={invoice.id} document={invoice} />),
    forms: found.forms.map((form) => <FormRow key={form.id} form={form} />),
  };
}

function Results({ search }: { search: string }): ReactElement {
  const [widened, setWidened] = useState<Partial<Record<keyof Findings, number>>>({});
  // One more than is shown tells that there are more.
  const found = useQuery(
    searchAll,
    search,
    1 + Math.max(ROWS.first, ...Object.values(widened)),
  ).data;
  const rows = useMemo(() => found && rowsOf(found), [found]);
  if (!rows) return <EmptyState icon={Search} {...text.start} />;
  const groups = keysOf(rows).filter((group) => rows[group].length > 0);
  if (groups.length === 0) return <EmptyState icon={Search} {...text.none} />;
  return (
    <Body>
      {groups.map((group) => {
        const shown = widened[group] ?? ROWS.first;
        return (
          <Plate key={group} title={text[group]} flush>
            {rows[group].slice(0, shown)}
            {rows[group].length > shown && (
              <Button
                variant="quiet"
                label={common.showMore}
                onPress={() => setWidened({ ...widened, [group]: shown + ROWS.more })}
              />
            )}
          </Plate>
        );
      })}
    </Body>
  );
}

export function SearchScreen(): ReactElement {
  const [search, setSearch] = useState('');
  return (
    <Screen title={searchTitle} scroll={false}>
      <SearchBar label={text.field} onChange={setSearch} autoFocus />
      <Results search={search} />
    </Screen>
  );
}
