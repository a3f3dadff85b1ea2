import type { Operation, Outcome } from '@mbi/domain';

import { defineAction } from '../storage/action';
import type { CompanyState } from './companyState';
import { type PendingOp, type Queue, withFailedAttempt, without, withOutcomes } from './queue';

const withQueue = (state: CompanyState, queue: Queue): CompanyState =>
  queue === state.queue ? state : { ...state, queue };

export function rejectedAmong(ids: readonly string[]): (pending: PendingOp) => boolean {
  const chosen = new Set(ids);
  return ({ operation, rejection }) => rejection !== null && chosen.has(operation.id);
}

export const pushAnswered = defineAction(
  'queue/pushAnswered',
  (state: CompanyState, outcomes: readonly Outcome[]) =>
    withQueue(state, withOutcomes(state.queue, outcomes)),
);

export const pushFailed = defineAction(
  'queue/pushFailed',
  (state: CompanyState, sent: readonly Operation[], error: string) =>
    withQueue(state, withFailedAttempt(state.queue, sent, error)),
);

export const rejectedDiscarded = defineAction(
  'queue/rejectedDiscarded',
  (state: CompanyState, ids: readonly string[]) =>
    withQueue(state, without(state.queue, rejectedAmong(ids))),
);
