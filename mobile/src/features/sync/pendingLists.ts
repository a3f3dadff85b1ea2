// What Pending changes lists. The lines of a tally are one row, whatever has become of each.
import { isStockOperation } from '@mbi/domain';
import type { CompanyView, PendingOp, RejectedGroup } from '@mbi/sync';

export const tallyIdOf = ({ operation }: PendingOp): string | undefined =>
  (isStockOperation(operation) && operation.payload.tallyId) || undefined;

function firstOfEachTally<Entry>(
  entries: readonly Entry[],
  changeOf: (entry: Entry) => PendingOp,
  listedIds: Set<string | undefined>,
): Entry[] {
  return entries.filter(entry => {
    const tallyId = tallyIdOf(changeOf(entry));
    return !tallyId || (!listedIds.has(tallyId) && listedIds.add(tallyId));
  });
}

export const rejectedRowsOf = (groups: readonly RejectedGroup[]): RejectedGroup[] =>
  firstOfEachTally(groups, group => group.cause, new Set());

/** Without what is sent again after a restore, which the user has seen applied before. */
export function waitingRowsOf(
  waiting: readonly PendingOp[],
  groups: readonly RejectedGroup[],
): PendingOp[] {
  const fresh = waiting.filter(({ operation }) => !operation.resent);
  return firstOfEachTally(
    fresh,
    change => change,
    new Set(groups.map(group => tallyIdOf(group.cause))),
  );
}

export const rejectedLinesOf = (view: CompanyView, tallyId: string): RejectedGroup[] =>
  view.rejectedGroups().filter(group => tallyIdOf(group.cause) === tallyId);

/** The id of the change's tally, if that has other lines too. */
export function sharedTallyIdOf(view: CompanyView, change: PendingOp): string | undefined {
  const tallyId = tallyIdOf(change);
  if (!tallyId) return undefined;
  return view.tallyTotals(tallyId).lines + rejectedLinesOf(view, tallyId).length > 1
    ? tallyId
    : undefined;
}
