import type { DeviceState } from '@mbi/sync';
import {
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect, useMemo } from 'react';

import { dismissSnackbar } from '@/components';
import { NameScreen } from '@/features/account/NameScreen';
import { ProfileEditor } from '@/features/account/ProfileEditor';
import { SignInAgainScreen, SignInScreen } from '@/features/account/SignInScreen';
import { FilterPicker } from '@/features/activity/FilterPicker';
import { BranchEditor } from '@/features/branches/BranchEditor';
import { BranchPicker } from '@/features/branches/BranchPicker';
import {
  DeleteCompanyEditor,
  NewCompanyEditor,
  RenameCompanyEditor,
} from '@/features/companies/CompanyEditors';
import { CompanyPicker } from '@/features/companies/CompanyPicker';
import { ItemEditor } from '@/features/items/ItemEditor';
import { ItemPicker } from '@/features/items/ItemPicker';
import { MinimumSheet } from '@/features/items/MinimumSheet';
import { InviteEditor, MemberEditor } from '@/features/members/MemberEditors';
import { CaptureScreen } from '@/features/scan/CaptureScreen';
import { PackSizeSheet } from '@/features/scan/PackSizeSheet';
import { AdjustSheet } from '@/features/stock/AdjustSheet';
import { TransferSheet } from '@/features/stock/TransferSheet';
import { FirstSyncScreen } from '@/features/sync/FirstSyncScreen';
import { RemovedScreen } from '@/features/sync/RemovedScreen';
import { RetryMovementSheet, RetryRecordEditor } from '@/features/sync/RetryScreens';
import { TallyLineSheet } from '@/features/tally/TallyLineSheet';
import { TallyPlacePicker } from '@/features/tally/TallyPlacePicker';
import { TallyReviewScreen } from '@/features/tally/TallyReviewScreen';
import { TallyScreen } from '@/features/tally/TallyScreen';
import { UnknownCodeSheet } from '@/features/tally/UnknownCodeSheet';
import { ZoneEditor } from '@/features/zones/ZoneEditor';
import { ZonePicker } from '@/features/zones/ZonePicker';
import { useDevice } from '@/hooks';
import type { EntryName, ModalParams } from '@/navigation/routes';
import { useIsDark, useIsWide, usePalette } from '@/theme';

import { entryLayout, fullScreenLayout, modalLayout, sheetLayout, tabsLayout } from './layouts';
import { linkingFor } from './linking';
import { TabNavigator } from './TabNavigator';
import { useOpeningLabel } from './useOpeningLabel';
import { useScreenAnimation } from './useScreenAnimation';

type FirstScreenName = EntryName | 'Tabs';

const { Navigator, Group, Screen } = createNativeStackNavigator<
  Record<FirstScreenName, undefined> & ModalParams
>();

const FIRST_SCREENS = {
  SignIn: <Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />,
  YourName: <Screen name="YourName" component={NameScreen} options={{ title: 'Your name' }} />,
  ChooseCompany: (
    <Screen name="ChooseCompany" component={CompanyPicker} options={{ title: 'Companies' }} />
  ),
  Removed: (
    <Screen name="Removed" component={RemovedScreen} options={{ title: 'No longer a member' }} />
  ),
  FirstSync: (
    <Screen name="FirstSync" component={FirstSyncScreen} options={{ title: 'First sync' }} />
  ),
  Tabs: <Screen name="Tabs" component={TabNavigator} layout={tabsLayout} />,
};

const ACCOUNT_MODALS = (
  <>
    <Screen name="SignInAgain" component={SignInAgainScreen} options={{ title: 'Sign in again' }} />
    <Screen name="NewCompany" component={NewCompanyEditor} options={{ title: 'New company' }} />
  </>
);

// A screen whose params are all optional has `initialParams`, since a bare URL gives it none.
const MODALS = (
  <>
    <Screen name="Profile" component={ProfileEditor} options={{ title: 'Profile' }} />
    <Screen name="SwitchCompany" component={CompanyPicker} options={{ title: 'Companies' }} />
    <Screen
      name="RenameCompany"
      component={RenameCompanyEditor}
      options={{ title: 'Rename company' }}
    />
    <Screen
      name="DeleteCompany"
      component={DeleteCompanyEditor}
      options={{ title: 'Delete company' }}
    />
    <Screen name="Invite" component={InviteEditor} options={{ title: 'Invite' }} />
    <Screen name="Member" component={MemberEditor} options={{ title: 'Member' }} />
    <Screen
      name="BranchEditor"
      component={BranchEditor}
      options={{ title: 'Branch' }}
      initialParams={{}}
    />
    <Screen name="ZoneEditor" component={ZoneEditor} options={{ title: 'Zone' }} />
    <Screen
      name="ItemEditor"
      component={ItemEditor}
      options={{ title: 'Item' }}
      initialParams={{}}
    />
    <Screen
      name="ZonePicker"
      component={ZonePicker}
      options={{ title: 'Choose a zone' }}
      initialParams={{}}
    />
    <Screen
      name="ItemPicker"
      component={ItemPicker}
      options={{ title: 'Choose an item' }}
      initialParams={{}}
    />
    <Screen name="TallyPlace" component={TallyPlacePicker} options={{ title: 'Choose a place' }} />
    <Screen
      name="BranchPicker"
      component={BranchPicker}
      options={{ title: 'Choose a branch' }}
      initialParams={{}}
    />
    <Screen name="FilterPicker" component={FilterPicker} options={{ title: 'Filter' }} />
    <Screen name="RetryRecord" component={RetryRecordEditor} options={{ title: 'Retry' }} />
  </>
);

const SHEETS = (
  <>
    <Screen name="Adjust" component={AdjustSheet} options={{ title: 'Adjust' }} />
    <Screen name="Transfer" component={TransferSheet} options={{ title: 'Transfer' }} />
    <Screen name="Minimum" component={MinimumSheet} options={{ title: 'Minimum' }} />
    <Screen name="PackSize" component={PackSizeSheet} options={{ title: 'Add a code' }} />
    <Screen name="RetryMovement" component={RetryMovementSheet} options={{ title: 'Retry' }} />
    <Screen name="TallyLine" component={TallyLineSheet} options={{ title: 'Tally line' }} />
    <Screen name="UnknownCode" component={UnknownCodeSheet} options={{ title: 'Unknown code' }} />
  </>
);

const FULL_SCREENS = (
  <>
    <Screen name="BarcodeCapture" component={CaptureScreen} options={{ title: 'Scan barcode' }} />
    <Screen name="Tally" component={TallyScreen} options={{ title: 'Tally' }} />
    <Screen name="TallyReview" component={TallyReviewScreen} options={{ title: 'Review' }} />
  </>
);

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }): string =>
    [options?.title, 'Multi Branch Inventory'].filter(Boolean).join(' · '),
};

/** The device's state alone decides how far into the app the user is. */
function firstScreenOf({ user, view }: DeviceState): FirstScreenName {
  if (!user) return 'SignIn';
  // A server with other data knows no name, and that is not what its user needs to hear first.
  if (!view) return user.name ? 'ChooseCompany' : 'YourName';
  if (view.isRemoved) return 'Removed';
  return view.isLoaded ? 'Tabs' : 'FirstSync';
}

function useNavigationTheme(): Theme {
  const dark = useIsDark();
  const { ground, card, ink, line } = usePalette();
  return useMemo(() => {
    const colors = { background: ground, card, text: ink, border: line };
    return { ...DefaultTheme, dark, colors: { ...colors, primary: ink, notification: ink } };
  }, [dark, ground, card, ink, line]);
}

export function RootNavigator(): ReactNode {
  const first = useDevice(firstScreenOf);
  const companyId = useDevice(state => state.view?.companyId);
  const linking = useMemo(() => linkingFor(first), [first]);
  const navigation = useNavigationContainerRef<ParamListBase>();
  useOpeningLabel(navigation, first === 'Tabs');
  // An Undo must not outlive the company that it belongs to, or the user's place in it.
  useEffect(() => dismissSnackbar, [companyId, first]);

  // The layouts draw the card or the sheet, since a presentation cannot change as the window turns.
  const presentation = 'transparentModal';
  const fade = { presentation, ...useScreenAnimation('fade') } as const;
  const slide = {
    presentation,
    ...useScreenAnimation(useIsWide() ? 'fade' : 'slide_from_bottom'),
  } as const;
  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={DOCUMENT_TITLE}
    >
      <Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        {/* A new key drops every open screen, so nothing of one company is shown in another. */}
        <Group navigationKey={`${first} ${companyId}`}>
          <Group screenLayout={entryLayout}>{FIRST_SCREENS[first]}</Group>
          <Group screenLayout={modalLayout} screenOptions={slide}>
            {first !== 'SignIn' && ACCOUNT_MODALS}
            {first === 'Tabs' && MODALS}
          </Group>
          <Group screenLayout={sheetLayout} screenOptions={fade}>
            {first === 'Tabs' && SHEETS}
          </Group>
          <Group screenLayout={fullScreenLayout} screenOptions={slide}>
            {first === 'Tabs' && FULL_SCREENS}
          </Group>
        </Group>
      </Navigator>
    </NavigationContainer>
  );
}
