import { formatQuantity, placeLabel, type Zone } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';
import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Group, Row, Screen, section } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useNavigate } from '@/navigation';

import { countOf, joinDetails } from '../records/wording';

/** Item detail is a plain page, which opens faster than a list. More zones get a screen. */
const ZONES_SHOWN = 20;

function zonesHolding(view: CompanyView, itemId: string): Zone[] {
  return view
    .levelsOfItem(itemId)
    .filter(({ quantity, zoneId }) => quantity > 0 || view.isLevelPending(itemId, zoneId))
    .flatMap(({ zoneId }) => view.zone(zoneId) ?? []);
}

/** The branch's name, with the item's total there when several zones add up to it. */
function headerOf(view: CompanyView, itemId: string, zones: readonly Zone[]): string {
  const branch = view.branch(zones[0]!.branchId);
  const units = zones.reduce((sum, zone) => sum + view.quantity(itemId, zone.id), 0);
  return joinDetails(
    branch?.name,
    branch?.archived && 'Archived',
    zones.length > 1 && `${formatQuantity(units)} in ${countOf(zones.length, 'zone')}`,
  );
}

function useZonesByBranch(itemId: string): { key: string; header?: string; data: Zone[] }[] {
  const zones = useCompany(view => zonesHolding(view, itemId), shallowEqual);
  const branchIds = [...new Set(zones.map(zone => zone.branchId))];
  const groups = branchIds.map(key => ({ key, data: zones.filter(zone => zone.branchId === key) }));
  const headers = useCompany(
    view => groups.map(({ data }) => headerOf(view, itemId, data)),
    shallowEqual,
  );
  return groups.map((group, index) => ({ ...group, header: headers[index] }));
}

/** Where an item is: a group for each branch, a row for each zone. */
export function ItemStock({ itemId }: { itemId: string }): ReactNode {
  const navigate = useNavigate();
  const groups = useZonesByBranch(itemId);
  if (groups.length === 0) return <Group placeholder="Not in stock in any zone." />;
  const zoneCount = groups.reduce((sum, { data }) => sum + data.length, 0);
  const perBranch = zoneCount > ZONES_SHOWN ? Math.ceil(ZONES_SHOWN / groups.length) : zoneCount;
  return groups.map(({ key, header, data }) => (
    <Group key={key} header={header}>
      {data.slice(0, perBranch).map(zone => (
        <LevelRow key={zone.id} itemId={itemId} zone={zone} />
      ))}
      {data.length > perBranch && (
        <Row
          title={`All ${countOf(data.length, 'zone')}`}
          onPress={() => navigate('ItemStock', { itemId, branchId: key })}
        />
      )}
    </Group>
  ));
}

export function ItemStockScreen({ route }: ScreenProps<'ItemStock'>): ReactNode {
  const { itemId, branchId } = route.params;
  const name = useCompany(view => view.item(itemId)?.name);
  const group = useZonesByBranch(itemId).find(({ key }) => key === branchId);
  return (
    <Screen
      title={name ?? 'Not found'}
      sections={[
        section({
          key: branchId,
          header: group?.header,
          placeholder: 'Not in stock in this branch.',
          data: group?.data ?? [],
          keyOf: zone => zone.id,
          renderRow: zone => <LevelRow itemId={itemId} zone={zone} />,
        }),
      ]}
    />
  );
}

const LevelRow = memo((props: { itemId: string; zone: Zone }): ReactNode => {
  const { itemId, zone } = props;
  const navigate = useNavigate();
  const level = useCompany(
    view => ({
      quantity: view.quantity(itemId, zone.id),
      pending: view.isLevelPending(itemId, zone.id),
    }),
    shallowEqual,
  );
  return (
    <Row
      title={placeLabel(zone)}
      {...level}
      onPress={() => navigate('Zone', { zoneId: zone.id })}
    />
  );
});
