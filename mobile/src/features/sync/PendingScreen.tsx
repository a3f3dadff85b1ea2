import type { ReactNode } from 'react';

import { EmptyState, Group, Row, Screen, section } from '@/components';
import { useCan, useCompany, useDevice } from '@/hooks';
import { useNavigate } from '@/navigation';

import { changesIn, discard, retry } from './rejected';
import { rejectedSection } from './RejectedRows';
import { syncNow } from './syncNow';

/** Everything that this device holds and the server has not applied. */
export function PendingScreen(): ReactNode {
  const groups = useCompany(view => view.rejectedGroups());
  const waiting = useCompany(view => view.waiting);
  const needsSignIn = useDevice(state => state.needsSignIn);
  const problem = useDevice(({ sync }) => (sync.connection === 'error' ? sync.problem : null));
  const retriable = useCan('moveStock') ? groups : [];
  const navigate = useNavigate();

  const waitingSection = section({
    key: 'waiting',
    header: 'Waiting',
    footer: 'Saved on this device. They are sent in order when the connection returns.',
    data: waiting,
    keyOf: ({ operation }) => operation.id,
    renderRow: ({ description: { title, detail, amount } }) => (
      <Row title={title} detail={detail} quantity={amount} pending />
    ),
  });
  return (
    <Screen
      title="Pending changes"
      sections={[
        ...groups.map((group, index) => rejectedSection(group, index === 0 ? 'Rejected' : '')),
        waitingSection,
      ]}
      bottomActions={[
        groups.length > 1 && {
          label: 'Discard all',
          onPress: () => discard(groups.flatMap(changesIn)),
        },
        retriable.length > 1 && {
          label: 'Retry all',
          onPress: () => retry(retriable.flatMap(changesIn)),
        },
        needsSignIn && { label: 'Sign in', primary: true, onPress: () => navigate('SignInAgain') },
        !needsSignIn &&
          waiting.length > 0 && { label: 'Sync now', primary: true, onPress: syncNow },
      ]}
    >
      {problem ? (
        <Group footer="The app keeps trying. Nothing is lost meanwhile.">
          <Row problem title="Syncing failed" detail={problem} />
        </Group>
      ) : null}
      {groups.length + waiting.length === 0 && (
        <EmptyState
          icon="check-circle-outline"
          title="Nothing pending"
          message="Every change made on this device has reached the server."
        />
      )}
    </Screen>
  );
}
