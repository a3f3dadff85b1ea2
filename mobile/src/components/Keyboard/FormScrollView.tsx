import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { scrollToFocusedField } from '@/platform/focus';

/** Brings the focused field to the middle of its form. */
export const RevealFieldContext = createContext(() => {});

/** Scrolls, and keeps its focused field in sight when the keyboard takes some of its room. */
export function FormScrollView({
  contentContainerStyle,
  children,
  ...rest
}: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const lastHeight = useRef(0);
  const reveal = useCallback(() => {
    if (scroller.current && content.current)
      scrollToFocusedField(scroller.current, content.current, lastHeight.current);
  }, []);
  const onLayout: ScrollViewProps['onLayout'] = ({ nativeEvent: { layout } }) => {
    const shrank = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (shrank) reveal();
  };
  return (
    <ScrollView ref={scroller} onLayout={onLayout} keyboardShouldPersistTaps="handled" {...rest}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealFieldContext value={reveal}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}
