import type { Tally } from '@mbi/sync';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Group, Row } from '@/components';
import { useCan, useCompany } from '@/hooks';

import { joinPhrases } from '../records/wording';
import { useJobs } from './useJobs';
import { describeContents, placesOf, titleOf } from './wording';

/** The way back to the tallies that were left, or that a restart interrupted. */
export function UnfinishedTallies(): ReactNode {
  const canMove = useCan('moveStock');
  const tallies = useCompany(view => view.tallies, shallowEqual);
  return (
    <Group header="Unfinished">
      {canMove && tallies.map(tally => <TallyRow key={tally.id} tally={tally} />)}
    </Group>
  );
}

function TallyRow({ tally }: { tally: Tally }): ReactNode {
  const { resume } = useJobs();
  const places = useCompany(view => placesOf(view, tally), shallowEqual);
  return (
    <Row
      title={titleOf(tally)}
      detail={joinPhrases([places, describeContents(tally)])}
      onPress={() => resume(tally)}
    />
  );
}
