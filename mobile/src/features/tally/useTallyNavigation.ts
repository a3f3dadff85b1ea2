import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { tabRouteOf } from '@/navigation';
import { type Navigation, rootOf } from '@/navigation/hooks';

interface TallyNavigation {
  toCamera(): void;
  toReview(): void;
  /** Back to the screen on which the job began. */
  close(): void;
}

/** The camera and the review take turns, so going to and fro piles no screens up. */
export function useTallyNavigation(): TallyNavigation {
  const navigation = useNavigation<Navigation>();
  return useMemo(() => {
    const root = rootOf(navigation);
    const close = (): void => {
      if (root.getState().index > 0) root.popToTop();
    };
    const toCamera = (): void => {
      const { routes, index } = root.getState();
      const tabs = routes[0]?.state;
      const tab = tabs?.routes[tabs.index ?? 0];
      const isOnScanTab =
        tab?.name === tabRouteOf('Scan') &&
        (getFocusedRouteNameFromRoute(tab) ?? 'Scan') === 'Scan';
      if (isOnScanTab) close();
      else if (index > 0) root.popTo('Tally');
      else root.navigate('Tally');
    };
    const toReview = (): void => {
      const top = root.getState().routes.at(-1)?.name;
      if (top === 'Tabs' || top === 'Tally') root.navigate('TallyReview');
      else root.popTo('TallyReview');
    };
    return { toCamera, toReview, close };
  }, [navigation]);
}
