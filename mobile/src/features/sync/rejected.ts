import { formatQuantity, isStockOperation, type Operation } from '@mbi/domain';
import type { CompanyView, Correction, PendingOp, RejectedGroup, SaveResult } from '@mbi/sync';

import { confirm, showSnackbar } from '@/components';
import { device } from '@/platform/device';

import { joinDetails } from '../records/wording';
import { countOfChanges, explainRejection } from './wording';

export const changesIn = ({ cause, dependents }: RejectedGroup): PendingOp[] => [
  cause,
  ...dependents,
];
export const idsOf = (changes: readonly PendingOp[]): string[] => changes.map(c => c.operation.id);

/** The quantity that a retry may correct. An undo has none: it is whatever it undoes. */
export function quantityOf(operation: Operation): number | undefined {
  if (!isStockOperation(operation) || operation.payload.undoes) return undefined;
  const { kind, payload } = operation;
  if (kind === 'stock.transfer') return payload.quantity;
  return payload.count?.quantity ?? Math.abs(payload.delta);
}

export const FIELD_LABELS = {
  name: 'Name',
  sku: 'SKU',
  barcode: 'Barcode',
  aisle: 'Aisle',
  shelf: 'Shelf',
} as const;
export type TypedFields = Partial<Record<keyof typeof FIELD_LABELS, string>>;

/** The typed fields that a retry may correct: those that the change set. */
export function fieldsOf({ payload }: Operation): TypedFields {
  const written: object = 'changes' in payload ? payload.changes : payload;
  return Object.fromEntries(
    Object.entries(written).filter(([field, value]) => field in FIELD_LABELS && value),
  );
}

/** Throws the reason if the changes still fail. */
export function announceRetry(result: SaveResult, rest?: string): void {
  if (!result.saved) throw new Error(explainRejection(result.rejection));
  const { length } = result.operations;
  if (length > 0)
    showSnackbar({ message: joinDetails(`Retrying ${countOfChanges(length)}`, rest) });
}

/** Queues the changes again, with the first corrected. */
export async function retry(
  changes: readonly PendingOp[],
  correction: Correction = {},
): Promise<void> {
  const ids = idsOf(changes);
  announceRetry(await device.company.rejected.retry(ids, { [ids[0] ?? '']: correction }));
}

/** Queues those that fit now. The others stay listed. */
export async function retryAll(changes: readonly PendingOp[]): Promise<void> {
  const { rejected } = device.company;
  const result = await rejected.retryAll(idsOf(changes));
  const left = changes.length - (result.saved ? result.operations.length : 0);
  if (result.saved && left === changes.length) showSnackbar({ message: 'None of them fits yet' });
  announceRetry(result, left > 0 ? `${formatQuantity(left)} still rejected` : undefined);
}

const fittingIds = new WeakMap<CompanyView, ReadonlySet<string>>();

/** Whether a rejected change would be applied now. The rules run once for each view. */
export function fitsNow(view: CompanyView, { operation }: PendingOp): boolean {
  if (!fittingIds.has(view)) fittingIds.set(view, new Set(device.company.rejected.fittingIds()));
  return fittingIds.get(view)!.has(operation.id);
}

export async function discard(changes: readonly PendingOp[]): Promise<boolean> {
  const only = changes.length === 1 ? changes[0] : undefined;
  const confirmed = await confirm({
    title: `Discard ${only ? 'this change' : countOfChanges(changes.length)}?`,
    message: `${only ? `“${only.description.title}” was` : 'They were'} never applied, and will be forgotten.`,
    confirmLabel: 'Discard',
  });
  if (confirmed) await device.company.rejected.discard(idsOf(changes));
  return confirmed;
}
