// A search that finds nothing reads every record, so each test here needs only a narrow index.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { searchWords } from '@/domain/search';

/** Where a word may be found. */
type Place = (word: string) => RawBuilder<SqlBool>;

/** True where every word of a query is in one of these places. */
export function matchesSearch(query: string, ...places: Place[]): RawBuilder<SqlBool> {
  const tests = searchWords(query).map((word) => {
    const found = places.map((place) => place(word));
    return sql`(${sql.join(found, sql` or `)})`;
  });
  return sql<SqlBool>`(${sql.join([sql`1`, ...tests], sql` and `)})`;
}

export const inText: Place = (word) => sql`instr(searchText, ${word})`;

/** A document's number holds one letter, and digits. */
export const inNumber: Place = (word) =>
  /^([a-z]|\d+)$/.test(word) ? sql`instr(number, ${word.toUpperCase()})` : sql`0`;

// The plus keeps SQLite on the index that gives the list's order, so it stops at the first page.
export const inCustomer: Place = (word) =>
  sql`+customerId in (select id from customers where ${inText(word)})`;

export const inProjectCustomer: Place = (word) =>
  sql`+projectId in (select id from projects where customerId in (select id from customers where ${inText(word)}))`;
