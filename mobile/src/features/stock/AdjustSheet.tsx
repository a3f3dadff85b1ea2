import { ADJUST_REASONS, readTypedQuantity, REASONS } from '@mbi/domain';
import { type Change, usualZoneId } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Chips, QuantityStepper, Segmented, Sheet } from '@/components';
import { useCompany } from '@/hooks';
import type { ScreenProps } from '@/navigation';

import { placeOf } from '../records/places';
import {
  type AdjustDraft,
  adjustmentOf,
  formOf,
  withReason,
  withStep,
  withText,
  wordsFor,
} from './adjustDraft';
import { NoteField } from './NoteField';
import { obstacleToAdjusting } from './obstacles';
import { ObstacleSheet } from './ObstacleSheet';
import { SavePreview } from './SavePreview';
import { refusalOf, useMovement } from './useMovement';
import { useStateFromCompany } from './useStateFromCompany';
import { ZoneRow } from './ZoneRow';

const REASON_OPTIONS = ADJUST_REASONS.map(value => ({ value, label: REASONS[value].label }));

const NEW_QUANTITY = { value: 'set', label: 'New quantity' } as const;
const MODES = [{ value: 'change', label: 'Change by' }, NEW_QUANTITY] as const;
/** For the reasons that can move stock either way. */
const SIGNED_MODES = [
  { value: 'add', label: 'Add' },
  { value: 'remove', label: 'Remove' },
  NEW_QUANTITY,
] as const;

const SIGNS = { [1]: '+', [-1]: '−' };
const DIRECTIONS = { [1]: 'add', [-1]: 'remove' } as const;

export function AdjustSheet({ route }: ScreenProps<'Adjust'>): ReactNode {
  const { itemId } = route.params;
  const itemName = useCompany(view => view.item(itemId)?.name);
  const obstacle = useCompany(view => obstacleToAdjusting(view, itemId), shallowEqual);
  if (!obstacle) return <AdjustForm route={route} />;
  return <ObstacleSheet title="Adjust" itemId={itemId} itemName={itemName} obstacle={obstacle} />;
}

function AdjustForm({ route: { params } }: ScreenProps<'Adjust'>): ReactNode {
  const { itemId } = params;
  const { id, useCompanyUntilSaved, save } = useMovement();
  const [zoneId, setZoneId] = useStateFromCompany(
    view => params.zoneId ?? usualZoneId(view, itemId, params.branchId),
  );
  const [draft, setDraft] = useStateFromCompany<AdjustDraft>(view => ({
    usualReason: ADJUST_REASONS.find(known => known === params.reason) ?? view.recents.lastReason,
    ...(params.delta && withText({ usualReason: 'other' }, { mode: 'change' }, params.delta)),
  }));
  const [note, setNote] = useState('');
  const { item, book, place } = useCompanyUntilSaved(view => ({
    item: view.item(itemId),
    book: zoneId ? view.quantity(itemId, zoneId) : 0,
    place: zoneId ? placeOf(view, zoneId).text : '',
  }));

  const form = formOf(draft, book);
  const { mode, reason, sign, text } = form;
  const typed = readTypedQuantity(text);
  const adjustment = typed.valid ? adjustmentOf(form, typed.quantity, book) : undefined;
  const change: Change | undefined =
    zoneId && adjustment && (adjustment.delta !== 0 || adjustment.count)
      ? { id, kind: 'stock.adjust', payload: { itemId, zoneId, note, ...adjustment } }
      : undefined;
  const refusal = useCompanyUntilSaved(() => refusalOf(change));
  const problem = typed.valid || text === '' ? refusal : typed.cause;
  const words = wordsFor(form, adjustment, item?.name);

  return (
    <Sheet
      title="Adjust"
      subtitle={item?.name}
      dirty={Boolean(draft.text || note)}
      canSave={Boolean(change) && !problem}
      onSave={() => change && save(change, `${words.done} ${place}`)}
    >
      {REASONS[reason].sign === 0 && (mode === 'change' || reason !== 'counted') ? (
        <Segmented
          label="What the number means"
          options={SIGNED_MODES}
          value={mode === 'set' ? mode : DIRECTIONS[sign]}
          onChange={chosen =>
            setDraft(
              chosen === 'set'
                ? { ...draft, mode: chosen }
                : { ...draft, mode: 'change', sign: chosen === 'add' ? 1 : -1 },
            )
          }
        />
      ) : (
        <Segmented
          label="What the number means"
          options={MODES}
          value={mode}
          onChange={chosen => setDraft({ ...draft, mode: chosen })}
        />
      )}
      <QuantityStepper
        autoFocus
        focusKey={`${mode} ${reason}`}
        label="Quantity"
        value={text}
        sign={mode === 'change' ? SIGNS[sign] : undefined}
        onChange={entered => setDraft(withText(draft, form, entered))}
        onStep={step => setDraft(withStep(draft, form, step))}
      />
      <SavePreview problem={problem}>{adjustment && `${words.intent} ${item?.unit}`}</SavePreview>
      <Chips
        fills
        label="Reason"
        options={REASON_OPTIONS}
        value={reason}
        onChange={chosen => setDraft(withReason(draft, chosen))}
      />
      <View>
        <ZoneRow
          lead={words.lead}
          filter={{ itemId }}
          zoneId={zoneId}
          held={book}
          delta={change && !problem ? adjustment?.delta : undefined}
          onChange={setZoneId}
        />
        <NoteField value={note} onChange={setNote} />
      </View>
    </Sheet>
  );
}
