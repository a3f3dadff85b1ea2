import { isDeepStrictEqual } from 'node:util';

import { isStockOperation, type Operation } from '@mbi/domain';
import type { Change, CompanyView, Device, PendingOp, SaveResult } from '@mbi/sync';

import type { Phone } from '../world/phone';
import type { Random } from '../world/random';
import { linesOf } from './arithmetic';
import type { Run } from './run';
import type { ShelfEvent } from './shelf';

/** One company as one user sees it, about to do something. */
export class Screen {
  readonly random: Random;
  readonly view: CompanyView;
  readonly company: Device['company'];
  readonly email: string;

  constructor(
    readonly run: Run,
    readonly phone: Phone,
  ) {
    this.random = run.world.random;
    this.view = phone.view;
    this.company = phone.device.company;
    this.email = phone.state.user?.email ?? '';
  }

  /** Often one that this device has just created. */
  anyItemId(): string | undefined {
    const { random, view } = this;
    const created = view.waiting.flatMap(({ operation: { kind, payload } }) =>
      kind === 'item.create' ? payload.id : [],
    );
    return random.pick(created[0] && random.chance(0.5) ? created : view.searchItemIds('', 'all'));
  }

  anyZoneId(): string | undefined {
    return this.random.pick(this.view.branches().flatMap(({ id }) => this.view.zonesOf(id)))?.id;
  }

  /** Enters a change, as the report of `event`. Now and then Save is tapped twice. */
  readonly save = (change: Omit<Change, 'id'>, event?: ShelfEvent): Promise<unknown> => {
    const id = this.random.id();
    if (event) this.run.shelf.report(id, event);
    const taps = Array.from({ length: this.random.chance(0.1) ? 2 : 1 }, () =>
      this.record(this.company.save([{ ...change, id } as Change])),
    );
    return Promise.all(taps);
  };

  /** Notes what the user is told. If the app dies first, what reached the disk counts as saved. */
  async record(saving: Promise<SaveResult>): Promise<Operation[]> {
    const { phone, run } = this;
    const onDisk = (): Operation[] =>
      phone.disk
        .queued()
        .map(({ operation }) => operation)
        .filter(({ id }) => !run.journal.saved.has(id));
    const result = await Promise.race([saving, phone.app.ended]);
    const operations = result ? (result.saved ? result.operations : []) : onDisk();
    run.journal.add(phone, this.email, operations);
    return operations;
  }

  /** As `withdraw`, where the user means the changes to go with no retry. */
  discard(...[rejected, action]: Parameters<Screen['withdraw']>): Promise<void> {
    for (const { operation } of rejected) this.run.journal.unwantedIds.add(operation.id);
    return this.withdraw(rejected, action);
  }

  /** Runs what may take rejected changes off the list, and notes which it took and their retries. */
  async withdraw(
    rejected: readonly Pick<PendingOp, 'operation'>[],
    action: () => Promise<SaveResult | void>,
  ): Promise<void> {
    const { journal, shelf } = this.run;
    const entries = rejected.flatMap(({ operation }) => journal.saved.get(operation.id) ?? []);
    const queuedIds = (): string[] => this.phone.disk.queued().map(({ operation }) => operation.id);
    for (const entry of entries) entry.withdrawalsUnderWay++;
    const acting = action().then(result => result ?? { saved: true as const, operations: [] });
    const retries = await this.record(acting).finally(() => {
      for (const entry of entries) {
        const { id } = entry.operation;
        entry.withdrawalsUnderWay--;
        entry.isWithdrawn ||= !queuedIds().includes(id) && !this.phone.disk.remembers(id);
      }
    });
    // Retries keep their order and their times.
    const originals = rejected.map(({ operation }) => operation).filter(isStockOperation);
    for (const { id, kind, payload, clientCreatedAt } of retries.filter(isStockOperation)) {
      const alike = originals.filter(
        each => each.kind === kind && each.clientCreatedAt === clientCreatedAt,
      );
      const original =
        alike.find(each => isDeepStrictEqual(linesOf(each), linesOf({ payload }))) ?? alike[0];
      if (!original) continue;
      originals.splice(originals.indexOf(original), 1);
      journal.retriedIds.add(original.id);
      const report = shelf.reports.get(original.id);
      if (report) shelf.reports.set(id, report);
    }
  }
}

export type Action = (screen: Screen) => Promise<unknown>;
