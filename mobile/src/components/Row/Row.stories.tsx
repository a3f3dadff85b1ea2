import type { Meta, StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { Tick } from '../Tick/Tick';
import { Row } from './Row';

export default { component: Row } satisfies Meta<typeof Row>;
type Story = StoryObj<typeof Row>;

export const Stock: Story = {
  args: {
    title: 'Bolt M6',
    detail: 'BLT-M6',
    quantity: 45,
    unit: 'pcs',
    pending: true,
    onPress: fn(),
  },
};
export const LongName: Story = {
  args: {
    title: 'Hexagon head bolt, stainless steel A2, full thread, M6 × 120 mm',
    quantity: 1_000_000,
    unit: 'cartons',
  },
};
export const Selected: Story = { args: { title: 'Depot', selected: true, onPress: fn() } };
export const Choice: Story = { args: { title: 'Manager', checked: true, onPress: fn() } };
export const Picked: Story = {
  args: {
    title: 'Oat milk',
    detail: 'Racking 1·8 → Floor 1·1',
    quantity: 24,
    chevron: false,
    leading: <Tick label="Picked Oat milk" checked onPress={fn()} />,
    onPress: fn(),
  },
};
export const Rejected: Story = {
  args: { title: 'Transfer 25 Bolt M6', detail: 'Only 0 available', problem: true },
};
