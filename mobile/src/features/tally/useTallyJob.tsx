import { formatQuantity } from '@mbi/domain';
import { branchIdOf, hasContents, holdsWork, type Tally } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ActionBar, Icon, IconButton, PhraseText, Text, Touchable } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { radius, size, space, useFills } from '@/theme';

import { CodeField } from '../scan/CodeField';
import type { ScanJob } from '../scan/ScanScreen';
import type { CodeInput } from '../scan/useCodeInput';
import { zonesInUse } from '../zones/zoneSearch';
import { LatestLines } from './LatestLines';
import { lacksPlace } from './useJobs';
import { useTallyNavigation } from './useTallyNavigation';
import { useOnTallyScan } from './useTallyScans';
import { leadOf, placesOf, titleOf } from './wording';

/**
 * The open tally as the camera shows it. With `isFromPlace` it began on a branch or a zone, so its
 * branch is obvious, and no bar names its purpose.
 */
export function useTallyJob({ isFromPlace = false } = {}): ScanJob {
  const tally = useCompany(view => view.tally);
  const onScan = useOnTallyScan();
  const [isTyping, setTyping] = useState(false);
  if (!tally) return { onScan, controls: () => null };
  return {
    onScan,
    heading: (
      <View style={styles.heading}>
        <PlacePill tally={tally} isFromPlace={isFromPlace} />
        <IconButton
          icon={isTyping ? 'keyboard-off-outline' : 'keyboard-outline'}
          label={isTyping ? 'Stop typing codes' : 'Type a code'}
          onPress={() => setTyping(!isTyping)}
        />
      </View>
    ),
    results: <LatestLines tally={tally} />,
    controls: input => <Controls tally={tally} input={input} isTyping={isTyping} />,
  };
}

/** Once something is scanned, only the review changes a place, so the pill then leads there. */
function PlacePill({ tally, isFromPlace }: { tally: Tally; isFromPlace: boolean }): ReactNode {
  const navigate = useNavigate();
  const { toReview } = useTallyNavigation();
  const { card } = useFills();
  const isUnplaced = useCompany(view => lacksPlace(view, tally));
  const places = useCompany(
    view => placesOf(view, tally, isFromPlace ? branchIdOf(view, tally.placeId) : undefined),
    shallowEqual,
  );
  const hasChoice = useCompany(view => zonesInUse(view) > 1);
  const isMove = tally.purpose === 'move';
  const lead = isMove && tally.destinationId ? '' : leadOf(tally);
  const words = isFromPlace || tally.list ? `${titleOf(tally)} ${lead.toLowerCase()}`.trim() : lead;
  const choose = (): void => {
    if ((holdsWork(tally) || tally.list) && !isUnplaced) toReview();
    else navigate('TallyPlace', { end: isMove ? 'destination' : 'place', next: 'scan' });
  };
  const pill = (
    <View style={[styles.pill, card]}>
      {words ? (
        <Text variant="label" tone="muted" maxFontSizeMultiplier={1.3} style={styles.whole}>
          {words}
        </Text>
      ) : null}
      <PhraseText
        oneLine
        strong
        variant="label"
        maxFontSizeMultiplier={1.3}
        phrase={isUnplaced ? 'which zone?' : places}
        style={styles.shrinking}
      />
      {hasChoice && <Icon name="chevron-down" size={16} tone="muted" />}
    </View>
  );
  return (
    <View role="heading" style={styles.centre}>
      {hasChoice ? (
        <Touchable onPress={choose} style={styles.target}>
          {pill}
        </Touchable>
      ) : (
        pill
      )}
    </View>
  );
}

function Controls(props: { tally: Tally; input: CodeInput; isTyping: boolean }): ReactNode {
  const { tally, input, isTyping } = props;
  const navigate = useNavigate();
  const { toReview } = useTallyNavigation();
  const zoneId = useCompany(view => view.zone(tally.placeId ?? '')?.id);
  const findItem = (): void =>
    navigate('ItemPicker', { zoneId, scans: 'pass' }, itemId => navigate('TallyLine', { itemId }));
  const lineCount = tally.lines.length;
  const review = {
    label: lineCount > 0 ? `Review ${formatQuantity(lineCount)}` : 'Review',
    primary: true,
    // An empty shelf is counted without a scan.
    disabled: !hasContents(tally) && !(tally.purpose === 'count' && zoneId),
    onPress: toReview,
  };
  return (
    <>
      {(isTyping || input.cameraProblem) && (
        <CodeField onEnter={input.enter} submitLabel="Add" autoFocus={isTyping} />
      )}
      <ActionBar actions={[{ label: 'Find item', onPress: findItem }, review]} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  centre: { flex: 1, alignItems: 'center' },
  target: { maxWidth: '100%', minHeight: size.target, justifyContent: 'center' },
  pill: {
    maxWidth: '100%',
    minHeight: size.target - space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  whole: { flexShrink: 0 },
  shrinking: { flexShrink: 1 },
});
