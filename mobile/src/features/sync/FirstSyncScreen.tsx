import { formatQuantity } from '@mbi/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, Text } from '@/components';
import { useCompany, useDevice } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { radius, space, usePalette } from '@/theme';

import { mismatchOf } from './wording';

/** The one time that the user waits: the company is not on this device yet. */
export function FirstSyncScreen(): ReactNode {
  const name = useCompany(view => view.name);
  const { loaded = 0, total = 0 } = useCompany(view => view.pullProgress) ?? {};
  const { connection, problem } = useDevice(state => state.sync);
  const mismatch = useCompany(view => mismatchOf(view)?.title);
  const needsSignIn = useDevice(state => state.needsSignIn);
  const colors = usePalette();
  const navigate = useNavigate();
  const percent = total > 0 ? Math.floor((100 * loaded) / total) : 0;
  const stalled = connection === 'offline' || connection === 'error' || Boolean(mismatch);
  const progress =
    total > 0 ? `${formatQuantity(loaded)} of ${formatQuantity(total)} records` : 'Connecting…';
  return (
    <Screen
      title={name}
      subtitle="Copying the company to this device. After this it opens at once, also offline."
      error={stalled ? (problem ?? mismatch ?? 'There is no connection.') : undefined}
      bottomActions={[
        { label: 'Companies', onPress: () => device.workspace.openCompany(null) },
        needsSignIn
          ? { label: 'Sign in', primary: true, onPress: () => navigate('SignInAgain') }
          : stalled && {
              label: 'Try again',
              primary: true,
              onPress: () => device.workspace.syncNow(),
            },
      ]}
    >
      <View style={styles.progress}>
        <Text variant="quantity">{percent}%</Text>
        <View
          role="progressbar"
          aria-label="First sync"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.line }]}
        >
          <View style={[styles.done, { width: `${percent}%`, backgroundColor: colors.ink }]} />
        </View>
        <Text variant="label" tone="muted">
          {stalled || needsSignIn ? 'Paused. It will carry on from here.' : progress}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.md, paddingHorizontal: space.sm, paddingTop: space.xl },
  track: { height: space.xs, borderRadius: radius.pill, overflow: 'hidden' },
  done: { flex: 1 },
});
