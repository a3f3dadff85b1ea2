import { type ReactNode, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, type View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, useFills, usePalette } from '@/theme';

import { Button, IconButton } from '../Button/Button';
import { Box, Gauge, Target } from '../Elements/elements';
import { inBrowsers } from '../Elements/inBrowsers';
import { InsetContext, SubmitContext } from '../Field/Field';
import { holdFocus } from '../Frame/focus';
import { FormScroll } from '../Frame/FormScroll';
import { type Exits, LeaveGuard } from '../Frame/LeaveGuard';
import { OnceOpen } from '../Frame/OnceOpen';
import { useAttempt } from '../Frame/useAttempt';
import { WhileInFront } from '../Frame/WhileInFront';
import { Problem } from '../Problem/Problem';
import { dismissSnackbar } from '../Snackbar/snackbarMessages';
import { isTextLarge, Text } from '../Text/Text';
import { Panel } from './Panel';
import { HANDLE_HEIGHT, type PanelHandle } from './panelParts';
import { vanishThen } from './vanish';

interface Props {
  title: string;
  subtitle?: string;
  /** Holds typed work that is worth a question before it is dropped. */
  dirty?: boolean;
  error?: string;
  saveLabel?: string;
  canSave?: boolean;
  /** Throw to show why it failed, or return false to stay open. Otherwise the sheet closes. */
  onSave?: () => unknown;
  children: ReactNode;
}

/** With less room than this above the keyboard, the heading scrolls away to show the number. */
const CRAMPED_HEIGHT = 320;
// A browser scrolls what is merely hidden towards a focused field, and would leave the sheet
// hanging above the bottom edge.
const CLIPPED = { overflow: Platform.OS === 'web' ? 'clip' : 'hidden' } as ViewStyle;

/** The whole content of a route presented as a sheet. Its Save never scrolls away. */
export function Sheet(props: Props): ReactNode {
  const { title, subtitle, dirty = false, saveLabel = 'Save', canSave = true, onSave } = props;
  const { scrim } = useFills();
  const insets = useSafeAreaInsets();
  const whole = useRef<View>(null);
  const sheet = useRef<PanelHandle>(null);
  const exits = useRef<Exits>(null);
  const dialog = useRef<View>(null);
  const [room, setRoom] = useState(useWindowDimensions().height);
  const { attempt, failure } = useAttempt({ once: true });

  const close = (): void => exits.current?.close();
  const save = (): Promise<void> =>
    attempt(async () => {
      // Read first: the form may be gone by the end of the save.
      const guard = exits.current!;
      if (!canSave || (await onSave?.()) === false) return false;
      guard.markSaved();
      return vanishThen(whole.current, guard.close);
    });
  const error = failure ?? props.error;
  const heading = <Heading title={title} subtitle={subtitle} onClose={close} />;
  const isCramped = room < CRAMPED_HEIGHT * (isTextLarge() ? 1.5 : 1);
  const fit = {
    maxHeight: room - insets.top - HANDLE_HEIGHT - space.sm,
    paddingBottom: insets.bottom + space.md,
  };
  return (
    <Gauge
      ref={whole}
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <Target
        pressedColor={usePalette().scrim}
        aria-hidden
        tabIndex={-1}
        onPress={close}
        style={[StyleSheet.absoluteFill, scrim]}
      />
      <Box style={[styles.column, CLIPPED]}>
        <Panel ref={sheet} onDraggedAway={close}>
          <Box
            ref={dialog}
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={close}
            style={fit}
          >
            {!isCramped && heading}
            <FormScroll>
              {isCramped && heading}
              <Box style={styles.body}>
                <SubmitContext value={save}>
                  <InsetContext value={false}>{props.children}</InsetContext>
                </SubmitContext>
              </Box>
            </FormScroll>
            <Box style={styles.footer}>
              {error ? <Problem message={error} /> : null}
              {onSave && <Button primary label={saveLabel} disabled={!canSave} onPress={save} />}
            </Box>
          </Box>
        </Panel>
      </Box>
      <LeaveGuard ref={exits} dirty={dirty} onStay={() => sheet.current?.expand()} />
      <OnceOpen effect={dismissSnackbar} />
      <WhileInFront effect={() => holdFocus(dialog.current)} />
    </Gauge>
  );
}

function Heading(props: { title: string; subtitle?: string; onClose(): void }): ReactNode {
  return (
    <Box style={styles.heading}>
      <Box style={styles.titles}>
        <Text role="heading" variant="heading">
          {props.title}
        </Text>
        {props.subtitle ? (
          <Text variant="label" tone="muted" numberOfLines={2}>
            {props.subtitle}
          </Text>
        ) : null}
      </Box>
      <IconButton icon="close" label="Close" onPress={props.onClose} />
    </Box>
  );
}

const styles = StyleSheet.create({
  room: {
    position: 'relative',
    flex: 1,
    alignItems: 'center',
    // Lets a saved sheet vanish without being painted again.
    ...inBrowsers({ willChange: 'opacity' }),
  },
  column: {
    position: 'relative',
    flex: 1,
    width: '100%',
    maxWidth: size.dialog,
    pointerEvents: 'box-none',
  },
  heading: {
    flexDirection: 'row',
    paddingStart: space.lg,
    paddingEnd: 12,
    alignItems: 'flex-start',
  },
  titles: { flex: 1, gap: 2, paddingTop: 10, paddingBottom: space.md },
  body: { paddingHorizontal: space.lg, gap: 12 },
  footer: { paddingHorizontal: space.lg, paddingTop: 12, gap: space.sm },
});
