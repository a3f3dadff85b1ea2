import type { Meta, StoryObj } from '@storybook/react-vite';
import { fn } from 'storybook/test';

import { PlaceRow } from './PlaceRow';

export default { component: PlaceRow } satisfies Meta<typeof PlaceRow>;
type Story = StoryObj<typeof PlaceRow>;

export const Source: Story = {
  args: { lead: 'From', place: 'Goods in', before: 36, quantity: 0, onPress: fn() },
};
export const Unchosen: Story = { args: { lead: 'To', onPress: fn() } };
export const LongName: Story = {
  args: {
    lead: 'Into',
    place: {
      text: 'Cold store behind the northern loading dock 4·3',
      spoken: 'Cold store behind the northern loading dock › Aisle 4 › Shelf 3',
    },
    onPress: fn(),
  },
};
