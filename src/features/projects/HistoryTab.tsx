import type { ReactElement } from 'react';
import { formatInstant } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { listHistory } from '@/services/projects/projectFile';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { useQuery } from '@/ui/useQuery';
import { NoProjects } from './ProjectRow';

export const historyTitle = { en: 'History', fr: 'Historique' };

export function History({
  owner,
  id,
}: {
  owner: 'projectId' | 'customerId';
  id: string;
}): ReactElement {
  return (
    <Loaded query={useQuery(listHistory, owner, id)}>
      {(events) => (
        <List
          items={events}
          keyOf={(event) => event.id}
          empty={<NoProjects />}
          renderItem={({ text, at, title }) => (
            <Row
              title={text}
              subtitle={dotted(formatInstant(at), owner === 'customerId' && title)}
            />
          )}
        />
      )}
    </Loaded>
  );
}

export function HistoryTab({ projectId }: { projectId: string }): ReactElement {
  return <History owner="projectId" id={projectId} />;
}
