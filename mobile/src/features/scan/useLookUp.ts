import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { announce } from '@/components';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import type { OnScan } from './useCodeInput';

interface LookUp {
  lookUp: OnScan;
  /** The last code that was not refused, until `visit` changes. */
  lastCode?: string;
}

/** Opens what a code stands for. */
export function useLookUp(visit: number): LookUp {
  const navigate = useNavigate();
  const navigation = useNavigation();
  const [last, setLast] = useState<{ text: string; visit: number }>();

  const lookUp: OnScan = ({ text, insteadOf }) => {
    const view = device.store.getState().view!;
    const found = view.resolveCode(text);
    if (found.kind === 'refused') return found;
    setLast({ text, visit });
    if (found.kind === 'unknown') {
      announce(`Not found: ${found.barcode.digits}`);
      if (!navigation.isFocused()) navigate('Scan');
      return 'bad';
    }
    announce(`Scanned ${found.kind === 'item' ? found.item.name : found.zone.name}`);
    // The unit's code on this carton has opened the item already, and the user is back from it.
    const wasOpened = insteadOf && view.itemByBarcode(insteadOf.key);
    if (found.kind === 'zone') navigate('Zone', { zoneId: found.zone.id });
    else if (!wasOpened) navigate('Item', { itemId: found.item.id });
    return 'good';
  };
  return { lookUp, lastCode: last?.visit === visit ? last.text : undefined };
}
