import type { DiskBehaviour } from '../world/disk';
import type { BackupMethod } from '../world/host';
import { NETWORK_FAULTS } from '../world/link';
import type { Phone } from '../world/phone';
import type { Journal } from './journal';
import type { Fault } from './plan';
import { EMAILS, type Run } from './run';

const MINUTE_MS = 60_000;
const SMALLEST_JUMP_MS = 10_000;
const FACTORY_DATE_MS = Date.UTC(2016, 0, 1);

interface Backup {
  method: BackupMethod;
  outcomes: Journal['outcomes'];
  roles: Run['roles'];
}

/** Everything that goes wrong in a run. */
export class Faults {
  private isOver = false;
  private backup: Backup | undefined;

  constructor(private readonly run: Run) {
    const { world, plan } = run;
    const { random } = world;
    const strikes = (fault: Fault, rate: number): boolean =>
      !this.isOver && plan.faults.has(fault) && random.chance(rate);
    world.isChangeEventLost = () => strikes('lost change event', plan.faultRate);
    for (const { link, disk } of world.phones) {
      link.behaviour = () =>
        NETWORK_FAULTS.find(fault => strikes(fault, plan.faultRate / 3)) ?? 'ok';
      disk.behaviour = (): DiskBehaviour => {
        if (strikes('failed storage', plan.faultRate / 3)) return 'failed';
        return strikes('slow storage', plan.faultRate / 2) ? 'slow' : 'ok';
      };
    }
  }

  async strike(): Promise<void> {
    const { world, plan } = this.run;
    const { random, office, scheduler, host } = world;
    const phone = random.pick(world.phones) as Phone;
    const email = random.pick(EMAILS) as string;
    const faults: Partial<Record<Fault, [weight: number, happen: () => unknown]>> = {
      offline: [8, () => phone.setOnline(!phone.link.isUp, random.chance(0.7))],
      kill: [3, () => (phone.app.callsLeft = random.between(1, 14))],
      'power cut': [2, () => this.cutPower(phone)],
      sleep: [3, () => scheduler.skip(random.between(1, 180) * MINUTE_MS)],
      'clock jump': [8, () => this.jumpPhoneClock(phone)],
      'ended session': [1, () => office.endDeviceSessions(email)],
      'role change': [2, () => this.changeRole(email, false)],
      removal: [2, () => this.changeRole(email, true)],
      'server clock jump': [6, () => this.jumpClock(host)],
      'server power cut': [2, () => this.dropSockets(host.cutPower())],
      restore: [
        6,
        () => (this.backup && random.chance(0.7) ? this.restore(this.backup) : this.backUp()),
      ],
    };
    const weights = [...plan.faults].map(fault => [fault, faults[fault]?.[0] ?? 0]);
    const fault = random.weighted<Fault>(Object.fromEntries(weights));
    if (!fault) return;
    // The others are counted when they take effect.
    const isImmediate = fault !== 'restore' && fault !== 'kill';
    if (isImmediate) world.note(fault, `${phone.name} ${email}`);
    await faults[fault]?.[1]();
  }

  /** The phones' clocks stay as they are. */
  end(): void {
    const { phones, host } = this.run.world;
    this.isOver = true;
    host.clockErrorMs = 0;
    for (const phone of phones) {
      phone.app.callsLeft = Infinity;
      // Unnoticed, so that it is the device's own retries that find the way back.
      phone.setOnline(true, false);
    }
  }

  /** Mostly while the phone is offline, when the server cannot show the error at once. */
  private jumpPhoneClock(phone: Phone): void {
    if (this.run.world.random.chance(0.7)) phone.setOnline(false);
    this.jumpClock(phone);
  }

  /** By anything from seconds to days, either way, or back to the true time. */
  private jumpClock(machine: { clockErrorMs: number }): void {
    const { world } = this.run;
    const { random } = world;
    const isPutRight = machine.clockErrorMs !== 0 && random.chance(0.4);
    const sizeMs = Math.round(SMALLEST_JUMP_MS * 10 ** (random.between(0, 430) / 100));
    const jumpMs = random.chance(0.5) ? sizeMs : -sizeMs;
    machine.clockErrorMs = isPutRight ? 0 : machine.clockErrorMs + jumpMs;
    world.trace.push(`  the clock is now out by ${machine.clockErrorMs} ms`);
  }

  private cutPower(phone: Phone): void {
    const { world, plan } = this.run;
    phone.app.end();
    if (!plan.faults.has('clock jump') || world.random.chance(0.5)) return;
    phone.clockErrorMs = FACTORY_DATE_MS - world.scheduler.now();
    world.note('flat battery', phone.name);
  }

  private async changeRole(email: string, isRemoval: boolean): Promise<void> {
    const { world, companyIds, roles } = this.run;
    const companyId = world.random.pick(companyIds) as string;
    const isRemoved = isRemoval && roles.get(companyId + email) !== null;
    const role = isRemoved
      ? null
      : world.random.pick(['admin', 'manager', 'staff', 'viewer'] as const);
    roles.set(companyId + email, role ?? null);
    await world.office.setRole(companyId, email, role ?? null);
  }

  private async backUp(): Promise<void> {
    const { world, journal, roles } = this.run;
    const method = world.random.chance(0.5) ? 'command' : 'fileCopy';
    world.note('backup', method);
    this.backup = { method, outcomes: new Map(journal.outcomes), roles: new Map(roles) };
    const backingUp = world.host.backUp(method);
    await (method === 'command' ? backingUp : this.dropSockets(backingUp));
  }

  private async restore({ method, outcomes, roles }: Backup): Promise<void> {
    const { run } = this;
    run.world.note(method === 'command' ? 'restore by command' : 'restore by file copy');
    run.journal.windBack(outcomes);
    // The command keeps today's members.
    if (method === 'fileCopy') run.roles = new Map(roles);
    await this.dropSockets(run.world.host.restore(method));
  }

  private async dropSockets(outage: Promise<void>): Promise<void> {
    await outage;
    for (const phone of this.run.world.phones) phone.dropSocket();
  }
}
