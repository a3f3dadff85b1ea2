import * as z from 'zod';

import { ACTIVITY_TYPES, activityEntrySchema } from './activity';
import { fields } from './fields';
import { MAX_ACTIVITY_PAGE } from './limits';
import { outcomeSchema } from './outcomes';
import type { PackedRecords } from './packing';
import {
  branchSchema,
  companySchema,
  itemSchema,
  membershipSchema,
  personSchema,
  stockLevelSchema,
  type User,
  userSchema,
  zoneSchema,
} from './records';
import { ROLES } from './roles';
import { forecastSchema } from './rules/forecast';
import { tallyTotalsSchema } from './tallies';

const secret = (label: string): z.ZodString => z.string(`${label} is missing`).max(256);

export const requests = {
  startSignIn: z.object({ email: fields.email }),
  verifySignIn: z.object({
    challengeId: secret('The challenge id'),
    code: z
      .string('Enter the six-digit code')
      .overwrite(code => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'Enter the six-digit code'),
    name: fields.personName.optional(),
  }),
  refresh: z.object({ refreshToken: secret('The refresh token') }),
  signOut: z.object({ refreshToken: secret('The refresh token'), others: z.boolean().optional() }),
  editProfile: z.object({ name: fields.personName, phone: fields.phone }).partial(),
  createCompany: z.object({
    id: fields.id.optional(),
    name: fields.companyName,
    timeZone: fields.timeZone.optional(),
  }),
  editCompany: z
    .object({
      name: fields.companyName,
      timeZone: fields.timeZone,
      leadTimeDays: fields.leadTimeDays,
      serviceLevel: fields.serviceLevel,
    })
    .partial(),
  invite: z.object({ email: fields.email, role: fields.role }),
  changeRole: z.object({ role: fields.role }),
  snapshotQuery: z.object({
    since: z.string().max(256).optional(),
    format: z.enum(['objects', 'packed']).optional(),
    records: z
      .literal('all')
      .optional()
      .describe('On a first page: also those that have not changed'),
  }),
  activityQuery: z
    .object({
      branchId: fields.id,
      itemId: fields.id,
      userId: fields.id,
      type: z.enum(ACTIVITY_TYPES),
      tallyId: fields.id,
      collapse: z.literal('tallies').describe('Gives only the last line of each tally'),
      before: z.string().regex(/^\d{1,15}$/, 'Pass the last answer’s "next" as "before"'),
      limit: z.coerce.number<string | number>().int().min(1).max(MAX_ACTIVITY_PAGE),
    })
    .partial(),
};

const companySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active']),
  invitedBy: userSchema
    .pick({ name: true, email: true })
    .optional()
    .describe('Who sent the invitation'),
});
export type CompanySummary = z.infer<typeof companySummarySchema>;

const serverTime = z.string().describe('The server’s clock, by which a device corrects its own');

const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  user: userSchema,
  serverTime,
});
export type Session = z.infer<typeof sessionSchema>;

const restoreSchema = z.object({
  restoredAt: z.string(),
  backedUpAt: z.string(),
  membersKept: z.boolean().describe('False if members and roles went back to the backup’s'),
  lostImports: z
    .array(
      z.object({
        filename: z.string().describe('Empty if it was given none'),
        kind: z.string().describe('Its "as": stock, sold or received'),
        at: z.string().describe('The time that it was given'),
      }),
    )
    .describe('Empty for roles that cannot import'),
});
export type RestoreDetails = z.infer<typeof restoreSchema>;
export type LostImport = RestoreDetails['lostImports'][number];

const serverClockSchema = z.object({
  startedAt: z.string().describe('Changes whenever the server restarts or its clock jumps'),
  setbacks: z
    .array(z.object({ at: z.string(), byMs: z.int() }))
    .describe('The last times since its start that its clock went back'),
});
export type ServerClockReport = z.infer<typeof serverClockSchema>;

const syncCheckSchema = z.object({
  serverTime,
  clock: serverClockSchema,
  databaseId: z.string().describe('Stays the same through backups, restores and upgrades'),
  membership: z
    .enum(['active', 'removed', 'unknown'])
    .describe('"removed" is a recorded removal or deletion; "unknown" is no record at all'),
  reset: z.boolean().describe('A pull from this cursor would be answered with a reset'),
});
export type SyncCheck = z.infer<typeof syncCheckSchema>;

const tallies = z.array(tallyTotalsSchema).describe('Of the tallies that the entries name');

const snapshotSchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  remaining: z.int().describe('About how many records the later pages hold'),
  reset: z.boolean(),
  restore: restoreSchema.optional().describe('With a reset: the latest restore by the command'),
  serverTime,
  role: z.enum(ROLES),
  company: companySchema,
  people: z.array(personSchema),
  outcomes: z.array(outcomeSchema),
  activity: z
    .array(activityEntrySchema)
    .describe('On the last page: the latest entries since the pull’s cursor, oldest first'),
  tallies,
  branches: z.array(branchSchema),
  zones: z.array(zoneSchema),
  items: z.array(itemSchema),
  stockLevels: z.array(stockLevelSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** The answer to `format=packed`. */
export type PackedSnapshot = Omit<Snapshot, 'items' | 'stockLevels'> & { packed: PackedRecords };

export const answers = {
  failure: z.object({ error: z.object({ code: z.string(), message: z.string() }) }),
  challenge: z.object({ challengeId: z.string() }),
  session: sessionSchema,
  user: z.object({ user: userSchema }),
  company: z.object({ company: companySchema }),
  companies: z.object({ companies: z.array(companySummarySchema) }),
  member: z.object({ member: membershipSchema }),
  invitation: z.object({
    member: membershipSchema,
    mailFailed: z.boolean().describe('The invitation stands, but its email could not be sent'),
  }),
  members: z.object({ members: z.array(membershipSchema) }),
  outcomes: z.object({ outcomes: z.array(outcomeSchema) }),
  preview: z.object({ forecasts: z.array(forecastSchema) }),
  snapshot: snapshotSchema,
  syncCheck: syncCheckSchema,
  activity: z.object({
    entries: z.array(activityEntrySchema),
    next: z.string().nullable(),
    undone: z
      .array(z.object({ operationId: z.string(), userId: z.string(), at: z.string() }))
      .describe('The operations on this page that have been undone, by whom and when'),
    tallies,
  }),
};
export type ActivityPage = z.infer<typeof answers.activity>;

/** The Socket.IO `change` event. */
export interface ChangeNotice {
  companyId: string;
  entityType: string;
  entityId: string;
}

/** With the email, since anyone can take any name. */
export function describeSender({ name, email }: Pick<User, 'name' | 'email'>): string {
  return `From ${name ? `${name} (${email})` : email}`;
}
