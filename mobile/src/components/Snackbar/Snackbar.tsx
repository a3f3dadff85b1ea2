import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/platform/Overlay';
import { radius, size, space, useFills, useIsWide } from '@/theme';

import { useKeyboardTop } from '../Keyboard/useKeyboardTop';
import { createObservable } from '../observable';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { currentSnackbar, dismissSnackbar, type SnackbarMessage } from './snackbarMessages';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
// It floats above a screen's bottom actions and the tab bar, so the next job need not wait for it.
const ACTIONS_HEIGHT = 84;

export function SnackbarHost(): ReactNode {
  const snack = currentSnackbar.useValue();
  return snack && <Snackbar snack={snack} />;
}

const clearance = createObservable(ACTIONS_HEIGHT);

/** For a screen whose controls are not of the usual height: while it is in front, the snackbar clears these. */
export function SnackbarClearance({ height }: { height: number }): null {
  useFocusEffect(
    useCallback(() => {
      clearance.set(height);
      return () => clearance.set(ACTIONS_HEIGHT);
    }, [height]),
  );
  return null;
}

function Snackbar({ snack }: { snack: SnackbarMessage }): ReactNode {
  const fills = useFills();
  const lift = clearance.useValue();
  const bars = useSafeAreaInsets().bottom + (useIsWide() ? 0 : size.tabBar);
  const { height } = useSafeAreaFrame();
  const bottom = lift + Math.max(bars, height - (useKeyboardTop() ?? height));
  useEffect(() => {
    const shownMs = snack.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
    const timer = setTimeout(dismissSnackbar, shownMs);
    return () => clearTimeout(timer);
  }, [snack]);
  useEffect(() => snack.watch?.(dismissSnackbar), [snack]);

  const { message, action } = snack;
  const act = (): unknown => {
    dismissSnackbar();
    return action?.onPress();
  };
  return (
    <Overlay modal={false}>
      <View style={[styles.place, { bottom }]}>
        <View role="status" style={[styles.bar, fills.ink]}>
          <Text variant="label" tone="onInk" numberOfLines={4} style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable onPress={act} style={styles.action}>
              <Text variant="label" tone="onInk" strong>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: size.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: space.md, marginVertical: 14, pointerEvents: 'none' },
  action: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.md },
});
