import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { radius, size, space, textSize, useColors } from '@/theme';

import { Box } from '../Elements/elements';
import { WITHOUT_RING } from '../Field/Field';
import { Icon } from '../Icon/Icon';
import { scaled } from '../Text/scaled';
import { MAX_TEXT_SCALE } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

export interface SearchProps {
  value: string;
  onChange: (query: string) => void;
  placeholder: string;
  onSubmit?: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, onSubmit, ...rest }: SearchProps): ReactNode {
  const colors = useColors();
  return (
    <Box style={[styles.box, { backgroundColor: colors.pressed }]}>
      <Icon name="magnify" size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label="Search"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
        placeholderTextColor={colors.muted}
        cursorColor={colors.ink}
        selectionColor={colors.muted}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        // A hardware scanner ends each code with Enter, and needs the focus for the next.
        submitBehavior="submit"
        blurOnSubmit={false}
        style={scaled([styles.input, { color: colors.ink }], MAX_TEXT_SCALE)}
        {...rest}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" size={18} tone="muted" />
        </Touchable>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingStart: 12, borderRadius: radius.md },
  input: {
    ...WITHOUT_RING,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    fontSize: textSize.body,
  },
  clear: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
