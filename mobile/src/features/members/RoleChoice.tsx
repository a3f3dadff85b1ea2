import { canManageRole, type Role, ROLE_LABELS, ROLES } from '@mbi/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Group, Row } from '@/components';
import { useRole } from '@/hooks';

const DUTIES: Record<Role, string> = {
  owner: 'Everything, including deleting the company',
  admin: 'Branches and members, and all below',
  manager: 'Items and zones, and all below',
  staff: 'Scans, adjusts and transfers stock',
  viewer: 'Sees stock and activity, changes nothing',
};

/** The roles that the user may give. */
export function RoleChoice(props: { value: Role; onChange(role: Role): void }): ReactNode {
  const own = useRole();
  return (
    <Group header="Role">
      <View role="radiogroup" aria-label="Role">
        {ROLES.filter(role => canManageRole(own, role)).map(role => (
          <Row
            key={role}
            title={ROLE_LABELS[role]}
            detail={DUTIES[role]}
            checked={role === props.value}
            strong={role === props.value}
            onPress={() => props.onChange(role)}
          />
        ))}
      </View>
    </Group>
  );
}
