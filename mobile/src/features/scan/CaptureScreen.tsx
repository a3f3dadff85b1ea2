import { INVALID_BARCODE, isLink, readBarcode } from '@mbi/domain';
import type { ReactNode } from 'react';

import { announce } from '@/components';
import { useReturnResult } from '@/navigation';

import { CameraStage } from './CameraStage';
import { CodeField } from './CodeField';
import { useCodeInput } from './useCodeInput';
import { NOT_A_BARCODE } from './useScanFeedback';

/** Hands one barcode back to a form. */
export function CaptureScreen(): ReactNode {
  const returnResult = useReturnResult('BarcodeCapture');
  const input = useCodeInput(({ text }) => {
    if (isLink(text)) return NOT_A_BARCODE;
    const reading = readBarcode(text);
    if (!reading.valid) return { reason: INVALID_BARCODE, hint: reading.cause };
    announce(`Scanned ${reading.digits}`);
    returnResult(reading.digits);
    return 'good';
  });
  return (
    <CameraStage title="Scan barcode" input={input}>
      {input.cameraProblem && <CodeField onEnter={input.enter} submitLabel="Use" />}
    </CameraStage>
  );
}
