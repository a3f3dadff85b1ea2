import { REASONS } from '@mbi/domain';
import { branchIdOf, PURPOSE_LABELS, type Review, type Tally, type TallySettings } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { type Action, Button, Chips, Group, messageOf, PlaceRow, showSnackbar } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { size, space } from '@/theme';

import { NoteField } from '../stock/NoteField';
import { zonesInUse } from '../zones/zoneSearch';
import { lacksPlace, usePurposes } from './useJobs';
import { leadOf, nameOfPlace } from './wording';

const REASON_OPTIONS = (['sold', 'damaged', 'other'] as const).map(value => ({
  value,
  label: REASONS[value].label,
}));

const change = (settings: TallySettings): Promise<void> =>
  device.company.tally.change(settings).catch(error => showSnackbar({ message: messageOf(error) }));

interface Props {
  tally: Tally;
  review: Review;
  showsPurposes: boolean;
}

/** What holds for all of a tally's lines: its purpose, places, reason and note. */
export function ReviewChoices({ tally, review, showsPurposes }: Props): ReactNode {
  const { purpose, reason } = tally;
  const purposes = usePurposes().map(value => ({ value, label: PURPOSE_LABELS[value] }));
  const hasChoice = useCompany(view => zonesInUse(view) > 1);
  const shortcut = shortcutOf(tally, review);
  return (
    <>
      {(showsPurposes || !purpose) && (
        <View style={styles.chips}>
          <Chips
            fills
            label="Purpose"
            options={purposes}
            value={purpose}
            onChange={chosen => change({ purpose: chosen })}
          />
        </View>
      )}
      {purpose === 'remove' && (
        <View style={styles.chips}>
          <Chips
            fills
            label="Reason"
            options={REASON_OPTIONS}
            value={reason}
            onChange={chosen => change({ reason: chosen })}
          />
        </View>
      )}
      {(hasChoice || review.missing === 'place') && <Places tally={tally} review={review} />}
      <View style={[styles.tools, hasChoice && styles.belowCard]}>
        <View style={styles.note}>
          <Note key={tally.id} stored={tally.note} />
        </View>
        {shortcut && <Button plain primary {...shortcut} style={styles.shortcut} />}
      </View>
    </>
  );
}

/** What can be done to all the lines at once. It stays above them, since they may fill many screens. */
function shortcutOf({ lines, unknownCodes }: Tally, { rest }: Review): Action | undefined {
  const actions = device.company.tally;
  if (lines.some(line => line.quantity < (line.wanted ?? 0)))
    return { label: 'Tick all', onPress: () => actions.tickAll() };
  if (rest.length > 0 && unknownCodes.length === 0)
    return { label: 'Set the rest to 0', onPress: () => actions.zeroRest() };
  if (lines.some(line => line.isRest))
    return { label: 'Keep the rest', onPress: () => actions.keepRest() };
  return undefined;
}

function Places({
  tally,
  review: { missing, nextZoneId },
}: Omit<Props, 'showsPurposes'>): ReactNode {
  const { placeId, destinationId } = tally;
  const navigate = useNavigate();
  const branchId = useCompany(view => branchIdOf(view, placeId));
  // A move within a branch names that branch once, as its destination.
  const place = useCompany(
    view => (lacksPlace(view, tally) ? undefined : nameOfPlace(view, placeId, destinationId)),
    shallowEqual,
  );
  const destination = useCompany(view => nameOfPlace(view, destinationId, branchId), shallowEqual);
  const next = useCompany(view => nameOfPlace(view, nextZoneId, branchId), shallowEqual);
  const gone = 'No longer in use. Choose another.';
  return (
    <Group>
      <PlaceRow
        lead={leadOf(tally)}
        place={place}
        detail={
          missing === 'place' && place
            ? gone
            : next && { text: `Next: ${next.text}`, spoken: `Next: ${next.spoken}` }
        }
        onPress={() => navigate('TallyPlace', { end: 'place' })}
      />
      {tally.purpose === 'move' && (
        <PlaceRow
          lead="To"
          place={destination}
          placeholder="Choose where"
          detail={missing === 'destination' && destination ? gone : undefined}
          onPress={() => navigate('TallyPlace', { end: 'destination' })}
        />
      )}
    </Group>
  );
}

/** Each key is stored, but the field does not wait for the disk. */
function Note({ stored = '' }: { stored?: string }): ReactNode {
  const [note, setNote] = useState(stored);
  const onChange = (typed: string): void => {
    setNote(typed);
    change({ note: typed });
  };
  return <NoteField value={note} onChange={onChange} />;
}

const styles = StyleSheet.create({
  chips: { paddingBottom: space.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginTop: -space.sm },
  belowCard: { marginTop: -space.lg },
  note: { flex: 1, minWidth: size.target * 2.5 },
  shortcut: { paddingHorizontal: space.md },
});
