import type { Meta } from '@storybook/react-vite';
import type { ReactNode } from 'react';

import { Text } from '../Text/Text';
import { useTimeAgo } from './useTimeAgo';

export default {} satisfies Meta;

const TWO_MINUTES_AGO = new Date(Date.now() - 120_000).toISOString();

export const Minutes = (): ReactNode => <Text>{useTimeAgo(TWO_MINUTES_AGO)}</Text>;
