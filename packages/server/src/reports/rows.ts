import { countInSlices } from '../slices';

// Reports make no object for each of their rows, lines or levels. They work on lists of indexes.

/** The indexes below `count` that pass the test. */
export async function indexesWhere(
  count: number,
  passes: (index: number) => unknown,
): Promise<Int32Array> {
  const found = new Int32Array(count);
  let length = 0;
  await countInSlices(count, index => {
    if (passes(index)) found[length++] = index;
  });
  return found.subarray(0, length);
}

/** A stable counting sort, by ranks from 0 to below `rankCount`. */
export async function sortByRank(
  indexes: Int32Array,
  rankCount: number,
  rankOf: (index: number) => number,
): Promise<Int32Array> {
  const ranks = new Int32Array(indexes.length);
  const starts = new Int32Array(rankCount + 1);
  await countInSlices(indexes.length, at => starts[(ranks[at] = rankOf(indexes[at]!)) + 1]!++);
  for (let rank = 1; rank < rankCount; rank++) starts[rank]! += starts[rank - 1]!;
  const inOrder = new Int32Array(indexes.length);
  await countInSlices(indexes.length, at => (inOrder[starts[ranks[at]!]!++] = indexes[at]!));
  return inOrder;
}

/** Where each run of neighbours that belong together starts, and then the list's length. */
export function runStarts(
  indexes: Int32Array,
  belongTogether: (a: number, b: number) => boolean,
): Promise<Int32Array> {
  const { length } = indexes;
  return indexesWhere(
    length + 1,
    at => at === 0 || at === length || !belongTogether(indexes[at - 1]!, indexes[at]!),
  );
}
