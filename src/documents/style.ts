import type { Content, ContentText, CustomTableLayout, StyleDictionary } from 'pdfmake/interfaces';

export const INK = '#14181C';
const MUTED = '#4A535C';
const RULE = '#C6CCD2';
export const WASH = '#EEF0F2';
export const ACCENT = '#FF6D1A';
export const MARGIN = 40;
export const TEXT_WIDTH = 595.28 - 2 * MARGIN;

export const styles: StyleDictionary = {
  title: { font: 'heading', fontSize: 24 },
  name: { font: 'heading', fontSize: 14 },
  stamp: { font: 'heading', fontSize: 8, color: MUTED, characterSpacing: 0.4 },
  strong: { font: 'bold' },
  small: { fontSize: 8, color: MUTED },
};

/** Boxed cells, as on a rating plate. */
export const cellsLayout: CustomTableLayout = {
  hLineWidth: () => 0.5,
  vLineWidth: () => 0.5,
  hLineColor: RULE,
  vLineColor: RULE,
  paddingLeft: () => 7,
  paddingRight: () => 7,
  paddingTop: () => 5,
  paddingBottom: () => 5,
};

export const rowsLayout: CustomTableLayout = {
  ...cellsLayout,
  vLineWidth: () => 0,
  paddingLeft: () => 5,
  paddingRight: () => 5,
  paddingTop: () => 4,
  paddingBottom: () => 4,
};

export function stamp(label: string): ContentText {
  return { text: label.toUpperCase(), style: 'stamp' };
}

/** The lines that are not empty, one under the other. */
export function textLines(lines: readonly (string | false | null)[]): ContentText {
  return { text: lines.filter(Boolean).join('\n') };
}

export function cells(row: Content[], widths: (string | number)[] = row.map(() => '*')): Content {
  return {
    table: { widths, body: [row], dontBreakRows: true },
    layout: cellsLayout,
    margin: [0, 0, 0, 10],
  };
}

/** Names in the first column, figures in the others. */
export function figuresTable(titles: readonly string[], rows: readonly string[][]): Content {
  const align = (column: number): 'left' | 'right' => (column ? 'right' : 'left');
  return {
    layout: rowsLayout,
    table: {
      headerRows: 1,
      widths: ['*', ...titles.slice(1).map(() => 'auto')],
      body: [
        titles.map((text, column) => ({ text, style: 'stamp', alignment: align(column) })),
        ...rows.map((row) => row.map((text, column) => ({ text, alignment: align(column) }))),
      ],
    },
  };
}
