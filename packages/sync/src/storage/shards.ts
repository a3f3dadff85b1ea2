/** A list split into numbered parts, so that a change copies and stores one part only. */
export type Shards<T> = Readonly<Record<number, readonly T[]>>;

/** Uses both ends of a UUID, since some kinds vary at one end only. `count` is a power of two. */
export function shardOfId(id: string, count: number): number {
  return (parseInt(id.slice(0, 4), 16) + parseInt(id.slice(-4), 16)) % count;
}

/** In order of shard number. */
export function allOf<T>(shards: Shards<T>): T[] {
  return Object.values(shards).flat();
}

/** Rewrites each shard, keeping the identity of whatever did not change. Empty shards go. */
export function mapShards<T>(shards: Shards<T>, change: (value: T) => T | null): Shards<T> {
  const next: Record<number, readonly T[]> = {};
  let hasChanged = false;
  for (const [number, values] of Object.entries(shards)) {
    const changed = values.map(change);
    const isSame = changed.every((value, index) => value === values[index]);
    const kept = isSame ? values : changed.filter(value => value !== null);
    if (kept.length > 0) next[Number(number)] = kept;
    hasChanged ||= !isSame;
  }
  return hasChanged ? next : shards;
}

/** Edits many values by id, copying each touched shard once. */
export class ShardEditor<T> {
  private readonly opened = new Map<number, Map<string, T>>();

  constructor(
    private readonly shards: Shards<T>,
    private readonly idOf: (value: T) => string,
  ) {}

  shard(number: number): Map<string, T> {
    let values = this.opened.get(number);
    if (!values) {
      values = new Map(this.shards[number]?.map(value => [this.idOf(value), value]));
      this.opened.set(number, values);
    }
    return values;
  }

  result(): Shards<T> {
    if (this.opened.size === 0) return this.shards;
    const next = { ...this.shards };
    for (const [number, values] of this.opened) next[number] = [...values.values()];
    return next;
  }
}
