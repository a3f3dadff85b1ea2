import { formatQuantity, isLink, shortPlace } from '@mbi/domain';
import { linesOfItem, meaningOf, type ScanResult, unitsOf } from '@mbi/sync';
import { useEffect } from 'react';

import { announce, dismissSnackbar, showSnackbar } from '@/components';
import { useCompany } from '@/hooks';
import { device } from '@/platform/device';
import { useHardwareScanner } from '@/platform/hardwareScanner';

import { type OnScan, verdictOn } from '../scan/useCodeInput';
import { sentenceOf, useScanFeedback } from '../scan/useScanFeedback';
import { currentView } from './useJobs';
import { useTallyNavigation } from './useTallyNavigation';

function describe(result: Exclude<ScanResult, { kind: 'refusedShelf' }>): string {
  if (result.kind === 'setAside') return `${result.code} is set aside`;
  if (result.kind === 'nextShelf') return `Save this count to start ${shortPlace(result.zone)}`;
  if (result.kind === 'placed')
    return [result.item?.name, shortPlace(result.zone)].filter(Boolean).join(' → ');
  const lines = linesOfItem(currentView().tally!, result.item.id);
  return `${result.item.name}, ${formatQuantity(unitsOf(lines))}`;
}

/** Takes a scan into the open tally. `report` says what became of it. */
export function useOnTallyScan(report: (message: string) => void = announce): OnScan {
  const { toReview } = useTallyNavigation();
  const hasKnownCodes = useCompany(view => {
    const { tally } = view;
    return tally?.unknownCodes.some(({ code }) => meaningOf(view, tally, code));
  });
  useEffect(() => {
    // If this write fails, the codes stay set aside, and the next scan joins them.
    if (hasKnownCodes) device.company.tally.joinKnownCodes().catch(() => {});
  }, [hasKnownCodes]);

  return async ({ text, source, insteadOf }) => {
    const view = currentView();
    const found = view.resolveCode(text);
    // A typing mistake stays in its field to be mended, and a stray QR code stands for no goods.
    const isRefusable = source === 'typed' || isLink(text);
    const isTaught = view.tally && meaningOf(view, view.tally, text);
    if (found.kind === 'refused' && isRefusable && !isTaught) return found;

    dismissSnackbar();
    const result = await device.company.tally.scan(text, insteadOf?.digits);
    if (result.kind === 'refusedShelf')
      return { reason: `${shortPlace(result.zone)} was not used`, hint: result.reason };
    report(describe(result));
    if (result.kind === 'nextShelf') toReview();
    return result.kind === 'setAside' ? 'bad' : 'good';
  };
}

const show = (message: string): void => showSnackbar({ message });

/**
 * For a tally's screens that have no camera: a hardware scanner counts there too, and over their
 * sheets. `takes` may use a read in its own way, and then returns true.
 */
export function useTallyScanner(takes?: (text: string) => boolean): void {
  const onScan = useOnTallyScan(show);
  const giveFeedback = useScanFeedback();
  useHardwareScanner(async text => {
    const verdict = takes?.(text) ? 'good' : await verdictOn({ text, source: 'scanner' }, onScan);
    giveFeedback(verdict === 'good');
    if (typeof verdict !== 'string') show(sentenceOf(verdict));
  });
}
