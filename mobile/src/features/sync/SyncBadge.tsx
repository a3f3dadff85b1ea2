import { type Badge, badgeOf } from '@mbi/sync';
import { type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Icon, type IconName, Text, Touchable } from '@/components';
import { useDevice } from '@/hooks';
import { useNavigate } from '@/navigation';
import { radius, size, space, useShapes } from '@/theme';

const ICONS: Record<Badge['state'], IconName> = {
  syncing: 'sync',
  synced: 'check',
  pending: 'clock-outline',
  offline: 'cloud-off-outline',
  error: 'sync-alert',
  signIn: 'account-alert-outline',
  rejected: 'alert-outline',
  notice: 'information-outline',
};

/** With `quiet`, it is shown only when there is something to say. */
export function SyncBadge({ quiet }: { quiet?: boolean }): ReactNode {
  // After a save, the new quantity is painted first.
  const { state, label } = useDeferredValue(useDevice(badgeOf, shallowEqual));
  const shapes = useShapes();
  const navigate = useNavigate();
  if (quiet && (state === 'synced' || state === 'syncing')) return null;

  const needsUser = state === 'rejected' || state === 'signIn';
  const tone = needsUser ? 'onInk' : 'ink';
  const shape = needsUser ? shapes.solid : shapes.outlined;
  return (
    <Touchable
      accessibilityHint="Opens the pending changes"
      onPress={() => navigate('Pending')}
      style={styles.target}
    >
      <View style={[styles.pill, shape]}>
        <Icon name={ICONS[state]} size={15} tone={tone} />
        <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    minHeight: size.target,
    maxWidth: '62%',
    justifyContent: 'center',
    marginEnd: space.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
