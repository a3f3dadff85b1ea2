import { MAX_BATCH_OPERATIONS, type Operation, type Outcome } from '@mbi/domain';

import type { CompanyApi } from '../api/companyApi';
import { ApiError, type RequestOptions } from '../api/http';
import type { CompanyState } from '../company/companyState';
import { pushAnswered, pushFailed } from '../company/queueActions';
import type { DurableStore } from '../storage/durableStore';

/** Sends waiting operations in order, in batches that shrink while requests fail. */
export class Pusher {
  private batchSize = MAX_BATCH_OPERATIONS;

  constructor(
    private readonly store: DurableStore<CompanyState>,
    private readonly api: CompanyApi,
  ) {}

  /** Stores the rejections, and returns the ids of the applied operations. */
  async push(operations: readonly Operation[], options: RequestOptions): Promise<string[]> {
    const appliedIds: string[] = [];
    for (let sent = 0; sent < operations.length;) {
      const outcomes = await this.send(operations.slice(sent, sent + this.batchSize), options);
      sent += outcomes.length;
      for (const { status, id } of outcomes) if (status === 'applied') appliedIds.push(id);
      const rejections = outcomes.filter(({ status }) => status === 'rejected');
      await this.store.commit(pushAnswered(rejections));
    }
    return appliedIds;
  }

  /** No outcomes means that the batch was refused as a whole, and is to go again in halves. */
  private async send(batch: readonly Operation[], options: RequestOptions): Promise<Outcome[]> {
    try {
      const outcomes = await this.api.push(batch, options);
      this.batchSize = Math.min(this.batchSize * 2, MAX_BATCH_OPERATIONS);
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
