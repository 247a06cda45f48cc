import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { searchWords } from '@/domain/search';

/** A text column that holds a `Value` as JSON. */
export type Json<Value> = string & { readonly holds: Value };

export function toJson<Value>(value: Value): Json<Value> {
  return JSON.stringify(value) as Json<Value>;
}

export function fromJson<Value>(json: Json<Value>): Value {
  return JSON.parse(json) as Value;
}

/** True where every word of a query is in one of these columns of folded text. */
export function matchesSearch(columns: readonly string[], query: string): RawBuilder<SqlBool> {
  const text = sql.join(
    columns.map((column) => sql.ref(column)),
    sql` || ' ' || `,
  );
  const tests = searchWords(query).map((word) => sql`instr(lower(${text}), ${word}) > 0`);
  return sql<SqlBool>`(${sql.join([sql`1`, ...tests], sql` and `)})`;
}

/** Triggers by which the database itself refuses to change or delete rows, those `when` picks out. */
export function frozenRows(table: string, when = '1'): string[] {
  return ['UPDATE', 'DELETE'].map(
    (action) =>
      `CREATE TRIGGER ${table}_no_${action.toLowerCase()} BEFORE ${action} ON ${table} WHEN ${when}
       BEGIN SELECT RAISE(ABORT, '${table} rows are frozen'); END`,
  );
}
