import { DEFAULT_UNIT, formatQuantity, readBarcode } from '@mbi/domain';
import type { Change } from '@mbi/sync';
import { type ReactNode, useState } from 'react';

import { Sheet, showSnackbar } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useReturnResult } from '@/navigation';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { savedOrThrow } from '../records/saving';
import { joinDetails } from '../records/wording';
import { PACK_SIZE_QUESTION, presetPackSize, readPackSize } from './packSize';
import { PackSizeField } from './PackSizeField';

function offerToRemove(message: string, payload: { id: string; barcode: string }): void {
  const { company } = device;
  const remove = async (): Promise<void> => {
    await savedOrThrow(company.save([{ id: device.newId(), kind: 'item.removeBarcode', payload }]));
    showSnackbar({ message: `Removed the code ${payload.barcode}` });
  };
  showSnackbar({ message, action: { label: 'Undo', onPress: remove } });
}

/** Adds a code to an item for good, with the units that one scan of it stands for. */
export function PackSizeSheet({ route }: ScreenProps<'PackSize'>): ReactNode {
  const { itemId: id, barcode } = route.params;
  const returnResult = useReturnResult('PackSize');
  const item = useCompany(view => view.item(id));
  const unit = item?.unit ?? DEFAULT_UNIT;
  const [changeId] = useState(device.newId);
  const [text, setText] = useState(() => {
    const reading = readBarcode(barcode);
    return reading.valid ? presetPackSize(reading) : '';
  });
  const typed = readPackSize(text);
  const adding = (units: number): Change[] => [
    { id: changeId, kind: 'item.addBarcode', payload: { id, barcode, units } },
  ];
  // An item that has no room for another code says so before a number is typed.
  const [obstacle] = useState(() => device.company.check(adding(1))[0]?.reason);

  const save = async (): Promise<void> => {
    if (!typed.valid) return;
    await savedOrThrow(device.company.save(adding(typed.quantity)));
    haptics.success();
    returnResult(typed.quantity);
    offerToRemove(`Added the code, for ${formatQuantity(typed.quantity)} ${unit}`, { id, barcode });
  };
  return (
    <Sheet
      title={PACK_SIZE_QUESTION}
      subtitle={joinDetails(item?.name, barcode)}
      canSave={typed.valid && !obstacle}
      error={obstacle ?? (typed.valid || text === '' ? undefined : typed.cause)}
      onSave={save}
    >
      <PackSizeField value={text} onChange={setText} unit={unit} />
    </Sheet>
  );
}
