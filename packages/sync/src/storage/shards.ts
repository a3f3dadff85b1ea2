/** A list split into numbered parts, so that a change copies and stores one part only. */
export type Shards<T> = Readonly<Record<number, readonly T[]>>;

/** Uses both ends of a UUID, since some kinds vary at one end only. `count` is a power of two. */
export function shardOfId(id: string, count: number): number {
  return (parseInt(id.slice(0, 4), 16) + parseInt(id.slice(-4), 16)) % count;
}

/** In order of shard number. */
export function allOf<T>(shards: Shards<T>): T[] {
  return ([] as T[]).concat(...Object.values(shards));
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

/** A few edits find their values sooner by looking along the shard than by indexing it. */
const EDITS_BEFORE_INDEXING = 8;

interface OpenShard<T> {
  values: T[];
  edits: number;
  positions?: Map<string, number>;
}

/** Edits many values by id, copying each touched shard once. Values keep their places. */
export class ShardEditor<T> {
  private readonly opened = new Map<number, OpenShard<T>>();

  constructor(
    private readonly shards: Shards<T>,
    private readonly idOf: (value: T) => string,
  ) {}

  /** `change` gets the value that has the id, if any. Its answer, if any, replaces or adds one. */
  edit(number: number, id: string, change: (held: T | undefined) => T | undefined): void {
    const shard = this.open(number);
    const { values, positions } = shard;
    const found = positions
      ? (positions.get(id) ?? -1)
      : values.findIndex(value => this.idOf(value) === id);
    const value = change(found < 0 ? undefined : values[found]);
    if (value === undefined) return;
    if (found >= 0) values[found] = value;
    else {
      positions?.set(id, values.length);
      values.push(value);
    }
  }

  result(): Shards<T> {
    if (this.opened.size === 0) return this.shards;
    const next = { ...this.shards };
    for (const [number, { values }] of this.opened) next[number] = values;
    return next;
  }

  private open(number: number): OpenShard<T> {
    let shard = this.opened.get(number);
    if (!shard) {
      shard = { values: this.shards[number]?.slice() ?? [], edits: 0, positions: undefined };
      this.opened.set(number, shard);
    }
    if (shard.edits++ === EDITS_BEFORE_INDEXING) {
      shard.positions = new Map(shard.values.map((value, at) => [this.idOf(value), at]));
    }
    return shard;
  }
}
