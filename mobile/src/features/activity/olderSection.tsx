import type { ReactNode } from 'react';

import { Row, type Section, section } from '@/components';

import type { Activity } from './useActivity';

/** The foot of a list that the server has more of. `what` is "Older entries". */
export function olderSection(
  { hasOlder, failure, loadOlder }: Activity,
  what: string,
): Section | false {
  const renderRow = (): ReactNode =>
    failure ? (
      <Row
        icon={failure.isOffline ? 'cloud-off-outline' : 'alert-outline'}
        title={failure.isOffline ? `${what} need a connection` : failure.message}
        detail="Tap to try again"
        chevron={false}
        onPress={loadOlder}
      />
    ) : (
      <Row icon="history" title={`Loading ${what.toLowerCase()}…`} />
    );
  return hasOlder && section({ key: 'older', data: [what], keyOf: () => '', renderRow });
}
