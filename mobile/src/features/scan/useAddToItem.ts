import { useNavigate } from '@/navigation';

/** Teaches the app a code: asks for its item and its units, and then opens that item. */
export function useAddToItem(): (barcode: string) => void {
  const navigate = useNavigate();
  return barcode =>
    navigate('ItemPicker', { barcode }, itemId =>
      navigate('PackSize', { itemId, barcode }, () => navigate('Item', { itemId })),
    );
}
