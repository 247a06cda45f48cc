import type { Content, TableCell } from 'pdfmake/interfaces';
import type { FrozenLine, FrozenPricedLine } from '@/domain/frozenDocument';
import { isPriced, sectionTotals } from '@/domain/quoteLine';
import { formatDecimal, formatMoney, formatPercent, NO_BREAK_SPACE } from '@/i18n/format';
import { INK, rowsLayout, TEXT_WIDTH, WASH } from './style';

interface Figure {
  title: string;
  read: (line: FrozenPricedLine) => string;
}

const FIGURES: readonly Figure[] = [
  {
    title: 'Quantité',
    read: ({ qty, unit }) => `${formatDecimal(qty, 'fr')}${NO_BREAK_SPACE}${unit}`,
  },
  { title: 'Prix unit. HT', read: ({ unitHt }) => formatMoney(unitHt, 'fr') },
  {
    title: 'Remise',
    read: ({ discountPct }) => (discountPct === '0' ? '' : formatPercent(discountPct, 'fr')),
  },
  { title: 'TVA', read: ({ vatRate }) => (vatRate === '0' ? '' : formatPercent(vatRate, 'fr')) },
  { title: 'Total HT', read: ({ totalHt }) => formatMoney(totalHt, 'fr') },
];

/** No digit of the body font is wider, in points. */
const DIGIT_WIDTH = 5.4;
const CELL_PADDING = 10;
/** A row is kept on one page unless it may be taller than one, where pdfmake would cut it off. */
const UNBROKEN = { lines: 12, characters: 600 };

export function linesTable(lines: readonly FrozenLine[]): Content {
  const priced = lines.filter(isPriced);
  const figures = FIGURES.filter(({ read }) => priced.some((line) => read(line) !== ''));
  const widths = figures.map(
    ({ title, read }) =>
      DIGIT_WIDTH * Math.max(title.length, ...priced.map((line) => read(line).length)),
  );
  const labelWidth = widths.reduce(
    (left, width) => left - width - CELL_PADDING,
    TEXT_WIDTH - CELL_PADDING,
  );
  const header = ['Désignation', ...figures.map(({ title }) => title)].map(
    (text, column): TableCell => ({
      text,
      font: 'heading',
      color: '#FFFFFF',
      fillColor: INK,
      alignment: column ? 'right' : 'left',
    }),
  );
  const subtotals = sectionTotals(lines, ({ totalHt }) => totalHt);
  const rows = lines.map((line): TableCell[] => {
    if (isPriced(line))
      return [
        { text: line.label },
        ...figures.map(({ read }): TableCell => ({
          text: read(line),
          alignment: 'right',
          noWrap: true,
        })),
      ];
    const subtotal = subtotals.get(line.id);
    const spanned = figures.map(() => ({}));
    if (subtotal === undefined) return [{ text: line.label, colSpan: header.length }, ...spanned];
    const band = { font: 'heading', fillColor: WASH };
    return [
      { text: line.label, colSpan: header.length - 2, ...band },
      ...spanned.slice(2),
      {
        text: `Sous-total ${formatMoney(subtotal, 'fr')}`,
        colSpan: 2,
        alignment: 'right',
        ...band,
      },
      {},
    ];
  });
  return {
    layout: rowsLayout,
    table: {
      headerRows: 1,
      dontBreakRows: lines.every(
        ({ label }) =>
          label.length < UNBROKEN.characters && label.split('\n').length < UNBROKEN.lines,
      ),
      // A fixed first column wraps a very long word, where "*" would push the figures off the page.
      widths: [labelWidth, ...widths],
      body: [header, ...rows],
    },
  };
}
