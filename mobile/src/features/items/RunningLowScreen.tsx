import { formatQuantity, lastShelf } from '@mbi/domain';
import { canBeRefilled } from '@mbi/sync';
import { memo, type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { EmptyState, Row, Screen, section } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useNavigate } from '@/navigation';

import { MissingRecord } from '../records/MissingRecord';
import { usePlace } from '../records/places';
import { countOf, joinDetails, joinPhrases } from '../records/wording';
import { useJobs } from '../tally/useJobs';
import { SEARCHABLE_FROM } from '../zones/zoneSearch';
import { ITEM_SEARCH_HINT } from './itemLists';

/** What a branch has run out of, and what is at or below its minimum there. */
export function RunningLowScreen({ route }: ScreenProps<'RunningLow'>): ReactNode {
  const { branchId } = route.params;
  const canSetMinimums = useCan('editItems');
  const { refill } = useJobs();
  const canMove = useCan('moveStock');
  const canRefill = useCompany(view => canMove && canBeRefilled(view, branchId));
  const [query, setQuery] = useState('');
  const branch = useCompany(view => view.branch(branchId));
  const counts = useCompany(view => view.byBranch.shortageCounts(branchId), shallowEqual);
  const { out, low } = useCompany(
    view => view.byBranch.runningLow(branchId, query.trim()),
    (a, b) => shallowEqual(a.out, b.out) && shallowEqual(a.low, b.low),
  );

  if (!branch || branch.deletedAt) return <MissingRecord noun="branch" record={branch} />;
  const count = counts.out + counts.low;
  const isSearchable = count >= SEARCHABLE_FROM || query !== '';
  const rows = {
    keyOf: (id: string) => id,
    renderRow: (id: string) => <ShortRow itemId={id} branchId={branchId} />,
  };
  return (
    <Screen
      title="Running low"
      subtitle={joinDetails(branch.name, count > 0 && countOf(count, 'item'))}
      search={isSearchable && { value: query, onChange: setQuery, placeholder: ITEM_SEARCH_HINT }}
      sections={[
        section({ key: 'out', header: 'Out', data: out, ...rows }),
        section({ key: 'low', header: 'Low', data: low, ...rows }),
      ]}
      bottomActions={[
        canRefill && { label: 'Refill', primary: true, onPress: () => refill(branchId) },
      ]}
    >
      {out.length + low.length === 0 &&
        (query ? (
          <EmptyState
            icon="magnify"
            title="Not found"
            message={`Nothing low matches “${query}”.`}
          />
        ) : (
          <EmptyState
            icon="check"
            title="Nothing is low"
            message={`Items appear here when they run out, or fall to their minimum.${
              canSetMinimums ? ' To set one, open an item and tap this branch.' : ''
            }`}
          />
        ))}
    </Screen>
  );
}

const ShortRow = memo(({ itemId, branchId }: { itemId: string; branchId: string }): ReactNode => {
  const navigate = useNavigate();
  const { item, quantity, zoneId, pending } = useCompany(
    view => ({
      item: view.item(itemId),
      quantity: view.byBranch.stockOf(itemId).get(branchId)?.quantity ?? 0,
      zoneId: lastShelf(view, view.levelsOfItem(itemId), branchId)?.zoneId,
      pending: view.isItemPending(itemId),
    }),
    shallowEqual,
  );
  const shelf = usePlace(zoneId, branchId);
  if (!item) return null;
  const minimum = item.minimums[branchId];
  return (
    <Row
      title={item.name}
      detail={joinPhrases([shelf, minimum !== undefined && `minimum ${formatQuantity(minimum)}`])}
      quantity={quantity}
      pending={pending}
      onPress={() => navigate('Item', { itemId, branchId })}
    />
  );
});
