import { formatQuantity } from '@mbi/domain';
import type { ReactNode } from 'react';

import { QuantityStepper, Text } from '@/components';

import { PACK_SIZE_QUESTION, readPackSize } from './packSize';

interface Props {
  /** As typed. `readPackSize` reads it. */
  value: string;
  onChange(text: string): void;
  unit: string;
}

/** The answer to "How many in this pack?", for a sheet that has that question as its title. */
export function PackSizeField({ value, onChange, unit }: Props): ReactNode {
  const typed = readPackSize(value);
  return (
    <>
      <QuantityStepper
        label={PACK_SIZE_QUESTION}
        value={value}
        onChange={onChange}
        min={1}
        placeholder="?"
        autoFocus
      />
      <Text variant="label" tone="muted" center>
        {typed.valid
          ? `Each scan counts as ${formatQuantity(typed.quantity)} ${unit}`
          : 'Each scan will count as that many'}
      </Text>
    </>
  );
}
