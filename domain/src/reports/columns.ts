import * as z from 'zod';

import { ADJUST_REASONS, type AdjustReason, REASONS } from '../reasons';

const CELL_SCHEMAS = {
  text: z.string().nullable(),
  /** ISO 8601 in UTC. */
  time: z.string(),
  /** Adds up to a total. */
  units: z.number(),
  /** Adds up to a total, and is shown with its sign. */
  change: z.number(),
  /** A whole number that has no total. */
  level: z.number(),
  /** The same, where a row may have none. */
  optionalLevel: z.number().nullable(),
  /** Null when it cannot be calculated. */
  figure: z.number().nullable(),
};
type CellKind = keyof typeof CELL_SCHEMAS;

const column = <Kind extends CellKind>(
  label: string,
  kind: Kind,
): { label: string; kind: Kind } => ({ label, kind });

const forEachReason = <T>(valueOf: (label: string) => T): Record<AdjustReason, T> =>
  Object.fromEntries(
    ADJUST_REASONS.map(reason => [reason, valueOf(REASONS[reason].label)]),
  ) as Record<AdjustReason, T>;

export const MOVEMENT_REASON_LABELS = { ...forEachReason(label => label), transfer: 'Transfer' };

export const SHORTAGE_LABELS = { out: 'Out of stock', low: 'Low' };

/** Every column of every report. The label heads it on screen and in an export. */
export const COLUMNS = {
  name: column('Name', 'text'),
  sku: column('SKU', 'text'),
  barcode: column('Barcode', 'text'),
  unit: column('Unit', 'text'),
  otherBarcodes: column('Other barcodes', 'text'),
  unitsPerScan: column('Units per scan', 'text'),
  branch: column('Branch', 'text'),
  zone: column('Zone', 'text'),
  aisle: column('Aisle', 'text'),
  shelf: column('Shelf', 'text'),
  from: column('From', 'text'),
  to: column('To', 'text'),
  otherPlace: column('From or to', 'text'),
  user: column('User', 'text'),
  reason: column('Reason', 'text'),
  day: column('Day', 'text'),
  madeAt: column('Made', 'time'),
  change: column('Change', 'text'),
  detail: column('Detail', 'text'),
  status: column('Status', 'text'),
  note: column('Note', 'text'),
  abc: column('ABC', 'text'),
  quantity: column('Quantity', 'units'),
  items: column('Items', 'level'),
  movements: column('Movements', 'units'),
  transfers: column('Transfers', 'units'),
  unitsIn: column('In', 'units'),
  unitsOut: column('Out', 'units'),
  net: column('Net', 'change'),
  delta: column('Change', 'change'),
  found: column('Count', 'optionalLevel'),
  opening: column('Opening', 'units'),
  ...forEachReason(label => column(label, 'change')),
  transfer: column('Transferred', 'change'),
  closing: column('Closing', 'units'),
  unitsSold: column('Units sold', 'units'),
  historyDays: column('Days of history', 'level'),
  dailyDemand: column('Daily demand', 'figure'),
  deviation: column('Daily deviation', 'figure'),
  daysOfCover: column('Days of cover', 'figure'),
  safetyStock: column('Safety stock', 'figure'),
  reorderPoint: column('Reorder point', 'figure'),
  minimum: column('Minimum', 'optionalLevel'),
  available: column('At source', 'level'),
  held: column('At destination', 'level'),
  target: column('Target', 'level'),
};
export type ColumnKey = keyof typeof COLUMNS;

export const ID_KEYS = [
  'itemId',
  'branchId',
  'zoneId',
  'userId',
  'fromZoneId',
  'toBranchId',
  'toZoneId',
] as const;

/** A row has the cells of its view's columns, and the ids of the records that it is about. */
export type ReportRow = {
  [Key in ColumnKey]?: z.infer<(typeof CELL_SCHEMAS)[(typeof COLUMNS)[Key]['kind']]>;
} & { [Key in (typeof ID_KEYS)[number]]?: string };

export function rowSchemaOf(keys: readonly ColumnKey[]): z.ZodType<ReportRow> {
  const cells = keys.map(key => [key, CELL_SCHEMAS[COLUMNS[key].kind]]);
  const ids = ID_KEYS.map(key => [key, z.string()]);
  return z.object(Object.fromEntries([...ids, ...cells])).partial();
}

export const hasTotal = (key: ColumnKey): boolean =>
  COLUMNS[key].kind === 'units' || COLUMNS[key].kind === 'change';

export const isNumeric = (key: ColumnKey): boolean =>
  COLUMNS[key].kind !== 'text' && COLUMNS[key].kind !== 'time';
