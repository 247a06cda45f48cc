import type { ReactElement } from 'react';
import { TERM_NAMES, totalW, type Term } from '@/domain/heatLoss';
import type { Message } from '@/i18n/message';
import { Gauge } from '@/ui/Gauge';
import { Column, Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Text } from '@/ui/Text';
import { watts } from './watts';

export function TermsChart({
  title,
  terms,
}: {
  title: Message;
  terms: readonly Term[];
}): ReactElement | null {
  if (terms.length === 0) return null;
  return (
    <Plate title={title} aside={<Text variant="strong">{watts(totalW(terms))}</Text>}>
      {terms.map((term) => (
        <Column key={term.name} gap="none">
          <Inline>
            <Text fill variant="small">
              {TERM_NAMES[term.name]}
            </Text>
            <Text variant="small">{watts(term.watts)}</Text>
          </Inline>
          <Gauge label={TERM_NAMES[term.name]} value={term.watts} max={totalW(terms)} />
        </Column>
      ))}
    </Plate>
  );
}
