import type { Meta, StoryObj } from '@storybook/react-vite';

import { Text } from './Text';

export default { component: Text } satisfies Meta<typeof Text>;
type Story = StoryObj<typeof Text>;

export const Title: Story = { args: { variant: 'title', children: 'Branches' } };
export const Heading: Story = { args: { variant: 'heading', children: 'Adjust' } };
export const Body: Story = { args: { children: 'Bolt M6' } };
export const Detail: Story = {
  args: { variant: 'caption', tone: 'muted', children: 'Warehouse · 24 zones' },
};
