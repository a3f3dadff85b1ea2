import * as z from 'zod';

import { isStockEntry, type Unlogged } from './activity';

export const tallyTotalsSchema = z.object({
  id: z.string(),
  lines: z.int(),
  units: z.int().describe('Received, removed, moved or counted'),
  delta: z.int().describe('What its lines logged, net. 0 for transfers'),
  undoneLines: z.int(),
});
export type TallyTotals = z.infer<typeof tallyTotalsSchema>;

export const tallyIdOf = (entry: Unlogged): string | undefined =>
  isStockEntry(entry) ? entry.after.tallyId : undefined;

const isCorrection = (entry: Unlogged): boolean =>
  entry.type === 'adjustment' && entry.after.corrects !== null;

/** The tallies whose totals these entries bear on. */
export function tallyIdsOf(entries: readonly Unlogged[]): string[] {
  const ids = entries
    .filter(isStockEntry)
    .flatMap(({ after }) => [after.tallyId ?? [], after.original?.tallyId ?? []].flat());
  return [...new Set(ids)];
}

/** The totals after further entries, such as those of waiting changes. */
export function totalsWith(totals: TallyTotals, entries: readonly Unlogged[]): TallyTotals {
  const sum = { ...totals };
  for (const entry of entries) {
    if (!isStockEntry(entry) || isCorrection(entry)) continue;
    const { type, after } = entry;
    if (after.original?.tallyId === sum.id) sum.undoneLines++;
    if (after.tallyId !== sum.id) continue;
    sum.lines++;
    sum.units += type === 'transfer' ? after.quantity : (after.counted ?? Math.abs(after.delta));
    if (type === 'adjustment') sum.delta += after.delta;
  }
  return sum;
}

/** Keeps of each tally only its first line here. Newest first, that is the line that the server keeps. */
export function collapseTallies<Entry extends Unlogged>(entries: readonly Entry[]): Entry[] {
  const seen = new Set<string>();
  return entries.filter(entry => {
    const id = tallyIdOf(entry);
    return !id || (!isCorrection(entry) && !seen.has(id) && seen.add(id));
  });
}
