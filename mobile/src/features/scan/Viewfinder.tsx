import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { radius, space, useColors } from '@/theme';

interface Props {
  /** The frame flashes each time that this rises. */
  readCount: number;
  hint: string;
}

const FLASH = { toValue: 0, duration: 350, useNativeDriver: Platform.OS !== 'web' };
const FLASH_OPACITY = 0.6;
const CORNER_SIDE = 32;
const CORNER_WEIGHT = 3;

/** The frame to aim with, in the middle of the camera's picture. */
export function Viewfinder({ readCount, hint }: Props): ReactNode {
  const { ink, scrim } = useColors();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (readCount === 0) return;
    opacity.setValue(FLASH_OPACITY);
    Animated.timing(opacity, FLASH).start();
  }, [opacity, readCount]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={styles.frame}>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: ink }]} />
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner, { borderColor: ink }]} />
        ))}
      </View>
      <View style={[styles.hint, { backgroundColor: scrim }]}>
        <Text variant="caption" center>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const TOP = { top: 0, borderTopWidth: CORNER_WEIGHT };
const BOTTOM = { bottom: 0, borderBottomWidth: CORNER_WEIGHT };
const LEFT = { left: 0, borderLeftWidth: CORNER_WEIGHT };
const RIGHT = { right: 0, borderRightWidth: CORNER_WEIGHT };
const CORNERS = [TOP, BOTTOM].flatMap(end => [LEFT, RIGHT].map(side => ({ ...end, ...side })));

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  frame: { width: '76%', maxWidth: 400, height: '44%', maxHeight: 200 },
  corner: { position: 'absolute', width: CORNER_SIDE, height: CORNER_SIDE },
  hint: {
    position: 'absolute',
    bottom: space.md,
    maxWidth: '90%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
});
