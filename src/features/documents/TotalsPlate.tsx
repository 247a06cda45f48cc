import type { ReactElement } from 'react';
import type { Cents } from '@/domain/money';
import type { RateTotal, Totals } from '@/domain/totals';
import { formatMoney, formatPercent } from '@/i18n/format';
import type { Message } from '@/i18n/message';
import { money } from '@/i18n/money';
import { Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Text } from '@/ui/Text';

export const totalsText = {
  title: { en: 'Totals', fr: 'Totaux' },
  ht: { en: 'Total before tax', fr: 'Total HT' },
  vat: { en: 'Total VAT', fr: 'Total TVA' },
  ttc: { en: 'Total with tax', fr: 'Total TTC' },
  rate: ({ rate, base }: RateTotal): Message => ({
    en: `VAT ${formatPercent(rate, 'en')} on ${formatMoney(base, 'en')}`,
    fr: `TVA ${formatPercent(rate, 'fr')} sur ${formatMoney(base, 'fr')}`,
  }),
};

interface AmountProps {
  label: Message;
  amount: Cents;
  variant?: 'small' | 'body' | 'title';
  testID?: string;
}

export function AmountLine({ label, amount, variant = 'body', testID }: AmountProps): ReactElement {
  const colour = variant === 'small' ? 'muted' : 'ink';
  return (
    <Inline>
      <Text fill variant={variant} colour={colour}>
        {label}
      </Text>
      <Text variant={variant} colour={colour} testID={testID}>
        {money(amount)}
      </Text>
    </Inline>
  );
}

export function TotalsPlate({ totals }: { totals: Totals }): ReactElement {
  return (
    <Plate title={totalsText.title}>
      <AmountLine label={totalsText.ht} amount={totals.totalHt} testID="total-ht" />
      {totals.byRate.map(
        (share) =>
          share.rate !== '0' && (
            <AmountLine
              key={share.rate}
              variant="small"
              label={totalsText.rate(share)}
              amount={share.vat}
            />
          ),
      )}
      <AmountLine label={totalsText.vat} amount={totals.totalVat} testID="total-vat" />
      <AmountLine
        variant="title"
        label={totalsText.ttc}
        amount={totals.totalTtc}
        testID="total-ttc"
      />
    </Plate>
  );
}
