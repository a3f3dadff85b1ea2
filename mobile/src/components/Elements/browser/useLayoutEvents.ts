import { type RefObject, useEffect, useEffectEvent } from 'react';

import type { OnLayout } from '../props';

/** Tells of the element's size, at first and whenever it changes. */
export function useLayoutEvents(element: RefObject<Element | null>, onLayout?: OnLayout): void {
  const tell = useEffectEvent((layout: DOMRectReadOnly) => onLayout?.({ nativeEvent: { layout } }));
  const isMeasured = onLayout !== undefined;
  useEffect(() => {
    if (!isMeasured) return;
    const observer = new ResizeObserver(([entry]) => tell(entry!.contentRect));
    observer.observe(element.current!);
    return () => observer.disconnect();
  }, [element, isMeasured]);
}
