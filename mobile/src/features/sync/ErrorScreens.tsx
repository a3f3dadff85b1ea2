import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { messageOf, Screen } from '@/components';
import { useDevice } from '@/hooks';
import { device } from '@/platform/device';

export function UnreadableStorageScreen(): ReactNode {
  return (
    <Screen
      title="Your data did not open"
      subtitle="Nothing has been changed or overwritten. Do not reinstall the app or clear its data: unsent changes would go with it."
      error={useDevice(state => state.storageProblem ?? undefined)}
      bottomActions={[{ label: 'Try again', primary: true, onPress: () => device.start() }]}
    />
  );
}

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen
      title="Something went wrong"
      subtitle="Everything that you saved is safe on this device, and still syncs."
      error={messageOf(error)}
      bottomActions={[{ label: 'Try again', primary: true, onPress: () => resetErrorBoundary() }]}
    />
  );
}
