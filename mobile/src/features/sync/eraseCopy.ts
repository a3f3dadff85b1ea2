import { confirm } from '@/components';
import { device } from '@/platform/device';

/** Takes the open company off this device, after a question that says what would be lost. */
export async function eraseCopy(title: string, confirmLabel: string): Promise<void> {
  const { view } = device.store.getState();
  if (!view) return;
  const message = `All that this device holds of ${view.name} goes, with its unsent changes and unsaved tallies. It may be the only copy.`;
  if (await confirm({ title, message, confirmLabel }))
    await device.workspace.eraseCompany(view.companyId);
}
