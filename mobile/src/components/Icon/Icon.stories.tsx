import type { Meta, StoryObj } from '@storybook/react-vite';

import { Icon } from './Icon';

export default { component: Icon } satisfies Meta<typeof Icon>;
type Story = StoryObj<typeof Icon>;

export const Ink: Story = { args: { name: 'barcode-scan' } };
export const WithMeaning: Story = {
  args: { name: 'clock-outline', tone: 'muted', label: 'Pending' },
};
