import { describeSender, formatQuantity, ROLE_LABELS, sortNaturally } from '@mbi/domain';
import type { DeviceState } from '@mbi/sync';
import { type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';

import {
  confirm,
  EmptyState,
  Group,
  IconButton,
  messageOf,
  Row,
  Screen,
  section,
} from '@/components';
import { signOut } from '@/features/account/signOut';
import { useDevice } from '@/hooks';
import { useGoBack, useNavigate } from '@/navigation';
import { device } from '@/platform/device';

type Company = DeviceState['companies'][number];

const REFRESH_MS = 15_000;

/** Keeps the list current, so that an invitation appears while its user waits for it. */
function useRefresh(): { settled: boolean; failure?: string; refresh(): Promise<void> } {
  const needsSignIn = useDevice(state => state.needsSignIn);
  const [result, setResult] = useState<{ failure?: string }>();
  const refresh = useCallback(async () => {
    try {
      await device.workspace.refreshCompanies();
      setResult({});
    } catch (error) {
      setResult({ failure: messageOf(error) });
    }
  }, []);
  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    return () => clearInterval(timer);
  }, [refresh, needsSignIn]);
  return { settled: result !== undefined, failure: result?.failure, refresh };
}

function unsentLabel({ waitingCount, rejectedCount }: Company): string {
  return [
    waitingCount > 0 && `${formatQuantity(waitingCount)} pending`,
    rejectedCount > 0 && `${formatQuantity(rejectedCount)} rejected`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function DeclineButton({ company: { id, name } }: { company: Company }): ReactNode {
  const decline = async (): Promise<void> => {
    const confirmed = await confirm({
      title: `Decline the invitation to ${name}?`,
      message: 'To join later, you would need a new one.',
      confirmLabel: 'Decline',
    });
    if (confirmed) await device.workspace.declineInvitation(id);
  };
  return <IconButton icon="close" label="Decline invitation" onPress={decline} />;
}

/** Follows each sign-in, and is also the modal that switches company. */
export function CompanyPicker(): ReactNode {
  const known = useDevice(state => state.companies);
  const companies = useMemo(() => sortNaturally(known, ({ name }) => name), [known]);
  const email = useDevice(state => state.user?.email);
  const needsSignIn = useDevice(state => state.needsSignIn);
  const openId = useDevice(state => state.view?.companyId);
  const { settled, failure, refresh } = useRefresh();
  const navigate = useNavigate();
  const goBack = useGoBack();

  const open = ({ id, status }: Company): unknown => {
    if (id === openId) return goBack();
    const { workspace } = device;
    return status === 'invited' ? workspace.acceptInvitation(id) : workspace.openCompany(id);
  };
  const listOf = (
    status: Company['status'],
    header?: string,
    footer?: string,
  ): ReturnType<typeof section> =>
    section({
      key: status,
      header,
      footer,
      data: companies.filter(company => company.status === status),
      keyOf: ({ id }) => id,
      renderRow: company => (
        <Row
          title={company.name}
          strong={company.id === openId}
          detail={[
            company.invitedBy && describeSender(company.invitedBy),
            company.id === openId && 'Open now',
            unsentLabel(company),
          ]
            .filter(Boolean)
            .join(' · ')}
          value={['invited', 'active'].includes(status) ? ROLE_LABELS[company.role] : undefined}
          onPress={() => open(company)}
          trailing={status === 'invited' && <DeclineButton company={company} />}
        />
      ),
    });
  const isEmpty = companies.length === 0;
  return (
    <Screen
      title="Companies"
      subtitle={email}
      actions={[!openId && { label: 'Sign out', onPress: signOut }]}
      bottomActions={[
        {
          label: 'New company',
          primary: isEmpty,
          icon: 'plus',
          onPress: () => navigate('NewCompany'),
        },
      ]}
      sections={[
        listOf('invited', 'Invitations', 'Tap one to accept it.'),
        listOf('active', companies.some(c => c.status === 'invited') ? 'Yours' : undefined),
        listOf('removed', 'No longer a member'),
        listOf('unknown', 'Not known to this server'),
      ]}
    >
      {needsSignIn && (
        <Group>
          <Row problem title="Sign in to sync" onPress={() => navigate('SignInAgain')} />
        </Group>
      )}
      {isEmpty && failure && !needsSignIn ? (
        <EmptyState
          icon="cloud-off-outline"
          title="Your companies could not be loaded"
          message={failure}
          action={{ label: 'Try again', primary: false, onPress: refresh }}
        />
      ) : null}
      {isEmpty && settled && !failure && (
        <EmptyState
          icon="domain"
          title="No companies yet"
          message="Create a company, or ask for an invite."
        />
      )}
    </Screen>
  );
}
