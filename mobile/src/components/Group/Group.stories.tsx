import type { Meta } from '@storybook/react-vite';
import type { ReactNode } from 'react';

import { Row } from '../Row/Row';
import { Group } from './Group';

export default { component: Group } satisfies Meta;

export const Rows = (): ReactNode => (
  <Group header="Depot" footer="Counted yesterday.">
    <Row title="A › Aisle 3" quantity={30} />
    <Row title="Returns" quantity={1200} />
  </Group>
);

export const Empty = (): ReactNode => <Group header="Stock" placeholder="Not in any zone yet" />;
