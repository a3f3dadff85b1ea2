import type { ReactNode } from 'react';

import { useCompany } from '@/hooks';
import type { ScreenProps } from '@/navigation';

import { isAt } from './entries';
import { MovementScreen } from './MovementScreen';
import { TallyLinesScreen } from './TallyLinesScreen';
import { sharedTallyIdOf } from './TallyRow';

/** What a movement's row in the log opens: its whole tally, if it has one. */
export function OpenedEntry({ route }: ScreenProps<'Movement'>): ReactNode {
  const tallyId = useCompany(view => {
    const entry = view.activity().find(each => isAt(each, route.params));
    return entry && sharedTallyIdOf(view, entry);
  });
  return tallyId ? (
    <TallyLinesScreen route={{ params: { tallyId } }} />
  ) : (
    <MovementScreen route={route} />
  );
}
