import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, usePalette } from '@/theme';

import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useSpokenAlert } from './useSpokenAlert';

/** Why something cannot be saved, as an inverted pill that screen readers speak. */
export function Problem({ message }: { message: string }): ReactNode {
  const backgroundColor = usePalette().ink;
  useSpokenAlert(message);
  return (
    <View role="alert" style={[styles.pill, { backgroundColor }]}>
      <Icon name="alert-outline" size={16} tone="onInk" />
      <Text variant="caption" tone="onInk" strong style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
  message: { flexShrink: 1 },
});
