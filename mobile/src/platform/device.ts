import { createDevice, type Device } from '@mbi/sync';
import { v4 as uuid } from 'uuid';

import { defaultServerUrl } from './address';
import { watchConnection } from './connection';
import { watchForeground } from './foreground';
import { secrets } from './secrets';
import { openStorage } from './storage';

/** The app's one device. It touches nothing until it is started. */
export const device: Device = createDevice({
  openStorage,
  secrets,
  newId: () => uuid(),
  defaultServerUrl: defaultServerUrl ?? undefined,
  watchConnection,
  watchForeground,
});
