import type { Branch } from '@mbi/domain';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { EmptyState, Screen, section } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { useNavigate, useOpenDetail } from '@/navigation';

import { CompanySwitch } from '../companies/CompanySwitch';
import { useRecentItemIds } from '../items/itemLists';
import { ItemRow } from '../items/ItemRow';
import { UnfinishedTallies } from '../tally/UnfinishedTallies';
import { BranchRow } from './BranchRow';

export function HomeScreen(): ReactNode {
  const navigate = useNavigate();
  const canEdit = useCan('editBranches');
  const branches = useCompany(view => view.branches(), shallowEqual);
  const recentItemIds = useRecentItemIds();
  const openBranchId = useOpenDetail('Branch')?.branchId;
  const openItemId = useOpenDetail('Item')?.itemId;
  const add = canEdit && { label: 'Add branch', onPress: () => navigate('BranchEditor', {}) };
  const rows = {
    keyOf: (branch: Branch) => branch.id,
    renderRow: (branch: Branch) => (
      <BranchRow branch={branch} selected={branch.id === openBranchId} />
    ),
  };

  return (
    <Screen
      title="Branches"
      leading={<CompanySwitch />}
      actions={[add && branches.length > 0 && { ...add, icon: 'plus' }]}
      sections={[
        section({ key: 'branches', data: branches.filter(({ archived }) => !archived), ...rows }),
        section({
          key: 'recent',
          header: 'Recent items',
          data: recentItemIds,
          keyOf: id => id,
          renderRow: id => <ItemRow itemId={id} selected={id === openItemId} />,
        }),
        section({
          key: 'archived',
          header: 'Archived branches',
          data: branches.filter(({ archived }) => archived),
          ...rows,
        }),
      ]}
    >
      <UnfinishedTallies />
      {branches.length === 0 && (
        <EmptyState
          icon="warehouse"
          title="No branches yet"
          message={
            canEdit
              ? 'A branch is a site that holds stock, such as a warehouse or a store.'
              : 'Branches appear here once an owner or admin has added them.'
          }
          action={add}
        />
      )}
    </Screen>
  );
}
