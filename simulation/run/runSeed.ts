import { Random } from '../world/random';
import { World } from '../world/world';
import { Ending } from './ending';
import { Faults } from './faults';
import { Journal } from './journal';
import { hasWrongClocks, type Plan, planOf } from './plan';
import { EMAILS, type Run, setUpRun } from './run';
import { ScreenOracle } from './screenOracle';
import { User } from './user';

export interface Report {
  seed: number;
  violations: string[];
  counts: Record<string, number>;
  trace: string[];
}

/** Breaks the product from the outside, to show that the oracles notice. */
export type Sabotage = (world: World) => void;

async function handOutPhones({ world, plan, journal, companyIds }: Run): Promise<void> {
  const { scheduler, random } = world;
  for (const [index, phone] of world.phones.entries()) {
    const oracle = new ScreenOracle(phone, journal, hasWrongClocks(plan));
    phone.onState = state => {
      try {
        oracle.check(state);
      } catch (error) {
        journal.require(false, `${phone.name} could not be read: ${(error as Error).stack}`);
      }
    };
    phone.disk.onErasure = companyId => {
      journal.witnessErasure(phone, companyId);
      oracle.forgetHistory(companyId);
    };
    await scheduler.finish(phone.launch());
    await scheduler.finish(phone.signIn(EMAILS[index % EMAILS.length] as string));
    const companyId = companyIds[random.chance(0.8) ? 0 : companyIds.length - 1] as string;
    await scheduler.finish(phone.device.workspace.openCompany(companyId));
    if (!plan.faults.has('offline') || random.chance(0.6)) continue;
    await scheduler.finish(phone.device.workspace.syncNow());
    phone.setOnline(false);
  }
}

/** Units go missing or turn up, and nobody enters it. */
function stealOrMisplace({ world, shelf }: Run): void {
  const levelId = world.random.pick([...shelf.quantities.keys()]) as string;
  const delta = Math.max(world.random.between(-6, 4), -shelf.holds(levelId));
  shelf.happen({ moved: [[levelId, delta]] });
  world.note(delta < 0 ? 'theft' : 'surplus', `${delta} at ${levelId}`);
}

async function play(world: World, plan: Plan, journal: Journal): Promise<void> {
  const { random, scheduler } = world;
  const run = await setUpRun(world, plan, journal);
  await handOutPhones(run);
  const users = world.phones.map(phone => new User(run, phone));
  const faults = new Faults(run);
  for (let step = 0; step < plan.stepCount && journal.violations.length === 0; step++) {
    if (random.chance(0.3)) await faults.strike();
    if (random.chance(0.15)) stealOrMisplace(run);
    random.pick(users)?.act();
    const pauseMs = random.between(10, random.pick([20, 200, 200, 2_000, 8_000]) ?? 0);
    await scheduler.runFor(pauseMs);
  }
  faults.end();
  if (journal.violations.length > 0) return;
  await scheduler.runUntil(() => users.every(user => user.isIdle), 'every tap has its answer');
  await new Ending(run).play();
}

export async function runSeed(
  seed: number,
  sabotage?: Sabotage,
  fixed?: Partial<Plan>,
): Promise<Report> {
  const random = new Random(seed);
  const plan = { ...planOf(random), ...fixed };
  const onDisk = plan.faults.has('restore') || plan.faults.has('server power cut');
  const world = new World(random, { onDisk, pageRecords: plan.pageRecords });
  world.note('run', JSON.stringify({ ...plan, faults: [...plan.faults] }));
  while (world.phones.length < plan.phoneCount) world.addPhone();
  sabotage?.(world);
  const journal = new Journal(world);
  try {
    await world.host.start();
    await play(world, plan, journal);
  } catch (error) {
    journal.require(false, `${(error as Error).stack}`);
  } finally {
    await world.host.close();
  }
  return { seed, violations: journal.violations, counts: world.counts, trace: world.trace };
}
