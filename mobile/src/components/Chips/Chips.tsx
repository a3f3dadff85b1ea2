import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, size, space, useShapes } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { type Press, Touchable } from '../Touchable/Touchable';

export interface ChoiceProps<Value extends string> {
  /** Names the set for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  /** Shares the width of its line with the others. */
  fills?: boolean;
  onPress: Press;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, selected, icon, role = 'button', fills, onPress } = props;
  const shape = useShapes()[selected ? 'solid' : 'outlined'];
  const tone = selected ? 'onInk' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={onPress}
      style={[styles.target, fills && styles.filling]}
    >
      <View style={[styles.pill, fills && styles.tight, shape]}>
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

interface LineProps {
  label: string;
  role?: 'toolbar' | 'radiogroup';
  fills?: boolean;
  children: ReactNode;
}

/** One line of chips. What does not fit scrolls sideways, out to the edges of the screen. */
export function ChipLine({ label, role = 'toolbar', fills, children }: LineProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.filling}
    >
      <View role={role} aria-label={label} style={[styles.line, fills && styles.close]}>
        {children}
      </View>
    </ScrollView>
  );
}

/** One choice among a few. With `fills`, they share the line, so that five fit on a phone. */
export function Chips<Value extends string>(
  props: ChoiceProps<Value> & { fills?: boolean },
): ReactNode {
  const { label, options, value, onChange, fills } = props;
  return (
    <ChipLine role="radiogroup" label={label} fills={fills}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          fills={fills}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipLine>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.md },
  line: { flexGrow: 1, flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  close: { gap: space.xs },
  filling: { flexGrow: 1 },
  target: { minWidth: size.target, maxWidth: 240, paddingVertical: space.xs, outlineOffset: -2 },
  pill: {
    minHeight: size.target - space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  tight: { paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
