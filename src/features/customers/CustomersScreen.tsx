import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { common } from '@/i18n/common';
import { listCustomers } from '@/services/customers/customers';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { SplitView, type Selection } from '@/ui/SplitView';
import { usePaging } from '@/ui/usePaging';
import { useQuery } from '@/ui/useQuery';
import { CustomerRow } from './CustomerRow';
import { CustomerScreen } from './CustomerScreen';
import { CustomerSheet } from './CustomerSheet';

const text = {
  title: { en: 'Customers', fr: 'Clients' },
  search: { en: 'Name, town or phone', fr: 'Nom, ville ou téléphone' },
  empty: {
    title: { en: 'No customers yet', fr: 'Pas encore de client' },
    hint: {
      en: 'Add one by hand, or from your address book.',
      fr: 'Ajoutez-en un à la main, ou depuis vos contacts.',
    },
  },
  noMatch: {
    title: { en: 'No customer matches', fr: 'Aucun client trouvé' },
    hint: {
      en: 'Try fewer letters, or add the customer.',
      fr: 'Essayez avec moins de lettres, ou ajoutez le client.',
    },
  },
  choose: {
    title: { en: 'Choose a customer', fr: 'Choisissez un client' },
    hint: { en: 'Their file opens here.', fr: 'Sa fiche s’ouvrira ici.' },
  },
};

function CustomerList({ selected, open }: Selection): ReactElement {
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const { limit, more } = usePaging(search);
  const query = useQuery(listCustomers, search, limit);
  const show = (id: string): void => open(id, `/customers/${id}`);
  return (
    <Screen
      title={text.title}
      back={false}
      scroll={false}
      footer={
        <Button label={common.add} icon={Plus} variant="primary" onPress={() => setAdding(true)} />
      }
    >
      <SearchBar label={text.search} onChange={setSearch} />
      <Loaded query={query}>
        {(customers) => (
          <List
            items={customers}
            keyOf={({ id }) => id}
            extraData={selected}
            onEndReached={() => more(customers.length)}
            empty={<EmptyState icon={Users} {...(search ? text.noMatch : text.empty)} />}
            renderItem={(customer) => (
              <CustomerRow
                customer={customer}
                selected={customer.id === selected}
                onPress={() => show(customer.id)}
              />
            )}
          />
        )}
      </Loaded>
      {adding && <CustomerSheet onCreated={show} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

export function CustomersScreen(): ReactElement {
  return (
    <SplitView
      list={(selection) => <CustomerList {...selection} />}
      detail={(id) => <CustomerScreen id={id} />}
      placeholder={<EmptyState icon={Users} {...text.choose} />}
    />
  );
}
