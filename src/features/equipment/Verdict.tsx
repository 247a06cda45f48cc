import type { ReactElement } from 'react';
import type { SetCheck, Verdict } from '@/domain/compatibility';
import { formatNumber } from '@/i18n/format';
import { dotted, inEachLanguage, type Message } from '@/i18n/message';
import { Badge } from '@/ui/Badge';
import { Gauge } from '@/ui/Gauge';
import { Column, Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/tokens';

const VERDICTS: Record<Verdict, { label: Message; tone: Tone }> = {
  compatible: { label: { en: 'Compatible', fr: 'Compatible' }, tone: 'good' },
  unverified: { label: { en: 'To be verified', fr: 'À confirmer' }, tone: 'warn' },
  incompatible: { label: { en: 'Incompatible', fr: 'Incompatible' }, tone: 'bad' },
};

/** The gauge's end when no limit is known, and the room left past a limit. */
const SCALE = { openPct: 200, pastLimit: 1.2 };

const percent = (value: number): Message =>
  inEachLanguage((language) => formatNumber(value, language, 0, '%'));

const text = {
  ratio: { en: 'Connection ratio', fr: 'Taux de raccordement' },
  limit: (value: number): Message => ({
    en: `max ${percent(value).en}`,
    fr: `maxi ${percent(value).fr}`,
  }),
};

export function VerdictBadge({ verdict }: { verdict: Verdict }): ReactElement {
  return <Badge {...VERDICTS[verdict]} />;
}

export function RatioGauge({ verdict, ratioPct, minPct, maxPct }: SetCheck): ReactElement {
  return (
    <Column gap="none" testID="verdict">
      <Inline>
        <Column fill gap="none">
          {ratioPct !== null && (
            <>
              <Text variant="label" colour="muted">
                {dotted(text.ratio, maxPct !== null && text.limit(maxPct))}
              </Text>
              <Text variant="figure">{percent(ratioPct)}</Text>
            </>
          )}
        </Column>
        <VerdictBadge verdict={verdict} />
      </Inline>
      {ratioPct !== null && (
        <Gauge
          label={text.ratio}
          value={ratioPct}
          max={Math.max(ratioPct, maxPct === null ? SCALE.openPct : maxPct * SCALE.pastLimit)}
          marks={[minPct, maxPct].filter((mark) => mark !== null)}
          tone={VERDICTS[verdict].tone}
        />
      )}
    </Column>
  );
}
