import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import type { z } from 'zod';

/** Bad source data. Its message names the file, the row and the column. */
export class SourceError extends Error {}

export interface SourceRow {
  cells: Record<string, string>;
  refuse: (column: string, reason: string) => never;
  check: <Value>(schema: z.ZodType<Value>, value: unknown) => Value;
}

export function readTable(folder: string, file: string): SourceRow[] {
  const { data, errors } = Papa.parse<Record<string, string>>(
    readFileSync(join(folder, file), 'utf8'),
    { header: true, transform: (cell) => cell.trim() },
  );
  return data.flatMap((cells, index) => {
    if (Object.values(cells).every((cell) => cell === '')) return [];
    const refuse = (column: string, reason: string): never => {
      throw new SourceError(`${file}, row ${index + 2}, column ${column}: ${reason}`);
    };
    const broken = errors.find(({ row }) => row === index);
    if (broken) refuse('any', broken.message);
    function check<Value>(schema: z.ZodType<Value>, value: unknown): Value {
      const result = schema.safeParse(value);
      return result.success
        ? result.data
        : refuse(String(result.error.issues[0]?.path[0]), result.error.issues[0]?.message ?? '');
    }
    return [{ cells, refuse, check }];
  });
}

/** Indexes rows by some of their columns, and refuses a second row with the same ones. */
export function byKey(rows: readonly SourceRow[], ...columns: string[]): Map<string, SourceRow> {
  const keyed = new Map<string, SourceRow>();
  for (const row of rows) {
    const key = columns.map((column) => row.cells[column]).join(' ');
    if (keyed.has(key)) row.refuse(columns.at(-1) ?? '', `${key} appears twice`);
    keyed.set(key, row);
  }
  return keyed;
}
