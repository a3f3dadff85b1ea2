import type { PendingOp } from '@mbi/sync';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Row } from '@/components';
import { useCompany } from '@/hooks';

import { TallyRow } from '../activity/TallyRow';
import { sharedTallyIdOf } from './pendingLists';
import { circumstancesOf } from './wording';

/** A line of a tally stands for the whole. */
export function WaitingRow({ change }: { change: PendingOp }): ReactNode {
  const circumstances = useCompany(view => circumstancesOf(view, change), shallowEqual);
  const entry = useCompany(view => {
    const tallyId = sharedTallyIdOf(view, change);
    return tallyId && view.activity({ tallyId })[0];
  });
  if (entry) return <TallyRow entry={entry} />;
  const { title, amount } = change.description;
  return <Row title={title} detail={circumstances} quantity={amount} pending />;
}
