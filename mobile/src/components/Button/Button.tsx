import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, size, space, useShapes } from '@/theme';

import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { type Press, Touchable } from '../Touchable/Touchable';

export interface Action {
  label: string;
  onPress: Press;
  icon?: IconName;
  primary?: boolean;
  disabled?: boolean;
  /** Takes little of a bar, to leave room for a long label beside it. */
  slim?: boolean;
}

/** A list that may have gaps, as `[allowed && entry]` leaves them. */
export type Sparse<T> = readonly (T | false | null | undefined | '')[];
export const compact = <T,>(list: Sparse<T> = []): T[] => list.filter(Boolean) as T[];

interface Props extends Action {
  /** Text alone, without a shape. */
  plain?: boolean;
  /** Smaller text, for one of several in a line. */
  dense?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  primary,
  plain,
  dense,
  disabled,
  style,
  onPress,
}: Props): ReactNode {
  const filled = disabled ? 'faint' : 'solid';
  const shape = useShapes()[primary ? filled : 'outlined'];
  const inkTone = primary && !plain ? 'onInk' : 'ink';
  const tone = disabled ? 'muted' : inkTone;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, !plain && [styles.shaped, shape], style]}
    >
      {icon && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant={dense ? 'label' : 'body'}
        strong={!plain || primary}
        center
        tone={tone}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** `quiet` is for a row, whose quantity has to outweigh its icons. */
export function IconButton({
  icon,
  label,
  disabled,
  quiet,
  onPress,
}: Action & { icon: IconName; quiet?: boolean }): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={quiet ? 20 : 26} tone={disabled || quiet ? 'muted' : 'ink'} />
    </Touchable>
  );
}

/** Buttons side by side, which stack when their labels need the room. */
export function ActionBar({ actions }: { actions: Sparse<Action> }): ReactNode {
  const shown = compact(actions);
  const dense = shown.length > 2;
  return (
    <View style={[styles.bar, dense && styles.denseBar]}>
      {shown.map((action, index) => (
        <Button
          key={index}
          {...action}
          dense={dense}
          style={[styles.share, action.slim && styles.slim, dense && styles.dense]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    minWidth: size.target,
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.md,
  },
  shaped: {
    minHeight: size.row,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, minWidth: 112, maxWidth: '100%' },
  slim: { minWidth: size.target },
  denseBar: { gap: 6 },
  dense: { minWidth: 66, paddingHorizontal: 2 },
});
