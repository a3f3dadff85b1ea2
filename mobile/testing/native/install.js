/* eslint-env jest */
// Puts stand-ins where a phone has compiled code. All JavaScript above them is the real thing.

// The preset also replaces these, which hides what React Native does with props, focus and events.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Components/RefreshControl/RefreshControl');
jest.unmock('react-native/Libraries/Components/ScrollView/ScrollView');
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.unmock('react-native/Libraries/Components/View/View');
jest.unmock('react-native/Libraries/Components/View/ViewNativeComponent');
jest.unmock('react-native/Libraries/Image/Image');
jest.unmock('react-native/Libraries/Text/Text');

jest.mock('react-native/Libraries/NativeComponent/NativeComponentRegistry', () => {
  const get = name =>
    /TextInput/.test(name) ? require('./textField').TextField : require('./views').nativeView(name);
  return { get, getWithFallback_DEPRECATED: get, setRuntimeConfigProvider() {} };
});
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  findNodeHandle: view => view?._nativeTag ?? null,
  dispatchCommand: (view, command, args) => view.commands?.[command]?.(...args),
  sendAccessibilityEvent() {},
}));
jest.mock('react-native-nitro-modules', () => require('./modules').nitroModules);

const { NativeModules } = require('react-native');
Object.assign(NativeModules, require('./modules').modules, require('./network').modules);

// What React Native's start-up code installs, which the preset skips.
/* eslint-disable @react-native/no-deep-imports -- It exports these only as globals. */
const nodeFetch = global.fetch;
const { fetch: phoneFetch } = require('whatwg-fetch');
const { SHOP_ADDRESS } = require('./network');
Object.assign(global, {
  navigator: { product: 'ReactNative' },
  self: global,
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  WebSocket: require('react-native/Libraries/WebSocket/WebSocket').default,
  // The tests themselves reach the server directly, also while the phone is offline.
  fetch: (url, options) => (url.includes(SHOP_ADDRESS) ? phoneFetch : nodeFetch)(url, options),
  requestIdleCallback: task => setTimeout(task),
  cancelIdleCallback: request => clearTimeout(request),
});
