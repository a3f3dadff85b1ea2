import { formatQuantity } from '@mbi/domain';
import type { ReviewedLine } from '@mbi/sync';
import type { ReactNode } from 'react';

import { Row } from '@/components';
import { device } from '@/platform/device';

/** For a line that someone has just counted too, perhaps on another part of the same shelf. */
export function AddToCountRow({ reviewed }: { reviewed: ReviewedLine }): ReactNode {
  const { line, colleagueCount } = reviewed;
  const earlier = line.added ?? colleagueCount?.quantity;
  if (earlier === undefined) return null;
  const isAdded = line.added !== undefined;
  return (
    <Row
      isCheckbox
      title={`Add to the count of ${formatQuantity(earlier)}`}
      checked={isAdded}
      quantity={isAdded ? earlier + line.quantity : null}
      onPress={() => device.company.tally.toggleColleagueCount(line.id)}
    />
  );
}
