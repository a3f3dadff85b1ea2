import { MAX_LENGTH } from '@mbi/domain';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { Box, Button, dismissKeyboard, Field, focusAndSelect } from '@/components';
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
    if (typed.trim() === '') return;
    if (!onEnter(typed)) return focusAndSelect(field.current, typed.length);
    setText('');
    dismissKeyboard();
  };
  return (
    <Box style={[styles.card, { backgroundColor }]}>
      <Box style={styles.withoutLine}>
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
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.md, overflow: 'hidden' },
  withoutLine: { marginTop: -StyleSheet.hairlineWidth },
});
