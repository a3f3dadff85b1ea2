import { createContext, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, textSize } from '@/theme';

import { useRowLine } from '../Group/Group';
import { Problem } from '../Problem/Problem';
import { Text } from '../Text/Text';
import { Input, type InputProps } from './Input';

/** What Enter does in the fields of an editor or a sheet. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

/** False where fields lie on a sheet and line up with its edge, not with a card's. */
export const InsetContext = createContext(true);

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
  const margin = useContext(InsetContext) && styles.inset;
  const [focused, setFocused] = useState(Boolean(rest.autoFocus));
  return (
    <View style={line}>
      <View style={styles.row}>
        <View style={styles.entry}>
          <Text
            aria-hidden
            variant="caption"
            tone={focused ? 'ink' : 'muted'}
            strong={focused}
            style={[styles.label, margin]}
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
            style={[styles.input, margin]}
            {...rest}
          />
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {error ? (
        <View style={[styles.error, margin]}>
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
  inset: { paddingHorizontal: space.md },
  label: { paddingTop: 10, pointerEvents: 'none' },
  // The input reaches up under its label, so that the whole row takes a tap.
  input: {
    marginTop: -LABEL_HEIGHT,
    minHeight: size.row + 12,
    paddingTop: LABEL_HEIGHT,
    paddingBottom: space.sm,
    paddingHorizontal: 0,
    fontSize: textSize.body,
  },
  trailing: { paddingEnd: space.xs },
  error: { paddingBottom: 12, alignItems: 'flex-start' },
});
