import { type ReactNode, useContext } from 'react';
import { Keyboard, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FrameContext, Group, IconButton, isTextLarge, Row, Text } from '@/components';
import type { Scanner } from '@/platform/camera';
import { ForcedDark, size, space, usePalette } from '@/theme';

import { CameraTrouble } from './CameraTrouble';
import type { CodeInput } from './useCodeInput';
import { Viewfinder } from './Viewfinder';

interface Props {
  title: string;
  subtitle?: string;
  /** Stands in the place of the title and the sync badge. */
  heading?: ReactNode;
  input: CodeInput;
  /** These lie over the picture, so that the frame holds still while they come and go. */
  results?: ReactNode;
  /** The controls under the thumb. */
  children?: ReactNode;
  /** A strip across the whole width, below the controls. */
  footer?: ReactNode;
}

function hintFor({ status, isHolding }: Scanner): string {
  if (status === 'starting') return 'Starting the camera…';
  return isHolding ? 'Move it away to scan it again' : 'Point at a barcode';
}

/** Only the on-screen keyboard: the unseen field of a hardware scanner has to keep the focus. */
function closeKeyboard(): void {
  if (Keyboard.isVisible()) Keyboard.dismiss();
}

/** The frame of every screen that scans. It is dark in either scheme. */
export function CameraStage(props: Props): ReactNode {
  return (
    <ForcedDark>
      {props.input.inFront && <StatusBar barStyle="light-content" />}
      <Stage {...props} />
    </ForcedDark>
  );
}

function Stage(props: Props): ReactNode {
  const { title, subtitle, heading, input, results, children, footer } = props;
  const { scanner, cameraProblem, inFront, readCount, refusal } = input;
  const backgroundColor = usePalette().ground;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.fill, { backgroundColor, paddingBottom: bottom }]}>
      <View testID="picture" onTouchEnd={closeKeyboard} style={styles.picture}>
        {scanner.preview}
        {!cameraProblem && (
          <Viewfinder readCount={readCount} hint={inFront ? hintFor(scanner) : ''} />
        )}
        <View style={[styles.over, safe, cameraProblem && { backgroundColor }]}>
          <Bar scanner={scanner} hasBadge={!heading}>
            {heading ?? <Titles title={title} subtitle={subtitle} />}
          </Bar>
          {cameraProblem && <CameraTrouble problem={cameraProblem} scanner={scanner} />}
          <ScrollView
            tabIndex={isTextLarge() ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            style={[styles.column, styles.results, isTextLarge() && styles.belowFrame]}
          >
            {refusal && (
              <Group>
                <Row problem title={refusal.reason} detail={refusal.hint} />
              </Group>
            )}
            {results}
          </ScrollView>
        </View>
      </View>
      {children ? <View style={[styles.column, styles.controls]}>{children}</View> : null}
      {footer}
    </View>
  );
}

function Titles({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <>
      <Text role="heading" strong numberOfLines={1}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
}

function Bar(props: { scanner: Scanner; hasBadge: boolean; children: ReactNode }): ReactNode {
  const { hasTorch, torchOn, toggleTorch } = props.scanner;
  const { exit, badge } = useContext(FrameContext);
  return (
    <View style={styles.bar}>
      {exit && <IconButton icon="chevron-left" label="Back" onPress={exit.onPress} />}
      <View style={[styles.fill, !exit && styles.indented]}>{props.children}</View>
      {props.hasBadge && badge}
      {hasTorch && (
        <IconButton
          icon={torchOn ? 'flashlight-off' : 'flashlight'}
          label={torchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={toggleTorch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { flex: 1, overflow: 'hidden' },
  // A tap between the bar and the results reaches the camera, which focuses there.
  over: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  bar: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  indented: { paddingStart: space.md },
  column: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    paddingHorizontal: space.md,
  },
  results: { flexGrow: 0, maxHeight: '60%', marginBottom: -space.sm },
  belowFrame: { maxHeight: '36%' },
  controls: { paddingVertical: space.md, gap: space.sm },
});
