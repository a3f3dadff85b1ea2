import {
  type AdjustmentEntry,
  type Books,
  isStockOperation,
  type Operation,
  type StockOperation,
  toIso,
  type TransferEntry,
  type Unlogged,
  zoneIdsOf,
} from '@mbi/domain';

import type { PendingOp } from './queue';

type Undated<Source> = Source extends Operation
  ? Pick<Source, 'id' | 'kind'> & { payload: Omit<Source['payload'], 'updatedAt'>; at?: string }
  : never;

/** What a form asks for. The device adds the company and, unless `at` gives it, the time. */
export type Change = Undated<Operation>;

export type MovementEntry = Unlogged<AdjustmentEntry | TransferEntry>;

/** Now, or just after the latest of `seenTimes` if the clock is behind that. */
export function timeAfter(nowMs: number, seenTimes: readonly (string | undefined)[]): string {
  return toIso(Math.max(nowMs, ...seenTimes.map(time => (time ? Date.parse(time) + 1 : 0))));
}

function timesSeen(books: Books, operation: Operation): (string | undefined)[] {
  if (isStockOperation(operation)) {
    const { itemId } = operation.payload;
    return zoneIdsOf(operation).map(zoneId => books.level(itemId, zoneId)?.updatedAt);
  }
  const noun = operation.kind.split('.')[0] as 'branch' | 'zone' | 'item';
  return [books[noun](operation.payload.id)?.updatedAt];
}

/** The operation for a change, dated after every change to the same record in `books`. */
export function datedOperation(
  { at, ...change }: Change,
  { books, companyId, nowMs }: { books: Books; companyId: string; nowMs: number },
): unknown {
  const time = at ?? timeAfter(nowMs, timesSeen(books, change as Operation));
  const payload =
    'changes' in change.payload ? { ...change.payload, updatedAt: time } : change.payload;
  return { ...change, companyId, payload, clientCreatedAt: time };
}

/** The opposite of a saved operation or of a logged movement. */
export function undoOf(original: StockOperation | MovementEntry, id: string): Change {
  const [undoes, moved] =
    'payload' in original ? [original.id, original.payload] : [original.entityId, original.after];
  const { itemId } = moved;
  if ('toZoneId' in moved) {
    const { fromZoneId: toZoneId, toZoneId: fromZoneId, quantity } = moved;
    return {
      id,
      kind: 'stock.transfer',
      payload: { itemId, fromZoneId, toZoneId, quantity, undoes },
    };
  }
  const { zoneId, delta, reason } = moved;
  return {
    id,
    kind: 'stock.adjust',
    payload: { itemId, zoneId, delta: 0 - delta, reason, undoes },
  };
}

/** What a user may put right before retrying. `quantity` is never signed. */
export interface Correction {
  quantity?: number;
  fields?: Partial<Record<'name' | 'sku' | 'barcode' | 'aisle' | 'shelf', string | null>>;
}

function correctedPayload({ operation }: PendingOp, correction: Correction): object {
  const { kind, payload } = operation;
  const { quantity, fields } = correction;
  if (kind === 'stock.transfer') return { ...payload, quantity: quantity ?? payload.quantity };
  if (kind === 'stock.adjust') {
    const { count, delta } = payload;
    if (!count) return { ...payload, delta: Math.sign(delta) * (quantity ?? Math.abs(delta)) };
    const counted = quantity ?? count.quantity;
    const shown = count.quantity - delta;
    return { ...payload, count: { ...count, quantity: counted }, delta: counted - shown };
  }
  if ('changes' in payload) return { id: payload.id, changes: { ...payload.changes, ...fields } };
  return { ...payload, ...fields };
}

/** Rejected operations again under new ids. A movement keeps the time when it really happened. */
export function retriesOf(
  rejected: readonly PendingOp[],
  corrections: Readonly<Record<string, Correction>>,
  newId: () => string,
): Change[] {
  const newIds = new Map<unknown, string>(rejected.map(({ operation }) => [operation.id, newId()]));
  return rejected.map(pending => {
    const { id, kind, clientCreatedAt } = pending.operation;
    const payload: { undoes?: string } = correctedPayload(pending, corrections[id] ?? {});
    if (newIds.has(payload.undoes)) payload.undoes = newIds.get(payload.undoes);
    const at = isStockOperation(pending.operation) ? clientCreatedAt : undefined;
    return { id: newIds.get(id), kind, payload, at } as Change;
  });
}
