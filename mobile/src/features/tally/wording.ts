import { formatDelta, formatQuantity, REASONS } from '@mbi/domain';
import type { Tally, TallyLine, TallyPurpose } from '@mbi/sync';

import { countOf, joinDetails } from '../records/wording';

/** "3 items and 1 unknown code" */
export function describeContents({ lines, unknownCodes }: Tally): string {
  return [
    lines.length > 0 && countOf(lines.length, 'item'),
    unknownCodes.length > 0 && countOf(unknownCodes.length, 'unknown code'),
  ]
    .filter(Boolean)
    .join(' and ');
}

function describeCount({ quantity, book }: TallyLine, bookNow: number): string {
  const difference = formatQuantity(Math.abs(quantity - book));
  const finding = `${difference} ${quantity < book ? 'missing' : 'extra'}`;
  return joinDetails(
    `Book ${formatQuantity(book)}`,
    quantity === book ? 'matches' : finding,
    bookNow !== book && `${formatDelta(bookNow - book)} since the scan`,
  );
}

/** The book beside a line: "Book 50 → 62", or in a count "Book 50 · 2 missing". */
export function describeLine(line: TallyLine, bookNow: number, purpose: TallyPurpose): string {
  if ('reason' in purpose && purpose.reason === 'counted') return describeCount(line, bookNow);
  const after = bookNow + ('reason' in purpose ? purpose.sign : -1) * line.quantity;
  return `Book ${formatQuantity(bookNow)}${after < 0 ? '' : ` → ${formatQuantity(after)}`}`;
}

/** "Received: 3 items in Depot › A" */
export function describeSaved(purpose: TallyPurpose, itemCount: number, place: string): string {
  const items = countOf(itemCount, 'item');
  if ('toZoneId' in purpose) return `Transferred ${items} to ${place}`;
  const { reason } = purpose;
  return `${reason === 'other' ? 'Adjusted' : REASONS[reason].label}: ${items} in ${place}`;
}
