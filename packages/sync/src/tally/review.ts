import type { Rejection } from '@mbi/domain';

import type { Change } from '../company/changes';
import type { CompanyView } from '../view/companyView';
import { type ColleagueCount, colleagueCountOf, unscannedOf } from './counting';
import { changeOfLine, missingIn, nextZoneOf } from './saving';
import { branchIdOf, destinationOfLine, stepsIn, zoneOfLine } from './shelves';
import { type EditContext, isSaved, takesFromShelves, type Tally, type TallyLine } from './tally';

export interface ReviewedLine {
  line: TallyLine;
  zoneId?: string;
  toZoneId?: string;
  /** Why the line cannot be saved. */
  problem?: Pick<Rejection, 'code' | 'reason'>;
  /** It has no shelf of its own at the destination, and the user has to choose one. */
  needsShelf?: boolean;
  colleagueCount?: ColleagueCount;
}

/** What a tally would be saved as, and what stands in the way. */
export interface Review {
  missing: ReturnType<typeof missingIn>;
  /** Those with a problem first. Then a picker's walking order, or else the latest first. */
  lines: ReviewedLine[];
  canSave: boolean;
  /** For a count: the ids of the items that it has not met, and the shelf that saving it opens. */
  rest: string[];
  passedOver: string[];
  nextZoneId?: string;
}

export function reviewLine(
  tally: Tally,
  line: TallyLine,
  check: (change: Change) => Rejection | undefined,
  context: EditContext,
): ReviewedLine {
  const { view } = context;
  const { purpose } = tally;
  const reviewed = {
    line,
    zoneId: zoneOfLine(view, tally, line),
    toZoneId: purpose === 'move' ? destinationOfLine(view, tally, line) : undefined,
    colleagueCount: purpose === 'count' ? colleagueCountOf(tally, line.itemId, context) : undefined,
  };
  const missing = missingIn(view, tally);
  if (!isSaved(tally, line) || (missing && missing !== 'reason')) return reviewed;
  if (!reviewed.zoneId) {
    const reason = `None in ${view.branch(tally.placeId ?? '')?.name}`;
    return { ...reviewed, problem: { code: 'insufficient_stock', reason } };
  }
  const change = changeOfLine(view, missing ? { ...tally, reason: 'other' } : tally, line);
  return change ? { ...reviewed, problem: check(change) } : { ...reviewed, needsShelf: true };
}

function inOrder(view: CompanyView, tally: Tally, lines: ReviewedLine[]): ReviewedLine[] {
  const isByDestination = view.zone(tally.placeId ?? '') !== undefined;
  const branchId = branchIdOf(view, isByDestination ? tally.destinationId : tally.placeId);
  const steps = stepsIn(view, takesFromShelves(tally) ? branchId : undefined);
  const stepOf = ({ zoneId, toZoneId }: ReviewedLine): number =>
    steps.get(isByDestination ? toZoneId : zoneId) ?? steps.size;
  const isClear = ({ problem }: ReviewedLine): number => Number(!problem);
  return (tally.list ? lines : lines.reverse()).sort(
    (a, b) => isClear(a) - isClear(b) || stepOf(a) - stepOf(b),
  );
}

export function reviewOf(tally: Tally, lines: ReviewedLine[], context: EditContext): Review {
  const { view } = context;
  const missing = missingIn(view, tally);
  const isCount = tally.purpose === 'count' && !missing;
  return {
    missing,
    lines: inOrder(view, tally, lines),
    canSave:
      !missing &&
      tally.lines.some(line => isSaved(tally, line)) &&
      lines.every(({ problem, needsShelf }) => !problem && !needsShelf),
    ...(isCount ? unscannedOf(tally, context) : { rest: [], passedOver: [] }),
    nextZoneId: isCount ? nextZoneOf(tally, context) : undefined,
  };
}
