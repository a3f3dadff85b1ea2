import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components';
import { ThemeProvider } from '@/theme';

/** Fills the page while the app cannot run in it. */
export function Notice(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <ThemeProvider>
      <View role="main" style={styles.page}>
        <EmptyState {...props} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
