// What the root stack puts around each kind of screen.
import { useIsFocused, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ConsumedInset,
  type Frame,
  FrameContext,
  Inert,
  KeyboardAvoider,
  useDismissKey,
} from '@/components';
import { useGoBack } from '@/navigation';
import { useDropResultCallbackOnClose } from '@/navigation/results';
import { GestureRoot } from '@/platform/motion';
import { radius, size, space, useFills, useIsWide, usePalette } from '@/theme';

type Layout = (props: { children: ReactElement }) => ReactElement;
type Parent = { children: ReactNode };

/** A phone on its side is wide, and has no height to spare beside its keyboard. */
const SHORT_WINDOW = 500;

export const tabsLayout: Layout = ({ children }) => <Coverable>{children}</Coverable>;
export const entryLayout: Layout = ({ children }) => <Entry>{children}</Entry>;
export const modalLayout: Layout = ({ children }) => <Modal kind="card">{children}</Modal>;
export const fullScreenLayout: Layout = ({ children }) => <Modal kind="full">{children}</Modal>;
export const sheetLayout: Layout = ({ children }) => (
  // On iOS a modal is outside the app's root view, and gestures need a root of their own there.
  <GestureRoot style={styles.fill}>
    <Modal kind="sheet">{children}</Modal>
  </GestureRoot>
);

/** A screen stays in view beneath a modal, and must be out of reach meanwhile. */
function Coverable({ children }: Parent): ReactNode {
  return <Inert when={!useIsFocused()}>{children}</Inert>;
}

/** Centres its children, clear of the system's bars: a tablet's task bar outgrows any margin. */
function Centered({ when, children }: Parent & { when: boolean }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const margin = useWindowDimensions().height < SHORT_WINDOW ? 0 : space.lg;
  const clear = { paddingTop: Math.max(top, margin), paddingBottom: Math.max(bottom, margin) };
  return (
    <View style={when ? [styles.centered, clear] : styles.fill}>
      <ConsumedInset edge={when && 'all'}>{children}</ConsumedInset>
    </View>
  );
}

/** A screen on the way in, which in a wide window keeps a form's proportions. */
function Entry({ children }: Parent): ReactNode {
  const wide = useIsWide();
  return (
    <Coverable>
      <KeyboardAvoider>
        <Centered when={wide}>
          <View style={[styles.fill, wide && styles.entry]}>{children}</View>
        </Centered>
      </KeyboardAvoider>
    </Coverable>
  );
}

/** A card fills a narrow window, and floats in a wide one. A sheet brings its own scrim. */
function Modal({ kind, children }: Parent & { kind: 'card' | 'full' | 'sheet' }): ReactNode {
  const { line } = usePalette();
  const fills = useFills();
  const goBack = useGoBack();
  const frame = useMemo<Frame>(
    () => ({ exit: { kind: kind === 'card' ? 'cancel' : 'back', onPress: goBack } }),
    [kind, goBack],
  );
  useDismissKey(goBack);
  useDropResultCallbackOnClose(useRoute().name);
  const floats = useIsWide() && kind === 'card';
  const background = floats ? fills.scrim : kind !== 'sheet' && fills.ground;
  return (
    <Coverable>
      <View onAccessibilityEscape={goBack} style={[styles.fill, background]}>
        <KeyboardAvoider>
          <Centered when={floats}>
            <View
              collapsable={false}
              style={[styles.fill, floats && [styles.card, { borderColor: line }]]}
            >
              <FrameContext value={frame}>{children}</FrameContext>
            </View>
          </Centered>
        </KeyboardAvoider>
      </View>
    </Coverable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  entry: { width: size.dialog, maxHeight: 540 },
  card: {
    width: size.dialog,
    maxHeight: 720,
    borderRadius: radius.lg,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
});
