import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, space, useIsDark, usePalette } from '@/theme';

import type { ChoiceProps } from '../Chips/Chips';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';

/** Two or three modes of one control. */
export function Segmented<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const colors = usePalette();
  const track = [styles.track, { backgroundColor: colors.fill }];
  const thumb = {
    backgroundColor: useIsDark() ? colors.line : colors.card,
    borderColor: colors.line,
  };
  return (
    <View role="radiogroup" aria-label={props.label} style={track}>
      {props.options.map(({ value, label }) => {
        const checked = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={checked}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, checked && thumb]}>
              <Text variant="label" center strong={checked} tone={checked ? 'ink' : 'muted'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.md },
  target: { flex: 1, minHeight: size.target, padding: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
