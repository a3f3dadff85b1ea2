import type { Operation, Unlogged } from '@mbi/domain';

// The oracles add stock up here, and not with the product's own rules.

/** Units by item id followed by zone id. */
export type Quantities = Map<string, number>;
export type Line = readonly [levelId: string, delta: number];

export function linesOf({ payload }: Pick<Operation, 'payload'>): Line[] {
  if ('delta' in payload) return [[payload.itemId + payload.zoneId, payload.delta]];
  if (!('toZoneId' in payload)) return [];
  const { itemId, fromZoneId, toZoneId, quantity } = payload;
  return [
    [itemId + fromZoneId, -quantity],
    [itemId + toZoneId, quantity],
  ];
}

export function linesOfEntry(entry: Unlogged): Line[] {
  const isMovement = entry.type === 'adjustment' || entry.type === 'transfer';
  return isMovement ? linesOf({ payload: entry.after }) : [];
}

export function add(quantities: Quantities, lines: readonly Line[], sign = 1): Quantities {
  for (const [levelId, delta] of lines) {
    quantities.set(levelId, (quantities.get(levelId) ?? 0) + sign * delta);
  }
  return quantities;
}

/** The entries that users' stock operations wrote, without the server's corrections to counts. */
export function ownEntries<Entry extends Unlogged>(log: readonly Entry[]): Entry[] {
  return log.filter(
    entry => entry.type === 'transfer' || (entry.type === 'adjustment' && !entry.after.corrects),
  );
}
