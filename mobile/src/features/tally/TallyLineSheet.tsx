import { formatQuantity, readTypedQuantity } from '@mbi/domain';
import { withoutLine } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Field, isTextLarge, QuantityStepper, Segmented, Sheet } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useGoBack } from '@/navigation';
import { device } from '@/platform/device';
import { space } from '@/theme';

import { joinDetails } from '../records/wording';
import { SavePreview } from '../stock/SavePreview';
import { casesTimesSize } from './casesTimesSize';
import { editTally } from './tallyActions';

const MODES = [
  { value: 'number', label: 'Number' },
  { value: 'cases', label: 'Cases × size' },
] as const;
const CASE_FIELDS = [
  ['cases', 'Cases'],
  ['size', 'Per case'],
  ['loose', 'Loose'],
] as const;

export function TallyLineSheet({ route }: ScreenProps<'TallyLine'>): ReactNode {
  const { itemId } = route.params;
  const goBack = useGoBack();
  const item = useCompany(view => view.item(itemId));
  const line = useCompany(view => view.tally?.lines.find(other => other.itemId === itemId));
  const book = useCompany(view => view.tally && view.quantity(itemId, view.tally.zoneId));
  const [mode, setMode] = useState<'number' | 'cases'>('number');
  const [typedText, setText] = useState<string>();
  const [packs, setPacks] = useState({ cases: '', size: '', loose: '' });

  // A scan may still add to the line after this sheet is drawn.
  const text = typedText ?? formatQuantity(line?.quantity ?? 0);
  const total = mode === 'number' ? readTypedQuantity(text) : casesTimesSize(packs);
  const isFilledIn = mode === 'number' ? text !== '' : packs.cases !== '' && packs.size !== '';
  const remove = async (): Promise<void> => {
    await editTally(tally => withoutLine(tally, itemId));
    goBack();
  };
  return (
    <Sheet
      title="Tally line"
      subtitle={item?.name}
      saveLabel="Set"
      canSave={total.valid && book !== null}
      onSave={() => total.valid && device.company.tally.count(itemId, () => total.quantity)}
    >
      <Segmented label="Enter as" options={MODES} value={mode} onChange={setMode} />
      {mode === 'number' ? (
        <QuantityStepper
          label="Quantity"
          value={text}
          onChange={setText}
          autoFocus
          focusKey={line?.quantity}
        />
      ) : (
        <View style={!isTextLarge() && styles.cases}>
          {CASE_FIELDS.map(([name, label]) => (
            <View key={name} style={!isTextLarge() && styles.field}>
              <Field
                label={label}
                placeholder="0"
                inputMode="numeric"
                autoComplete="off"
                autoFocus={name === 'cases'}
                value={packs[name]}
                onChangeText={typed => setPacks({ ...packs, [name]: typed })}
              />
            </View>
          ))}
        </View>
      )}
      <SavePreview problem={isFilledIn && !total.valid ? total.cause : undefined}>
        {joinDetails(
          total.valid && `${formatQuantity(total.quantity)} ${item?.unit ?? ''}`,
          book !== null && `Book ${formatQuantity(book)}`,
        )}
      </SavePreview>
      {line && <Button plain label="Remove from tally" onPress={remove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cases: { flexDirection: 'row', gap: space.md },
  field: { flex: 1 },
});
