import { answers, type Session } from '@mbi/domain';
import * as z from 'zod';

import {
  ACCOUNT_SHAPE,
  type AccountState,
  clockCorrected,
  type Profile,
  signedIn,
  signedOut,
} from './account/accountState';
import { Workspace, type WorkspaceSettings } from './account/workspace';
import { openChangeSocket } from './api/changeSocket';
import { ApiError, type HttpSettings, request } from './api/http';
import { serverAddressField } from './api/serverAddress';
import { SignedSession } from './api/session';
import type { CompanyActions } from './company/companyActions';
import { createDeviceStore, published, stateOf } from './deviceState';
import type { Ports } from './ports';
import { DurableStore } from './storage/durableStore';
import { TaskQueue } from './storage/taskQueue';
import { ServerClock, UNSET_CLOCK } from './time/serverClock';
import { systemClock } from './time/systemClock';

const startAnswer = z.union([answers.session, answers.challenge]);

/** A sign-in that is waiting for its code. */
export interface Challenge {
  challengeId: string;
  serverUrl: string;
}

/** One installation of the app: who is signed in, and the store that the screens read. */
export class Device {
  readonly store = createDeviceStore();

  private readonly ports: WorkspaceSettings['ports'];
  private readonly tasks = new TaskQueue();
  private account: DurableStore<AccountState> | null = null;
  private signedIn: Workspace | null = null;
  private serverClock: ServerClock;
  private isStorageAtRisk = false;

  constructor(ports: Ports) {
    this.ports = { clock: systemClock, openChangeSocket, ...ports };
    this.serverClock = new ServerClock(this.ports.clock, UNSET_CLOCK, async () => {});
  }

  /** The signed-in user's companies and profile. */
  get workspace(): Workspace {
    if (!this.signedIn) throw new Error('Nobody is signed in');
    return this.signedIn;
  }

  /** The open company's actions. */
  get company(): CompanyActions {
    const actions = this.workspace.current?.actions;
    if (!actions) throw new Error('No company is open');
    return actions;
  }

  readonly newId = (): string => this.ports.newId();

  /** Resolves when what is stored is on show. It does not wait for the network. */
  start(): Promise<void> {
    return this.tasks.run(async () => {
      if (this.account) return;
      try {
        const account = await DurableStore.open(this.ports.openStorage('account'), ACCOUNT_SHAPE);
        this.account = account;
        this.serverClock = new ServerClock(this.ports.clock, account.state, clock =>
          account.commit(clockCorrected(clock)),
        );
        const { profiles, signedInProfileId } = account.state;
        const profile = profiles.find(({ id }) => id === signedInProfileId);
        if (profile) await this.enter(account, profile);
        account.onCommit = () => this.publish();
        this.publish();
        this.askToKeepStorage();
      } catch (error) {
        await this.shutDown();
        const storageProblem = (error as Error).message;
        this.store.dispatch(published({ phase: 'unreadable', storageProblem }));
      }
    });
  }

  /** Resolves when nothing more will be written. */
  stop(): Promise<void> {
    return this.tasks.run(async () => {
      this.store.dispatch(published({}));
      await this.shutDown();
    });
  }

  /** Returns the challenge to answer with `verifyCode`, or null if the server needs no code. */
  async signIn(email: string, serverAddress?: string): Promise<Challenge | null> {
    const known = this.ports.defaultServerUrl ?? this.account?.state.lastServerUrl;
    const { data: serverUrl, error } = serverAddressField.safeParse(serverAddress ?? known);
    if (error) throw new ApiError('refused', error.issues[0]?.message ?? '', 'server_address');
    const call = { method: 'POST', path: '/auth/start', answer: startAnswer } as const;
    const answer = await request(this.http(serverUrl), { ...call, body: { email } });
    if ('challengeId' in answer) return { ...answer, serverUrl };
    await this.tasks.run(() => this.adoptSession(serverUrl, answer));
    return null;
  }

  async verifyCode({ challengeId, serverUrl }: Challenge, code: string): Promise<void> {
    const call = { method: 'POST', path: '/auth/verify', answer: answers.session } as const;
    const session = await request(this.http(serverUrl), { ...call, body: { challengeId, code } });
    await this.tasks.run(() => this.adoptSession(serverUrl, session));
  }

  /** Syncs first. What is still unsent stays on the device for this user's next sign-in. */
  signOut(): Promise<void> {
    return this.tasks.run(async () => {
      await this.signedIn?.syncNow();
      await this.leave();
    });
  }

  private async adoptSession(serverUrl: string, session: Session): Promise<void> {
    const { account } = this;
    const { user } = session;
    if (!account) throw new Error('The device has not started');
    const isSamePerson = (profile: Profile): boolean =>
      profile.serverUrl === serverUrl && profile.user.email === user.email;
    if (this.signedIn && !isSamePerson(this.signedIn.profile)) await this.leave();

    const blank = { companies: [], storedCompanyIds: [], openCompanyId: null, unsentCount: 0 };
    const known = account.state.profiles.find(isSamePerson) ?? { id: this.newId(), ...blank };
    const profile = { ...known, serverUrl, user };
    await account.commit(signedIn(profile));
    if (this.signedIn) {
      await this.signedIn.session.adopt(session);
      this.signedIn.syncNow();
    } else await this.enter(account, profile, session);
    // The picker asks again, and shows the failure.
    await this.workspace.refreshCompanies().catch(() => {});
    this.publish();
  }

  private async enter(
    account: DurableStore<AccountState>,
    profile: Profile,
    fresh?: Session,
  ): Promise<void> {
    const { ports, newId, serverClock } = this;
    const session = new SignedSession(this.http(profile.serverUrl), ports.secrets, profile.id);
    await (fresh ? session.adopt(fresh) : session.load());
    const onChange = (): void => {
      if (this.signedIn === workspace) this.publish();
    };
    const workspace = new Workspace({
      ports,
      account,
      session,
      profile,
      newId,
      serverClock,
      onChange,
    });
    session.onChange = onChange;
    await workspace.resume().catch(async (error: unknown) => {
      await workspace.close();
      throw error;
    });
    this.signedIn = workspace;
  }

  private async leave(): Promise<void> {
    const workspace = this.signedIn;
    if (!workspace) return;
    this.signedIn = null;
    this.publish();
    // What is stored must not wait for the server, or closing the app would undo the sign-out.
    const leaving = workspace.leave().then(profile => this.account?.commit(signedOut(profile)));
    await Promise.all([leaving, workspace.session.end()]);
  }

  private async shutDown(): Promise<void> {
    const { signedIn: workspace, account } = this;
    this.signedIn = null;
    this.account = null;
    await workspace?.close();
    await account?.close();
  }

  private http(serverUrl: string): HttpSettings {
    const { ports, serverClock } = this;
    return {
      serverUrl,
      clock: { ...ports.clock, now: serverClock.localMs },
      adapter: ports.httpAdapter,
      onServerTime: reading => serverClock.correct(reading),
    };
  }

  /** A browser may first ask the user, so nothing waits for the answer. */
  private async askToKeepStorage(): Promise<void> {
    if (!this.ports.keepStorage) return;
    this.isStorageAtRisk = !(await this.ports.keepStorage().catch(() => false));
    this.publish();
  }

  private publish(): void {
    const { account, signedIn: workspace, isStorageAtRisk } = this;
    if (!account) return;
    this.store.dispatch(published({ ...stateOf(account.state, workspace), isStorageAtRisk }));
  }
}

export const createDevice = (ports: Ports): Device => new Device(ports);
