import {
  Auth,
  type AuthState,
  type HttpSettings,
  realClock,
  refresh,
  type SignedSession,
} from '@mbi/client';
import { browserSecrets } from '@mbi/client/src/browserSecrets';
import { useSyncExternalStore } from 'react';

const http: HttpSettings = { serverUrl: location.origin, clock: realClock };

/** The browser's one sign-in, which the app shares. */
export const auth = new Auth({
  secrets: browserSecrets,
  http: () => http,
  upgrade: tokens => refresh(http, tokens),
});
browserSecrets.watch(() => auth.load());

export function currentSession(): SignedSession {
  const { person } = auth.state;
  if (!person) throw new Error('You are signed out.');
  return auth.sessionOf(person);
}

export const useAuth = (): AuthState => useSyncExternalStore(auth.subscribe, () => auth.state);
