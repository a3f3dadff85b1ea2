import { createContext, type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { size, space, textSize, useColors } from '@/theme';

import { Box } from '../Elements/elements';
import { useRowLine } from '../Group/Group';
import { Problem } from '../Problem/Problem';
import { scaled } from '../Text/scaled';
import { MAX_TEXT_SCALE, Text } from '../Text/Text';

/** What Enter does in the fields of an editor or a sheet. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

/** False where fields lie on a sheet and line up with its edge, not with a card's. */
export const InsetContext = createContext(true);

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** A control beside the text, such as a scan button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A row of a group that takes text. */
export function Field({ label, error, trailing, onFocus, onBlur, ...rest }: FieldProps): ReactNode {
  const colors = useColors();
  const line = useRowLine();
  const submit = useContext(SubmitContext);
  const margin = useContext(InsetContext) && styles.inset;
  const [focused, setFocused] = useState(false);
  return (
    <Box style={line}>
      <Box style={styles.row}>
        <Box style={styles.entry}>
          <Text
            aria-hidden
            variant="caption"
            tone={focused ? 'ink' : 'muted'}
            strong={focused}
            style={[styles.label, margin]}
          >
            {label}
          </Text>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={colors.muted}
            cursorColor={colors.ink}
            selectionColor={colors.muted}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            returnKeyType="done"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={submit}
            onFocus={event => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={scaled([styles.input, margin, { color: colors.ink }], MAX_TEXT_SCALE)}
            {...rest}
          />
        </Box>
        {trailing ? <Box style={styles.trailing}>{trailing}</Box> : null}
      </Box>
      {error ? (
        <Box style={[styles.error, margin]}>
          <Problem message={error} />
        </Box>
      ) : null}
    </Box>
  );
}

/** Drops the browser's ring from an input that shows its focus in another way. */
export const WITHOUT_RING = { outlineWidth: 0, outlineStyle: 'solid' } as const;

const LABEL_HEIGHT = 28;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1 },
  inset: { paddingHorizontal: space.md },
  label: { paddingTop: 10, pointerEvents: 'none' },
  // The input reaches up under its label, so that the whole row takes a tap.
  input: {
    ...WITHOUT_RING,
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
