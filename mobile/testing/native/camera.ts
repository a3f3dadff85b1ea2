// The compiled half of vision-camera and its barcode scanner, following their Swift and Kotlin.
import { hardware } from './hardware';

export const FRAME_MS = 30;

const SENSOR = { width: 1280, height: 720 };
const SUBSCRIPTION = { remove() {} };

export interface CodeInView {
  text?: string;
  /** Otherwise the one that its text would be printed in. */
  symbology?: keyof typeof APPLE_TYPES;
  /** From 0 to 1, on an upright phone's image. */
  across?: number;
  down?: number;
}

function symbologyOf({ text = '', symbology }: CodeInView): string {
  if (symbology) return symbology;
  if (!/^\d+$/.test(text)) return 'qr';
  if (text.length === 8) return text.startsWith('0') ? 'upce' : 'ean8';
  return { 12: 'upca', 13: 'ean13', 14: 'itf14' }[text.length] ?? 'itf';
}

/** AV+ScannedObjectType.swift. Apple reports UPC-A as an EAN-13 that starts with 0. */
const APPLE_TYPES = {
  ean13: 'ean-13',
  upca: 'ean-13',
  upce: 'upc-e',
  ean8: 'ean-8',
  itf14: 'itf-14',
  itf: 'interleaved-2-of-5',
  qr: 'qr',
};

/** BarcodeFormat.ts. ML Kit has one format for ITF of any length. */
const ML_KIT_FORMATS = {
  ean13: 'ean-13',
  upca: 'upc-a',
  upce: 'upc-e',
  ean8: 'ean-8',
  itf14: 'itf',
  itf: 'itf',
  qr: 'qr-code',
};

const offCentre = ({ across = 0.5, down = 0.5 }: CodeInView) =>
  Math.hypot((across - 0.5) * SENSOR.height, (down - 0.5) * SENSOR.width);

function createObjectOutput({ enabledObjectTypes }) {
  const callbacks = [];
  let frames = 0;
  return {
    // The port of an output that carries no picture has no dimensions.
    currentResolution: { width: 0, height: 0 },
    callbacks,
    setOnObjectsScannedCallback: callback => callbacks.push(callback),
    see(codes: CodeInView[]) {
      const typeOf = code => APPLE_TYPES[symbologyOf(code)];
      const wanted = codes.filter(code => enabledObjectTypes.includes(typeOf(code)));
      // Of barcodes, Apple reports only the one nearest the centre (TN2325). Equals take turns.
      const allBars = wanted.filter(code => typeOf(code) !== 'qr');
      const bars = allBars.filter(code =>
        allBars.every(other => offCentre(other) >= offCentre(code)),
      );
      const chosen = bars[frames++ % bars.length];
      const objects = wanted
        .filter(code => code === chosen || typeOf(code) === 'qr')
        .map(code => {
          const { text, across = 0.5, down = 0.5 } = code;
          return {
            type: typeOf(code),
            value: symbologyOf(code) === 'upca' ? `0${text}` : text,
            boundingBox: { x: down - 0.01, y: 1 - across - 0.1, width: 0.02, height: 0.2 },
          };
        });
      if (objects.length > 0) callbacks.at(-1)?.(objects);
    },
  };
}

const createBarcodeScannerOutput = ({ barcodeFormats, onBarcodeScanned }) => ({
  currentResolution: SENSOR,
  see(codes: CodeInView[]) {
    const barcodes = codes.map(code => {
      const { text, across = 0.5, down = 0.5 } = code;
      const [x, y] = [across * SENSOR.height, down * SENSOR.width];
      const boundingBox = { left: x - 70, right: x + 70, top: y - 9, bottom: y + 9 };
      return { format: ML_KIT_FORMATS[symbologyOf(code)], rawValue: text, boundingBox };
    });
    onBarcodeScanned(barcodes.filter(({ format }) => barcodeFormats.includes(format)));
  },
});

/** The session that has the camera. CameraX gives it to one at a time, in the whole process. */
export let boundSession: Session | null = null;

class Session {
  isRunning = false;
  frames = 0;
  zoom = 1;
  device;
  options;
  scanner;
  private isWanted = false;
  private timer;
  private readonly listeners = {};

  emit = (event: string, detail?: unknown) => this.listeners[event]?.(detail);
  addOnStartedListener = this.listen('started');
  addOnStoppedListener = this.listen('stopped');
  addOnErrorListener = this.listen('error');
  addOnInterruptionStartedListener = this.listen('interrupted');
  addOnInterruptionEndedListener = this.listen('resumed');

  /** HybridCameraSession.kt begins with `unbindAll()`, and `start()` never binds again. */
  async configure([connection], options) {
    this.bind(connection ? this : null);
    if (!connection) return [];
    Object.assign(this, {
      options,
      device: connection.input,
      scanner: connection.outputs[1].output,
    });
    const controller = {
      configure: async () => {},
      dispose() {},
      addSubjectAreaChangedListener: () => SUBSCRIPTION,
      setZoom: async zoom => void (this.zoom = zoom),
      async setTorchMode(mode) {
        if (hardware.torchFails) throw new Error('There is a new enableTorch being set');
        hardware.torch = mode;
      },
    };
    return [controller];
  }

  start = async () => this.update(true);
  stop = async () => this.update(false);
  dispose = () => this.bind(null);

  private bind(session: Session | null) {
    const previous = boundSession;
    boundSession = session;
    previous?.update();
    this.update();
  }

  private update(isWanted = this.isWanted) {
    this.isWanted = isWanted;
    const isRunning = isWanted && boundSession === this;
    if (isRunning === this.isRunning) return;
    this.isRunning = isRunning;
    hardware.torch = 'off';
    clearInterval(this.timer);
    if (isRunning) this.timer = setInterval(() => this.takeFrame(), FRAME_MS);
    this.emit(isRunning ? 'started' : 'stopped');
  }

  private takeFrame() {
    this.frames++;
    this.scanner.see(hardware.inView);
  }

  private listen(event: string) {
    return listener => {
      this.listeners[event] = listener;
      return { remove: () => delete this.listeners[event] };
    };
  }
}

const deviceListeners = [];

export const announceCameras = () => deviceListeners.forEach(tell => tell(hardware.cameras));

export const cameraFactory = {
  get cameraPermissionStatus() {
    return hardware.cameraPermission;
  },
  async requestCameraPermission() {
    hardware.cameraPrompts++;
    hardware.cameraPermission = hardware.cameraAnswer;
    return hardware.cameraPermission === 'authorized';
  },
  createDeviceFactory: async () => ({
    get cameraDevices() {
      return hardware.cameras;
    },
    getDefaultCamera: position => hardware.cameras.find(camera => camera.position === position),
    addOnCameraDevicesChangedListener: listener => deviceListeners.push(listener),
  }),
  createCameraSession: async () => new Session(),
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
  createObjectOutput,
  createBarcodeScannerOutput,
};
