import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { ForcedDark } from '@/theme';

/** A screen that is dark in either scheme takes the status bar with it. */
export function Scheme({ dark, children }: { dark?: boolean; children: ReactNode }): ReactNode {
  return (
    <ForcedDark when={Boolean(dark)}>
      {dark && <LightStatusBar />}
      {children}
    </ForcedDark>
  );
}

function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}
