import type { DiskFate } from '../world/disk';
import type { BackupMethod } from '../world/host';
import { NETWORK_FAULTS } from '../world/link';
import type { Phone } from '../world/phone';
import type { Journal } from './journal';
import type { Fault } from './plan';
import { EMAILS, type Stage } from './stage';

const HOUR_MS = 3_600_000;

interface Backup {
  method: BackupMethod;
  verdicts: Journal['verdicts'];
  roles: Stage['roles'];
}

/** Everything that goes wrong in a run. */
export class Mishaps {
  private isOver = false;
  private backup: Backup | undefined;

  constructor(private readonly stage: Stage) {
    const { world, plan } = stage;
    const { random } = world;
    const strikes = (fault: Fault, rate: number): boolean =>
      !this.isOver && plan.faults.has(fault) && random.chance(rate);
    world.isNoticeLost = () => strikes('lost notice', plan.faultRate);
    for (const { link, disk } of world.phones) {
      link.fate = () => NETWORK_FAULTS.find(fault => strikes(fault, plan.faultRate / 3)) ?? 'ok';
      disk.fate = (): DiskFate => {
        if (strikes('failed storage', plan.faultRate / 3)) return 'failed';
        return strikes('slow storage', plan.faultRate / 2) ? 'slow' : 'ok';
      };
    }
  }

  async strike(): Promise<void> {
    const { world, plan } = this.stage;
    const { random, office, scheduler } = world;
    const phone = random.pick(world.phones) as Phone;
    const email = random.pick(EMAILS) as string;
    const mishaps: Partial<Record<Fault, [weight: number, happen: () => unknown]>> = {
      offline: [7, () => phone.setOnline(!phone.link.isUp, random.chance(0.7))],
      kill: [4, () => (phone.life.callsLeft = random.between(1, 14))],
      'skewed clock': [2, () => (phone.clockErrorMs = random.between(-48, 48) * HOUR_MS)],
      'expired token': [1, () => scheduler.skip(2 * HOUR_MS)],
      'ended session': [1, () => office.endDeviceSessions(email)],
      'role change': [2, () => this.changeRole(email, false)],
      removal: [2, () => this.changeRole(email, true)],
      'server restart': [1, () => this.dropLines(world.host.restart())],
      restore: [
        6,
        () => (this.backup && random.chance(0.7) ? this.restore(this.backup) : this.backUp()),
      ],
    };
    const weights = [...plan.faults].map(fault => [fault, mishaps[fault]?.[0] ?? 0]);
    const fault = random.weighted<Fault>(Object.fromEntries(weights));
    if (!fault) return;
    // The others are counted when they take effect.
    const isImmediate = fault !== 'restore' && fault !== 'kill';
    if (isImmediate) world.note(fault, `${phone.name} ${email}`);
    await mishaps[fault]?.[1]();
  }

  end(): void {
    this.isOver = true;
    for (const phone of this.stage.world.phones) {
      phone.life.callsLeft = Infinity;
      // Unnoticed, so that it is the device's own retries that find the way back.
      phone.setOnline(true, false);
    }
  }

  private async changeRole(email: string, isRemoval: boolean): Promise<void> {
    const { world, companyIds, roles } = this.stage;
    const companyId = world.random.pick(companyIds) as string;
    const isRemoved = isRemoval && roles.get(companyId + email) !== null;
    const role = isRemoved
      ? null
      : world.random.pick(['admin', 'manager', 'staff', 'viewer'] as const);
    roles.set(companyId + email, role ?? null);
    await world.office.setRole(companyId, email, role ?? null);
  }

  private async backUp(): Promise<void> {
    const { world, journal, roles } = this.stage;
    const method = world.random.chance(0.5) ? 'command' : 'fileCopy';
    world.note('backup', method);
    this.backup = { method, verdicts: new Map(journal.verdicts), roles: new Map(roles) };
    const backingUp = world.host.backUp(method);
    await (method === 'command' ? backingUp : this.dropLines(backingUp));
  }

  private async restore({ method, verdicts, roles }: Backup): Promise<void> {
    const { stage } = this;
    stage.world.note(method === 'command' ? 'restore by command' : 'restore by file copy');
    stage.journal.windBack(verdicts);
    if (method === 'fileCopy') stage.roles = new Map(roles);
    await this.dropLines(stage.world.host.restore(method));
  }

  private async dropLines(outage: Promise<void>): Promise<void> {
    await outage;
    for (const phone of this.stage.world.phones) phone.dropLine();
  }
}
