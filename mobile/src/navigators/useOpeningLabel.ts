import { labelLinkOf, readLabel } from '@mbi/domain';
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { type RefObject, useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import { stateWithScreensBeneath } from './linking';

/**
 * A camera app may open a label in a browser that has yet to sign in or choose a company, where its
 * address leads nowhere. This opens it once a company is on screen.
 */
export function useOpeningLabel(
  navigation: RefObject<NavigationContainerRef<ParamListBase> | null>,
  isInCompany: boolean,
): void {
  const isWaiting = useRef(!isInCompany);
  useEffect(() => {
    if (!isInCompany || !isWaiting.current) return;
    isWaiting.current = false;
    Linking.getInitialURL().then(url => {
      const label = readLabel(url ?? '');
      if (label) navigation.current?.resetRoot(stateWithScreensBeneath(labelLinkOf('', label)));
    });
  }, [navigation, isInCompany]);
}
