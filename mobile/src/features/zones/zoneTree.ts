import { aisleLabel, shelfLabel, type Zone } from '@mbi/domain';

/** A row of the tree: one zone, or a heading over the several that share a name or an aisle. */
export interface TreeRow {
  key: string;
  title: string;
  depth: number;
  zones: readonly Zone[];
  /** Only a heading has it. */
  expanded?: boolean;
}

const partsOf = ({ name, aisle, shelf }: Zone): string[] =>
  [name, aisleLabel(aisle), shelfLabel(shelf)].filter(part => part !== null);

function groupedByPart(zones: readonly Zone[], depth: number): Zone[][] {
  const groups = new Map<string, Zone[]>();
  for (const zone of zones) {
    const part = partsOf(zone)[depth]?.toLowerCase() ?? zone.id;
    const group = groups.get(part);
    if (group) group.push(zone);
    else groups.set(part, [zone]);
  }
  return [...groups.values()];
}

/** Zone › aisle › shelf, from sorted zones. A line without siblings takes one row, not three. */
export function treeRows(
  zones: readonly Zone[],
  isExpanded: (key: string) => boolean,
  depth = 0,
): TreeRow[] {
  return groupedByPart(zones, depth).flatMap((group): TreeRow[] => {
    const first = group[0]!;
    const parts = partsOf(first);
    if (group.length === 1) {
      const title = parts.slice(depth).join(' › ') || `Rest of ${parts.at(-1)}`;
      return [{ key: first.id, title, depth, zones: group }];
    }
    const key = parts
      .slice(0, depth + 1)
      .join('\t')
      .toLowerCase();
    const heading = { key, title: parts[depth]!, depth, zones: group, expanded: isExpanded(key) };
    return heading.expanded ? [heading, ...treeRows(group, isExpanded, depth + 1)] : [heading];
  });
}

/** A card of the tree: all the zones of one name, or a run of zones that share theirs with none. */
export interface TreeGroup {
  key: string;
  /** Absent from a run of single zones. */
  name?: string;
  zones: Zone[];
}

export function treeGroups(zones: readonly Zone[]): TreeGroup[] {
  const groups: TreeGroup[] = [];
  for (const named of groupedByPart(zones, 0)) {
    const { id: key, name } = named[0]!;
    const last = groups.at(-1);
    if (named.length > 1) groups.push({ key, name, zones: named });
    else if (last && !last.name) last.zones.push(...named);
    else groups.push({ key, zones: named });
  }
  return groups;
}
