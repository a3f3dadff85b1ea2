import { watchConnection } from './connection';

// NetInfo's own JavaScript runs here, over a stand-in for its native half.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/src'),
);
jest.mock('@react-native-community/netinfo/src/internal/nativeInterface', () => ({
  __esModule: true,
  default: {
    configure: () => {},
    getCurrentState: async () => mockSystem.state,
    eventEmitter: {
      addListener: (_, listener) => {
        mockSystem.listeners.add(listener);
        return { remove: () => mockSystem.listeners.delete(listener) };
      },
    },
  },
}));

const LATENCY_MS = 50;
const answer = () =>
  new Promise<Response>(resolve => setTimeout(resolve, LATENCY_MS, new Response()));
const stateOn = type => ({ type, isConnected: type !== 'none' });
const mockSystem = { state: stateOn('wifi'), listeners: new Set<(state: object) => void>() };

let probe;
let reports;
let stop;

async function watchOn(type) {
  mockSystem.state = stateOn(type);
  stop = watchConnection('http://shop.local:4000', isOnline => reports.push(isOnline));
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
}

async function moveTo(type) {
  mockSystem.state = stateOn(type);
  mockSystem.listeners.forEach(listener => listener(mockSystem.state));
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  probe = jest.spyOn(global, 'fetch').mockReset().mockImplementation(answer);
  reports = [];
});
afterEach(() => stop());

test('reports each loss, return and swap of the network once', async () => {
  await watchOn('wifi');
  for (const type of ['wifi', 'none', 'none', 'wifi', 'cellular']) await moveTo(type);
  expect(reports).toEqual([false, true, true]);
});

test('reports a start without a network', async () => {
  await watchOn('none');
  expect(reports).toEqual([false]);
});

test('reports the server answering again, but not its silence', async () => {
  probe.mockRejectedValue(new TypeError('Network request failed'));
  await watchOn('wifi');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(reports).toEqual([]);

  probe.mockImplementation(answer);
  await jest.advanceTimersByTimeAsync(5_000 + LATENCY_MS);
  expect(reports).toEqual([true]);
});

test('probes only the server, and nothing once stopped', async () => {
  await watchOn('wifi');
  expect(new Set(probe.mock.calls.map(([url]) => url))).toEqual(
    new Set(['http://shop.local:4000/health']),
  );

  stop();
  probe.mockClear();
  await moveTo('cellular');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(probe).not.toHaveBeenCalled();
});
