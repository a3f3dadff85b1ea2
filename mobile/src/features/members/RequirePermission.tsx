import { can, explainForbidden, type Permission } from '@mbi/domain';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components';
import { useRole } from '@/hooks';

/** For a screen that was reached by its URL, or is open when the user's role changes. */
export function RequirePermission(props: {
  to: Permission;
  title: string;
  children: ReactNode;
}): ReactNode {
  const role = useRole();
  if (can(role, props.to)) return props.children;
  return (
    <Screen title={props.title}>
      <EmptyState
        icon="lock-outline"
        title="Not for your role"
        message={explainForbidden(role, props.to)}
      />
    </Screen>
  );
}
