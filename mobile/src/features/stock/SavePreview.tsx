import { formatQuantity } from '@mbi/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Problem, Text } from '@/components';
import { space } from '@/theme';

/** What Save would do, or why it cannot. Its height holds, so that no control moves under a thumb. */
export function SavePreview(props: { problem?: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.effect}>
      {props.problem ? (
        <Problem message={props.problem} />
      ) : (
        <Text variant="label" tone="muted" center>
          {props.children}
        </Text>
      )}
    </View>
  );
}

/** "30 → 25" */
export function BeforeAndAfter({ before, delta }: { before: number; delta: number }): ReactNode {
  return (
    <>
      {formatQuantity(before)}&nbsp;→&nbsp;
      <Text variant="label" strong>
        {formatQuantity(before + delta)}
      </Text>
    </>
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
});
