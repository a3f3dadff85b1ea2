import { isStockOperation, type Operation } from '@mbi/domain';
import type { Correction, PendingOp, RejectedGroup } from '@mbi/sync';

import { confirm, showSnackbar } from '@/components';
import { device } from '@/platform/device';

import { countOfChanges, explainRejection } from './wording';

export const changesIn = ({ cause, dependents }: RejectedGroup): PendingOp[] => [
  cause,
  ...dependents,
];
const idsOf = (changes: readonly PendingOp[]): string[] => changes.map(c => c.operation.id);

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

/** Queues the changes again, with the first corrected. Throws the reason if they still fail. */
export async function retry(
  changes: readonly PendingOp[],
  correction: Correction = {},
): Promise<void> {
  const ids = idsOf(changes);
  const result = await device.company.rejected.retry(ids, { [ids[0] ?? '']: correction });
  if (!result.saved) throw new Error(explainRejection(result.rejection));
  showSnackbar({ message: `Retrying ${countOfChanges(ids.length)}` });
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
