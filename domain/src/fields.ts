import * as z from 'zod';

import { MAX_LENGTH, MAX_QUANTITY } from './limits';
import { ADJUST_REASONS } from './reasons';
import { ROLES } from './roles';
import { isTimeZone, toIso } from './time';

export const BRANCH_KINDS = ['warehouse', 'store', 'other'] as const;
export type BranchKind = (typeof BRANCH_KINDS)[number];

export const BRANCH_KIND_LABELS: Record<BranchKind, string> = {
  warehouse: 'Warehouse',
  store: 'Store',
  other: 'Other',
};

// Control characters and halves of surrogate pairs, which databases refuse or mangle.
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/u;
const LINE_SPACING = /[\t\r\n]/g;

function text(label: string, maxLength: number, { multiline = false } = {}): z.ZodString {
  return z
    .string(`${label} must be text`)
    .trim()
    .normalize()
    .refine(
      value => value.length <= maxLength || Array.from(value).length <= maxLength,
      `${label} can have at most ${maxLength} characters`,
    )
    .refine(
      value => !UNPRINTABLE.test(multiline ? value.replace(LINE_SPACING, '') : value),
      `${label} has a character that cannot be printed`,
    )
    .meta({ maxLength });
}

const name = (maxLength: number): z.ZodString => text('The name', maxLength).min(1, 'Enter a name');

/** Empty text and null both mean "none". */
const clearable = (field: z.ZodString): z.ZodNullable<z.ZodString> =>
  field.nullable().overwrite(value => value || null);

const choice = <Value extends string>(
  label: string,
  values: readonly Value[],
): z.ZodEnum<{ [V in Value]: V }> => z.enum(values, `${label} must be one of ${values.join(', ')}`);

const wholeNumber = (label: string, min: number, max: number): z.ZodInt => {
  const range = `${label} must be from ${min.toLocaleString('en')} to ${max.toLocaleString('en')}`;
  return z.int(`${label} must be a whole number`).min(min, range).max(max, range);
};

/** Each input's rule, declared once for forms and for the server. */
export const fields = {
  id: z.guid('An id must be a UUID'),
  time: z.iso
    .datetime({ offset: true, error: 'A time must be ISO 8601, such as 2030-01-31T09:00:00Z' })
    .overwrite(value => (Number.isNaN(Date.parse(value)) ? value : toIso(Date.parse(value)))),
  email: z
    .string('Enter an email address')
    .trim()
    .toLowerCase()
    .max(MAX_LENGTH.email, `An email address can have at most ${MAX_LENGTH.email} characters`)
    .regex(z.regexes.html5Email, 'Enter an email address, such as name@example.com'),
  personName: name(MAX_LENGTH.personName),
  phone: clearable(
    text('The phone number', MAX_LENGTH.phone).regex(
      /^$|^\+?[\s().-]*(\d[\s()./-]*){3,}$/,
      'A phone number has digits, and may start with +',
    ),
  ),
  role: choice('The role', ROLES),
  companyName: name(MAX_LENGTH.companyName),
  timeZone: text('The time zone', 64).refine(isTimeZone, 'Use a time zone such as Europe/Paris'),
  leadTimeDays: z
    .number('The lead time must be a number of days')
    .positive('The lead time must be above 0 days')
    .max(365, 'The lead time can be at most 365 days'),
  serviceLevel: z
    .number('The service level must be a number')
    .min(0.5, 'The service level must be at least 50%')
    .max(0.9999, 'The service level can be at most 99.99%'),
  placeName: name(MAX_LENGTH.placeName),
  branchKind: choice('The kind', BRANCH_KINDS),
  aisle: clearable(text('The aisle', MAX_LENGTH.placePart)),
  shelf: clearable(text('The shelf', MAX_LENGTH.placePart)),
  itemName: name(MAX_LENGTH.itemName),
  sku: clearable(text('The SKU', MAX_LENGTH.sku)),
  barcode: clearable(text('The barcode', MAX_LENGTH.barcode)),
  otherBarcode: text('The barcode', MAX_LENGTH.barcode).min(1, 'Enter a barcode'),
  unitsPerScan: wholeNumber('The units', 1, MAX_QUANTITY),
  minimum: wholeNumber('The minimum', 0, MAX_QUANTITY),
  unit: clearable(text('The unit', MAX_LENGTH.unit)),
  note: clearable(text('The note', MAX_LENGTH.note, { multiline: true })),
  reason: choice('The reason', ADJUST_REASONS),
  delta: wholeNumber('The change', -MAX_QUANTITY, MAX_QUANTITY),
  countedQuantity: wholeNumber('The count', 0, MAX_QUANTITY),
  transferQuantity: wholeNumber('The quantity', 1, MAX_QUANTITY),
};

/** One sentence that names the first wrong field and what is wrong with it. */
export function describeIssues(issues: readonly z.core.$ZodIssue[]): string {
  const [{ path = [], message = 'Invalid input' } = {}] = issues;
  return path.length > 0 ? `${message} (${path.join('.')})` : message;
}
