import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space, useFills, useIsWide } from '@/theme';

import { Box } from '../Elements/elements';
import { useKeyboardTop } from '../Frame/keyboard';
import { Overlay } from '../Overlay/Overlay';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import {
  dismissSnackbar,
  freeBottomSlot,
  type SnackbarMessage,
  snackbarSlot,
} from './snackbarMessages';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;
// It floats above a screen's bottom actions and the tab bar, so the next job need not wait for it.
const ACTIONS_HEIGHT = 84;
const TAB_BAR_HEIGHT = 56;

export function SnackbarHost(): ReactNode {
  const snack = snackbarSlot.useValue();
  // What the message is about, such as a new quantity, is painted first.
  const shown = useDeferredValue(snack);
  return snack && shown && <Snackbar snack={shown} />;
}

/** False if it has gone already, or the next message is waiting to be drawn. */
function dismissIfCurrent(snack: SnackbarMessage): boolean {
  if (snackbarSlot.get() !== snack) return false;
  dismissSnackbar();
  return true;
}

function Snackbar({ snack }: { snack: SnackbarMessage }): ReactNode {
  const fills = useFills();
  const lift = freeBottomSlot.useValue() ? space.md : ACTIONS_HEIGHT;
  const bars = useSafeAreaInsets().bottom + (useIsWide() ? 0 : TAB_BAR_HEIGHT);
  const { height } = useSafeAreaFrame();
  const bottom = lift + Math.max(bars, height - (useKeyboardTop() ?? height));
  useEffect(() => {
    const shownMs = snack.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
    const timer = setTimeout(() => dismissIfCurrent(snack), shownMs);
    return () => clearTimeout(timer);
  }, [snack]);

  const { message, action } = snack;
  const act = (): unknown => dismissIfCurrent(snack) && action?.onPress();
  return (
    <Overlay modal={false}>
      <Box style={[styles.place, { bottom }]}>
        <Box role="status" style={[styles.bar, fills.ink]}>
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
        </Box>
      </Box>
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
