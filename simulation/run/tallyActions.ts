import { labelLinkOf } from '@mbi/domain';
import {
  branchIdOf,
  destinationOfLine,
  refillSourceId,
  takesFromShelves,
  type Tally,
  type TallyLine,
  type TallyStart,
  zoneOfLine,
} from '@mbi/sync';

import type { AppProcess } from '../world/appProcess';
import type { Line } from './arithmetic';
import type { Action, Screen } from './screen';

const busyApps = new WeakSet<AppProcess>();

/** A person does one thing at a time to a tally, so that each line's change has one cause. */
const alone =
  (action: Action): Action =>
  async screen => {
    const { app } = screen.phone;
    if (busyApps.has(app)) return;
    busyApps.add(app);
    await action(screen).finally(() => busyApps.delete(app));
  };

function anyJob(screen: Screen): TallyStart {
  const { random, view } = screen;
  const zoneId = screen.anyZoneId();
  const anyBranchId = (): string => random.pick(view.branches())?.id ?? '';
  const anyPlaceId = (): string | undefined =>
    random.chance(0.5) ? screen.anyZoneId() : anyBranchId();
  const shopId = anyBranchId();
  const sourceId = refillSourceId(view, shopId);
  const jobs: TallyStart[] = [
    { purpose: 'receive', placeId: zoneId },
    { purpose: 'count', placeId: zoneId },
    { purpose: 'count', placeId: anyBranchId() },
    { purpose: 'remove', placeId: anyPlaceId() },
    { purpose: 'move', placeId: anyPlaceId(), destinationId: anyPlaceId() },
    { purpose: 'move', placeId: zoneId, destinationId: branchIdOf(view, zoneId), list: 'putAway' },
  ];
  return sourceId && random.chance(0.5)
    ? { purpose: 'move', placeId: sourceId, destinationId: shopId, list: 'refill' }
    : random.pick(jobs)!;
}

export const startTally = alone(screen => {
  const job = anyJob(screen);
  screen.run.world.note(`job: ${job.list ?? job.purpose}`);
  return screen.company.tally.start(job);
});

/** What handling up to that many units of a line does to the shelves that the screen names. */
function movedBy({ view, run }: Screen, tally: Tally, line: TallyLine, units: number): Line[] {
  const { itemId } = line;
  const zoneId = zoneOfLine(view, tally, line);
  if (!zoneId || !view.zone(zoneId) || tally.purpose === 'count') return [];
  if (!takesFromShelves(tally)) return [[itemId + zoneId, units]];
  const taken = Math.min(units, run.shelf.holds(itemId + zoneId));
  const toZoneId = tally.purpose === 'move' && destinationOfLine(view, tally, line);
  if (toZoneId === undefined) return [];
  const arrived: Line[] = toZoneId ? [[itemId + toZoneId, taken]] : [];
  return [[itemId + zoneId, -taken], ...arrived];
}

/** Moves the goods, makes the edit, and notes the lines that it dated as the report of that. */
async function handle(screen: Screen, moved: Line[], edit: () => Promise<unknown>): Promise<void> {
  const { run, phone, email, view } = screen;
  const { companyId } = view;
  const before = new Map(view.tallies.flatMap(({ lines }) => lines).map(line => [line.id, line]));
  const event = run.shelf.happen({ moved, phone });
  await Promise.race([edit(), phone.app.ended]);
  const lines = phone.disk.tallyLinesOf(email, companyId).filter(line => {
    const { quantity, fromZoneId } = before.get(line.id) ?? {};
    return line.scanned && (line.quantity !== quantity || line.fromZoneId !== fromZoneId);
  });
  lines.forEach(({ id, itemId, quantity }, index) => {
    // A count that is typed replaces the one before.
    run.shelf.report(id, event, view.tally?.purpose === 'count' ? 0 : before.get(id)?.quantity);
    // A remainder's line may later join the item's first.
    const isFirst = ![...before.values()].some(line => line.itemId === itemId) && index === 0;
    if (isFirst && quantity > 0) run.journal.scanned.set(id, { phone, email, companyId, itemId });
  });
}

export const scanIntoTally = alone(async screen => {
  const { run, random, view, company } = screen;
  const { tally } = view;
  const itemId = screen.anyItemId();
  if (!tally || !itemId) return;
  const unpicked = random.pick(tally.lines.filter(line => line.quantity < (line.wanted ?? 0)));
  if (unpicked) {
    const held = view.quantity(unpicked.itemId, zoneOfLine(view, tally, unpicked) ?? '');
    if (held <= unpicked.quantity) return;
    const moved = movedBy(screen, tally, unpicked, unpicked.wanted! - unpicked.quantity);
    return handle(screen, moved, () => company.tally.tick(unpicked.id));
  }
  if (tally.list === 'putAway') return;
  if (tally.purpose === 'count') {
    const quantity = run.shelf.holds(itemId + tally.placeId);
    return handle(screen, [], () =>
      random.chance(0.1) ? company.tally.zeroRest() : company.tally.editLine({ itemId, quantity }),
    );
  }
  const line = tally.lines.find(each => each.itemId === itemId) ?? { id: '', itemId, quantity: 0 };
  const units = random.between(1, 9);
  const moved = movedBy(screen, tally, line, units);
  if (!moved[0]?.[1]) return;
  const handled = Math.abs(moved[0][1]);
  await handle(screen, moved, () =>
    handled === 1
      ? company.tally.scan(labelLinkOf('https://example.com', { kind: 'item', id: itemId }))
      : company.tally.editLine({ itemId, quantity: line.quantity + handled }),
  );
});

/** Answers one of the review's questions, or saves if it has none. */
async function reviewAndSave(screen: Screen, tally: Tally): Promise<unknown> {
  const { run, view, random, company, phone } = screen;
  const { missing, lines } = company.tally.review(tally);
  if (missing === 'reason') return company.tally.change({ reason: 'sold' });
  if (missing) {
    // A list is made anew for other places, and its picks go to the new lines.
    if (tally.list) return undefined;
    return company.tally.change({ [`${missing}Id`]: screen.anyZoneId() });
  }
  if (lines.some(line => line.needsShelf)) {
    const spareZoneId = random.pick(view.zonesOf(tally.destinationId!))?.id;
    return company.tally.change({ spareZoneId });
  }
  if (lines.some(line => line.problem)) return undefined;
  // What Put away picked in advance is dated now.
  for (const line of tally.lines.filter(each => !each.scanned && each.quantity > 0)) {
    const moved = movedBy(screen, tally, line, line.quantity);
    run.shelf.report(line.id, run.shelf.happen({ moved, phone }));
  }
  run.world.note(`saved: ${tally.list ?? tally.purpose}`);
  return screen.record(company.tally.save(tally.id));
}

export const saveTally = alone(async screen => {
  const { random, view, company } = screen;
  const tally = random.pick(view.tallies);
  if (!tally) return undefined;
  return tally.id === view.tally?.id ? reviewAndSave(screen, tally) : company.tally.open(tally.id);
});
