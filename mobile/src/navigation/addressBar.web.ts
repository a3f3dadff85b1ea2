import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';

import { afterPaint } from '@/platform/paint';

type Container = NavigationContainerRef<ParamListBase>;

const delayed = new WeakSet<Container>();
let isTraversing = false;

// After Back or Forward the library has to catch up before the next one.
addEventListener('popstate', () => {
  isTraversing = true;
  afterPaint(() => (isTraversing = false));
});

/**
 * React Navigation writes the address and the title ahead of the new screen's paint, which takes a
 * tenth of a tap. It has no option for that, so the two events that it listens for are held back.
 */
export function updateAddressAfterPaint(container: Container | null): void {
  if (!container || delayed.has(container)) return;
  delayed.add(container);
  const { addListener } = container;
  container.addListener = (type, listener) => {
    if (type !== 'state' && type !== 'options') return addListener(type, listener);
    return addListener(type, event =>
      isTraversing ? listener(event) : afterPaint(() => listener(event)),
    );
  };
}
