import { answers } from '@mbi/domain';
import { type IDBPDatabase, openDB } from 'idb';

import { type SecretStorage, UNKNOWN } from './authStore';
import { stateOf } from './session';

const [DATABASE, STORE, KEY] = ['secrets', 'entries', 'session'];
const EARLIER_DASHBOARD_KEY = 'dashboard.session.v1';

const writes = new BroadcastChannel(DATABASE);

/**
 * The dashboard once had a session of its own. It is kept only where the app was never signed in to,
 * which is when this database is new: elsewhere it may have outlived its user's sign-out of the app.
 */
function createStore(database: IDBPDatabase): void {
  const store = database.createObjectStore(STORE);
  const earlier = localStorage.getItem(EARLIER_DASHBOARD_KEY);
  const session = earlier && answers.session.safeParse(JSON.parse(earlier)).data;
  if (session) store.put(JSON.stringify({ ...UNKNOWN, ...stateOf(location.origin, session) }), KEY);
}

let connection: Promise<IDBPDatabase> | undefined;

async function connect(): Promise<IDBPDatabase> {
  // Safari drops connections in the background.
  const forget = (): undefined => (connection = undefined);
  connection ??= openDB(DATABASE, 1, { upgrade: createStore, terminated: forget });
  connection.then(() => localStorage.removeItem(EARLIER_DASHBOARD_KEY), forget);
  return connection;
}

async function save(secret: string | null): Promise<void> {
  const transaction = (await connect()).transaction(STORE, 'readwrite', { durability: 'strict' });
  const put = transaction.store.put(secret, KEY);
  transaction.commit();
  await Promise.all([put, transaction.done]);
  writes.postMessage(null);
}

/** Browsers have no keychain, so the sign-in stays with the site's data. All its pages share it. */
export const browserSecrets: Required<SecretStorage> = {
  read: async () => (await (await connect()).get(STORE, KEY)) ?? null,
  write: save,
  clear: () => save(null),
  watch(onWrite) {
    writes.addEventListener('message', onWrite);
    return () => writes.removeEventListener('message', onWrite);
  },
};
