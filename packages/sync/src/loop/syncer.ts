import { ApiError, type RequestOptions } from '@mbi/client';
import type { Directory, Operation, PackedSnapshot } from '@mbi/domain';

import type { CompanyApi } from '../api/companyApi';
import { checkAnswered, membershipOf } from '../company/checkSteps';
import type { CompanyState, Membership } from '../company/companyState';
import {
  type Covered,
  isFullPull,
  memberRemoved,
  nextCursor,
  pageStaged,
  pullFinished,
  resendsQueued,
} from '../company/pullSteps';
import { listsOf } from '../company/queue';
import type { Clock } from '../ports';
import type { DurableStore } from '../storage/durableStore';
import { allOf } from '../storage/shards';
import type { Contact, ServerClock } from '../time/serverClock';
import { Coverage } from './coverage';
import { Pusher } from './pusher';
import type { RoundEvents } from './syncLoop';

/** More resent operations than this that do not fit are tried once a minute, not after each pull. */
const FEW_UNFIT = 100;
const MANY_UNFIT_PAUSE_MS = 60_000;

export interface SyncerParts {
  store: DurableStore<CompanyState>;
  api: CompanyApi;
  clock: Clock;
  serverClock: ServerClock;
  /** The names on show. */
  directory(): Directory;
}

interface Round {
  options: RequestOptions;
  events: RoundEvents;
  coverage: Coverage;
}

function nullIfRefused(error: unknown): null {
  if (error instanceof ApiError && error.code === 'not_a_member') return null;
  throw error;
}

/** One company's side of the protocol: check, push, pull. */
export class Syncer {
  private readonly pusher: Pusher;
  /** The contact in which the server last said that all is well. */
  private checkedIn: Contact | null = null;
  private unfitTried = { cursor: null as string | null, uptimeMs: -Infinity };

  constructor(private readonly parts: SyncerParts) {
    this.pusher = new Pusher(parts.store, parts.api, parts.clock);
  }

  /** Whether the server is known, just now, to hold all that this device has confirmed. */
  get isChecked(): boolean {
    return this.checkedIn !== null && this.checkedIn === this.parts.serverClock.contact;
  }

  /** Runs until the queue has no waiting change and the records are the server's. */
  async runRound(options: RequestOptions, events: RoundEvents): Promise<void> {
    const round = { options, events, coverage: new Coverage() };
    for (const page of allOf(this.state.staged)) round.coverage.takeIn(page);
    this.pusher.startSmall();
    try {
      let isDone = false;
      while (!isDone) isDone = await this.step(round);
    } catch (error) {
      if (error instanceof ApiError && !options.signal?.aborted)
        this.parts.serverClock.breakContact();
      this.checkedIn = null;
      throw error;
    }
  }

  private get state(): CompanyState {
    return this.parts.store.state;
  }

  /** True when the round is over. */
  private async step(round: Round): Promise<boolean> {
    const isDue = !this.isChecked || listsOf(this.state.queue).waiting.some(each => each.unchecked);
    const { membership, reset } = isDue
      ? await this.check(round)
      : { membership: 'active', reset: false };
    if (membership !== 'active') {
      if (membership === 'removed') await this.leave(round, reset);
      round.events.onAnswer();
      return true;
    }
    // After a restore the pull comes first, so that the lost operations go ahead of the queue.
    if (!reset) await this.push(round, this.sendable(round));
    if (!(await this.pull(round))) {
      this.checkedIn = null;
      return false;
    }
    if (this.isUnfinished()) return false;
    await this.tryUnfitAgain(round);
    return !this.isUnfinished();
  }

  private isUnfinished(): boolean {
    return Boolean(this.state.staged[0]) || listsOf(this.state.queue).waiting.length > 0;
  }

  private async check({ options }: Round): Promise<{ membership: Membership; reset: boolean }> {
    const { api, store, serverClock } = this.parts;
    const check = await api.check(nextCursor(this.state), options);
    const { contact } = serverClock;
    const membership = membershipOf(this.state, check);
    await store.commit(checkAnswered(check, serverClock));
    this.checkedIn = membership === 'active' && !check.reset ? contact : null;
    return { membership, reset: check.reset };
  }

  /** The waiting operations that no page is known to contain, up to the first with an unchecked time. */
  private sendable({ coverage }: Round): Operation[] {
    const { waiting } = listsOf(this.state.queue);
    const end = waiting.findIndex(pending => pending.unchecked);
    return (end < 0 ? waiting : waiting.slice(0, end))
      .map(({ operation }) => operation)
      .filter(operation => coverage.needsSending(operation));
  }

  private async push({ options, coverage }: Round, operations: Operation[]): Promise<number> {
    const { appliedIds, sentCount } = await this.pusher.pushSome(operations, options);
    for (const id of appliedIds) coverage.appliedIds.add(id);
    return sentCount;
  }

  /** Pulls one page, and further ones while there is nothing to push. False if it was refused. */
  private async pull(round: Round): Promise<boolean> {
    const { api, store, clock } = this.parts;
    const { options, events, coverage } = round;
    const request = (cursor: string | null, records?: 'all'): Promise<PackedSnapshot | null> => {
      events.beforePull();
      return api.pull(cursor, options, records).catch(nullIfRefused);
    };
    const records = this.state.hasOldRecords && !this.state.staged[0] ? 'all' : undefined;
    let next: Promise<PackedSnapshot | null> | undefined = request(nextCursor(this.state), records);
    while (next) {
      const page: PackedSnapshot | null = await next;
      if (!page) return false;
      events.onAnswer();
      coverage.takeIn(page);
      next = page.more && this.sendable(round).length === 0 ? request(page.cursor) : undefined;
      if (next) {
        // It travels while this one is stored. If the storing fails, nobody waits for it.
        next.catch(() => {});
        // The request leaves only once this thread is free.
        await new Promise<void>(resolve => clock.after(0, resolve));
      }
      const covered = this.covered(coverage.coveredIds);
      await store.commit(state =>
        mustStage(state, page, coverage) ? pageStaged(page, covered) : pullFinished(page, covered),
      );
    }
    return true;
  }

  /** Learns which of the waiting operations were applied before the removal, then erases. */
  private async leave(round: Round, wasRestored: boolean): Promise<void> {
    const { store, directory } = this.parts;
    const { coverage } = round;
    if (wasRestored) {
      coverage.clear();
      await store.commit(resendsQueued());
    }
    while ((await this.push(round, this.sendable(round))) > 0);
    const covered = this.covered(new Set([...coverage.appliedIds, ...coverage.coveredIds]));
    await store.commit(() => memberRemoved(covered, directory()));
  }

  /** A resent operation may fit once other devices have sent theirs. If so, it is waiting again. */
  private async tryUnfitAgain(round: Round): Promise<void> {
    const { cursor, queue } = this.state;
    const unfit = listsOf(queue).rejected.flatMap(({ operation }) =>
      operation.resent ? operation : [],
    );
    const uptimeMs = this.parts.clock.uptimeMs();
    const isTooSoon =
      unfit.length > FEW_UNFIT && uptimeMs - this.unfitTried.uptimeMs < MANY_UNFIT_PAUSE_MS;
    if (unfit.length === 0 || cursor === this.unfitTried.cursor || isTooSoon) return;
    while (unfit.length > 0) unfit.splice(0, await this.push(round, unfit));
    this.unfitTried = { cursor, uptimeMs };
  }

  private covered(ids: ReadonlySet<string>): Covered {
    return { ids, nowMs: this.parts.serverClock.cautiousNowMs() };
  }
}

/**
 * A full pull may already hold operations that it does not list. Showing it before they are
 * accounted for would count them twice. A reset adds the history to those.
 */
function mustStage(state: CompanyState, page: PackedSnapshot, coverage: Coverage): boolean {
  if (page.more || page.reset) return true;
  const { waiting } = listsOf(state.queue);
  return (
    isFullPull(state, page) && waiting.some(({ operation }) => coverage.needsSending(operation))
  );
}
