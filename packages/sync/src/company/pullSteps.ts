import type { Directory, PackedSnapshot } from '@mbi/domain';

import { defineAction } from '../storage/action';
import { allOf, appended } from '../storage/shards';
import { talliesOf } from '../tally/storedTallies';
import { type Moment, spanOver } from '../time/moment';
import { spanOfJump } from '../time/serverJumps';
import { restoreBanner, roleBanner, withBanner } from './banners';
import { type CompanyState, NOTHING_CONFIRMED, unlessUnchanged } from './companyState';
import { countAgainNoticeOf, doubtsFromLog, doubtsOf, reviewDoubts } from './doubts';
import { resendsOf, withConfirmed } from './history';
import { mergePages, prepareMerge } from './mergePages';
import { withRevisedMoments } from './moments';
import { outcomeNoticesOf, restoreNoticesOf, withNotices } from './notices';
import { listsOf, type PendingOp, without, withOutcomes } from './queue';
import { NO_RECENTS } from './recents';
import { namesInTallies } from './unsentLines';

/** The operations that the pages pulled so far are known to contain, and the time to note for them. */
export interface Covered {
  ids: ReadonlySet<string>;
  nowMs: number;
}

/** The pages staged ahead of `page`. A reset starts from nothing, so it voids them. */
function pagesBefore(state: CompanyState, page: PackedSnapshot): PackedSnapshot[] {
  return page.reset ? [] : allOf(state.staged);
}

export function nextCursor(state: CompanyState): string | null {
  return allOf(state.staged).at(-1)?.cursor ?? state.cursor;
}

/** Whether the pull that `page` belongs to replaces everything, and so lists no old outcomes. */
export function isFullPull(state: CompanyState, page: PackedSnapshot): boolean {
  return state.cursor === null || page.reset || state.staged[0]?.[0]?.reset === true;
}

/** After a restore: all that this device had confirmed goes ahead of its queue, to be sent again. */
function withResends(state: CompanyState): CompanyState {
  const queued = allOf(state.queue).map(pending =>
    pending.operation.resent ? { ...pending, rejection: null } : pending,
  );
  return { ...state, history: {}, queue: appended({}, [...resendsOf(state.history), ...queued]) };
}

/** Moves applied operations from the queue to the history, and their notices to the list. */
function withRetired(
  state: CompanyState,
  applied: readonly PendingOp[],
  nowMs: number,
): CompanyState {
  if (applied.length === 0) return state;
  const retired = new Set(applied);
  return {
    ...state,
    queue: without(state.queue, pending => retired.has(pending)),
    history: withConfirmed(state.history, applied, nowMs),
    notices: withNotices(state.notices, applied.flatMap(outcomeNoticesOf)),
  };
}

function coveredIn({ queue }: CompanyState, { ids }: Covered): PendingOp[] {
  return listsOf(queue).waiting.filter(({ operation }) => ids.has(operation.id));
}

function withOutcomesOf(state: CompanyState, { outcomes }: PackedSnapshot): CompanyState {
  return unlessUnchanged(state, { queue: withOutcomes(state.queue, outcomes) });
}

/** Resent operations are not replayed, so they need not wait for the last page to leave the queue. */
function withStagedPage(held: CompanyState, page: PackedSnapshot, covered: Covered): CompanyState {
  const earlier = pagesBefore(held, page);
  const number = earlier.length;
  prepareMerge(isFullPull(held, page) ? NOTHING_CONFIRMED : held, [...earlier, page]);
  const staged = { ...(number > 0 ? held.staged : {}), [number]: [page] };
  const state = withOutcomesOf({ ...(page.reset ? withResends(held) : held), staged }, page);
  // Only from the front, which keeps the history in order.
  const { waiting } = listsOf(state.queue);
  const end = waiting.findIndex(
    ({ operation }) => !operation.resent || !covered.ids.has(operation.id),
  );
  return withRetired(state, end < 0 ? waiting : waiting.slice(0, end), covered.nowMs);
}

/** Tells of a new role and of a restore. `state` still has the records from before these pages. */
function withNews(state: CompanyState, pages: readonly PackedSnapshot[]): CompanyState {
  const { role } = pages.at(-1)!;
  const { reset, restore } = pages[0]!;
  const hasNewRole = state.role && state.role !== role;
  const banners = hasNewRole ? withBanner(state.banners, roleBanner(role)) : state.banners;
  if (!reset || state.cursor === null) return unlessUnchanged(state, { banners });
  // Details from before the latest entry that this device saw are those of an earlier restore.
  const isThisOne =
    restore && restore.restoredAt >= (allOf(state.activity).at(-1)?.receivedAt ?? '');
  const tasks = restoreNoticesOf(role, isThisOne ? restore : undefined);
  const notices = withNotices(state.notices, tasks);
  return { ...state, notices, banners: withBanner(banners, restoreBanner(tasks)) };
}

/** A jump of the server's clock puts in doubt all that this device has in hand. */
function afterServerJump(state: CompanyState): CompanyState {
  if (!state.serverClock?.jump) return state;
  const { jump, ...serverClock } = state.serverClock;
  const doubted = (moment: Moment): Moment => ({
    ...moment,
    doubt: spanOver(moment.doubt, spanOfJump(moment.at, jump)),
  });
  return {
    ...withRevisedMoments(state, moments => new Map(moments.map(each => [each, doubted(each)]))),
    serverClock,
  };
}

/** Shows the whole pull, and in the same step stops replaying the operations that it covers. */
function withFinishedPull(
  held: CompanyState,
  last: PackedSnapshot,
  covered: Covered,
): CompanyState {
  const { nowMs } = covered;
  const pages = [...pagesBefore(held, last), last];
  const before = isFullPull(held, last) ? NOTHING_CONFIRMED : held;
  const after = mergePages(before, pages);
  const answered = afterServerJump(withOutcomesOf(held, last));
  const applied = coveredIn(answered, covered);
  const state = withNews(withRetired(answered, applied, nowMs), pages);
  const jump = held.serverClock?.jump;
  const fresh = [...applied.flatMap(doubtsOf), ...(jump ? doubtsFromLog(after, jump) : [])];
  const { doubts, raised } = reviewDoubts(state.doubts, fresh, { before, after, nowMs });
  return unlessUnchanged(state, {
    ...after,
    staged: state.staged[0] ? {} : state.staged,
    // A pull that an earlier release began, whose pages have no tallies, did not ask for them all.
    hasOldRecords: state.hasOldRecords && !pages[0]!.tallies,
    doubts,
    notices: withNotices(state.notices, raised.map(countAgainNoticeOf)),
  });
}

/** A removed member keeps nothing of the company but what they have yet to see or pass on. */
function afterRemoval(held: CompanyState, covered: Covered, directory: Directory): CompanyState {
  const answered = afterServerJump(held);
  const applied = coveredIn(answered, covered);
  const state = withRetired(answered, applied, covered.nowMs);
  if (state === held && state.membership === 'removed') return state;
  // No later pull will settle these.
  const doubts = [
    ...allOf(state.doubts).filter(each => !each.isFromLog),
    ...applied.flatMap(doubtsOf),
  ];
  return {
    ...state,
    ...NOTHING_CONFIRMED,
    // So that coming back in another role gets its banner.
    role: state.role,
    staged: {},
    history: {},
    doubts: {},
    notices: withNotices(state.notices, doubts.map(countAgainNoticeOf)),
    banners: [],
    recents: NO_RECENTS,
    membership: 'removed',
    tallyNames:
      state.cursor === null ? state.tallyNames : namesInTallies(directory, talliesOf(state)),
  };
}

export const pageStaged = defineAction('pull/pageStaged', withStagedPage);
export const pullFinished = defineAction('pull/finished', withFinishedPull);
export const resendsQueued = defineAction('pull/resendsQueued', withResends);
export const memberRemoved = defineAction('pull/memberRemoved', afterRemoval);

export interface PullProgress {
  loaded: number;
  total: number;
}

export function pullProgressOf(state: CompanyState): PullProgress | null {
  const pages = allOf(state.staged);
  const last = pages.at(-1);
  if (!last) return null;
  const loaded = pages.reduce(
    (sum, { packed, zones, branches }) =>
      sum + packed.items.length + packed.levels.length + zones.length + branches.length,
    0,
  );
  return { loaded, total: loaded + last.remaining };
}
