import { answers, type Session } from '@mbi/domain';
import { useMemo, useSyncExternalStore } from 'react';

// Not the app's session: each rotates its own refresh token.
const STORAGE_KEY = 'dashboard.session.v1';

const storedText = (): string | null => localStorage.getItem(STORAGE_KEY);

function parseSession(text: string | null): Session | null {
  try {
    return answers.session.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

export const readSession = (): Session | null => parseSession(storedText());

export function storeSession(session: Session | null): void {
  if (session) localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  else localStorage.removeItem(STORAGE_KEY);
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function onSessionChange(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

export function useSession(): Session | null {
  const text = useSyncExternalStore(onSessionChange, storedText);
  return useMemo(() => parseSession(text), [text]);
}
