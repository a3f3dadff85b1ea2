import { itemSearchTextOf } from '@mbi/domain';
import { sql } from 'kysely';

import type { Db, Engine } from '../database';
import { itemSortKeyOf } from '../itemSearch';
import type { MigrationStep } from '../migrate';
import { DIALECTS } from './initial';

const PAGE_ROWS = 5000;

/** The rows of a JSON list, each as `value`, and those of an object as `key` and `value`. */
const JSON_ROWS = {
  sqlite: {
    list: (json: string) => `json_each(${json})`,
    object: (json: string) => `json_each(${json})`,
  },
  postgres: {
    list: (json: string) => `json_array_elements_text(cast(${json} as json))`,
    object: (json: string) => `json_each_text(cast(${json} as json))`,
  },
};

/**
 * An item is written as one row. Triggers spread its codes over a table whose primary key refuses a
 * repeat, whoever the writer is, and its minimums over one that reports can join.
 */
function triggers(engine: Engine): string[] {
  const { list, object } = JSON_ROWS[engine];
  const tables = [
    {
      column: 'barcodeKeys',
      add: `insert into "itemBarcodes" ("companyId", "barcodeKey", "itemId")
        select new."companyId", value, new.id from ${list('new."barcodeKeys"')};`,
      remove: `delete from "itemBarcodes" where "companyId" = old."companyId"
        and "barcodeKey" in (select value from ${list('old."barcodeKeys"')});`,
    },
    {
      column: 'minimums',
      add: `insert into "itemMinimums" ("companyId", "itemId", "branchId", minimum)
        select new."companyId", new.id, key, cast(value as integer) from ${object('new.minimums')};`,
      remove: `delete from "itemMinimums" where "companyId" = old."companyId" and "itemId" = old.id;`,
    },
  ];
  const trigger = (event: string, column: string, when: string, body: string): string[] => {
    const name = `"items_${event}_${column}"`;
    const head = `create trigger ${name} after ${event} on items for each row when (${when})`;
    if (engine === 'sqlite') return [`${head} begin ${body} end`];
    return [
      `create or replace function ${name}() returns trigger language plpgsql
        as $$ begin ${body} return null; end $$`,
      `${head} execute function ${name}()`,
    ];
  };
  return tables.flatMap(({ column, add, remove }) => [
    ...trigger('insert', column, `new."${column}" is not null`, add),
    ...trigger('update', column, `new."${column}" is distinct from old."${column}"`, remove + add),
  ]);
}

async function fillSearchTexts(tx: Db, engine: Engine): Promise<void> {
  for (let last = { companyId: '', id: '' }; ;) {
    const items = await tx
      .selectFrom('items')
      .select(['companyId', 'id', 'name', 'sku', 'barcode'])
      .where(sql<boolean>`("companyId", id) > (${last.companyId}, ${last.id})`)
      .orderBy('companyId')
      .orderBy('id')
      .limit(PAGE_ROWS)
      .execute();
    if (items.length === 0) return;
    const texts = JSON.stringify(
      items.map(item => [
        item.companyId,
        item.id,
        itemSearchTextOf({ ...item, otherBarcodes: [] }),
        itemSortKeyOf(item),
      ]),
    );
    const rows =
      engine === 'sqlite' ? sql`json_each(${texts})` : sql`json_array_elements(${texts}::json)`;
    await sql`update items set "searchText" = texts.value ->> 2, "sortKey" = texts.value ->> 3
      from ${rows} as texts
      where "companyId" = texts.value ->> 0 and items.id = texts.value ->> 1`.execute(tx);
    last = items.at(-1)!;
  }
}

/** Further codes, minimums, and texts to search and sort by. Barcode keys grow from 13 digits to 14. */
export function itemCodes(engine: Engine): MigrationStep[] {
  const { key, int, clustered } = DIALECTS[engine];
  return [
    `alter table items add column "otherBarcodes" text`,
    `alter table items add column minimums text`,
    `alter table items add column "searchText" ${key} not null default ''`,
    `alter table items add column "sortKey" ${key} not null default ''`,
    `alter table items add column "barcodeKeys" text`,
    `create table "itemBarcodes" (
      "companyId" ${key} not null, "barcodeKey" ${key} not null, "itemId" ${key} not null,
      primary key ("companyId", "barcodeKey")) ${clustered}`,
    `create table "itemMinimums" (
      "companyId" ${key} not null, "itemId" ${key} not null, "branchId" ${key} not null,
      minimum ${int} not null check (minimum >= 0),
      primary key ("companyId", "itemId", "branchId")) ${clustered}`,
    ...triggers(engine),
    `drop index items_by_barcode`,
    `update items set "barcodeKeys" = '["0' || "barcodeKey" || '"]' where "barcodeKey" is not null`,
    `alter table items drop column "barcodeKey"`,
    tx => fillSearchTexts(tx, engine),
  ];
}
