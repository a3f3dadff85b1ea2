import { formatQuantity } from '@mbi/domain';
import isEqual from 'fast-deep-equal';
import { Fragment, memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Group, Row, Screen, section } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { type ScreenProps, useNavigate } from '@/navigation';

import { usePlace } from '../records/places';
import { countOf, joinPhrases } from '../records/wording';
import { branchesOf, type ItemBranch, shelfIdsOf } from './itemBranches';

/** Item detail is a plain page, which opens faster than a list. More zones get a screen. */
const ZONES_SHOWN = 20;

/** Where an item is: a row for each branch, with its shelves beneath if it has several. */
export function ItemStock(props: { itemId: string; firstBranchId?: string }): ReactNode {
  const { itemId, firstBranchId } = props;
  const navigate = useNavigate();
  const isArchived = useCompany(view => view.item(itemId)?.archived);
  const setsMinimums = useCan('editItems') && !isArchived;
  const branches = useCompany(view => branchesOf(view, itemId, firstBranchId), isEqual);
  const inUseIds = useCompany(
    view => view.branches().flatMap(({ id, archived }) => (archived ? [] : id)),
    shallowEqual,
  );
  const zoneCount = branches.reduce((sum, { shelfIds }) => sum + shelfIds.length, 0);
  const perBranch = zoneCount > ZONES_SHOWN ? Math.ceil(ZONES_SHOWN / branches.length) : zoneCount;
  const openMinimum = (branchId: string): void => navigate('Minimum', { itemId, branchId });
  const addMinimum = (): void =>
    inUseIds.length === 1 ? openMinimum(inUseIds[0]!) : navigate('BranchPicker', {}, openMinimum);
  // It reaches the branches that have no row, and shows a newcomer that minimums exist.
  const offersMinimum = inUseIds.some(
    id => branches.find(listed => listed.id === id)?.minimum === undefined,
  );

  return (
    <Group
      placeholder="Not in stock in any zone."
      action={setsMinimums && offersMinimum && { label: 'Set a minimum', onPress: addMinimum }}
    >
      {branches.map(branch => (
        <Fragment key={branch.id}>
          <BranchRow
            branch={branch}
            onSetMinimum={setsMinimums && !branch.archived ? openMinimum : undefined}
          />
          {branch.shelfIds.length > 1 &&
            branch.shelfIds
              .slice(0, perBranch)
              .map(zoneId => <ShelfRow key={zoneId} itemId={itemId} zoneId={zoneId} isPart />)}
          {branch.shelfIds.length > perBranch && (
            <Row
              indent={1}
              title={`All ${countOf(branch.shelfIds.length, 'zone')}`}
              onPress={() => navigate('ItemStock', { itemId, branchId: branch.id })}
            />
          )}
        </Fragment>
      ))}
    </Group>
  );
}

/** Opens the branch's minimum for those who can set it, and for the others its only shelf. */
function BranchRow(props: {
  branch: ItemBranch;
  onSetMinimum?(branchId: string): void;
}): ReactNode {
  const { branch, onSetMinimum } = props;
  const { id, name, archived, quantity, pending, minimum, shortage, shelfIds } = branch;
  const navigate = useNavigate();
  const zoneId = shelfIds.length === 1 ? shelfIds[0] : undefined;
  const state = joinPhrases(
    [shortage, minimum !== undefined && `minimum ${formatQuantity(minimum)}`],
    ', ',
  );
  const openShelf = zoneId ? () => navigate('Zone', { zoneId }) : undefined;
  return (
    <Row
      title={name}
      detail={joinPhrases([archived && 'Archived', usePlace(zoneId, id), state])}
      quantity={quantity}
      pending={pending}
      chevron={onSetMinimum || openShelf ? true : 'blank'}
      onPress={onSetMinimum ? () => onSetMinimum(id) : openShelf}
    />
  );
}

export const ShelfRow = memo(
  (props: { itemId: string; zoneId: string; isPart?: boolean }): ReactNode => {
    const { itemId, zoneId, isPart } = props;
    const navigate = useNavigate();
    const { branchId, ...level } = useCompany(
      view => ({
        branchId: view.zone(zoneId)?.branchId,
        quantity: view.quantity(itemId, zoneId),
        pending: view.isLevelPending(itemId, zoneId),
      }),
      shallowEqual,
    );
    return (
      <Row
        title={usePlace(zoneId, branchId)!}
        indent={isPart ? 1 : 0}
        quiet={isPart}
        {...level}
        onPress={() => navigate('Zone', { zoneId })}
      />
    );
  },
);

export function ItemStockScreen({ route }: ScreenProps<'ItemStock'>): ReactNode {
  const { itemId, branchId } = route.params;
  const name = useCompany(view => view.item(itemId)?.name);
  const branchName = useCompany(view => view.branch(branchId)?.name);
  const shelfIds = useCompany(view => shelfIdsOf(view, itemId, branchId), shallowEqual);
  return (
    <Screen
      title={name ?? 'Not found'}
      subtitle={branchName}
      sections={[
        section({
          key: branchId,
          placeholder: 'Not in stock in this branch.',
          data: shelfIds,
          keyOf: zoneId => zoneId,
          renderRow: zoneId => <ShelfRow itemId={itemId} zoneId={zoneId} />,
        }),
      ]}
    />
  );
}
