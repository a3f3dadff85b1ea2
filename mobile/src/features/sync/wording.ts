import { isStockOperation, type Rejection, zoneIdsOf } from '@mbi/domain';
import {
  type Banner,
  type CompanyView,
  type Notice,
  type PendingOp,
  unsentLineOf,
} from '@mbi/sync';

import type { Phrase } from '@/components';

import { clockTime, dateAndTime } from '../activity/times';
import { placeOf, routeOf } from '../records/places';
import { countOf, joinPhrases } from '../records/wording';

export const countOfChanges = (count: number): string => countOf(count, 'change');

export const sentences = (...parts: (string | false | undefined)[]): string =>
  parts.flatMap(part => (part ? part.replace(/\.?$/, '.') : [])).join(' ');

export const explainRejection = (rejection: Rejection | null): string =>
  sentences(rejection?.reason, rejection?.hint);

export const quoted = (note: string | null): string | null => note && `“${note}”`;

/** The day goes without saying only if it is today. */
export function timeOf(at: string): string {
  const isToday = new Date(at).toDateString() === new Date().toDateString();
  return isToday ? clockTime(at) : dateAndTime(at);
}

/** In short, or in the words that it was saved with if the device no longer knows its zones. */
function whereOf(view: CompanyView, { operation, description }: PendingOp): Phrase | string {
  if (!isStockOperation(operation) || !zoneIdsOf(operation).every(id => view.zone(id)))
    return description.detail;
  const { kind, payload } = operation;
  return kind === 'stock.adjust' ? placeOf(view, payload.zoneId) : routeOf(view, payload);
}

/** "10:15 · Depot, Racking 4·3 · “Samples”" */
export function circumstancesOf(view: CompanyView, change: PendingOp): Phrase {
  const { note } = unsentLineOf(change);
  return joinPhrases([
    timeOf(change.operation.clientCreatedAt),
    whereOf(view, change),
    quoted(note),
  ]);
}

/** A request to count names the item, whichever of its changes raised it. */
export function titleOfNotice(view: CompanyView, { kind, title, itemId }: Notice): string {
  const item = kind === 'countAgain' && view.item(itemId ?? '');
  return item ? `Count ${item.name} again` : title;
}

/** Why nothing is sent, if the server has other data or does not know this user. */
export const mismatchOf = (view: CompanyView): Banner | undefined =>
  view.banners().find(({ kind }) => kind === view.membership);
