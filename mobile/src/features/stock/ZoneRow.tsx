import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { PlaceRow } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { branchNameOf, usePlace } from '../records/places';
import { hasOtherChoice, type ZoneFilter } from '../zones/zoneSearch';

interface Props {
  /** "From" */
  lead: string;
  filter: ZoneFilter;
  zoneId: string | undefined;
  /** What the zone holds of the item, and what Save would add to that. */
  held: number;
  delta?: number;
  onChange(zoneId: string): void;
}

/** One end of a movement. A tap changes the zone, if there is another. */
export function ZoneRow({ lead, filter, zoneId, held, delta, onChange }: Props): ReactNode {
  const navigate = useNavigate();
  const { branchId, branchName, canChange } = useCompany(view => {
    const id = view.zone(zoneId ?? '')?.branchId;
    return {
      branchId: id,
      branchName: id && branchNameOf(view, id),
      canChange: hasOtherChoice(view, filter, zoneId),
    };
  }, shallowEqual);
  return (
    <PlaceRow
      lead={lead}
      place={usePlace(zoneId, branchId)}
      detail={branchName}
      {...(zoneId && figuresOf(held, delta))}
      onPress={canChange ? () => navigate('ZonePicker', filter, onChange) : undefined}
    />
  );
}

/** A row's "48 → 84", or a grey 48 while nothing would change. */
export function figuresOf(
  held: number,
  delta?: number,
): { quantity: number; before?: number; quiet?: boolean } {
  return delta === undefined
    ? { quantity: held, quiet: true }
    : { before: held, quantity: held + delta };
}
