import { isStockOperation, type Outcome } from '@mbi/domain';
import { type MovementEntry, type PendingOp, undoOf } from '@mbi/sync';

import { LONGEST_HANG_MS } from '../world/link';
import { SIGN_IN_LIMIT_MS } from '../world/office';
import type { Phone } from '../world/phone';
import { ownEntries } from './arithmetic';
import { FinalOracle, type ServerState } from './finalOracle';
import { retryAll } from './rejectionActions';
import { EMAILS, type Run } from './run';
import { Screen } from './screen';
import { bookOf, checkShelf } from './shelfOracle';
import { countOf } from './stockActions';
import { saveTally } from './tallyActions';

/** Opening a tally, two questions of its review, and Save. */
const STEPS_TO_SAVE = 4;
const MOST_ROUNDS = 20;

/** Brings a run to rest once its faults have stopped, and checks it. */
export class Ending {
  constructor(private readonly run: Run) {}

  async play(): Promise<void> {
    const { run } = this;
    const { world, journal } = run;
    await this.drainUnaided();
    await world.scheduler.runFor(LONGEST_HANG_MS);
    if (world.random.chance(0.7)) await this.readmitEveryone();
    await this.tidyUp();

    const states = await this.readServer();
    const oracle = new FinalOracle(journal, states);
    oracle.checkServer();
    const listedIds = new Set<string>();
    await this.visitAll(async (phone, email) => {
      const { view } = phone;
      journal.require(view.waiting.length === 0, `${phone.name} still has changes waiting`);
      oracle.checkView(
        `${phone.name} of ${email}`,
        view,
        run.roles.get(view.companyId + email) !== null,
      );
      for (const { operation } of view.rejected) listedIds.add(operation.id);
      for (const { id } of view.tallies.flatMap(tally => tally.lines)) listedIds.add(id);
      await this.requireUnfit(email, view.rejected);
    });
    oracle.checkPromise(listedIds);
    await this.countAgain(checkShelf(run, states), states);
  }

  private async readmitEveryone(): Promise<void> {
    const { world, roles, companyIds } = this.run;
    for (const companyId of companyIds) {
      for (const email of EMAILS.filter(each =>
        ['viewer', null].includes(roles.get(companyId + each)!),
      )) {
        roles.set(companyId + email, 'manager');
        await world.office.setRole(companyId, email, 'manager');
      }
    }
  }

  /** Saves tallies, retries what fits and reverses typos, until that changes nothing more. */
  private async tidyUp(): Promise<void> {
    const { world, journal, plan } = this.run;
    const { scheduler } = world;
    for (let round = 0; round < MOST_ROUNDS; round++) {
      await this.reverseTypos();
      const before = journal.outcomes.size;
      await this.visitAll(async phone => {
        const hasWork = phone.view.tallies.length > 0 || phone.view.rejected.length > 0;
        if (!hasWork || !phone.view.isLoaded) return;
        for (let steps = phone.view.tallies.length * STEPS_TO_SAVE; steps > 0; steps--) {
          await scheduler.finish(saveTally(new Screen(this.run, phone)));
        }
        await scheduler.finish(retryAll(new Screen(this.run, phone)));
        await scheduler.finish(phone.device.workspace.syncNow());
      });
      if (journal.outcomes.size === before) return;
    }
    // The log lacks the times that the server gave to lines from its future, so a device can only guess.
    const isGuessing = plan.faults.has('server clock jump');
    if (isGuessing) world.note('said to fit, and rejected again');
    journal.require(isGuessing, 'a change that is said to fit is rejected again and again');
  }

  private async reverseTypos(): Promise<void> {
    const { world, shelf, companyIds } = this.run;
    for (const companyId of companyIds) {
      const entries = ownEntries(await world.office.log(companyId)) as MovementEntry[];
      const undos = entries
        .filter(({ entityId }) => shelf.isTypo(entityId))
        .filter(({ entityId }) => !entries.some(({ after }) => after.undoes === entityId))
        .map(entry => undoOf(entry, ''));
      await world.office.send(companyId, undos);
    }
  }

  /** What a device still lists as not fitting, the server must refuse too. */
  private async requireUnfit(email: string, rejected: readonly PendingOp[]): Promise<void> {
    const { world, journal } = this.run;
    for (const { operation, rejection } of rejected.filter(each =>
      isStockOperation(each.operation),
    )) {
      world.note(`left rejected: ${rejection?.code}`);
      // Marked as resent, so that its rejection leaves no trace.
      const probe = { ...operation, id: world.random.id(), resent: true };
      const request = { method: 'POST', url: '/ops', body: JSON.stringify(probe) } as const;
      const { status }: Outcome = JSON.parse((await world.office.request(email, request)).body);
      journal.require(status === 'rejected', `${operation.id} fits, but its device says otherwise`);
    }
  }

  /** Once the levels that rightly differ have been counted, the whole book equals the shelf. */
  private async countAgain(levelIds: string[], states: readonly ServerState[]): Promise<void> {
    const { world, journal, shelf } = this.run;
    if (journal.violations.length > 0) return;
    const countedIds: string[] = [];
    for (const { companyId, items, zones } of states) {
      const levels = items
        .flatMap(item => zones.map(zone => ({ itemId: item.id, zoneId: zone.id })))
        .filter(({ itemId, zoneId }) => levelIds.includes(itemId + zoneId));
      const counts = levels.map(level =>
        countOf(level, shelf.holds(level.itemId + level.zoneId), 0),
      );
      (await world.office.send(companyId, counts)).forEach((outcome, index) => {
        const { itemId, zoneId } = levels[index]!;
        if (outcome.status === 'applied') countedIds.push(itemId + zoneId);
        else journal.require(['archived', 'not_found'].includes(outcome.code), outcome.reason);
      });
    }
    const book = bookOf(await this.readServer());
    for (const levelId of countedIds) {
      journal.require(
        book.get(levelId) === shelf.holds(levelId),
        `a count did not mend ${levelId}`,
      );
    }
  }

  /** With no tap at all, every queue of a signed-in user has to drain. */
  private async drainUnaided(): Promise<void> {
    const { world, journal } = this.run;
    const { scheduler, phones } = world;
    for (const phone of phones) {
      const isDown = phone.app.isOver || phone.state.phase === 'unreadable';
      if (isDown) await scheduler.finish(phone.launch());
    }
    const isDrained = ({ state, disk }: Phone): boolean =>
      state.needsSignIn ||
      disk
        .queued()
        .every(p => p.rejection || journal.saved.get(p.operation.id)?.email !== state.user?.email);
    await scheduler.runUntil(() => phones.every(isDrained), 'the queues drain by themselves');
  }

  /** On every phone, opens and syncs the company on show and each that a user has worked in. */
  private async visitAll(look: (phone: Phone, email: string) => unknown): Promise<void> {
    const { world, journal, companyIds } = this.run;
    for (const phone of world.phones) {
      const isWanted = (email: string, companyId: string): boolean =>
        this.isShowing(phone, email, companyId) ||
        journal.savedOn(phone, email, companyId).length > 0 ||
        phone.disk.tallyLinesOf(email, companyId).length > 0;
      const emails = new Set([phone.state.user?.email ?? [], EMAILS].flat());
      for (const email of emails) {
        for (const companyId of companyIds.filter(id => isWanted(email, id))) {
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
      this.run.world.scheduler.skip(SIGN_IN_LIMIT_MS);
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

  private async readServer(): Promise<ServerState[]> {
    const { office } = this.run.world;
    const states: ServerState[] = [];
    for (const companyId of this.run.companyIds) {
      const log = await office.log(companyId);
      states.push({ companyId, log, ...(await office.records(companyId)) });
    }
    return states;
  }
}
