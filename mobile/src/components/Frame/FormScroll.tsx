import { type ReactNode, useRef } from 'react';
import type { ScrollView, View } from 'react-native';

import { Box, Scroller } from '../Elements/elements';
import type { ScrollerProps } from '../Elements/props';
import { centreFocus } from './focus';

/** Scrolls, and keeps its focused field in sight when the keyboard takes some of its room. */
export function FormScroll({ contentContainerStyle, children, ...rest }: ScrollerProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const lastRoom = useRef(0);
  const reveal: ScrollerProps['onLayout'] = ({ nativeEvent: { layout } }) => {
    const shrank = layout.height < lastRoom.current;
    lastRoom.current = layout.height;
    if (shrank && scroller.current && content.current)
      centreFocus(scroller.current, content.current, layout.height);
  };
  return (
    <Scroller ref={scroller} onLayout={reveal} keyboardShouldPersistTaps="handled" {...rest}>
      <Box ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </Box>
    </Scroller>
  );
}
