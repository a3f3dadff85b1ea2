import { badgeOf } from '@mbi/sync';

import { showSnackbar } from '@/components';
import { device } from '@/platform/device';

import { mismatchOf } from './wording';

/** Syncs, and says how it went: the badge alone may not change. */
export async function syncNow(): Promise<void> {
  await device.workspace.syncNow();
  const state = device.store.getState();
  const badge = badgeOf(state);
  const outcome = badge.state === 'synced' ? 'Everything is up to date' : badge.label;
  const mismatch = state.view && mismatchOf(state.view);
  showSnackbar({ message: state.sync.problem ?? mismatch?.title ?? outcome });
}
