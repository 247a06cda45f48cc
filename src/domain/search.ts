/** Text as it is searched and sorted: lower case, no accents, punctuation as single spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** The words that a record's folded text must all contain. */
export function searchWords(query: string): string[] {
  return fold(query).split(' ').filter(Boolean);
}

/** A reference or a code, without its dashes and spaces. */
export function compact(text: string): string {
  return fold(text).replace(/ /g, '');
}
