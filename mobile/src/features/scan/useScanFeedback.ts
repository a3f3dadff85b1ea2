import { haptics } from '@/platform/haptics';
import { useScanSounds } from '@/platform/sounds';

/** Why a code was not used. */
export interface Refusal {
  reason: string;
  hint?: string;
}

export const NOT_A_BARCODE = { reason: 'That is a QR code', hint: 'Scan the barcode instead.' };

export const sentenceOf = ({ reason, hint = '' }: Refusal): string => `${reason}. ${hint}`.trim();

/** Returns the way to let the user hear and feel how a scan went, without looking. */
export function useScanFeedback(): (isGood: boolean) => void {
  const playSound = useScanSounds();
  return isGood => {
    if (isGood) haptics.tick();
    else haptics.warning();
    playSound(isGood ? 'good' : 'bad');
  };
}
