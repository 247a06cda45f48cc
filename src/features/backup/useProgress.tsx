import { useState, type ReactElement } from 'react';
import type { Message } from '@/i18n/message';
import { Gauge } from '@/ui/Gauge';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { text } from './text';

type Run = <Result>(
  work: (onProgress: (share: number) => void) => Promise<Result>,
) => Promise<Result>;

/** Long work under a sheet that keeps the user from starting anything else. Render the sheet. */
export function useProgress(title: Message): [Run, ReactElement | null] {
  const [percent, setPercent] = useState<number | null>(null);
  const run: Run = (work) => {
    setPercent(0);
    return work((share) => setPercent(Math.floor(100 * share))).finally(() => setPercent(null));
  };
  return [
    run,
    percent === null ? null : (
      <Sheet title={title}>
        <Gauge label={title} value={percent} max={100} />
        <Text colour="muted">{text.wait}</Text>
      </Sheet>
    ),
  ];
}
