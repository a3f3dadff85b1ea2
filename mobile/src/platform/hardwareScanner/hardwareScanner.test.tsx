import { labelLinkOf } from '@mbi/domain';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { eventsOfKeys, focus } from '../../../testing/native/textField';
import { HardwareScannerHost, ScanProofInput, useHardwareScanner } from '.';

const BOLT = '4006381333931';
const LABEL = labelLinkOf('https://stock.example.com', {
  kind: 'zone',
  id: '019a0c1e-7b52-7c3d-8e4f-5a6b7c8d9e0f',
});

let scans, submitted;

function Listener({ into = scans }) {
  useHardwareScanner(text => into.push(text));
  return null;
}

/** Like a quantity: short, selected on arrival, and tidied as it is typed. */
function Quantity({ initial, maxLength = 7 }) {
  const [value, setValue] = useState(initial);
  return (
    <ScanProofInput
      aria-label="Quantity"
      inputMode="numeric"
      autoFocus
      selectTextOnFocus
      maxLength={maxLength}
      submitBehavior="submit"
      value={value}
      onChangeText={text => setValue(text.replace(/^0+|\D/g, ''))}
      onSubmitEditing={() => submitted.push(value)}
    />
  );
}

function Name() {
  const [value, setValue] = useState('');
  return <ScanProofInput aria-label="Name" autoFocus value={value} onChangeText={setValue} />;
}

const wait = ms => act(() => jest.advanceTimersByTime(ms));

function open(children = null) {
  render(
    <>
      <Listener />
      <HardwareScannerHost />
      {children}
    </>,
  );
  wait(500);
}

function type(keys, gapMs) {
  for (const deliver of eventsOfKeys(keys, gapMs)) act(deliver);
  wait(500);
}

beforeEach(() => {
  jest.useFakeTimers();
  [scans, submitted] = [[], []];
});

const SET_UPS = [
  ['Enter', `${BOLT}\n`],
  ['two Enters', `${BOLT}\n\n`],
  ['Tab', `${BOLT}\t`],
  ['no ending', BOLT],
  ['a prefix', `]E0${BOLT}\n`],
  ['a French layout', `'àà-"_&"""ç"&\n`],
  ['a French layout and a prefix', `$Eà'àà-"_&"""ç"&\n`],
  ['an iPhone’s French layout', '‘àà§”!&”””ç”&\n'],
  ['a Czech layout', 'čééžšá+šššíš+\n'],
];

test.each(SET_UPS)('three scans with %s are three reads, and raise no keyboard', (_, keys) => {
  open();
  for (let scan = 0; scan < 3; scan++) type(keys);
  expect([scans, focus.isKeyboardUp]).toEqual([[BOLT, BOLT, BOLT], false]);
});

test.each(SET_UPS)('a scan with %s neither fills nor saves a quantity', (_, keys) => {
  // Its 4 is also the code's first digit, which so changes nothing.
  open(<Quantity initial="4" />);
  expect(focus.field.props.accessibilityLabel).toBe('Quantity');
  type(keys);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('4');
  expect([scans, submitted]).toEqual([[BOLT], []]);
});

test.each([
  ['a code with leading zeros', '00123457'],
  ['a code with a wrong check digit', '4006381333932'],
  ['a SKU', 'WSH-6'],
  ['a label', LABEL],
])('%s is handed over as it is, in a field or not', (_, text) => {
  for (const field of [null, <Quantity initial="" />]) {
    open(field);
    type(`${text}\n`);
    screen.unmount();
  }
  expect([scans, submitted]).toEqual([[text, text], []]);
});

test('a label is read through a French layout', () => {
  const garbled = 'httpsM!!stock:exq,ple:co,!brqnches!wone!à&çqàc&e)èb(é)èc"d)_e\'f)(q-bèc_dçeàf';
  open();
  type(`${garbled}\n`);
  expect(scans).toEqual([LABEL]);
});

test('dictated words stay in a field for words, where a barcode is still a scan', () => {
  open(<Name />);
  type('Oat milk 500 ml');
  type(BOLT);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Oat milk 500 ml');
  expect(scans).toEqual([BOLT]);
});

test('a SKU with no ending does not fill a quantity', () => {
  open(<Quantity initial="4" />);
  type('WSH-6-ZINC');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('4');
  expect(scans).toEqual(['WSH-6-ZINC']);
});

test('a slow scanner is known by its valid code', () => {
  open(<Quantity initial="" />);
  type(`${BOLT}\n`, 70);
  expect([scans, submitted]).toEqual([[BOLT], []]);
});

test.each([
  ['12', 250],
  ['120', 30],
  ['1000000', 90],
])('a person types %s at %d ms a key, and it is saved', (keys, gapMs) => {
  open(<Quantity initial="1" />);
  type(`${keys}\n`, gapMs);
  expect([scans, submitted]).toEqual([[], [keys]]);
});

test('a person’s typing is still cut to the field’s length', () => {
  open(<Quantity initial="" />);
  type(BOLT, 200);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(BOLT.slice(0, 7));
  expect(scans).toEqual([]);
});

test('a person who finishes a valid code, or holds Backspace, has not scanned', () => {
  open(<Quantity initial="" maxLength={32} />);
  type(BOLT, 600);
  const { field } = focus;
  expect(field.text).toBe(BOLT);
  for (let length = BOLT.length; length > 2; length--) {
    field.selection = [length - 1, length];
    act(field.insert('', 30));
  }
  wait(500);
  expect([scans, field.text]).toEqual([[], '40']);
});

test.each([
  ['no field', null],
  ['a quantity', <Quantity initial="12" />],
])('two scans into %s stay two, while JavaScript is behind', (_, field) => {
  open(field);
  const events = [...eventsOfKeys(`${BOLT}\n`), ...eventsOfKeys('73513537\n')];
  for (const deliver of events) act(deliver);
  type(`${BOLT}\n`);
  expect([scans, focus.field.text]).toEqual([[BOLT, '73513537', BOLT], field ? '12' : '']);
});

test('a handheld that enters the whole code at once is read each time', () => {
  open();
  for (let scan = 0; scan < 2; scan++) {
    act(focus.field.insert(BOLT, 1000));
    wait(500);
  }
  expect(scans).toEqual([BOLT, BOLT]);
});

test('the listener that came last takes the scans, until it goes', () => {
  const onTop = [];
  const screens = isCovered => (
    <>
      <Listener />
      <HardwareScannerHost />
      {isCovered && <Listener into={onTop} />}
    </>
  );
  render(screens(false));
  for (const isCovered of [true, false]) {
    screen.rerender(screens(isCovered));
    wait(500);
    type(`${BOLT}\n`);
  }
  expect([onTop, scans]).toEqual([[BOLT], [BOLT]]);
});
