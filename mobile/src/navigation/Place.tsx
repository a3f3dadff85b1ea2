import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useInsertionEffect,
  useRef,
} from 'react';

import { EarlyContext } from '@/components';

import type { Navigation } from './routes';
import { useStackRoutes } from './Stack';

const NavigationRefContext = createContext<RefObject<Navigation>>(null!);

/** `useNavigation` would redraw a screen that was drawn early, at the moment when it opens. */
export const useNavigationRef = (): RefObject<Navigation> => useContext(NavigationRefContext);

/** Tells a screen whether it is open yet, and gives it the means to navigate. */
export function Place(props: { routeKey: string; children: ReactNode }): ReactNode {
  const isInStack = useStackRoutes().some(({ key }) => key === props.routeKey);
  const isEarly = useContext(EarlyContext) || !isInStack;
  const navigation = useNavigation<Navigation>();
  const latest = useRef(navigation);
  useInsertionEffect(() => {
    latest.current = navigation;
  });
  return (
    <NavigationRefContext value={latest}>
      <EarlyContext value={isEarly}>{props.children}</EarlyContext>
    </NavigationRefContext>
  );
}
