import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ItemActivityScreen } from '@/features/activity/ActivityScreen';
import { MovementScreen } from '@/features/activity/MovementScreen';
import { TallyLinesScreen } from '@/features/activity/TallyLinesScreen';
import { BranchScreen } from '@/features/branches/BranchScreen';
import { ItemScreen } from '@/features/items/ItemScreen';
import { ItemStockScreen } from '@/features/items/ItemStock';
import { RunningLowScreen } from '@/features/items/RunningLowScreen';
import { MembersScreen } from '@/features/members/MembersScreen';
import { PendingScreen } from '@/features/sync/PendingScreen';
import { RejectedTallyScreen } from '@/features/sync/RejectedTally';
import { ZoneScreen } from '@/features/zones/ZoneScreen';
import type { StackParams, TabName } from '@/navigation/routes';
import { useIsWide } from '@/theme';

import { FirstScreen, splitViewLayout, stackScreenLayout } from './SplitView';
import type { Tab } from './tabs';
import { useScreenAnimation } from './useScreenAnimation';

const { Navigator, Screen } = createNativeStackNavigator<
  Record<TabName, undefined> & StackParams
>();

/** A tab's own first screen, and the screens that every tab can push. */
export function TabStack({ tab }: { tab: Tab }): ReactNode {
  const animation = useScreenAnimation(useIsWide() && tab.defaultDetail ? 'none' : 'simple_push');
  return (
    <Navigator
      layout={splitViewLayout(tab)}
      screenLayout={stackScreenLayout}
      screenOptions={{ headerShown: false, ...animation }}
    >
      <Screen name={tab.name} component={FirstScreen} options={{ title: tab.name }} />
      <Screen name="Branch" component={BranchScreen} options={{ title: 'Branch' }} />
      <Screen name="Zone" component={ZoneScreen} options={{ title: 'Zone' }} />
      <Screen name="RunningLow" component={RunningLowScreen} options={{ title: 'Running low' }} />
      <Screen name="Item" component={ItemScreen} options={{ title: 'Item' }} />
      <Screen name="ItemStock" component={ItemStockScreen} options={{ title: 'Item' }} />
      <Screen name="ItemActivity" component={ItemActivityScreen} options={{ title: 'Activity' }} />
      <Screen name="Movement" component={MovementScreen} options={{ title: 'Movement' }} />
      <Screen name="TallyLines" component={TallyLinesScreen} options={{ title: 'Tally' }} />
      <Screen name="Members" component={MembersScreen} options={{ title: 'Members' }} />
      <Screen name="Pending" component={PendingScreen} options={{ title: 'Pending changes' }} />
      <Screen name="RejectedTally" component={RejectedTallyScreen} options={{ title: 'Tally' }} />
    </Navigator>
  );
}
