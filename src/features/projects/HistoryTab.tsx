import type { ReactElement } from 'react';
import { formatInstant } from '@/i18n/format';
import { listHistory } from '@/services/projects/projectFile';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { useQuery } from '@/ui/useQuery';

export function HistoryTab({ projectId }: { projectId: string }): ReactElement {
  return (
    <Loaded query={useQuery(listHistory, projectId)}>
      {(events) => (
        <List
          items={events}
          keyOf={({ id }) => id}
          renderItem={({ text, at }) => <Row title={text} subtitle={formatInstant(at)} />}
        />
      )}
    </Loaded>
  );
}
