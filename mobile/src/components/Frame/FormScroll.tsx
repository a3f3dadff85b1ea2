import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewProps, View } from 'react-native';

import { measureFocus } from './focus';

/** Scrolls, and keeps its focused field in sight when the keyboard takes some of its room. */
export function FormScroll({
  contentContainerStyle,
  children,
  ...rest
}: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const lastRoom = useRef(0);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const shrank = layout.height < lastRoom.current;
    lastRoom.current = layout.height;
    if (!shrank || !content.current) return;
    measureFocus(content.current, (top, height) => {
      const y = Math.max(top - (layout.height - height) / 2, 0);
      scroller.current?.scrollTo({ y, animated: false });
    });
  };
  return (
    <ScrollView ref={scroller} onLayout={reveal} keyboardShouldPersistTaps="handled" {...rest}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
