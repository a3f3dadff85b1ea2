import type { ReactNode } from 'react';

import { type Action, EmptyState, Sheet } from '@/components';
import { useGoBack, useNavigate } from '@/navigation';

import type { Obstacle } from './obstacles';

interface Props {
  title: string;
  itemId: string;
  itemName?: string;
  obstacle: Obstacle;
}

/** The editors open over the sheet, which becomes its form once the obstacle is gone. */
export function ObstacleSheet({ title, itemId, itemName, obstacle }: Props): ReactNode {
  const { remedy, branchId = '', ...words } = obstacle;
  const navigate = useNavigate();
  const goBack = useGoBack();
  const receive = (): void => {
    goBack();
    navigate('Adjust', { itemId, reason: 'received' });
  };
  const remedies: Record<NonNullable<typeof remedy>, Action> = {
    branch: { label: 'Add branch', onPress: () => navigate('BranchEditor', {}) },
    zone: { label: 'Add zone', onPress: () => navigate('ZoneEditor', { branchId }) },
    stock: { label: 'Receive stock', onPress: receive },
  };
  return (
    <Sheet title={title} subtitle={itemName}>
      <EmptyState icon="information-outline" action={remedy && remedies[remedy]} {...words} />
    </Sheet>
  );
}
