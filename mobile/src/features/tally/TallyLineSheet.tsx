import { formatQuantity, readTypedQuantity } from '@mbi/domain';
import { isInUse, linesOfItem, type ReviewedLine, type Tally } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Field,
  Group,
  isTextLarge,
  PlaceRow,
  QuantityStepper,
  Segmented,
  Sheet,
} from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useGoBack, useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { usePlace } from '../records/places';
import { joinDetails } from '../records/wording';
import { SavePreview } from '../stock/SavePreview';
import { AddToCountRow } from './AddToCountRow';
import { casesTimesSize } from './casesTimesSize';
import { titleOf } from './wording';

const MODES = [
  { value: 'number', label: 'Number' },
  { value: 'cases', label: 'Cases × size' },
] as const;
const CASE_FIELDS = [
  ['cases', 'Cases'],
  ['size', 'Per case'],
  ['loose', 'Loose'],
] as const;

/** One line's quantity and shelves. For an item that has no line yet, Set adds one. */
export function TallyLineSheet({ route }: ScreenProps<'TallyLine'>): ReactNode {
  const { itemId, lineId } = route.params;
  const goBack = useGoBack();
  const navigate = useNavigate();
  const view = useCompany(latest => latest);
  const { tally } = view;
  const item = view.item(itemId);
  const lines = tally ? linesOfItem(tally, itemId) : [];
  const line = lines.find(({ id }) => id === lineId) ?? lines[0];
  const held = line?.quantity ?? 0;
  const reviewed =
    tally && device.company.tally.reviewLine(tally, line ?? { id: '', itemId, quantity: 0 });
  const caseSize = line?.caseSize ?? item?.otherBarcodes.find(({ units }) => units > 1)?.units;

  const [mode, setMode] = useState<'number' | 'cases'>('number');
  const [typedText, setText] = useState<string>();
  const [packs, setPacks] = useState({ cases: '', size: String(caseSize ?? ''), loose: '' });
  // A hardware scan can add to the line after a number was typed, and Set must not erase it.
  const [heldWhenTyped, setHeldWhenTyped] = useState(held);
  const text =
    typedText ?? (line && (held > 0 || line.wanted === undefined) ? formatQuantity(held) : '');
  const typed = mode === 'number' ? readTypedQuantity(text) : casesTimesSize(packs);
  const isTyped = mode === 'cases' || typedText !== undefined;
  const scanned = Math.max(0, held - heldWhenTyped);
  const total = typed.valid ? typed.quantity + scanned : undefined;
  const isFilledIn = mode === 'number' ? text !== '' : packs.cases !== '' && packs.size !== '';
  if (!isTyped && heldWhenTyped !== held) setHeldWhenTyped(held);

  const actions = device.company.tally;
  const giveToAnother = (): void =>
    navigate('ItemPicker', {}, otherId => actions.replaceItem(itemId, otherId).then(goBack));
  return (
    <Sheet
      passesScans
      title={tally ? titleOf(tally) : 'Tally'}
      subtitle={item?.name}
      saveLabel="Set"
      canSave={total !== undefined && tally !== null}
      onSave={() => actions.editLine({ itemId, lineId: line?.id, quantity: total })}
    >
      <Segmented label="Enter as" options={MODES} value={mode} onChange={setMode} />
      {mode === 'number' ? (
        <QuantityStepper
          label="Quantity"
          value={text}
          onChange={setText}
          autoFocus
          focusKey={held}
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
                onChangeText={entered => setPacks({ ...packs, [name]: entered })}
              />
            </View>
          ))}
        </View>
      )}
      <SavePreview problem={isFilledIn && !typed.valid ? typed.cause : undefined}>
        {joinDetails(
          total !== undefined && `${formatQuantity(total)} ${item?.unit ?? ''}`,
          scanned > 0 && `with ${formatQuantity(scanned)} just scanned`,
          Boolean(line?.wanted) && `${formatQuantity(line!.wanted!)} to pick`,
          reviewed?.zoneId && `Book ${formatQuantity(view.quantity(itemId, reviewed.zoneId))}`,
        )}
      </SavePreview>
      {line && tally && reviewed && <LineChoices tally={tally} reviewed={reviewed} />}
      {line && !isInUse(item) && <Button label="Give to another item" onPress={giveToAnother} />}
      {line && (
        <Button
          plain
          label="Remove from tally"
          onPress={() => actions.removeLine(line.id).then(goBack)}
        />
      )}
    </Sheet>
  );
}

function LineChoices({ tally, reviewed }: { tally: Tally; reviewed: ReviewedLine }): ReactNode {
  const { placeId = '', destinationId = '' } = tally;
  const { line, zoneId, toZoneId } = reviewed;
  const navigate = useNavigate();
  const from = usePlace(zoneId, placeId);
  const to = usePlace(toZoneId, destinationId);
  const hasSources = useCompany(view => Boolean(zoneId) && view.zoneCount(placeId) > 1);
  const hasDestinations = useCompany(view => view.zoneCount(destinationId) > 1);
  const choose = (end: 'place' | 'destination'): void =>
    navigate('TallyPlace', { end, lineId: line.id });
  return (
    <Group>
      {hasSources && <PlaceRow lead="From" place={from} onPress={() => choose('place')} />}
      {hasDestinations && (
        <PlaceRow
          lead="To"
          place={to}
          placeholder="Choose a shelf"
          onPress={() => choose('destination')}
        />
      )}
      <AddToCountRow reviewed={reviewed} />
    </Group>
  );
}

const styles = StyleSheet.create({
  cases: { flexDirection: 'row' },
  field: { flex: 1 },
});
