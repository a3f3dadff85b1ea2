import type { Shards } from './shards';

type Change = readonly [position: number, value: unknown];

/** Shards as they were last stored whole, and the values of each that have changed since. */
export interface PatchedShards {
  bases: Shards<unknown>;
  patches: Shards<Change>;
}

/** Undefined when the shard is better stored whole. */
function patchBetween(base: readonly unknown[], shard: readonly unknown[]): Change[] | undefined {
  if (shard.length < base.length) return undefined;
  // A patch is stored again as it grows. At this length, that and storing the shard cost the least.
  const longest = Math.sqrt(2 * base.length);
  const patch: Change[] = [];
  for (let position = 0; position < shard.length; position++) {
    if (shard[position] === base[position]) continue;
    if (patch.push([position, shard[position]]) > longest) return undefined;
  }
  return patch;
}

/** How to store `is`, given that `stored` holds `was`. What need not be written keeps its identity. */
export function splitShards(
  stored: PatchedShards,
  was: Shards<unknown>,
  is: Shards<unknown>,
): PatchedShards {
  if (is === was) return stored;
  const bases: Record<number, readonly unknown[]> = {};
  const patches: Record<number, readonly Change[]> = {};
  for (const number in is) {
    const [base, shard] = [stored.bases[number], is[number]!];
    const isSame = shard === was[number];
    const patch = isSame ? stored.patches[number] : base && patchBetween(base, shard);
    bases[number] = base && (isSame || patch) ? base : shard;
    if (patch) patches[number] = patch;
  }
  return { bases, patches };
}

export function joinShards({ bases, patches }: PatchedShards): Shards<unknown> {
  const shards = { ...bases };
  for (const number in patches) {
    const shard = bases[number]!.slice();
    for (const [position, value] of patches[number]!) shard[position] = value;
    shards[number] = shard;
  }
  return shards;
}
