import { type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FrameContext, IconButton, Problem, Text } from '@/components';
import { HardwareScanner } from '@/platform/camera';
import { size, space, useColors } from '@/theme';

import { CameraTrouble } from './CameraTrouble';
import type { CodeInput } from './useCodeInput';
import { Viewfinder } from './Viewfinder';

interface Props {
  title: string;
  subtitle?: string;
  input: CodeInput;
  /** Above the controls. It scrolls if room is short. */
  results?: ReactNode;
  /** The controls under the thumb. */
  children?: ReactNode;
}

function hintFor({ scanner }: CodeInput): string {
  if (scanner.status === 'starting') return 'Starting the camera…';
  return scanner.isHolding ? 'Move it away to scan it again' : 'Point at a barcode';
}

/** The frame of every screen that scans: the picture, a bar over it and a panel under it. */
export function CameraStage({ title, subtitle, input, results, children }: Props): ReactNode {
  const { scanner, cameraProblem, inFront, readCount, refusal, enter } = input;
  const { hasTorch, torchOn } = scanner;
  const { ground, scrim } = useColors();
  const { exit, badge } = useContext(FrameContext);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.fill, { backgroundColor: ground }]}>
      <View style={styles.picture}>
        {scanner.preview}
        {cameraProblem ? (
          <CameraTrouble problem={cameraProblem} scanner={scanner} />
        ) : (
          <Viewfinder readCount={readCount} hint={hintFor(input)} />
        )}
        <View style={[sides, { paddingTop: top, backgroundColor: scrim }]}>
          <View style={styles.bar}>
            {exit && <IconButton icon="chevron-left" label="Back" onPress={exit.onPress} />}
            <View style={[styles.fill, !exit && styles.indented]}>
              <Text role="heading" strong numberOfLines={1}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {badge}
            {hasTorch && (
              <IconButton
                icon={torchOn ? 'flashlight-off' : 'flashlight'}
                label={torchOn ? 'Turn torch off' : 'Turn torch on'}
                onPress={scanner.toggleTorch}
              />
            )}
          </View>
        </View>
      </View>
      <View style={[styles.panel, { marginBottom: bottom }]}>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
          {results}
        </ScrollView>
        {refusal && (
          <View style={styles.refusal}>
            <Problem message={refusal} />
          </View>
        )}
        {children}
      </View>
      {inFront && <HardwareScanner onText={enter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  picture: { flex: 1, minHeight: '36%', overflow: 'hidden' },
  bar: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  indented: { paddingStart: space.md },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    padding: space.md,
  },
  results: { flexGrow: 0 },
  refusal: { paddingBottom: space.sm },
});
