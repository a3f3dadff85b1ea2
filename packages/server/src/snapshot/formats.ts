import type { PackedSnapshot, Snapshot, WireLevel } from '@mbi/domain';

import type { Db } from '../database/database';
import { itemOf, levelOf, packedItemOf } from '../database/rows';
import { changedItems, changedLevels, type Span } from './queries';

/** Reads a page's items and stock levels in one of the two encodings. */
export type Format<Records> = (tx: Db, span: Span) => Promise<Records>;

export const asObjects: Format<Pick<Snapshot, 'items' | 'stockLevels'>> = async (tx, span) => ({
  items: (await changedItems(tx, span)).map(itemOf),
  stockLevels: (await changedLevels(tx, span)).map(levelOf),
});

export const asTuples: Format<Pick<PackedSnapshot, 'packed'>> = async (tx, span) => {
  const zoneIndexes = new Map<string, number>();
  const levels = (await changedLevels(tx, span)).map((row): WireLevel => {
    const zoneIndex = zoneIndexes.get(row.zoneId) ?? zoneIndexes.size;
    zoneIndexes.set(row.zoneId, zoneIndex);
    return [row.itemId, zoneIndex, row.quantity, row.version, row.updatedAt, row.countedAt];
  });
  const items = (await changedItems(tx, span)).map(packedItemOf);
  return { packed: { items, zoneIds: [...zoneIndexes.keys()], levels } };
};
