import {
  emptyTally,
  type Tally,
  type TallyChoices,
  type TallyLine,
  type TallyPurpose,
} from '@mbi/sync';

import type { Line } from './arithmetic';
import type { Action, Screen } from './screen';

function newTally(screen: Screen, zoneId: string): Tally {
  const kind = screen.random.pick(['counted', 'counted', 'received', 'sold', 'transfer'] as const)!;
  const zoneIds = screen.view
    .branches()
    .flatMap(({ id }) => screen.view.zonesOf(id).map(zone => zone.id));
  const toZoneId = screen.random.pick(zoneIds.filter(id => id !== zoneId)) ?? zoneId;
  return {
    ...emptyTally(zoneId),
    choices: { kind, sign: kind === 'sold' ? -1 : 1, toZoneId, note: '' },
  };
}

/** What handling some units of an item for the tally's purpose does to the shelves. */
function movedBy({ zoneId, choices }: Tally, itemId: string, units: number): Line[] {
  const { kind, sign, toZoneId } = choices as TallyChoices;
  if (kind === 'counted') return [];
  if (kind !== 'transfer') return [[itemId + zoneId, sign * units]];
  return [
    [itemId + zoneId, -units],
    [itemId + toZoneId, units],
  ];
}

export const scanIntoTally: Action = async screen => {
  const { run, random, view, company, phone, email } = screen;
  const [itemId, anyZoneId] = [screen.anyItemId(), screen.anyZoneId()];
  if (!itemId || !anyZoneId) return;
  const tally = view.tally ?? newTally(screen, anyZoneId);
  const { kind } = tally.choices as TallyChoices;
  const held = run.shelf.holds(itemId + tally.zoneId);
  const units = Math.min(random.between(1, 9), kind === 'received' ? Infinity : held);
  if (units === 0 && kind !== 'counted') return;
  const event = run.shelf.happen({ moved: movedBy(tally, itemId, units), phone });

  const lineIn = (stored: Tally | null | undefined): TallyLine | undefined =>
    stored?.lines.find(line => line.itemId === itemId);
  let before: { line?: TallyLine } | undefined;
  const scanning = company.tally.count(
    itemId,
    previous => (kind === 'counted' ? held : previous + units),
    stored => {
      before = { line: lineIn(stored) };
      return stored ?? { ...tally, lines: [] };
    },
  );
  await Promise.race([scanning, phone.app.ended]);
  const line = lineIn(phone.disk.tallyOf(email, view.companyId));
  if (!before || !line || line.quantity === before.line?.quantity) return;
  run.shelf.eventsByOperation.set(line.operationId, event);
  run.journal.scanned.set(line.operationId, { phone, email, companyId: view.companyId, itemId });
};

export const saveTally: Action = async screen => {
  const { view, company } = screen;
  if (!view.tally) return;
  const { kind, sign, toZoneId } = view.tally.choices as TallyChoices;
  const purpose: TallyPurpose = kind === 'transfer' ? { toZoneId } : { reason: kind, sign };
  const goneZoneId = [view.tally.zoneId, toZoneId].find(id => view.zone(id)?.deletedAt !== null);
  const otherZoneId = screen.anyZoneId();
  if (goneZoneId && otherZoneId) await company.tally.replace(goneZoneId, otherZoneId);
  else await screen.record(company.tally.save(purpose));
};
