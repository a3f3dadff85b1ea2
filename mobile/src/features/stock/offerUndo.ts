import { isStockOperation, type Operation } from '@mbi/domain';

import { showSnackbar } from '@/components';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { savedOrThrow } from '../records/saving';

/** Confirms saved movements to the hand, the eye and the ear, and offers to take them back. */
export function offerUndo(message: string, operations: readonly Operation[]): void {
  const { company } = device;
  const undo = async (): Promise<void> => {
    await savedOrThrow(company.undo(operations.filter(isStockOperation)));
    haptics.success();
    showSnackbar({ message: 'Undone' });
  };
  haptics.success();
  showSnackbar({ message, action: { label: 'Undo', onPress: undo } });
}
