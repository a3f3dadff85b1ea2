import type { PackedSnapshot } from '@mbi/domain';

import { defineAction } from '../storage/action';
import { allOf } from '../storage/shards';
import { type CompanyState, NOTHING_CONFIRMED } from './companyState';
import { mergePages, prepareMerge } from './mergePages';
import { type Queue, without, withVerdicts } from './queue';
import { NO_RECENTS } from './recents';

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

function withStagedPage(state: CompanyState, page: PackedSnapshot): CompanyState {
  const earlier = pagesBefore(state, page);
  const number = earlier.length;
  prepareMerge(isFullPull(state, page) ? NOTHING_CONFIRMED : state, [...earlier, page]);
  const staged = { ...(number > 0 ? state.staged : {}), [number]: [page] };
  return { ...state, staged, queue: withVerdicts(state.queue, page.outcomes) };
}

function withoutApplied(queue: Queue, answeredIds: ReadonlySet<string>): Queue {
  if (answeredIds.size === 0) return queue;
  return without(queue, ({ operation, rejection }) => !rejection && answeredIds.has(operation.id));
}

function unlessUnchanged(state: CompanyState, changes: Partial<CompanyState>): CompanyState {
  const fields = Object.keys(changes) as (keyof CompanyState)[];
  return fields.every(field => state[field] === changes[field]) ? state : { ...state, ...changes };
}

/** Shows the whole pull, and in the same step stops replaying the operations that it covers. */
function withFinishedPull(
  state: CompanyState,
  last: PackedSnapshot,
  coveredIds: ReadonlySet<string>,
): CompanyState {
  const isFull = isFullPull(state, last);
  return unlessUnchanged(state, {
    ...mergePages(isFull ? NOTHING_CONFIRMED : state, [...pagesBefore(state, last), last]),
    staged: state.staged[0] ? {} : state.staged,
    queue: withoutApplied(withVerdicts(state.queue, last.outcomes), coveredIds),
    isRemoved: false,
    wasRestored: state.wasRestored || (isFull && state.cursor !== null),
  });
}

/** A removed member keeps nothing of the company but the list of changes that were not applied. */
function afterRemoval(state: CompanyState, appliedIds: ReadonlySet<string>): CompanyState {
  const queue = withoutApplied(state.queue, appliedIds);
  if (state.isRemoved && !state.staged[0]) return unlessUnchanged(state, { queue });
  const emptied = { ...NOTHING_CONFIRMED, staged: {}, tally: null, recents: NO_RECENTS };
  return { ...state, ...emptied, queue, isRemoved: true };
}

export const pageStaged = defineAction('pull/pageStaged', withStagedPage);
export const pullFinished = defineAction('pull/finished', withFinishedPull);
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
