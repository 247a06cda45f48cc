import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { searchEntries } from '@/domain/diagnostics';
import { fold } from '@/domain/search';
import { dotted } from '@/i18n/message';
import { getEntries } from '@/services/catalogue/troubleshooting';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { SplitView } from '@/ui/SplitView';
import { TabStrip } from '@/ui/TabStrip';
import { useQuery } from '@/ui/useQuery';
import { FaultScreen } from './FaultScreen';

const text = {
  title: { en: 'Troubleshooting', fr: 'Dépannage' },
  search: { en: 'Error code or symptom', fr: 'Code erreur ou symptôme' },
  all: { en: 'All brands', fr: 'Toutes marques' },
  empty: {
    title: { en: 'Nothing found', fr: 'Aucun résultat' },
    hint: {
      en: 'Try another brand, or describe the symptom in French.',
      fr: 'Essayez une autre marque, ou décrivez le symptôme.',
    },
  },
  choose: {
    title: { en: 'Choose a code or a symptom', fr: 'Choisissez un code ou un symptôme' },
    hint: {
      en: 'Its causes and checks open here.',
      fr: 'Ses causes et ses contrôles s’ouvriront ici.',
    },
  },
};

interface Props {
  /** The brand that its name starts with is chosen at first. */
  equipment?: string;
  selected: string | null;
  onPick: (id: string) => unknown;
}

export function EntrySearch({ equipment = '', selected, onPick }: Props): ReactElement {
  const query = useQuery(getEntries);
  const [search, setSearch] = useState('');
  const [chosen, setBrand] = useState<string | null>(null);
  const brands = [...new Set(query.data?.flatMap(({ fault }) => fault?.brand ?? []))].sort();
  const brand = chosen ?? brands.find((name) => fold(equipment).startsWith(fold(name))) ?? '';

  return (
    <>
      <SearchBar label={text.search} onChange={setSearch} />
      <TabStrip
        value={brand}
        onChange={setBrand}
        tabs={[{ value: '', label: text.all }, ...brands.map((value) => ({ value, label: value }))]}
      />
      <Loaded query={query}>
        {(entries) => (
          <List
            key={brand}
            items={searchEntries(entries, search, brand || null)}
            keyOf={({ id }) => id}
            extraData={selected}
            empty={<EmptyState icon={Wrench} {...text.empty} />}
            renderItem={({ id, title, fault }) => (
              <Row
                title={dotted(fault?.code ?? null, title)}
                subtitle={fault ? dotted(fault.brand, fault.range) : undefined}
                selected={id === selected}
                onPress={() => onPick(id)}
              />
            )}
          />
        )}
      </Loaded>
    </>
  );
}

export function TroubleshootingScreen(): ReactElement {
  return (
    <SplitView
      list={({ selected, open }) => (
        <Screen title={text.title} back={false} scroll={false}>
          <EntrySearch
            selected={selected}
            onPick={(id) => open(id, { pathname: '/fault', params: { id } })}
          />
        </Screen>
      )}
      detail={(id) => <FaultScreen id={id} />}
      placeholder={<EmptyState icon={Wrench} {...text.choose} />}
    />
  );
}
