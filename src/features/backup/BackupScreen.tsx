import Save from 'lucide-react-native/icons/save';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { formatInstant } from '@/i18n/format';
import { countNotBackedUp, lastBackup } from '@/services/backup/contents';
import { getUndoableRestore, undoRestore } from '@/services/backup/restore';
import { shareBackup } from '@/services/backup/writeBackup';
import { describeJump, listJumps } from '@/services/numberJumps';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { together, useQuery } from '@/ui/useQuery';
import { RestoreButton, startAfresh } from './RestoreButton';
import { text } from './text';
import { useProgress } from './useProgress';

const getState = together({
  last: lastBackup.get,
  since: countNotBackedUp,
  restoredAt: getUndoableRestore,
  jumps: listJumps,
});

export function BackupScreen(): ReactElement {
  const ctx = useServices();
  const { ask, toast } = useOverlays();
  const [run, progress] = useProgress(text.writing);

  async function backUp(): Promise<void> {
    const wasKept = (): Promise<boolean> =>
      ask({ title: text.keptTitle, body: text.keptBody, confirm: text.kept });
    const unreadable = await run((onProgress) => shareBackup(ctx, onProgress, wasKept));
    if (unreadable > 0) void ask({ title: text.title, body: text.unreadable(unreadable) });
  }

  async function undo(): Promise<void> {
    if (
      !(await ask({ title: text.undo, body: text.undoBody, confirm: text.undo, destructive: true }))
    )
      return;
    await undoRestore(ctx);
    toast({ text: text.undone });
    startAfresh();
  }

  return (
    <Screen
      title={text.title}
      footer={<Button label={text.backUp} icon={Save} variant="primary" onPress={backUp} />}
    >
      <Loaded query={useQuery(getState, '')}>
        {({ last, since, restoredAt, jumps }) => (
          <>
            <Plate flush>
              <Row title={text.last} value={last.at ? formatInstant(last.at) : text.never} />
            </Plate>
            {since > 0 && <Notice tone="warn" title={text.since(since)} />}
            <Text colour="muted">{text.why}</Text>
            <RestoreButton />
            {restoredAt && (
              <Plate flush>
                <Row
                  icon={Undo}
                  title={text.undo}
                  subtitle={formatInstant(restoredAt)}
                  onPress={undo}
                />
              </Plate>
            )}
            {jumps.length > 0 && (
              <Plate title={text.jumps} flush>
                {jumps.map((jump) => (
                  <Row
                    key={describeJump(jump)}
                    title={describeJump(jump)}
                    subtitle={formatInstant(jump.recordedAt)}
                  />
                ))}
              </Plate>
            )}
          </>
        )}
      </Loaded>
      {progress}
    </Screen>
  );
}
