import type { Meta, StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { Button } from './Button';

export default { component: Button, args: { onPress: fn() } } satisfies Meta<typeof Button>;
type Story = StoryObj<typeof Button>;

export const Primary: Story = { args: { label: 'Adjust', primary: true } };
export const Secondary: Story = { args: { label: 'Transfer', icon: 'swap-horizontal' } };
export const Plain: Story = { args: { label: 'Edit', plain: true } };
export const Disabled: Story = { args: { label: 'Save', primary: true, disabled: true } };
