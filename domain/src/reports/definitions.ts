import * as z from 'zod';

import { answers } from '../calls';
import { fields } from '../fields';
import { ADJUST_REASONS } from '../reasons';
import { companySchema } from '../records';
import { type Permission, ROLES } from '../roles';
import { type ColumnKey, type ReportRow, rowSchemaOf } from './columns';

const MAX_REPORT_PAGE = 1000;
/** About what a spreadsheet can open. */
export const MAX_EXPORT_ROWS = 1_000_000;
export const REPORT_DAYS = { min: '1970-01-01', max: '2999-12-31' };
export const MOVEMENT_REASONS = [...ADJUST_REASONS, 'transfer'] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];
export const EXPORT_FORMATS = ['csv', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const day = z.iso
  .date('A day is written as 2030-01-31')
  .refine(
    text => text >= REPORT_DAYS.min && text <= REPORT_DAYS.max,
    `A day must be from ${REPORT_DAYS.min} to ${REPORT_DAYS.max}`,
  );
const filtersSchema = z
  .object({
    asOf: day.describe('The stock at the end of this day; now, if left out'),
    from: day.describe('The first day, in the company’s time zone'),
    to: day.describe('The last day, included'),
    branchId: fields.id,
    zoneId: fields.id,
    userId: fields.id,
    reason: z.enum(MOVEMENT_REASONS),
    status: z.enum(['low', 'out']),
    search: z
      .string()
      .max(255)
      // PostgreSQL refuses this character.
      .overwrite(text => text.replaceAll('\0', ' '))
      .describe('Words in the item’s name, SKU or barcodes, or in a single movement’s note'),
    soldOut: z.stringbool().describe('Also list the shelves that an item has run out on'),
  })
  .partial();
export type ReportFilters = z.infer<typeof filtersSchema>;

interface ReportDefinition {
  title: string;
  permission?: Permission;
  filters: readonly (keyof ReportFilters)[];
  /** The columns for each value of `by`. The first view is the default. */
  views: Record<string, readonly ColumnKey[]>;
}

const ITEM = ['name', 'sku', 'barcode', 'unit'] as const;
const CODES = ['otherBarcodes', 'unitsPerScan'] as const;
const PLACE = ['branch', 'zone', 'aisle', 'shelf'] as const;
const FLOW = ['movements', 'unitsIn', 'unitsOut', 'net'] as const;
const BALANCE = ['opening', ...MOVEMENT_REASONS, 'closing'] as const;
const SALES = ['unitsSold', 'historyDays', 'dailyDemand', 'deviation'] as const;
const FIGURES = ['quantity', ...SALES, 'daysOfCover', 'safetyStock', 'reorderPoint'] as const;
const PERIOD = ['from', 'to', 'branchId', 'search'] as const;

const DEFINITIONS = {
  stock: {
    title: 'Stock',
    filters: ['asOf', 'branchId', 'zoneId', 'search', 'soldOut'],
    views: {
      line: [...ITEM, ...PLACE, 'quantity', ...CODES, 'minimum'],
      item: [...ITEM, 'quantity', ...CODES],
      zone: [...PLACE, 'items', 'quantity'],
      branch: ['branch', 'items', 'quantity'],
    },
  },
  movements: {
    title: 'Movements',
    filters: [...PERIOD, 'userId', 'reason'],
    views: {
      reason: ['reason', ...FLOW],
      branch: ['branch', ...FLOW],
      user: ['user', ...FLOW],
      item: [...ITEM, ...FLOW],
      day: ['day', ...FLOW],
      movement: [
        'madeAt',
        ...ITEM,
        ...PLACE,
        'user',
        'reason',
        'found',
        'otherPlace',
        'note',
        'delta',
      ],
    },
  },
  balances: {
    title: 'Opening and closing',
    filters: PERIOD,
    views: { item: [...ITEM, ...BALANCE], branch: ['branch', ...BALANCE] },
  },
  transfers: {
    title: 'Transfers',
    filters: [...PERIOD, 'userId'],
    views: {
      route: ['from', 'to', 'transfers', 'quantity'],
      item: [...ITEM, 'from', 'to', 'transfers', 'quantity'],
      transfer: ['madeAt', ...ITEM, 'from', 'to', 'user', 'note', 'quantity'],
    },
  },
  'low-stock': {
    title: 'Low stock',
    filters: [...PERIOD, 'status'],
    views: {
      branch: [...ITEM, 'branch', 'status', ...FIGURES, 'note', 'minimum'],
      item: [...ITEM, 'status', ...FIGURES, 'note', 'minimum'],
    },
  },
  calculations: {
    title: 'Calculations',
    filters: PERIOD,
    views: {
      item: [...ITEM, ...FIGURES, 'abc', 'note', 'minimum'],
      branch: [...ITEM, 'branch', ...FIGURES, 'abc', 'note', 'minimum'],
    },
  },
  suggestions: {
    title: 'Suggested transfers',
    filters: PERIOD,
    views: {
      transfer: [...ITEM, 'from', 'available', 'to', 'held', 'daysOfCover', 'target', 'quantity'],
    },
  },
  rejections: {
    title: 'Rejected changes',
    permission: 'seeRejections',
    filters: ['from', 'to', 'userId'],
    views: { change: ['madeAt', 'user', 'change', 'detail', 'reason'] },
  },
} satisfies Record<string, ReportDefinition>;

export type ReportName = keyof typeof DEFINITIONS;
export type ViewOf<Name extends ReportName> = keyof (typeof DEFINITIONS)[Name]['views'];
export const REPORTS: Record<ReportName, ReportDefinition> = DEFINITIONS;

export interface ReportQuery<View = string> extends ReportFilters {
  by: View;
  sort?: ColumnKey;
  order: 'asc' | 'desc';
  offset: number;
  limit: number;
}

const columnsOf = (name: ReportName): ColumnKey[] => [
  ...new Set(Object.values(REPORTS[name].views).flat()),
];

export function reportQuerySchema(name: ReportName): z.ZodType<ReportQuery> {
  const { filters, views } = REPORTS[name];
  const viewNames = Object.keys(views) as [string, ...string[]];
  return z
    .strictObject({
      ...Object.fromEntries(filters.map(filter => [filter, filtersSchema.shape[filter]])),
      by: z.enum(viewNames).default(viewNames[0]),
      sort: z.enum(columnsOf(name)).optional(),
      order: z.enum(['asc', 'desc']).default('asc'),
      offset: z.coerce.number().int().min(0).default(0),
      limit: z.coerce.number().int().min(1).max(MAX_REPORT_PAGE).default(100),
    })
    .refine(({ by, sort }) => !sort || views[by]?.includes(sort), {
      error: 'Sort by one of the view’s columns',
      path: ['sort'],
    });
}

const periodSchema = z.object({ from: z.string(), to: z.string() });
export type Period = z.infer<typeof periodSchema>;

const notesSchema = z
  .object({
    period: periodSchema.describe('The days covered, with defaults filled in'),
    series: z.object({
      step: z.enum(['day', 'week', 'month']),
      points: z.array(z.object({ day: z.string(), unitsIn: z.number(), unitsOut: z.number() })),
    }),
    policy: z.object({ z: z.number(), leadTimeDays: z.number(), serviceLevel: z.number() }),
    notice: z.string().describe('A sentence that explains surprising or missing figures'),
  })
  .partial();
/** What a report says beside its rows. */
export type ReportNotes = z.infer<typeof notesSchema>;

export interface ReportPage extends ReportNotes {
  columns: ColumnKey[];
  rows: ReportRow[];
  count: number;
  totals: ReportRow;
}

export function reportPageSchema(name: ReportName): z.ZodType<ReportPage> {
  const row = rowSchemaOf(columnsOf(name));
  return notesSchema.extend({
    columns: z.array(z.enum(columnsOf(name))),
    rows: z.array(row),
    count: z.int().describe('The rows of all pages'),
    totals: row.describe('The sums over all pages'),
  });
}

const named = z.object({ id: z.string(), name: z.string() });
const place = named.extend({ archived: z.boolean() });

/** What the reports can be filtered by. */
export const reportChoicesSchema = z.object({
  company: companySchema,
  role: z.enum(ROLES),
  today: z.string().describe('In the company’s time zone'),
  serverTime: answers.session.shape.serverTime,
  branches: z.array(place),
  zones: z.array(place.extend({ branchId: z.string() })).describe('Named with aisle and shelf'),
  people: z.array(named),
});
export type ReportChoices = z.infer<typeof reportChoicesSchema>;
