import { announce } from '../Announcer/announce';
import { createSlot } from '../Overlay/slot';

export interface SnackbarMessage {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const snackbarSlot = createSlot<SnackbarMessage>();

/** Held by the screen in front while it has no bottom actions for the snackbar to keep clear of. */
export const freeBottomSlot = createSlot<true>();

export function showSnackbar(snack: SnackbarMessage): void {
  snackbarSlot.set(snack);
  announce(snack.message);
}

export const dismissSnackbar = (): void => snackbarSlot.set(null);

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
