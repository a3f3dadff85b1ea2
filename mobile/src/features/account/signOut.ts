import { confirm, dismissSnackbar, showSnackbar } from '@/components';
import { countOfChanges } from '@/features/sync/wording';
import { device } from '@/platform/device';

export async function signOut(): Promise<void> {
  const unsentCount = device.store
    .getState()
    .companies.reduce((sum, company) => sum + company.waitingCount + company.rejectedCount, 0);
  const message =
    unsentCount > 0
      ? `This device holds ${countOfChanges(unsentCount)} not yet applied. What cannot be sent now is kept for your next sign-in.`
      : 'Signing in again needs a connection.';
  if (!(await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))) return;
  dismissSnackbar();
  await device.signOut();
}

export async function signOutOthers(): Promise<void> {
  const confirmed = await confirm({
    title: 'Sign out other devices?',
    message: 'They stop syncing until you sign in on them again. Their unsent changes are kept.',
    confirmLabel: 'Sign them out',
  });
  if (!confirmed) return;
  await device.workspace.session.signOutOthers();
  showSnackbar({ message: 'Your other devices are signed out' });
}
