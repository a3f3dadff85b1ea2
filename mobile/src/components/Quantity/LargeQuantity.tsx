import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Quantity } from './Quantity';

/** The one large quantity under a screen's title. */
export function LargeQuantity(props: ComponentProps<typeof Quantity>): ReactNode {
  return (
    <View accessible testID="total" style={styles.place}>
      <Quantity large {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingStart: space.sm, paddingBottom: space.lg } });
