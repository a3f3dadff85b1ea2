import type { Barcode } from '@mbi/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { announce, Group, KeyboardAvoider, Row } from '@/components';
import { useCan, useCompany } from '@/hooks';
import { tabRouteOf, useNavigate } from '@/navigation';
import { device } from '@/platform/device';

import { CameraStage } from './CameraStage';
import { CodeField } from './CodeField';
import { useCodeInput } from './useCodeInput';

/** Looks a code up. `whileIdle` lies over the picture until one has been read. */
export function ScanScreen({ whileIdle }: { whileIdle?: ReactNode }): ReactNode {
  const navigate = useNavigate();
  const navigation = useNavigation();
  const [last, setLast] = useState<Barcode | null>(null);
  const [visit, setVisit] = useState(0);
  const [isTabOpen, setTabOpen] = useState(true);
  // Back from an item, its code is not read again while in view. After another tab, it is.
  useEffect(() => {
    const tabs = navigation.getParent();
    return tabs?.addListener('state', ({ data: { state } }) => {
      const isOpen = state.routes[state.index]?.name === tabRouteOf('Scan');
      setTabOpen(isOpen);
      if (isOpen) return;
      setVisit(count => count + 1);
      setLast(null);
    });
  }, [navigation]);

  const lookUp = (barcode: Barcode): void => {
    const item = device.store.getState().view?.itemByBarcode(barcode.key);
    setLast(barcode);
    announce(item ? `Scanned ${item.name}` : `Not found: ${barcode.digits}`);
    if (item) navigate('Item', { itemId: item.id });
    else if (!navigation.isFocused()) navigate('Scan');
  };
  const input = useCodeInput(lookUp, { visit, listening: isTabOpen });

  const results =
    input.inFront && !input.refusal && (last ? <LastCode barcode={last} /> : whileIdle);
  return (
    <KeyboardAvoider>
      <CameraStage title="Scan" input={input} results={results}>
        <CodeField onEnter={input.enter} />
      </CameraStage>
    </KeyboardAvoider>
  );
}

function LastCode({ barcode: { key, digits } }: { barcode: Barcode }): ReactNode {
  const navigate = useNavigate();
  const canCreate = useCan('editItems');
  const item = useCompany(view => view.itemByBarcode(key));
  if (item) {
    return (
      <Group>
        <Row
          title={item.name}
          detail="Last scanned"
          onPress={() => navigate('Item', { itemId: item.id })}
        />
      </Group>
    );
  }
  return (
    <Group>
      <Row
        icon="barcode-off"
        title={canCreate ? 'No item has this barcode' : 'Not found'}
        detail={canCreate ? digits : `No item has the barcode ${digits}. A manager can add it.`}
      />
      {canCreate && (
        <Row
          strong
          icon="plus"
          title="Create item with this barcode"
          onPress={() => navigate('ItemEditor', { barcode: digits, next: 'receive' })}
        />
      )}
    </Group>
  );
}
