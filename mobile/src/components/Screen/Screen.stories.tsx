import type { Meta } from '@storybook/react-vite';
import type { ReactNode } from 'react';
import { fn } from 'storybook/test';

import { Row } from '../Row/Row';
import { section } from '../SectionList/SectionList';
import { Screen } from './Screen';

export default { component: Screen, parameters: { frame: true } } satisfies Meta;

const items = section({
  key: 'items',
  header: '50,000 items',
  data: Array.from({ length: 50_000 }, (_, index) => index + 1),
  keyOf: String,
  renderRow: number => <Row title={`Bolt ${number}`} quantity={number} unit="pcs" />,
});

export const LongList = (): ReactNode => (
  <Screen
    title="Zone A"
    subtitle="Depot"
    actions={[
      { label: 'Edit', onPress: fn() },
      { label: 'Add', icon: 'plus', onPress: fn() },
    ]}
    bottomActions={[
      { label: 'Transfer', onPress: fn() },
      { label: 'Adjust', primary: true, onPress: fn() },
    ]}
    sections={[items]}
  />
);
