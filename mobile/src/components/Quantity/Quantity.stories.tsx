import type { Meta, StoryObj } from '@storybook/react-vite';

import { Quantity } from './Quantity';

export default { component: Quantity } satisfies Meta<typeof Quantity>;
type Story = StoryObj<typeof Quantity>;

export const InARow: Story = { args: { value: 18420, unit: 'pcs' } };
export const Pending: Story = { args: { value: '−5', pending: true } };
export const Large: Story = { args: { value: 1_000_000, unit: 'pcs in all', large: true } };
