import { spawn } from 'node:child_process';
import path from 'node:path';

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, TextInput } from 'react-native';

import { device } from '@/platform/device';

import { App } from './App';

jest.mock(
  'react-native-nitro-modules',
  () => require('./platform/camera/testing/nativeCamera').nitroModules,
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  setGenericPassword: async () => {},
}));
// Node's build, which reaches a real server from here.
jest.mock('axios', () => jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'));

// React Native's own mock of it lacks this method.
Object.assign(TextInput.prototype, { setSelection() {} });
configure({ asyncUtilTimeout: 20_000 });

let server;
let address;

beforeAll(async () => {
  const main = path.resolve(__dirname, '../../packages/server/src/cli/main.ts');
  const flags = ['serve', '--stand-in', '--sample', '--port', '0'];
  server = spawn(process.execPath, ['--import', 'tsx', main, ...flags], { env: {} });
  address = await new Promise((resolve, reject) => {
    server.on('exit', reject);
    server.stdout.on('data', output => {
      const found = String(output).match(/127\.0\.0\.1:\d+/);
      if (found) resolve(found[0]);
    });
  });
});

afterAll(async () => {
  await device.stop();
  server.kill();
});

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

// Browsers draw text outside a Text, where phones refuse it.
const strayTextsIn = nodes =>
  nodes.flatMap(node => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : strayTextsIn(node.children ?? []);
  });

test('the phone’s own screens sign in to a named server, and Back closes a sheet first', async () => {
  const backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  const pressBack = () => act(async () => [...backListeners].findLast(listener => listener()));
  render(<App />);
  // A real server answers in its own time, which act() cannot wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  fireEvent.changeText(await screen.findByLabelText('Email'), 'ann@example.com');
  await press('button', 'Continue');
  await screen.findByText('Enter the server’s address');
  fireEvent.changeText(screen.getByLabelText('Server address'), address);
  await press('button', 'Continue');
  await press('button', /Sample Hardware/);

  await press('tab', 'Items');
  const { view } = device.store.getState();
  const { name } = view.item(view.searchItemIds('')[0]);
  fireEvent.press(await screen.findByText(name));
  await press('button', 'Adjust');
  fireEvent.changeText(await screen.findByLabelText('Quantity'), '3');
  expect(strayTextsIn([screen.toJSON()].flat())).toEqual([]);

  await pressBack();
  await screen.findByText('Discard changes?');
  await pressBack();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  await pressBack();
  await press('button', 'Discard');
  await screen.findByRole('button', { name: 'Adjust' });
  expect(screen.queryByLabelText('Quantity')).toBeNull();
});
