/**
 * Stands in for the compiled half of vision-camera and its barcode scanner, following their Nitro
 * specs. The libraries' own hooks and components run on top of it.
 */
const subscription = { remove() {} };

export const phone = {};

export function resetPhone(overrides = {}) {
  const back = { id: 'back', position: 'back', hasTorch: true };
  const start = { permission: 'authorized', answer: 'authorized', requests: 0, devices: [back] };
  Object.assign(phone, start, { session: null, torch: 'off', torchFails: false }, overrides);
}
resetPhone();

function createSession() {
  const listeners = {};
  const listen = event => listener => {
    listeners[event] = listener;
    return { remove: () => delete listeners[event] };
  };
  const controller = {
    configure: async () => {},
    addSubjectAreaChangedListener: () => subscription,
    async setTorchMode(mode) {
      if (phone.torchFails) throw new Error('There is a new enableTorch being set');
      phone.torch = mode;
    },
  };
  const run = (isRunning, event) => async () => {
    if (session.isRunning === isRunning) return;
    Object.assign(session, { isRunning });
    phone.torch = 'off';
    session.emit(event);
  };
  const session = {
    isRunning: false,
    emit: (event, detail) => listeners[event]?.(detail),
    async configure([connection], options) {
      if (!connection) return [];
      Object.assign(session, { options, scanner: connection.outputs[1].output });
      return [controller];
    },
    start: run(true, 'started'),
    stop: run(false, 'stopped'),
    addOnStartedListener: listen('started'),
    addOnStoppedListener: listen('stopped'),
    addOnErrorListener: listen('error'),
    addOnInterruptionStartedListener: listen('interrupted'),
    addOnInterruptionEndedListener: listen('resumed'),
  };
  return session;
}

const currentResolution = { width: 1280, height: 720 };

const factory = {
  get cameraPermissionStatus() {
    return phone.permission;
  },
  async requestCameraPermission() {
    phone.requests++;
    phone.permission = phone.answer;
    return phone.permission === 'authorized';
  },
  createDeviceFactory: async () => ({
    get cameraDevices() {
      return phone.devices;
    },
    getDefaultCamera: position => phone.devices.find(device => device.position === position),
    addOnCameraDevicesChangedListener: () => subscription,
  }),
  createCameraSession: async () => (phone.session = createSession()),
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
  createObjectOutput: options => ({
    ...options,
    currentResolution,
    setOnObjectsScannedCallback(callback) {
      this.onObjectsScanned = callback;
    },
  }),
  createBarcodeScannerOutput: options => ({ ...options, currentResolution }),
};

export const nitroModules = {
  NitroModules: { createHybridObject: () => factory },
  getHostComponent: name => name,
  callback: f => ({ f }),
};
