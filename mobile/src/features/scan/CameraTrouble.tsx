import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type Action, EmptyState } from '@/components';
import type { CameraProblem, Scanner } from '@/platform/camera';
import { space } from '@/theme';

const NO_ACCESS = 'Camera access is off';

function explain(
  problem: CameraProblem,
  { retry, openSettings }: Scanner,
): [title: string, remedy: string, action?: Action] {
  const tryAgain = { label: 'Try again', onPress: retry };
  switch (problem) {
    case 'denied':
      return [
        NO_ACCESS,
        'Scanning needs your permission to use the camera.',
        { label: 'Allow camera', onPress: retry },
      ];
    case 'blocked':
      return openSettings
        ? [
            NO_ACCESS,
            'To scan, give this app permission to use the camera.',
            { label: 'Open settings', onPress: openSettings },
          ]
        : [
            NO_ACCESS,
            'To scan, give camera permission in the site settings, beside the address bar.',
            tryAgain,
          ];
    case 'insecure':
      return [
        'The camera needs https',
        'Browsers allow the camera only at an https address or on localhost.',
      ];
    case 'no-camera':
      return ['No camera found', 'A hardware scanner works here too.', tryAgain];
    case 'busy':
      return ['The camera is in use', 'Close the other app that is using it.', tryAgain];
    case 'failed':
      return ['The camera stopped', 'Try again, or restart the app.', tryAgain];
  }
}

/** Stands where the picture would be. */
export function CameraTrouble(props: { problem: CameraProblem; scanner: Scanner }): ReactNode {
  const [title, remedy, action] = explain(props.problem, props.scanner);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.centre}
    >
      <EmptyState
        icon="camera-off-outline"
        title={title}
        message={`${remedy} You can still type a code below.`}
        action={action}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', marginVertical: -space.xl },
});
