import { type Branch, BRANCH_KIND_LABELS } from '@mbi/domain';
import { memo, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Row } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

import { countOf, joinDetails } from '../records/wording';

interface Props {
  branch: Branch;
  selected: boolean;
}

export const BranchRow = memo(({ branch, selected }: Props): ReactNode => {
  const navigate = useNavigate();
  const { zoneCount, ...stock } = useCompany(
    view => ({
      zoneCount: view.zoneCount(branch.id),
      quantity: view.unitsInBranch(branch.id),
      pending: view.isBranchPending(branch.id),
    }),
    shallowEqual,
  );
  return (
    <Row
      title={branch.name}
      detail={joinDetails(BRANCH_KIND_LABELS[branch.kind], countOf(zoneCount, 'zone'))}
      selected={selected}
      onPress={() => navigate('Branch', { branchId: branch.id })}
      {...stock}
    />
  );
});
