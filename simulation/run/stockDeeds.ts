import type { Operation } from '@mbi/domain';
import { emptyTally, type MovementEntry, type TallyPurpose } from '@mbi/sync';

import { add, type Line, linesOf, linesOfEntry, ownEntries } from './arithmetic';
import type { Deed, Sitting } from './sitting';

/**
 * In a truthful run the units move if, and only if, the change is saved. Nobody else touches the
 * item meanwhile, and nobody takes what is not there.
 */
async function handle(
  { stage, phone }: Sitting,
  { itemId, lines }: { itemId: string; lines: readonly Line[] },
  save: () => Promise<readonly unknown[] | void>,
): Promise<void> {
  const { plan, shelf, heldItemIds, shrinkingItemIds } = stage;
  if (!plan.isTruthful) return void (await save());
  const isImpossible = ([spot, delta]: Line): boolean =>
    (shelf.get(spot) ?? 0) + delta < 0 || (delta > 0 && shrinkingItemIds.has(itemId));
  if (heldItemIds.has(itemId) || lines.some(isImpossible)) return;
  heldItemIds.add(itemId);
  const isSilent = lines.length === 0;
  const saving = isSilent ? Promise.race([save(), phone.life.ended]) : save();
  const saved = await saving.finally(() => heldItemIds.delete(itemId));
  if (saved?.length) add(shelf, lines);
}

function move(
  sitting: Sitting,
  change: Pick<Operation, 'kind' | 'payload'>,
  itemId: string,
): Promise<void> {
  return handle(sitting, { itemId, lines: linesOf(change) }, () => sitting.save(change));
}

/** A deed about one item in one zone. */
function atSpot(deed: (sitting: Sitting, itemId: string, zoneId: string) => Promise<void>): Deed {
  return async sitting => {
    const [itemId, zoneId] = [sitting.anyItemId(), sitting.anyZoneId()];
    if (itemId && zoneId) await deed(sitting, itemId, zoneId);
  };
}

/** Often everything that the screen shows, so that devices compete for the same units. */
function someOf({ random, view }: Sitting, itemId: string, zoneId: string): number {
  const shown = Math.max(1, view.quantity(itemId, zoneId));
  return random.chance(0.3) ? shown : random.between(1, shown);
}

function onShelf({ stage, random, view }: Sitting, itemId: string, zoneId: string): number {
  stage.countedItemIds.add(itemId);
  if (stage.plan.isTruthful) return stage.shelf.get(itemId + zoneId) ?? 0;
  return Math.max(0, view.quantity(itemId, zoneId) + random.between(-6, 6));
}

export const receive = atSpot((sitting, itemId, zoneId) => {
  const payload = {
    itemId,
    zoneId,
    delta: sitting.random.between(1, 20),
    reason: 'received',
  } as const;
  return move(sitting, { kind: 'stock.adjust', payload }, itemId);
});

export const sell = atSpot((sitting, itemId, zoneId) => {
  const payload = {
    itemId,
    zoneId,
    delta: -someOf(sitting, itemId, zoneId),
    reason: 'sold',
  } as const;
  return move(sitting, { kind: 'stock.adjust', payload }, itemId);
});

export const transfer = atSpot((sitting, itemId, fromZoneId) => {
  const quantity = someOf(sitting, itemId, fromZoneId);
  const payload = { itemId, fromZoneId, toZoneId: sitting.anyZoneId() ?? fromZoneId, quantity };
  return move(sitting, { kind: 'stock.transfer', payload }, itemId);
});

export const count = atSpot((sitting, itemId, zoneId) => {
  const { stage, random, view } = sitting;
  const expected = onShelf(sitting, itemId, zoneId);
  const missing = stage.shrinkingItemIds.has(itemId) ? random.between(0, Math.min(3, expected)) : 0;
  const quantity = expected - missing;
  const delta = quantity - view.quantity(itemId, zoneId);
  const payload = { itemId, zoneId, delta, reason: 'counted', count: { quantity } } as const;
  return handle(sitting, { itemId, lines: [[itemId + zoneId, -missing]] }, () =>
    sitting.save({ kind: 'stock.adjust', payload }),
  );
});

export const undo: Deed = async sitting => {
  const { stage, random, view, company } = sitting;
  const entry = random.pick(ownEntries(view.activity()).slice(0, 4)) as MovementEntry | undefined;
  if (!entry) return;
  const isPlain =
    !entry.after.undoes && !('counted' in entry.after && entry.after.counted !== null);
  if (stage.plan.isTruthful && (!isPlain || stage.undoneIds.has(entry.entityId))) return;
  // Here the goods go back, which is the same as a mistake only while no count has seen them gone.
  if (stage.plan.isTruthful && stage.countedItemIds.has(entry.after.itemId)) return;
  stage.undoneIds.add(entry.entityId);
  const lines = linesOfEntry(entry).map(([spot, delta]): Line => [spot, -delta]);
  await handle(sitting, { itemId: entry.after.itemId, lines }, () =>
    sitting.record(company.undo([entry])),
  );
};

export const scanIntoTally = atSpot((sitting, itemId, anyZoneId) =>
  handle(sitting, { itemId, lines: [] }, async () => {
    const { company } = sitting;
    let zoneId = anyZoneId;
    await Promise.allSettled([
      company.tally.edit(tally => {
        zoneId = tally?.zoneId ?? anyZoneId;
        return tally ?? emptyTally(zoneId);
      }),
      company.tally.count(itemId, () => onShelf(sitting, itemId, zoneId)),
    ]);
  }),
);

export const saveTally: Deed = async sitting => {
  const { stage, random, view, company } = sitting;
  if (!view.tally) return;
  const asCount: TallyPurpose = { reason: 'counted', sign: 1 };
  const others: TallyPurpose[] = [
    { reason: 'received', sign: 1 },
    { toZoneId: sitting.anyZoneId() ?? '' },
  ];
  const purpose = stage.plan.isTruthful ? asCount : random.pick([asCount, ...others]);
  await sitting.record(company.tally.save(purpose ?? asCount));
};

export const retry: Deed = async sitting => {
  const { stage, random, view, company } = sitting;
  const group = random.pick(view.rejectedGroups());
  if (!group) return;
  const ids = [group.cause, ...group.dependents].map(({ operation }) => operation.id);
  const correction = { quantity: 1, fields: { barcode: null } };
  const isCorrected = !stage.plan.isTruthful && random.chance(0.5);
  const corrections = isCorrected ? { [group.cause.operation.id]: correction } : {};
  await sitting.withdraw(ids, () => sitting.record(company.rejected.retry(ids, corrections)));
};

export const discard: Deed = async sitting => {
  const id = sitting.random.pick(sitting.view.rejected)?.operation.id;
  if (id) await sitting.withdraw([id], () => sitting.company.rejected.discard([id]));
};
