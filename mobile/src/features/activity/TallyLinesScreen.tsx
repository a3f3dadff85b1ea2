import { totalsWith } from '@mbi/domain';
import isEqual from 'fast-deep-equal';
import { type ReactNode, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { EmptyState, Group, LargeQuantity, Row, Screen, section } from '@/components';
import { useCan, useCompany } from '@/hooks';
import type { ScreenProps } from '@/navigation';

import { joinPhrases } from '../records/wording';
import { isLogged, keyOfEntry, type ShownMovement } from './entries';
import { TallyLineRow } from './EntryRow';
import { olderSection } from './olderSection';
import { reverseTally } from './reversing';
import { ReversedBy, Signature } from './Signature';
import { ownLines, tallyTextsOf } from './tallyTexts';
import { useActivity } from './useActivity';

/** A saved tally, line by line. */
export function TallyLinesScreen({ route }: ScreenProps<'TallyLines'>): ReactNode {
  const { tallyId } = route.params;
  const canMove = useCan('moveStock');
  const filter = useMemo(() => ({ tallyId }), [tallyId]);
  const activity = useActivity(filter, Infinity);
  const { entries, hasOlder } = activity;
  const lines = useMemo(() => ownLines(entries).reverse(), [entries]);
  const standing = useCompany(
    view => lines.filter(line => !view.isUndone(line.entityId)),
    shallowEqual,
  );
  const texts = useCompany(view => {
    if (lines.length === 0) return undefined;
    const undoneLines = lines.length - standing.length;
    const totals = hasOlder
      ? view.tallyTotals(tallyId)
      : totalsWith({ id: tallyId, lines: 0, units: 0, delta: 0, undoneLines }, lines);
    return tallyTextsOf(view, lines, totals);
  }, isEqual);

  const more = olderSection(activity, texts ? 'More lines' : 'Its lines');
  const last = lines.at(-1);
  if (!texts || !last) {
    return (
      <Screen title="Tally" sections={[more]}>
        {!hasOlder && (
          <EmptyState
            icon="history"
            title="Not in the log"
            message="If it was rejected, Settings says why."
          />
        )}
      </Screen>
    );
  }
  const { note, undoes } = last.after;
  const canReverse = canMove && !hasOlder && !undoes && standing.length > 0;
  return (
    <Screen
      title={texts.title}
      subtitle={joinPhrases([texts.where, texts.reversal])}
      bottomActions={[
        canReverse && { label: 'Reverse all', icon: 'undo', onPress: () => reverseTally(standing) },
      ]}
      sections={[
        section<ShownMovement>({
          key: 'lines',
          data: lines,
          keyOf: keyOfEntry,
          renderRow: line => <TallyLineRow entry={line} />,
        }),
        more,
      ]}
    >
      <LargeQuantity value={texts.amount} unit="units" pending={!isLogged(last)} />
      <Group>
        <Signature title="By" of={last} />
        {standing.length === 0 && <ReversedBy operationId={last.entityId} />}
        {note ? <Row title="Note" detail={note} /> : null}
      </Group>
    </Screen>
  );
}
