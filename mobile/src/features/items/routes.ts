import { route } from '@/navigation';

import type { EditorOutcome } from '../records/kinds';
import { ItemEditor } from './ItemEditor';
import { ItemPicker } from './ItemPicker';
import { ItemScreen } from './ItemScreen';
import { ItemsScreen } from './ItemsScreen';
import { ItemStockScreen } from './ItemStock';

declare module '@/navigation/routes' {
  interface RouteParams {
    Items: undefined;
    /** `zoneId` is where the user came from, which presets Adjust and Transfer. */
    Item: { itemId: string; zoneId?: string };
    ItemStock: { itemId: string; branchId: string };
    /** After Save, `next` opens the item, and with "receive" its Adjust sheet too. */
    ItemEditor: { itemId?: string; name?: string; barcode?: string; next?: 'open' | 'receive' };
    /** `zoneId` shows that zone's quantities. A filter may answer with no item, as ''. */
    ItemPicker: { zoneId?: string; purpose?: 'filter' };
  }
  interface RouteAnswers {
    ItemEditor: EditorOutcome;
    ItemPicker: string;
  }
}

export const itemRoutes = [
  route('Items', ItemsScreen, { title: 'Items' }),
  route('Item', ItemScreen, { title: 'Item', path: 'item/:itemId' }),
  route('ItemStock', ItemStockScreen, { title: 'Item', path: 'stock/:itemId/:branchId' }),
  route('ItemEditor', ItemEditor, {
    title: 'Item',
    path: 'edit-item',
    over: 'items/item/:itemId',
    presentation: 'modal',
  }),
  route('ItemPicker', ItemPicker, {
    title: 'Choose an item',
    path: 'choose-item',
    presentation: 'modal',
  }),
];
