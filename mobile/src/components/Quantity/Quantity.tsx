import { formatQuantity } from '@mbi/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Icon } from '../Icon/Icon';
import { isTextLarge, Text } from '../Text/Text';

interface Props {
  /** A number is grouped by the device's locale; text such as "+5" is shown as it is. */
  value: number | string;
  /** Shows a change: "48 → 84". */
  before?: number;
  unit?: string;
  /** Includes a change that the server has not confirmed yet. */
  pending?: boolean;
  large?: boolean;
  /** Grey, for a part of a total, or for what is only on offer. */
  quiet?: boolean;
}

/** A longer change takes two lines, to leave room for its row's title. */
const MOST_FIGURES_IN_LINE = 6;

export function Quantity({ value, before, unit, pending, large, quiet }: Props): ReactNode {
  const clock = pending && (
    <Icon
      name="clock-outline"
      size={large ? 20 : 16}
      tone="muted"
      label="Pending"
      style={!large && styles.clock}
    />
  );
  const isLongChange = before !== undefined && `${before}${value}`.length > MOST_FIGURES_IN_LINE;
  const small = [styles.small, !isTextLarge() && [styles.atEnd, isLongChange && styles.stacked]];
  return (
    <View style={large ? styles.large : small}>
      {!large && clock}
      {before !== undefined && (
        <Text tone="muted" style={styles.figures}>{`${formatQuantity(before)} →`}</Text>
      )}
      <Text
        variant={large ? 'quantity' : 'body'}
        strong={!large && !quiet}
        tone={quiet ? 'muted' : 'ink'}
        style={styles.figures}
      >
        {typeof value === 'number' ? formatQuantity(value) : value}
      </Text>
      {unit ? (
        <Text variant={large ? 'body' : 'caption'} tone="muted" numberOfLines={1}>
          {unit}
        </Text>
      ) : null}
      {large && clock}
    </View>
  );
}

const styles = StyleSheet.create({
  small: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
  atEnd: { justifyContent: 'flex-end', maxWidth: '50%' },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-end' },
  large: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  clock: { alignSelf: 'center', marginEnd: space.xs },
  figures: { fontVariant: ['tabular-nums'] },
});
