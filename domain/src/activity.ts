import * as z from 'zod';

import { ADJUST_REASONS } from './reasons';
import { can, type Role, ROLES } from './roles';

const CATALOGUE_TYPES = [
  'item_created',
  'item_edited',
  'item_archived',
  'zone_changed',
  'branch_changed',
] as const;
export const ACTIVITY_TYPES = [
  'adjustment',
  'transfer',
  ...CATALOGUE_TYPES,
  'member_changed',
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

const id = z.string();

const tallyId = id.optional().describe('Shared by the lines of one tally');

const durationMs = z.int().optional().describe('How long before `at` its first scan was made');

const original = z
  .object({ at: z.string(), counted: z.int().nullable(), tallyId })
  .optional()
  .describe(
    'With an undo: the time of what it undoes, its quantity if it was a count, and its tally',
  );

const common = {
  id,
  position: z.int().describe('Rises with each entry of the company, in order of arrival'),
  companyId: id,
  entityId: id.describe('The operation for a movement; otherwise the record that changed'),
  userId: id,
  at: z.string().describe('When it was done on the device'),
  receivedAt: z.string().describe('When it reached the server'),
  itemId: id.nullable(),
  branchId: id.nullable(),
  toBranchId: id.nullable(),
};

const adjustmentEntrySchema = z.object({
  ...common,
  type: z.literal('adjustment'),
  before: z.object({ quantity: z.int() }),
  after: z.object({
    quantity: z.int(),
    itemId: id,
    zoneId: id,
    branchId: id,
    delta: z.int(),
    reason: z.enum(ADJUST_REASONS),
    note: z.string().nullable(),
    counted: z.int().nullable().describe('What was on the shelf, if this is a count'),
    undoes: id.nullable(),
    original,
    corrects: id.nullable().describe('The count whose difference a late change explained'),
    tallyId,
    durationMs,
  }),
});

const transferQuantities = z.object({ fromQuantity: z.int(), toQuantity: z.int() });
const transferEntrySchema = z.object({
  ...common,
  type: z.literal('transfer'),
  before: transferQuantities,
  after: transferQuantities.extend({
    quantity: z.int(),
    itemId: id,
    fromZoneId: id,
    toZoneId: id,
    fromBranchId: id,
    toBranchId: id,
    note: z.string().nullable(),
    undoes: id.nullable(),
    original,
    tallyId,
    durationMs,
  }),
});

const fieldValues = z.record(z.string(), z.union([z.string(), z.boolean(), z.null()]));
const catalogueEntrySchema = z.object({
  ...common,
  type: z.enum(CATALOGUE_TYPES),
  action: z.enum(['create', 'update', 'archive', 'restore', 'delete']),
  before: fieldValues.nullable(),
  after: fieldValues.nullable(),
});

const memberState = z.object({
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active', 'removed']),
});
const memberEntrySchema = z.object({
  ...common,
  type: z.literal('member_changed'),
  before: memberState.nullable(),
  after: memberState.extend({
    userId: id.nullable(),
    email: z.string().nullable().describe('Null for readers below admin'),
  }),
});

export const activityEntrySchema = z.discriminatedUnion('type', [
  adjustmentEntrySchema,
  transferEntrySchema,
  catalogueEntrySchema,
  memberEntrySchema,
]);
export type ActivityEntry = z.infer<typeof activityEntrySchema>;
export type AdjustmentEntry = z.infer<typeof adjustmentEntrySchema>;
export type TransferEntry = z.infer<typeof transferEntrySchema>;
export type Original = NonNullable<z.infer<typeof original>>;
export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;
export type MemberEntry = z.infer<typeof memberEntrySchema>;

/** An entry before the server has given it its place in the log. */
export type Unlogged<Entry = ActivityEntry> = Entry extends ActivityEntry
  ? Omit<Entry, 'id' | 'position' | 'receivedAt'>
  : never;

export const isStockEntry = (entry: Unlogged): entry is Unlogged<AdjustmentEntry | TransferEntry> =>
  entry.type === 'adjustment' || entry.type === 'transfer';

export interface ActivityFilter {
  branchId?: string;
  itemId?: string;
  userId?: string;
  type?: ActivityType;
}

export type EntryFilter = ActivityFilter & { tallyId?: string };

export function matchesFilter(entry: Unlogged, filter: EntryFilter): boolean {
  return (
    (!filter.type || entry.type === filter.type) &&
    (!filter.tallyId || (isStockEntry(entry) && entry.after.tallyId === filter.tallyId)) &&
    (!filter.userId || entry.userId === filter.userId) &&
    (!filter.itemId || entry.itemId === filter.itemId) &&
    (!filter.branchId || entry.branchId === filter.branchId || entry.toBranchId === filter.branchId)
  );
}

export function entryAsSeenBy(role: Role, entry: ActivityEntry): ActivityEntry {
  const showsEmail = entry.type === 'member_changed' && entry.after.email !== null;
  return showsEmail && !can(role, 'manageMembers')
    ? { ...entry, after: { ...entry.after, email: null } }
    : entry;
}
