import { type Barcode, formatQuantity } from '@mbi/domain';
import { emptyTally, type Tally, withoutLine } from '@mbi/sync';

import { announce, confirm } from '@/components';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { describeContents } from './wording';

export function hasContents(tally: Tally | null): tally is Tally {
  return tally !== null && tally.lines.length + tally.unknownCodes.length > 0;
}

/** Changes the tally, if there is one. */
export function editTally(change: (tally: Tally) => Tally): Promise<void> {
  return device.company.tally.edit(tally => tally && change(tally));
}

/** A tally begins with its first scan, so merely opening the camera leaves nothing behind. */
const begun = (tally: Tally | null, zoneId: string): Tally =>
  hasContents(tally) ? tally : emptyTally(zoneId);

export async function addOne(zoneId: string, itemId: string): Promise<void> {
  await device.company.tally.count(
    itemId,
    quantity => quantity + 1,
    tally => begun(tally, zoneId),
  );
  const { view } = device.store.getState();
  const quantity = view?.tally?.lines.find(line => line.itemId === itemId)?.quantity ?? 0;
  announce(`${view?.item(itemId)?.name}, ${formatQuantity(quantity)}`);
}

function withoutOneScan(tally: Tally, { key, digits }: Barcode): Tally {
  const itemId = device.store.getState().view?.itemByBarcode(key)?.id;
  const line = tally.lines.find(each => each.itemId === itemId);
  if (line && line.quantity <= 1) return withoutLine(tally, line.itemId);
  return {
    ...tally,
    lines: tally.lines.map(each =>
      each === line ? { ...each, quantity: each.quantity - 1 } : each,
    ),
    unknownCodes: tally.unknownCodes
      .map(code => (code.barcode === digits ? { ...code, scans: code.scans - 1 } : code))
      .filter(code => code.scans > 0),
  };
}

export async function addScan(
  zoneId: string,
  { key, digits }: Barcode,
  insteadOf?: Barcode,
): Promise<void> {
  if (insteadOf) await editTally(tally => withoutOneScan(tally, insteadOf));
  const item = device.store.getState().view?.itemByBarcode(key);
  if (item) return addOne(zoneId, item.id);
  haptics.warning();
  await device.company.tally.setAside(digits, tally => begun(tally, zoneId));
  announce(`Unknown code ${digits}, set aside`);
}

export async function discardTally(tally: Tally, onAgreed?: () => void): Promise<void> {
  const agreed = await confirm({
    title: 'Discard this tally?',
    message: `It holds ${describeContents(tally)}. No stock will change.`,
    confirmLabel: 'Discard tally',
  });
  if (!agreed) return;
  onAgreed?.();
  await device.company.tally.edit(() => null);
}
