import type { KeyValueStorage } from '../ports';
import { joinShards, type PatchedShards, splitShards } from './shardPatches';
import type { Shards } from './shards';

type Fields = Record<string, unknown>;

export interface Layout<Field extends string = string> {
  shardedFields: readonly Field[];
  /** Those of them whose shards are long, and change a few values at a time. */
  patchedFields?: readonly Field[];
  /** Those of them whose values are lines of text. Their shards are stored as such, not as JSON. */
  lineFields?: readonly Field[];
}

export type StoredTexts = Record<string, string | null>;

interface Write {
  entries: Record<string, string>;
  unlistedKeys: string[];
}

const joinLines = (shard: unknown): string => (shard as string[]).join('\n');
const splitLines = (text: string): string[] => (text ? text.split('\n') : []);
const patchesOf = (field: string): string => `${field}+`;
const shardsOf = <T>(fields: Fields, field: string): Shards<T> =>
  (fields[field] ?? {}) as Shards<T>;
const patchedOf = (stored: Fields, field: string): PatchedShards => ({
  bases: shardsOf(stored, field),
  patches: shardsOf(stored, patchesOf(field)),
});

function addChangedShards(
  write: Write,
  field: string,
  { was, is }: { was: Fields | undefined; is: Fields },
  textOf: (shard: unknown) => string,
): void {
  const goneShards = Object.keys(was ?? {}).filter(shard => !(shard in is));
  let isListChanged = !was || goneShards.length > 0;
  for (const shard in is) {
    if (is[shard] === was?.[shard]) continue;
    write.entries[`${field}/${shard}`] = textOf(is[shard]);
    isListChanged ||= !was?.[shard];
  }
  if (isListChanged) write.entries[field] = JSON.stringify(Object.keys(is));
  write.unlistedKeys.push(...goneShards.map(shard => `${field}/${shard}`));
}

/**
 * Stores each field of a state under its own key. A sharded field's key lists its shards, and each
 * is under "field/number". Patches to them are a sharded field of their own, "field+".
 * A write holds only what changed identity, and is all or nothing.
 */
export class ShardEngine {
  private state: Fields = {};
  /** The state with its patches apart, as the storage holds it. */
  private stored: Fields = {};
  /** Shards that are stored but no longer listed. They are never read, only removed. */
  private unlistedKeys = new Set<string>();
  /** The keys of a former format, which are unlisted once the state is stored in this one. */
  private formerKeys: string[] = [];
  private readonly shardedFields: readonly string[];
  private readonly patchedFields: readonly string[];
  private readonly lineFields: readonly string[];

  constructor(
    private readonly storage: KeyValueStorage,
    { shardedFields, patchedFields = [], lineFields = [] }: Layout,
  ) {
    this.shardedFields = [...shardedFields, ...patchedFields.map(patchesOf)];
    this.patchedFields = patchedFields;
    this.lineFields = lineFields;
  }

  /** The state in `texts`, which is all that the storage holds. */
  read(texts: StoredTexts): Fields {
    this.unlistedKeys = new Set(Object.keys(texts));
    const parse = (key: string, isLines = false): unknown => {
      const text = texts[key];
      if (typeof text !== 'string') throw new Error(`The entry ${key} is missing`);
      this.unlistedKeys.delete(key);
      return isLines ? splitLines(text) : JSON.parse(text);
    };
    const stored: Fields = {};
    for (const field of Object.keys(texts).filter(key => !key.includes('/'))) {
      stored[field] = parse(field);
      if (!this.shardedFields.includes(field)) continue;
      const isLines = this.lineFields.includes(field);
      stored[field] = Object.fromEntries(
        (stored[field] as string[]).map(shard => [shard, parse(`${field}/${shard}`, isLines)]),
      );
    }
    const state = { ...stored };
    for (const field of this.patchedFields) {
      state[field] = joinShards(patchedOf(stored, field));
      delete state[patchesOf(field)];
    }
    [this.state, this.stored] = [state, stored];
    return state;
  }

  /** In place of `read`, when `texts` is in a former format: the next write replaces all of it. */
  supersede(texts: StoredTexts): void {
    this.formerKeys = Object.keys(texts);
  }

  async write(state: Fields): Promise<void> {
    const next = { ...state };
    const stored = this.withPatchesApart(next);
    const write: Write = { entries: {}, unlistedKeys: [...this.formerKeys] };
    for (const [field, value] of Object.entries(stored)) {
      if (value === this.stored[field]) continue;
      if (this.shardedFields.includes(field)) {
        const shards = { was: this.stored[field] as Fields | undefined, is: value as Fields };
        const textOf = this.lineFields.includes(field) ? joinLines : JSON.stringify;
        addChangedShards(write, field, shards, textOf);
      } else write.entries[field] = JSON.stringify(value);
    }
    if (Object.keys(write.entries).length > 0) await this.storage.setMany(write.entries);
    [this.state, this.stored] = [next, stored];
    this.formerKeys = [];
    for (const key of write.unlistedKeys) this.unlistedKeys.add(key);
    for (const key in write.entries) this.unlistedKeys.delete(key);
  }

  /** Nothing depends on it, so a failure is left to the next sweep. Not to run during a write. */
  async sweep(): Promise<void> {
    if (this.unlistedKeys.size === 0) return;
    await this.storage.removeMany([...this.unlistedKeys]).then(
      () => this.unlistedKeys.clear(),
      () => {},
    );
  }

  private withPatchesApart(state: Fields): Fields {
    const stored = { ...state };
    for (const field of this.patchedFields) {
      const [was, is] = [shardsOf(this.state, field), shardsOf(state, field)];
      const { bases, patches } = splitShards(patchedOf(this.stored, field), was, is);
      Object.assign(stored, { [field]: bases, [patchesOf(field)]: patches });
    }
    return stored;
  }
}
