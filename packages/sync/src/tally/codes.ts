// What a scan does to a tally, and the codes that it sets aside.
import { type Item, readBarcode, withoutScannerPrefix, type Zone } from '@mbi/domain';

import { joinMoments } from '../time/moment';
import type { CompanyView } from '../view/companyView';
import { withoutUnits, withScans } from './quantities';
import { withSettings } from './settings';
import { isInUse } from './shelves';
import {
  type EditContext,
  holdsWork,
  latestLineOf,
  type Tally,
  type UnknownCode,
  withChangedLine,
} from './tally';

/** Longer than any label's link. A scanner can also be shown a whole page of text. */
const MAX_CODE_LENGTH = 300;

export type ScanResult =
  | { kind: 'added'; item: Item; units: number }
  | { kind: 'setAside'; code: string }
  /** A shelf's label became the tally's place, or the destination of `item`. */
  | { kind: 'placed'; zone: Zone; item?: Item }
  /** A shelf's label in a count of another shelf, which has to be saved first. */
  | { kind: 'nextShelf'; zone: Zone }
  | { kind: 'refusedShelf'; zone: Zone; reason: string };

/** The same for every way of writing one barcode. */
export function codeKeyOf(code: string): string {
  const reading = readBarcode(code);
  return reading.valid ? reading.key : `text ${code}`;
}

function codeOf(text: string): string {
  const reading = readBarcode(text);
  return reading.valid ? reading.digits : withoutScannerPrefix(text).slice(0, MAX_CODE_LENGTH);
}

/** The item and units that a code stands for, in the catalogue or else in this tally. */
export function meaningOf(
  view: CompanyView,
  { taughtCodes }: Tally,
  code: string,
): { itemId: string; units: number } | undefined {
  const resolved = view.resolveCode(code);
  if (resolved.kind === 'item') return { itemId: resolved.item.id, units: resolved.units };
  return taughtCodes?.[codeKeyOf(code)];
}

export function findUnknownCode({ unknownCodes }: Tally, code: string): UnknownCode | undefined {
  const key = codeKeyOf(code);
  return unknownCodes.find(each => codeKeyOf(each.code) === key);
}

export function withoutUnknownCode(tally: Tally, code: string): Tally {
  const held = findUnknownCode(tally, code);
  return { ...tally, unknownCodes: tally.unknownCodes.filter(each => each !== held) };
}

function withUnknownScans(tally: Tally, code: string, change: number, context: EditContext): Tally {
  const held: UnknownCode = findUnknownCode(tally, code) ?? { code, scans: 0 };
  const others = withoutUnknownCode(tally, code).unknownCodes;
  const scanned = change > 0 ? joinMoments(held.scanned, context.now) : held.scanned;
  const next = { ...held, scans: held.scans + change, scanned };
  return { ...tally, unknownCodes: next.scans > 0 ? [next, ...others] : others };
}

/** Moves the scans of each code that has gained an item to its line. It has the later of their times. */
export function withKnownCodesJoined(tally: Tally, context: EditContext): Tally {
  return tally.unknownCodes.reduce((held, unknown) => {
    const { code, scans, scanned: now = context.now } = unknown;
    const meaning = meaningOf(context.view, held, code);
    if (!meaning) return held;
    const unknownCodes = held.unknownCodes.filter(each => each !== unknown);
    return withScans({ ...held, unknownCodes }, meaning, scans, { ...context, now });
  }, tally);
}

export function withTaughtCode(
  tally: Tally,
  code: string,
  meaning: { itemId: string; units: number },
  context: EditContext,
): Tally {
  const taughtCodes = { ...tally.taughtCodes, [codeKeyOf(code)]: meaning };
  return withKnownCodesJoined({ ...tally, taughtCodes }, context);
}

/** A shelf's label never moves lines that were already scanned. */
function afterShelfLabel(tally: Tally, zone: Zone, context: EditContext): [Tally, ScanResult] {
  const { view } = context;
  const { purpose, placeId = '', destinationId, list } = tally;
  const refused = (reason: string): [Tally, ScanResult] => [
    tally,
    { kind: 'refusedShelf', zone, reason },
  ];
  if (!isInUse(zone)) return refused('It is archived.');
  if (zone.id === placeId) return [tally, { kind: 'placed', zone }];
  if (list === 'putAway') {
    const line = latestLineOf(tally);
    if (!line) return refused('Scan an item first, and then the shelf that it goes on.');
    if (zone.branchId !== destinationId) return refused('This move goes somewhere else.');
    const placed = withChangedLine(tally, line.id, { toZoneId: zone.id });
    return [placed, { kind: 'placed', zone, item: view.item(line.itemId) }];
  }
  if (zone.id === destinationId) return refused('That is where this move goes.');
  const needsZone = purpose === 'receive' || purpose === 'count';
  const hasPlace = needsZone ? view.zone(placeId) : placeId;
  if (!hasPlace || !(holdsWork(tally) || list)) {
    return [withSettings(tally, { placeId: zone.id }, context), { kind: 'placed', zone }];
  }
  if (purpose === 'count')
    return [
      { ...tally, nextZoneId: zone.id },
      { kind: 'nextShelf', zone },
    ];
  return refused('This tally has begun. Review can change its place.');
}

/** `insteadOf` is a code of the same carton that was counted a moment before, and is taken back. */
export function afterScan(
  stored: Tally,
  { text, insteadOf }: { text: string; insteadOf?: string },
  context: EditContext,
): [Tally, ScanResult] {
  const { view } = context;
  const resolved = view.resolveCode(text);
  if (resolved.kind === 'zone') return afterShelfLabel(stored, resolved.zone, context);

  let tally = withKnownCodesJoined(stored, context);
  if (insteadOf) {
    const counted = meaningOf(view, tally, insteadOf);
    tally = counted
      ? withoutUnits(tally, counted.itemId, counted.units)
      : withUnknownScans(tally, insteadOf, -1, context);
  }
  const code = codeOf(text);
  const meaning = meaningOf(view, tally, code) ?? meaningOf(view, tally, text);
  const item = meaning && view.item(meaning.itemId);
  return meaning && item
    ? [withScans(tally, meaning, 1, context), { kind: 'added', item, units: meaning.units }]
    : [withUnknownScans(tally, code, 1, context), { kind: 'setAside', code }];
}
