import { readBarcode } from '@mbi/domain';
import { findUnknownCode } from '@mbi/sync';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { Button, Group, Row, Sheet, Text } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useGoBack, useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { savedOrThrow } from '../records/saving';
import { countOf, joinDetails } from '../records/wording';
import { PACK_SIZE_QUESTION, presetPackSize, readPackSize } from '../scan/packSize';
import { PackSizeField } from '../scan/PackSizeField';
import { whySetAside } from './wording';

/** Says which item and how many units a code stands for, or drops its scans. */
export function UnknownCodeSheet({ route }: ScreenProps<'UnknownCode'>): ReactNode {
  const { code } = route.params;
  const reading = readBarcode(code);
  const navigate = useNavigate();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const canKeep = useCan('editItems') && reading.valid;
  const scans = useCompany(({ tally }) =>
    tally ? findUnknownCode(tally, code)?.scans : undefined,
  );
  const reason = useCompany(view => whySetAside(view, code).reason);
  const hint = useCompany(view => whySetAside(view, code).hint);
  const [itemId, setItemId] = useState('');
  const item = useCompany(view => view.item(itemId));
  const [text, setText] = useState(reading.valid ? presetPackSize(reading) : '1');
  const [keeps, setKeeps] = useState(canKeep);
  // The code also goes when a new item, or a colleague's edit, makes it known.
  useEffect(() => {
    if (!scans && isFocused) goBack();
  }, [scans, isFocused, goBack]);

  const typed = readPackSize(text);
  const save = async (): Promise<void> => {
    if (!typed.valid) return;
    const { company } = device;
    const payload = { id: itemId, barcode: code, units: typed.quantity };
    if (keeps && canKeep)
      await savedOrThrow(company.save([{ id: device.newId(), kind: 'item.addBarcode', payload }]));
    await company.tally.teachCode(code, itemId, typed.quantity);
  };
  if (item) {
    return (
      <Sheet
        passesScans
        title={PACK_SIZE_QUESTION}
        subtitle={joinDetails(code, item.name)}
        canSave={typed.valid}
        error={typed.valid || text === '' ? undefined : typed.cause}
        onSave={save}
      >
        <PackSizeField value={text} onChange={setText} unit={item.unit} />
        <Group>
          {canKeep && (
            <Row
              isCheckbox
              title="Keep this code for good"
              detail={keeps ? 'Nobody will be asked again' : 'It holds for this tally only'}
              checked={keeps}
              onPress={() => setKeeps(!keeps)}
            />
          )}
        </Group>
      </Sheet>
    );
  }
  return (
    <Sheet passesScans title={reason} subtitle={joinDetails(code, countOf(scans ?? 0, 'scan'))}>
      {hint ? (
        <Text variant="label" tone="muted">
          {hint}
        </Text>
      ) : null}
      <Button
        primary
        label={canKeep ? 'Add to an existing item' : 'Say which item it is'}
        onPress={() => navigate('ItemPicker', { barcode: code }, setItemId)}
      />
      {canKeep && (
        <Button
          label="Create item with this barcode"
          onPress={() => navigate('ItemEditor', { barcode: code })}
        />
      )}
      <Button
        plain
        label="Remove from tally"
        onPress={() => device.company.tally.removeCode(code)}
      />
    </Sheet>
  );
}
