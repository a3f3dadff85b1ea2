import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, textSize } from '@/theme';

import { useRowLine } from '../Group/Group';
import { RevealFieldContext } from '../Keyboard/FormScrollView';
import { Problem } from '../Problem/Problem';
import { Text } from '../Text/Text';
import { Input, type InputProps } from './Input';

/** What Enter does in the fields of an editor or a sheet. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

export interface FieldProps extends InputProps {
  label: string;
  error?: string;
  /** A control beside the text, such as a scan button. */
  trailing?: ReactNode;
}

/** A row of a group that takes text. */
export function Field({ label, error, trailing, onFocus, onBlur, ...rest }: FieldProps): ReactNode {
  const line = useRowLine();
  const submit = useContext(SubmitContext);
  const [focused, setFocused] = useState(Boolean(rest.autoFocus));
  const reveal = useContext(RevealFieldContext);
  // The focus alone would leave the error of a form's lowest field out of sight.
  useEffect(() => {
    if (error && focused) reveal();
  }, [error, focused, reveal]);
  return (
    <View style={line}>
      <View style={styles.row}>
        <View style={styles.entry}>
          <Text
            aria-hidden
            variant="caption"
            tone={focused ? 'ink' : 'muted'}
            strong={focused}
            style={styles.label}
          >
            {label}
          </Text>
          <Input
            aria-label={label}
            aria-invalid={Boolean(error)}
            returnKeyType="done"
            onSubmitEditing={submit}
            onFocus={event => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={styles.input}
            {...rest}
          />
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error ? (
        <View style={styles.error}>
          <Problem message={error} />
        </View>
      ) : null}
    </View>
  );
}

const LABEL_HEIGHT = 28;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1 },
  label: { paddingTop: 10, paddingHorizontal: space.md, pointerEvents: 'none' },
  // The input reaches up under its label, so that the whole row takes a tap.
  input: {
    marginTop: -LABEL_HEIGHT,
    minHeight: size.row + 12,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: space.sm,
    paddingHorizontal: space.md,
    fontSize: textSize.body,
  },
  trailing: { paddingEnd: space.xs },
  error: { paddingHorizontal: space.md, paddingBottom: 12, alignItems: 'flex-start' },
});
