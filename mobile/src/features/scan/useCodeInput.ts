import { type Barcode, INVALID_BARCODE, readBarcode } from '@mbi/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { announce } from '@/components';
import { type CameraProblem, type Scanner, useScanner } from '@/platform/camera';
import { haptics } from '@/platform/haptics';

export interface CodeInput {
  scanner: Scanner;
  cameraProblem: CameraProblem | null;
  inFront: boolean;
  /** Rises with each valid code. */
  readCount: number;
  /** Why the last typed code was refused. */
  refusal: string | null;
  /** For text from a hardware scanner or a person. Returns whether it was a valid code. */
  enter(text: string): boolean;
}

/** The camera, a hardware scanner and typing all end in `onCode`. */
export function useCodeInput(onCode: (barcode: Barcode) => void, visit?: number): CodeInput {
  const inFront = useIsFocused();
  const [readCount, setReadCount] = useState(0);
  const [refusal, setRefusal] = useState<string | null>(null);

  const accept = (barcode: Barcode): void => {
    haptics.tick();
    setReadCount(count => count + 1);
    setRefusal(null);
    onCode(barcode);
  };
  const enter = (text: string): boolean => {
    const reading = readBarcode(text);
    if (reading.valid) accept(reading);
    else {
      haptics.warning();
      announce(`${INVALID_BARCODE}. ${reading.cause}`);
      setRefusal(reading.cause);
    }
    return reading.valid;
  };
  const scanner = useScanner({ inFront, visit, onRead: accept });
  if (refusal && !inFront) setRefusal(null);
  const { status } = scanner;
  const cameraProblem = status === 'live' || status === 'starting' ? null : status;
  return { scanner, cameraProblem, inFront, readCount, refusal, enter };
}
