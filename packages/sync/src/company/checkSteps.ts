import type { SyncCheck } from '@mbi/domain';

import { defineAction } from '../storage/action';
import { mapShards } from '../storage/shards';
import { talliesOf, withTallies } from '../tally/storedTallies';
import { momentsOfTally, withRedatedScans } from '../tally/tally';
import type { ServerClock } from '../time/serverClock';
import { datedAt } from './changes';
import { type CompanyState, type Membership, unlessUnchanged } from './companyState';
import { listsOf, momentOf } from './queue';

export function membershipOf(
  { databaseId }: Pick<CompanyState, 'databaseId'>,
  check: SyncCheck,
): Membership {
  return databaseId === null || databaseId === check.databaseId
    ? check.membership
    : 'otherDatabase';
}

/** Dates again what was done out of contact. From here on it may be sent, and keeps its time. */
function withCheckedTimes(state: CompanyState, clock: ServerClock): CompanyState {
  const queued = listsOf(state.queue).waiting.filter(pending => pending.unchecked);
  const moments = new Map(queued.map(pending => [pending, momentOf(pending)]));
  const scans = talliesOf(state)
    .flatMap(momentsOfTally)
    .filter(moment => moment.unchecked);
  if (moments.size + scans.length === 0) return state;
  const redated = clock.redate([...moments.values(), ...scans]);
  const queue = mapShards(state.queue, pending => {
    const moment = pending.unchecked && redated.get(moments.get(pending)!);
    if (!moment) return pending;
    const operation = datedAt(pending.operation, moment.at);
    return { ...pending, operation, unchecked: undefined, doubt: moment.doubt };
  });
  if (scans.length === 0) return { ...state, queue };
  const tallies = talliesOf(state).map(tally => withRedatedScans(tally, redated));
  return withTallies({ ...state, queue }, tallies);
}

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
      ...(membership === 'active' && { membership }),
    });
  },
);
