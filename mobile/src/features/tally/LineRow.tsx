import { formatQuantity } from '@mbi/domain';
import type { ReactNode } from 'react';

import { Row } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';

interface Props {
  itemId: string;
  quantity?: number;
  detail?: string;
  problem?: boolean;
}

/** An item in a tally. A tap takes its number. */
export function LineRow({ itemId, quantity, detail, problem }: Props): ReactNode {
  const navigate = useNavigate();
  const item = useCompany(view => view.item(itemId));
  const amount = problem
    ? { value: formatQuantity(quantity ?? 0) }
    : { quantity, unit: item?.unit };
  return (
    <Row
      title={item?.name ?? 'Unknown item'}
      detail={detail}
      problem={problem}
      {...amount}
      onPress={() => navigate('TallyLine', { itemId })}
    />
  );
}
