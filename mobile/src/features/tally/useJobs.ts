import {
  branchIdOf,
  type CompanyView,
  isInUse,
  type Purpose,
  PURPOSE_LABELS,
  PURPOSES,
  refillSourceId,
  takesFromShelves,
  type Tally,
  type TallyStart,
} from '@mbi/sync';
import { shallowEqual } from 'react-redux';

import { type Action, confirm, dismissSnackbar } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { zonesInUse } from '../zones/zoneSearch';
import { useTallyNavigation } from './useTallyNavigation';
import { describeContents, placesOf, titleOf } from './wording';

export const currentView = (): CompanyView => device.store.getState().view!;

/** The jobs that can apply in a place, or anywhere. An archived branch can only be emptied. */
function purposesIn(view: CompanyView, placeId?: string): Purpose[] {
  const branchId = branchIdOf(view, placeId);
  const zoneCount = branchId ? view.zoneCount(branchId) : zonesInUse(view);
  if (zoneCount === 0 || view.zone(placeId ?? '')?.archived) return [];
  const takesStock = !branchId || isInUse(view.branch(branchId));
  return PURPOSES.filter(purpose =>
    purpose === 'move' ? zonesInUse(view) > 1 : purpose !== 'receive' || takesStock,
  );
}

export function usePurposes(placeId?: string): Purpose[] {
  const canMove = useCan('moveStock');
  return useCompany(view => (canMove ? purposesIn(view, placeId) : []), shallowEqual);
}

/** Whether the tally has yet to be told where it is. Only a move or a removal takes a whole branch. */
export const lacksPlace = (view: CompanyView, tally: Tally): boolean =>
  !view.zone(tally.placeId ?? '') && !(tally.placeId && takesFromShelves(tally));

interface Jobs {
  /** Starts or resumes the tally of that purpose, and opens the screen that it needs first. */
  start(start: TallyStart): Promise<void>;
  refill(branchId: string): Promise<void>;
  resume(tally: Tally): Promise<void>;
}

export function useJobs(): Jobs {
  const navigate = useNavigate();
  const { toCamera, toReview } = useTallyNavigation();
  const resume = async ({ id }: Tally): Promise<void> => {
    await device.company.tally.open(id);
    toReview();
  };
  const offerToFinish = async (tally: Tally): Promise<void> => {
    const agreed = await confirm({
      title: `${titleOf(tally)} is unfinished`,
      message: `${placesOf(currentView(), tally).text} · ${describeContents(tally)}. Save or discard it to start another.`,
      confirmLabel: 'Review it',
    });
    if (agreed) await resume(tally);
  };
  const start = async (job: TallyStart): Promise<void> => {
    dismissSnackbar();
    const { blockedBy } = await device.company.tally.start(job);
    if (blockedBy) return offerToFinish(blockedBy);
    const view = currentView();
    const tally = view.tally!;
    // On the Scan tab the place can come from a label, so only the other screens ask for it.
    const isFromScreen = job.placeId !== undefined;
    if (tally.purpose === 'move' && !tally.destinationId)
      navigate('TallyPlace', { end: 'destination', next: 'scan' });
    else if (isFromScreen && lacksPlace(view, tally))
      navigate('TallyPlace', { end: 'place', next: 'scan' });
    else if (isFromScreen && tally.list) toReview();
    else toCamera();
  };
  const refill = (destinationId: string): Promise<void> => {
    const placeId = refillSourceId(currentView(), destinationId);
    return start({ purpose: 'move', list: 'refill', placeId, destinationId });
  };
  return { start, refill, resume };
}

/** The buttons of a branch or a zone. */
export function useJobActions(placeId: string): Action[] {
  const { start } = useJobs();
  return usePurposes(placeId).map(purpose => ({
    label: PURPOSE_LABELS[purpose],
    onPress: () => start({ purpose, placeId }),
  }));
}
