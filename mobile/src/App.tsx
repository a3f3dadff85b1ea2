import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ConfirmHost, SnackbarHost } from '@/components';
import { CrashScreen, UnreadableStorageScreen } from '@/features/sync/ErrorScreens';
import { useDevice } from '@/hooks';
import { RootNavigator } from '@/navigators/RootNavigator';
import { device } from '@/platform/device';
import { HardwareScannerHost } from '@/platform/hardwareScanner';
import { GestureRoot } from '@/platform/motion';
import { ThemeProvider, useIsDark, usePalette } from '@/theme';

export function App(): ReactNode {
  useEffect(() => {
    device.start();
  }, []);
  return (
    <Provider store={device.store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <Window />
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

function Window(): ReactNode {
  const phase = useDevice(state => state.phase);
  const backgroundColor = usePalette().ground;
  return (
    <GestureRoot style={[styles.window, { backgroundColor }]}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <ConfirmHost>
          {phase === 'unreadable' && <UnreadableStorageScreen />}
          {(phase === 'signedIn' || phase === 'signedOut') && <RootNavigator />}
          <SnackbarHost />
          <HardwareScannerHost />
        </ConfirmHost>
      </ErrorBoundary>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
