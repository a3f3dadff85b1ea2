import type { SyncCheck } from '@mbi/domain';

import { defineAction } from '../storage/action';
import type { ServerClock } from '../time/serverClock';
import { recordAfter } from '../time/serverJumps';
import { type CompanyState, type Membership, unlessUnchanged } from './companyState';
import { withRevisedMoments } from './moments';

export function membershipOf(
  { databaseId }: Pick<CompanyState, 'databaseId'>,
  check: SyncCheck,
): Membership {
  return databaseId === null || databaseId === check.databaseId
    ? check.membership
    : 'otherDatabase';
}

/** Dates again what was done out of contact. From here on it may be sent, and keeps its time. */
const withCheckedTimes = (state: CompanyState, clock: ServerClock): CompanyState =>
  withRevisedMoments(state, moments => clock.redate(moments.filter(each => each.unchecked)));

/** A removal takes effect later, once the queue has been answered. */
export const checkAnswered = defineAction(
  'check/answered',
  (state: CompanyState, check: SyncCheck, clock: ServerClock) => {
    const membership = membershipOf(state, check);
    if (membership === 'unknown' || membership === 'otherDatabase') {
      return state.membership === 'removed' ? state : unlessUnchanged(state, { membership });
    }
    return unlessUnchanged(clock.contact ? withCheckedTimes(state, clock) : state, {
      databaseId: check.databaseId,
      serverClock: recordAfter(state.serverClock, check, clock.movedMs),
      ...(membership === 'active' && { membership }),
    });
  },
);
