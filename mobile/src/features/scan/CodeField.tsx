import { MAX_LENGTH } from '@mbi/domain';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button, Field } from '@/components';
import { radius, useColors } from '@/theme';

interface Props {
  onEnter(text: string): boolean;
  submitLabel?: string;
}

/** Manual entry. A refused code stays in the field, selected, to be mended or scanned over. */
export function CodeField({ onEnter, submitLabel = 'Look up' }: Props): ReactNode {
  const [text, setText] = useState('');
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const backgroundColor = useColors().card;
  const submit = (typed: string): void => {
    if (typed.trim() === '') return;
    if (!onEnter(typed)) return setSelection({ start: 0, end: typed.length });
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
          selection={selection}
          onSelectionChange={() => setSelection(undefined)}
          onChangeText={typed => {
            setSelection(undefined);
            setText(typed);
          }}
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
