import { MAX_QUANTITY } from './limits';
import { withPlainDigits } from './text';

let numberFormat: Intl.NumberFormat | undefined;

export function formatQuantity(quantity: number): string {
  numberFormat ??= new Intl.NumberFormat(undefined, { numberingSystem: 'latn' });
  return numberFormat.format(quantity);
}

export function formatDelta(delta: number): string {
  const sign = delta < 0 ? '−' : '+';
  return `${delta === 0 ? '' : sign}${formatQuantity(Math.abs(delta))}`;
}

export type TypedQuantity = { valid: true; quantity: number } | { valid: false; cause: string };

// Groups of three, or the Indian 10,00,000, with one kind of separator throughout.
const GROUPED = /^[1-9]\d{0,2}([,.\s'’٬])(?:\d{2,3}\1)*\d{3}$/;

/** A comma or a point groups digits only where the device does so; elsewhere it starts a fraction. */
function isGrouped(typed: string): boolean {
  const separator = GROUPED.exec(typed)?.[1];
  if (!separator) return false;
  return !',.'.includes(separator) || formatQuantity(MAX_QUANTITY).includes(separator);
}

/** Reads a quantity as a person types it or a screen shows it. A fraction is refused, never cut. */
export function readTypedQuantity(text: string): TypedQuantity {
  const typed = withPlainDigits(text).trim();
  if (typed === '') return { valid: false, cause: 'Enter a quantity' };
  if (!/^\d+$/.test(typed) && !isGrouped(typed)) {
    return { valid: false, cause: 'Enter a whole number' };
  }
  const quantity = Number(typed.replace(/\D/g, ''));
  return quantity > MAX_QUANTITY
    ? { valid: false, cause: `At most ${formatQuantity(MAX_QUANTITY)}` }
    : { valid: true, quantity };
}
