import { placeLabel, searchZones, type Zone } from '@mbi/domain';
import { memo, type ReactNode, useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Row, type Section, section } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { countOf } from '../records/wording';
import { type TreeRow, treeRows } from './zoneTree';

/** A larger branch opens with its headings folded, so that its outline fits a screen. */
const UNFOLDED_UP_TO = 30;

const rowOf = (zone: Zone): TreeRow => ({
  key: zone.id,
  title: placeLabel(zone),
  depth: 0,
  zones: [zone],
});

/** A branch's zones as a tree with totals, or as a flat list while they are searched. */
export function useZoneTreeSections(zones: readonly Zone[], query: string): Section[] {
  const [startsUnfolded] = useState(zones.length <= UNFOLDED_UP_TO);
  const [toggled, setToggled] = useState<Readonly<Record<string, boolean>>>({});
  const toggle = useCallback(
    ({ key, expanded }: TreeRow) => setToggled(held => ({ ...held, [key]: !expanded })),
    [],
  );
  const isSearching = query.trim() !== '';
  const { inUse, archived } = useMemo(() => {
    const found = searchZones(zones, query);
    const live = found.filter(zone => !zone.archived);
    const isExpanded = (key: string): boolean =>
      Object.hasOwn(toggled, key) ? toggled[key]! : startsUnfolded;
    return {
      inUse: isSearching ? live.map(rowOf) : treeRows(live, isExpanded),
      archived: found.filter(zone => zone.archived).map(rowOf),
    };
  }, [zones, query, isSearching, toggled, startsUnfolded]);

  const rows = {
    keyOf: (row: TreeRow) => row.key,
    renderRow: (row: TreeRow) => <ZoneTreeRow row={row} onToggle={toggle} />,
  };
  const placeholder = isSearching ? `No zone in use matches “${query}”.` : undefined;
  return [
    section({ key: 'zones', placeholder, data: inUse, ...rows }),
    section({ key: 'archived', header: 'Archived zones', data: archived, ...rows }),
  ];
}

interface RowProps {
  row: TreeRow;
  onToggle(row: TreeRow): void;
}

const ZoneTreeRow = memo(({ row, onToggle }: RowProps): ReactNode => {
  const { title, depth, zones, expanded } = row;
  const navigate = useNavigate();
  const isHeading = expanded !== undefined;
  const stock = useCompany(
    view => ({
      quantity: zones.reduce((sum, zone) => sum + view.unitsInZone(zone.id), 0),
      pending: zones.some(zone => view.isZonePending(zone.id)),
    }),
    shallowEqual,
  );
  return (
    <Row
      title={title}
      detail={expanded === false ? countOf(zones.length, 'place') : null}
      indent={depth}
      strong={isHeading}
      expanded={expanded}
      onPress={isHeading ? () => onToggle(row) : () => navigate('Zone', { zoneId: row.key })}
      {...stock}
    />
  );
});
