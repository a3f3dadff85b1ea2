import { formatQuantity } from '@mbi/domain';
import type { ReactNode } from 'react';

import { Group, Row } from '@/components';
import { useCompany, useDevice } from '@/hooks';
import { useNavigate, useOpenDetail } from '@/navigation';

import { RejectedRows } from './RejectedRows';
import { syncNow } from './syncNow';

const REJECTED_SHOWN = 3;

/** Sync in Settings: the first rejected changes, and the way to all that is pending. */
export function SyncGroups(): ReactNode {
  const groups = useCompany(view => view.rejectedGroups());
  const count = useCompany(view => view.waiting.length + view.rejected.length);
  const needsSignIn = useDevice(state => state.needsSignIn);
  const listOpen = useOpenDetail('Pending') !== undefined;
  const navigate = useNavigate();
  return (
    <>
      {groups.slice(0, listOpen ? 0 : REJECTED_SHOWN).map((group, index) => (
        <Group key={group.cause.operation.id} header={index === 0 ? 'Rejected' : undefined}>
          <RejectedRows group={group} />
        </Group>
      ))}
      <Group header="Sync">
        <Row
          icon="sync"
          title="Sync now"
          chevron={false}
          onPress={needsSignIn ? () => navigate('SignInAgain') : syncNow}
        />
        <Row
          icon="clock-outline"
          title="Pending changes"
          value={count > 0 ? formatQuantity(count) : 'None'}
          selected={listOpen}
          onPress={() => navigate('Pending')}
        />
      </Group>
    </>
  );
}
