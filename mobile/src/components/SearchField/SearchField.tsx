import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, space, textSize, useFills } from '@/theme';

import { Input } from '../Field/Input';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';

export interface SearchProps {
  value: string;
  onChange: (query: string) => void;
  placeholder: string;
  onSubmit?: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ value, onChange, onSubmit, ...rest }: SearchProps): ReactNode {
  return (
    <View style={[styles.box, useFills().pressed]}>
      <Icon name="magnify" size={20} tone="muted" />
      <Input
        role="searchbox"
        aria-label="Search"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...rest}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" size={18} tone="muted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingStart: 12, borderRadius: radius.md },
  input: {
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
