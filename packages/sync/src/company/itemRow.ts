import { barcodeKeyOf, type PackedItem, type PackedLevel, skuKeyOf } from '@mbi/domain';

/**
 * An item with its stock levels, as one line of text: the packed item, its barcode key and its SKU
 * key, each before a tab, and then each packed level after a record separator. A start reads rows
 * without parsing them. No name or SKU can hold a control character.
 */
export type ItemRow = string;

export const ID_LENGTH = 36;
const ID_START = '["'.length;
const FIELD_END = '\t';
const LEVEL_START = '\x1e';

export const idOfRow = (row: ItemRow): string => row.slice(ID_START, ID_START + ID_LENGTH);

export function findRow(rows: readonly ItemRow[], itemId: string): ItemRow | undefined {
  if (itemId.length !== ID_LENGTH) return undefined;
  // Ids that were made at about the same time differ only towards their ends.
  const last = ID_LENGTH - 1;
  const lastCharacter = itemId[last];
  for (let position = 0; position < rows.length; position++) {
    const row = rows[position]!;
    if (row[ID_START + last] === lastCharacter && row.startsWith(itemId, ID_START)) return row;
  }
  return undefined;
}

/** Equal for two rows exactly when their items are. */
export const itemTextOf = (row: ItemRow): string => row.slice(0, row.indexOf(FIELD_END));

export const itemIn = (row: ItemRow): PackedItem => JSON.parse(itemTextOf(row));

/** Empty when the item has none, or is deleted. */
export const barcodeKeyIn = (row: ItemRow): string => row.split(FIELD_END, 2)[1]!;
export const skuKeyIn = (row: ItemRow): string => row.split(FIELD_END, 3)[2]!;

/** Text that a row contains if it has that barcode or SKU key. */
export const clueToKey = (key: string): string => FIELD_END + key + FIELD_END;

/** Text that a row contains if it has a level in that zone. */
export const clueToZone = (zoneId: string): string => `${LEVEL_START}["${zoneId}"`;

function levelEnd(row: ItemRow, from: number): number {
  const end = row.indexOf(LEVEL_START, from);
  return end < 0 ? row.length : end;
}

export function levelIn(row: ItemRow, zoneId: string): PackedLevel | undefined {
  const start = row.indexOf(clueToZone(zoneId)) + 1;
  return start > 0 ? JSON.parse(row.slice(start, levelEnd(row, start))) : undefined;
}

export function levelsIn(row: ItemRow): PackedLevel[] {
  return JSON.parse(`[${row.slice(levelEnd(row, 0) + 1).replaceAll(LEVEL_START, ',')}]`);
}

/** The item, with the levels of `row`. */
export function withItem(row: ItemRow | undefined, item: PackedItem): ItemRow {
  const { 2: sku, 3: barcode, 7: deletedAtMs } = item;
  const isLive = deletedAtMs === null;
  return [
    JSON.stringify(item),
    isLive && barcode ? barcodeKeyOf(barcode) : '',
    isLive && sku ? skuKeyOf(sku) : '',
    row ? row.slice(levelEnd(row, 0)) : '',
  ].join(FIELD_END);
}

export function withLevel(row: ItemRow, level: PackedLevel): ItemRow {
  const text = LEVEL_START + JSON.stringify(level);
  const start = row.indexOf(clueToZone(level[0]));
  return start < 0 ? row + text : row.slice(0, start) + text + row.slice(levelEnd(row, start + 1));
}
