import { type Barcode, readTypedQuantity, type TypedQuantity } from '@mbi/domain';

export const PACK_SIZE_QUESTION = 'How many in this pack?';

/** A case has no default: a wrong one would miscount every delivery after it. */
export const presetPackSize = ({ type }: Pick<Barcode, 'type'>): string =>
  type === 'gtin14' ? '' : '1';

export function readPackSize(text: string): TypedQuantity {
  if (text.trim() === '') return { valid: false, cause: 'Enter the number of units' };
  const typed = readTypedQuantity(text);
  return typed.valid && typed.quantity === 0 ? { valid: false, cause: 'At least 1' } : typed;
}
