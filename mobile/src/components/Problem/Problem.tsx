import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, usePalette } from '@/theme';

import { useSpokenAlert } from '../Announcer/useSpokenAlert';
import { Box } from '../Elements/elements';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

/** Why something cannot be saved, as an inverted pill that screen readers speak. */
export function Problem({ message }: { message: string }): ReactNode {
  const backgroundColor = usePalette().ink;
  useSpokenAlert(message);
  return (
    <Box role="alert" style={[styles.pill, { backgroundColor }]}>
      <Icon name="alert-outline" size={16} tone="onInk" />
      <Text variant="caption" tone="onInk" strong style={styles.message}>
        {message}
      </Text>
    </Box>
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
