import { MAX_LENGTH } from '@mbi/domain';
import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { Input, SubmitContext } from '@/components';
import { size, space, textSize } from '@/theme';

/** One quiet line until it is wanted. Its text lines up with that of a group's rows. */
export function NoteField(props: { value: string; onChange(note: string): void }): ReactNode {
  return (
    <Input
      aria-label="Note"
      placeholder="Add a note"
      autoComplete="off"
      returnKeyType="done"
      maxLength={MAX_LENGTH.note}
      value={props.value}
      onChangeText={props.onChange}
      onSubmitEditing={useContext(SubmitContext)}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  // Safari zooms in on a field whose text is smaller than 16.
  note: { minHeight: size.target, paddingHorizontal: space.md, fontSize: textSize.label + 1 },
});
