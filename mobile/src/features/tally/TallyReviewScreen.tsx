import { zonePath } from '@mbi/domain';
import type { Tally } from '@mbi/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chips, EmptyState, Group, Screen, Segmented, Text, useSubmit } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { space } from '@/theme';

import { RequirePermission } from '../members/RequirePermission';
import { savedOrThrow } from '../records/saving';
import { countOf } from '../records/wording';
import { DIRECTION_OPTIONS, REASON_OPTIONS } from '../stock/choices';
import { DestinationChips } from '../stock/DestinationChips';
import { NoteField } from '../stock/NoteField';
import { offerUndo } from '../stock/offerUndo';
import { discardTally, hasContents } from './tallyActions';
import { type Review, useReview } from './useReview';
import { useReviewSections } from './useReviewSections';
import { describeSaved } from './wording';

const KIND_OPTIONS = [...REASON_OPTIONS, { value: 'transfer', label: 'Transfer' } as const];

export function TallyReviewScreen(): ReactNode {
  const tally = useCompany(view => view.tally);
  return (
    <RequirePermission to="moveStock" title="Review">
      {hasContents(tally) ? (
        <TallyReview tally={tally} />
      ) : (
        <Screen title="Review">
          <EmptyState
            icon="barcode-scan"
            title="Nothing scanned yet"
            message="Scan items in a zone, and they are listed here."
          />
        </Screen>
      )}
    </RequirePermission>
  );
}

function TallyReview({ tally }: { tally: Tally }): ReactNode {
  const { zoneId } = tally;
  const navigate = useNavigate();
  const review = useReview(tally);
  const { choices, purpose, problemCount, canSave } = review;
  const { run, failure } = useSubmit({ once: true });
  const place = useCompany(view => zonePath(view, zoneId));
  const target = useCompany(view =>
    'toZoneId' in purpose ? zonePath(view, purpose.toZoneId) : place,
  );

  const save = async (): Promise<void> => {
    const saving = device.company.tally.save({ ...purpose, note: choices.note });
    const operations = await savedOrThrow(saving);
    navigate('Zone', { zoneId });
    offerUndo(describeSaved(purpose, operations.length, target), operations);
  };
  const discard = (): Promise<void> => discardTally(tally, () => navigate('Zone', { zoneId }));
  const problems = `${countOf(problemCount, 'line')} cannot be saved. Change or remove ${problemCount > 1 ? 'them' : 'it'}.`;
  return (
    <Screen
      title="Review"
      subtitle={place}
      actions={[{ label: 'Discard', onPress: discard }]}
      sections={useReviewSections(tally, review)}
      error={problemCount > 0 ? problems : failure}
      bottomActions={[
        { label: 'Save', primary: true, disabled: !canSave, onPress: () => run(save) },
      ]}
    >
      <Choices zoneId={zoneId} review={review} />
    </Screen>
  );
}

function Choices({ zoneId, review }: { zoneId: string; review: Review }): ReactNode {
  const { choose, choices } = review;
  return (
    <>
      <View style={styles.choices}>
        <Chips
          label="Save as"
          options={KIND_OPTIONS}
          value={choices.kind}
          onChange={kind => choose({ kind })}
        />
        {choices.kind === 'other' && (
          <Segmented
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={choices.sign > 0 ? 'add' : 'remove'}
            onChange={direction => choose({ sign: direction === 'add' ? 1 : -1 })}
          />
        )}
        {choices.kind === 'transfer' && (
          <View>
            <Text aria-hidden variant="caption" tone="muted" style={styles.label}>
              To
            </Text>
            <DestinationChips
              fromZoneId={zoneId}
              value={choices.toZoneId}
              onChange={toZoneId => choose({ toZoneId })}
            />
          </View>
        )}
      </View>
      <Group>
        <NoteField value={choices.note} onChange={note => choose({ note })} />
      </Group>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm, paddingBottom: space.md },
  label: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
