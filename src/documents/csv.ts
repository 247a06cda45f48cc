import Papa from 'papaparse';

/** What a spreadsheet would run. A negative amount is left as the number that it is. */
const FORMULA = /^(?!-\d+,\d\d$)\s*[=+\-@]/;

/** With the mark and the semicolons that French Excel expects. */
export function csv(fields: string[], data: (string | number)[][]): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(
    `\ufeff${Papa.unparse({ fields, data }, { delimiter: ';', escapeFormulae: FORMULA })}`,
  );
}
