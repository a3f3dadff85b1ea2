import { isStockOperation, type Operation, type StockOperation } from '@mbi/domain';
import type { SaveResult } from '@mbi/sync';

import { showSnackbar } from '@/components';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { savedOrThrow } from '../records/saving';

/** While any of them stands, there is still something to undo. */
function whenAllRejected(operations: readonly Operation[], then: () => void): () => void {
  const ids = new Set(operations.map(({ id }) => id));
  const check = (): void => {
    const rejected = device.store.getState().view?.rejected ?? [];
    if (rejected.filter(({ operation }) => ids.has(operation.id)).length === ids.size) then();
  };
  check();
  return device.store.subscribe(check);
}

/** Confirms saved movements with haptics and a snackbar, which offers to undo them. */
export function offerUndo(
  message: string,
  operations: readonly Operation[],
  takeBack?: (originals: StockOperation[]) => Promise<SaveResult>,
): void {
  const { company } = device;
  const undo = async (): Promise<void> => {
    const originals = operations.filter(isStockOperation);
    await savedOrThrow(takeBack ? takeBack(originals) : company.undo(originals));
    haptics.success();
    showSnackbar({ message: 'Undone' });
  };
  haptics.success();
  showSnackbar({
    message,
    action: { label: 'Undo', onPress: undo },
    watch: dismiss => whenAllRejected(operations, dismiss),
  });
}
