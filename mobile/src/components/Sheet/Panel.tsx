import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Handle, type PanelProps, SLIDE_MS, usePanelStyles } from './panelParts';

const SLIDE = { duration: SLIDE_MS };

/** A card that slides up from the bottom of its parent, and can be dragged away by its handle. */
export function Panel({ ref, onDraggedAway, children }: PanelProps): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  useImperativeHandle(ref, () => ({ expand: () => sheet.current?.expand() }), []);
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
      onClose={onDraggedAway}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheet>
  );
}

function Background(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, usePanelStyles().card]} />;
}
