import { ApiError, type RequestOptions } from '@mbi/client';
import { MAX_BATCH_OPERATIONS, type Operation, type Outcome } from '@mbi/domain';

import type { CompanyApi } from '../api/companyApi';
import type { CompanyState } from '../company/companyState';
import { pushAnswered, pushFailed } from '../company/queueActions';
import type { Clock } from '../ports';
import type { DurableStore } from '../storage/durableStore';

/** About two seconds on a line of 50 kbit/s. */
const FIRST_BATCH = 50;
/** Batches grow while they are answered within this time. */
const QUICK_MS = 2_000;
/** Only a pull takes operations off the queue, so a long push pauses for one now and then. */
const BETWEEN_PULLS = { operations: 4 * MAX_BATCH_OPERATIONS, durationMs: 5_000 };

/** Sends operations in order, in batches that follow the speed of the line. */
export class Pusher {
  private batchSize = FIRST_BATCH;

  constructor(
    private readonly store: DurableStore<CompanyState>,
    private readonly api: CompanyApi,
    private readonly clock: Clock,
  ) {}

  /** The line may have slowed since the last round. */
  startSmall(): void {
    this.batchSize = Math.min(this.batchSize, FIRST_BATCH);
  }

  /** Sends the first operations, as many as are due before a pull, and stores their outcomes. */
  async pushSome(
    operations: readonly Operation[],
    options: RequestOptions,
  ): Promise<{ sentCount: number; appliedIds: string[] }> {
    const due = operations.slice(0, BETWEEN_PULLS.operations);
    const endMs = this.clock.uptimeMs() + BETWEEN_PULLS.durationMs;
    const appliedIds: string[] = [];
    let sentCount = 0;
    while (sentCount < due.length && (sentCount === 0 || this.clock.uptimeMs() < endMs)) {
      const outcomes = await this.send(due.slice(sentCount, sentCount + this.batchSize), options);
      sentCount += outcomes.length;
      for (const { status, id } of outcomes) if (status === 'applied') appliedIds.push(id);
      await this.store.commit(pushAnswered(outcomes));
    }
    return { sentCount, appliedIds };
  }

  /** No outcomes means that the batch was refused as a whole, and is to go again in halves. */
  private async send(batch: readonly Operation[], options: RequestOptions): Promise<Outcome[]> {
    try {
      const startMs = this.clock.uptimeMs();
      const outcomes = await this.api.push(batch, options);
      const isQuick = this.clock.uptimeMs() - startMs < QUICK_MS;
      this.batchSize = Math.min(this.batchSize * 2, isQuick ? MAX_BATCH_OPERATIONS : FIRST_BATCH);
      return outcomes;
    } catch (error) {
      if (!(error instanceof ApiError) || options.signal?.aborted) throw error;
      const { kind, code, message } = error;
      this.batchSize = Math.ceil(batch.length / 2);
      if (kind !== 'refused') {
        await this.store.commit(pushFailed(batch, message));
        throw error;
      }
      const alone = batch.length === 1 ? batch : [];
      return alone.map(({ id }) => ({ id, status: 'rejected', code, reason: message }));
    }
  }
}
