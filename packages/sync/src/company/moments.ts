import { mapShards } from '../storage/shards';
import { talliesOf, withTallies } from '../tally/storedTallies';
import { momentsOfTally, withRedatedScans } from '../tally/tally';
import type { Moment } from '../time/moment';
import { datedAt } from './changes';
import type { CompanyState } from './companyState';
import { listsOf, momentOf } from './queue';

/** Changes the moments of queued changes and unsaved scans: those that `revise` gives a new one. */
export function withRevisedMoments(
  state: CompanyState,
  revise: (moments: readonly Moment[]) => ReadonlyMap<Moment, Moment>,
): CompanyState {
  const { waiting, rejected } = listsOf(state.queue);
  const queued = new Map([...waiting, ...rejected].map(pending => [pending, momentOf(pending)]));
  const scans = talliesOf(state).flatMap(momentsOfTally);
  const revised = revise([...queued.values(), ...scans]);
  if (revised.size === 0) return state;
  const queue = mapShards(state.queue, pending => {
    const moment = revised.get(queued.get(pending)!);
    if (!moment) return pending;
    const { at, unchecked, doubt } = moment;
    return { ...pending, operation: datedAt(pending.operation, at), unchecked, doubt };
  });
  if (!scans.some(scan => revised.has(scan))) return { ...state, queue };
  const tallies = talliesOf(state).map(tally => withRedatedScans(tally, revised));
  return withTallies({ ...state, queue }, tallies);
}
