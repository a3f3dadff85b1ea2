import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useNavigate } from '@/navigation';

export function ScanBarcodeButton({ onScanned }: { onScanned(digits: string): void }): ReactNode {
  const navigate = useNavigate();
  const open = (): void => navigate('BarcodeCapture', undefined, onScanned);
  return <IconButton icon="barcode-scan" label="Scan barcode" onPress={open} />;
}
