import { DeviceEventEmitter } from 'react-native';

import { Disk } from './disk';

export const SCREENS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
};

export const BACK_CAMERA = {
  id: 'back',
  type: 'wide-angle',
  position: 'back',
  hasTorch: true,
  physicalDevices: [],
  zoomLensSwitchFactors: [],
};

/** All that one phone holds outside JavaScript. The stand-ins read and change it. */
export const newHardware = (overrides = {}) => ({
  screen: SCREENS.phone,
  fontScale: 1,
  appState: 'active',
  isOnline: true,
  /** Where requests for the shop's address arrive. */
  serverUrl: '',
  /** Requests for a path that matches this fail, while the network stays up. */
  blockedPaths: null as RegExp | null,
  disk: new Disk(),
  keychain: {} as Record<string, object>,
  cameras: [BACK_CAMERA],
  cameraPermission: 'authorized',
  /** What the user says to the system's prompt. */
  cameraAnswer: 'authorized',
  cameraPrompts: 0,
  /** The codes in front of the lens. */
  inView: [] as object[],
  torch: 'off',
  torchFails: false,
  haptics: [] as string[],
  sounds: [] as string[],
  /** Android's Back was pressed with nothing left to close. */
  hasLeftApp: false,
  ...overrides,
});

export type Hardware = ReturnType<typeof newHardware>;

/** The phone that the app is running on. */
export let hardware = newHardware();

export const emit = (event: string, body?: unknown) => DeviceEventEmitter.emit(event, body);

export function dimensions() {
  const window = { ...hardware.screen, scale: 3, fontScale: hardware.fontScale };
  return { window, screen: window };
}

export function setAppState(state: string) {
  hardware.appState = state;
  emit('appStateDidChange', { app_state: state });
}

export function switchTo(next = newHardware()) {
  hardware = next;
  emit('didUpdateDimensions', dimensions());
  setAppState('active');
}
