import { zonePath } from '@mbi/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { useView } from '@/hooks';
import { useAsk } from '@/navigation';
import { radius, size, space, useColors } from '@/theme';

import type { ZoneQuestion } from '../zones/zoneSearch';

interface Props {
  label: string;
  question: ZoneQuestion;
  value: string | undefined;
  onChange(zoneId: string): void;
}

/** The zone that a sheet works in. A tap changes it. */
export function ZoneField({ label, question, value, onChange }: Props): ReactNode {
  const ask = useAsk();
  const colors = useColors();
  const path = useView(view => (value ? zonePath(view, value) : 'Choose a zone'));
  return (
    <Touchable
      aria-label={`${label}: ${path}`}
      onPress={() => ask('ZonePicker', question, onChange)}
      style={[styles.field, { borderColor: value ? colors.line : colors.ink }]}
    >
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="label" strong numberOfLines={2} style={styles.path}>
        {path}
      </Text>
      <Icon name="chevron-down" size={20} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    paddingEnd: 12,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  path: { flex: 1 },
});
