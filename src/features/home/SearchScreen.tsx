import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { searchWords } from '@/domain/search';
import type { Message } from '@/i18n/message';
import type { Context } from '@/services/context';
import { listCustomers } from '@/services/customers/customers';
import { listInvoices, listQuotes } from '@/services/documents/documentLists';
import { listProjects } from '@/services/projects/projectList';
import { Body } from '@/ui/Body';
import { EmptyState } from '@/ui/EmptyState';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { together, useQuery } from '@/ui/useQuery';
import { CustomerRow } from '../customers/CustomerRow';
import { DocumentRow } from '../documents/DocumentRow';
import { ProjectRow } from '../projects/ProjectRow';

const limit = 5;

export const searchTitle = { en: 'Search', fr: 'Rechercher' };

const text = {
  field: { en: 'Name, town, phone or number', fr: 'Nom, ville, téléphone ou numéro' },
  customers: { en: 'Customers', fr: 'Clients' },
  projects: { en: 'Projects', fr: 'Chantiers' },
  documents: { en: 'Documents', fr: 'Documents' },
  start: {
    title: { en: 'Search everything', fr: 'Cherchez partout' },
    hint: {
      en: 'Customers, projects, quotes and invoices.',
      fr: 'Clients, chantiers, devis et factures.',
    },
  },
  none: {
    title: { en: 'Nothing found', fr: 'Aucun résultat' },
    hint: { en: 'Try fewer letters.', fr: 'Essayez avec moins de lettres.' },
  },
};

const findAll = together({
  customers: (ctx, search) => listCustomers(ctx, search, limit),
  projects: (ctx, search) => listProjects(ctx, { search, limit }),
  quotes: (ctx, search) => listQuotes(ctx, { search, limit }),
  invoices: (ctx, search) => listInvoices(ctx, { search, limit }),
});

async function find(
  ctx: Context,
  search: string,
): Promise<Awaited<ReturnType<typeof findAll>> | null> {
  return searchWords(search).length > 0 ? findAll(ctx, search) : null;
}

function Results({ search }: { search: string }): ReactElement {
  const found = useQuery(find, search).data;
  if (!found) return <EmptyState icon={Search} {...text.start} />;
  const { customers, projects, quotes, invoices } = found;
  if (Object.values(found).flat().length === 0) return <EmptyState icon={Search} {...text.none} />;
  const group = (title: Message, rows: ReactElement[]): ReactElement | false =>
    rows.length > 0 && (
      <Plate title={title} flush>
        {rows}
      </Plate>
    );
  return (
    <Body>
      {group(
        text.customers,
        customers.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            onPress={() => router.push(`/customers/${customer.id}`)}
          />
        )),
      )}
      {group(
        text.projects,
        projects.map((project) => <ProjectRow key={project.id} project={project} />),
      )}
      {group(
        text.documents,
        [...quotes, ...invoices].map((document) => (
          <DocumentRow key={document.id} document={document} />
        )),
      )}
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
