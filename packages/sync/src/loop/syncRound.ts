import { MAX_BATCH_OPERATIONS, type Operation, type PackedSnapshot } from '@mbi/domain';

import type { CompanyApi } from '../api/companyApi';
import { ApiError, type RequestOptions } from '../api/http';
import type { CompanyState } from '../company/companyState';
import {
  isFullPull,
  memberRemoved,
  nextCursor,
  pageStaged,
  pullFinished,
} from '../company/pullSteps';
import { listsOf } from '../company/queue';
import type { Clock } from '../ports';
import type { DurableStore } from '../storage/durableStore';
import { allOf } from '../storage/shards';
import type { Pusher } from './pusher';
import type { RoundEvents } from './syncLoop';

// Only a pull takes operations off the queue, so a long queue pauses for one now and then.
const OPERATIONS_BETWEEN_PULLS = 4 * MAX_BATCH_OPERATIONS;

/** Which operations the pages pulled so far are known to contain. */
class Coverage {
  readonly coveredIds = new Set<string>();
  /** Answered "applied" since the last page that had no more after it. */
  readonly appliedIds = new Set<string>();
  private readonly unlistedIds = new Set<string>();

  takeIn({ reset, outcomes, more }: PackedSnapshot): void {
    if (reset) [this.coveredIds, this.appliedIds, this.unlistedIds].forEach(ids => ids.clear());
    for (const { id } of outcomes) if (id) this.coveredIds.add(id);
    if (more) return;
    // Applied but not listed: either it is older than the cursor, or a restore has lost it.
    // Sending it again settles which, since a lost one is then applied anew and listed.
    for (const id of this.appliedIds) {
      (this.unlistedIds.has(id) ? this.coveredIds : this.unlistedIds).add(id);
    }
    this.appliedIds.clear();
  }

  needsSending({ id }: Operation): boolean {
    return !this.coveredIds.has(id) && !this.appliedIds.has(id);
  }
}

export interface RoundParts {
  store: DurableStore<CompanyState>;
  api: CompanyApi;
  pusher: Pusher;
  clock: Clock;
}

function nullIfRemoved(error: unknown): null {
  if (error instanceof ApiError && error.code === 'not_a_member') return null;
  throw error;
}

/** Pushes and pulls until the queue has no waiting change and the records are the server's. */
export async function syncRound(
  { store, api, pusher, clock }: RoundParts,
  options: RequestOptions,
  events: RoundEvents,
): Promise<void> {
  const coverage = new Coverage();
  const unsent = (): Operation[] =>
    listsOf(store.state.queue)
      .waiting.map(pending => pending.operation)
      .filter(operation => coverage.needsSending(operation));
  for (const page of allOf(store.state.staged)) coverage.takeIn(page);
  const pull = (cursor: string | null): Promise<PackedSnapshot | null> => {
    events.beforePull();
    return api.pull(cursor, options).catch(nullIfRemoved);
  };
  const pushAndPull = async (): Promise<PackedSnapshot | null> => {
    const appliedIds = await pusher.push(unsent().slice(0, OPERATIONS_BETWEEN_PULLS), options);
    for (const id of appliedIds) coverage.appliedIds.add(id);
    return pull(nextCursor(store.state));
  };

  let pageAhead: Promise<PackedSnapshot | null> | undefined;
  do {
    const page: PackedSnapshot | null = await (pageAhead ?? pushAndPull());
    pageAhead = undefined;
    events.onPage();
    if (!page) {
      const applied = new Set([...coverage.appliedIds, ...coverage.coveredIds]);
      await store.commit(memberRemoved(applied));
      continue;
    }
    coverage.takeIn(page);
    if (page.more && unsent().length === 0) {
      // It travels while this one is stored. If the storing fails, nobody waits for it.
      pageAhead = pull(page.cursor);
      pageAhead.catch(() => {});
      // The request leaves only once this thread is free.
      await new Promise<void>(resolve => clock.after(0, resolve));
    }
    // A full pull may already hold operations that it does not list. Showing it before they are
    // accounted for would count them twice.
    const mustWait = page.more || (isFullPull(store.state, page) && unsent().length > 0);
    await store.commit(mustWait ? pageStaged(page) : pullFinished(page, coverage.coveredIds));
  } while (store.state.staged[0] || listsOf(store.state.queue).waiting.length > 0);
}
