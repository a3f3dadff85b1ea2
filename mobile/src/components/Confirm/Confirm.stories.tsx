import type { Meta } from '@storybook/react-vite';
import type { ReactNode } from 'react';

import { Button } from '../Button/Button';
import { confirm } from './Confirm';

export default {} satisfies Meta;

const question = {
  title: 'Delete Depot?',
  message: 'Its history stays in Activity.',
  confirmLabel: 'Delete',
};

export const Destructive = (): ReactNode => (
  <Button label="Ask" onPress={() => confirm(question)} />
);
