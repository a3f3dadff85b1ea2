import { acquireStorageLock } from './storageLock';

/** Longer than a reloaded page takes to let go of the lock. */
const PATIENCE_MS = 1_000;

interface Tab {
  start: () => unknown;
  /** Resolves once nothing more will be written. */
  stop: () => Promise<void>;
  showOpenElsewhere: (moveHere: () => void) => void;
}

const reload = (): void => location.reload();

/** Each tab would keep its own copy of the queue and overwrite the other's, so only one runs. */
export async function runInOneTab({ start, stop, showOpenElsewhere }: Tab): Promise<void> {
  const handOverRequests = new BroadcastChannel('hand-over');
  const askForHandOver = (): void => handOverRequests.postMessage(null);
  const lock = acquireStorageLock(reload);
  const waitTimer = setTimeout(showOpenElsewhere, PATIENCE_MS, askForHandOver);
  let hasStoodDown = false;

  // A tab that is only waiting stands down too, or the lock could go to it instead of the asker.
  const standDown = async (): Promise<void> => {
    hasStoodDown = true;
    clearTimeout(waitTimer);
    showOpenElsewhere(() => {
      askForHandOver();
      // What this page holds in memory is out of date by now.
      reload();
    });
    await stop();
    (await lock).close();
  };
  handOverRequests.addEventListener('message', standDown, { once: true });

  await lock;
  clearTimeout(waitTimer);
  if (!hasStoodDown) await start();
}
