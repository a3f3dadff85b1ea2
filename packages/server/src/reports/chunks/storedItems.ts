import { fold, naturalKey } from '@mbi/domain';

import type { ItemRow } from '../../database/tables';
import { ascending } from '../../slices';

export const ITEM_COLUMNS = [
  'id',
  'name',
  'sku',
  'barcode',
  'unit',
  'archived',
  'deletedAt',
] as const;

export type ItemFields = Pick<ItemRow, (typeof ITEM_COLUMNS)[number]>;

/** What reports know of an item. */
export interface ItemRecord {
  /** Counts up from 0, so that a report can keep its sums in an array. */
  index: number;
  id: string;
  name: string;
  sku: string | null;
  barcode: string | null;
  unit: string;
  state: 'inUse' | 'archived' | 'deleted';
  sortKey: string;
}

/** A list for each field, which is parsed much faster than a list of records. */
type Lists = { [Field in Exclude<keyof ItemRecord, 'id'>]: ItemRecord[Field][] };

export function itemRecordOf(row: ItemFields, index: number): ItemRecord {
  const { id, name, sku, barcode, unit, archived, deletedAt } = row;
  const unlessDeleted = archived ? 'archived' : 'inUse';
  const state = deletedAt === null ? unlessDeleted : 'deleted';
  return { index, id, name, sku, barcode, unit, state, sortKey: naturalKey(fold(name)) };
}

export const byName = (a: ItemRecord, b: ItemRecord): number =>
  ascending(a.sortKey, b.sortKey) || ascending(a.id, b.id);

export function packItems(items: ItemRecord[]): string {
  const fields = ['index', 'name', 'sku', 'barcode', 'unit', 'state', 'sortKey'] as const;
  return JSON.stringify(
    Object.fromEntries(fields.map(field => [field, items.map(item => item[field])])),
  );
}

/** `ids` has each item's id, by its index. */
export function unpackItems(packed: string, ids: readonly string[]): ItemRecord[] {
  const lists: Lists = JSON.parse(packed);
  return lists.index.map((index, at) => ({
    index,
    id: ids[index]!,
    name: lists.name[at]!,
    sku: lists.sku[at] ?? null,
    barcode: lists.barcode[at] ?? null,
    unit: lists.unit[at]!,
    state: lists.state[at]!,
    sortKey: lists.sortKey[at]!,
  }));
}
