import type { Content, TableCell } from 'pdfmake/interfaces';
import type { FrozenDocument } from '@/domain/frozenDocument';
import { negate, type Cents } from '@/domain/money';
import { leftToPay } from '@/domain/quote';
import { formatMoney, formatPercent } from '@/i18n/format';
import { INK, rowsLayout, stamp } from './style';

function amount(value: Cents): { text: string; alignment: 'right'; noWrap: true } {
  return { text: formatMoney(value, 'fr'), alignment: 'right', noWrap: true };
}

/** VAT by rate beside the totals. It is never split across pages. */
export function totalsBlock(document: FrozenDocument): Content {
  const { totals, discountHt, kind, subsidies } = document;
  const deposit = document.kind === 'quote' && document.deposit;
  const taxed = totals.byRate.filter(({ rate }) => rate !== '0');
  const band = { font: 'heading', fontSize: 12, color: '#FFFFFF', fillColor: INK };
  const total = taxed.length > 0 ? 'Total TTC' : 'Total';
  const rows: TableCell[][] = [
    ...(discountHt > 0 ? [[{ text: 'Remise globale HT' }, amount(negate(discountHt))]] : []),
    [{ text: 'Total HT' }, amount(totals.totalHt)],
    ...(taxed.length > 0 ? [[{ text: 'Total TVA' }, amount(totals.totalVat)]] : []),
    [
      { text: kind === 'creditNote' ? `${total} à votre crédit` : total, ...band },
      { ...amount(totals.totalTtc), ...band },
    ],
    ...subsidies.map((subsidy) => [{ text: subsidy.label }, amount(negate(subsidy.amount))]),
    ...(subsidies.length > 0
      ? [
          [
            { text: 'Reste à payer', style: 'strong' },
            { ...amount(leftToPay(totals, subsidies)), style: 'strong' },
          ],
        ]
      : []),
    ...(deposit ? [[{ text: 'dont acompte TTC' }, amount(deposit.totalTtc)]] : []),
  ];
  const byRate: TableCell[][] = [
    [
      stamp('Taux'),
      { ...stamp('Base HT'), alignment: 'right' },
      { ...stamp('TVA'), alignment: 'right' },
    ],
    ...taxed.map(({ rate, base, vat }) => [
      { text: formatPercent(rate, 'fr') },
      amount(base),
      amount(vat),
    ]),
  ];
  return {
    unbreakable: true,
    margin: [0, 12, 0, 12],
    columns: [
      taxed.length > 0
        ? { width: 220, layout: rowsLayout, table: { widths: ['auto', '*', '*'], body: byRate } }
        : { text: '' },
      { text: '' },
      { width: 230, layout: rowsLayout, table: { widths: ['*', 'auto'], body: rows } },
    ],
  };
}
