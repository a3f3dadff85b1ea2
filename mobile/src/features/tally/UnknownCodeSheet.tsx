import { barcodeKeyOf } from '@mbi/domain';
import { withoutUnknownCode } from '@mbi/sync';
import { type ReactNode, useEffect } from 'react';

import { Button, Sheet, useSubmit } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useGoBack, useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { countOf, joinDetails } from '../records/wording';
import { editTally } from './tallyActions';

/** Gives a code's scans to an item, or drops them. */
export function UnknownCodeSheet({ route }: ScreenProps<'UnknownCode'>): ReactNode {
  const { barcode } = route.params;
  const navigate = useNavigate();
  const goBack = useGoBack();
  const canCreate = useCan('editItems');
  const { run, failure } = useSubmit();
  const code = useCompany(view =>
    view.tally?.unknownCodes.find(other => other.barcode === barcode),
  );
  // A colleague may have added the item since the scan.
  const item = useCompany(view => view.itemByBarcode(barcodeKeyOf(barcode)));
  useEffect(() => {
    if (!code) goBack();
  }, [code, goBack]);

  const countAs = (itemId: string): Promise<void> =>
    run(() => device.company.tally.resolveUnknownCode(barcode, itemId));
  const create = (): void => navigate('ItemEditor', { barcode }, ({ id }) => countAs(id));
  const remove = (): Promise<void> =>
    run(() => editTally(tally => withoutUnknownCode(tally, barcode)));
  return (
    <Sheet
      title="Unknown code"
      subtitle={joinDetails(barcode, code && countOf(code.scans, 'scan'))}
      error={failure}
    >
      {item && <Button primary label={`Count as ${item.name}`} onPress={() => countAs(item.id)} />}
      {!item && canCreate && (
        <Button primary label="Create item with this barcode" onPress={create} />
      )}
      <Button label="Count as another item" onPress={() => navigate('ItemPicker', {}, countAs)} />
      <Button plain label="Remove from tally" onPress={remove} />
    </Sheet>
  );
}
