import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useGo } from '@/navigation';

export function ScanBarcodeButton({ onScanned }: { onScanned(digits: string): void }): ReactNode {
  const go = useGo();
  const open = (): void => go('BarcodeCapture', undefined, onScanned);
  return <IconButton icon="barcode-scan" label="Scan barcode" onPress={open} />;
}
