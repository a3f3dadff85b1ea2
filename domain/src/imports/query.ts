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
  minimum: 'Minimum',
  date: 'Date or time',
  caseBarcode: 'Case or further barcode',
  caseUnits: 'Units per scan',
  handle: 'Product handle',
  option: 'Variant option',
} as const;
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** Such as a variant's options, UPC beside EAN, each shop's minimum, and a day beside its time. */
export const canRepeat = (target: string): boolean =>
  ['option', 'barcode', 'minimum', 'date'].includes(target);

export const IMPORT_KINDS = ['stock', 'sold', 'received'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The encodings that can be chosen. Otherwise a file is UTF-8, or what its byte-order mark says. */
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
  'utf-8': 'Unicode (UTF-8)',
  'utf-16le': 'Unicode (UTF-16)',
} as const;
export type ImportEncoding = keyof typeof IMPORT_ENCODINGS;

/** A column of the quantities in one branch or zone. */
const locationSchema = z.union([
  z.templateLiteral([z.enum(['branch', 'zone']), ':', fields.id]),
  z.templateLiteral(['newBranch:', z.string().min(1)]),
]);
export type ImportLocation = z.infer<typeof locationSchema>;

export const isLocation = (target: ImportTarget): target is ImportLocation => target.includes(':');

/** Its kind, and then its id or name. */
export function partsOf(location: ImportLocation): ['branch' | 'zone' | 'newBranch', string] {
  const colon = location.indexOf(':');
  return [location.slice(0, colon) as 'branch', location.slice(colon + 1)];
}

export const importTargetSchema = z.union(
  [z.enum([...IMPORT_FIELDS, 'ignore']), locationSchema],
  `A column maps to ${IMPORT_FIELDS.join(', ')}, ignore, branch:ID, zone:ID or newBranch:NAME`,
);
export type ImportTarget = z.infer<typeof importTargetSchema>;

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
  .pipe(z.record(z.string(), importTargetSchema, MAPPING_SHAPE));
export type ImportMapping = z.infer<typeof mappingSchema>;

/** A preview's answer has this header. Its value is the query's `previewed`. */
export const PREVIEW_HEADER = 'import-preview';

export const importQuerySchema = z
  .object({
    as: z.enum(IMPORT_KINDS).describe('What the quantities are; stock by default'),
    at: z.iso
      .datetime({ offset: true, local: true })
      .or(z.iso.date())
      .describe(
        'When the stock was counted, or when the goods of lines without a date moved. Without an offset it is in the company’s time zone',
      ),
    filename: fields.itemName.or(z.literal('')).describe('Named in the activity log'),
    preview: z.stringbool().describe('Only say what the import would do'),
    overwrite: z.stringbool().describe('Replace quantities that already have a history'),
    zeroMissing: z.stringbool().describe('With overwrite: set what is listed in `missing` to 0'),
    previewed: z
      .string()
      .regex(/^\d{1,15}\.\d{1,15}$/, 'Send the value of the preview’s Import-Preview header')
      .describe('A preview’s Import-Preview header: change only what that preview showed'),
    mapping: mappingSchema.describe('JSON from heading to field, for the columns to correct'),
    zoneId: fields.id.describe('The zone for rows that name none'),
    branchId: fields.id.describe('The branch for rows that name none'),
    sheet: z.string().describe('The sheet of a workbook to read'),
    encoding: z
      .enum(Object.keys(IMPORT_ENCODINGS) as ImportEncoding[])
      .describe('The encoding of a text file that is not in UTF-8'),
    decimal: z.enum(['point', 'comma']).describe('The decimal mark, which settles 1.200'),
    dateOrder: z.enum(['dmy', 'mdy']).describe('Day or month first, which settles 01/02/2030'),
    countDay: z
      .enum(['before', 'after'])
      .describe('Whether goods with only a day moved before or after that day’s count'),
    overlap: z
      .enum(['included', 'extra'])
      .describe('Whether the file includes what other files booked for the same items and days'),
    progress: z.stringbool().describe('Answer with lines of JSON: progress, then the result'),
  })
  .partial();
export type ImportQuery = z.infer<typeof importQuerySchema>;
