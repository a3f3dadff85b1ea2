import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** While `when` holds, screen readers and the Tab key pass the children by. */
export function Inert({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  const forBrowsers = { inert: when };
  return (
    <View aria-hidden={when} collapsable={false} style={styles.fill} {...forBrowsers}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
