import type { SecretStorage } from '@mbi/sync';

import { openStorage } from './storage';

// Browsers have no keychain, so the tokens stay with the site's other data.
const storage = openStorage('secrets');

export const secrets: SecretStorage = {
  read: async () => (await storage.getMany(['session'])).session ?? null,
  write: session => storage.setMany({ session }),
  clear: () => storage.clear(),
};
