import { formatQuantity, placeLabel, searchZones, type Zone } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';
import { memo, type ReactNode, useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Row, type Section, section } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { useToday } from '../activity/times';
import { countOf, joinDetails } from '../records/wording';
import { describeLastCount, isCountedToday } from './lastCount';
import { type TreeGroup, treeGroups, type TreeRow, treeRows } from './zoneTree';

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
  const { groups, matches, archived } = useMemo(() => {
    const found = searchZones(zones, query);
    const live = found.filter(zone => !zone.archived);
    const isExpanded = (key: string): boolean =>
      Object.hasOwn(toggled, key) ? toggled[key]! : startsUnfolded;
    return {
      groups: (isSearching ? [] : treeGroups(live)).map(group => ({
        ...group,
        rows: treeRows(group.zones, isExpanded, group.name ? 1 : 0),
      })),
      matches: isSearching ? live.map(rowOf) : [],
      archived: found.filter(zone => zone.archived).map(rowOf),
    };
  }, [zones, query, isSearching, toggled, startsUnfolded]);
  const today = useToday();
  const headers = useCompany(
    view => groups.map(group => headerOf(view, group, today)),
    shallowEqual,
  );

  const rows = {
    keyOf: (row: TreeRow) => row.key,
    renderRow: (row: TreeRow) => <ZoneTreeRow row={row} today={today} onToggle={toggle} />,
  };
  const placeholder = isSearching ? `No zone in use matches “${query}”.` : undefined;
  return [
    ...groups.map(({ key, rows: data }, at) =>
      section({ key, header: headers[at], data, ...rows }),
    ),
    section({ key: 'matches', placeholder, data: matches, ...rows }),
    section({ key: 'archived', header: 'Archived zones', data: archived, ...rows }),
  ];
}

const unitsIn = (view: CompanyView, zones: readonly Zone[]): number =>
  zones.reduce((sum, zone) => sum + view.unitsInZone(zone.id), 0);

/** "2 of 29 counted today", once a count of these zones has begun. */
function progressOf(zones: readonly Zone[], today: number): string | undefined {
  const counted = zones.filter(zone => isCountedToday(zone, today)).length;
  if (counted === 0) return undefined;
  return `${formatQuantity(counted)} of ${formatQuantity(zones.length)} counted today`;
}

function headerOf(
  view: CompanyView,
  { name, zones }: TreeGroup,
  today: number,
): string | undefined {
  return name && joinDetails(name, countOf(unitsIn(view, zones), 'unit'), progressOf(zones, today));
}

interface RowProps {
  row: TreeRow;
  today: number;
  onToggle(row: TreeRow): void;
}

const ZoneTreeRow = memo(({ row, today, onToggle }: RowProps): ReactNode => {
  const { title, depth, zones, expanded } = row;
  const navigate = useNavigate();
  const isHeading = expanded !== undefined;
  const shown = useCompany(
    view => ({
      detail: isHeading
        ? progressOf(expanded ? [] : zones, today)
        : describeLastCount(view, zones[0]!, today),
      quantity: unitsIn(view, zones),
      pending: zones.some(zone => view.isZonePending(zone.id)),
    }),
    shallowEqual,
  );
  return (
    <Row
      title={title}
      indent={Math.max(0, depth - 1)}
      strong={isHeading}
      expanded={expanded}
      onPress={isHeading ? () => onToggle(row) : () => navigate('Zone', { zoneId: row.key })}
      {...shown}
    />
  );
});
