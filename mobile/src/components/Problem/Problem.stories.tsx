import type { Meta, StoryObj } from '@storybook/react-vite';

import { Problem } from './Problem';

export default { component: Problem } satisfies Meta<typeof Problem>;
type Story = StoryObj<typeof Problem>;

export const Short: Story = { args: { message: '30 available' } };
export const Long: Story = {
  args: { message: 'A company needs at least one owner. Make another member an owner first.' },
};
