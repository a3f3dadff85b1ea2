import { confirm, showSnackbar } from '@/components';
import { countOfChanges } from '@/features/sync/wording';
import { device } from '@/platform/device';

/** Leaves the open company, after a question. */
export async function leaveCompany(): Promise<void> {
  const { view } = device.store.getState();
  if (!view) return;
  const { companyId, name, waiting } = view;
  const confirmed = await confirm({
    title: `Leave ${name}?`,
    message: [
      'To come back, you would need a new invitation. Your history stays.',
      ...(waiting.length > 0 ? [`${countOfChanges(waiting.length)} will be sent first.`] : []),
    ].join(' '),
    confirmLabel: 'Leave',
  });
  if (!confirmed) return;
  await device.workspace.leaveCompany(companyId);
  showSnackbar({ message: `You left ${name}` });
}
