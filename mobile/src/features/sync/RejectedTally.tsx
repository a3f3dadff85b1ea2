import { formatQuantity, type StockOperation, zoneIdsOf } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { EmptyState, Group, type Phrase, Row, Screen } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useNavigate } from '@/navigation';

import { ownLines, tallyTitle } from '../activity/tallyTexts';
import { branchNameOf, placeOf } from '../records/places';
import { countOf, joinDetails, joinPhrases } from '../records/wording';
import { rejectedLinesOf } from './pendingLists';
import { changesIn, discard, fitsNow, retryAll } from './rejected';
import { rejectedSection } from './RejectedRows';
import { useReplacement } from './useReplacement';
import { timeOf } from './wording';

/** A delivery or a count has one zone. Other tallies have a shelf for each line. */
function whereOf(view: CompanyView, line: StockOperation): Phrase {
  const { kind, payload } = line;
  if (kind === 'stock.adjust' && ['received', 'counted'].includes(payload.reason))
    return placeOf(view, payload.zoneId);
  const names = zoneIdsOf(line).map(id => branchNameOf(view, view.zone(id)?.branchId ?? ''));
  return joinPhrases([...new Set(names)], ' → ');
}

interface TallyTexts {
  title: string;
  /** "2 of 5 lines rejected" */
  status: string;
  circumstances: Phrase;
}

/** Undefined once none of its lines is rejected. */
function textsOf(view: CompanyView, tallyId: string): TallyTexts | undefined {
  const rejected = rejectedLinesOf(view, tallyId).map(group => group.cause);
  const operations = rejected.map(({ operation }) => operation as StockOperation);
  const last = operations.at(-1);
  if (!last) return undefined;
  const { kind, payload, clientCreatedAt } = last;
  const lineCount = rejected.length + view.tallyTotals(tallyId).lines;
  const itemIds = [
    ...operations.map(each => each.payload),
    ...ownLines(view.activity({ tallyId })),
  ].map(({ itemId }) => itemId);
  const itemCount = lineCount - (itemIds.length - new Set(itemIds).size);
  const fitting = rejected.filter(change => fitsNow(view, change)).length;
  return {
    title: tallyTitle(
      kind === 'stock.adjust' ? payload.reason : 'transfer',
      itemCount,
      Boolean(payload.undoes),
    ),
    status: joinDetails(
      `${formatQuantity(rejected.length)} of ${countOf(lineCount, 'line')} rejected`,
      fitting > 0 && `${formatQuantity(fitting)} ${fitting === 1 ? 'fits' : 'fit'} now`,
    ),
    circumstances: joinPhrases([timeOf(clientCreatedAt), whereOf(view, last)]),
  };
}

export function RejectedTallyRow({ tallyId }: { tallyId: string }): ReactNode {
  const texts = useCompany(view => textsOf(view, tallyId), isEqual);
  const navigate = useNavigate();
  if (!texts) return null;
  return (
    <Row
      icon="alert-outline"
      strong
      title={texts.title}
      detail={joinPhrases([texts.status, texts.circumstances], '\n')}
      onPress={() => navigate('RejectedTally', { tallyId })}
    />
  );
}

/** A tally's rejected lines, each with its way forward, and the way to the others. */
export function RejectedTallyScreen({ route }: ScreenProps<'RejectedTally'>): ReactNode {
  const { tallyId } = route.params;
  const groups = useCompany(view => rejectedLinesOf(view, tallyId), shallowEqual);
  const texts = useCompany(view => textsOf(view, tallyId), isEqual);
  const savedCount = useCompany(view => view.tallyTotals(tallyId).lines);
  const replacement = useReplacement(groups);
  const canMove = useCan('moveStock');
  const navigate = useNavigate();
  const changes = groups.flatMap(changesIn);
  const hasSeveral = groups.length > 1;
  return (
    <Screen
      title={texts?.title ?? 'Tally'}
      subtitle={texts && joinPhrases([texts.circumstances, texts.status])}
      sections={groups.map((group, index) => rejectedSection(group, index === 0 ? 'Rejected' : ''))}
      bottomActions={[
        hasSeveral && { label: 'Discard all', onPress: () => discard(changes) },
        hasSeveral &&
          canMove && {
            primary: true,
            ...(replacement ?? { label: 'Retry all', onPress: () => retryAll(changes) }),
          },
      ]}
    >
      {!texts && <EmptyState icon="check-circle-outline" title="No line is rejected" />}
      {savedCount > 0 && (
        <Group>
          <Row
            icon="check"
            title={`${countOf(savedCount, 'line')} saved`}
            onPress={() => navigate('TallyLines', { tallyId })}
          />
        </Group>
      )}
    </Screen>
  );
}
