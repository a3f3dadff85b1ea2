import { LONGEST_HANG_MS } from '../world/link';
import { SIGN_IN_LIMIT_MS } from '../world/office';
import type { Phone } from '../world/phone';
import { FinalOracle, type Truth } from './finalOracle';
import { Sitting } from './sitting';
import { EMAILS, type Stage } from './stage';
import { retry } from './stockDeeds';

const RETRY_ROUNDS = 4;

/** Brings a run to rest once its faults have stopped, and checks it. */
export class Ending {
  constructor(private readonly stage: Stage) {}

  async play(): Promise<void> {
    const { world, plan, journal, shelf } = this.stage;
    await this.drainUnaided();
    await world.scheduler.runFor(LONGEST_HANG_MS);
    await this.visitQueues(phone => this.requireDrained(phone));
    for (let round = 0; plan.isTruthful && round < RETRY_ROUNDS; round++) {
      await this.visitQueues(phone => this.retryAll(phone));
    }
    await this.visit(
      (phone, email, id) => journal.savedOn(phone, email, id).length > 0,
      () => {},
    );
    await this.visitQueues(phone => this.requireDrained(phone));
    const oracle = new FinalOracle(journal, await this.readTruths());
    oracle.checkServer();
    const listedIds = new Set<string>();
    await this.visit(
      (phone, email, companyId) =>
        this.isShowing(phone, email, companyId) ||
        journal.savedOn(phone, email, companyId).length > 0,
      (phone, email) => {
        const { view } = phone;
        const isMember = this.stage.roles.get(view.companyId + email) !== null;
        oracle.checkView(`${phone.name} of ${email}`, view, isMember);
        for (const { operation } of view.rejected) listedIds.add(operation.id);
      },
    );
    oracle.checkPromise(listedIds);
    if (!plan.isTruthful || listedIds.size > 0) return;
    oracle.checkShelf(shelf);
    world.note('shelf checked');
  }

  /** With no tap at all, every queue of a signed-in user has to drain. */
  private async drainUnaided(): Promise<void> {
    const { world, journal } = this.stage;
    const { scheduler, phones } = world;
    for (const phone of phones) {
      const isDown = phone.life.isOver || phone.state.phase === 'unreadable';
      if (isDown) await scheduler.finish(phone.launch());
    }
    const isDrained = ({ state, disk }: Phone): boolean =>
      state.needsSignIn ||
      disk
        .queued()
        .every(p => p.rejection || journal.saved.get(p.operation.id)?.email !== state.user?.email);
    await scheduler.runUntil(() => phones.every(isDrained), 'the queues drain by themselves');
  }

  private requireDrained(phone: Phone): void {
    const { length } = phone.view.waiting;
    this.stage.journal.require(length === 0, `${phone.name} still has ${length} waiting`);
  }

  private async retryAll(phone: Phone): Promise<void> {
    const { scheduler } = this.stage.world;
    for (let left = phone.view.rejected.length; left > 0; left--) {
      await scheduler.finish(retry(new Sitting(this.stage, phone)));
    }
    await scheduler.finish(phone.device.workspace.syncNow());
  }

  private visitQueues(look: (phone: Phone) => unknown): Promise<void> {
    const { journal } = this.stage;
    return this.visit((phone, email, companyId) => {
      const ownIds = journal.savedOn(phone, email, companyId).map(({ operation }) => operation.id);
      return phone.disk.queued().some(({ operation }) => ownIds.includes(operation.id));
    }, look);
  }

  /** Opens the wanted companies of every user on every phone, and syncs each. */
  private async visit(
    isWanted: (phone: Phone, email: string, companyId: string) => boolean,
    look: (phone: Phone, email: string) => unknown,
  ): Promise<void> {
    const { world, companyIds } = this.stage;
    for (const phone of world.phones) {
      const emails = new Set([phone.state.user?.email ?? [], EMAILS].flat());
      for (const email of emails) {
        for (const companyId of companyIds.filter(id => isWanted(phone, email, id))) {
          const isOpen = await world.scheduler.finish(this.open(phone, email, companyId));
          if (isOpen) await look(phone, email);
        }
      }
    }
  }

  private isShowing({ state }: Phone, email: string, companyId: string): boolean {
    return state.user?.email === email && state.view?.companyId === companyId;
  }

  /** False if the picker does not offer the company. */
  private async open(phone: Phone, email: string, companyId: string): Promise<boolean> {
    const { device } = phone;
    if (phone.state.user?.email !== email || phone.state.needsSignIn) {
      this.stage.world.scheduler.skip(SIGN_IN_LIMIT_MS);
      await phone.signIn(email);
    }
    if (!phone.state.companies.some(({ id }) => id === companyId)) {
      await device.workspace.refreshCompanies().catch(() => {});
    }
    if (!this.isShowing(phone, email, companyId)) await device.workspace.openCompany(companyId);
    await device.workspace.syncNow();
    if (phone.state.needsSignIn) return this.open(phone, email, companyId);
    return this.isShowing(phone, email, companyId);
  }

  private async readTruths(): Promise<Truth[]> {
    const { office } = this.stage.world;
    const truths: Truth[] = [];
    for (const companyId of this.stage.companyIds) {
      const log = await office.log(companyId);
      truths.push({ companyId, log, ...(await office.records(companyId)) });
    }
    return truths;
  }
}
