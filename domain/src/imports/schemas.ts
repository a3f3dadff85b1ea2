import * as z from 'zod';

import { fields } from '../fields';

export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  sku: 'SKU',
  barcode: 'Barcode',
  unit: 'Unit',
  branch: 'Branch',
  zone: 'Zone',
  aisle: 'Aisle',
  shelf: 'Shelf',
  quantity: 'Quantity',
  handle: 'Product handle',
  option: 'Variant option',
} as const;
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** A variant has up to three options, and some programs have a column for each kind of barcode. */
export const canRepeat = (target: string): boolean => target === 'option' || target === 'barcode';

/** The encodings that can be chosen. UTF-8 and UTF-16 are recognised without fail. */
export const IMPORT_ENCODINGS = {
  'windows-1252': 'Western European (Windows-1252)',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1255': 'Hebrew (Windows-1255)',
  'windows-1256': 'Arabic (Windows-1256)',
  'windows-1257': 'Baltic (Windows-1257)',
  'windows-874': 'Thai (Windows-874)',
  cp932: 'Japanese (Shift-JIS, CP932)',
  gb18030: 'Simplified Chinese (GB18030)',
  big5: 'Traditional Chinese (Big5)',
  cp949: 'Korean (CP949)',
  macintosh: 'Western European (Macintosh)',
  cp850: 'Western European (MS-DOS)',
} as const;
export type ImportEncoding = keyof typeof IMPORT_ENCODINGS;

/** A column of the quantities in one branch or zone. */
const locationSchema = z.templateLiteral([z.enum(['branch', 'zone']), ':', fields.id]);
export type ImportLocation = z.infer<typeof locationSchema>;

const targetSchema = z.union(
  [z.enum([...IMPORT_FIELDS, 'ignore']), locationSchema],
  `A column maps to ${IMPORT_FIELDS.join(', ')}, ignore, branch:ID or zone:ID`,
);
export type ImportTarget = z.infer<typeof targetSchema>;

const MAPPING_SHAPE = 'The mapping must be JSON from heading to field, such as {"Title":"name"}';

const mappingSchema = z
  .string()
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue(MAPPING_SHAPE);
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), targetSchema, MAPPING_SHAPE));
export type ImportMapping = z.infer<typeof mappingSchema>;

export const importQuerySchema = z
  .object({
    filename: fields.itemName.or(z.literal('')).describe('Named in the activity log'),
    preview: z.stringbool().describe('Only say what the import would do'),
    overwrite: z.stringbool().describe('Replace quantities that already have a history'),
    mapping: mappingSchema.describe('JSON from heading to field, for the columns to correct'),
    zoneId: fields.id.describe('The zone for rows that name none'),
    branchId: fields.id.describe('The branch for rows that name none'),
    sheet: z.string().describe('The sheet of a workbook to read'),
    encoding: z
      .enum(Object.keys(IMPORT_ENCODINGS) as ImportEncoding[])
      .describe('The encoding of a text file that is not in Unicode'),
    decimal: z.enum(['point', 'comma']).describe('The decimal mark, which settles 1.200'),
    progress: z.stringbool().describe('Answer with lines of JSON: progress, then the result'),
  })
  .partial();
export type ImportQuery = z.infer<typeof importQuerySchema>;

const stated = z.string().nullable();

const stockSchema = z.object({
  place: z.string(),
  quantity: z.int().describe('What the file says'),
  before: z.int().nullable().describe('What the zone held; null if the item has no history there'),
  effect: z.enum(['fill', 'replace', 'keep', 'none']),
});
export type ImportStock = z.infer<typeof stockSchema>;

export const IMPORT_ACTIONS = ['create', 'update', 'unchanged', 'skip'] as const;
export type ImportAction = (typeof IMPORT_ACTIONS)[number];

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
    .describe('What changes in an existing item'),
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
  target: targetSchema,
  example: stated,
});
export type ImportColumn = z.infer<typeof columnSchema>;

export const importResultSchema = z.object({
  rows: z.array(rowSchema),
  problems: z.array(problemSchema),
  counts: z.record(z.enum(IMPORT_ACTIONS), z.int()),
  quantities: z.record(stockSchema.shape.effect, z.int()),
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
