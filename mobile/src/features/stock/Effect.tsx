import { formatQuantity } from '@mbi/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Problem, Text } from '@/components';

/** What Save would do, or why it cannot. Its height holds, so that no control moves under a thumb. */
export function Effect(props: { problem?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.effect}>
      {props.problem ? <Problem message={props.problem} /> : props.children}
    </View>
  );
}

export function EffectLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="label" tone="muted" center numberOfLines={2}>
      {children}
    </Text>
  );
}

/** "30 → 25" */
export function BeforeAndAfter({ before, delta }: { before: number; delta: number }): ReactNode {
  return (
    <>
      {formatQuantity(before)} →{' '}
      <Text variant="label" strong>
        {formatQuantity(before + delta)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  effect: { minHeight: 40, alignItems: 'center', justifyContent: 'center' },
});
