import type { Meta } from '@storybook/react-vite';
import { type ReactNode, useState } from 'react';

import { QuantityStepper } from './QuantityStepper';

export default { component: QuantityStepper } satisfies Meta;

export function Signed(): ReactNode {
  const [text, setText] = useState('5');
  return <QuantityStepper label="Quantity" sign="−" value={text} onChange={setText} />;
}
