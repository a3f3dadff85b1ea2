import { createDevice, type Device, systemClock } from '@mbi/sync';
import { v7 as timeOrderedUuid } from 'uuid';

import { defaultServerUrl } from './address';
import { watchConnection } from './connection';
import { watchForeground } from './foreground';
import { secrets } from './secrets';
import { openStorage } from './storage';

// React Native has both, and its types lack them.
declare function requestIdleCallback(task: () => void): number;
declare function cancelIdleCallback(request: number): void;

function whenIdle(task: () => void): () => void {
  const request = requestIdleCallback(task);
  return () => cancelIdleCallback(request);
}

/** The app's one device. It touches nothing until it is started. */
export const device: Device = createDevice({
  openStorage,
  secrets,
  // These land at the end of the server's indexes, and need no secure address.
  newId: () => timeOrderedUuid(),
  defaultServerUrl: defaultServerUrl ?? undefined,
  // Safari has no idle callbacks.
  clock: 'requestIdleCallback' in globalThis ? { ...systemClock, whenIdle } : systemClock,
  watchConnection,
  watchForeground,
});
