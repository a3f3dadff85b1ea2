import type { OperationOf, StockOperation } from '@mbi/domain';
import type { MovementEntry } from '@mbi/sync';

import { linesOf, ownEntries } from './arithmetic';
import type { Action, Screen } from './screen';

const TYPO_SHARE = 0.12;

type Movement = Pick<StockOperation, 'kind' | 'payload'>;

/** The goods move whether or not the app takes the entry, as they would in a shop. */
function moveAndEnter(screen: Screen, movement: Movement, isTypo: boolean): Promise<unknown> {
  const { run, phone } = screen;
  const moved = isTypo ? [] : linesOf(movement);
  return screen.save(movement, run.shelf.happen({ moved, phone, isTypo }));
}

/** An action on one item in one zone. Now and then what is entered never happened. */
function onLevel(
  action: (screen: Screen, level: { itemId: string; zoneId: string }, isTypo: boolean) => unknown,
): Action {
  return async screen => {
    const [itemId, zoneId] = [screen.anyItemId(), screen.anyZoneId()];
    if (itemId && zoneId)
      await action(screen, { itemId, zoneId }, screen.random.chance(TYPO_SHARE));
  };
}

/** Often all that is there. A typo goes by the screen, so devices compete for the same units. */
function someUnits(screen: Screen, itemId: string, zoneId: string, isTypo: boolean): number {
  const { random, view, run } = screen;
  const most = isTypo ? view.quantity(itemId, zoneId) : run.shelf.holds(itemId + zoneId);
  return most === 0 || random.chance(0.25) ? most : random.between(1, most);
}

export const receive = onLevel((screen, level, isTypo) => {
  const payload = { ...level, delta: screen.random.between(1, 20), reason: 'received' } as const;
  return moveAndEnter(screen, { kind: 'stock.adjust', payload }, isTypo);
});

export const sell = onLevel((screen, level, isTypo) => {
  const units = someUnits(screen, level.itemId, level.zoneId, isTypo);
  const payload = { ...level, delta: -units, reason: 'sold' } as const;
  return units > 0 && moveAndEnter(screen, { kind: 'stock.adjust', payload }, isTypo);
});

export const transfer = onLevel((screen, { itemId, zoneId: fromZoneId }, isTypo) => {
  const quantity = someUnits(screen, itemId, fromZoneId, isTypo);
  const payload = { itemId, fromZoneId, toZoneId: screen.anyZoneId() ?? fromZoneId, quantity };
  return quantity > 0 && moveAndEnter(screen, { kind: 'stock.transfer', payload }, isTypo);
});

export function countOf(
  level: { itemId: string; zoneId: string },
  quantity: number,
  shown: number,
): Pick<OperationOf<'stock.adjust'>, 'kind' | 'payload'> {
  const payload = { ...level, delta: quantity - shown, reason: 'counted' } as const;
  return { kind: 'stock.adjust', payload: { ...payload, count: { quantity } } };
}

function countLevel(
  screen: Screen,
  level: { itemId: string; zoneId: string },
  isTypo: boolean,
): Promise<unknown> {
  const { run, random, view, phone } = screen;
  const { itemId, zoneId } = level;
  const quantity = isTypo ? random.between(0, 60) : run.shelf.holds(itemId + zoneId);
  const event = run.shelf.happen({ moved: [], phone, isTypo });
  return screen.save(countOf(level, quantity, view.quantity(itemId, zoneId)), event);
}

export const count = onLevel(countLevel);

/** Reverses a typo of any age and by anyone, or once in a while, wrongly, something that was true. */
export const reverse: Action = async screen => {
  const { run, random, view, company } = screen;
  const entries = ownEntries(view.activity()) as (MovementEntry & { id?: string })[];
  const typos = entries.filter(
    ({ entityId }) => run.shelf.isTypo(entityId) && !view.isUndone(entityId),
  );
  const latest = entries.filter(({ entityId }) => run.journal.saved.has(entityId)).slice(0, 4);
  const entry = random.pick(random.chance(0.15) ? latest : typos);
  if (!entry) return;
  const rejected = view.rejected.filter(({ operation }) => operation.id === entry.entityId);
  const own = run.journal.saved.get(entry.entityId);
  const mayBeRejected = own?.phone === screen.phone && own.email === screen.email && !entry.id;
  await screen.discard(mayBeRejected ? [own] : rejected, () => company.undo([entry]));
};

export const readNotice: Action = async screen => {
  const { random, view, company } = screen;
  const notice = random.pick(view.notices());
  if (!notice) return;
  const { id, itemId, zoneId } = notice;
  const counting =
    itemId && zoneId && random.chance(0.5) && countLevel(screen, { itemId, zoneId }, false);
  if (counting) screen.run.journal.answeredNotices.add(notice);
  await Promise.all([counting, company.dismissNotices([id])]);
};
