import * as z from 'zod';

import { BARCODE_TYPES } from './barcode';
import { BRANCH_KINDS } from './fields';
import { ROLES } from './roles';

export const DEFAULT_UNIT = 'pcs';
export const DEFAULT_COMPANY_SETTINGS = { timeZone: 'UTC', leadTimeDays: 7, serviceLevel: 0.95 };

const id = z.string();
const time = z.string().meta({ format: 'date-time' });

export const userSchema = z.object({
  id,
  email: z.string(),
  name: z.string().describe('Empty until the user has given one'),
  phone: z.string().nullable(),
  createdAt: time,
});
export type User = z.infer<typeof userSchema>;

export const personSchema = userSchema.pick({ id: true, name: true });

export const companySchema = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  leadTimeDays: z.number(),
  serviceLevel: z.number(),
  createdBy: id,
  createdAt: time,
  deletedAt: time.nullable(),
});
export type Company = z.infer<typeof companySchema>;

export const membershipSchema = z.object({
  id,
  companyId: id,
  userId: id.nullable(),
  name: z.string().nullable(),
  email: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active', 'removed']),
  invitedAt: time,
  acceptedAt: time.nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

const catalogueRecordSchema = z.object({
  id,
  companyId: id,
  name: z.string(),
  archived: z.boolean(),
  updatedAt: time,
  deletedAt: time.nullable(),
  fieldTimes: z
    .record(z.string(), time)
    .nullable()
    .describe('When fields were last written. One that is not listed dates from updatedAt'),
});
export type CatalogueRecord = z.infer<typeof catalogueRecordSchema>;

export const branchSchema = catalogueRecordSchema.extend({ kind: z.enum(BRANCH_KINDS) });
export type Branch = z.infer<typeof branchSchema>;

export const zoneSchema = catalogueRecordSchema.extend({
  branchId: id,
  aisle: z.string().nullable(),
  shelf: z.string().nullable(),
  countedAt: time.nullable().describe('When it was last counted by tally'),
  countedBy: id.nullable(),
});
export type Zone = z.infer<typeof zoneSchema>;

export const itemSchema = catalogueRecordSchema.extend({
  sku: z.string().nullable(),
  barcode: z.string().nullable(),
  barcodeType: z.enum(BARCODE_TYPES).nullable(),
  unit: z.string(),
  otherBarcodes: z
    .array(z.object({ barcode: z.string(), units: z.int() }))
    .describe('Further codes, each with the units that one scan stands for'),
  minimums: z.record(id, z.int()).describe('By branch id'),
});
export type Item = z.infer<typeof itemSchema>;

export const stockLevelSchema = z.object({
  id: z.string().describe('itemId followed by zoneId'),
  companyId: id,
  itemId: id,
  zoneId: id,
  branchId: id,
  quantity: z.int(),
  version: z.int(),
  updatedAt: time.describe('When its latest movement was made'),
  countedAt: time.nullable().describe('When its latest count was made'),
  countedQuantity: z.int().nullable(),
  countedBy: id.nullable(),
  carriedSince: time.nullable().describe('Its first movement or count that was not undone'),
  heldSince: time.nullable().describe('When stock first came, or came again after emptiedAt'),
  emptiedAt: time.nullable().describe('When a transfer took the last unit, if none came since'),
});
export type StockLevel = z.infer<typeof stockLevelSchema>;

export const stockLevelIdOf = (itemId: string, zoneId: string): string => itemId + zoneId;
