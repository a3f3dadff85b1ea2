import type { Operation } from '@mbi/domain';
import type { Change, CompanyView, Device, SaveResult } from '@mbi/sync';

import type { Phone } from '../world/phone';
import type { Random } from '../world/random';
import type { Stage } from './stage';

/** One user looking at one company's screen, about to do something. */
export class Sitting {
  readonly random: Random;
  readonly view: CompanyView;
  readonly company: Device['company'];
  private readonly email: string;

  constructor(
    readonly stage: Stage,
    readonly phone: Phone,
  ) {
    this.random = stage.world.random;
    this.view = phone.view;
    this.company = phone.device.company;
    this.email = phone.state.user?.email ?? '';
  }

  anyItemId(): string | undefined {
    return this.random.pick(this.view.searchItemIds('', 'all'));
  }

  anyZoneId(): string | undefined {
    return this.random.pick(this.view.branches().flatMap(({ id }) => this.view.zonesOf(id)))?.id;
  }

  /** Now and then Save is tapped twice. */
  readonly save = (change: Omit<Change, 'id'>): Promise<Operation[]> => {
    const changes = [{ ...change, id: this.random.id() } as Change];
    const taps = Array.from({ length: this.random.chance(0.1) ? 2 : 1 }, () =>
      this.record(this.company.save(changes)),
    );
    return Promise.all(taps).then(saved => saved.flat());
  };

  /** Notes what the user is told. If the app dies first, what reached the disk counts as saved. */
  async record(saving: Promise<SaveResult>): Promise<Operation[]> {
    const { phone, stage } = this;
    const onDisk = (): Operation[] =>
      phone.disk
        .queued()
        .map(({ operation }) => operation)
        .filter(({ id }) => !stage.journal.saved.has(id));
    const result = await Promise.race([saving, phone.life.ended]);
    const operations = result ? (result.saved ? result.operations : []) : onDisk();
    stage.journal.add(phone, this.email, operations);
    return operations;
  }

  /** Runs a retry or a discard, and notes which of the changes it took off the list. */
  async withdraw(ids: readonly string[], deed: () => Promise<unknown>): Promise<void> {
    const entries = ids.flatMap(id => this.stage.journal.saved.get(id) ?? []);
    for (const entry of entries) entry.withdrawalsUnderWay++;
    await Promise.race([deed(), this.phone.life.ended]).finally(() => {
      const queuedIds = this.phone.disk.queued().map(({ operation }) => operation.id);
      for (const entry of entries) {
        entry.withdrawalsUnderWay--;
        entry.isWithdrawn = !queuedIds.includes(entry.operation.id);
      }
    });
  }
}

export type Deed = (sitting: Sitting) => Promise<unknown>;
