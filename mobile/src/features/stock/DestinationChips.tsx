import { zonePath } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Chip, Chips } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { likelyZoneIds, zoneChoices, type ZoneFilter, zonesInUse } from '../zones/zoneSearch';

const CHIP_COUNT = 3;

interface Props {
  fromZoneId: string | undefined;
  itemId?: string;
  value: string | null | undefined;
  onChange(zoneId: string): void;
}

/** Recent destinations first. A company with only a few zones is offered them all. */
function suggestedIds(view: CompanyView, filter: ZoneFilter): string[] {
  const few =
    zonesInUse(view) <= CHIP_COUNT + 1 ? zoneChoices(view, filter).map(({ id }) => id) : [];
  return [...new Set([...likelyZoneIds(view, filter), ...few])].slice(0, CHIP_COUNT);
}

export function DestinationChips({ fromZoneId, itemId, value, onChange }: Props): ReactNode {
  const navigate = useNavigate();
  const filter = { purpose: 'destination', itemId, exceptZoneId: fromZoneId } as const;
  const [pickedId, setPickedId] = useState(value);
  const suggested = useCompany(view => suggestedIds(view, filter), shallowEqual);
  const ids = [...new Set([...suggested, pickedId, value])].filter(
    (id): id is string => Boolean(id) && id !== fromZoneId,
  );
  const paths = useCompany(view => ids.map(id => zonePath(view, id)), shallowEqual);
  const pick = (): void =>
    navigate('ZonePicker', filter, zoneId => {
      setPickedId(zoneId);
      onChange(zoneId);
    });
  return (
    <Chips
      label="To"
      options={ids.map((id, index) => ({ value: id, label: paths[index] ?? '' }))}
      value={value}
      onChange={onChange}
      trailing={<Chip label={ids.length > 0 ? 'Other zone…' : 'Choose a zone…'} onPress={pick} />}
    />
  );
}
