import { Random } from '../world/random';
import { World } from '../world/world';
import { Ending } from './ending';
import { Journal } from './journal';
import { Mishaps } from './mishaps';
import { type Plan, planOf } from './plan';
import { ScreenOracle } from './screenOracle';
import { EMAILS, setStage, type Stage } from './stage';
import { User } from './user';

export interface Report {
  seed: number;
  violations: string[];
  counts: Record<string, number>;
  trace: string[];
}

/** Breaks the product from the outside, to show that the oracles notice. */
export type Sabotage = (world: World) => void;

async function handOutPhones({ world, journal, companyIds }: Stage): Promise<void> {
  const { scheduler, random } = world;
  for (const [index, phone] of world.phones.entries()) {
    const oracle = new ScreenOracle(phone, journal);
    phone.onState = state => {
      try {
        oracle.check(state);
      } catch (error) {
        journal.require(false, `${phone.name} could not be read: ${(error as Error).stack}`);
      }
    };
    phone.link.onDelivery = (request, answer) => journal.witnessDelivery(phone, request, answer);
    await scheduler.finish(phone.launch());
    await scheduler.finish(phone.signIn(EMAILS[index % EMAILS.length] as string));
    const companyId = companyIds[random.chance(0.8) ? 0 : companyIds.length - 1] as string;
    await scheduler.finish(phone.device.workspace.openCompany(companyId));
  }
}

async function play(world: World, plan: Plan, journal: Journal): Promise<void> {
  const { random, scheduler } = world;
  const stage = await setStage(world, plan, journal);
  await handOutPhones(stage);
  const users = world.phones.map(phone => new User(stage, phone));
  const mishaps = new Mishaps(stage);
  for (let step = 0; step < plan.stepCount && journal.violations.length === 0; step++) {
    if (random.chance(0.3)) await mishaps.strike();
    random.pick(users)?.act();
    await scheduler.runFor(random.between(10, random.pick([20, 200, 200, 2_000, 8_000]) ?? 0));
  }
  mishaps.end();
  if (journal.violations.length > 0) return;
  await scheduler.runUntil(() => users.every(user => user.isIdle), 'every tap has its answer');
  await new Ending(stage).play();
}

export async function runSeed(
  seed: number,
  sabotage?: Sabotage,
  fixed?: Partial<Plan>,
): Promise<Report> {
  const random = new Random(seed);
  const plan = { ...planOf(random), ...fixed };
  const onDisk = plan.faults.has('restore') || plan.faults.has('server restart');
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
