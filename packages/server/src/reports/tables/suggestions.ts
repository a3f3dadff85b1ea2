import { MAX_QUANTITY } from '@mbi/domain';
import {
  type Holding,
  rebalance,
  type Rebalancing,
  type ReportQuery,
  shortageOf,
  targetStock,
} from '@mbi/domain/src/reports';

import { countInSlices } from '../../slices';
import { type Cells, itemCells, pathOf } from '../cells';
import { groupHoldings, type Holdings } from '../grouping';
import type { Levels } from '../mirror/levels';
import type { BranchNode, ZoneNode } from '../mirror/records';
import { indexesWhere, runStarts } from '../rows';
import { select, type Source } from '../scope';
import type { Table } from '../table';
import { type Outlook, outlookOf } from './demand';

interface Stocked extends Holding {
  branch: BranchNode;
  levels: number[];
  /** Where new stock would go. */
  zone: ZoneNode | undefined;
}

interface Suggestion {
  /** What it leaves. */
  level: number;
  available: number;
  to: Stocked;
  quantity: number;
}

const isOpen = ({ record }: BranchNode | ZoneNode): boolean =>
  !record.archived && !record.deletedAt;

/** An item's rows are next to each other. */
function rowsOfItemIn(row: number, { count, itemIn }: Holdings): number[] {
  let first = row;
  while (first > 0 && itemIn(first - 1) === itemIn(row)) first--;
  const rows: number[] = [];
  for (let next = first; next < count && itemIn(next) === itemIn(row); next++) rows.push(next);
  return rows;
}

function stockedIn(row: number, holdings: Holdings, outlook: Outlook, all: Levels): Stocked {
  const branch = holdings.branchIn(row);
  const levels = [...holdings.levelsIn(row)];
  const [usual] = levels
    .filter(level => isOpen(all.zone[level]!))
    .sort((a, b) => all.lastMovedMs[b]! - all.lastMovedMs[a]!);
  const zone = usual === undefined ? branch.zones.find(isOpen) : all.zone[usual];
  return {
    branch,
    levels,
    zone,
    quantity: outlook.quantity[row]!,
    figures: outlook.figuresIn(row),
    onlyStores: branch.record.kind === 'warehouse' && outlook.unitsSold[row] === 0,
    canReceive: isOpen(branch) && !!zone,
  };
}

/** A transfer leaves one zone, so what a branch gives is taken from its fullest zones in turn. */
function transfersOf(
  { from, to, quantity: wanted }: Rebalancing<Stocked>,
  taken: Map<number, number>,
  all: Levels,
): Suggestion[] {
  const leftIn = (level: number): number => all.quantity[level]! - (taken.get(level) ?? 0);
  const suggestions: Suggestion[] = [];
  let needed = Math.min(wanted, MAX_QUANTITY - to.quantity);
  for (const level of from.levels.toSorted((a, b) => leftIn(b) - leftIn(a))) {
    const quantity = Math.min(needed, leftIn(level));
    if (quantity <= 0) break;
    suggestions.push({ level, available: all.quantity[level]!, to, quantity });
    taken.set(level, (taken.get(level) ?? 0) + quantity);
    needed -= quantity;
  }
  return suggestions;
}

function cellsOf({ catalogue, ledger, company }: Source, suggestions: Suggestion[]): Cells {
  const { item, zone } = ledger.levels;
  const at = (row: number): Suggestion => suggestions[row]!;
  return {
    ...itemCells(catalogue.items, row => catalogue.items.byIndex[item[at(row).level]!]!),
    fromZoneId: row => zone[at(row).level]!.record.id,
    toZoneId: row => at(row).to.zone!.record.id,
    from: row => pathOf(zone[at(row).level]!),
    to: row => pathOf(at(row).to.zone!),
    available: row => at(row).available,
    held: row => at(row).to.quantity,
    daysOfCover: row => at(row).to.figures!.daysOfCover,
    target: row => targetStock(at(row).to.figures!, company.leadTimeDays),
    quantity: row => at(row).quantity,
  };
}

export async function suggestionsTable(source: Source, query: ReportQuery): Promise<Table> {
  const { levels } = source.ledger;
  const holdings = await groupHoldings(source, await select(source, { search: query.search }));
  const { count, itemIn, branchIn } = holdings;
  const outlook = await outlookOf(source, query, holdings);
  const isShort = (row: number): boolean =>
    !!shortageOf(outlook.quantity[row]!, outlook.figuresIn(row)) && itemIn(row).state === 'inUse';
  const shortRows = await indexesWhere(count, isShort);
  const starts = await runStarts(shortRows, (a, b) => itemIn(a) === itemIn(b));

  const isChosen = ({ branch }: Stocked): boolean =>
    !query.branchId || branch.record.id === query.branchId;
  const suggestions: Suggestion[] = [];
  await countInSlices(starts.length - 1, run => {
    const stocked = rowsOfItemIn(shortRows[starts[run]!]!, holdings)
      .filter(row => !branchIn(row).record.deletedAt)
      .map(row => stockedIn(row, holdings, outlook, levels));
    const taken = new Map<number, number>();
    for (const move of rebalance(stocked, source.company.leadTimeDays)) {
      const transfers = transfersOf(move, taken, levels);
      if (isChosen(move.from) || isChosen(move.to)) suggestions.push(...transfers);
    }
  });
  return {
    ...outlook.notes,
    rows: Int32Array.from(suggestions.keys()),
    usualOrder: { sort: 'daysOfCover', order: 'asc' },
    cells: cellsOf(source, suggestions),
  };
}
