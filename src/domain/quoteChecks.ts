import { formatPercent } from '@/i18n/format';
import type { Message } from '@/i18n/message';
import { ZERO } from './money';
import { leftToPay, quoteTotals, type QuoteContent } from './quote';
import { isPriced } from './quoteLine';
import { Refusal } from './refusal';
import { depositTotals, type Totals } from './totals';
import { RATES } from './vat';

const text = {
  empty: { en: 'Add at least one line first.', fr: 'Ajoutez d’abord au moins une ligne.' },
  discount: { en: 'The discount is larger than the total.', fr: 'La remise dépasse le total.' },
  subsidies: {
    en: 'The subsidies are larger than the total.',
    fr: 'Les aides dépassent le total.',
  },
  deposit: {
    en: 'The deposit must be above zero and within what is left to pay.',
    fr: 'L’acompte doit être positif, sans dépasser le reste à payer.',
  },
  negative: (rate: string): Message => ({
    en: `The lines at ${formatPercent(rate, 'en')} VAT add up to less than zero. Give the reduction the rate of what it reduces.`,
    fr: `Les lignes à ${formatPercent(rate, 'fr')} de TVA ont un total négatif. Donnez à la remise le taux de ce qu’elle réduit.`,
  }),
  rate: (label: string): Message => ({
    en: `The VAT rate of “${label}” does not exist under your VAT regime. Open the line and pick another.`,
    fr: `Le taux de TVA de « ${label} » n’existe pas dans votre régime. Ouvrez la ligne et choisissez-en un autre.`,
  }),
};

export function requireNoNegativeBase({ byRate }: Totals): void {
  const negative = byRate.find(({ base }) => base < 0);
  if (negative) throw new Refusal(text.negative(negative.rate));
}

/** What must hold before a quote is sent or signed, or an invoice issued. Returns the totals. */
export function requireIssuable(content: QuoteContent): Totals {
  const lines = content.lines.filter(isPriced);
  if (lines.length === 0) throw new Refusal(text.empty);
  const stray = lines.find(({ vatRate }) => !RATES[content.vatTreatment].allowed.includes(vatRate));
  if (stray) throw new Refusal(text.rate(stray.label.slice(0, 60)));
  const totals = quoteTotals(content);
  const { discountHt, deposit, subsidies } = content;
  if (discountHt > 0 && discountHt > quoteTotals({ ...content, discountHt: ZERO }).totalHt)
    throw new Refusal(text.discount);
  requireNoNegativeBase(totals);
  if (leftToPay(totals, subsidies) < 0) throw new Refusal(text.subsidies);
  const asked = deposit && depositTotals(totals, deposit);
  if (asked && (asked.totalHt <= 0 || asked.totalTtc > leftToPay(totals, subsidies)))
    throw new Refusal(text.deposit);
  return totals;
}
