import type { ReactElement } from 'react';
import { negate, type Cents } from '@/domain/money';
import { leftToPay, type Subsidy } from '@/domain/quote';
import type { RateTotal, Totals } from '@/domain/totals';
import { formatMoney, formatPercent } from '@/i18n/format';
import type { Label, Message } from '@/i18n/message';
import { money } from '@/i18n/money';
import { Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Text } from '@/ui/Text';

export const totalsText = {
  title: { en: 'Totals', fr: 'Totaux' },
  discount: { en: 'Overall discount', fr: 'Remise globale' },
  left: { en: 'Left to pay', fr: 'Reste à payer' },
  deposit: { en: 'Of which deposit', fr: 'Dont acompte' },
  ht: { en: 'Total before tax', fr: 'Total HT' },
  vat: { en: 'Total VAT', fr: 'Total TVA' },
  ttc: { en: 'Total with tax', fr: 'Total TTC' },
  rate: ({ rate, base }: RateTotal): Message => ({
    en: `VAT ${formatPercent(rate, 'en')} on ${formatMoney(base, 'en')}`,
    fr: `TVA ${formatPercent(rate, 'fr')} sur ${formatMoney(base, 'fr')}`,
  }),
};

interface AmountProps {
  label: Label;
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

interface Props {
  totals: Totals;
  discountHt: Cents;
  subsidies: readonly Subsidy[];
  deposit?: Totals | null;
}

export function TotalsPlate({ totals, discountHt, subsidies, deposit }: Props): ReactElement {
  return (
    <Plate title={totalsText.title}>
      {discountHt > 0 && <AmountLine label={totalsText.discount} amount={negate(discountHt)} />}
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
      {subsidies.map(({ label, amount }) => (
        <AmountLine key={label} label={label} amount={negate(amount)} />
      ))}
      {subsidies.length > 0 && (
        <AmountLine
          variant="title"
          label={totalsText.left}
          amount={leftToPay(totals, subsidies)}
          testID="left-to-pay"
        />
      )}
      {deposit && (
        <AmountLine label={totalsText.deposit} amount={deposit.totalTtc} testID="deposit" />
      )}
    </Plate>
  );
}
