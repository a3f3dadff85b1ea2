import type { Meta, StoryObj } from '@storybook/react-vite';

import { Field } from './Field';

export default { component: Field } satisfies Meta<typeof Field>;
type Story = StoryObj<typeof Field>;

export const Empty: Story = { args: { label: 'SKU', placeholder: 'Optional' } };
export const Refused: Story = {
  args: { label: 'Barcode', defaultValue: '4006381333932', error: 'Invalid barcode' },
};
