import type { Change, Purpose, TallyStart } from '@mbi/sync';

import type { HostSettings } from '../../world/host';
import type { Phone } from '../../world/phone';
import { Random } from '../../world/random';
import { World } from '../../world/world';

export const ANN = 'ann@example.com';
export const BOB = 'bob@example.com';

// The stored device in fixtures/ holds these ids.
const fixedId = (number: number) => `0000000${number}-0000-4000-8000-00000000000${number}`;
const [companyId, depot, store] = [fixedId(1), fixedId(2), fixedId(3)];
const [zoneA, zoneB, bolt] = [fixedId(4), fixedId(5), fixedId(6)];

/** North Goods, with 50 Bolt M6 in zone A of its depot and none in zone B of its store. */
export async function buildShop(settings: HostSettings = {}) {
  const world = new World(new Random(1), settings);
  const { office, random, scheduler, host } = world;
  await host.start();
  const newId = () => random.id();

  async function addCompany(name: string, id = newId()) {
    await office.createCompany(name, id);
    await office.apply(id, [
      { kind: 'branch.create', payload: { id: depot, name: 'Depot', kind: 'warehouse' } },
      { kind: 'branch.create', payload: { id: store, name: 'Store', kind: 'store' } },
      { kind: 'zone.create', payload: { id: zoneA, branchId: depot, name: 'A' } },
      { kind: 'zone.create', payload: { id: zoneB, branchId: store, name: 'B' } },
      { kind: 'item.create', payload: { id: bolt, name: 'Bolt M6' } },
      adjust(50),
    ]);
    for (const email of [ANN, BOB]) await office.admit(id, email, 'admin');
    return id;
  }

  const change = (kind: Change['kind'], payload: object) =>
    ({ id: newId(), kind, payload }) as Change;
  const adjust = (delta: number, details: object = {}) =>
    change('stock.adjust', {
      itemId: bolt,
      zoneId: zoneA,
      delta,
      reason: delta < 0 ? 'sold' : 'received',
      ...details,
    });
  const finish = <T>(promise: Promise<T>) => scheduler.finish(promise);
  const sync = (phone: Phone) => finish(phone.device.workspace.syncNow());
  await addCompany('North Goods', companyId);
  await scheduler.runFor(1_000);

  async function enter(phone: Phone, email: string, id = companyId) {
    await finish(phone.signIn(email));
    await finish(phone.device.workspace.openCompany(id));
    await scheduler.runFor(1_000);
  }

  return {
    ...{ world, office, host, companyId, depot, store, zoneA, zoneB, bolt },
    ...{ newId, change, adjust, finish, sync, enter, addCompany },
    pass: (durationMs: number) => scheduler.runFor(durationMs),
    until: (isDone: () => boolean) => scheduler.runUntil(isDone, String(isDone)),
    transfer: (quantity: number) =>
      change('stock.transfer', { itemId: bolt, fromZoneId: zoneA, toZoneId: zoneB, quantity }),
    count: (quantity: number, seen: number) =>
      adjust(quantity - seen, { reason: 'counted', count: { quantity } }),
    async phoneOf(email: string, phone = world.addPhone()) {
      await finish(phone.launch());
      await enter(phone, email);
      return phone;
    },
    async save(phone: Phone, ...changes: Change[]) {
      const result = await finish(phone.device.company.save(changes));
      if (!result.saved) throw new Error(result.rejection.reason);
      return result.operations;
    },
    /** Opens a tally, in zone A unless `start` says otherwise. */
    begin: ({ device }: Phone, purpose: Purpose, start: Partial<TallyStart> = {}) =>
      finish(device.company.tally.start({ purpose, placeId: zoneA, ...start })),
    /** Sets the item's line in the open tally. */
    scan: ({ device }: Phone, quantity: number, itemId = bolt) =>
      finish(device.company.tally.editLine({ itemId, quantity })),
    saveTally: ({ device, view }: Phone) => finish(device.company.tally.save(view.tally!.id)),
    async reconnect(phone: Phone) {
      phone.setOnline(true);
      await sync(phone);
    },
    /** Bolts in A and in B. */
    shown: ({ view }: Phone) => [view.quantity(bolt, zoneA), view.quantity(bolt, zoneB)],
    async booked(id = companyId) {
      const levels = (await office.records(id)).stockLevels.filter(level => level.itemId === bolt);
      return [zoneA, zoneB].map(
        zone => levels.find(({ zoneId }) => zoneId === zone)?.quantity ?? 0,
      );
    },
  };
}

export type Shop = Awaited<ReturnType<typeof buildShop>>;
