import { type ReactNode, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { confirm, EmptyState, Group, Row, Screen, type Section, section } from '@/components';
import { useCan, useCompany, useDevice } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { noticeSection } from './NoticeRow';
import { rejectedRowsOf, sharedTallyIdOf, waitingRowsOf } from './pendingLists';
import { changesIn, discard, retryAll } from './rejected';
import { rejectedSection } from './RejectedRows';
import { RejectedTallyRow } from './RejectedTally';
import { syncNow } from './syncNow';
import { SyncProblems } from './SyncProblems';
import { unsentSection } from './unsentSection';
import { WaitingRow } from './WaitingRow';

async function discardTallies(): Promise<void> {
  const confirmed = await confirm({
    title: 'Discard these scans?',
    message: 'They were never saved, and will be forgotten.',
    confirmLabel: 'Discard',
  });
  const tallies = (confirmed && device.store.getState().view?.tallies) || [];
  for (const { id } of tallies) await device.company.tally.discard(id);
}

function useRejectedSections(): Section[] {
  const groups = useCompany(view => rejectedRowsOf(view.rejectedGroups()), shallowEqual);
  const tallyIds = useCompany(
    view => groups.map(group => sharedTallyIdOf(view, group.cause)),
    shallowEqual,
  );
  return groups.map((group, index) => {
    const [header, tallyId] = [index === 0 ? 'Rejected' : '', tallyIds[index]];
    if (!tallyId) return rejectedSection(group, header);
    return section({
      key: tallyId,
      header,
      data: [tallyId],
      keyOf: String,
      renderRow: () => <RejectedTallyRow tallyId={tallyId} />,
    });
  });
}

/** What this device holds and the server has not applied, and what the user has yet to read. */
export function PendingScreen(): ReactNode {
  const groups = useCompany(view => view.rejectedGroups());
  const waiting = useCompany(view => view.waiting);
  const notices = useCompany(view => view.notices());
  const unsaved = useCompany(view => view.strandedTallyLines(), shallowEqual);
  const isInStep = useCompany(view => view.membership === 'active');
  const needsSignIn = useDevice(state => state.needsSignIn);
  const canMove = useCan('moveStock');
  const rejectedSections = useRejectedSections();
  const waitingRows = useMemo(() => waitingRowsOf(waiting, groups), [waiting, groups]);
  const navigate = useNavigate();
  const resentCount = waiting.filter(({ operation }) => operation.resent).length;
  const hasSeveral = groups.length > 1;
  const isEmpty = groups.length + waiting.length + notices.length + unsaved.length === 0;

  return (
    <Screen
      title="Pending changes"
      actions={[
        notices.length > 1 && {
          label: 'Dismiss notices',
          onPress: () => device.company.dismissNotices(notices.map(({ id }) => id)),
        },
      ]}
      sections={[
        ...rejectedSections,
        unsentSection(
          unsaved,
          'Scans that were not saved',
          'Your role cannot save them. Pass them on to a colleague, or keep them until it can.',
        ),
        noticeSection(notices),
        section({
          key: 'waiting',
          header: 'Waiting',
          footer: 'Saved on this device. They are sent in order when the connection returns.',
          data: waitingRows,
          keyOf: ({ operation }) => operation.id,
          renderRow: change => <WaitingRow change={change} />,
        }),
      ]}
      bottomActions={[
        unsaved.length > 0 && { label: 'Discard scans', onPress: discardTallies },
        hasSeveral && { label: 'Discard all', onPress: () => discard(groups.flatMap(changesIn)) },
        hasSeveral &&
          canMove && { label: 'Retry all', onPress: () => retryAll(groups.flatMap(changesIn)) },
        needsSignIn && { label: 'Sign in', primary: true, onPress: () => navigate('SignInAgain') },
        !needsSignIn &&
          (waiting.length > 0 || !isInStep) && {
            label: 'Sync now',
            primary: true,
            onPress: syncNow,
          },
      ]}
    >
      <SyncProblems />
      {resentCount > 0 && (
        <Group>
          <Row
            icon="backup-restore"
            title="Sending again"
            detail="The server was restored from a backup"
            quantity={resentCount}
            pending
          />
        </Group>
      )}
      {isEmpty && isInStep && (
        <EmptyState
          icon="check-circle-outline"
          title="Nothing pending"
          message="Every change made on this device has reached the server."
        />
      )}
    </Screen>
  );
}
