import * as z from 'zod';

import { fields } from './fields';
import { MAX_DURATION_MS } from './limits';

const { id } = fields;
type Id = typeof fields.id;
type Time = typeof fields.time;

export const branchFieldsSchema = z.strictObject({
  name: fields.placeName,
  kind: fields.branchKind,
});
export const zoneFieldsSchema = z.strictObject({
  name: fields.placeName,
  aisle: fields.aisle.optional(),
  shelf: fields.shelf.optional(),
});
export const itemFieldsSchema = z.strictObject({
  name: fields.itemName,
  sku: fields.sku.optional(),
  barcode: fields.barcode.optional(),
  unit: fields.unit.optional(),
});

const tallyId = id.nullish().describe('Shared by the lines of one tally');
const durationMs = z
  .int()
  .min(0)
  .max(MAX_DURATION_MS)
  .optional()
  .describe('For a line of several scans: how long before its time the first was made');
const resent = z
  .boolean()
  .optional()
  .describe('It was confirmed before a restore. A rejection of it is not stored');

const countSchema = z.object({
  quantity: fields.countedQuantity,
  seenCountedAt: fields.time.nullish().describe('The level’s countedAt as the device showed it'),
});

const adjustSchema = z
  .object({
    itemId: id,
    zoneId: id,
    delta: fields.delta,
    reason: fields.reason,
    note: fields.note.optional(),
    count: countSchema.nullish(),
    undoes: id.nullish(),
    belongs: z
      .boolean()
      .optional()
      .describe(
        'Allows a delta of 0, which says that the item belongs in the zone, and is no count',
      ),
    tallyId,
    durationMs,
  })
  .refine(({ count, reason, undoes }) => !count || (reason === 'counted' && !undoes), {
    error: 'A count needs the reason "counted", and cannot be an undo',
    path: ['count'],
  });

const transferSchema = z.object({
  itemId: id,
  fromZoneId: id,
  toZoneId: id,
  quantity: fields.transferQuantity,
  ifAvailable: z.int().optional().describe('Rejects it unless the source holds exactly this many'),
  note: fields.note.optional(),
  undoes: id.nullish(),
  tallyId,
  durationMs,
});

const edit = <Changes extends z.ZodType<object, object>>(
  changes: Changes,
): z.ZodObject<{ id: Id; changes: Changes; updatedAt: Time }> =>
  z.object({
    id,
    changes: changes.refine(edited => Object.keys(edited).length > 0, 'Name a field to change'),
    updatedAt: fields.time,
  });
const target = z.object({ id });
const itemBarcode = target.extend({ barcode: fields.otherBarcode });
const units = fields.unitsPerScan.nullish().describe('What one scan stands for: 1 by default');
const minimum = fields.minimum.nullable().describe('Null for none. With 0 it is never low or out');

const operation = <Kind extends string, Payload extends z.ZodType>(
  kind: Kind,
  payload: Payload,
): z.ZodObject<{
  id: Id;
  companyId: Id;
  kind: z.ZodLiteral<Kind>;
  payload: Payload;
  clientCreatedAt: Time;
  resent: typeof resent;
}> =>
  z.object({
    id,
    companyId: id,
    kind: z.literal(kind),
    payload,
    clientCreatedAt: fields.time,
    resent,
  });

export const operationSchema = z.discriminatedUnion(
  'kind',
  [
    operation('stock.adjust', adjustSchema),
    operation('stock.transfer', transferSchema),
    operation('branch.create', target.extend(branchFieldsSchema.shape)),
    operation('branch.update', edit(branchFieldsSchema.partial())),
    operation('branch.archive', target),
    operation('branch.restore', target),
    operation('branch.delete', target),
    operation('zone.create', target.extend({ branchId: id, ...zoneFieldsSchema.shape })),
    operation('zone.update', edit(zoneFieldsSchema.partial())),
    operation('zone.archive', target),
    operation('zone.restore', target),
    operation('zone.delete', target),
    operation('item.create', target.extend(itemFieldsSchema.shape)),
    operation('item.update', edit(itemFieldsSchema.partial())),
    operation('item.archive', target),
    operation('item.restore', target),
    operation('item.delete', target),
    operation('item.addBarcode', itemBarcode.extend({ units })),
    operation('item.removeBarcode', itemBarcode),
    operation('item.setMinimum', target.extend({ branchId: id, minimum })),
  ],
  'Unknown kind of operation',
);

export type Operation = z.infer<typeof operationSchema>;
export type OperationKind = Operation['kind'];
export type OperationOf<Kind extends OperationKind> = Extract<Operation, { kind: Kind }>;
export type StockOperation = OperationOf<'stock.adjust' | 'stock.transfer'>;

export function isStockOperation(candidate: Operation): candidate is StockOperation {
  return candidate.kind === 'stock.adjust' || candidate.kind === 'stock.transfer';
}

/** The zones whose stock the operation changes. */
export function zoneIdsOf({ kind, payload }: StockOperation): string[] {
  return kind === 'stock.adjust' ? [payload.zoneId] : [payload.fromZoneId, payload.toZoneId];
}
