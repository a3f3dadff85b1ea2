import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { space, useFills, usePalette } from '@/theme';

interface Props {
  /** The frame flashes each time that this rises. */
  readCount: number;
  hint: string;
}

const FLASH = { toValue: 0, duration: 350, useNativeDriver: Platform.OS !== 'web' };
const FLASH_OPACITY = 0.8;
const CORNER_SIDE = 32;
const CORNER_WEIGHT = 3;
/** The corners stand on the dimmed surround, where they show against white labels too. */
const CORNER_OFFSET = -space.sm;

/** The frame to aim with, in the middle of the camera's picture. */
export function Viewfinder({ readCount, hint }: Props): ReactNode {
  const { ink } = usePalette();
  const dimmed = [styles.surround, useFills().scrim];
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (readCount === 0) return;
    opacity.setValue(FLASH_OPACITY);
    Animated.timing(opacity, FLASH).start();
  }, [opacity, readCount]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.whole]}>
      <View style={dimmed}>
        <Text variant="label" center maxFontSizeMultiplier={1.3} style={styles.hint}>
          {hint}
        </Text>
      </View>
      <View style={styles.band}>
        <View style={dimmed} />
        <View style={styles.frame}>
          <Animated.View style={[styles.flash, { opacity, backgroundColor: ink }]} />
          {CORNERS.map((corner, index) => (
            <View key={index} style={[styles.corner, corner, { borderColor: ink }]} />
          ))}
        </View>
        <View style={dimmed} />
      </View>
      <View style={dimmed} />
    </View>
  );
}

const TOP = { top: CORNER_OFFSET, borderTopWidth: CORNER_WEIGHT };
const BOTTOM = { bottom: CORNER_OFFSET, borderBottomWidth: CORNER_WEIGHT };
const LEFT = { left: CORNER_OFFSET, borderLeftWidth: CORNER_WEIGHT };
const RIGHT = { right: CORNER_OFFSET, borderRightWidth: CORNER_WEIGHT };
const CORNERS = [TOP, BOTTOM].flatMap(end => [LEFT, RIGHT].map(side => ({ ...end, ...side })));

const styles = StyleSheet.create({
  whole: { pointerEvents: 'none' },
  surround: { flex: 1, justifyContent: 'flex-end' },
  hint: { marginHorizontal: space.md, marginBottom: space.lg },
  band: { height: '28%', flexDirection: 'row', zIndex: 1 },
  frame: { width: '76%', maxWidth: 480, zIndex: 1 },
  flash: { flex: 1, margin: CORNER_OFFSET },
  corner: { position: 'absolute', width: CORNER_SIDE, height: CORNER_SIDE },
});
