import type { Meta, StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { EmptyState } from './EmptyState';

export default { component: EmptyState } satisfies Meta<typeof EmptyState>;
type Story = StoryObj<typeof EmptyState>;

export const WithNextStep: Story = {
  args: {
    icon: 'package-variant-closed',
    title: 'No items yet',
    message: 'Add what you keep in stock.',
    action: { label: 'Add', onPress: fn() },
  },
};
export const ReadOnly: Story = { args: { icon: 'history', title: 'No activity yet' } };
