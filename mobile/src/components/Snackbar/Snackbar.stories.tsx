import type { Meta } from '@storybook/react-vite';
import type { ReactNode } from 'react';

import { Button } from '../Button/Button';
import { showSnackbar } from './snackbarMessages';

export default {} satisfies Meta;

const undo = { label: 'Undo', onPress: () => showSnackbar({ message: 'Undone' }) };

export const WithUndo = (): ReactNode => (
  <Button label="Save" onPress={() => showSnackbar({ message: 'Sold 5 Bolt M6', action: undo })} />
);
