import { formatQuantity, placeLabel, type Zone } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';
import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Row, type Section, section } from '@/components';
import { useView } from '@/hooks';
import { useGo } from '@/navigation';

import { countOf, dotted } from '../records/wording';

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
  return dotted(
    branch?.name,
    branch?.archived && 'Archived',
    zones.length > 1 && `${formatQuantity(units)} in ${countOf(zones.length, 'zone')}`,
  );
}

/** Where an item is: a group for each branch, a row for each zone. */
export function useStockSections(itemId: string): Section[] {
  const zones = useView(view => zonesHolding(view, itemId), shallowEqual);
  const branchIds = [...new Set(zones.map(zone => zone.branchId))];
  const groups = branchIds.map(id => zones.filter(zone => zone.branchId === id));
  const headers = useView(view => groups.map(group => headerOf(view, itemId, group)), shallowEqual);
  return (groups.length > 0 ? groups : [[]]).map((data, index) =>
    section({
      key: branchIds[index] ?? 'nowhere',
      header: headers[index],
      placeholder: 'Not in stock in any zone.',
      data,
      keyOf: zone => zone.id,
      renderRow: zone => <LevelRow itemId={itemId} zone={zone} />,
    }),
  );
}

const LevelRow = memo((props: { itemId: string; zone: Zone }): ReactNode => {
  const { itemId, zone } = props;
  const go = useGo();
  const level = useView(
    view => ({
      quantity: view.quantity(itemId, zone.id),
      pending: view.isLevelPending(itemId, zone.id),
    }),
    shallowEqual,
  );
  return (
    <Row title={placeLabel(zone)} {...level} onPress={() => go('Zone', { zoneId: zone.id })} />
  );
});
