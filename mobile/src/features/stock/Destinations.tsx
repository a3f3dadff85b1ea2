import { type CompanyView, usualDestinationIds } from '@mbi/sync';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Chips, type Phrase, Row } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { branchNameOf, placeOf } from '../records/places';
import { joinPhrases } from '../records/wording';
import { zoneChoices, type ZoneFilter } from '../zones/zoneSearch';
import { figuresOf, ZoneRow } from './ZoneRow';

interface Props {
  itemId: string;
  fromZoneId: string | undefined;
  zoneId: string | undefined;
  /** What the chosen zone holds, and what Save would add to that. */
  held: number;
  delta?: number;
  onChange(zoneId: string): void;
}

export const destinationFilter = (itemId: string, fromZoneId?: string): ZoneFilter => ({
  purpose: 'destination',
  itemId,
  exceptZoneId: fromZoneId,
});

/** Where a transfer can go: the item's own shelves, or with none of those the pickers. */
export function Destinations(props: Props): ReactNode {
  const { itemId, fromZoneId, zoneId, held, delta, onChange } = props;
  const navigate = useNavigate();
  const filter = destinationFilter(itemId, fromZoneId);
  const ownIds = useCompany(view => usualDestinationIds(view, itemId, fromZoneId), shallowEqual);
  const ids = zoneId && !ownIds.includes(zoneId) ? [...ownIds, zoneId] : ownIds;
  const hasMore = useCompany(view => zoneChoices(view, filter, ids.length + 1).length > ids.length);

  if (ownIds.length === 0) {
    return (
      <>
        <ZoneRow
          lead="To"
          filter={filter}
          zoneId={zoneId}
          held={held}
          delta={delta}
          onChange={onChange}
        />
        <BranchChips filter={filter} zoneId={zoneId} onChange={onChange} />
      </>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="To">
        {ids.map(id => (
          <Destination key={id} {...props} id={id} />
        ))}
      </View>
      {hasMore && (
        <Row title="Somewhere else" onPress={() => navigate('ZonePicker', filter, onChange)} />
      )}
    </>
  );
}

/** In the source's own branch the shelf leads, and otherwise the branch does. */
function textsOf(
  view: CompanyView,
  { itemId, fromZoneId, id }: Props & { id: string },
): Record<'title' | 'detail', Phrase> {
  const branchId = view.zone(id)?.branchId ?? '';
  const [branch, shelf] = [
    joinPhrases([branchNameOf(view, branchId)]),
    placeOf(view, id, branchId),
  ];
  return view.zone(fromZoneId ?? '')?.branchId === branchId || !branch.text
    ? { title: shelf, detail: branch }
    : { title: branch, detail: joinPhrases([shelf, view.byBranch.shortageOf(itemId, branchId)]) };
}

function Destination(props: Props & { id: string }): ReactNode {
  const { id, itemId, zoneId, held, delta, onChange } = props;
  const { quantity, ...texts } = useCompany(
    view => ({ ...textsOf(view, props), quantity: view.quantity(itemId, id) }),
    isEqual,
  );
  const figures = id === zoneId ? figuresOf(held, delta) : figuresOf(quantity);
  return <Row {...texts} {...figures} checked={id === zoneId} onPress={() => onChange(id)} />;
}

interface BranchOption {
  value: string;
  label: string;
  onlyZoneId?: string;
}

/** The branches that have a zone to offer, the source's own first. */
function branchOptionsOf(view: CompanyView, filter: ZoneFilter): BranchOption[] {
  const sourceId = view.zone(filter.exceptZoneId ?? '')?.branchId;
  return view
    .branches()
    .flatMap(({ id, name }) => {
      const [first, second] = zoneChoices(view, { ...filter, branchId: id }, 2);
      return first ? { value: id, label: name, onlyZoneId: second ? undefined : first.id } : [];
    })
    .sort((a, b) => Number(b.value === sourceId) - Number(a.value === sourceId));
}

/** A branch with one zone to offer needs no second question. */
function BranchChips(
  props: Pick<Props, 'zoneId' | 'onChange'> & { filter: ZoneFilter },
): ReactNode {
  const { filter, zoneId, onChange } = props;
  const navigate = useNavigate();
  const chosenId = useCompany(view => view.zone(zoneId ?? '')?.branchId);
  const options = useCompany(view => branchOptionsOf(view, filter), isEqual);
  if (options.length < 2) return null;
  const choose = (branchId: string): void => {
    const { onlyZoneId } = options.find(({ value }) => value === branchId)!;
    if (onlyZoneId) onChange(onlyZoneId);
    else navigate('ZonePicker', { ...filter, branchId }, onChange);
  };
  return <Chips label="Branch" options={options} value={chosenId} onChange={choose} />;
}
