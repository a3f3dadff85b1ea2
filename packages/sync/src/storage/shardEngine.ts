import type { KeyValueStorage } from '../ports';

type Fields = Record<string, unknown>;

interface Write {
  entries: Record<string, string>;
  unlistedKeys: string[];
}

function addChangedShards(write: Write, field: string, was: Fields, is: Fields): void {
  const goneShards = Object.keys(was).filter(shard => !(shard in is));
  let isListChanged = goneShards.length > 0;
  for (const shard in is) {
    if (is[shard] === was[shard]) continue;
    write.entries[`${field}/${shard}`] = JSON.stringify(is[shard]);
    isListChanged ||= !(shard in was);
  }
  if (isListChanged) write.entries[field] = JSON.stringify(Object.keys(is));
  write.unlistedKeys.push(...goneShards.map(shard => `${field}/${shard}`));
}

/**
 * Stores each field of a state under its own key. A sharded field's key lists its shards, and each
 * is under "field/number". A write holds only what changed identity, and is all or nothing.
 */
export class ShardEngine {
  private written: Fields = {};
  /** Shards that are stored but no longer listed. They are never read, only removed. */
  private unlistedKeys = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly shardedFields: readonly string[],
  ) {}

  async read(): Promise<Fields> {
    const texts = await this.storage.getMany(await this.storage.getAllKeys());
    this.unlistedKeys = new Set(Object.keys(texts));
    const parse = (key: string): unknown => {
      this.unlistedKeys.delete(key);
      return JSON.parse(texts[key] ?? '');
    };
    const state: Fields = {};
    for (const field of Object.keys(texts).filter(key => !key.includes('/'))) {
      state[field] = parse(field);
      if (!this.shardedFields.includes(field)) continue;
      const shards = (state[field] as string[]).map(shard => [shard, parse(`${field}/${shard}`)]);
      state[field] = Object.fromEntries(shards);
    }
    this.written = state;
    return state;
  }

  async write(state: Fields): Promise<void> {
    const next = { ...state };
    const write: Write = { entries: {}, unlistedKeys: [] };
    for (const [field, value] of Object.entries(next)) {
      const previous = this.written[field];
      if (value === previous) continue;
      if (this.shardedFields.includes(field)) {
        addChangedShards(write, field, (previous ?? {}) as Fields, value as Fields);
      } else write.entries[field] = JSON.stringify(value);
    }
    if (Object.keys(write.entries).length > 0) await this.storage.setMany(write.entries);
    this.written = next;
    for (const key in write.entries) this.unlistedKeys.delete(key);
    for (const key of write.unlistedKeys) this.unlistedKeys.add(key);
    if (this.unlistedKeys.size === 0) return;
    // The change is already stored, so a failure here is left to the next write.
    await this.storage.removeMany([...this.unlistedKeys]).then(
      () => this.unlistedKeys.clear(),
      () => {},
    );
  }
}
