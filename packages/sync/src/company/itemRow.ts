import {
  barcodeKeyOf,
  type PackedItem,
  type PackedLevel,
  type Shortage,
  skuKeyOf,
} from '@mbi/domain';

/**
 * An item with its stock levels, as one line of text: the packed item, its barcode keys, its SKU key,
 * the branches that are short of it, and its packed levels. Control characters part them, since no
 * name or SKU can hold one. A start reads rows without parsing them.
 */
export type ItemRow = string;

export const ID_LENGTH = 36;
const ID_START = '["'.length;
const FIELD_END = '\t';
const BARCODE_START = '\x1d';
const SHORTAGE_START = '\x1f';
const LEVEL_START = '\x1e';

export const idOfRow = (row: ItemRow): string => row.slice(ID_START, ID_START + ID_LENGTH);

// Two digits of an id that are random in the usual kinds of UUID, and do not choose its shard.
const TAG_START = 30;
const TAG_END = 32;
/** For each list of rows, their tags in one text, which is far quicker to search than the rows. */
const tagsOfRows = new WeakMap<readonly ItemRow[], string>();

/** The position of the item's row, or -1. */
export function positionOfRow(rows: readonly ItemRow[], itemId: string): number {
  if (itemId.length !== ID_LENGTH) return -1;
  let tags = tagsOfRows.get(rows);
  if (tags === undefined) {
    tags = rows.map(row => row.slice(ID_START + TAG_START, ID_START + TAG_END)).join(' ');
    tagsOfRows.set(rows, tags);
  }
  const tag = itemId.slice(TAG_START, TAG_END);
  for (let at = tags.indexOf(tag); at >= 0; at = tags.indexOf(tag, at + 1)) {
    const position = at / (tag.length + 1);
    if (rows[position]?.startsWith(itemId, ID_START)) return position;
  }
  return -1;
}

/** Equal for two rows exactly when their items are. */
export const itemTextOf = (row: ItemRow): string => row.slice(0, row.indexOf(FIELD_END));

export const itemIn = (row: ItemRow): PackedItem => JSON.parse(itemTextOf(row));

const fieldAfter = (row: ItemRow, end: number): string =>
  row.slice(end + 1, row.indexOf(FIELD_END, end + 1));

/** A deleted item has no keys. */
export function barcodeKeysIn(row: ItemRow): string[] {
  return fieldAfter(row, row.indexOf(FIELD_END)).split(BARCODE_START).slice(1);
}

export function skuKeysIn(row: ItemRow): string[] {
  const key = fieldAfter(row, row.indexOf(FIELD_END, row.indexOf(FIELD_END) + 1));
  return key ? [key] : [];
}

/** Text that a row contains if it has that key. Its rare first character makes a scan quick. */
export const clueToBarcode = (key: string): string => BARCODE_START + key;
export const clueToSku = (key: string): string => FIELD_END + key + FIELD_END;

/** Text that a row contains if any branch is short of the item. */
export const CLUE_TO_SHORTAGE = SHORTAGE_START;

export const CLUE_TO_ANY_LEVEL = LEVEL_START;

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

/** The zones that hold some of the item. It reads only the start of each level. */
export function stockedZoneIdsIn(row: ItemRow): string[] {
  const zoneIds: string[] = [];
  for (let at = row.indexOf(LEVEL_START); at >= 0; at = row.indexOf(LEVEL_START, at + 1)) {
    const start = at + LEVEL_START.length + ID_START;
    const end = row.indexOf('"', start);
    if (!row.startsWith('",0,', end)) zoneIds.push(row.slice(start, end));
  }
  return zoneIds;
}

export type RowShortage = readonly [branchId: string, shortage: Shortage];

export function shortagesIn(row: ItemRow): RowShortage[] {
  const start = row.indexOf(SHORTAGE_START);
  if (start < 0) return [];
  const marks = row.slice(start + 1, levelEnd(row, start)).split(SHORTAGE_START);
  return marks.map(mark => [mark.slice(0, ID_LENGTH), mark.slice(ID_LENGTH) as Shortage]);
}

export function withShortages(row: ItemRow, shortages: readonly RowShortage[]): ItemRow {
  const end = levelEnd(row, 0);
  const start = row.lastIndexOf(FIELD_END, end) + 1;
  const marks = shortages.map(([branchId, shortage]) => SHORTAGE_START + branchId + shortage);
  if (marks.length === 0 && start === end) return row;
  return [row.slice(0, start), ...marks, row.slice(end)].join('');
}

/** The item, with the levels of `row` and no shortages. */
export function withItem(row: ItemRow | undefined, item: PackedItem): ItemRow {
  const { 2: sku, 3: barcode, 7: deletedAtMs, 9: otherBarcodes } = item;
  const keys = barcode ? [barcodeKeyOf(barcode)] : [];
  otherBarcodes?.forEach(code => keys.push(barcodeKeyOf(code[0])));
  const isLive = deletedAtMs === null;
  return [
    JSON.stringify(item),
    isLive ? keys.map(clueToBarcode).join('') : '',
    isLive && sku ? skuKeyOf(sku) : '',
    row ? row.slice(levelEnd(row, 0)) : '',
  ].join(FIELD_END);
}

/** Each of `levels` is in a zone of its own. */
export function withLevels(row: ItemRow, levels: readonly PackedLevel[]): ItemRow {
  const parts = [row];
  levels.forEach(level => {
    const held = parts[0]!;
    const start = held.indexOf(clueToZone(level[0])) + 1;
    const text = JSON.stringify(level);
    if (start === 0) parts.push(text);
    else parts[0] = held.slice(0, start) + text + held.slice(levelEnd(held, start));
  });
  return parts.join(LEVEL_START);
}
