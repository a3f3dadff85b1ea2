import { fold, type Item, naturalKey, readSearch, type Spellings } from '@mbi/domain';
import { type RawBuilder, sql } from 'kysely';

// The app's search, as SQL over the stored search text. Both sides are in small letters already, so
// it does not matter that only SQLite's LIKE ignores case. `table` is the name that `items` goes by.

function has(table: string, spellings: Spellings): RawBuilder<boolean> {
  const text = sql.ref(`${table}.searchText`);
  const tests = spellings.map(
    spelling => sql`${text} like ${`%${spelling.replace(/[%_!]/g, '!$&')}%`} escape '!'`,
  );
  return tests.length > 0 ? sql`(${sql.join(tests, sql` or `)})` : sql`false`;
}

/** True of the items that the query finds, which is all of them if it is empty. */
export function matchesSearch(query = '', table = 'items'): RawBuilder<boolean> {
  const tests = readSearch(query).words.map(word => has(table, word));
  return tests.length > 0 ? sql`(${sql.join(tests, sql` and `)})` : sql`true`;
}

/** To order by: 0 for the item with that very SKU, 1 for other exact matches, 2 for the rest. */
export function searchRank(query = '', table = 'items'): RawBuilder<number> {
  const { skuKey, whole } = readSearch(query);
  return sql`case when ${sql.ref(`${table}.skuKey`)} = ${skuKey} then 0
    when ${has(table, whole)} then 1 else 2 end`;
}

/** Stored with each item, since no database sorts names as the app does. Namesakes go by SKU. */
export const itemSortKeyOf = ({ name, sku }: Pick<Item, 'name' | 'sku'>): string =>
  naturalKey(fold(`${name}\t${sku ?? ''}`));
