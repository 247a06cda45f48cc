import { Refusal } from '@/domain/refusal';

const text = {
  gone: { en: 'This item no longer exists.', fr: 'Cet élément n’existe plus.' },
};

/** The row that a query was expected to find. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal(text.gone);
  return row;
}
