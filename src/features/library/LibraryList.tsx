import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { itemLine, kitLines, type Kit, type LibraryItem } from '@/domain/library';
import { sum } from '@/domain/money';
import { lineHt } from '@/domain/totals';
import { dotted } from '@/i18n/message';
import { money } from '@/i18n/money';
import { getCompany } from '@/services/company/company';
import { listItems } from '@/services/library/items';
import { listKits } from '@/services/library/kits';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { SearchBar } from '@/ui/SearchBar';
import { TabStrip } from '@/ui/TabStrip';
import { usePaging } from '@/ui/usePaging';
import { useQuery } from '@/ui/useQuery';
import { libraryText } from './text';

const text = {
  search: { en: 'Description or reference', fr: 'Désignation ou référence' },
  empty: {
    title: { en: 'Nothing here', fr: 'Rien ici' },
    hint: {
      en: 'Add items and kits in Settings, or import a price list.',
      fr: 'Ajoutez articles et kits depuis Réglages, ou importez un tarif.',
    },
  },
};

interface Props {
  onItem: (item: LibraryItem) => unknown;
  /** Without it, only items are listed. */
  onKit?: (kit: Kit) => unknown;
}

export function LibraryList({ onItem, onKit }: Props): ReactElement | null {
  const [tab, setTab] = useState<'items' | 'kits'>('items');
  const [search, setSearch] = useState('');
  const { limit, more } = usePaging(search);
  const items = useQuery(listItems, search, limit).data;
  const kits = useQuery(listKits).data;
  const markupPct = useQuery(getCompany).data?.markupPct;
  if (!items || !kits || markupPct === undefined) return null;
  const empty = <EmptyState icon={Package} {...text.empty} />;
  return (
    <>
      {onKit && (
        <TabStrip
          value={tab}
          onChange={setTab}
          tabs={(['items', 'kits'] as const).map((value) => ({ value, label: libraryText[value] }))}
        />
      )}
      {tab === 'items' ? (
        <>
          <SearchBar label={text.search} onChange={setSearch} />
          <List
            items={items}
            keyOf={({ id }) => id}
            empty={empty}
            onEndReached={() => more(items.length)}
            renderItem={(item) => (
              <Row
                title={item.label}
                subtitle={dotted(item.reference, item.unit)}
                value={money(itemLine(item, markupPct).unitHt, item.indicative)}
                onPress={() => onItem(item)}
              />
            )}
          />
        </>
      ) : (
        <List
          items={kits}
          keyOf={({ id }) => id}
          empty={empty}
          renderItem={(kit) => {
            const lines = kitLines([{ kit, count: '1' }], markupPct);
            const total = sum(lines.map((line) => lineHt({ ...line, discountPct: '0' })));
            return (
              <Row
                title={kit.name}
                subtitle={dotted(...lines.map(({ label }) => label))}
                value={money(
                  total,
                  lines.some(({ indicative }) => indicative),
                )}
                onPress={() => onKit?.(kit)}
              />
            );
          }}
        />
      )}
    </>
  );
}
