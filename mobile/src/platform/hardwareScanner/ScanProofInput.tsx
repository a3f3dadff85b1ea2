import { type ReactNode, type Ref, useLayoutEffect, useRef, useState } from 'react';
import { TextInput, type TextInputChangeEvent, type TextInputProps } from 'react-native';

import { readingsOf } from './layouts';
import { detector, useIsListening } from './listeners';
import type { Burst } from './ScanDetector';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
}

interface FieldBurst extends Burst {
  text: string;
  changes: number;
}

/** With fewer, a person has only finished or mended what the field held. */
const MIN_KEYS_TO_REPLACE = 4;

/** What `after` has in place of what was selected in `before`. */
function insertedInto(before: string, after: string): string {
  let [start, end] = [0, 0];
  const room = Math.min(before.length, after.length);
  while (start < room && before[start] === after[start]) start++;
  while (start + end < room && before.at(-1 - end) === after.at(-1 - end)) end++;
  return after.slice(start, after.length - end);
}

const hasGrownFrom = (before: string, after: string): boolean =>
  after.length > before.length &&
  insertedInto(before, after).length === after.length - before.length;

/**
 * A controlled TextInput that hands a scan to `useHardwareScanner`, and goes back to its value.
 * A phone sends keys to the focused field alone, and Android tells only the text that results.
 */
export function ScanProofInput(props: Props): ReactNode {
  const { value = '', maxLength, onChangeText, onSubmitEditing, onBlur, ...rest } = props;
  const isListening = useIsListening();
  // While keys pour in, the field is neither cut short nor corrected, or some would be lost.
  const [typed, setTyped] = useState<string | null>(null);
  const ownBurst = useRef<FieldBurst>(null);
  const lastScan = useRef<{ value: string; text: string }>(null);
  const change = useRef(onChangeText);
  useLayoutEffect(() => {
    change.current = onChangeText;
  });

  function startBurst(text: string): FieldBurst {
    // The native field refuses to go back if the next scan has begun, and then holds both.
    const held = lastScan.current && hasGrownFrom(lastScan.current.text, text) && lastScan.current;
    const before = held || { value, text: value };
    const burst: FieldBurst = {
      text,
      changes: 0,
      inField: !rest['aria-hidden'],
      takesWords: !rest['aria-hidden'] && rest.inputMode !== 'numeric',
      readings() {
        const inserted = insertedInto(before.text, burst.text);
        // Keys that replace a selection leave no trace where they match it.
        const mayBeWhole = Math.max(inserted.length, burst.changes) >= MIN_KEYS_TO_REPLACE;
        return (mayBeWhole ? [inserted, burst.text] : [inserted]).flatMap(readingsOf);
      },
      finish(wasScan) {
        lastScan.current = wasScan ? { value: before.value, text: burst.text } : null;
        ownBurst.current = null;
        setTyped(null);
        if (wasScan) change.current?.(before.value);
      },
    };
    return burst;
  }

  function onChange({ nativeEvent: { text }, timeStamp }: TextInputChangeEvent): void {
    if (!isListening) return onChangeText?.(text);
    // A scanner never deletes, and a held Backspace is as quick as one.
    if (!ownBurst.current || text.length < ownBurst.current.text.length) detector.interrupt();
    const burst = (ownBurst.current = detector.key(timeStamp, () => startBurst(text)));
    burst.text = text;
    burst.changes++;
    setTyped(text);
    onChangeText?.(text.slice(0, maxLength));
  }

  return (
    <TextInput
      {...rest}
      value={typed ?? value}
      maxLength={isListening ? undefined : maxLength}
      onChange={onChange}
      onSubmitEditing={event => {
        if (!(isListening && detector.ending(event.timeStamp))) onSubmitEditing?.(event);
      }}
      onBlur={event => {
        // This is all that a field hears of Tab.
        if (ownBurst.current) detector.ending(event.timeStamp);
        onBlur?.(event);
      }}
    />
  );
}
