import { MAX_LENGTH } from '@mbi/domain';
import type { ReactNode } from 'react';

import { Field } from '@/components';

export function NoteField(props: { value: string; onChange(note: string): void }): ReactNode {
  return (
    <Field
      label="Note"
      placeholder="Optional"
      autoComplete="off"
      maxLength={MAX_LENGTH.note}
      value={props.value}
      onChangeText={props.onChange}
    />
  );
}
