import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/components';

/** For the address of a tally's screen, opened while no tally is. */
export function NoTally(): ReactNode {
  return (
    <Screen title="Tally">
      <EmptyState
        icon="barcode-scan"
        title="No tally is open"
        message="Start one from a branch, a zone or the Scan tab."
      />
    </Screen>
  );
}
