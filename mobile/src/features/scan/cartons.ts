import { type Barcode, barcodeKeyOf, checkDigitOf, type Item, readBarcode } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';

type Catalogue = Pick<CompanyView, 'itemByBarcode'>;

/** The digits after a key's first are the maker's number, of six digits at least. */
const makerOf = (key: string): string => key.slice(1, 7);

/** Most makers number a case as its unit, after a first digit of its own and with a new last one. */
export function itemInCase(view: Catalogue, caseDigits: string): Item | undefined {
  const reading = readBarcode(caseDigits);
  if (!reading.valid || reading.type !== 'gtin14') return undefined;
  const unit = `0${reading.key.slice(1, -1)}`;
  return view.itemByBarcode(unit + checkDigitOf(unit));
}

/**
 * Of the codes seen beside a case's, the one that is printed on the same carton. The others are
 * its neighbours on the shelf. The catalogue decides where it knows both, and otherwise the maker.
 */
export function unitOnCarton(
  view: Catalogue,
  caseDigits: string,
  beside: readonly Barcode[],
): Barcode | undefined {
  return beside.find(unit => {
    const caseKey = barcodeKeyOf(caseDigits);
    const [cased, loose] = [caseKey, unit.key].map(key => view.itemByBarcode(key)?.id);
    return cased && loose ? cased === loose : makerOf(caseKey) === makerOf(unit.key);
  });
}
