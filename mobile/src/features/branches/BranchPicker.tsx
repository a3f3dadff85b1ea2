import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Row, Screen, section } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useReturnResult } from '@/navigation';

const EVERY_BRANCH = { id: '', name: 'All branches' };

export function BranchPicker({ route }: ScreenProps<'BranchPicker'>): ReactNode {
  const { purpose, value = '' } = route.params;
  const isFilter = purpose === 'filter';
  const returnResult = useReturnResult('BranchPicker');
  const branches = useCompany(
    view => view.branches().filter(({ archived }) => !archived),
    shallowEqual,
  );
  return (
    <Screen
      title="Choose a branch"
      sections={[
        section({
          key: 'branches',
          data: isFilter ? [EVERY_BRANCH, ...branches] : branches,
          keyOf: ({ id }) => id,
          renderRow: ({ id, name }) => (
            <Row
              title={name}
              checked={isFilter ? id === value : undefined}
              onPress={() => returnResult(id)}
            />
          ),
        }),
      ]}
    />
  );
}
