import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size } from '@/theme';

import { Icon } from '../Icon/Icon';
import { type Press, Touchable } from '../Touchable/Touchable';

export function TickMark({ checked }: { checked: boolean }): ReactNode {
  return checked ? (
    <Icon name="check-circle" size={22} />
  ) : (
    <Icon name="circle-outline" size={22} tone="muted" />
  );
}

/** A tick that is a target of its own, for the `leading` of a row that opens something else. */
export function Tick(props: { label: string; checked: boolean; onPress: Press }): ReactNode {
  const { label, checked, onPress } = props;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.target}
    >
      <TickMark checked={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: size.target + 2,
    minHeight: size.target,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingStart: 16,
    outlineOffset: -2,
  },
});
