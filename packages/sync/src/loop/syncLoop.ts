import { ApiError, DEFAULT_TIMEOUT_MS, type RequestOptions } from '@mbi/client';

import type { Cancel, Clock } from '../ports';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;
const LONGEST_TIMEOUT_MS = 120_000;
const IDLE_PULL_MS = 60_000;

export interface SyncStatus {
  /** "starting" until the first page or the first failure. */
  connection: 'starting' | 'online' | 'offline' | 'error';
  /** Why the last round failed. */
  problem: string | null;
}

export const STARTING: SyncStatus = { connection: 'starting', problem: null };
const ONLINE: SyncStatus = { connection: 'online', problem: null };

export interface RoundEvents {
  /** A pull is about to be sent, which will bring whatever has been announced so far. */
  beforePull(): void;
  /** The server has brought this device up to date, or begun to. */
  onAnswer(): void;
}

/** Decides when a round runs: one at a time, backing off after failures. */
export class SyncLoop {
  status = STARTING;
  /** Whether any round has run to its end. */
  hasSynced = false;

  private failures = 0;
  /** Whether another round is to follow the one under way: in any case, or if it succeeds. */
  private nextRound: 'none' | 'afterSuccess' | 'atOnce' = 'none';
  private isStopped = false;
  private running: Promise<void> | undefined;
  private aborter = new AbortController();
  private cancelTimer: Cancel = () => {};
  private readonly events: RoundEvents = {
    beforePull: () => {
      if (this.nextRound === 'afterSuccess') this.nextRound = 'none';
    },
    onAnswer: () => (this.status = ONLINE),
  };

  constructor(
    private readonly clock: Pick<Clock, 'after'>,
    private readonly round: (options: RequestOptions, events: RoundEvents) => Promise<void>,
    private readonly onRoundEnd: () => void,
  ) {}

  /** There may be something to do. While backing off, it waits for the next retry. */
  nudge(): void {
    if (!this.running && this.failures === 0) this.run();
    else if (this.nextRound === 'none') this.nextRound = 'afterSuccess';
  }

  /** Runs a round now, or after the one under way. Resolves when it has ended, and never rejects. */
  run(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.nextRound = 'atOnce';
    this.cancelTimer();
    return (this.running ??= this.runWhileWanted());
  }

  /** As `run`, but afresh: it gives up on a request that may be hanging, and on long time-outs. */
  restart(): Promise<void> {
    this.failures = 0;
    this.aborter.abort();
    return this.run();
  }

  /** The platform knows of a lost connection long before a request times out. */
  markOffline(): void {
    this.status = { connection: 'offline', problem: null };
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelTimer();
    this.aborter.abort();
    await this.running;
  }

  private async runWhileWanted(): Promise<void> {
    let waitMs: number | undefined;
    do {
      this.nextRound = 'none';
      waitMs = await this.runOnce();
    } while (this.wantsAnotherRound());
    this.running = undefined;
    if (this.isStopped) return;
    if (waitMs !== undefined) this.cancelTimer = this.clock.after(waitMs, () => this.run());
    this.onRoundEnd();
  }

  private wantsAnotherRound(): boolean {
    const { nextRound, failures, isStopped } = this;
    return (
      !isStopped && (nextRound === 'atOnce' || (nextRound === 'afterSuccess' && failures === 0))
    );
  }

  /** Returns how long to wait before the next round, or nothing when that needs a sign-in. */
  private async runOnce(): Promise<number | undefined> {
    const { signal } = (this.aborter = new AbortController());
    // A slow line gets more time with each failure, so that it gets through in the end.
    const timeoutMs = Math.min(DEFAULT_TIMEOUT_MS * 2 ** this.failures, LONGEST_TIMEOUT_MS);
    try {
      await this.round({ signal, timeoutMs }, this.events);
      this.failures = 0;
      this.hasSynced = true;
      return IDLE_PULL_MS;
    } catch (error) {
      const kind = error instanceof ApiError ? error.kind : undefined;
      if (signal.aborted || kind === 'signed_out') return undefined;
      const connection = kind === 'unreachable' ? 'offline' : 'error';
      this.status = { connection, problem: (error as Error).message };
      return Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    }
  }
}
