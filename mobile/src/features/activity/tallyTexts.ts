import { type AdjustReason, formatDelta, formatQuantity, type TallyTotals } from '@mbi/domain';
import type { CompanyView, ShownEntry } from '@mbi/sync';

import type { Phrase } from '@/components';

import { placeOf } from '../records/places';
import { countOf, joinPhrases } from '../records/wording';
import { correctedCountOf, isMovement, type ShownMovement } from './entries';

type TallyKind = AdjustReason | 'transfer';

const VERBS: Record<TallyKind, { done: string; doing: string }> = {
  received: { done: 'Received', doing: 'receiving' },
  transfer: { done: 'Moved', doing: 'moving' },
  counted: { done: 'Counted', doing: 'counting' },
  sold: { done: 'Sold', doing: 'selling' },
  damaged: { done: 'Wrote off', doing: 'writing off' },
  other: { done: 'Removed', doing: 'removing' },
};

/** "Received 40 items", or "Undid receiving 40 items". */
export function tallyTitle(kind: TallyKind, itemCount: number, isUndo = false): string {
  const { done, doing } = VERBS[kind];
  return `${isUndo ? `Undid ${doing}` : done} ${countOf(itemCount, 'item')}`;
}

const kindOf = (line: ShownMovement): TallyKind =>
  line.type === 'transfer' ? 'transfer' : line.after.reason;

/** Without the corrections that they caused. */
export const ownLines = (entries: readonly ShownEntry[]): ShownMovement[] =>
  entries.filter(isMovement).filter(entry => !correctedCountOf(entry));

/** A delivery or a count has one zone. Other tallies have a shelf for each line. */
const hasOneZone = (line: ShownMovement): boolean =>
  line.type === 'adjustment' && ['received', 'counted'].includes(line.after.reason);

function whereOf(view: CompanyView, line: ShownMovement, obviousBranchId?: string): Phrase {
  if (line.type === 'adjustment' && hasOneZone(line)) {
    return placeOf(view, line.after.zoneId, obviousBranchId);
  }
  const ids = [...new Set([line.branchId, line.toBranchId ?? line.branchId])];
  const isObvious =
    ids.length === 1 && (ids[0] === obviousBranchId || view.branches().length === 1);
  return joinPhrases(isObvious ? [] : ids.map(id => view.branch(id ?? '')?.name), ' → ');
}

/** What one line adds to the place of its tally. */
export function shelvesOf(view: CompanyView, line: ShownMovement): Phrase | undefined {
  if (hasOneZone(line)) return undefined;
  const { type, after } = line;
  if (type === 'adjustment') return placeOf(view, after.zoneId, after.branchId);
  const from = placeOf(view, after.fromZoneId, after.fromBranchId);
  return joinPhrases([from, placeOf(view, after.toZoneId, after.toBranchId)], ' → ');
}

interface TallyTexts {
  title: string;
  where: Phrase;
  amount: string;
  reversal?: string;
}

/** `lines` are those at hand, and at least one. `totals` are over all of them. */
export function tallyTextsOf(
  view: CompanyView,
  lines: readonly ShownMovement[],
  totals: TallyTotals,
  branchId?: string,
): TallyTexts {
  const line = lines[0]!;
  // An item that is taken from two shelves has two lines.
  const repeats = lines.length - new Set(lines.map(({ itemId }) => itemId)).size;
  const { undoneLines } = totals;
  const partly = undoneLines < totals.lines ? `${countOf(undoneLines, 'line')} ` : '';
  return {
    title: tallyTitle(kindOf(line), totals.lines - repeats, Boolean(line.after.undoes)),
    where: whereOf(view, line, branchId),
    amount: line.type === 'transfer' ? formatQuantity(totals.units) : formatDelta(totals.delta),
    reversal: undoneLines > 0 ? `${partly}reversed` : undefined,
  };
}
