import { ROLE_LABELS } from '@mbi/domain';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Group, Row, Screen } from '@/components';
import { InsecureAddressNotice } from '@/features/account/InsecureAddressNotice';
import { signOut, signOutOthers } from '@/features/account/signOut';
import { leaveCompany } from '@/features/companies/leaveCompany';
import { SyncGroups } from '@/features/sync/SyncGroups';
import { useCan, useCompany, useDevice, useRole } from '@/hooks';
import { useNavigate, useOpenDetail } from '@/navigation';
import { useScanSoundsMuted } from '@/platform/sounds';

export function SettingsScreen(): ReactNode {
  const user = useDevice(state => state.user);
  const serverUrl = useDevice(state => state.serverUrl);
  const mayDelete = useCan('deleteCompany');
  const navigate = useNavigate();
  return (
    <Screen title="Settings">
      <Group>
        <Row
          icon="account-outline"
          title={user?.name ?? ''}
          detail={[user?.email, user?.phone].filter(Boolean).join(' · ')}
          onPress={() => navigate('Profile')}
        />
      </Group>
      <SyncGroups />
      <CompanyGroup />
      <ScanSoundsGroup />
      <InsecureAddressNotice />
      <Group header="Account" footer={`Signed in to ${serverUrl}`}>
        <Row icon="logout" title="Sign out" chevron={false} onPress={signOut} />
        <Row
          icon="cellphone-off"
          title="Sign out other devices"
          chevron={false}
          onPress={signOutOthers}
        />
      </Group>
      <Group>
        <Row
          icon="account-arrow-left-outline"
          title="Leave company"
          chevron={false}
          onPress={leaveCompany}
        />
        {mayDelete && (
          <Row
            icon="trash-can-outline"
            title="Delete company"
            onPress={() => navigate('DeleteCompany')}
          />
        )}
      </Group>
    </Screen>
  );
}

function ScanSoundsGroup(): ReactNode {
  const [isMuted, setMuted] = useScanSoundsMuted();
  return (
    <Group>
      <Row
        icon={isMuted ? 'volume-off' : 'volume-high'}
        title="Scan sounds"
        value={isMuted ? 'Off' : 'On'}
        chevron={false}
        onPress={() => setMuted(!isMuted)}
      />
    </Group>
  );
}

function CompanyGroup(): ReactNode {
  const name = useCompany(view => view.name);
  const role = useRole();
  const dashboardUrl = useDevice(state => `${state.serverUrl}/dashboard/${state.view?.companyId}`);
  const mayManageMembers = useCan('manageMembers');
  const mayRename = useCan('editCompany');
  const membersOpen = useOpenDetail('Members') !== undefined;
  const navigate = useNavigate();
  return (
    <Group header="Company">
      <Row
        icon="domain"
        title={name}
        detail="Switch company"
        value={ROLE_LABELS[role]}
        onPress={() => navigate('SwitchCompany')}
      />
      {mayManageMembers && (
        <Row
          icon="account-multiple-outline"
          title="Members"
          selected={membersOpen}
          onPress={() => navigate('Members')}
        />
      )}
      {mayRename && (
        <Row
          icon="pencil-outline"
          title="Rename company"
          onPress={() => navigate('RenameCompany')}
        />
      )}
      <Row
        icon="open-in-new"
        title="Dashboard"
        detail="Reports and import, in a browser"
        chevron={false}
        onPress={() => Linking.openURL(dashboardUrl)}
      />
    </Group>
  );
}
