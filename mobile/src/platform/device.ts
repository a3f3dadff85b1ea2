import { createDevice, type Device, systemClock } from '@mbi/sync';
import { v7 as timeOrderedUuid } from 'uuid';

import { defaultServerUrl } from './address';
import { watchConnection } from './connection';
import { watchForeground } from './foreground';
import { whenIdle } from './idle';
import { secrets } from './secrets';
import { keepStorage, openStorage } from './storage';

/** The app's one device. It touches nothing until it is started. */
export const device: Device = createDevice({
  openStorage,
  keepStorage,
  secrets,
  // These land at the end of the server's indexes, and need no secure address.
  newId: () => timeOrderedUuid(),
  defaultServerUrl: defaultServerUrl ?? undefined,
  clock: { ...systemClock, whenIdle },
  watchConnection,
  watchForeground,
});
