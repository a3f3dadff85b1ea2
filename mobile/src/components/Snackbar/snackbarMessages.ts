import { announce } from '@/platform/announce';

import { createObservable } from '../observable';

export interface SnackbarMessage {
  message: string;
  action?: { label: string; onPress: () => unknown };
  /** Runs while the message shows, so that it can go early. Returns the way to stop. */
  watch?(dismiss: () => void): () => void;
}

export const currentSnackbar = createObservable<SnackbarMessage | null>(null);

export function showSnackbar(snack: SnackbarMessage): void {
  currentSnackbar.set(snack);
  announce(snack.message);
}

export const dismissSnackbar = (): void => currentSnackbar.set(null);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const showFailure = (error: unknown): void => showSnackbar({ message: messageOf(error) });
