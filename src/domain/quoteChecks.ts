import { formatPercent } from '@/i18n/format';
import type { Message } from '@/i18n/message';
import { quoteTotals, type QuoteContent } from './quote';
import { isPriced } from './quoteLine';
import { Refusal } from './refusal';
import type { Totals } from './totals';
import { RATES } from './vat';

const text = {
  empty: { en: 'Add at least one line first.', fr: 'Ajoutez d’abord au moins une ligne.' },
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

/** What must hold before a quote is sent or signed. */
export function requireIssuable(content: QuoteContent): void {
  const lines = content.lines.filter(isPriced);
  if (lines.length === 0) throw new Refusal(text.empty);
  const stray = lines.find(({ vatRate }) => !RATES[content.vatTreatment].allowed.includes(vatRate));
  if (stray) throw new Refusal(text.rate(stray.label.slice(0, 60)));
  requireNoNegativeBase(quoteTotals(content));
}
