// Each follows the spec file of its library's native module.
import { cameraFactory } from './camera';
import { dimensions, hardware } from './hardware';

const EMITTER = { addListener() {}, removeListeners() {} };

/** A module whose calls go to the disk of whichever phone is running. */
const onDisk = (part: 'asyncStorage' | 'nitroSqlite') =>
  Object.fromEntries(
    Object.keys(hardware.disk[part]).map(call => [
      call,
      async (...args) => hardware.disk[part][call](...args),
    ]),
  );

const HYBRID_OBJECTS = {
  CameraFactory: cameraFactory,
  BarcodeScannerFactory: cameraFactory,
  NitroSQLite: { open() {}, ...onDisk('nitroSqlite') },
  NitroSQLiteOnLoad: { init() {} },
};

export const nitroModules = {
  NitroModules: { createHybridObject: name => HYBRID_OBJECTS[name] },
  getHostComponent: name => require('./views').nativeView(name),
  callback: f => ({ f }),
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

const soundFiles = new Map<number, string>();

const sound = {
  ...EMITTER,
  getDirectories: () => ({}),
  setCategory() {},
  prepare(file, key, _options, onLoaded) {
    soundFiles.set(key, file);
    setImmediate(onLoaded, null, { duration: 0.1 });
  },
  play: key => hardware.sounds.push(/(\w+)\.wav/.exec(soundFiles.get(key)!)![1]!),
};

export const modules = {
  RNSound: sound,
  RNAsyncStorage: onDisk('asyncStorage'),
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
