import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Press, Problem, Text, Touchable } from '@/components';
import { size, space } from '@/theme';

interface Props {
  problem?: string;
  /** What a tap does, for screen readers. */
  hint?: string;
  onPress?: Press;
  children: ReactNode;
}

/** What Save would do, or why it cannot. Its height holds, so that no control moves under a thumb. */
export function SavePreview({ problem, hint, onPress, children }: Props): ReactNode {
  const words = problem ? (
    <Problem message={problem} />
  ) : (
    <Text variant="label" tone={onPress ? 'ink' : 'muted'} center style={onPress && styles.link}>
      {children}
    </Text>
  );
  if (!onPress) return <View style={styles.effect}>{words}</View>;
  return (
    <Touchable accessibilityHint={hint} onPress={onPress} style={[styles.effect, styles.target]}>
      {words}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  effect: {
    minHeight: space.xl,
    marginTop: -12,
    marginBottom: -space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  target: {
    minHeight: size.target,
    marginBottom: -12,
    paddingHorizontal: space.md,
    alignSelf: 'center',
  },
  link: { textDecorationLine: 'underline' },
});
