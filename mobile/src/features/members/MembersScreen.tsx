import { canManageRole, type Membership, ROLE_LABELS, sortNaturally } from '@mbi/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState, Group, Row, Screen, section } from '@/components';
import { useDevice, useRole } from '@/hooks';
import { useNavigate } from '@/navigation';

import { RequirePermission } from './RequirePermission';
import { useMembers } from './useMembers';

export function MembersScreen(): ReactNode {
  const query = useMembers();
  const navigate = useNavigate();
  const members = section({
    key: 'members',
    footer: query.error?.message ?? 'Changing members needs a connection.',
    data: sortNaturally(query.data ?? [], ({ name, email }) => name || email),
    keyOf: ({ id }) => id,
    renderRow: member => <MemberRow member={member} />,
  });
  return (
    <RequirePermission to="manageMembers" title="Members">
      <Screen
        title="Members"
        sections={[members]}
        bottomActions={[
          query.data && { label: 'Invite', primary: true, onPress: () => navigate('Invite') },
        ]}
      >
        {!query.data && <MembersMissing query={query} />}
      </Screen>
    </RequirePermission>
  );
}

export function MembersMissing({ query }: { query: UseQueryResult }): ReactNode {
  if (query.isPending) return <Group placeholder="Loading…" />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title="Members could not be loaded"
      message={query.error?.message}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}

function MemberRow({ member }: { member: Membership }): ReactNode {
  const { id, userId, name, email, role, status } = member;
  const isSelf = useDevice(state => state.user?.id === userId);
  const mayEdit = canManageRole(useRole(), role);
  const navigate = useNavigate();
  return (
    <Row
      title={`${name || email}${isSelf ? ' (you)' : ''}`}
      detail={[name && email, status === 'invited' ? 'Invited' : 'Active']
        .filter(Boolean)
        .join(' · ')}
      value={ROLE_LABELS[role]}
      onPress={mayEdit ? () => navigate('Member', { memberId: id }) : undefined}
    />
  );
}
