import { announce } from '@/platform/announce';

import { createGlobalState } from '../globalState';

export interface SnackbarMessage {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const currentSnackbar = createGlobalState<SnackbarMessage>();

export function showSnackbar(snack: SnackbarMessage): void {
  currentSnackbar.set(snack);
  announce(snack.message);
}

export const dismissSnackbar = (): void => currentSnackbar.set(null);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
