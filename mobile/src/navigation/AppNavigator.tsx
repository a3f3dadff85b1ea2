import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo } from 'react';

import { dismissSnackbar } from '@/components';
import { useDevice } from '@/hooks';
import { useReducedMotion } from '@/platform/motion';
import { useIsDark, useIsWide, usePalette } from '@/theme';

import { linkingOf } from './linking';
import { layoutOf, optionsOf } from './presentations';
import { NO_PARAMS } from './routes';
import { Stack } from './Stack';
import { stageOf } from './stages';

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }): string =>
    [options?.title, 'Multi Branch Inventory'].filter(Boolean).join(' · '),
};

export function AppNavigator(): ReactNode {
  const stage = useDevice(stageOf);
  const companyId = useDevice(state => state.view?.companyId);
  const linking = useMemo(() => linkingOf(stage), [stage]);
  const surroundings = { wide: useIsWide(), still: useReducedMotion() };
  const dark = useIsDark();
  const { card, ink, line } = usePalette();
  const theme = useMemo(() => {
    // Each screen brings its own ground, and a tab's first screen shows through its stack.
    const colors = { background: 'transparent', card, text: ink, border: line };
    return { ...DefaultTheme, dark, colors: { ...colors, primary: ink, notification: ink } };
  }, [dark, card, ink, line]);
  // An Undo must not outlive the company that it belongs to, or the user's place in it.
  useEffect(() => dismissSnackbar, [companyId, stage]);

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* A new key drops every open screen, so nothing of one company is shown in another. */}
        <Stack.Group navigationKey={`${stage[0].name} ${companyId}`}>
          {stage.map(of => (
            <Stack.Screen
              key={of.name}
              name={of.name}
              component={of.component}
              initialParams={NO_PARAMS}
              options={optionsOf(of, surroundings)}
              layout={layoutOf(of)}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
