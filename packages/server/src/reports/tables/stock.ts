import type { ReportQuery, ViewOf } from '@mbi/domain/src/reports';

import { endOf } from '../days';
import { Groups } from '../groups';
import type { BranchNode, ItemNode, Level, ZoneNode } from '../mirror/records';
import { eachItem, type Source } from '../scope';
import type { Entry, Table } from '../table';

type Query = ReportQuery<ViewOf<'stock'>>;
type QuantityOf = (level: Level) => number;

async function quantitiesAsOf({ ledger, company }: Source, day?: string): Promise<QuantityOf> {
  if (!day) return level => ledger.quantities[level.index]!;
  const endMs = endOf(day, company.timeZone);
  const quantities = new Float64Array(ledger.levels.length);
  await ledger.each(({ level, delta, madeMs }) => {
    if (madeMs < endMs) quantities[level]! += delta;
  });
  return level => quantities[level.index]!;
}

async function byLine(source: Source, query: Query, quantityOf: QuantityOf): Promise<Entry[]> {
  const entries: Entry[] = [];
  await eachItem(source, query, (item, levels) => {
    for (const level of levels) {
      const quantity = quantityOf(level);
      if (quantity !== 0) entries.push({ item, subject: level.zone.cells, cells: { quantity } });
    }
  });
  return entries;
}

/** For the whole company, an item in use is listed even when there is none of it. */
async function byItem(source: Source, query: Query, quantityOf: QuantityOf): Promise<Entry[]> {
  const listsEmpty = !query.branchId && !query.zoneId;
  const entries: Entry[] = [];
  await eachItem(source, query, (item, levels) => {
    const quantity = levels.reduce((sum, level) => sum + quantityOf(level), 0);
    const inUse = !item.archived && !item.deleted;
    if (quantity !== 0 || (listsEmpty && inUse)) entries.push({ item, cells: { quantity } });
  });
  return entries;
}

async function byPlace(source: Source, query: Query, quantityOf: QuantityOf): Promise<Entry[]> {
  const places = new Groups((place: BranchNode | ZoneNode) => ({
    subject: place.cells,
    cells: { items: 0, quantity: 0 },
    lastCounted: undefined as ItemNode | undefined,
  }));
  await eachItem(source, query, (item, levels) => {
    for (const level of levels.filter(quantityOf)) {
      const entry = places.of(query.by === 'zone' ? level.zone : level.branch);
      entry.cells.quantity += quantityOf(level);
      if (entry.lastCounted !== item) entry.cells.items++;
      entry.lastCounted = item;
    }
  });
  return places.inOrderOf(source.catalogue.branches.flatMap(branch => [branch, ...branch.zones]));
}

const VIEWS = { line: byLine, item: byItem, zone: byPlace, branch: byPlace };

export async function stockTable(source: Source, query: Query): Promise<Table> {
  const quantityOf = await quantitiesAsOf(source, query.asOf);
  return { entries: await VIEWS[query.by](source, query, quantityOf) };
}
