import { formatQuantity } from '@mbi/domain';

import type { DeviceState } from './deviceState';

export interface Badge {
  state: 'syncing' | 'synced' | 'pending' | 'offline' | 'error' | 'signIn' | 'rejected' | 'notice';
  label: string;
}

/** The sync badge. Waiting work comes before a rejection, which has a banner of its own. */
export function badgeOf({ view, sync, needsSignIn }: DeviceState): Badge {
  const waiting = view?.waiting.length ?? 0;
  const rejected = view?.rejected.length ?? 0;
  const pending = `${formatQuantity(waiting)} pending`;
  const withPending = (label: string): string => (waiting > 0 ? `${label} · ${pending}` : label);

  if (needsSignIn) return { state: 'signIn', label: 'Sign in to sync' };
  if (view && !view.isRemoved && view.membership !== 'active') {
    return { state: 'error', label: withPending('Not syncing') };
  }
  if (rejected > 0 && waiting === 0) {
    return { state: 'rejected', label: `${formatQuantity(rejected)} rejected` };
  }
  if (sync.connection === 'offline') return { state: 'offline', label: withPending('Offline') };
  if (sync.connection === 'error') return { state: 'error', label: withPending('Sync error') };
  if (waiting > 0) return { state: 'pending', label: pending };
  if (
    sync.connection === 'starting' ||
    view?.pullProgress ||
    (view && !view.isLoaded && !view.isRemoved)
  ) {
    return { state: 'syncing', label: 'Syncing' };
  }
  const unsaved = view?.strandedTallyLines().length ?? 0;
  if (unsaved > 0) return { state: 'rejected', label: `${formatQuantity(unsaved)} not saved` };
  const notices = view?.notices().length ?? 0;
  const label = `${formatQuantity(notices)} ${notices === 1 ? 'notice' : 'notices'}`;
  return notices > 0 ? { state: 'notice', label } : { state: 'synced', label: 'Synced' };
}
