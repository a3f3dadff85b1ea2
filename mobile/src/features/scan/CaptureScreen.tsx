import type { ReactNode } from 'react';

import { announce } from '@/components';
import { useReturnResult } from '@/navigation';

import { CameraStage } from './CameraStage';
import { CodeField } from './CodeField';
import { useCodeInput } from './useCodeInput';

/** Hands one code back to a form. */
export function CaptureScreen(): ReactNode {
  const returnResult = useReturnResult('BarcodeCapture');
  const input = useCodeInput(({ digits }) => {
    announce(`Scanned ${digits}`);
    returnResult(digits);
  });
  return (
    <CameraStage title="Scan barcode" input={input}>
      {input.cameraProblem && <CodeField onEnter={input.enter} submitLabel="Use" />}
    </CameraStage>
  );
}
