import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, themed } from '@/theme';

export interface PanelHandle {
  /** Brings it back after it was dragged away. */
  expand(): void;
}

export interface PanelProps {
  ref: Ref<PanelHandle>;
  onDraggedAway(): void;
  children: ReactNode;
}

export const SLIDE_MS = 160;
export const HANDLE_HEIGHT = 20;

export function Handle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={usePanelStyles().grip} />
    </View>
  );
}

export const usePanelStyles = themed(colors => ({
  card: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  grip: { width: 36, height: space.xs, borderRadius: radius.pill, backgroundColor: colors.line },
}));

const styles = StyleSheet.create({
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
