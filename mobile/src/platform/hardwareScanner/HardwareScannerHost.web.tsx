import { useEffect } from 'react';

import { detector, useIsListening } from './listeners';
import type { Burst } from './ScanDetector';

type Field = HTMLInputElement | HTMLTextAreaElement;

interface KeyBurst extends Burst {
  typed: string;
  /** The same keys on a US keyboard, which is what a scanner means by them. */
  byPosition: string;
  putBack: Map<Field, () => void>;
}

const US_SIGNS: Record<string, string> = {
  Minus: '-',
  Slash: '/',
  Semicolon: ':',
  Period: '.',
  BracketRight: ']',
};

const usKeyOf = ({ code, key }: KeyboardEvent): string =>
  /^(?:Digit|Numpad|Key)(.)$/.exec(code)?.[1] ?? US_SIGNS[code] ?? key;

/** A line feed or a carriage return can arrive as Control with J or M. */
const isEnding = ({ key, code, ctrlKey }: KeyboardEvent): boolean =>
  key === 'Enter' || key === 'Tab' || (ctrlKey && (code === 'KeyJ' || code === 'KeyM'));

const fieldOf = ({ target }: Event): Field | null =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement ? target : null;

function rememberText(field: Field): () => void {
  const { value, selectionStart, selectionEnd } = field;
  return () => {
    // React hears of a value only when it is set past its own setter, as the browser sets it.
    Reflect.set(Object.getPrototypeOf(field), 'value', value, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
    if (selectionStart !== null) field.setSelectionRange(selectionStart, selectionEnd);
  };
}

function startBurst(field: Field | null): KeyBurst {
  const burst: KeyBurst = {
    typed: '',
    byPosition: '',
    putBack: new Map(),
    inField: field !== null,
    takesWords: field !== null && field.inputMode !== 'numeric',
    readings: () => [burst.typed, burst.byPosition],
    finish: wasScan => wasScan && burst.putBack.forEach(restore => restore()),
  };
  return burst;
}

/** Returns whether the key is to be kept from the page. */
function takeKey(event: KeyboardEvent): boolean {
  if (event.repeat || event.isComposing) return false;
  if (isEnding(event)) return detector.ending(event.timeStamp);
  if (event.key?.length !== 1 || event.ctrlKey || event.metaKey) return false;
  const field = fieldOf(event);
  // Space presses the focused button, unless it is within a scan.
  if (!field && event.key === ' ' && !detector.isInBurst) return false;
  const burst = detector.key(event.timeStamp, () => startBurst(field));
  if (field && !burst.putBack.has(field)) burst.putBack.set(field, rememberText(field));
  burst.typed += event.key;
  burst.byPosition += usKeyOf(event);
  return !field;
}

function onKeyDown(event: KeyboardEvent): void {
  if (!takeKey(event)) return;
  event.preventDefault();
  event.stopPropagation();
}

/** Mounted once. It sees each key before the focused element does. */
export function HardwareScannerHost(): null {
  const isListening = useIsListening();
  useEffect(() => {
    if (!isListening) return undefined;
    const stop = new AbortController();
    const options = { capture: true, signal: stop.signal };
    addEventListener('keydown', onKeyDown, options);
    addEventListener('pointerdown', () => detector.interrupt(), options);
    return () => stop.abort();
  }, [isListening]);
  return null;
}
