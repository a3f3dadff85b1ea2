// AsyncStorage and Nitro SQLite, with what each has flushed and what a loss of power takes back.
import Database from 'better-sqlite3';

/** Android's cursor window holds no larger row. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;
const SYNCHRONOUS_FULL = 2;

export class Disk {
  isFull = false;
  private stores: Record<string, Record<string, string>> = {};
  private flushedStores = '{}';
  private sqlite?: Database.Database;
  private flushedSqlite?: Buffer;

  /** What the system does by itself about every 30 seconds. */
  writeBack() {
    this.flushedStores = JSON.stringify(this.stores);
    this.flushedSqlite = this.sqlite?.serialize();
  }

  copy() {
    const stores = JSON.parse(JSON.stringify(this.stores));
    return Object.assign(new Disk(), { stores, sqlite: new Database(this.database.serialize()) });
  }

  losePower() {
    this.stores = JSON.parse(this.flushedStores);
    if (!this.flushesCommits) this.sqlite = new Database(this.flushedSqlite);
  }

  /** Room opens AsyncStorage's SQLite with a write-ahead log, and flushes none of its commits. */
  readonly asyncStorage = {
    getKeys: name => Object.keys(this.store(name)),
    getValues: (name, keys) =>
      keys.map(key => {
        const value = this.store(name)[key] ?? null;
        if (Buffer.byteLength(value ?? '') > MAX_ROW_BYTES) throw new Error('Row too big');
        return { key, value };
      }),
    setValues: (name, entries) => {
      if (this.isFull) throw new Error('database or disk is full');
      for (const { key, value } of entries) this.store(name)[key] = Buffer.from(value).toString();
      return entries;
    },
    removeValues: (name, keys) => keys.forEach(key => delete this.store(name)[key]),
    clearStorage: name => void delete this.stores[name],
  };

  readonly nitroSqlite = {
    executeAsync: (_name, query, params) => ({ results: this.run({ query, params }) }),
    executeBatchAsync: (_name, commands) => {
      this.database.transaction(() => commands.forEach(command => this.run(command)))();
      return {};
    },
  };

  private store(name: string) {
    return (this.stores[name] ??= {});
  }

  private get database() {
    if (!this.sqlite) {
      this.sqlite = new Database();
      // As the library's podspec and Gradle file compile it.
      this.sqlite.pragma('synchronous = normal');
    }
    return this.sqlite;
  }

  private get flushesCommits() {
    const setting = (name: string) => this.database.pragma(name, { simple: true });
    return setting('synchronous') >= SYNCHRONOUS_FULL && setting('fullfsync') === 1;
  }

  private run({ query, params = [] }) {
    const statement = this.database.prepare(query);
    if (statement.reader) return statement.all(...params);
    statement.run(...params);
    return [];
  }
}
