import { formatDelta, formatQuantity, REASONS } from '@mbi/domain';
import {
  branchIdOf,
  type CompanyView,
  isSaved,
  PURPOSE_LABELS,
  type ReviewedLine,
  type Tally,
  type TallyLine,
  unitsOf,
} from '@mbi/sync';

import type { Phrase } from '@/components';

import { tallyTitle } from '../activity/tallyTexts';
import { placeOf } from '../records/places';
import { countOf, joinDetails, joinPhrases } from '../records/wording';

const LIST_LABELS = { putAway: 'Put away', refill: 'Refill' };
const PLACE_LEADS = { receive: 'Into', move: 'From', count: 'In', remove: 'From' };

export function titleOf({ purpose, list }: Tally): string {
  if (list) return LIST_LABELS[list];
  return purpose ? PURPOSE_LABELS[purpose] : 'Tally';
}

/** The word before the tally's place: "Into" Goods in. */
export const leadOf = ({ purpose }: Tally): string => (purpose ? PLACE_LEADS[purpose] : 'In');

/** A zone's short place, or a whole branch's name. */
export function nameOfPlace(
  view: CompanyView,
  placeId = '',
  obviousBranchId?: string,
): Phrase | undefined {
  if (view.zone(placeId)) return placeOf(view, placeId, obviousBranchId);
  const name = view.branch(placeId)?.name;
  return name === undefined ? undefined : { text: name, spoken: name };
}

/** "Warehouse → Mill Road" */
export function placesOf(view: CompanyView, tally: Tally, obviousBranchId?: string): Phrase {
  const { placeId, destinationId, list } = tally;
  const branchId = branchIdOf(view, placeId);
  const isSaid = list === 'putAway' && destinationId === branchId;
  const destination = !isSaid && nameOfPlace(view, destinationId, branchId);
  return joinPhrases([nameOfPlace(view, placeId, obviousBranchId), destination], ' → ');
}

const itemCountOf = (lines: readonly TallyLine[]): number =>
  new Set(lines.map(line => line.itemId)).size;

/** "3 of 5 picked · 78 units · 1 code set aside" */
export function describeContents(tally: Tally): string {
  const { lines, list, unknownCodes, leftFrom } = tally;
  const picked = lines.filter(line => line.quantity > 0);
  return joinDetails(
    list && `${formatQuantity(picked.length)} of ${formatQuantity(lines.length)} picked`,
    !list && lines.length > 0 && countOf(itemCountOf(lines), 'item'),
    picked.length > 0 && countOf(unitsOf(picked), 'unit'),
    unknownCodes.length > 0 &&
      `${countOf(unknownCodes.length, 'code')} ${leftFrom ? 'left over' : 'set aside'}`,
  );
}

/** What the review's button will do: "Receive 1,405 units". */
export function saveLabelOf({ purpose, reason, lines }: Tally): string {
  if (purpose === 'count' || !purpose) return 'Save count';
  const isNamedByReason = purpose === 'remove' && reason && reason !== 'other';
  const verb = isNamedByReason ? REASONS[reason].verb : PURPOSE_LABELS[purpose];
  const units = unitsOf(lines);
  return units > 0 ? `${verb} ${countOf(units, 'unit')}` : verb;
}

/** "Received 3 items: Goods in" */
export function describeSaved(view: CompanyView, tally: Tally): string {
  const { purpose, reason = 'received', placeId, lines, unknownCodes } = tally;
  const kind = purpose === 'move' ? 'transfer' : purpose === 'count' ? 'counted' : reason;
  const title = tallyTitle(kind, itemCountOf(lines.filter(line => isSaved(tally, line))));
  const saved = `${title}: ${placesOf(view, tally, branchIdOf(view, placeId)).text}`;
  const left = countOf(unknownCodes.length, 'unknown code');
  return unknownCodes.length > 0 ? `${saved}. ${left} left, under Branches.` : saved;
}

/** "3 cases of 12 + 5" */
export function describeCases({ quantity, caseSize }: TallyLine): string | undefined {
  if (!caseSize || quantity < caseSize) return undefined;
  const cases = `${countOf(Math.floor(quantity / caseSize), 'case')} of ${formatQuantity(caseSize)}`;
  return quantity % caseSize > 0 ? `${cases} + ${formatQuantity(quantity % caseSize)}` : cases;
}

/** "12 of 36" while a listed line is not picked in full. */
export function amountOf({ quantity, wanted }: TallyLine): string {
  const picked = formatQuantity(quantity);
  return wanted && quantity !== wanted ? `${picked} of ${formatQuantity(wanted)}` : picked;
}

/** The shelves of a line that the tally's places do not already name. */
export function shelvesOf(
  view: CompanyView,
  { purpose, placeId = '', destinationId = '' }: Tally,
  { zoneId, toZoneId }: Pick<ReviewedLine, 'zoneId' | 'toZoneId'>,
): Phrase | undefined {
  const shelf = (id?: string): Phrase | undefined => nameOfPlace(view, id, branchIdOf(view, id));
  if (purpose === 'move' && view.branch(destinationId)) {
    const to = shelf(toZoneId) ?? 'which shelf?';
    return view.zone(placeId)
      ? joinPhrases(['To', to], ' ')
      : joinPhrases([shelf(zoneId), to], ' → ');
  }
  return view.branch(placeId) && view.zoneCount(placeId) > 1 ? shelf(zoneId) : undefined;
}

export function describeColleagueCount(
  view: CompanyView,
  { line: { added }, colleagueCount }: Pick<ReviewedLine, 'line' | 'colleagueCount'>,
): string | undefined {
  if (added !== undefined) return `plus ${formatQuantity(added)} counted before`;
  if (!colleagueCount) return undefined;
  const name = view.personName(colleagueCount.userId) ?? 'A colleague';
  return `${name} counted ${formatQuantity(colleagueCount.quantity)}`;
}

function describeCount({ quantity, added = 0, book = 0 }: TallyLine, bookNow: number): string {
  const found = quantity + added - book;
  const finding = `${formatQuantity(Math.abs(found))} ${found < 0 ? 'missing' : 'extra'}`;
  return joinDetails(
    `Book ${formatQuantity(book)}`,
    found === 0 ? 'matches' : finding,
    bookNow !== book && `${formatDelta(bookNow - book)} since the scan`,
  );
}

/** Beneath a line in the review: its shelves, or else what it does to the book. */
export function describeLine(view: CompanyView, tally: Tally, reviewed: ReviewedLine): Phrase {
  const { line, zoneId, problem } = reviewed;
  const { purpose } = tally;
  const book = view.quantity(line.itemId, zoneId ?? '');
  const after = book + (purpose === 'receive' ? line.quantity : -line.quantity);
  const effect =
    purpose === 'count'
      ? describeCount(line, book)
      : `Book ${formatQuantity(book)} → ${formatQuantity(after)}`;
  return joinPhrases([
    shelvesOf(view, tally, reviewed) ?? (purpose && zoneId && !problem && effect),
    describeColleagueCount(view, reviewed),
    !tally.list && describeCases(line),
    problem?.reason,
  ]);
}

export function whySetAside(view: CompanyView, code: string): { reason: string; hint?: string } {
  const found = view.resolveCode(code);
  return found.kind === 'refused' ? found : { reason: 'Unknown code' };
}
