import type { Meta } from '@storybook/react-vite';
import { type ReactNode, useState } from 'react';

import { SearchField } from './SearchField';

export default { component: SearchField } satisfies Meta;

export function Items(): ReactNode {
  const [query, setQuery] = useState('');
  return <SearchField placeholder="Name, SKU or barcode" value={query} onChange={setQuery} />;
}
