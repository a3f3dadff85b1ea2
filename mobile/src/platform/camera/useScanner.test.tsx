import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { HardwareScanner } from './HardwareScanner';
import { phone, resetPhone } from './testing/nativeCamera';
import { useScanner } from './useScanner';

let mockSystem;
jest.mock('react-native-nitro-modules', () => require('./testing/nativeCamera').nitroModules);
jest.mock('./native/useCodeOutput', () => ({
  useCodeOutput: options => mockSystem.adapter.useCodeOutput(options),
}));

const BOLT = '4006381333931';
const TAPE = '050000463916';

/** A code is [text, across, down], with the last two from 0 to 1 on an upright phone's image. */
const SYSTEMS = {
  iOS: {
    adapter: jest.requireActual('./native/useCodeOutput.ios.ts'),
    send(codes) {
      if (codes.length === 0) return;
      const objects = codes.map(([text, across = 0.5, down = 0.5]) => ({
        type: 'ean-13',
        value: text?.padStart(13, '0'),
        boundingBox: { x: down - 0.01, y: 1 - across - 0.1, width: 0.02, height: 0.2 },
      }));
      phone.session.scanner.onObjectsScanned(objects);
    },
  },
  Android: {
    adapter: jest.requireActual('./native/useCodeOutput.android.ts'),
    send(codes) {
      const barcodes = codes.map(([rawValue, across = 0.5, down = 0.5]) => {
        const [x, y] = [across * 720, down * 1280];
        return {
          rawValue,
          boundingBox: { left: x - 70, right: x + 70, top: y - 9, bottom: y + 9 },
        };
      });
      phone.session.scanner.onBarcodeScanned(barcodes);
    },
  },
};

let scanner, reads, appListeners;

function Probe({ inFront = true, visit = 0 }) {
  scanner = useScanner({ inFront, visit, onRead: ({ digits }) => reads.push(digits) });
  return scanner.preview;
}

const settle = (action = () => {}) =>
  act(async () => {
    action();
  });

async function open(overrides) {
  resetPhone(overrides);
  render(<Probe />);
  await settle();
}

async function show(codes, frames = 2) {
  const layout = { width: 390, height: 390 };
  screen.root.props.onLayout({ nativeEvent: { layout } });
  for (let frame = 0; frame < frames; frame++) {
    await settle(() => {
      mockSystem.send(codes);
      jest.advanceTimersByTime(100);
    });
  }
}

function setAppState(state) {
  AppState.currentState = state;
  return settle(() => [...appListeners].forEach(listener => listener(state)));
}

beforeEach(() => {
  jest.useFakeTimers();
  reads = [];
  appListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
});

describe.each(Object.keys(SYSTEMS))('on %s', name => {
  beforeEach(() => {
    mockSystem = SYSTEMS[name];
  });

  test('a UPC-A in view is read once as printed, and again after it has left', async () => {
    await open();
    await show([[TAPE]], 30);
    expect(reads).toEqual([TAPE]);
    await show([], 10);
    await show([[TAPE]]);
    expect(reads).toEqual([TAPE, TAPE]);
  });

  test('the code nearest the centre wins, measured on the screen', async () => {
    await open();
    await show([[undefined], [TAPE, 0.5, 0.7], [BOLT, 0.2, 0.5]]);
    expect(reads).toEqual([BOLT]);
  });

  test('a code in the cropped part of the image is not read', async () => {
    await open();
    await show([[BOLT, 0.5, 0.1]], 5);
    expect(reads).toEqual([]);
  });

  test('the camera stops behind another screen, and does not read the same code on return', async () => {
    await open();
    await show([[BOLT]]);
    await screen.rerenderAsync(<Probe inFront={false} />);
    expect(phone.session.isRunning).toBe(false);
    await show([[TAPE]], 50);
    await screen.rerenderAsync(<Probe />);
    await show([], 10);
    await show([[BOLT]]);
    expect([scanner.status, reads]).toEqual(['live', [BOLT]]);
    await screen.rerenderAsync(<Probe visit={1} />);
    await show([[BOLT]]);
    expect(reads).toEqual([BOLT, BOLT]);
  });

  test('the camera stops in the background, and comes back with its torch', async () => {
    await open();
    await settle(scanner.toggleTorch);
    await setAppState('background');
    await settle(() => phone.session.emit('error', new Error('Camera is closed')));
    expect([phone.session.isRunning, phone.torch]).toEqual([false, 'off']);
    await setAppState('active');
    expect([scanner.status, phone.torch]).toEqual(['live', 'on']);
  });

  test('permission is asked for once, and the camera starts with haptics allowed', async () => {
    await open({ permission: 'not-determined' });
    expect([phone.requests, scanner.status]).toEqual([1, 'live']);
    expect(phone.session.options.allowHapticsAndSystemSoundsPlayback).toBe(true);
  });

  test('a refusal that is not final is asked again only by the user', async () => {
    await open({ permission: 'not-determined', answer: 'not-determined' });
    await setAppState('background');
    await setAppState('active');
    expect([phone.requests, scanner.status]).toEqual([1, 'denied']);
    phone.answer = 'authorized';
    await settle(scanner.retry);
    expect([phone.requests, scanner.status]).toEqual([2, 'live']);
  });

  test.each(['denied', 'restricted'])('%s leads to the settings and back', async permission => {
    await open({ permission });
    expect([phone.requests, scanner.status, phone.session]).toEqual([0, 'blocked', null]);
    Linking.openSettings.mockClear();
    scanner.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
    await setAppState('background');
    phone.permission = 'authorized';
    await setAppState('active');
    expect(scanner.status).toBe('live');
  });

  test('a camera without a torch offers none', async () => {
    await open({ devices: [{ id: 'plain', position: 'back', hasTorch: false }] });
    expect([scanner.status, scanner.hasTorch]).toEqual(['live', false]);
  });

  test('a torch that fails does not stop the scanning', async () => {
    await open({ torchFails: true });
    await settle(scanner.toggleTorch);
    expect([scanner.status, scanner.hasTorch]).toEqual(['live', true]);
  });

  test('a camera error is shown, and trying again starts a new session', async () => {
    await open();
    const failed = phone.session;
    await settle(() => failed.emit('error', new Error('Fatal camera error')));
    expect(scanner.status).toBe('failed');
    await settle(scanner.retry);
    expect([scanner.status, failed.isRunning]).toEqual(['live', false]);
    expect(phone.session.scanner).not.toBe(failed.scanner);
  });

  test('a camera that another app takes is busy until it is given back', async () => {
    await open();
    await settle(() => phone.session.emit('interrupted', 'video-device-in-use-by-another-client'));
    expect(scanner.status).toBe('busy');
    await settle(() => phone.session.emit('resumed'));
    expect(scanner.status).toBe('live');
  });

  test('a device without a camera says so, and asks for no permission', async () => {
    await open({ devices: [], permission: 'not-determined' });
    expect([scanner.status, phone.requests]).toEqual(['no-camera', 0]);
  });
});

test('a hardware scanner types into a field that raises no keyboard', () => {
  render(<HardwareScanner onText={text => reads.push(text)} />);
  const field = screen.getByTestId('hardware-scanner', { includeHiddenElements: true });
  expect(field.props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  fireEvent.changeText(field, BOLT);
  expect(field).toHaveDisplayValue(BOLT);
  fireEvent(field, 'submitEditing', { nativeEvent: { text: BOLT } });
  expect(field.props.value).toBe('');
  fireEvent(field, 'submitEditing', { nativeEvent: { text: '' } });
  expect(reads).toEqual([BOLT]);
});
