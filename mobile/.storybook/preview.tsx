import '../web/page.css';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Preview } from '@storybook/react-vite';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmHost, SnackbarHost } from '@/components';
import { ForcedDark, space, ThemeProvider, usePalette } from '@/theme';

const Stack = createNativeStackNavigator();

/** What the app puts around a screen. A story that is a frame itself gets no margin. */
function Stage({ frame, children }: { frame: boolean; children: ReactNode }): ReactNode {
  const backgroundColor = usePalette().ground;
  return (
    <View style={{ height: useWindowDimensions().height }}>
      <SafeAreaProvider>
        <ConfirmHost>
          <NavigationContainer documentTitle={{ enabled: false }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Story">
                {() => (
                  <View style={[styles.stage, !frame && styles.margin, { backgroundColor }]}>
                    {children}
                  </View>
                )}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
          <SnackbarHost />
        </ConfirmHost>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  margin: { padding: space.md, gap: space.md },
});

const preview: Preview = {
  parameters: { layout: 'fullscreen' },
  globalTypes: { scheme: { toolbar: { icon: 'contrast', items: ['system', 'dark'] } } },
  decorators: [
    (Story, { globals, parameters }) => (
      <ThemeProvider>
        <ForcedDark when={globals.scheme === 'dark'}>
          <Stage frame={Boolean(parameters.frame)}>
            <Story />
          </Stage>
        </ForcedDark>
      </ThemeProvider>
    ),
  ],
};

export default preview;
