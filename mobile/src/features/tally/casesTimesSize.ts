import { readTypedQuantity, type TypedQuantity } from '@mbi/domain';

/** The units in full cases and loose beside them. Loose units may be left empty. */
export function casesTimesSize(typed: {
  cases: string;
  size: string;
  loose: string;
}): TypedQuantity {
  const cases = readTypedQuantity(typed.cases);
  const size = readTypedQuantity(typed.size);
  const loose = readTypedQuantity(typed.loose.trim() || '0');
  if (!cases.valid) return cases;
  if (!size.valid) return size;
  if (!loose.valid) return loose;
  return readTypedQuantity(String(cases.quantity * size.quantity + loose.quantity));
}
