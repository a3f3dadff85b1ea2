import type { ChangeSocket, SignedSession } from '@mbi/client';
import { answers, type User } from '@mbi/domain';

import { CompanyApi } from '../api/companyApi';
import type { ActionSources } from '../company/outbox';
import type { Cancel, Ports } from '../ports';
import type { DurableStore } from '../storage/durableStore';
import { TaskQueue } from '../storage/taskQueue';
import type { CompanyView } from '../view/companyView';
import { type AccountState, type KnownCompany, type Profile, profileEdited } from './accountState';
import { ClosedCompanies } from './closedCompanies';
import { type OpenCompany, type Outline, Replicas } from './replicas';

const isSpent = ({ hasUnseenWork }: Outline): boolean => !hasUnseenWork;

export interface WorkspaceSettings extends ActionSources {
  ports: Ports & Required<Pick<Ports, 'clock' | 'openChangeSocket'>>;
  account: DurableStore<AccountState>;
  session: SignedSession;
  profile: Profile;
  onChange(): void;
}

/** The signed-in user's companies: the open one, and any other whose queue is still draining. */
export class Workspace {
  readonly session: SignedSession;
  readonly replicas: Replicas;

  private readonly tasks = new TaskQueue();
  private readonly refreshes = new TaskQueue();
  private readonly socket: ChangeSocket;
  private readonly stopWatching: Cancel[];
  private readonly checker: ClosedCompanies;
  private isClosed = false;

  constructor(private readonly settings: WorkspaceSettings) {
    const { ports, session, profile, serverClock } = settings;
    this.session = session;
    this.replicas = new Replicas({
      ...settings,
      clock: ports.clock,
      storageOf: companyId => ports.openStorage(`${profile.id}-${companyId}`),
      apiOf: companyId => new CompanyApi(session, companyId),
      userId: () => this.profile.user.id,
      onRoundEnd: () => this.afterRound(),
    });
    this.checker = new ClosedCompanies(this.replicas, session, serverClock, company =>
      this.loadToSync(company),
    );
    this.socket = ports.openChangeSocket(profile.serverUrl, {
      token: () => session.token,
      onChange: ({ companyId }) => this.replicas.open.get(companyId)?.replica.loop.nudge(),
      onConnectionChange: isUp => {
        if (!isUp) serverClock.breakContact();
        this.current?.replica.loop[isUp ? 'run' : 'nudge']();
      },
    });
    this.stopWatching = [
      ports.watchForeground(() => this.replicas.all.forEach(({ loop }) => loop.run())),
      ports.watchConnection(profile.serverUrl, isOnline => {
        serverClock.breakContact();
        for (const { loop } of this.replicas.all) {
          if (!isOnline) loop.markOffline();
          loop.restart();
        }
        settings.onChange();
      }),
    ];
  }

  get profile(): Profile {
    const { account, profile } = this.settings;
    return account.state.profiles.find(({ id }) => id === profile.id) ?? profile;
  }

  get current(): OpenCompany | undefined {
    return this.replicas.open.get(this.profile.openCompanyId ?? '');
  }

  /** Loads the open company and each one with a queue. It does not wait for the network. */
  resume(): Promise<void> {
    return this.tasks.run(async () => {
      const { companies, storedCompanyIds, openCompanyId } = this.profile;
      for (const company of companies.filter(({ id }) => storedCompanyIds.includes(id))) {
        if (company.id === openCompanyId || (await this.replicas.outline(company.id)).hasQueue) {
          await this.replicas.load(company);
        }
      }
      this.syncNow();
    });
  }

  /** Resolves when every queue has drained or failed to. */
  async syncNow(): Promise<void> {
    this.settings.serverClock.breakContact();
    const rounds = this.replicas.all.map(({ loop }) => loop.restart());
    await Promise.all([...rounds, this.checker.checkAll(this.profile)]);
  }

  /** Shows that company, or with null the picker. Works offline. */
  openCompany(companyId: string | null): Promise<void> {
    return this.tasks.run(async () => {
      if (this.isClosed) return;
      const company = this.profile.companies.find(({ id }) => id === companyId);
      const left = this.current?.replica.view;
      if (company) await this.replicas.load(company);
      await this.editProfile(({ storedCompanyIds }) => ({
        openCompanyId: company?.id ?? null,
        storedCompanyIds: [...new Set([...storedCompanyIds, ...(company ? [company.id] : [])])],
      }));
      this.current?.replica.loop.run();
      // The user has now seen the removal.
      if (left?.isRemoved && left.companyId !== companyId)
        await this.forget(left.companyId, isSpent);
      await this.unloadIdle();
    });
  }

  /** The user has read of a closed company's removal. It stays listed while it has unsent work. */
  dismissRemoval(companyId: string): Promise<void> {
    return this.tasks.run(() => this.forget(companyId, isSpent));
  }

  /** Erases this device's copy, with all its unsent work. Ask the user first. */
  async eraseCompany(companyId: string): Promise<void> {
    if (companyId === this.profile.openCompanyId) await this.openCompany(null);
    await this.tasks.run(() => this.forget(companyId, () => true));
  }

  async refreshCompanies(): Promise<void> {
    const call = { method: 'GET', path: '/companies', answer: answers.companies } as const;
    // One refresh at a time, so that an older list never replaces a newer one.
    await this.refreshes.run(async () => {
      const { companies } = await this.session.call(call);
      const missing = await this.checker.explainMissing(this.profile, companies);
      const isKnown = (profile: Profile, { id }: KnownCompany): boolean =>
        profile.companies.some(company => company.id === id);
      const { companies: before, storedCompanyIds } = this.profile;
      await this.editProfile(profile => ({
        companies: [...companies, ...missing.filter(company => isKnown(profile, company))],
      }));
      // The stored copy must follow, or opening it offline would bring its old name back.
      for (const company of companies.filter(({ id }) => storedCompanyIds.includes(id))) {
        const isRenamed = before.some(({ id, name }) => id === company.id && name !== company.name);
        if (isRenamed) await this.loadToSync(company);
      }
      await this.checker.checkAll(this.profile);
    });
  }

  /** Creates the company and opens it. Pass the same id again to retry without making two. */
  async createCompany(body: { id: string; name: string; timeZone?: string }): Promise<void> {
    const call = { method: 'POST', path: '/companies', body, answer: answers.company } as const;
    const { company } = await this.session.call(call);
    // An earlier attempt, whose answer was lost, made it under the name that it had then.
    if (company.name !== body.name) await new CompanyApi(this.session, body.id).rename(body.name);
    await this.refreshCompanies();
    await this.openCompany(body.id);
  }

  async acceptInvitation(companyId: string): Promise<void> {
    await new CompanyApi(this.session, companyId).join();
    await this.refreshCompanies();
    await this.openCompany(companyId);
  }

  async declineInvitation(companyId: string): Promise<void> {
    await new CompanyApi(this.session, companyId).decline();
    await this.refreshCompanies();
  }

  /** Whatever waits is sent first, since afterwards it would be rejected. */
  async leaveCompany(companyId: string): Promise<void> {
    const replica = this.replicas.open.get(companyId)?.replica;
    await replica?.loop.restart();
    if (replica?.view.waiting.length) {
      throw new Error('Some changes have not been sent yet. Leave once they have synced.');
    }
    await new CompanyApi(this.session, companyId).leave();
    await this.partFrom(companyId);
  }

  async deleteCompany(companyId: string): Promise<void> {
    await new CompanyApi(this.session, companyId).delete();
    await this.partFrom(companyId);
  }

  async editUser(changes: Partial<Pick<User, 'name' | 'phone'>>): Promise<void> {
    const user = await this.session.editUser(changes);
    await this.editProfile(() => ({ user }));
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.socket.close();
    this.stopWatching.forEach(stop => stop());
    return this.tasks.run(async () => {
      for (const companyId of [...this.replicas.open.keys()]) await this.replicas.unload(companyId);
    });
  }

  /**
   * Closes, and erases each company that holds nothing of the user's that may be its only copy.
   * Returns what is left.
   */
  async leave(): Promise<Profile> {
    const replicas = this.replicas.all;
    const checkedIds = this.profile.storedCompanyIds.filter(id => {
      const replica = this.replicas.open.get(id)?.replica;
      return replica ? replica.syncer.isChecked : this.checker.isChecked(id);
    });
    await this.close();
    const unsentCount = replicas.flatMap(({ view }) => [...view.waiting, ...view.rejected]).length;
    const storedCompanyIds: string[] = [];
    for (const id of this.profile.storedCompanyIds) {
      // Out of contact, the server may be about to come back from a backup.
      const isErased = await this.replicas.erase(
        id,
        ({ hasUnseenWork, hasHistory, membership }) =>
          !hasUnseenWork &&
          (membership === 'active'
            ? !hasHistory || checkedIds.includes(id)
            : membership === 'removed'),
      );
      if (!isErased) storedCompanyIds.push(id);
    }
    return { ...this.profile, storedCompanyIds, unsentCount };
  }

  /** The user chose to, so there is no removal to tell them of. Unsent work stays listed. */
  private async partFrom(companyId: string): Promise<void> {
    await this.openCompany(null);
    await this.dismissRemoval(companyId);
    await this.refreshCompanies();
  }

  private loadToSync(company: KnownCompany): Promise<void> {
    return this.tasks.run(() => (this.isClosed ? undefined : this.replicas.loadToSync(company)));
  }

  /** Keeps what a pull has shown in the list, for when the company is not loaded. */
  private listAsPulled({ companyId, isLoaded, name, role, membership }: CompanyView): void {
    const listed = this.profile.companies.find(({ id }) => id === companyId);
    // Someone who was removed may have been invited again, which only the list knows.
    if (!listed || listed.status === 'invited') return;
    const status = membership === 'active' || membership === 'removed' ? membership : listed.status;
    const pulled = { ...listed, status, ...(isLoaded && { name, role }) };
    if (JSON.stringify(pulled) === JSON.stringify(listed)) return;
    this.editProfile(({ companies }) => ({
      companies: companies.map(each => (each.id === companyId ? pulled : each)),
    })).catch(() => {}); // The next round tries again.
  }

  private async forget(companyId: string, mayGo: (outline: Outline) => boolean): Promise<void> {
    if (!(await this.replicas.erase(companyId, mayGo))) return;
    await this.editProfile(({ companies, storedCompanyIds }) => ({
      companies: companies.filter(({ id }) => id !== companyId),
      storedCompanyIds: storedCompanyIds.filter(id => id !== companyId),
    }));
  }

  private afterRound(): void {
    const replica = this.current?.replica;
    const isInStep =
      replica?.loop.status.connection === 'online' && replica.view.membership === 'active';
    if (isInStep && this.session.token && !this.isClosed)
      this.socket.follow(replica.view.companyId);
    if (isInStep && !this.isClosed) this.checker.checkAll(this.profile);
    for (const { loop, view } of this.replicas.all) {
      if (loop.status.connection === 'online') this.listAsPulled(view);
    }
    this.settings.onChange();
    if (this.replicas.open.size > (replica ? 1 : 0)) this.tasks.run(() => this.unloadIdle());
  }

  private async unloadIdle(): Promise<void> {
    for (const companyId of [...this.replicas.open.keys()]) {
      if (companyId !== this.profile.openCompanyId) await this.replicas.unloadIfIdle(companyId);
    }
  }

  private editProfile(change: (profile: Profile) => Partial<Profile>): Promise<void> {
    return this.settings.account.commit(() =>
      this.isClosed ? null : profileEdited({ ...this.profile, ...change(this.profile) }),
    );
  }
}
