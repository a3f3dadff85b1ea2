import { type Barcode, INVALID_BARCODE, readBarcode } from '@mbi/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { announce, showSnackbar } from '@/components';
import { type CameraProblem, type Scanner, useScanner } from '@/platform/camera';
import { haptics } from '@/platform/haptics';
import { useHardwareScanner } from '@/platform/hardwareScanner';
import { useScanSounds } from '@/platform/sounds';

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

interface Options {
  visit?: number;
  /** A hardware scanner also works while other screens lie over this one, unless this is false. */
  listening?: boolean;
}

/** The camera, a hardware scanner and typing all end in `onCode`. */
export function useCodeInput(
  onCode: (barcode: Barcode, insteadOf?: Barcode) => void,
  { visit, listening }: Options = {},
): CodeInput {
  const playSound = useScanSounds();
  const inFront = useIsFocused();
  const [readCount, setReadCount] = useState(0);
  const [refusal, setRefusal] = useState<string | null>(null);

  const accept = (barcode: Barcode, insteadOf?: Barcode): void => {
    haptics.tick();
    playSound('good');
    setReadCount(count => count + 1);
    setRefusal(null);
    onCode(barcode, insteadOf);
  };
  const enter = (text: string): boolean => {
    const reading = readBarcode(text);
    if (reading.valid) accept(reading);
    else {
      haptics.warning();
      playSound('bad');
      const message = `${INVALID_BARCODE}. ${reading.cause}`;
      if (inFront) announce(message);
      else showSnackbar({ message });
      setRefusal(reading.cause);
    }
    return reading.valid;
  };
  useHardwareScanner(enter, listening);
  const scanner = useScanner({ inFront, visit, onRead: accept });
  if (refusal && !inFront) setRefusal(null);
  const { status } = scanner;
  const cameraProblem = status === 'live' || status === 'starting' ? null : status;
  return { scanner, cameraProblem, inFront, readCount, refusal, enter };
}
