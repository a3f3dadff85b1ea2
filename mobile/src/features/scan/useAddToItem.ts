import type { Barcode } from '@mbi/domain';

import { useNavigate } from '@/navigation';

/** Teaches the app a code: asks for its item and its units, and then opens that item. */
export function useAddToItem(): (barcode: Barcode) => void {
  const navigate = useNavigate();
  return ({ digits }) =>
    navigate('ItemPicker', { barcode: digits }, itemId =>
      navigate('PackSize', { itemId, barcode: digits }, () => navigate('Item', { itemId })),
    );
}
