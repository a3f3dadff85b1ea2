import { answers, type User } from '@mbi/domain';

import { CompanyApi } from '../api/companyApi';
import type { SignedSession } from '../api/session';
import type { ActionSources } from '../company/outbox';
import type { Cancel, ChangeSocket, Ports } from '../ports';
import type { DurableStore } from '../storage/durableStore';
import { TaskQueue } from '../storage/taskQueue';
import { type AccountState, type KnownCompany, type Profile, profileEdited } from './accountState';
import { type OpenCompany, Replicas } from './replicas';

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
  private isClosed = false;

  constructor(private readonly settings: WorkspaceSettings) {
    const { ports, session, profile } = settings;
    this.session = session;
    this.replicas = new Replicas({
      ...settings,
      clock: ports.clock,
      storageOf: companyId => ports.openStorage(`${profile.id}-${companyId}`),
      apiOf: companyId => new CompanyApi(session, companyId),
      userId: () => this.profile.user.id,
      onRoundEnd: () => this.afterRound(),
    });
    this.socket = ports.openChangeSocket(profile.serverUrl, {
      token: () => session.token,
      onChange: ({ companyId }) => this.replicas.open.get(companyId)?.replica.loop.nudge(),
      onConnectionChange: isUp => this.current?.replica.loop[isUp ? 'run' : 'nudge'](),
    });
    this.stopWatching = [
      ports.watchForeground(() => this.replicas.all.forEach(({ loop }) => loop.run())),
      ports.watchConnection(profile.serverUrl, isOnline => {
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
        if (company.id === openCompanyId || (await this.replicas.hasQueue(company.id))) {
          await this.replicas.load(company);
        }
      }
      this.syncNow();
    });
  }

  /** Resolves when every queue has drained or failed to. */
  async syncNow(): Promise<void> {
    await Promise.all(this.replicas.all.map(({ loop }) => loop.restart()));
  }

  /** Shows that company, or with null the picker. Works offline. */
  openCompany(companyId: string | null): Promise<void> {
    return this.tasks.run(async () => {
      if (this.isClosed) return;
      const company = this.profile.companies.find(({ id }) => id === companyId);
      if (company) await this.replicas.load(company);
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
      await this.tasks.run(() => this.adoptCompanies(companies));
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
    this.socket.close();
    this.stopWatching.forEach(stop => stop());
    return this.tasks.run(async () => {
      for (const companyId of [...this.replicas.open.keys()]) await this.replicas.unload(companyId);
    });
  }

  /** Closes, and erases each company that has no unsent work. Returns what is left. */
  async leave(): Promise<Profile> {
    const replicas = this.replicas.all;
    await this.close();
    const unsentCount = replicas.flatMap(({ view }) => [...view.waiting, ...view.rejected]).length;
    const storedCompanyIds: string[] = [];
    for (const companyId of this.profile.storedCompanyIds) {
      if (!(await this.replicas.eraseUnlessBusy(companyId))) storedCompanyIds.push(companyId);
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
      const isInUse = isActive(id) || id === openCompanyId || this.replicas.open.has(id);
      if (!isInUse && (await this.replicas.eraseUnlessBusy(id))) erasedIds.push(id);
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
    if (isInStep && this.session.token && !this.isClosed)
      this.socket.follow(replica.view.companyId);
    this.settings.onChange();
    if (this.replicas.open.size > (replica ? 1 : 0)) this.tasks.run(() => this.unloadIdle());
  }

  private async unloadIdle(): Promise<void> {
    for (const companyId of [...this.replicas.open.keys()]) {
      if (companyId !== this.profile.openCompanyId)
        await this.replicas.unloadUnlessQueued(companyId);
    }
  }

  private editProfile(change: (profile: Profile) => Partial<Profile>): Promise<void> {
    return this.settings.account.commit(() =>
      this.isClosed ? null : profileEdited({ ...this.profile, ...change(this.profile) }),
    );
  }
}
