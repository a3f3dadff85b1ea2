import { route } from '@/navigation';

import { CaptureScreen } from './CaptureScreen';
import { ScanScreen } from './ScanScreen';

declare module '@/navigation/routes' {
  interface RouteParams {
    Scan: undefined;
    BarcodeCapture: undefined;
  }
  interface RouteAnswers {
    BarcodeCapture: string;
  }
}

export const scanRoutes = [
  route('Scan', ScanScreen, { title: 'Scan', dark: true }),
  route('BarcodeCapture', CaptureScreen, {
    title: 'Scan barcode',
    path: 'scan-barcode',
    presentation: 'fullScreen',
    dark: true,
  }),
];
