import * as z from 'zod';

import { IMPORT_FIELDS, importTargetSchema } from './query';

const stated = z.string().nullable();

const stockSchema = z.object({
  place: z.string(),
  quantity: z.int().describe('What the file says'),
  before: z.int().nullable().describe('What the zone held; null if the item has no history there'),
  effect: z
    .enum(['fill', 'replace', 'keep', 'none', 'move'])
    .describe('A sale or delivery is a move'),
});
export type ImportStock = z.infer<typeof stockSchema>;

const IMPORT_ACTIONS = ['create', 'update', 'unchanged', 'skip'] as const;
export type ImportAction = (typeof IMPORT_ACTIONS)[number];

const totalSchema = z.object({ before: z.int(), after: z.int() });

const rowSchema = z.object({
  line: z.int(),
  action: z.enum(IMPORT_ACTIONS),
  name: stated,
  sku: stated,
  barcode: stated,
  unit: stated,
  branch: stated,
  zone: stated,
  aisle: stated,
  shelf: stated,
  quantity: z.int().nullable().describe('With a column for each location, their sum'),
  stock: z.array(stockSchema).describe('What happens to each quantity of the line'),
  edits: z
    .array(z.object({ field: z.enum(IMPORT_FIELDS), from: stated, to: z.string() }))
    .describe('What changes in the item, beyond a new one’s own fields'),
  date: stated.describe('Of a sale or delivery, in the company’s time zone'),
  total: totalSchema.nullable().describe('The item’s units in all zones, around the whole import'),
  warnings: z.array(z.string()).describe('What is imported, but should be checked'),
});
export type ImportRow = z.infer<typeof rowSchema>;

const problemSchema = z.object({
  line: z.int(),
  column: z.string().describe('The column’s heading'),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof problemSchema>;

const columnSchema = z.object({
  heading: z.string(),
  target: importTargetSchema,
  example: stated,
  unreadUnits: z.number().nullable().describe('Its sum, if it is not read and may be stock'),
});
export type ImportColumn = z.infer<typeof columnSchema>;

/** Why units of the file are not booked. */
export const LEFT_OUT_LABELS = {
  inBook: 'Already in the book',
  overlap: 'Perhaps in the book from another file',
  kept: 'Not applied: the book differs',
  recounted: 'Counted again since',
  uncovered: 'More than the stock holds',
  quantity: 'Below zero, not whole or unreadable',
  item: 'The item is unknown or in doubt',
  place: 'The place is missing or in doubt',
  date: 'The date is missing or in doubt',
  repeated: 'A second line for one item and zone',
  other: 'Another problem in the line',
} as const;
export type LeftOutReason = keyof typeof LEFT_OUT_LABELS;

const unitsSchema = totalSchema.extend({
  inFile: z.number().describe('The sum of `booked` and `leftOut`'),
  booked: z.array(z.object({ branch: z.string(), units: z.int() })),
  leftOut: z.array(
    z.object({
      reason: z.enum(Object.keys(LEFT_OUT_LABELS) as LeftOutReason[]),
      units: z.number(),
      quantities: z.int().describe('How many cells these are'),
    }),
  ),
});

const missingSchema = z.object({
  name: z.string(),
  branch: z.string(),
  zone: z.string(),
  quantity: z.int(),
});
export type ImportMissing = z.infer<typeof missingSchema>;

/** The options whose choice would settle a problem. */
const questionSchema = z.enum([
  'encoding',
  'decimal',
  'dateOrder',
  'at',
  'countDay',
  'overlap',
  'zoneId',
]);
export type ImportQuestion = z.infer<typeof questionSchema>;

export const importResultSchema = z.object({
  units: unitsSchema.describe('The file’s units, and the company’s before and after'),
  rows: z.array(rowSchema),
  problems: z.array(problemSchema),
  counts: z.record(z.enum(IMPORT_ACTIONS), z.int()),
  quantities: z.record(stockSchema.shape.effect.exclude(['move']), z.int()),
  missing: z.array(missingSchema).describe('What the file’s zones hold, and the file leaves out'),
  questions: z.array(questionSchema).describe('The options that would settle some problems'),
  created: z.object({ items: z.int(), zones: z.int(), branches: z.array(z.string()) }),
  columns: z.array(columnSchema),
  sheets: z.array(z.string()).describe('A workbook’s sheets'),
  sheet: stated.describe('The one that was read'),
  notices: z.array(z.string()).describe('What was not read, and what was assumed'),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export interface ImportProgress {
  done: number;
  total: number;
}

/** One line of the answer to `progress=true`. */
export type ImportEvent =
  | { progress: ImportProgress }
  | { result: ImportResult }
  | { error: { code: string; message: string } };
