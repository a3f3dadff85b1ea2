// Each follows the spec file of its library's native module.
import { dimensions, hardware } from './hardware';

const EMITTER = { addListener() {}, removeListeners() {} };

/** Android's cursor window holds no larger row. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

const database = (name: string) => (hardware.databases[name] ??= {});

const asyncStorage = {
  getKeys: async name => Object.keys(database(name)),
  getValues: async (name, keys) =>
    keys.map(key => {
      const value = database(name)[key] ?? null;
      if (Buffer.byteLength(value ?? '') > MAX_ROW_BYTES) throw new Error('Row too big');
      return { key, value };
    }),
  async setValues(name, entries) {
    for (const { key, value } of entries) database(name)[key] = value;
    return entries;
  },
  removeValues: async (name, keys) => keys.forEach(key => delete database(name)[key]),
  clearStorage: async name => void delete hardware.databases[name],
};

const keychain = {
  getConstants: () => ({}),
  async setGenericPasswordForOptions({ service }, username, password) {
    hardware.keychain[service] = { service, username, password };
    return { service };
  },
  getGenericPasswordForOptions: async ({ service }) => hardware.keychain[service] ?? false,
  resetGenericPasswordForOptions: async ({ service }) => delete hardware.keychain[service],
};

export const modules = {
  RNAsyncStorage: asyncStorage,
  RNKeychainManager: keychain,
  RNHapticFeedback: { trigger: type => hardware.haptics.push(type) },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        insets: { top: 47, bottom: 34, left: 0, right: 0 },
        frame: { x: 0, y: 0, ...hardware.screen },
      },
    }),
  },
  DeviceInfo: { getConstants: () => ({ Dimensions: dimensions() }) },
  PlatformConstants: {
    getConstants: () => ({
      Version: 35,
      osVersion: '18.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
  },
  AppState: {
    ...EMITTER,
    getConstants: () => ({ initialAppState: hardware.appState }),
    getCurrentAppState: answer => answer({ app_state: hardware.appState }),
  },
  DeviceEventManager: { invokeDefaultBackPressHandler: () => (hardware.hasLeftApp = true) },
  SoundManager: { playTouchSound() {} },
};
