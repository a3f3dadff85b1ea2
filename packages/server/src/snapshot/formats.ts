import type { PackedRecords, PackedSnapshot, Snapshot } from '@mbi/domain';

import type { Database, Db } from '../database/database';
import { itemOf, levelOf } from '../database/rows';
import { changedItems, changedLevels, type Span } from './queries';

/** Reads a page's items and stock levels in one of the two encodings. */
export type Format<Records> = (tx: Db, span: Span, database: Database) => Promise<Records>;

export const asObjects: Format<Pick<Snapshot, 'items' | 'stockLevels'>> = async (tx, span) => ({
  items: (await changedItems(tx, span)).map(itemOf),
  stockLevels: (await changedLevels(tx, span)).map(levelOf),
});

const JSON_COLUMNS = ['fieldTimes', 'otherBarcodes', 'minimums'] as const;
// In the order of PackedItem and WireLevel.
const ITEM_COLUMNS = [
  'id',
  'name',
  'sku',
  'barcode',
  'unit',
  'archived',
  'updatedAt',
  'deletedAt',
  ...JSON_COLUMNS,
] as const;
const RELATIVE_TIMES = ['carriedSince', 'heldSince', 'emptiedAt'] as const;
const LEVEL_COLUMNS = [
  'itemId',
  'zoneId',
  'quantity',
  'version',
  'updatedAt',
  'countedAt',
  ...RELATIVE_TIMES,
  'countedQuantity',
  'countedBy',
] as const;
const JSON_PLACES = JSON_COLUMNS.map(column => ITEM_COLUMNS.indexOf(column));
const ITEM = LEVEL_COLUMNS.indexOf('itemId');
const ZONE = LEVEL_COLUMNS.indexOf('zoneId');
const UPDATED_AT = LEVEL_COLUMNS.indexOf('updatedAt');
const RELATIVE_PLACES = RELATIVE_TIMES.map(column => LEVEL_COLUMNS.indexOf(column));
const SHORTEST_LEVEL = LEVEL_COLUMNS.indexOf('emptiedAt');

function shortenHistory(level: unknown[]): void {
  for (const place of RELATIVE_PLACES) {
    if (level[place] !== null) level[place] = Number(level[UPDATED_AT]) - Number(level[place]);
  }
  while (level.length > SHORTEST_LEVEL && level.at(-1) === null) level.pop();
}

export const asTuples: Format<Pick<PackedSnapshot, 'packed'>> = async (tx, span, database) => {
  const items = await database.readTuples(tx, { table: 'items', columns: ITEM_COLUMNS, span });
  for (const item of items) {
    for (const place of JSON_PLACES) item[place] &&= JSON.parse(item[place] as string);
  }

  const levels = await database.readTuples(tx, {
    table: 'stockLevels',
    columns: LEVEL_COLUMNS,
    span,
  });
  const itemIndexes = new Map(items.map((item, index) => [item[0], index]));
  const zoneIndexes = new Map<unknown, number>();
  for (const level of levels) {
    const zoneIndex = zoneIndexes.get(level[ZONE]) ?? zoneIndexes.size;
    zoneIndexes.set(level[ZONE], zoneIndex);
    level[ZONE] = zoneIndex;
    level[ITEM] = itemIndexes.get(level[ITEM]) ?? level[ITEM];
    shortenHistory(level);
  }
  const packed: Record<keyof PackedRecords, unknown> = {
    items,
    zoneIds: [...zoneIndexes.keys()],
    levels,
  };
  return { packed: packed as PackedRecords };
};
