import type { Meta } from '@storybook/react-vite';
import { type ReactNode, useState } from 'react';

import { Segmented } from './Segmented';

export default { component: Segmented } satisfies Meta;

const options = [
  { value: 'delta', label: 'Change by' },
  { value: 'count', label: 'New quantity' },
];

export function Modes(): ReactNode {
  const [mode, setMode] = useState('delta');
  return <Segmented label="Mode" options={options} value={mode} onChange={setMode} />;
}
