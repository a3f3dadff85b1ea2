import { MAX_LENGTH } from '@mbi/domain';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput, View } from 'react-native';

import { Button, Field, IconButton } from '@/components';
import { focusAndSelect } from '@/platform/focus';
import { radius, usePalette } from '@/theme';

interface Props {
  /** Resolves to whether the text was taken. */
  onEnter(text: string): Promise<boolean>;
  submitLabel?: string;
  autoFocus?: boolean;
}

/** Manual entry. A refused code stays in the field, selected, to be mended or scanned over. */
export function CodeField({ onEnter, submitLabel = 'Look up', autoFocus }: Props): ReactNode {
  const [text, setText] = useState('');
  const [hasLetters, setHasLetters] = useState(false);
  const field = useRef<TextInput>(null);
  const backgroundColor = usePalette().card;
  const submit = async (typed: string): Promise<void> => {
    // An iPhone's number pad has no key that closes it, so an empty submit does.
    if (typed.trim() !== '' && !(await onEnter(typed)))
      return focusAndSelect(field.current, typed.length);
    setText('');
    Keyboard.dismiss();
  };
  const switchKeypad = (): void => {
    setHasLetters(!hasLetters);
    field.current?.focus();
  };
  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.withoutLine}>
        <Field
          label="Barcode"
          placeholder={hasLetters ? 'Type a SKU' : 'Type a code'}
          value={text}
          ref={field}
          autoFocus={autoFocus}
          onChangeText={setText}
          onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
          inputMode={hasLetters ? 'text' : 'numeric'}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          maxLength={MAX_LENGTH.sku}
          trailing={
            text === '' ? (
              <IconButton
                icon={hasLetters ? 'numeric' : 'alphabetical-variant'}
                label={hasLetters ? 'Use the number pad' : 'Use letters, for a SKU'}
                onPress={switchKeypad}
              />
            ) : (
              <Button plain primary label={submitLabel} onPress={() => submit(text)} />
            )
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
