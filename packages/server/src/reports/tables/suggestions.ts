import { groupBy, MAX_QUANTITY, ownShelf } from '@mbi/domain';
import {
  type Holding,
  rebalance,
  type Rebalancing,
  type ReportQuery,
  shortageIn,
  targetOf,
} from '@mbi/domain/src/reports';

import { levelOf } from '../../database/rows';
import type { LevelRow } from '../../database/tables';
import type { Row } from '../cells';
import { isInUse } from '../directory';
import { IS_IN_USE } from '../items';
import { sortedBy } from '../order';
import type { Source } from '../source';
import type { Table } from '../table';
import { type Position, readPositions } from './demand';

type BranchHolding = Holding & Required<Pick<Position, 'itemId' | 'branchId'>>;
type Move = Rebalancing<BranchHolding>;

/** A transfer leaves one zone, so what a branch gives is taken from its fullest zones in turn. */
function takeFromZones(
  { from, to, quantity }: Move,
  levels: LevelRow[],
  taken: Map<LevelRow, number>,
): [from: LevelRow, quantity: number][] {
  const leftIn = (level: LevelRow): number => level.quantity - (taken.get(level) ?? 0);
  const inBranch = levels.filter(level => level.branchId === from.branchId);
  const parts: [LevelRow, number][] = [];
  let needed = Math.min(quantity, MAX_QUANTITY - to.quantity);
  for (const level of sortedBy(inBranch, leftIn, 'desc')) {
    const units = Math.min(needed, leftIn(level));
    if (units <= 0) break;
    parts.push([level, units]);
    taken.set(level, (taken.get(level) ?? 0) + units);
    needed -= units;
  }
  return parts;
}

export async function suggestionsTable(source: Source, query: ReportQuery): Promise<Table> {
  const { database, tx, company, directory } = source;
  const { branchId: chosenId, ...filters } = query;
  const { notes, positions } = await readPositions(source, filters, 'branch', { among: IS_IN_USE });
  const shortIds = new Set(positions.filter(shortageIn).map(({ itemId }) => itemId));
  const levelRows = await database.findRows(tx, {
    table: 'stockLevels',
    companyId: company.id,
    by: ['itemId'],
    keys: Array.from(shortIds, id => [id]),
  });
  const levelsByItem = groupBy(
    sortedBy(levelRows, ({ zoneId }) => directory.zones.get(zoneId)!.rank),
    level => level.itemId,
  );
  const zonesByBranch = groupBy(
    [...directory.zones.values()].filter(isInUse),
    zone => zone.branchId,
  );

  const holdingOf = ({
    itemId,
    branchId = '',
    quantity,
    minimum,
    figures,
    unitsSold,
  }: Position): BranchHolding => {
    const branch = directory.branches.get(branchId)!;
    const onlyStores = branch.kind === 'warehouse' && unitsSold === 0;
    const canReceive = isInUse(branch) && zonesByBranch.has(branchId);
    return { itemId, branchId, quantity, minimum, figures, onlyStores, canReceive };
  };
  /** With no shelf of the item's own and several zones, the person who confirms has to choose. */
  const shelfIn = (branchId: string, levels: LevelRow[]): string | undefined => {
    const [first, second] = zonesByBranch.get(branchId)!;
    return second
      ? ownShelf(
          { zone: id => directory.zones.get(id) },
          levels.filter(level => level.branchId === branchId).map(levelOf),
          branchId,
        )?.zoneId
      : first!.id;
  };
  const taken = new Map<LevelRow, number>();
  const rowsOf = (move: Move): Row[] => {
    const { itemId, branchId: toBranchId, quantity: held, figures } = move.to;
    const levels = levelsByItem.get(itemId)!;
    const toZoneId = shelfIn(toBranchId, levels);
    const parts = takeFromZones(move, levels, taken);
    if (chosenId && chosenId !== move.from.branchId && chosenId !== toBranchId) return [];
    return parts.map(([{ zoneId, quantity: available }, quantity]) => ({
      itemId,
      fromZoneId: zoneId,
      fromId: zoneId,
      toBranchId,
      toZoneId,
      toId: toZoneId ?? toBranchId,
      available,
      held,
      quantity,
      daysOfCover: figures?.daysOfCover,
      target: targetOf(move.to, company.leadTimeDays),
    }));
  };

  const holdings = sortedBy(
    positions.filter(({ itemId }) => shortIds.has(itemId)).map(holdingOf),
    ({ branchId }) => directory.branches.get(branchId)!.rank,
  );
  const rows = [...groupBy(holdings, ({ itemId }) => itemId).values()]
    .flatMap(branches => rebalance(branches, company.leadTimeDays))
    .flatMap(rowsOf);
  return { ...notes, rows, usualSort: ['daysOfCover', 'asc'] };
}
