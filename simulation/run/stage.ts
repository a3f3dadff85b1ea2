import type { Role } from '@mbi/domain';

import type { World } from '../world/world';
import type { Quantities } from './arithmetic';
import type { Journal } from './journal';
import type { Plan } from './plan';

export const EMAILS = ['ann@example.com', 'bob@example.com'];

/** What the actors of one run share. */
export interface Stage {
  world: World;
  plan: Plan;
  journal: Journal;
  companyIds: string[];
  /** By company id followed by email; null after a removal. */
  roles: Map<string, Role | null>;
  /** What is physically there. It is kept up in truthful runs only. */
  shelf: Quantities;
  /** Items that someone is handling at this moment, so that nobody else does. */
  heldItemIds: Set<string>;
  /** Items that are only ever sold, and go missing. */
  shrinkingItemIds: Set<string>;
  undoneIds: Set<string>;
  countedItemIds: Set<string>;
}

const DAY_MS = 86_400_000;

async function addCompany(stage: Stage, name: string): Promise<void> {
  const { office, random } = stage.world;
  const companyId = await office.createCompany(name);
  const ids = (count: number): string[] => Array.from({ length: count }, () => random.id());
  const [branchIds, zoneIds, itemIds] = [ids(2), ids(3), ids(3)];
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
    stage.roles.set(companyId + email, role);
  }
  for (const { itemId, zoneId, delta } of stock) stage.shelf.set(itemId + zoneId, delta);
  stage.shrinkingItemIds.add(itemIds[0] as string);
  stage.companyIds.push(companyId);
}

export async function setStage(world: World, plan: Plan, journal: Journal): Promise<Stage> {
  const stage: Stage = {
    world,
    plan,
    journal,
    companyIds: [],
    roles: new Map(),
    shelf: new Map(),
    heldItemIds: new Set(),
    shrinkingItemIds: new Set(),
    undoneIds: new Set(),
    countedItemIds: new Set(),
  };
  await addCompany(stage, 'North Goods');
  if (world.random.chance(0.5)) await addCompany(stage, 'South Goods');
  // Further back than any skewed clock, so that every edit is newer than the opening records.
  world.scheduler.skip(30 * DAY_MS);
  return stage;
}
