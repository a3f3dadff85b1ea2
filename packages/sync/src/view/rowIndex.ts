import type { ItemRow } from '../company/companyState';
import type { Shards } from '../storage/shards';

/** Something derived from the item rows, kept true one changed row at a time. */
export interface RowIndex {
  update(before: ItemRow | undefined, after: ItemRow | undefined): void;
}

function applyDifference(index: RowIndex, was: readonly ItemRow[], is: readonly ItemRow[]): void {
  // A shard keeps its rows in place and only grows, so rows pair up by position.
  for (let position = 0; position < is.length; position++) {
    if (was[position] !== is[position]) index.update(was[position], is[position]);
  }
}

function hasSameRowsInPlace(was: readonly ItemRow[], is: readonly ItemRow[]): boolean {
  return was.every((row, position) => row === is[position] || row[0][0] === is[position]?.[0][0]);
}

/** Builds an index when it is first asked for, and later reads only the shards that changed. */
export class LazyIndex<Index extends RowIndex> {
  private index: Index;
  private indexed: Record<string, readonly ItemRow[]> = {};
  /** Compared with `indexed` once, and not again at each step towards it. */
  private headingFor: Shards<ItemRow> | undefined;
  private upToDateWith: Shards<ItemRow> | undefined;

  constructor(private readonly create: () => Index) {
    this.index = create();
  }

  of(shards: Shards<ItemRow>): Index {
    if (shards !== this.upToDateWith) this.advance(shards, Infinity);
    return this.index;
  }

  /** Takes in about `rowBudget` rows, and returns the index as far as it has got. */
  advance(shards: Shards<ItemRow>, rowBudget: number): { index: Index; isDone: boolean } {
    if (shards !== this.headingFor && !this.isExtendedBy(shards)) {
      this.index = this.create();
      this.indexed = {};
    }
    this.headingFor = shards;
    this.upToDateWith = undefined;
    let rowsLeft = rowBudget;
    for (const number in shards) {
      const rows = shards[number] ?? [];
      if (rows === this.indexed[number]) continue;
      if (rowsLeft <= 0) return { index: this.index, isDone: false };
      applyDifference(this.index, this.indexed[number] ?? [], rows);
      this.indexed[number] = rows;
      rowsLeft -= rows.length;
    }
    this.upToDateWith = shards;
    return { index: this.index, isDone: true };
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
