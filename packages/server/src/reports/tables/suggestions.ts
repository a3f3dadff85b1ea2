import { MAX_QUANTITY } from '@mbi/domain';
import {
  type Holding,
  rebalance,
  type Rebalancing,
  type ReportQuery,
  shortageOf,
  targetStock,
} from '@mbi/domain/src/reports';

import { eachInSlices } from '../../slices';
import { Groups } from '../groups';
import type { LedgerColumns } from '../mirror/ledger';
import type { BranchNode, ItemNode, Level, ZoneNode } from '../mirror/records';
import type { Source } from '../scope';
import { type Entry, sorted, type Table } from '../table';
import { outlookOf, type Position } from './demand';
import { pathOf } from './transfers';

interface Stocked extends Holding {
  position: Position;
  /** Where new stock would go. */
  zone: ZoneNode | undefined;
}

const isOpen = ({ record }: BranchNode | ZoneNode): boolean =>
  !record.archived && !record.deletedAt;

function holdingOf(position: Position, { lastMovedMs }: LedgerColumns): Stocked {
  const { quantity, figures, unitsSold } = position.cells;
  const branch = position.branch!;
  const [usual] = position.levels
    .filter(level => isOpen(level.zone))
    .sort((a, b) => lastMovedMs[b.index]! - lastMovedMs[a.index]!);
  const zone = usual?.zone ?? branch.zones.find(isOpen);
  const onlyStores = branch.record.kind === 'warehouse' && unitsSold === 0;
  return { position, zone, quantity, figures, onlyStores, canReceive: isOpen(branch) && !!zone };
}

/** A transfer leaves one zone, so what a branch gives is taken from its fullest zones in turn. */
function transfersOf(
  { from, to, quantity: wanted }: Rebalancing<Stocked>,
  taken: Map<Level, number>,
  { ledger, company }: Source,
): Entry[] {
  const leftIn = (level: Level): number =>
    ledger.quantities[level.index]! - (taken.get(level) ?? 0);
  const entries: Entry[] = [];
  let needed = Math.min(wanted, MAX_QUANTITY - to.quantity);
  for (const level of from.position.levels.toSorted((a, b) => leftIn(b) - leftIn(a))) {
    const quantity = Math.min(needed, leftIn(level));
    if (quantity <= 0) break;
    const cells = {
      fromZoneId: level.zone.record.id,
      toZoneId: to.zone!.record.id,
      from: pathOf(level.zone),
      to: pathOf(to.zone!),
      available: ledger.quantities[level.index],
      held: to.quantity,
      daysOfCover: to.figures!.daysOfCover,
      target: targetStock(to.figures!, company.leadTimeDays),
      quantity,
    };
    entries.push({ item: level.item, cells });
    taken.set(level, (taken.get(level) ?? 0) + quantity);
    needed -= quantity;
  }
  return entries;
}

export async function suggestionsTable(source: Source, query: ReportQuery): Promise<Table> {
  const { leadTimeDays } = source.company;
  const { positions, ...notes } = await outlookOf(source, { ...query, branchId: undefined }, true);
  const shortItems = new Groups<ItemNode, Position[]>(() => []);
  await eachInSlices(positions, ({ item, cells }) => {
    if (!item.archived && shortageOf(cells.quantity, cells.figures)) shortItems.of(item);
  });
  await eachInSlices(positions, position => shortItems.get(position.item)?.push(position));

  const isChosen = ({ position }: Stocked): boolean =>
    !query.branchId || position.branch?.record.id === query.branchId;
  const taken = new Map<Level, number>();
  const entries: Entry[] = [];
  await eachInSlices([...shortItems.values()], ofOneItem => {
    for (const move of rebalance(
      ofOneItem.map(position => holdingOf(position, source.ledger)),
      leadTimeDays,
    )) {
      const transfers = transfersOf(move, taken, source);
      if (isChosen(move.from) || isChosen(move.to)) entries.push(...transfers);
    }
  });
  return { ...notes, entries: await sorted(entries, { sort: 'daysOfCover', order: 'asc' }) };
}
