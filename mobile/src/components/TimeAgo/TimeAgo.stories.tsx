import type { Meta, StoryObj } from '@storybook/react-vite';

import { TimeAgo } from './TimeAgo';

export default { component: TimeAgo } satisfies Meta<typeof TimeAgo>;
type Story = StoryObj<typeof TimeAgo>;

export const Minutes: Story = { args: { time: new Date(Date.now() - 120_000).toISOString() } };
export const Years: Story = { args: { time: '2020-01-31T09:00:00Z' } };
