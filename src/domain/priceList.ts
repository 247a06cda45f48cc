import Big from 'big.js';
import { MAX_EUROS } from './fields';
import { roundToCents, type Cents } from './money';
import type { Unit } from './quoteLine';
import { fold } from './search';
import { readNumber } from './typedValues';

export type SheetCell = string | number;

export interface PriceSheet {
  name: string;
  rows: SheetCell[][];
}

/** Where the prices are. Rows and columns count from 0, and -1 is "none". */
export interface PriceLayout {
  sheet: number;
  headerRow: number;
  reference: number;
  price: number;
  label: number;
}

export interface PriceRow {
  row: number;
  reference: string;
  label: string;
  unit: Unit;
  priceHt: Cents;
}

export const REJECTIONS = {
  noReference: { en: 'no reference', fr: 'référence absente' },
  total: { en: 'a total, not an item', fr: 'un total, pas un article' },
  noPrice: { en: 'no price', fr: 'prix absent' },
  notPrice: {
    en: 'the price is not an amount in euros above zero',
    fr: 'le prix n’est pas un montant positif en euros',
  },
  ambiguous: {
    en: 'the price could be in thousands or have three decimals: write two decimals',
    fr: 'le prix peut se lire en milliers ou à trois décimales : écrivez deux décimales',
  },
  shifted: {
    en: 'more cells than the header: put quotes around commas',
    fr: 'plus de cellules que l’en-tête : mettez les virgules entre guillemets',
  },
  conflict: {
    en: 'the reference appears with two prices',
    fr: 'la référence figure avec deux prix',
  },
};

export interface RejectedRow {
  row: number;
  reference: string;
  typed: string;
  reason: keyof typeof REJECTIONS;
}

const HEADER_ROWS = 40;

/** Folded headers, the best first. The capitals in comments are FAB-DIS's. */
const HEADERS = {
  // REFCIALE
  reference: [
    /^refciale$/,
    /^ref(erence)?s? ?(fabricant|constructeur|fab)/,
    /^ref(erence)?s?\b/,
    /^(code( article| produit)?|sku|modele|model|article)$/,
  ],
  // TARIF
  price: [
    /^(prix|tarif|pu).*\b(net|achat)/,
    /^tarif$/,
    /^(prix|tarif|p ?u|price|unit price)(\b|_?ht|unitaire|public)/,
  ],
  // LIBELLE80, LIBELLE40
  label: [/^libelle80$/, /^(designation|libelle|description|label|nom)/],
  // UB
  unit: [/^(ub|unite|unit)$/],
  // QT: how many units the price is for.
  per: [/^qt$/],
};
const TOTAL = /^(sous[ -])?tota(l|ux)( .*)?$/i;
const WITH_TAX = /ttc|t t c/;
const UNIT_CODES: Record<string, Unit> = {
  m: 'm',
  ml: 'm',
  mtr: 'm',
  m2: 'm²',
  mtk: 'm²',
  kg: 'kg',
  kgm: 'kg',
  h: 'h',
  hur: 'h',
};

function findColumn(header: readonly SheetCell[], column: keyof typeof HEADERS): number {
  const titles = header.map((cell) => fold(String(cell)));
  return (
    HEADERS[column]
      .map((pattern) => titles.findIndex((title) => pattern.test(title) && !WITH_TAX.test(title)))
      .find((index) => index >= 0) ?? -1
  );
}

export function isComplete({ reference, price }: PriceLayout): boolean {
  return reference >= 0 && price >= 0 && reference !== price;
}

/** The header of one sheet, under any title rows, and the columns that it names. */
export function layoutOf({ rows }: PriceSheet, sheet: number): PriceLayout {
  const layouts = rows.slice(0, HEADER_ROWS).map((header, headerRow) => ({
    sheet,
    headerRow,
    reference: findColumn(header, 'reference'),
    price: findColumn(header, 'price'),
    label: findColumn(header, 'label'),
  }));
  const partial = layouts.find(({ reference, label }) => reference >= 0 || label >= 0);
  return (
    layouts.find(isComplete) ??
    partial ?? { sheet, headerRow: -1, reference: -1, price: -1, label: -1 }
  );
}

export function preselect(sheets: readonly PriceSheet[]): PriceLayout {
  const layouts = sheets.map(layoutOf);
  return layouts.find(isComplete) ?? layouts[0] ?? layoutOf({ name: '', rows: [] }, 0);
}

function readPrice(cell: SheetCell, per: number): Cents | RejectedRow['reason'] {
  const typed = typeof cell === 'number' ? null : cell.replace(/(euros?|eur|ht)\b/gi, '').trim();
  if (typed === '') return 'noPrice';
  if (typed !== null && /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/.test(typed)) return 'ambiguous';
  const euros = typed === null ? cell : typed.includes('%') ? undefined : readNumber(typed)?.value;
  if (euros === undefined || !(Number(euros) > 0 && Number(euros) <= MAX_EUROS)) return 'notPrice';
  const exact = new Big(euros).times(100);
  return roundToCents(per > 1 ? exact.div(per) : exact);
}

/** Each priced row once, and the others with their reason. Rows are numbered as a spreadsheet shows them. */
export function readPrices(
  { rows }: PriceSheet,
  layout: PriceLayout,
): { rows: PriceRow[]; rejected: RejectedRow[] } {
  const header = rows[layout.headerRow] ?? [];
  const unitColumn = findColumn(header, 'unit');
  const perColumn = findColumn(header, 'per');
  const kept = new Map<string, PriceRow>();
  const conflicts = new Set<string>();
  const rejected: RejectedRow[] = [];
  for (let index = layout.headerRow + 1; index < rows.length; index++) {
    const cells = rows[index] ?? [];
    const read = (column: number): string => String(cells[column] ?? '').trim();
    const [row, reference, typed] = [index + 1, read(layout.reference), read(layout.price)];
    if (
      (reference === '' && typed === '') ||
      (reference === header[layout.reference] && typed === header[layout.price])
    )
      continue;
    const shifted = header.length > 0 && cells.slice(header.length).some((cell) => cell !== '');
    const priceHt = shifted
      ? 'shifted'
      : reference === ''
        ? 'noReference'
        : TOTAL.test(reference)
          ? 'total'
          : readPrice(cells[layout.price] ?? '', Number(read(perColumn)));
    const key = reference.toUpperCase();
    const earlier = kept.get(key);
    if (typeof priceHt === 'string') {
      rejected.push({ row, reference, typed, reason: priceHt });
    } else if (!earlier) {
      kept.set(key, {
        row,
        reference,
        label: read(layout.label) || reference,
        unit: UNIT_CODES[read(unitColumn).toLowerCase()] ?? 'u',
        priceHt,
      });
    } else if (earlier.priceHt !== priceHt) {
      conflicts.add(key);
      rejected.push({ row, reference, typed, reason: 'conflict' });
    }
  }
  for (const key of conflicts) kept.delete(key);
  return { rows: [...kept.values()], rejected };
}
