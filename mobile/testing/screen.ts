// What a person does with the screen. Everything is found by role, label or text, and waited for.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PERSON_GAP_MS } from './native/textField';

type Words = string | RegExp;

// Long, since with a cold cache a screen's first use compiles its modules.
const WAIT = { timeout: 30_000, interval: 20 };
const CONTROL = /^(button|link|radio|checkbox|switch|menuitem)$/;
const ICON_GLYPHS = /[\u{f0000}-\u{fffff}]/gu;

export const sleep = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

/**
 * A native event, drawn at once. It returns nothing: awaiting the result of act() reopens its scope
 * for a moment, and React then warns about whatever the server's answers draw.
 */
export function happen(event: () => unknown) {
  act(() => void event());
}

const textOf = node =>
  typeof node === 'string' ? node.replace(ICON_GLYPHS, '') : node.children.map(textOf).join('');

const normalizer = (text: string) => text.replace(ICON_GLYPHS, '').replace(/\s+/g, ' ').trim();
const withText = (text: Words) => [
  ...screen.queryAllByText(text, { normalizer }),
  ...screen.queryAllByLabelText(text).filter(node => node.type === 'TextInput'),
];
const shownTexts = () => withText(/./).map(textOf).filter(Boolean);

/** Waits until `check` stops throwing. A failure lists what is on the screen. */
export function eventually<T>(check: () => T): Promise<Awaited<T>> {
  const onTimeout = ({ message }: Error) =>
    new Error(`${message}\n\nOn the screen: ${shownTexts().join(' | ')}`);
  return waitFor(check, { ...WAIT, onTimeout });
}

function lastOf<T>(found: T[], what: string): T {
  if (found.length === 0) throw new Error(`There is no ${what}`);
  return found.at(-1)!;
}

/** Phones refuse text outside a Text, which browsers and the test renderer draw. */
function refuseBareText(node) {
  if (typeof node === 'string') throw new Error(`"${node}" is not inside a Text`);
  if (!/Text$/.test(node.type)) node.children?.forEach(refuseBareText);
}

/** iOS has no such role, so React Navigation says it in the label. */
const isTab = ({ props }) => props.role === 'tab' || /, tab, \d/.test(props.accessibilityLabel);

/** Everything but a tab that can be tapped, and has `name` as its label or as one of its texts. */
export const controls = (name: Words) =>
  screen.queryAllByRole(CONTROL, { name }).filter(node => !isTab(node));

/** Of several, the topmost one whose whole name is `name`, or else the topmost one. */
export function control(name: Words) {
  const found = controls(name);
  const isWhole = node => (node.props.accessibilityLabel ?? textOf(node)) === name;
  return found.findLast(isWhole) ?? lastOf(found, `control "${name}"`);
}

async function press(find: () => ReturnType<typeof control>) {
  const target = await eventually(() => {
    const found = find();
    if (found.props.accessibilityState?.disabled) throw new Error(`"${textOf(found)}" is disabled`);
    return found;
  });
  fireEvent.press(target);
  await sleep(0);
  [screen.toJSON() ?? []].flat().forEach(refuseBareText);
}

/** Taps each in turn, once it is there and enabled. */
export async function tap(...names: Words[]) {
  for (const name of names) await press(() => control(name));
}

export const openTab = (name: string) =>
  press(() => lastOf(screen.queryAllByRole(/tab|button/, { name }).filter(isTab), `tab "${name}"`));

export const field = (label: Words) =>
  lastOf(
    screen.queryAllByLabelText(label).filter(node => node.type === 'TextInput'),
    `field "${label}"`,
  );

/** Taps each field, and types over what it holds. */
export async function fill(values: Record<string, string | number>) {
  for (const [label, value] of Object.entries(values)) {
    const native = (await eventually(() => field(label))).props.field;
    happen(() => native.focus());
    native.selection = [0, native.text.length];
    // In two goes, since text that arrives all at once may be a scanner's.
    for (const keys of [String(value).slice(0, 1), String(value).slice(1)]) {
      happen(native.insert(keys, PERSON_GAP_MS));
    }
  }
}

/** The keyboard's return key, in that field. */
export const submit = (label: Words) => happen(field(label).props.field.pressEnter(PERSON_GAP_MS));

/** Waits for each text, or a field with that label. */
export async function see(...texts: Words[]) {
  for (const text of texts) {
    await eventually(() => lastOf(withText(text), `text "${text}"`));
  }
}

/** Waits for one row, or other element that is read out as a whole, with all of these texts. */
export const seeRow = (...texts: Words[]) =>
  eventually(() => {
    const [first, ...others] = texts.map(name => screen.queryAllByRole(/./, { name }));
    const rows = first!.filter(row => others.every(found => found.includes(row)));
    return lastOf(rows, `row with ${texts.join(', ')}`);
  });

/**
 * Waits until the texts are shown in this order, with any others between them. Not for a
 * virtualised list, which reuses its rows in any order.
 */
export const seeInOrder = (...texts: string[]) =>
  eventually(() => {
    const left = [...texts];
    for (const shown of shownTexts()) if (normalizer(shown) === left[0]) left.shift();
    if (left.length > 0) throw new Error(`"${left[0]}" is not in its place`);
  });

export const seeNo = (text: Words) => eventually(() => expect(withText(text).length).toBe(0));

/** Taps Save, or the button of that name, and waits for its sheet or editor to close. */
export async function save(name: Words = 'Save') {
  await tap(name);
  await eventually(() => expect(controls(name).map(textOf)).toEqual([]));
}
