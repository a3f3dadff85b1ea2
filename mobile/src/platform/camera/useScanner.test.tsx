import { labelLinkOf } from '@mbi/domain';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { announceCameras, boundSession, FRAME_MS } from '../../../testing/native/camera';
import { BACK_CAMERA, hardware, setAppState } from '../../../testing/native/hardware';
import { useScanner } from './useScanner';

const BOLT = '4006381333931';
const TAPE = '050000463916';
const CASE_OF_BOLTS = '14006381333938';
const SHELF = labelLinkOf('https://stock.example.com', {
  kind: 'zone',
  id: '019a0c1e-7b52-7c3d-8e4f-5a6b7c8d9e0f',
});

let scanner, reads;

function Probe({ inFront = true, visit = 0 }) {
  scanner = useScanner({ inFront, visit, onRead: ({ text }) => reads.push(text) });
  return scanner.preview;
}

const settle = (action = () => {}) =>
  act(async () => {
    action();
  });

async function open(overrides) {
  Object.assign(hardware, { screen: { width: 390, height: 391 } }, overrides);
  render(<Probe />);
  announceCameras();
  await settle();
}

/** A code is [text, across, down, symbology], with its place from 0 to 1. */
async function show(codes, ms = 2 * FRAME_MS) {
  hardware.inView = codes.map(([text, across, down, symbology]) => ({
    text,
    across,
    down,
    symbology,
  }));
  await settle(() => jest.advanceTimersByTime(ms));
}

const moveApp = state => settle(() => setAppState(state));

beforeEach(() => {
  jest.useFakeTimers();
  reads = [];
});

test('a UPC-A in view is read once as printed, and again after it has left', async () => {
  await open();
  await show([[TAPE]], 3000);
  expect(reads).toEqual([TAPE]);
  await show([], 1000);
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
  await show([[BOLT, 0.5, 0.1]], 500);
  expect(reads).toEqual([]);
});

test('the camera stops behind another screen, and does not read the same code on return', async () => {
  await open();
  await show([[BOLT]]);
  await screen.rerenderAsync(<Probe inFront={false} />);
  expect(boundSession).toBeNull();
  await show([[TAPE]], 5000);
  await screen.rerenderAsync(<Probe />);
  await show([], 1000);
  await show([[BOLT]]);
  expect([scanner.status, reads]).toEqual(['live', [BOLT]]);
  await screen.rerenderAsync(<Probe visit={1} />);
  await show([[BOLT]]);
  expect(reads).toEqual([BOLT, BOLT]);
});

test('the camera stops in the background, and comes back with its torch', async () => {
  await open();
  await settle(scanner.toggleTorch);
  await moveApp('background');
  expect([boundSession, hardware.torch]).toEqual([null, 'off']);
  await moveApp('active');
  expect([scanner.status, hardware.torch]).toEqual(['live', 'on']);
});

test('permission is asked for once, and the camera starts with haptics allowed', async () => {
  await open({ cameraPermission: 'not-determined' });
  expect([hardware.cameraPrompts, scanner.status]).toEqual([1, 'live']);
  expect(boundSession.options.allowHapticsAndSystemSoundsPlayback).toBe(true);
});

test('a refusal that is not final is asked again only by the user', async () => {
  await open({ cameraPermission: 'not-determined', cameraAnswer: 'not-determined' });
  await moveApp('background');
  await moveApp('active');
  expect([hardware.cameraPrompts, scanner.status]).toEqual([1, 'denied']);
  hardware.cameraAnswer = 'authorized';
  await settle(scanner.retry);
  expect([hardware.cameraPrompts, scanner.status]).toEqual([2, 'live']);
});

test.each(['denied', 'restricted'])('%s leads to the settings and back', async permission => {
  await open({ cameraPermission: permission });
  expect([hardware.cameraPrompts, scanner.status, boundSession]).toEqual([0, 'blocked', null]);
  Linking.openSettings.mockClear();
  scanner.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
  await moveApp('background');
  hardware.cameraPermission = 'authorized';
  await moveApp('active');
  expect(scanner.status).toBe('live');
});

test('a camera without a torch offers none', async () => {
  await open({ cameras: [{ ...BACK_CAMERA, hasTorch: false }] });
  expect([scanner.status, scanner.hasTorch]).toEqual(['live', false]);
});

test('a torch that fails does not stop the scanning', async () => {
  await open({ torchFails: true });
  await settle(scanner.toggleTorch);
  expect([scanner.status, scanner.hasTorch]).toEqual(['live', true]);
});

test('a camera error is shown, and trying again starts a new session', async () => {
  await open();
  const failed = boundSession;
  await settle(() => failed.emit('error', new Error('Fatal camera error')));
  expect(scanner.status).toBe('failed');
  await settle(scanner.retry);
  expect([scanner.status, failed.isRunning]).toEqual(['live', false]);
  expect(boundSession.scanner).not.toBe(failed.scanner);
});

test('a camera that another app takes is busy until it is given back', async () => {
  await open();
  await settle(() => boundSession.emit('interrupted', 'video-device-in-use-by-another-client'));
  expect(scanner.status).toBe('busy');
  await settle(() => boundSession.emit('resumed'));
  expect(scanner.status).toBe('live');
});

test('a device without a camera says so, and asks for no permission', async () => {
  await open({ cameras: [], cameraPermission: 'not-determined' });
  expect([scanner.status, hardware.cameraPrompts]).toEqual(['no-camera', 0]);
});

test.each([
  ['an EAN-8', '73513537', '73513537'],
  ['a UPC-E', '04904403', '04904403'],
  ['an ITF-14', CASE_OF_BOLTS, CASE_OF_BOLTS],
  ['an ITF-14 that only pads a unit’s code', `0${BOLT}`, BOLT],
  ['a shelf’s label', SHELF, SHELF],
])('%s is read once', async (_, text, read) => {
  await open();
  await show([[text]], 1000);
  expect(reads).toEqual([read]);
});

test.each([
  ['a maker’s QR code', 'https://example.com/recipes', 'qr'],
  ['a QR code that holds a barcode’s digits', BOLT, 'qr'],
  ['part of an ITF-14 that would pass for an EAN-8', '73513537', 'itf'],
])('%s is passed over, and hides no barcode beside it', async (_, text, symbology) => {
  await open();
  await show([[text, 0.5, 0.5, symbology]], 500);
  await show([
    [text, 0.5, 0.5, symbology],
    [TAPE, 0.3],
  ]);
  expect(reads).toEqual([TAPE]);
});

test('a carton that shows its case code and a unit’s code counts once, as the case', async () => {
  await open();
  await show(
    [
      [BOLT, 0.25],
      [CASE_OF_BOLTS, 0.75],
    ],
    1000,
  );
  await show([[BOLT]], 2000);
  expect(reads).toEqual([CASE_OF_BOLTS]);
});

test('a camera comes back after another screen has had one', async () => {
  const screens = front => (
    <>
      <Probe inFront={front === 'tally'} />
      <Probe inFront={front === 'scan'} />
    </>
  );
  render(screens('scan'));
  for (const front of ['scan', 'tally', 'scan']) await screen.rerenderAsync(screens(front));
  await show([[BOLT]]);
  expect([scanner.status, reads]).toEqual(['live', [BOLT]]);
});

test('lenses that can change over to the ultra-wide one are preferred, at the main one’s zoom', async () => {
  const joined = (id, types, zoomLensSwitchFactors) => ({
    ...BACK_CAMERA,
    id,
    physicalDevices: types.map(type => ({ type })),
    // Android's library lists none, and there the system chooses the lens.
    zoomLensSwitchFactors: Platform.OS === 'ios' ? zoomLensSwitchFactors : [],
  });
  const far = joined('dual', ['wide-angle', 'telephoto'], [3]);
  const near = joined('triple', ['ultra-wide-angle', 'wide-angle', 'telephoto'], [2, 6]);
  await open({ cameras: [BACK_CAMERA, far, near] });
  const expected = Platform.select({ ios: ['triple', 2], android: ['back', 1] });
  expect([boundSession.device.id, boundSession.zoom]).toEqual(expected);
});

if (Platform.OS === 'ios') {
  test('the camera’s thread keeps one callback, however often the screen renders', async () => {
    await open();
    await show([[BOLT]]);
    await settle(scanner.toggleTorch);
    expect(boundSession.scanner.callbacks).toHaveLength(1);
  });
}
