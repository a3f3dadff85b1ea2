import { MAX_LENGTH } from '@mbi/domain';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { Button, Field } from '@/components';
import { focusAndSelect } from '@/platform/focus';
import { radius, usePalette } from '@/theme';

interface Props {
  onEnter(text: string): boolean;
  submitLabel?: string;
}

/** Manual entry. A refused code stays in the field, selected, to be mended or scanned over. */
export function CodeField({ onEnter, submitLabel = 'Look up' }: Props): ReactNode {
  const [text, setText] = useState('');
  const field = useRef<TextInput>(null);
  const backgroundColor = usePalette().card;
  const submit = (typed: string): void => {
    // An iPhone's number pad has no key that closes it, so an empty submit does.
    if (typed.trim() !== '' && !onEnter(typed)) return focusAndSelect(field.current, typed.length);
    setText('');
    Keyboard.dismiss();
  };
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.withoutLine}>
        <Field
          label="Barcode"
          placeholder="Type a code"
          value={text}
          ref={field}
          onChangeText={setText}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="search"
          maxLength={MAX_LENGTH.barcode}
          trailing={
            <Button
              plain
              primary
              label={submitLabel}
              disabled={text === ''}
              onPress={() => submit(text)}
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, overflow: 'hidden' },
  withoutLine: { marginTop: -StyleSheet.hairlineWidth },
});
