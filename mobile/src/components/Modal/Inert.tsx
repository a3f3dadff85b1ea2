import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. While `when` holds, screen readers and a browser's Tab key pass it by. */
export function Inert({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return (
    // A collapsable view would gain a native view with `aria-hidden`, and move its children into it.
    <View collapsable={false} aria-hidden={when} {...{ inert: when }} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
