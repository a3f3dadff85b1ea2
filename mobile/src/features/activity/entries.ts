import type { ActivityEntry } from '@mbi/domain';
import type { CompanyView, MovementEntry, ShownEntry } from '@mbi/sync';

export type ShownMovement = ShownEntry & MovementEntry;

/** Finds a movement whether it is still waiting, on the device, or only on the server. */
export interface EntryAddress {
  operationId: string;
  /** One operation also logs a correction for each count that it explains. */
  corrects?: string;
  position?: string;
}

export const isMovement = (entry: ShownEntry): entry is ShownMovement =>
  entry.type === 'adjustment' || entry.type === 'transfer';

export const isLogged = (entry: ShownEntry): entry is ActivityEntry => entry.id !== undefined;

export const correctedCountOf = (entry: ShownEntry): string | undefined =>
  (entry.type === 'adjustment' && entry.after.corrects) || undefined;

export function addressOf(entry: ShownEntry): EntryAddress {
  const position = isLogged(entry) ? String(entry.position) : undefined;
  return { operationId: entry.entityId, corrects: correctedCountOf(entry), position };
}

export function isAt(entry: ShownEntry, address: EntryAddress | undefined): boolean {
  return entry.entityId === address?.operationId && correctedCountOf(entry) === address.corrects;
}

export const keyOfEntry = (entry: ShownEntry): string =>
  entry.id ?? `${entry.entityId} ${entry.at} ${correctedCountOf(entry)}`;

export const authorOf = (view: CompanyView, entry: ShownEntry): string =>
  view.personName(entry.userId) ?? 'A member';
