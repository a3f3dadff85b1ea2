import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
  role?: 'button' | 'radio';
  onPress: Press;
}

export function Chip({ label, selected, icon, role = 'button', onPress }: ChipProps): ReactNode {
  const shape = useShapes()[selected ? 'solid' : 'outlined'];
  const tone = selected ? 'onInk' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? Boolean(selected) : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, shape]}>
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** One choice among a few, all in view. */
export function Chips<Value extends string>({
  label,
  options,
  value,
  onChange,
  trailing,
}: ChoiceProps<Value> & { trailing?: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minWidth: size.target, maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    minHeight: size.target - space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    // Round for one line, and clear of the text in several.
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
