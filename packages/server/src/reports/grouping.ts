import { countInSlices } from '../slices';
import { branchCells, type Cells, itemCells, zoneCells } from './cells';
import type { ItemRecord } from './chunks/storedItems';
import type { BranchNode } from './mirror/records';
import { indexesWhere, runStarts, sortByRank } from './rows';
import type { Selection, Source } from './scope';

export const NO_ROW = -1;

/** The rows that a view can have, numbered in their default order. */
export interface Grouping {
  count: number;
  /** By level. One that is not selected has NO_ROW. */
  rowOfLevel: Int32Array;
  cells: Cells;
}

/** A row for every item, zone or branch. */
export async function groupLevels(
  { catalogue, ledger }: Source,
  selection: Selection,
  by: 'item' | 'zone' | 'branch',
): Promise<Grouping> {
  const { item, zone, length } = ledger.levels;
  const { inOrder, ranks } = catalogue.items;
  const { zones, branches } = catalogue;
  const { count, cells, rankOf } = {
    item: {
      count: inOrder.length,
      cells: itemCells(catalogue.items, row => inOrder[row]!),
      rankOf: (level: number) => ranks[item[level]!]!,
    },
    zone: {
      count: zones.length,
      cells: zoneCells(row => zones[row]!),
      rankOf: (level: number) => zone[level]!.rank,
    },
    branch: {
      count: branches.length,
      cells: branchCells(row => branches[row]!),
      rankOf: (level: number) => zone[level]!.branch.rank,
    },
  }[by];
  const rowOfLevel = new Int32Array(length);
  await countInSlices(
    length,
    level => (rowOfLevel[level] = selection.levels[level] ? rankOf(level) : NO_ROW),
  );
  return { count, cells, rowOfLevel };
}

/** Sorts levels by item, and then by zone. */
export async function sortLevels(
  { catalogue, ledger }: Source,
  levels: Int32Array,
): Promise<Int32Array> {
  const { item, zone } = ledger.levels;
  const { ranks } = catalogue.items;
  const byZone = await sortByRank(levels, catalogue.zones.length, level => zone[level]!.rank);
  return sortByRank(byZone, ranks.length, level => ranks[item[level]!]!);
}

export interface Holdings extends Grouping {
  itemIn(row: number): ItemRecord;
  branchIn(row: number): BranchNode;
  levelsIn(row: number): Int32Array;
}

/** A row for each item in each branch where it has had a movement. */
export async function groupHoldings(source: Source, selection: Selection): Promise<Holdings> {
  const { item, zone, length } = source.ledger.levels;
  const levels = await sortLevels(
    source,
    await indexesWhere(length, level => selection.levels[level]),
  );
  const starts = await runStarts(
    levels,
    (a, b) => item[a] === item[b] && zone[a]!.branch === zone[b]!.branch,
  );
  const count = starts.length - 1;
  const rowOfLevel = new Int32Array(length).fill(NO_ROW);
  await countInSlices(count, row => {
    for (let at = starts[row]!; at < starts[row + 1]!; at++) rowOfLevel[levels[at]!] = row;
  });
  const { byIndex } = source.catalogue.items;
  const itemIn = (row: number): ItemRecord => byIndex[item[levels[starts[row]!]!]!]!;
  const branchIn = (row: number): BranchNode => zone[levels[starts[row]!]!]!.branch;
  return {
    count,
    rowOfLevel,
    cells: { ...itemCells(source.catalogue.items, itemIn), ...branchCells(branchIn) },
    itemIn,
    branchIn,
    levelsIn: row => levels.subarray(starts[row], starts[row + 1]),
  };
}

/** For each row, the sum of its levels' values. */
export async function sumByRow(
  { count, rowOfLevel }: Grouping,
  values: ArrayLike<number>,
): Promise<Float64Array> {
  const sums = new Float64Array(count);
  await countInSlices(rowOfLevel.length, level => {
    if (rowOfLevel[level] !== NO_ROW) sums[rowOfLevel[level]!]! += values[level]!;
  });
  return sums;
}
