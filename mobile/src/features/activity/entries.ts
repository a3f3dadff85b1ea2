import { type ActivityEntry, describeEntry } from '@mbi/domain';
import type { CompanyView, MovementEntry, ShownEntry } from '@mbi/sync';

import type { RouteParams } from '@/navigation';

import { joinDetails } from '../records/wording';

export type ShownMovement = ShownEntry & MovementEntry;

/** Finds a movement whether it is still waiting, on the device, or only on the server. */
export type EntryAddress = RouteParams['Movement'];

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

interface EntryTexts {
  /** What it was about: "Bolt M6". */
  title: string;
  /** "Received" */
  action: string;
  /** Where, or which fields: "Depot › A". */
  details: string;
  amount: string | null;
  author: string;
}

export function entryTextsOf(view: CompanyView, entry: ShownEntry): EntryTexts {
  const { title, detail, amount } = describeEntry(view, entry);
  const [action = '', ...rest] = detail.split(' · ');
  const author = view.personName(entry.userId) ?? 'A member';
  return { title, action, details: joinDetails(...rest), amount, author };
}
