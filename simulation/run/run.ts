import type { Role } from '@mbi/domain';

import type { World } from '../world/world';
import type { Journal } from './journal';
import type { Plan } from './plan';
import { Shelf } from './shelf';

export const EMAILS = ['ann@example.com', 'bob@example.com'];

/** What the actors of one run share. */
export interface Run {
  world: World;
  plan: Plan;
  journal: Journal;
  companyIds: string[];
  /** By company id followed by email; null after a removal. */
  roles: Map<string, Role | null>;
  shelf: Shelf;
}

const DAY_MS = 86_400_000;

async function addCompany(run: Run, name: string): Promise<void> {
  const { office, random } = run.world;
  const companyId = await office.createCompany(name);
  const ids = (count: number): string[] => Array.from({ length: count }, () => random.id());
  const [branchIds, zoneIds, itemIds] = [ids(2), ids(3), ids(2)];
  const stock = itemIds.flatMap(itemId =>
    zoneIds.slice(0, 2).map(zoneId => ({ itemId, zoneId, delta: random.between(5, 30) })),
  );
  await office.apply(companyId, [
    ...branchIds.map(
      id => ({ kind: 'branch.create', payload: { id, name: id, kind: 'store' } }) as const,
    ),
    ...zoneIds.map(
      (id, index) =>
        ({
          kind: 'zone.create',
          payload: { id, name: id, branchId: branchIds[index % 2] },
        }) as const,
    ),
    ...itemIds.map(id => ({ kind: 'item.create', payload: { id, name: id } }) as const),
    ...stock.map(
      line => ({ kind: 'stock.adjust', payload: { ...line, reason: 'received' } }) as const,
    ),
  ]);
  for (const email of EMAILS) {
    const role = random.chance(0.7) ? 'admin' : 'manager';
    await office.admit(companyId, email, role);
    run.roles.set(companyId + email, role);
  }
  run.shelf.stock(stock.map(({ itemId, zoneId, delta }) => [itemId + zoneId, delta]));
  run.companyIds.push(companyId);
}

export async function setUpRun(world: World, plan: Plan, journal: Journal): Promise<Run> {
  const run: Run = {
    world,
    plan,
    journal,
    companyIds: [],
    roles: new Map(),
    shelf: new Shelf(world.scheduler.now),
  };
  await addCompany(run, 'North Goods');
  if (world.random.chance(0.3)) await addCompany(run, 'South Goods');
  world.scheduler.skip(DAY_MS);
  return run;
}
