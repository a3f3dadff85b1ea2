import { type Books, Draft, forecast, operationSchema, type StockLevel } from '@mbi/domain';
import { minute, newId, stockedWith } from '@mbi/domain/src/testing/company';
import fc from 'fast-check';

import { NOTHING_CONFIRMED } from '../company/companyState';
import { mergePages } from '../company/mergePages';
import { ConfirmedBooks } from './confirmedBooks';

const ACTOR = { userId: 'user', role: 'owner' } as const;
type Company = ReturnType<typeof stockedWith>;

const step = fc.record({
  kind: fc.constantFrom('flow', 'flow', 'count', 'transfer', 'undo'),
  units: fc.integer({ min: 1, max: 9 }),
  at: fc.integer({ min: 1, max: 20 }),
});

function operationOf(company: Company, { kind, units, at }: never, sent: { id: string }[]) {
  const { bolt: itemId, zoneA: zoneId, zoneB } = company;
  const payload = {
    flow: { delta: units % 2 ? units : -units, reason: 'other' },
    count: { delta: 0, reason: 'counted', count: { quantity: 4 * units } },
    transfer: { fromZoneId: zoneId, toZoneId: zoneB, quantity: units },
    undo: { delta: 0, reason: 'other', undoes: sent.at(-units)?.id ?? newId() },
  }[kind];
  return operationSchema.parse({
    id: newId(),
    companyId: newId(),
    kind: kind === 'transfer' ? 'stock.transfer' : 'stock.adjust',
    payload: { itemId, zoneId, ...(payload as object) },
    clientCreatedAt: minute(at),
  });
}

/** A device that has pulled the company, and holds its last entries. */
function deviceOf({ books, bolt, zoneA, zoneB }: Company, heldEntries: number) {
  const zoneIds = [zoneA, zoneB];
  const packLevel = ({ zoneId, quantity, version, updatedAt, ...level }: StockLevel) => [
    ...[0, zoneIds.indexOf(zoneId), quantity, version, Date.parse(updatedAt)],
    ...[level.countedAt && Date.parse(level.countedAt), 0, 0, null, level.countedQuantity],
  ];
  const entries = books.entries.map((entry, position) => ({ ...entry, position, id: newId() }));
  const page = {
    ...{ role: 'owner', people: [], tallies: [] },
    branches: [...books.branches.values()],
    zones: [...books.zones.values()],
    activity: entries.slice(Math.max(0, entries.length - heldEntries)),
    packed: {
      items: [[bolt, 'Bolt', null, null, 'pcs', 0, 0, null, null]],
      zoneIds,
      levels: [...books.levels.values()].map(packLevel),
    },
  };
  const device = new ConfirmedBooks('company');
  device.records = mergePages(NOTHING_CONFIRMED, [page as never]);
  return device;
}

function play(steps: unknown[]) {
  const company = stockedWith(30);
  const sent: { id: string }[] = [];
  for (const each of steps) {
    const operation = operationOf(company, each as never, sent);
    company.books.apply(operation, ACTOR);
    sent.push(operation);
  }
  return { company, sent };
}

const tryOn = (books: Books, operation: never) => forecast(new Draft(books), operation, ACTOR);
const history = fc.array(step, { maxLength: 15 });

test('a device that holds the whole log decides as the server does', () => {
  const agrees = fc.property(history, step, (steps, last) => {
    const { company, sent } = play(steps);
    const operation = operationOf(company, last as never, sent) as never;
    expect(tryOn(deviceOf(company, 500), operation)).toEqual(tryOn(company.books, operation));
  });
  fc.assert(agrees, { seed: 1, numRuns: 500 });
});

test('with only part of it, it still shows what the server makes of a movement or a new count', () => {
  const movement = step.filter(({ kind }) => kind !== 'undo');
  const agrees = fc.property(history, movement, fc.nat(6), (steps, last, heldEntries) => {
    const { company, sent } = play(steps);
    const dated = last.kind === 'count' ? { ...last, at: 21 } : last;
    const operation = operationOf(company, dated as never, sent) as never;
    const [shown, real] = [deviceOf(company, heldEntries), company.books].map(books =>
      tryOn(books, operation).changes.map(change => change.quantity),
    );
    fc.pre(real!.length > 0);
    expect(shown).toEqual(real);
  });
  fc.assert(agrees, { seed: 1, numRuns: 500 });
});

test('a count that lies in the server’s future covers nothing on the device either', () => {
  const { company } = play([{ kind: 'count', units: 9, at: 900 }]);
  const device = deviceOf(company, 500);
  device.noteServerTime(Date.parse(minute(10)));
  const sale = operationOf(company, { kind: 'flow', units: 2, at: 10 } as never, []);
  expect(tryOn(device, sale as never).changes).toMatchObject([{ quantity: 34 }]);
});
