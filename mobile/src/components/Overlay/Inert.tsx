import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

// Keeps the layout and the scroll position, but is neither restyled, painted nor found by a search.
const UNPAINTED = Platform.OS === 'web' && ({ contentVisibility: 'hidden' } as ViewStyle);

interface Props {
  when: boolean;
  /** Nothing of the children can be seen either. */
  unseen?: boolean;
  children: ReactNode;
}

/** While `when` holds, screen readers and the Tab key pass the children by. */
export function Inert({ when, unseen, children }: Props): ReactNode {
  const forBrowsers = { inert: when };
  const style = [styles.fill, unseen && UNPAINTED];
  return (
    <View aria-hidden={when} collapsable={false} style={style} {...forBrowsers}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
