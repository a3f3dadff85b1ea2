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

/** Empty when the item has none, or is deleted. */
export const barcodeKeyIn = (row: ItemRow): string => fieldAfter(row, row.indexOf(FIELD_END));
export const skuKeyIn = (row: ItemRow): string =>
  fieldAfter(row, row.indexOf(FIELD_END, row.indexOf(FIELD_END) + 1));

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
