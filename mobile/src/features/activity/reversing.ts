import { type Forecast, formatDelta, formatQuantity, zonePath } from '@mbi/domain';
import type { CompanyView } from '@mbi/sync';

import { type Action, confirm, showSnackbar } from '@/components';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { savedOrThrow } from '../records/saving';
import { countOf } from '../records/wording';
import type { ShownMovement } from './entries';
import { dateAndTime } from './times';

const FORECAST = 'Changes that have not synced yet may alter this.';

const paragraphs = (...texts: (string | false | undefined)[]): string =>
  texts.filter(Boolean).join('\n\n');

const isCovered = ({ changes }: Forecast): boolean => changes.some(({ coveredAt }) => coveredAt);

function describeChange(view: CompanyView, change: Forecast['changes'][number]): string {
  const { zoneId, delta, quantity, coveredAt } = change;
  const place = zonePath(view, zoneId);
  const [was, is] = [quantity - delta, quantity].map(formatQuantity);
  if (delta !== 0) return `${place} goes from ${was} to ${is}.`;
  return coveredAt
    ? `${place} stays at ${is}, because it was counted later, on ${dateAndTime(coveredAt)}.`
    : `${place} stays at ${is}.`;
}

async function saveReversal(lines: readonly ShownMovement[], message: string): Promise<void> {
  await savedOrThrow(device.company.undo(lines));
  haptics.success();
  showSnackbar({ message });
}

/**
 * Asks, with what the quantities will really do. A reversal says that the movement never happened,
 * so once a count has covered it, goods that came back need `newMovement` instead.
 */
export async function reverseMovement(entry: ShownMovement, newMovement?: Action): Promise<void> {
  const { forecasts, isExact } = await device.company.previewUndo([entry]);
  const forecast = forecasts[0]!;
  // There is no use in agreeing to what the stock no longer allows.
  if (forecast.rejection) throw new Error(forecast.rejection.reason);
  const view = device.store.getState().view!;
  const instead = isCovered(forecast) ? newMovement : undefined;
  const confirmed = await confirm({
    title: `Reverse this ${entry.type}?`,
    message: paragraphs(
      forecast.changes.map(change => describeChange(view, change)).join(' '),
      instead
        ? 'Reverse it if it was recorded by mistake. If the goods really went back, record a new movement.'
        : 'The log keeps both entries.',
      !isExact && FORECAST,
    ),
    confirmLabel: `Reverse ${entry.type}`,
    instead,
  });
  if (!confirmed) return;
  const name = view.item(entry.after.itemId)?.name;
  await saveReversal([entry], `Reversed the ${entry.type} of ${name}`);
}

function describeNet(view: CompanyView, forecasts: readonly Forecast[]): string {
  const byBranch = new Map<string | undefined, number>();
  const changes = forecasts.flatMap(forecast => forecast.changes).filter(({ delta }) => delta);
  for (const { zoneId, delta } of changes) {
    const branchId = view.zone(zoneId)?.branchId;
    byBranch.set(branchId, (byBranch.get(branchId) ?? 0) + delta);
  }
  const nets = [...byBranch].map(([branchId, delta]) => {
    const name = view.branch(branchId ?? '')?.name;
    return delta === 0 ? `the total in ${name} stays` : `${formatDelta(delta)} in ${name}`;
  });
  if (nets.length === 0) return 'No quantity changes.';
  const itemCount = new Set(changes.map(({ itemId }) => itemId)).size;
  return `This changes the stock of ${countOf(itemCount, 'item')}: ${nets.join(' and ')}.`;
}

/** Reverses the lines that can be, after saying which cannot. */
export async function reverseTally(lines: readonly ShownMovement[]): Promise<void> {
  const { forecasts, isExact } = await device.company.previewUndo(lines);
  const view = device.store.getState().view!;
  const fitting = lines.filter((_, index) => !forecasts[index]!.rejection);
  const refusedAt = forecasts.findIndex(({ rejection }) => rejection);
  const refusal =
    refusedAt >= 0 &&
    `${view.item(lines[refusedAt]!.after.itemId)?.name}: ${forecasts[refusedAt]!.rejection!.reason}`;
  if (fitting.length === 0) throw new Error(`No line can be reversed. ${refusal}`);
  const covered = forecasts.filter(isCovered).length;
  const what = countOf(fitting.length, 'line');
  const confirmed = await confirm({
    title: `Reverse ${what}?`,
    message: paragraphs(
      describeNet(view, forecasts),
      covered > 0 &&
        `A later count covers ${countOf(covered, 'line')}, and what was counted stays. Goods that really went back need a new movement.`,
      refusal &&
        `${countOf(lines.length - fitting.length, 'line')} cannot be reversed. ${refusal}.`,
      !isExact && FORECAST,
    ),
    confirmLabel: `Reverse ${what}`,
  });
  if (confirmed) await saveReversal(fitting, `Reversed ${what}`);
}
