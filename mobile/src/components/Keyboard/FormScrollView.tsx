import { type ReactNode, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { scrollToFocusedField } from '@/platform/focus';

/** Scrolls, and keeps its focused field in sight when the keyboard takes some of its room. */
export function FormScrollView({
  contentContainerStyle,
  children,
  ...rest
}: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const lastHeight = useRef(0);
  const reveal: ScrollViewProps['onLayout'] = ({ nativeEvent: { layout } }) => {
    const shrank = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (shrank && scroller.current && content.current)
      scrollToFocusedField(scroller.current, content.current, layout.height);
  };
  return (
    <ScrollView ref={scroller} onLayout={reveal} keyboardShouldPersistTaps="handled" {...rest}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
