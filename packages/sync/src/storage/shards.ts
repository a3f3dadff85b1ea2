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

/** Adds to the end of a list whose shards are numbered in order. */
export function appended<T>(shards: Shards<T>, added: readonly T[], perShard = 50): Shards<T> {
  if (added.length === 0) return shards;
  const next = { ...shards };
  let number = Number(Object.keys(shards).pop() ?? 0);
  for (const value of added) {
    if ((next[number]?.length ?? 0) >= perShard) number++;
    next[number] = [...(next[number] ?? []), value];
  }
  return next;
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

/** Edits many values by id, copying each touched shard once. Values keep their places. */
export class ShardEditor<T> {
  private readonly opened = new Map<number, T[]>();
  private readonly addedPositions = new Map<string, number>();

  /** `positionOf` finds an id in one of `shards`, or gives -1. */
  constructor(
    private readonly shards: Shards<T>,
    private readonly positionOf: (values: readonly T[], id: string) => number,
  ) {}

  /** `change` gets the value that has the id, if any. Its answer, if any, replaces or adds one. */
  edit(number: number, id: string, change: (held: T | undefined) => T | undefined): void {
    const held = this.shards[number];
    let values = this.opened.get(number);
    const position = this.addedPositions.get(id) ?? (held ? this.positionOf(held, id) : -1);
    const value = change(position < 0 ? undefined : (values ?? held)![position]);
    if (value === undefined) return;
    if (!values) this.opened.set(number, (values = held?.slice() ?? []));
    if (position >= 0) values[position] = value;
    else this.addedPositions.set(id, values.push(value) - 1);
  }

  result(): Shards<T> {
    if (this.opened.size === 0) return this.shards;
    const next = { ...this.shards };
    this.opened.forEach((values, number) => (next[number] = values));
    return next;
  }
}
