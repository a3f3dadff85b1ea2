import { zonePath } from '@mbi/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { radius, size, space, usePalette } from '@/theme';

import type { ZoneFilter } from '../zones/zoneSearch';

interface Props {
  /** The words before the zone's name, such as "Sell 5 from". */
  lead: string;
  filter: ZoneFilter;
  value: string | undefined;
  onChange(zoneId: string): void;
}

/** The movement as a sentence that ends in its zone. A tap changes the zone. */
export function ZoneField({ lead, filter, value, onChange }: Props): ReactNode {
  const navigate = useNavigate();
  const colors = usePalette();
  const path = useCompany(view => (value ? zonePath(view, value) : 'Choose a zone'));
  return (
    <Touchable
      accessibilityHint="Changes the zone"
      onPress={() => navigate('ZonePicker', filter, onChange)}
      style={[styles.field, { borderColor: value ? colors.line : colors.ink }]}
    >
      <Text variant="label" tone="muted" style={styles.sentence}>
        {value && `${lead} `}
        <Text variant="label" strong>
          {path}
        </Text>
      </Text>
      <Icon name="chevron-down" size={20} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    paddingEnd: 12,
    paddingVertical: 5,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  sentence: { flex: 1 },
});
