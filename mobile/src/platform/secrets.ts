import type { SecretStorage } from '@mbi/sync';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ENTRY = { service: 'session' };

export const secrets: SecretStorage = {
  async read() {
    const entry = await getGenericPassword(ENTRY);
    return entry ? entry.password : null;
  },
  async write(secret) {
    await setGenericPassword('session', secret, {
      ...ENTRY,
      // A sync can finish after the screen has locked. No backup carries the tokens elsewhere.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword(ENTRY);
  },
};
