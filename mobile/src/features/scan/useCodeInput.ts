import type { Barcode } from '@mbi/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { announce, dismissSnackbar, messageOf, showSnackbar } from '@/components';
import { type CameraProblem, type Scanner, useScanner } from '@/platform/camera';
import { device } from '@/platform/device';
import { useHardwareScanner } from '@/platform/hardwareScanner';

import { unitOnCarton } from './cartons';
import { type Refusal, sentenceOf, useScanFeedback } from './useScanFeedback';

export interface Scan {
  /** A barcode, a label's link, a SKU or anything else. `view.resolveCode` says which. */
  text: string;
  source: 'camera' | 'scanner' | 'typed';
  /**
   * For a case: the unit's code on the same carton, if the camera read that a moment before.
   * A screen that counts takes that one scan back.
   */
  insteadOf?: Barcode;
}

/** A bad scan was taken, but needs a look, as an unknown code does. A refused one was not taken. */
export type Verdict = 'good' | 'bad' | Refusal;

export type OnScan = (scan: Scan) => Verdict | Promise<Verdict>;

export interface CodeInput {
  scanner: Scanner;
  cameraProblem: CameraProblem | null;
  inFront: boolean;
  /** Rises with each scan that is taken. */
  readCount: number;
  /** Of the last scan. */
  refusal: Refusal | null;
  /** For text that a person typed. Resolves to whether it was taken. */
  enter(text: string): Promise<boolean>;
}

interface Options {
  visit?: number;
  /** A hardware scanner also works while other screens lie over this one, unless this is false. */
  listening?: boolean;
  /** When this changes, the camera is doing something else, and the last refusal goes. */
  mode?: string;
}

export async function verdictOn(scan: Scan, onScan: OnScan): Promise<Verdict> {
  try {
    return await onScan(scan);
  } catch (error) {
    return { reason: 'That scan was not used', hint: messageOf(error) };
  }
}

/** The camera, a hardware scanner and typing all end in `onScan`, whose verdict is heard and shown. */
export function useCodeInput(onScan: OnScan, { visit, listening, mode }: Options = {}): CodeInput {
  const giveFeedback = useScanFeedback();
  const inFront = useIsFocused();
  const [readCount, setReadCount] = useState(0);
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  const take = async (scan: Scan): Promise<boolean> => {
    const verdict = await verdictOn(scan, onScan);
    giveFeedback(verdict === 'good');
    // An earlier message would cover what the stage has to say about this scan.
    if (verdict !== 'good') dismissSnackbar();
    if (typeof verdict === 'string') {
      setReadCount(count => count + 1);
      setRefusal(null);
      return true;
    }
    if (inFront) announce(sentenceOf(verdict));
    else showSnackbar({ message: sentenceOf(verdict) });
    setRefusal(verdict);
    return false;
  };
  useHardwareScanner(text => take({ text, source: 'scanner' }), listening);
  const scanner = useScanner({
    inFront,
    visit,
    onRead({ text, readBeside }) {
      const { view } = device.store.getState();
      if (view) take({ text, source: 'camera', insteadOf: unitOnCarton(view, text, readBeside) });
    },
  });
  useEffect(() => setRefusal(null), [mode]);
  if (refusal && !inFront) setRefusal(null);
  const { status } = scanner;
  const cameraProblem = status === 'live' || status === 'starting' ? null : status;
  const enter = (text: string): Promise<boolean> => take({ text, source: 'typed' });
  return { scanner, cameraProblem, inFront, readCount, refusal, enter };
}
