import { type ReactNode, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { moveFocusInto } from '@/platform/focus';

interface Props extends ViewProps {
  role: 'dialog' | 'alertdialog';
  /** False while something else lies over it. */
  active?: boolean;
}

/** The card of a sheet or a dialog. Screen readers move into it, and stay there. */
export function ModalView({ active = true, ...rest }: Props): ReactNode {
  const card = useRef<View>(null);
  useEffect(() => (active ? moveFocusInto(card.current) : undefined), [active]);
  // Browsers read `aria-modal`. A phone's View ignores it, and needs a native view to be focused.
  return <View ref={card} aria-modal accessibilityViewIsModal collapsable={false} {...rest} />;
}
