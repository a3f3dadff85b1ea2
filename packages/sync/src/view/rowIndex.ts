import { ITEM_SHARDS } from '../company/companyState';
import { idOfRow, type ItemRow } from '../company/itemRow';
import type { Shards } from '../storage/shards';

/** A row's shard and its position there, as one number. */
export type RowAddress = number;

const addressOf = (shard: number, position: number): RowAddress => position * ITEM_SHARDS + shard;

export const rowAt = (shards: Shards<ItemRow>, address: RowAddress): ItemRow =>
  shards[address % ITEM_SHARDS]![Math.floor(address / ITEM_SHARDS)]!;

/** Something derived from the item rows, kept true one changed row at a time. */
export interface RowIndex {
  update(address: RowAddress, before: ItemRow | undefined, after: ItemRow): void;
}

/** Few, since a tap may have to wait for a step. A step takes at least one whole shard. */
const ROWS_PER_STEP = 150;
const ROWS_BEFORE_A_SCAN = 500;
/** Taking a row in costs about as much as passing this many that are unchanged. */
const ROWS_PASSED_PER_UPDATE = 50;
/** This many scans cost about as much as building an index. */
const MOST_SCANS = 16;

/** Returns its work, counted in rows taken in. */
function applyDifference(
  index: RowIndex,
  shard: number,
  was: readonly ItemRow[],
  is: readonly ItemRow[],
): number {
  let changedRows = 0;
  // A shard keeps its rows in place and only grows, so rows pair up by position.
  for (let position = 0; position < is.length; position++) {
    if (was[position] === is[position]) continue;
    index.update(addressOf(shard, position), was[position], is[position]!);
    changedRows++;
  }
  return changedRows + is.length / ROWS_PASSED_PER_UPDATE;
}

function hasSameRowsInPlace(was: readonly ItemRow[], is: readonly ItemRow[]): boolean {
  return (
    was.length <= is.length &&
    was.every((row, position) => row === is[position] || idOfRow(row) === idOfRow(is[position]!))
  );
}

/** Builds an index a step at a time, and later reads only the shards that changed. */
export class LazyIndex<Index extends RowIndex> {
  private index: Index;
  private indexed: Record<string, readonly ItemRow[]> = {};
  private headingFor: Shards<ItemRow> | undefined;
  /** The shards of `headingFor` that are not indexed yet. */
  private numbersLeft: number[] = [];
  private scans = 0;
  private scanned: { clue: string; index: Index } | undefined;

  constructor(private readonly create: () => Index) {
    this.index = create();
  }

  /** An index of at least the rows that contain `clue`. It scans for them rather than wait. */
  covering(shards: Shards<ItemRow>, clue: string): Index {
    if (this.advance(shards, this.scans < MOST_SCANS ? ROWS_BEFORE_A_SCAN : Infinity))
      return this.index;
    if (this.scanned?.clue !== clue) this.scanned = { clue, index: this.scan(shards, clue) };
    return this.scanned.index;
  }

  /** Takes in about `rowBudget` rows. True once the index is up to date. */
  advance(shards: Shards<ItemRow>, rowBudget = ROWS_PER_STEP): boolean {
    if (shards !== this.headingFor) this.headFor(shards);
    for (let rowsLeft = rowBudget; this.numbersLeft.length > 0;) {
      if (rowsLeft <= 0) return false;
      const number = this.numbersLeft.pop()!;
      const rows = shards[number]!;
      rowsLeft -= applyDifference(this.index, number, this.indexed[number] ?? [], rows);
      this.indexed[number] = rows;
    }
    this.scans = 0;
    return true;
  }

  private scan(shards: Shards<ItemRow>, clue: string): Index {
    this.scans++;
    const index = this.create();
    for (const [shard, rows] of Object.entries(shards)) {
      for (let position = 0; position < rows.length; position++) {
        const row = rows[position]!;
        if (row.includes(clue)) index.update(addressOf(Number(shard), position), undefined, row);
      }
    }
    return index;
  }

  private headFor(shards: Shards<ItemRow>): void {
    if (!this.isExtendedBy(shards)) {
      this.index = this.create();
      this.indexed = {};
    }
    this.headingFor = shards;
    this.scanned = undefined;
    this.numbersLeft = Object.keys(shards)
      .map(Number)
      .filter(number => shards[number] !== this.indexed[number]);
  }

  /** False after a reset or a removal, which replace the rows. */
  private isExtendedBy(shards: Shards<ItemRow>): boolean {
    for (const number in this.indexed) {
      const [was = [], is = []] = [this.indexed[number], shards[Number(number)]];
      if (was !== is && !hasSameRowsInPlace(was, is)) return false;
    }
    return true;
  }
}
