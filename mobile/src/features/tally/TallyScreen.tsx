import { formatQuantity, INVALID_BARCODE, readBarcode, zonePath } from '@mbi/domain';
import { emptyTally, type Tally } from '@mbi/sync';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ActionBar, Group, messageOf, Row, Screen, showSnackbar, Text } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useNavigate } from '@/navigation';
import { haptics } from '@/platform/haptics';
import { space } from '@/theme';

import { RequirePermission } from '../members/RequirePermission';
import { MissingRecord } from '../records/MissingRecord';
import { countOf } from '../records/wording';
import { CameraStage } from '../scan/CameraStage';
import { CodeField } from '../scan/CodeField';
import { useCodeInput } from '../scan/useCodeInput';
import { LineRow } from './LineRow';
import { addOne, addScan, discardTally, hasContents } from './tallyActions';
import { UnsavedTallyRow } from './UnsavedTallyRow';

/** Below this window height, a line less leaves the camera the room that it needs. */
const TALL_WINDOW = 700;

export function TallyScreen({ route }: ScreenProps<'Tally'>): ReactNode {
  return (
    <RequirePermission to="moveStock" title="Tally">
      <ZoneTally zoneId={route.params.zoneId} />
    </RequirePermission>
  );
}

function ZoneTally({ zoneId }: { zoneId: string }): ReactNode {
  const zone = useCompany(view => view.zone(zoneId));
  const tally = useCompany(view => view.tally);
  if (hasContents(tally)) {
    return tally.zoneId === zoneId ? <TallyCamera tally={tally} /> : <OtherTally tally={tally} />;
  }
  if (!zone || zone.deletedAt) return <MissingRecord noun="zone" record={zone} />;
  return <TallyCamera tally={emptyTally(zoneId)} />;
}

function OtherTally({ tally }: { tally: Tally }): ReactNode {
  return (
    <Screen
      title="Tally"
      subtitle="Save or discard the tally of another zone first."
      bottomActions={[{ label: 'Discard it and start here', onPress: () => discardTally(tally) }]}
    >
      <UnsavedTallyRow />
    </Screen>
  );
}

function showUncounted(error: unknown): void {
  haptics.warning();
  showSnackbar({ message: `That scan was not counted. ${messageOf(error)}` });
}

function TallyCamera({ tally }: { tally: Tally }): ReactNode {
  const { zoneId, lines } = tally;
  const navigate = useNavigate();
  const place = useCompany(view => zonePath(view, zoneId));
  const input = useCodeInput(({ text, insteadOf }) => {
    const barcode = readBarcode(text);
    if (!barcode.valid) return { reason: INVALID_BARCODE, hint: barcode.cause };
    return addScan(zoneId, barcode, insteadOf).then(() => 'good');
  });
  const findItem = (): void =>
    navigate('ItemPicker', { zoneId }, itemId => addOne(zoneId, itemId).catch(showUncounted));
  const review = {
    label: lines.length > 0 ? `Review ${formatQuantity(lines.length)}` : 'Review',
    primary: true,
    disabled: !hasContents(tally),
    onPress: () => navigate('TallyReview'),
  };
  return (
    <CameraStage
      title="Tally"
      subtitle={place}
      input={input}
      results={<LatestLines tally={tally} />}
    >
      {input.cameraProblem && <CodeField onEnter={input.enter} submitLabel="Add" />}
      <ActionBar actions={[{ label: 'Find item', onPress: findItem }, review]} />
    </CameraStage>
  );
}

function LatestLines({ tally }: { tally: Tally }): ReactNode {
  const navigate = useNavigate();
  const { lines, unknownCodes } = tally;
  const room =
    (useWindowDimensions().height < TALL_WINDOW ? 2 : 3) - Math.sign(unknownCodes.length);
  if (lines.length + unknownCodes.length === 0) {
    return (
      <Text variant="caption" center style={styles.help}>
        Each scan adds one. Tap a line to type its number.
      </Text>
    );
  }
  return (
    <Group>
      {lines.slice(0, room).map(({ itemId, quantity }, index) => (
        <LineRow
          key={itemId}
          itemId={itemId}
          quantity={quantity}
          detail={index === 0 ? 'Latest' : undefined}
        />
      ))}
      {unknownCodes.length > 0 && (
        <Row
          icon="barcode-off"
          title={`${countOf(unknownCodes.length, 'unknown code')} set aside`}
          onPress={() => navigate('TallyReview')}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  help: { paddingBottom: space.lg },
});
