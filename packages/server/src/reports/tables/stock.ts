import type { ReportQuery, ViewOf } from '@mbi/domain/src/reports';

import { countInSlices } from '../../slices';
import { itemCells, numberCells, zoneCells } from '../cells';
import { endOf } from '../days';
import { groupLevels, sortLevels, sumByRow } from '../grouping';
import { indexesWhere } from '../rows';
import { select, type Selection, type Source } from '../scope';
import type { Table } from '../table';

type Query = ReportQuery<ViewOf<'stock'>>;

interface Stock extends Selection {
  /** By level. */
  quantities: Float64Array;
}

async function quantitiesAsOf({ ledger, company }: Source, day?: string): Promise<Float64Array> {
  if (!day) return new Float64Array(ledger.levels.quantity);
  const endMs = endOf(day, company.timeZone);
  const { level, delta, madeMs, length } = ledger.lines;
  const quantities = new Float64Array(ledger.levels.length);
  await countInSlices(length, line => {
    if (madeMs[line]! < endMs) quantities[level[line]!]! += delta[line]!;
  });
  return quantities;
}

async function stockedLevels(source: Source, { levels, quantities }: Stock): Promise<Int32Array> {
  return sortLevels(
    source,
    await indexesWhere(levels.length, level => levels[level] && quantities[level]),
  );
}

async function byLine(source: Source, stock: Stock): Promise<Table> {
  const { item, zone } = source.ledger.levels;
  const { byIndex } = source.catalogue.items;
  const cells = {
    ...itemCells(source.catalogue.items, level => byIndex[item[level]!]!),
    ...zoneCells(level => zone[level]!),
    ...numberCells({ quantity: stock.quantities }),
  };
  return { rows: await stockedLevels(source, stock), cells };
}

/** For the whole company, an item in use is listed even when there is none of it. */
async function byItem(source: Source, stock: Stock, query: Query): Promise<Table> {
  const listsEmpty = !query.branchId && !query.zoneId;
  const grouping = await groupLevels(source, stock, 'item');
  const quantity = await sumByRow(grouping, stock.quantities);
  const rows = await indexesWhere(grouping.count, row => {
    const { index, state } = source.catalogue.items.inOrder[row]!;
    return quantity[row] || (listsEmpty && state === 'inUse' && stock.items[index]);
  });
  return { rows, cells: { ...grouping.cells, ...numberCells({ quantity }) } };
}

async function byPlace(source: Source, stock: Stock, by: 'zone' | 'branch'): Promise<Table> {
  const grouping = await groupLevels(source, stock, by);
  const { item } = source.ledger.levels;
  const levels = await stockedLevels(source, stock);
  const items = new Int32Array(grouping.count);
  const lastCounted = new Int32Array(grouping.count).fill(-1);
  await countInSlices(levels.length, at => {
    const level = levels[at]!;
    const row = grouping.rowOfLevel[level]!;
    if (lastCounted[row] !== item[level]) items[row]!++;
    lastCounted[row] = item[level]!;
  });
  const quantity = await sumByRow(grouping, stock.quantities);
  const rows = await indexesWhere(grouping.count, row => items[row]);
  return { rows, cells: { ...grouping.cells, ...numberCells({ items, quantity }) } };
}

export async function stockTable(source: Source, query: Query): Promise<Table> {
  const quantities = await quantitiesAsOf(source, query.asOf);
  const stock = { ...(await select(source, query)), quantities };
  if (query.by === 'line') return byLine(source, stock);
  return query.by === 'item' ? byItem(source, stock, query) : byPlace(source, stock, query.by);
}
