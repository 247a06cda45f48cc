import { z } from 'zod';
import { because, moneyField, optional, optionalText, percentField } from './fields';
import { ZERO } from './money';
import { SIGNING_PLACES, type QuoteContent } from './quote';

const amount = optional(moneyField({ min: 0 }), ZERO);

const text = {
  oneDeposit: {
    en: 'Give the deposit as a share or as a sum, not both.',
    fr: 'Indiquez l’acompte en pourcentage ou en euros, pas les deux.',
  },
};

export const SUBSIDIES = { cee: 'Prime CEE', renov: 'MaPrimeRénov’' };

export const conditionsSchema = z
  .object({
    discountHt: amount,
    depositPct: optional(percentField, '0'),
    depositTtc: amount,
    cee: amount,
    renov: amount,
    place: z.enum(SIGNING_PLACES),
    waste: optionalText(1000),
    orderNo: optionalText(60),
    withSizingNote: z.boolean(),
  })
  .refine(
    ({ depositPct, depositTtc }) => depositPct === '0' || depositTtc === 0,
    because(text.oneDeposit, 'depositTtc'),
  )
  .transform(({ depositPct, depositTtc, cee, renov, ...rest }): Partial<QuoteContent> => ({
    ...rest,
    deposit:
      depositTtc > 0
        ? { kind: 'amount', amountTtc: depositTtc }
        : depositPct === '0'
          ? null
          : { kind: 'percent', percent: depositPct },
    subsidies: [
      { label: SUBSIDIES.cee, amount: cee },
      { label: SUBSIDIES.renov, amount: renov },
    ].filter((subsidy) => subsidy.amount > 0),
  }));
