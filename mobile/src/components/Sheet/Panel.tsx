import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Handle, type PanelProps, SLIDE_MS, usePanelStyles } from './panelParts';

const SLIDE = { duration: SLIDE_MS };
const STARTS_TO_OPEN_WITHIN_MS = 500;

/** A card that slides up from the bottom of its parent, and can be dragged away by its handle. */
export function Panel({ ref, onDraggedAway, children }: PanelProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  useImperativeHandle(ref, () => ({ expand: () => sheet.current?.expand() }), []);
  const { card } = usePanelStyles();

  // A sheet that mounts while JavaScript is busy can lose the animated reactions that measure and
  // open it (react-native-bottom-sheet 2690 and 2721). `expand()` needs the measuring too, so such
  // a sheet gives way to a card that plain layout puts in its place.
  const hasMoved = useRef(false);
  const [isStuck, setStuck] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStuck(!hasMoved.current), STARTS_TO_OPEN_WITHIN_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isStuck) {
    return (
      <View style={[styles.atBottom, card]}>
        <Handle />
        {children}
      </View>
    );
  }

  return (
    <BottomSheet
      ref={sheet}
      detached
      enableOverDrag={false}
      enablePanDownToClose
      enableContentPanningGesture={false}
      animationConfigs={SLIDE}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={Background}
      onAnimate={() => (hasMoved.current = true)}
      onClose={onDraggedAway}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheet>
  );
}

function Background(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, usePanelStyles().card]} />;
}

const styles = StyleSheet.create({ atBottom: { marginTop: 'auto' } });
