import { answers, type User } from '@mbi/domain';

import { CompanyApi } from '../api/companyApi';
import type { SignedSession } from '../api/session';
import type { ActionSources } from '../company/companyActions';
import type { Cancel, NoticeLine, Ports } from '../ports';
import type { DurableStore } from '../storage/durableStore';
import { Serial } from '../storage/serial';
import { type AccountState, type KnownCompany, type Profile, withProfile } from './accountState';
import { type OpenCompany, ReplicaShelf } from './replicaShelf';

export interface WorkspaceSettings extends ActionSources {
  ports: Ports & Required<Pick<Ports, 'clock' | 'openNoticeLine'>>;
  account: DurableStore<AccountState>;
  session: SignedSession;
  profile: Profile;
  onChange(): void;
}

/** The signed-in user's companies: the open one, and any other whose queue is still draining. */
export class Workspace {
  readonly session: SignedSession;
  readonly shelf: ReplicaShelf;

  private readonly turns = new Serial();
  private readonly refreshes = new Serial();
  private readonly line: NoticeLine;
  private readonly stopWatching: Cancel[];
  private isClosed = false;

  constructor(private readonly settings: WorkspaceSettings) {
    const { ports, session, profile } = settings;
    this.session = session;
    this.shelf = new ReplicaShelf({
      ...settings,
      clock: ports.clock,
      storageOf: companyId => ports.openStorage(`${profile.id}-${companyId}`),
      apiOf: companyId => new CompanyApi(session, companyId),
      userId: () => this.profile.user.id,
      onRoundEnd: () => this.afterRound(),
    });
    this.line = ports.openNoticeLine(profile.serverUrl, {
      token: () => session.token,
      onChange: ({ companyId }) => this.shelf.open.get(companyId)?.replica.loop.nudge(),
      onLineChange: isUp => this.current?.replica.loop[isUp ? 'run' : 'nudge'](),
    });
    this.stopWatching = [
      ports.watchForeground(() => this.shelf.replicas.forEach(({ loop }) => loop.run())),
      ports.watchConnection(profile.serverUrl, isOnline => {
        for (const { loop } of this.shelf.replicas) {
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
    return this.shelf.open.get(this.profile.openCompanyId ?? '');
  }

  /** Loads the open company and each one with a queue. It does not wait for the network. */
  resume(): Promise<void> {
    return this.turns.run(async () => {
      const { companies, storedCompanyIds, openCompanyId } = this.profile;
      for (const company of companies.filter(({ id }) => storedCompanyIds.includes(id))) {
        if (company.id === openCompanyId || (await this.shelf.hasQueue(company.id))) {
          await this.shelf.load(company);
        }
      }
      this.syncNow();
    });
  }

  /** Resolves when every queue has drained or failed to. */
  async syncNow(): Promise<void> {
    await Promise.all(this.shelf.replicas.map(({ loop }) => loop.restart()));
  }

  /** Shows that company, or with null the picker. Works offline. */
  openCompany(companyId: string | null): Promise<void> {
    return this.turns.run(async () => {
      if (this.isClosed) return;
      const company = this.profile.companies.find(({ id }) => id === companyId);
      if (company) await this.shelf.load(company);
      await this.editProfile(({ storedCompanyIds }) => ({
        openCompanyId: company?.id ?? null,
        storedCompanyIds: [...new Set([...storedCompanyIds, ...(company ? [company.id] : [])])],
      }));
      this.current?.replica.loop.run();
      await this.unloadIdle();
    });
  }

  async refreshCompanies(): Promise<void> {
    const call = { method: 'GET', path: '/companies', answer: answers.companies } as const;
    // One refresh at a time, so that an older list never replaces a newer one.
    await this.refreshes.run(async () => {
      const { companies } = await this.session.call(call);
      await this.turns.run(() => this.adoptCompanies(companies));
    });
  }

  /** Creates the company and opens it. Pass the same id again to retry without making two. */
  async createCompany(body: { id: string; name: string; timeZone?: string }): Promise<void> {
    await this.session.call({ method: 'POST', path: '/companies', body, answer: answers.company });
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

  async deleteCompany(companyId: string): Promise<void> {
    await new CompanyApi(this.session, companyId).delete();
    await this.openCompany(null);
    await this.refreshCompanies();
  }

  async editUser(body: Partial<Pick<User, 'name' | 'phone'>>): Promise<void> {
    const call = { method: 'PATCH', path: '/me', body, answer: answers.user } as const;
    const { user } = await this.session.call(call);
    await this.editProfile(() => ({ user }));
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.line.close();
    this.stopWatching.forEach(stop => stop());
    return this.turns.run(async () => {
      for (const companyId of [...this.shelf.open.keys()]) await this.shelf.unload(companyId);
    });
  }

  /** Closes, and erases each company that has no unsent work. Returns what is left. */
  async leave(): Promise<Profile> {
    const { replicas } = this.shelf;
    await this.close();
    const unsentCount = replicas.flatMap(({ view }) => [...view.waiting, ...view.rejected]).length;
    const storedCompanyIds: string[] = [];
    for (const companyId of this.profile.storedCompanyIds) {
      if (!(await this.shelf.eraseUnlessBusy(companyId))) storedCompanyIds.push(companyId);
    }
    return { ...this.profile, storedCompanyIds, unsentCount };
  }

  private async adoptCompanies(listed: readonly KnownCompany[]): Promise<void> {
    if (this.isClosed) return;
    const { companies, storedCompanyIds, openCompanyId } = this.profile;
    const isActive = (id: string): boolean =>
      listed.some(c => c.id === id && c.status === 'active');
    const erasedIds: string[] = [];
    for (const id of storedCompanyIds) {
      const isInUse = isActive(id) || id === openCompanyId || this.shelf.open.has(id);
      if (!isInUse && (await this.shelf.eraseUnlessBusy(id))) erasedIds.push(id);
    }
    const keptIds = storedCompanyIds.filter(id => !erasedIds.includes(id));
    const removed = companies
      .filter(({ id }) => keptIds.includes(id) && !listed.some(company => company.id === id))
      .map((company): KnownCompany => ({ ...company, status: 'removed' }));
    await this.editProfile(() => ({
      companies: [...listed, ...removed],
      storedCompanyIds: keptIds,
    }));
  }

  private afterRound(): void {
    const replica = this.current?.replica;
    const isInStep = replica?.loop.status.connection === 'online' && !replica.view.isRemoved;
    if (isInStep && this.session.token && !this.isClosed) this.line.follow(replica.view.companyId);
    this.settings.onChange();
    if (this.shelf.open.size > (replica ? 1 : 0)) this.turns.run(() => this.unloadIdle());
  }

  private async unloadIdle(): Promise<void> {
    for (const companyId of [...this.shelf.open.keys()]) {
      if (companyId !== this.profile.openCompanyId) await this.shelf.unloadUnlessQueued(companyId);
    }
  }

  private editProfile(change: (profile: Profile) => Partial<Profile>): Promise<void> {
    return this.settings.account.commit(state =>
      this.isClosed ? state : withProfile(state, { ...this.profile, ...change(this.profile) }),
    );
  }
}
