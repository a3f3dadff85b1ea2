import { type NitroSQLiteConnection, open } from 'react-native-nitro-sqlite';

/** A null value removes its key, and a null key removes every key. */
export type Edit = { key: string | null; value: string | null };

/** The system writes its buffers out within about 30 seconds. After that AsyncStorage has it all. */
const KEEP_MS = 5 * 60_000;

const SET_UP = [
  'pragma journal_mode = wal',
  'pragma synchronous = full',
  // Without this, an iPhone leaves a flushed write in its drive's cache.
  'pragma fullfsync = on',
  `create table if not exists edits
    (storage text not null, number integer not null, atMs integer not null, key text, value text)`,
  'create index if not exists edits_in_order on edits (storage, number)',
  'create index if not exists edits_by_age on edits (atMs)',
];

let connection: NitroSQLiteConnection | undefined;
const database = (): NitroSQLiteConnection => (connection ??= open({ name: 'journal.sqlite' }));

export async function setUpJournal(): Promise<void> {
  for (const statement of SET_UP) await database().executeAsync(statement);
}

/** Resolves once the write is on the disk itself. It replaces any write of that number or later. */
export async function recordWrite(storage: string, number: number, edits: Edit[]): Promise<void> {
  const nowMs = Date.now();
  // What was erased, as at a sign-out, must not linger here.
  const firstReplaced = edits.some(({ key }) => key === null) ? 0 : number;
  await database().executeBatchAsync([
    { query: 'delete from edits where atMs < ?', params: [nowMs - KEEP_MS] },
    {
      query: 'delete from edits where storage = ? and number >= ?',
      params: [storage, firstReplaced],
    },
    ...edits.map(({ key, value }) => ({
      query: 'insert into edits values (?, ?, ?, ?, ?)',
      params: [storage, number, nowMs, key, value],
    })),
  ]);
}

export async function writesAfter(storage: string, after: number): Promise<Map<number, Edit[]>> {
  const { rows } = await database().executeAsync<Edit & { number: number }>(
    'select number, key, value from edits where storage = ? and number > ? order by number',
    [storage, after],
  );
  const writes = new Map<number, Edit[]>();
  for (const { number, key, value } of rows._array) {
    if (!writes.has(number)) writes.set(number, []);
    writes.get(number)!.push({ key, value });
  }
  return writes;
}
