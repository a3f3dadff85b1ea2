import { zonePath } from '@mbi/domain';
import type { ReactNode } from 'react';

import { Group, Row } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { joinDetails } from '../records/wording';
import { hasContents } from './tallyActions';
import { describeContents } from './wording';

/** The way back to a tally that was left, or that a restart interrupted. */
export function UnsavedTallyRow(): ReactNode {
  const navigate = useNavigate();
  const canMove = useCan('moveStock');
  const tally = useCompany(view => view.tally);
  const place = useCompany(view => tally && zonePath(view, tally.zoneId));
  if (!hasContents(tally) || !canMove) return null;
  return (
    <Group>
      <Row
        icon="clipboard-list-outline"
        title="Unsaved tally"
        detail={joinDetails(place, describeContents(tally))}
        onPress={() => navigate('Tally', { zoneId: tally.zoneId })}
      />
    </Group>
  );
}
