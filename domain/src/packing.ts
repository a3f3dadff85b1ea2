import { barcodeTypeOf, type ItemBarcode } from './barcode';
import { type Item, type StockLevel, stockLevelIdOf } from './records';
import { toIso } from './time';

// Items and stock levels are nearly all of a company's data. As tuples they are a fraction of the
// size and parse several times faster, so devices pull them and store them in this form.

export type PackedItem = readonly [
  id: string,
  name: string,
  sku: string | null,
  barcode: string | null,
  unit: string,
  archived: 0 | 1,
  updatedAtMs: number,
  deletedAtMs: number | null,
  fieldTimes: Record<string, string> | null,
  // An older server leaves these out.
  otherBarcodes?: readonly (readonly [barcode: string, units: number])[] | null,
  minimums?: Record<string, number> | null,
];

/** The end of a packed level. After the first two, nulls at its end are left out. */
type LevelHistory = readonly [
  // How long before `updatedAtMs` these were.
  carriedForMs?: number | null,
  heldForMs?: number | null,
  emptiedForMs?: number | null,
  countedQuantity?: number | null,
  countedBy?: string | null,
];

export type PackedLevel = readonly [
  zoneId: string,
  quantity: number,
  version: number,
  updatedAtMs: number,
  countedAtMs: number | null,
  ...history: LevelHistory,
];

/** A level on the wire names its zone, and its item if that is on the page too, by position. */
export type WireLevel = readonly [
  itemIdOrIndex: string | number,
  zoneIndex: number,
  quantity: number,
  version: number,
  updatedAtMs: number,
  countedAtMs: number | null,
  ...history: LevelHistory,
];

export interface PackedRecords {
  items: readonly PackedItem[];
  zoneIds: readonly string[];
  levels: readonly WireLevel[];
}

const optionalIso = (epochMs: number | null): string | null =>
  epochMs === null ? null : toIso(epochMs);

export function unpackOtherBarcodes({ 9: codes }: PackedItem): ItemBarcode[] {
  return codes?.map(code => ({ barcode: code[0], units: code[1] })) ?? [];
}

export function unpackItem(companyId: string, packed: PackedItem): Item {
  const [id, name, sku, barcode, unit, archived, updatedAtMs, deletedAtMs, fieldTimes] = packed;
  return {
    id,
    companyId,
    name,
    sku,
    barcode,
    barcodeType: barcodeTypeOf(barcode),
    unit,
    otherBarcodes: unpackOtherBarcodes(packed),
    minimums: packed[10] ?? {},
    archived: archived === 1,
    updatedAt: toIso(updatedAtMs),
    deletedAt: optionalIso(deletedAtMs),
    fieldTimes,
  };
}

export function unpackLevel(
  { companyId, itemId, branchId }: Pick<StockLevel, 'companyId' | 'itemId' | 'branchId'>,
  packed: PackedLevel,
): StockLevel {
  const [zoneId, quantity, version, updatedAtMs, countedAtMs] = packed;
  const { 5: carriedForMs = 0, 6: heldForMs = 0, 7: emptiedForMs = null } = packed;
  const updatedAt = toIso(updatedAtMs);
  const timeOf = (forMs: number | null): string | null =>
    forMs === null ? null : forMs === 0 ? updatedAt : toIso(updatedAtMs - forMs);
  return {
    id: stockLevelIdOf(itemId, zoneId),
    companyId,
    itemId,
    zoneId,
    branchId,
    quantity,
    version,
    updatedAt,
    countedAt: optionalIso(countedAtMs),
    countedQuantity: packed[8] ?? null,
    countedBy: packed[9] ?? null,
    carriedSince: timeOf(carriedForMs),
    heldSince: timeOf(heldForMs),
    emptiedAt: timeOf(emptiedForMs),
  };
}
