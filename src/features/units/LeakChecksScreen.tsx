import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { listChecksDue } from '@/services/units/units';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { usePaging } from '@/ui/usePaging';
import { useQuery } from '@/ui/useQuery';
import { UnitRow, unitText } from './UnitRow';

const text = {
  title: { en: 'No leak check is due', fr: 'Aucun contrôle à faire' },
  hint: {
    en: 'An installed unit shows here a month before its next one.',
    fr: 'Un équipement installé apparaît ici un mois avant son échéance.',
  },
};

export function LeakChecksScreen(): ReactElement {
  const { limit, more } = usePaging('');
  return (
    <Screen title={unitText.checksDue} scroll={false}>
      <Loaded query={useQuery(listChecksDue, limit)}>
        {(units) => (
          <List
            items={units}
            keyOf={({ id }) => id}
            onEndReached={() => more(units.length)}
            empty={<EmptyState icon={CalendarCheck} {...text} />}
            renderItem={(unit) => <UnitRow unit={unit} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
