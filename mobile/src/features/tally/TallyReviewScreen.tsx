import { formatQuantity } from '@mbi/domain';
import { hasContents, holdsWork, type Review, type Tally } from '@mbi/sync';
import { type ReactNode, useMemo, useState } from 'react';

import { type Action, confirm, dismissSnackbar, Screen, useSubmit } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { RequirePermission } from '../members/RequirePermission';
import { countOf, joinDetails } from '../records/wording';
import { offerUndo } from '../stock/offerUndo';
import { NoTally } from './NoTally';
import { ReviewChoices } from './ReviewChoices';
import { reviewSections } from './reviewSections';
import { currentView } from './useJobs';
import { useTallyNavigation } from './useTallyNavigation';
import { useTallyScanner } from './useTallyScans';
import { describeContents, describeSaved, saveLabelOf, titleOf } from './wording';

export function TallyReviewScreen(): ReactNode {
  const isOpen = useCompany(view => view.tally !== null);
  return (
    <RequirePermission to="moveStock" title="Review">
      {isOpen ? <TallyReview /> : <NoTally />}
    </RequirePermission>
  );
}

/** It holds still once its tally is saved or discarded, for as long as the screen takes to close. */
function useReview(endedId: string | undefined): { tally: Tally; review: Review } {
  const view = useCompany(
    latest => latest,
    (held, latest) =>
      held === latest || (held.tally?.id === endedId && latest.tally?.id !== endedId),
  );
  return useMemo(
    () => ({ tally: view.tally!, review: device.company.tally.review(view.tally!) }),
    [view],
  );
}

function TallyReview(): ReactNode {
  const { toCamera, toReview, close } = useTallyNavigation();
  const [endedId, setEndedId] = useState<string>();
  const { tally, review } = useReview(endedId);
  const [isChoosingPurpose, setChoosingPurpose] = useState(false);
  const { run, failure } = useSubmit({ once: true });
  const question = useQuestion(review);
  useTallyScanner();

  const save = async (): Promise<void> => {
    const { company } = device;
    setEndedId(tally.id);
    const result = await company.tally.save(tally.id);
    if (!result.saved) throw new Error(result.rejection.reason);
    // A scan may have come between the tap and the write.
    const { operations, tally: saved = tally } = result;
    if (review.nextZoneId) toCamera();
    else close();
    offerUndo(describeSaved(currentView(), saved), operations, async originals => {
      const undone = await company.tally.undo(saved, originals);
      if (undone.saved) toReview();
      return undone;
    });
  };
  const discard = async (): Promise<void> => {
    const title = 'Discard this tally?';
    const message = `${describeContents(tally)}. No stock will change.`;
    if (holdsWork(tally) && !(await confirm({ title, message, confirmLabel: 'Discard tally' })))
      return;
    setEndedId(tally.id);
    await device.company.tally.discard(tally.id);
    close();
  };

  const scan = (): void => {
    dismissSnackbar();
    toCamera();
  };

  const problemCount = review.lines.filter(line => line.problem).length;
  const problems = `${countOf(problemCount, 'line')} cannot be saved as ${problemCount > 1 ? 'they are' : 'it is'}.`;
  const saving = { label: saveLabelOf(tally), disabled: !review.canSave, onPress: () => run(save) };
  return (
    <Screen
      title={titleOf(tally)}
      subtitle={joinDetails(
        describeContents(tally),
        review.rest.length > 0 && `${formatQuantity(review.rest.length)} not scanned`,
      )}
      actions={[
        hasContents(tally) && { label: 'Discard', onPress: discard },
        tally.purpose && {
          label: 'Change purpose',
          icon: isChoosingPurpose ? 'chevron-up' : 'chevron-down',
          onPress: () => setChoosingPurpose(!isChoosingPurpose),
        },
      ]}
      sections={reviewSections(tally, review)}
      error={problemCount > 0 ? problems : failure}
      bottomActions={[
        tally.purpose && { label: 'Scan', slim: true, onPress: scan },
        { primary: true, ...(question ?? saving) },
      ]}
    >
      <ReviewChoices tally={tally} review={review} showsPurposes={isChoosingPurpose} />
    </Screen>
  );
}

/** What the main button asks before it can save. */
function useQuestion({ missing, lines }: Review): Action | undefined {
  const navigate = useNavigate();
  if (missing === 'purpose' || missing === 'reason')
    return { label: `Choose a ${missing}`, disabled: true, onPress: () => {} };
  if (missing) {
    const label = missing === 'destination' ? 'Choose where to' : 'Choose a zone';
    return { label, onPress: () => navigate('TallyPlace', { end: missing }) };
  }
  const lineId = lines.find(line => line.needsShelf)?.line.id;
  if (!lineId) return undefined;
  return {
    label: 'Choose a shelf',
    onPress: () => navigate('TallyPlace', { end: 'destination', lineId }),
  };
}
