import type { Meta, StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { Banner } from './Banner';

export default { component: Banner, parameters: { frame: true } } satisfies Meta<typeof Banner>;

export const Rejection: StoryObj<typeof Banner> = {
  args: {
    title: 'A change was rejected',
    message: 'Transfer 25 Bolt M6: Only 0 available.',
    action: { label: 'Review', onPress: fn() },
    onDismiss: fn(),
  },
};
