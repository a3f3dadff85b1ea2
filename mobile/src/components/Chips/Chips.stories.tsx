import type { Meta } from '@storybook/react-vite';
import { type ReactNode, useState } from 'react';

import { Chips } from './Chips';

export default { component: Chips } satisfies Meta;

const options = ['Received', 'Sold', 'Damaged'].map(label => ({ value: label, label }));

export function Reasons(): ReactNode {
  const [value, setValue] = useState('Sold');
  return <Chips label="Reason" options={options} value={value} onChange={setValue} />;
}
