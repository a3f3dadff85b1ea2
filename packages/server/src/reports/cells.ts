import { fold, naturalKey, placeLabel } from '@mbi/domain';
import {
  type ColumnKey,
  MOVEMENT_REASON_LABELS,
  type MovementReason,
  type ReportRow,
} from '@mbi/domain/src/reports';

import type { Directory } from './directory';
import type { ReportItem } from './items';
import type { SortKey } from './order';

/** A row as SQL gives it, with ids in place of names. */
export interface Row extends Omit<ReportRow, 'madeAt'> {
  madeAt?: number;
  reasonId?: string;
  /** A zone or a branch. */
  fromId?: string;
  toId?: string;
  otherId?: string | null;
}

export type Names = Directory & { items: Map<string, ReportItem> };

type IdKey = Extract<keyof Row, `${string}Id`>;
type Lookup = [id: IdKey, textOf: (names: Names, id: string) => string | null];

const ofItem = (textOf: (item: ReportItem) => string | null): Lookup => [
  'itemId',
  ({ items }, id) => textOf(items.get(id)!),
];

/** Each of an item's further codes, or the units of each. */
const ofCodes = (part: 0 | 1): Lookup =>
  ofItem(({ otherBarcodes }) => {
    const codes: [barcode: string, units: number][] = JSON.parse(otherBarcodes ?? '[]');
    return codes.map(code => code[part]).join('; ') || null;
  });

function placeName({ zones, branches }: Directory, id: string): string {
  const zone = zones.get(id);
  return zone ? placeLabel(zone, branches.get(zone.branchId)!.name) : branches.get(id)!.name;
}

/** The columns that name a record. */
export const LOOKUPS: Partial<Record<ColumnKey, Lookup>> = {
  name: ofItem(item => item.name),
  sku: ofItem(item => item.sku),
  barcode: ofItem(item => item.barcode),
  unit: ofItem(item => item.unit),
  otherBarcodes: ofCodes(0),
  unitsPerScan: ofCodes(1),
  branch: ['branchId', ({ branches }, id) => branches.get(id)!.name],
  zone: ['zoneId', ({ zones }, id) => zones.get(id)!.name],
  aisle: ['zoneId', ({ zones }, id) => zones.get(id)!.aisle],
  shelf: ['zoneId', ({ zones }, id) => zones.get(id)!.shelf],
  from: ['fromId', placeName],
  to: ['toId', placeName],
  otherPlace: ['otherId', placeName],
  user: ['userId', ({ people }, id) => people.get(id)?.name ?? 'Not a member yet'],
  reason: ['reasonId', (_, id) => MOVEMENT_REASON_LABELS[id as MovementReason]],
};

/** A time is in epoch milliseconds. */
export function cellOf(names: Names, row: Row, key: ColumnKey): string | number | null {
  const [idKey, textOf] = LOOKUPS[key] ?? [];
  const id = idKey && row[idKey];
  return id ? textOf!(names, id) : (row[key] ?? null);
}

export function sortKeyOf(names: Names, row: Row, key: ColumnKey): SortKey {
  const cell = cellOf(names, row, key);
  return typeof cell === 'string' ? naturalKey(fold(cell)) : cell;
}
