import { type ActivityEntry, describeEntry } from '@mbi/domain';
import type { CompanyView, MovementEntry, ShownEntry } from '@mbi/sync';

import type { Phrase } from '@/components';
import type { RouteParams } from '@/navigation';

import { placeOf, routeOf } from '../records/places';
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

export function keyOfEntry(entry: ShownEntry): string {
  if (isLogged(entry)) return entry.id;
  // One save of an item can change several of its codes.
  const part = isMovement(entry)
    ? correctedCountOf(entry)
    : JSON.stringify([entry.before, entry.after]);
  return `${entry.entityId} ${entry.at} ${part}`;
}

export const authorOf = (view: CompanyView, userId: string, readerId?: string): string =>
  userId === readerId ? 'you' : (view.personName(userId) ?? 'a member');

interface EntryTexts {
  /** What it was about: "Bolt M6". */
  title: string;
  /** "Received" */
  action: string;
  /** Where, or which fields. */
  details: Phrase | string;
  amount: string | null;
}

export function entryTextsOf(view: CompanyView, entry: ShownEntry, branchId?: string): EntryTexts {
  const { title, detail, amount } = describeEntry(view, entry);
  const [action = '', ...rest] = detail.split(' · ');
  const texts = { title, action, amount, details: joinDetails(...rest) };
  if (!isMovement(entry)) return texts;
  return entry.type === 'transfer'
    ? { ...texts, details: routeOf(view, entry.after, branchId) }
    : { ...texts, details: placeOf(view, entry.after.zoneId, branchId) };
}
