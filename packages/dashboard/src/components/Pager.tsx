import { formatQuantity } from '@mbi/domain';
import type { ReactElement } from 'react';

import { Button } from './Button';

interface Props {
  offset: number;
  pageSize: number;
  count: number;
  onChange(offset: number): void;
}

export function Pager({ offset, pageSize, count, onChange }: Props): ReactElement | null {
  if (offset === 0 && count <= pageSize) return null;
  const end = Math.min(offset + pageSize, count);
  const lastOffset = Math.floor((count - 1) / pageSize) * pageSize;
  const previous = Math.max(0, Math.min(offset - pageSize, lastOffset));
  return (
    <div className="actions">
      <p role="status" className="muted grow">
        {formatQuantity(Math.min(offset + 1, end))}–{formatQuantity(end)} of {formatQuantity(count)}
      </p>
      <Button disabled={offset === 0} onClick={() => onChange(previous)}>
        Previous
      </Button>
      <Button disabled={end === count} onClick={() => onChange(end)}>
        Next
      </Button>
    </div>
  );
}
