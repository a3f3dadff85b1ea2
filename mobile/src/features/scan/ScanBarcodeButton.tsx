import type { ReactNode } from 'react';

import { IconButton } from '@/components';
import { useNavigate } from '@/navigation';

interface Props {
  label: string;
  onScanned(digits: string): void;
}

export function ScanBarcodeButton({ label, onScanned }: Props): ReactNode {
  const navigate = useNavigate();
  const open = (): void => navigate('BarcodeCapture', undefined, onScanned);
  return <IconButton icon="barcode-scan" label={label} onPress={open} />;
}
