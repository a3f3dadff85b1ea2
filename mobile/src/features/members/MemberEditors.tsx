import { type Membership, requests, type Role, ROLE_LABELS } from '@mbi/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import {
  confirm,
  Editor,
  EmptyState,
  FormField,
  Group,
  Row,
  Screen,
  showSnackbar,
  useZodForm,
} from '@/components';
import { leaveCompany } from '@/features/companies/leaveCompany';
import { useCompany, useDevice } from '@/hooks';
import { type ScreenProps, useGoBack } from '@/navigation';
import { device } from '@/platform/device';

import { MembersMissing } from './MembersScreen';
import { RequirePermission } from './RequirePermission';
import { RoleChoice } from './RoleChoice';
import { refreshMembers, useMembers } from './useMembers';

export function InviteEditor(): ReactNode {
  const form = useZodForm(requests.invite, { email: '', role: 'staff' });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const send = async (invitation: { email: string; role: Role }): Promise<void> => {
    const { mailFailed } = await device.company.server.invite(invitation);
    refreshMembers();
    if (!mailFailed) return;
    // The invitation stands, so leaving drops nothing.
    form.reset(invitation);
    throw new Error(
      `${invitation.email} is invited, but the email could not be sent. Send it again, or tell them yourself.`,
    );
  };
  return (
    <RequirePermission to="manageMembers" title="Invite">
      <Editor
        title="Invite"
        saveLabel="Send invite"
        form={form}
        onSave={send}
        afterSave={({ email }) => showSnackbar({ message: `Invited ${email}` })}
      >
        <Group footer="They find the invitation when they sign in with this address.">
          <FormField
            control={form.control}
            name="email"
            label="Email"
            placeholder="name@example.com"
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
          />
        </Group>
        <RoleChoice value={role.value} onChange={role.onChange} />
      </Editor>
    </RequirePermission>
  );
}

export function MemberEditor({ route }: ScreenProps<'Member'>): ReactNode {
  const query = useMembers();
  const member = query.data?.find(({ id }) => id === route.params.memberId);
  const isOwner = ({ role, status }: Membership): boolean =>
    role === 'owner' && status === 'active';
  const isOnlyOwner = query.data?.every(each => isOwner(each) === (each === member));
  const missing = query.data ? (
    <EmptyState icon="account-off-outline" title="No longer a member" />
  ) : (
    <MembersMissing query={query} />
  );
  return (
    <RequirePermission to="manageMembers" title="Member">
      {member ? (
        <MemberForm member={member} isOnlyOwner={isOnlyOwner} />
      ) : (
        <Screen title="Member">{missing}</Screen>
      )}
    </RequirePermission>
  );
}

function confirmStepDown(from: Role, to: Role): Promise<boolean> {
  return confirm({
    title: `Step down as ${ROLE_LABELS[from].toLowerCase()}?`,
    message: `Your role becomes ${ROLE_LABELS[to]}, and you cannot change it back yourself.`,
    confirmLabel: 'Step down',
  });
}

function MemberForm({
  member,
  isOnlyOwner,
}: {
  member: Membership;
  isOnlyOwner?: boolean;
}): ReactNode {
  const { id, email, status } = member;
  const name = member.name || email;
  const company = useCompany(view => view.name);
  const isSelf = useDevice(state => state.user?.id === member.userId);
  const form = useZodForm(requests.changeRole, { role: member.role });
  const { field } = useController({ control: form.control, name: 'role' });
  const goBack = useGoBack();

  const save = async ({ role }: { role: Role }): Promise<boolean> => {
    // Against the role as the form opened, so that a colleague's change since then is not undone.
    if (role === form.formState.defaultValues?.role) return true;
    // The server refuses the only owner, so there is nothing to ask them.
    if (isSelf && !isOnlyOwner && !(await confirmStepDown(member.role, role))) return false;
    await device.company.server.changeRole(id, role);
    return true;
  };
  const remove = async (): Promise<void> => {
    const confirmed = await confirm({
      title: `Remove ${name}?`,
      message: `They lose access to ${company}, and changes that they have not sent yet will be rejected. Their history stays.`,
      confirmLabel: 'Remove',
    });
    if (!confirmed) return;
    form.reset();
    await device.company.server.removeMember(id);
    goBack();
    refreshMembers();
    showSnackbar({ message: `Removed ${name}` });
  };
  return (
    <Editor
      title={name}
      subtitle={status === 'invited' ? 'Invited, and has not joined yet' : email}
      form={form}
      onSave={save}
      afterSave={refreshMembers}
    >
      <RoleChoice value={field.value} onChange={field.onChange} />
      <Group>
        <Row
          icon="account-remove-outline"
          title={isSelf ? 'Leave company' : 'Remove from company'}
          chevron={false}
          onPress={isSelf ? leaveCompany : remove}
        />
      </Group>
    </Editor>
  );
}
