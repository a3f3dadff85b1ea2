import { ROLE_LABELS } from '@mbi/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { useCompany, useRole } from '@/hooks';
import { useNavigate } from '@/navigation';
import { size, space } from '@/theme';

/** Home's header: the open company and the user's role in it. */
export function CompanySwitch(): ReactNode {
  const name = useCompany(view => view.name);
  const role = ROLE_LABELS[useRole()];
  const navigate = useNavigate();
  return (
    <Touchable
      aria-label={`${name}, ${role}. Switch company`}
      onPress={() => navigate('SwitchCompany')}
      style={styles.control}
    >
      <Text variant="label" strong numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <View style={styles.role}>
        <Text variant="label" tone="muted">
          {role}
        </Text>
        <Icon name="chevron-down" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The role drops to a second line when a long name or a long badge needs the room.
  control: {
    flexShrink: 1,
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
    paddingVertical: 14,
    paddingStart: space.md,
    paddingEnd: space.sm,
  },
  role: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { maxWidth: '100%' },
});
