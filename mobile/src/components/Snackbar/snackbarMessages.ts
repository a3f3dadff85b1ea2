import { announce } from '@/platform/announce';

import { createObservable } from '../observable';

export interface SnackbarMessage {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const currentSnackbar = createObservable<SnackbarMessage | null>(null);

export function showSnackbar(snack: SnackbarMessage): void {
  currentSnackbar.set(snack);
  announce(snack.message);
}

export const dismissSnackbar = (): void => currentSnackbar.set(null);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
