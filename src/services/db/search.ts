// A search that finds nothing reads every record, so each test here needs only a narrow index.
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { searchWords } from '@/domain/search';
import type { Db } from './schema';

/** A word is common from this many customers. */
const COMMON = 100;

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

/** A search word holds only letters and digits, so it has no wildcard. */
export const inText: Place = (word) => sql`searchText glob ${`*${word}*`}`;

/** A document's number holds one or two letters, and digits. */
export const inNumber: Place = (word) =>
  /^([a-z]{1,2}|\d+)$/.test(word) ? sql`instr(number, ${word.toUpperCase()})` : sql`0`;

/** The ids of the customers who hold each rare word of a query. Several lists can share them. */
export type Holders = Map<string, string[]>;

export async function findHolders(db: Db, query: string): Promise<Holders> {
  const holders: Holders = new Map();
  for (const word of searchWords(query)) {
    const rows = await db
      .selectFrom('customers')
      .select('id')
      .where(inText(word))
      .limit(COMMON)
      .execute();
    if (rows.length < COMMON)
      holders.set(
        word,
        rows.map(({ id }) => id),
      );
  }
  return holders;
}

/**
 * The customer's text, for rows with a `customerId` or a `projectId`. A rare word is looked up from its
 * few customers. A common one is tested row by row, since the first page then fills at once.
 */
export async function inCustomer(
  db: Db,
  query: string,
  link: 'customerId' | 'projectId',
  known?: Holders,
): Promise<Place> {
  const holders = known ?? (await findHolders(db, query));
  return (word) => {
    const ids = holders.get(word);
    const test: RawBuilder<SqlBool> = ids
      ? sql`customerId in (${sql.join(ids)})`
      : sql`(select ${inText(word)} from customers where id = customerId)`;
    if (link === 'customerId') return test;
    return ids
      ? sql`projectId in (select id from projects where ${test})`
      : sql`(select ${test} from projects where id = projectId)`;
  };
}
