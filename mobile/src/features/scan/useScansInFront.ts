import { useIsFocused } from '@react-navigation/native';

import { showSnackbar } from '@/components';
import { useHardwareScanner } from '@/platform/hardwareScanner';

import type { Verdict } from './useCodeInput';
import { sentenceOf, useScanFeedback } from './useScanFeedback';

export function showIfRefused(verdict: Verdict): void {
  if (typeof verdict !== 'string') showSnackbar({ message: sentenceOf(verdict) });
}

/** For a form or a picker: while it is in front, a hardware scanner's reads come to it. */
export function useScansInFront(onScan: (text: string) => Verdict, enabled = true): void {
  const giveFeedback = useScanFeedback();
  useHardwareScanner(text => {
    const verdict = onScan(text);
    giveFeedback(verdict === 'good');
    showIfRefused(verdict);
  }, useIsFocused() && enabled);
}
