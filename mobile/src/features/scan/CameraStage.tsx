import { INVALID_BARCODE } from '@mbi/domain';
import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Box,
  FrameContext,
  Group,
  IconButton,
  isTextLarge,
  Row,
  Scroller,
  Text,
} from '@/components';
import { HardwareScanner, type Scanner } from '@/platform/camera';
import { size, space, usePalette } from '@/theme';

import { CameraTrouble } from './CameraTrouble';
import type { CodeInput } from './useCodeInput';
import { Viewfinder } from './Viewfinder';

interface Props {
  title: string;
  subtitle?: string;
  input: CodeInput;
  /** These lie over the picture, so that the frame holds still while they come and go. */
  results?: ReactNode;
  /** The controls under the thumb. */
  children?: ReactNode;
}

function hintFor({ status, isHolding }: Scanner): string {
  if (status === 'starting') return 'Starting the camera…';
  return isHolding ? 'Move it away to scan it again' : 'Point at a barcode';
}

/** The frame of every screen that scans. */
export function CameraStage({ title, subtitle, input, results, children }: Props): ReactNode {
  const { scanner, cameraProblem, inFront, readCount, refusal, enter } = input;
  const backgroundColor = usePalette().ground;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <Box style={[styles.fill, { backgroundColor, paddingBottom: bottom }]}>
      <Box style={styles.picture}>
        {scanner.preview}
        {!cameraProblem && (
          <Viewfinder readCount={readCount} hint={inFront ? hintFor(scanner) : ''} />
        )}
        <Box style={[styles.over, safe, cameraProblem && { backgroundColor }]}>
          <Bar title={title} subtitle={subtitle} scanner={scanner} />
          {cameraProblem && <CameraTrouble problem={cameraProblem} scanner={scanner} />}
          <Scroller
            tabIndex={isTextLarge() ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            style={[styles.column, styles.results, isTextLarge() && styles.belowFrame]}
          >
            {refusal && (
              <Group>
                <Row problem title={INVALID_BARCODE} detail={refusal} />
              </Group>
            )}
            {results}
          </Scroller>
        </Box>
      </Box>
      {children ? <Box style={[styles.column, styles.controls]}>{children}</Box> : null}
      {inFront && <HardwareScanner onText={enter} />}
    </Box>
  );
}

function Bar(props: { title: string; subtitle?: string; scanner: Scanner }): ReactNode {
  const { hasTorch, torchOn, toggleTorch } = props.scanner;
  const { exit, badge } = useContext(FrameContext);
  return (
    <Box style={styles.bar}>
      {exit && <IconButton icon="chevron-left" label="Back" onPress={exit.onPress} />}
      <Box style={[styles.fill, !exit && styles.indented]}>
        <Text role="heading" strong numberOfLines={1}>
          {props.title}
        </Text>
        {props.subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {props.subtitle}
          </Text>
        ) : null}
      </Box>
      {badge}
      {hasTorch && (
        <IconButton
          icon={torchOn ? 'flashlight-off' : 'flashlight'}
          label={torchOn ? 'Turn torch off' : 'Turn torch on'}
          onPress={toggleTorch}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { position: 'relative', flex: 1, overflow: 'hidden' },
  // A tap between the bar and the results reaches the camera, which focuses there.
  over: {
    position: 'relative',
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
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
