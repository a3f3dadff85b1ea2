import { zonePath } from '@mbi/domain';
import type { ReactNode } from 'react';

import { Group, Row } from '@/components';
import { useCan, useView } from '@/hooks';
import { useGo } from '@/navigation';

import { dotted } from '../records/wording';
import { hasContents } from './tallyActions';
import { describeContents } from './wording';

/** The way back to a tally that was left, or that a restart interrupted. */
export function UnsavedTallyRow(): ReactNode {
  const go = useGo();
  const canMove = useCan('moveStock');
  const tally = useView(view => view.tally);
  const place = useView(view => tally && zonePath(view, tally.zoneId));
  if (!hasContents(tally) || !canMove) return null;
  return (
    <Group>
      <Row
        icon="clipboard-list-outline"
        title="Unsaved tally"
        detail={dotted(place, describeContents(tally))}
        onPress={() => go('Tally', { zoneId: tally.zoneId })}
      />
    </Group>
  );
}
