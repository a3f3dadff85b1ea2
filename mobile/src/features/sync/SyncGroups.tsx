import { formatQuantity } from '@mbi/domain';
import type { RejectedGroup } from '@mbi/sync';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Group, Row } from '@/components';
import { useCompany, useDevice } from '@/hooks';
import { useNavigate, useOpenDetail } from '@/navigation';

import { rejectedRowsOf, sharedTallyIdOf } from './pendingLists';
import { RejectedRows } from './RejectedRows';
import { RejectedTallyRow } from './RejectedTally';
import { syncNow } from './syncNow';

const REJECTED_SHOWN = 3;

function RejectedEntry({ group }: { group: RejectedGroup }): ReactNode {
  const tallyId = useCompany(view => sharedTallyIdOf(view, group.cause));
  return tallyId ? <RejectedTallyRow tallyId={tallyId} /> : <RejectedRows group={group} />;
}

/** Sync in Settings: the first rejected changes, and the way to all that is pending. */
export function SyncGroups(): ReactNode {
  const groups = useCompany(view => rejectedRowsOf(view.rejectedGroups()), shallowEqual);
  const count = useCompany(view =>
    [view.waiting, view.rejected, view.notices(), view.strandedTallyLines()].reduce(
      (sum, list) => sum + list.length,
      0,
    ),
  );
  const needsSignIn = useDevice(state => state.needsSignIn);
  const listOpen = useOpenDetail('Pending') !== undefined;
  const navigate = useNavigate();
  return (
    <>
      {groups.slice(0, listOpen ? 0 : REJECTED_SHOWN).map((group, index) => (
        <Group key={group.cause.operation.id} header={index === 0 ? 'Rejected' : undefined}>
          <RejectedEntry group={group} />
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
