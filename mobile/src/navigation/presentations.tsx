import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ReactNode, useContext, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Box,
  EarlyContext,
  type Frame,
  FrameContext,
  KeyboardRoom,
  OnceOpen,
  SafeEdges,
  useDismissKey,
} from '@/components';
import { GestureRoot } from '@/platform/motion';
import { radius, size, space, useFills, useIsWide, usePalette } from '@/theme';

import { holdAsker } from './askers';
import { Cover } from './Cover';
import { useGoBack } from './hooks';
import { Place } from './Place';
import type { Layout, Route } from './routes';
import { presentationOf } from './routeTable';
import { Scheme } from './Scheme';
import { useStackRoutes } from './Stack';
import { TABS_ROUTE } from './tabs';

export const TRANSITION_MS = 200;
/** A phone on its side is wide, and has no height to spare beside its keyboard. */
const SHORT_WINDOW = 500;

export function optionsOf(
  { title, presentation }: Route,
  { wide, still }: { wide: boolean; still: boolean },
): NativeStackNavigationOptions {
  if (!presentation) return { title, animation: 'none' };
  const moving = presentation === 'sheet' || wide ? 'fade' : 'slide_from_bottom';
  return {
    title,
    presentation: 'transparentModal',
    animation: still ? 'none' : moving,
    animationDuration: TRANSITION_MS,
  };
}

/** One screen of the root stack, as its route asks to be presented. */
export const layoutOf =
  (of: Route): Layout =>
  ({ route, children }) => (
    <Place routeKey={route.key}>
      <Layer routeKey={route.key}>
        <GestureRoot style={styles.fill}>
          <Scheme dark={of.dark}>
            {of.presentation && <Presented of={of}>{children}</Presented>}
            {!of.presentation && (of.name === TABS_ROUTE ? children : <Entry>{children}</Entry>)}
          </Scheme>
        </GestureRoot>
      </Layer>
    </Place>
  );

function Layer({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const wide = useIsWide();
  const routes = useStackRoutes();
  const index = routes.findIndex(({ key }) => key === routeKey);
  const hiders = (index < 0 ? [] : routes.slice(index + 1)).map(({ name }) => {
    const presentation = presentationOf(name);
    return presentation === 'fullScreen' || (presentation === 'modal' && !wide);
  });
  return (
    <Cover covered={hiders.includes(true)} behind={hiders[0] === false}>
      {children}
    </Cover>
  );
}

/** Centres its children, clear of the system's bars: a tablet's task bar outgrows any margin. */
function Middle({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const margin = useWindowDimensions().height < SHORT_WINDOW ? 0 : space.lg;
  const clear = { paddingTop: Math.max(top, margin), paddingBottom: Math.max(bottom, margin) };
  return (
    <Box style={when ? [styles.middle, clear] : styles.fill}>
      <SafeEdges without={when && 'all'}>{children}</SafeEdges>
    </Box>
  );
}

/** A screen on the way in, which in a wide window keeps a form's proportions. */
function Entry({ children }: { children: ReactNode }): ReactNode {
  const wide = useIsWide();
  return (
    <KeyboardRoom>
      <Middle when={wide}>
        <Box style={[styles.fill, wide && styles.entry]}>{children}</Box>
      </Middle>
    </KeyboardRoom>
  );
}

function Presented({ of, children }: { of: Route; children: ReactNode }): ReactNode {
  const { line } = usePalette();
  const fills = useFills();
  const goBack = useGoBack();
  const kind = of.presentation === 'modal' ? 'cancel' : 'back';
  const frame = useMemo<Frame>(() => ({ exit: { kind, onPress: goBack } }), [goBack, kind]);
  const floating = useIsWide() && of.presentation === 'modal';
  useDismissKey(goBack, !useContext(EarlyContext));
  const ground = of.presentation !== 'sheet' && fills.ground;
  return (
    <Box onAccessibilityEscape={goBack} style={[styles.fill, floating ? fills.scrim : ground]}>
      <KeyboardRoom>
        <Middle when={floating}>
          <Box style={[styles.fill, floating && [styles.card, { borderColor: line }]]}>
            <FrameContext value={frame}>{children}</FrameContext>
          </Box>
        </Middle>
      </KeyboardRoom>
      <OnceOpen effect={() => holdAsker(of.name)} />
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  entry: { width: size.dialog, maxHeight: 540 },
  card: {
    width: size.dialog,
    maxHeight: 720,
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
});
