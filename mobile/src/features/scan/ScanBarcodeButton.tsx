import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useAsk } from '@/navigation';

export function ScanBarcodeButton({ onScanned }: { onScanned(digits: string): void }): ReactNode {
  const ask = useAsk();
  const open = (): void => ask('BarcodeCapture', undefined, onScanned);
  return <IconButton icon="barcode-scan" label="Scan barcode" onPress={open} />;
}
