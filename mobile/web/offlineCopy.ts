import { isInsecureAddress } from '@/platform/address';
import { watchForeground } from '@/platform/foreground';

/** Keeps the app's files in the browser. */
export async function keepOfflineCopy(): Promise<void> {
  if (isInsecureAddress) return;
  const registration = await navigator.serviceWorker.register('/sw.js');
  // An app on the home screen can stay open for weeks. Offline, the next return looks again.
  watchForeground(() => registration.update().catch(() => {}));
}

/**
 * A release that was fetched in the background waits for the next opening, when no work can be
 * under way. This switches to it by reloading, and says whether it did.
 */
export async function switchToNewRelease(): Promise<boolean> {
  if (isInsecureAddress) return false;
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (!waiting) return false;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
  return true;
}
