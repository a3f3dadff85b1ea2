import { isStockOperation, type Operation } from '@mbi/domain';

import type { Change } from './changes';
import { momentOf, type PendingOp } from './queue';

/** What a user may put right before retrying. */
export interface Correction {
  /** Never signed. */
  quantity?: number;
  fields?: Partial<Record<'name' | 'sku' | 'barcode' | 'aisle' | 'shelf', string | null>>;
  /** By the id of a zone or item that the change names: another to use in its place. */
  replace?: Readonly<Record<string, string>>;
}

function correctedPayload({ kind, payload }: Operation, { quantity, fields }: Correction): object {
  if (kind === 'stock.transfer') return { ...payload, quantity: quantity ?? payload.quantity };
  if (kind === 'stock.adjust') {
    const { count, delta } = payload;
    if (quantity === undefined) return payload;
    if (!count) return { ...payload, delta: Math.sign(delta) * quantity };
    return { ...payload, count: { ...count, quantity }, delta: delta + quantity - count.quantity };
  }
  if ('changes' in payload) return { id: payload.id, changes: { ...payload.changes, ...fields } };
  return { ...payload, ...fields };
}

function withIdsReplaced(payload: object, replacements: ReadonlyMap<unknown, string>): object {
  const fields = Object.entries(payload);
  return Object.fromEntries(
    fields.map(([name, value]) => [name, replacements.get(value) ?? value]),
  );
}

interface RetryOptions {
  newId(): string;
  correctionOf?(id: string): Correction | undefined;
  /** Asked of each retry in order. One that is turned down is left out. */
  accept?(retry: Change): boolean;
}

/**
 * The retries of rejected operations, by the old ids. A movement keeps the time when it really
 * happened. A resent operation also keeps its id, since an earlier try may still be applied.
 */
export function retriesOf(
  rejected: readonly PendingOp[],
  { newId, correctionOf, accept = () => true }: RetryOptions,
): Map<string, Change> {
  const retries = new Map<string, Change>();
  for (const pending of rejected) {
    const { operation } = pending;
    const { id, kind, resent } = operation;
    const correction = correctionOf?.(id) ?? {};
    const replacements = new Map<unknown, string>(Object.entries(correction.replace ?? {}));
    const undoes = isStockOperation(operation) && operation.payload.undoes;
    if (undoes) replacements.set(undoes, retries.get(undoes)?.id ?? undoes);
    const retry = {
      id: resent ? id : newId(),
      kind,
      payload: withIdsReplaced(correctedPayload(operation, correction), replacements),
      moment: resent || isStockOperation(operation) ? momentOf(pending) : undefined,
      original: pending.original,
      ...(resent && { resent }),
    } as Change;
    if (accept(retry)) retries.set(id, retry);
  }
  return retries;
}
