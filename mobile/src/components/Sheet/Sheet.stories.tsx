import type { Meta } from '@storybook/react-vite';
import { type ReactNode, useState } from 'react';

import { Field } from '../Field/Field';
import { QuantityStepper } from '../QuantityStepper/QuantityStepper';
import { Sheet } from './Sheet';

export default { component: Sheet, parameters: { frame: true } } satisfies Meta;

export function WithQuantity(): ReactNode {
  const [text, setText] = useState('20');
  return (
    <Sheet
      title="Transfer"
      subtitle="Bolt M6 · from Depot › A"
      canSave={text !== ''}
      onSave={() => false}
    >
      <QuantityStepper label="Quantity" value={text} onChange={setText} autoFocus />
      <Field label="Note" />
    </Sheet>
  );
}
