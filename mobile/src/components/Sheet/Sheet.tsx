import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareScanner } from '@/platform/hardwareScanner';
import { useScanSounds } from '@/platform/sounds';
import { size, space, useFills } from '@/theme';

import { Button, IconButton } from '../Button/Button';
import { SubmitContext } from '../Field/Field';
import { useLeaveGuard } from '../Form/useLeaveGuard';
import { useSubmit } from '../Form/useSubmit';
import { FormScrollView } from '../Keyboard/FormScrollView';
import { ModalView } from '../Modal/ModalView';
import { Problem } from '../Problem/Problem';
import { dismissSnackbar } from '../Snackbar/snackbarMessages';
import { isTextLarge, Text } from '../Text/Text';
import { Panel } from './Panel';
import { HANDLE_HEIGHT, type PanelHandle } from './panelParts';

interface Props {
  title: string;
  subtitle?: string;
  /** Holds typed work that is worth a question before it is dropped. */
  dirty?: boolean;
  error?: string;
  /** Leaves a hardware scanner's reads to the screen beneath. Otherwise they are refused. */
  passesScans?: boolean;
  saveLabel?: string;
  canSave?: boolean;
  /** Throw to show why it failed, or return false to stay open. Otherwise the sheet closes. */
  onSave?: () => unknown;
  children?: ReactNode;
}

/** With less room than this above the keyboard, the heading scrolls away to show the number. */
const CRAMPED_HEIGHT = 320;
const SCAN_REFUSED = 'That scan was not used. Save or close this first.';
// A browser scrolls an `overflow: hidden` box towards a focused field, which would leave the sheet
// hanging above the bottom edge.
const CLIPPED = { overflow: Platform.OS === 'web' ? 'clip' : 'hidden' } as ViewStyle;

/** The whole content of a route presented as a sheet. Its Save never scrolls away. */
export function Sheet(props: Props): ReactNode {
  const { title, subtitle, dirty = false, saveLabel = 'Save', canSave = true, onSave } = props;
  const { scrim } = useFills();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const panel = useRef<PanelHandle>(null);
  const [room, setRoom] = useState(useWindowDimensions().height);
  const { close, closeAsSaved } = useLeaveGuard(dirty, () => panel.current?.expand());
  const { run, failure } = useSubmit({ once: true });
  useEffect(dismissSnackbar, []);
  const playSound = useScanSounds();
  const [hasRefusedScan, setRefusedScan] = useState(false);
  // Otherwise a scanner would type its code as the quantity, and save it with its Enter.
  useHardwareScanner(() => {
    playSound('bad');
    setRefusedScan(true);
  }, isFocused && !props.passesScans);

  const save = (): Promise<void> =>
    run(async () => canSave && (await onSave?.()) !== false && closeAsSaved());
  const error = failure ?? props.error ?? (hasRefusedScan ? SCAN_REFUSED : undefined);
  const heading = <Heading title={title} subtitle={subtitle} onClose={close} />;
  const isCramped = room < CRAMPED_HEIGHT * (isTextLarge() ? 1.5 : 1);
  const fit = {
    maxHeight: room - insets.top - HANDLE_HEIGHT - space.sm,
    paddingBottom: insets.bottom + space.md,
  };
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={close}
        style={[StyleSheet.absoluteFill, scrim]}
      />
      <View style={[styles.column, CLIPPED]}>
        <Panel ref={panel} onDraggedAway={close}>
          <ModalView
            active={isFocused}
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={close}
            style={fit}
          >
            {!isCramped && heading}
            <FormScrollView>
              {isCramped && heading}
              <View style={styles.body}>
                <SubmitContext value={save}>{props.children}</SubmitContext>
              </View>
            </FormScrollView>
            <View style={styles.footer}>
              {error ? <Problem message={error} /> : null}
              {onSave && <Button primary label={saveLabel} disabled={!canSave} onPress={save} />}
            </View>
          </ModalView>
        </Panel>
      </View>
    </View>
  );
}

function Heading(props: { title: string; subtitle?: string; onClose(): void }): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {props.title}
        </Text>
        {props.subtitle ? (
          <Text variant="label" tone="muted" numberOfLines={2}>
            {props.subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="close" label="Close" onPress={props.onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: size.dialog, pointerEvents: 'box-none' },
  heading: {
    flexDirection: 'row',
    paddingStart: space.lg,
    paddingEnd: 12,
    alignItems: 'flex-start',
  },
  titles: { flex: 1, gap: 2, paddingTop: 10, paddingBottom: space.md },
  body: { paddingHorizontal: space.md, gap: 12 },
  footer: { paddingHorizontal: space.md, paddingTop: 12, gap: space.sm },
});
