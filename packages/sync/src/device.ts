import {
  ApiError,
  Auth,
  type Challenge,
  type HttpSettings,
  isSamePerson,
  openChangeSocket,
} from '@mbi/client';

import {
  ACCOUNT_SHAPE,
  type AccountState,
  clockCorrected,
  type Profile,
  signedIn,
  signedOut,
} from './account/accountState';
import { Workspace, type WorkspaceSettings } from './account/workspace';
import { serverAddressField } from './api/serverAddress';
import type { CompanyActions } from './company/companyActions';
import { createDeviceStore, published, stateOf } from './deviceState';
import type { Cancel, Ports } from './ports';
import { DurableStore } from './storage/durableStore';
import { TaskQueue } from './storage/taskQueue';
import { ServerClock, UNSET_CLOCK } from './time/serverClock';
import { systemClock } from './time/systemClock';

/** How long a sign-out goes on sending what is waiting. The screens do not wait for it. */
const LAST_SYNC_MS = 3_000;

/** One installation of the app: who is signed in, and the store that the screens read. */
export class Device {
  readonly store = createDeviceStore();

  private readonly ports: WorkspaceSettings['ports'];
  private readonly tasks = new TaskQueue();
  private readonly auth: Auth;
  private account: DurableStore<AccountState> | null = null;
  private signedIn: Workspace | null = null;
  private serverClock: ServerClock;
  private isStorageAtRisk = false;
  /** The one on show, which stays until its user is in. */
  private challenge: Challenge | null = null;
  private stopWatchingSecrets?: Cancel;

  constructor(ports: Ports) {
    this.ports = { clock: systemClock, openChangeSocket, ...ports };
    this.serverClock = new ServerClock(this.ports.clock, UNSET_CLOCK, async () => {});
    this.auth = new Auth({
      secrets: ports.secrets,
      http: serverUrl => this.http(serverUrl),
      upgrade: async ({ owner, ...tokens }) => {
        const profile = this.storedProfile();
        return profile?.id === owner
          ? { person: { serverUrl: profile.serverUrl, user: profile.user }, tokens }
          : {};
      },
    });
    this.auth.subscribe(() => this.signedIn && this.publish());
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
        await this.auth.load();
        const profile = this.storedProfile();
        if (profile) await this.enter(account, profile);
        this.challenge = this.auth.state.challenge;
        this.stopWatchingSecrets = this.ports.secrets.watch?.(() => this.followOtherPage());
        // Only another page can have signed someone in meanwhile. A failed write is made next time.
        await (this.ports.secrets.watch ? this.followSignIn() : this.followSignOut()).catch(
          () => {},
        );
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
    const challenge = await this.auth.start(email, this.serverUrlOf(serverAddress));
    if (challenge) this.showChallenge();
    else await this.finishSignIn();
    return challenge;
  }

  async verifyCode(challenge: Challenge, code: string): Promise<void> {
    await this.auth.verify(challenge, code);
    await this.finishSignIn();
  }

  async dropChallenge(): Promise<void> {
    await this.auth.dropChallenge();
    this.showChallenge();
  }

  /** It holds at once. What a last sync leaves unsent stays for this user's next sign-in. */
  async signOut(): Promise<void> {
    const { signedIn: workspace, ports } = this;
    this.challenge = null;
    const lastSync = (): Promise<void> =>
      new Promise(resolve => {
        const cancel = ports.clock.after(LAST_SYNC_MS, resolve);
        workspace?.syncNow().then(cancel).then(resolve);
      });
    await workspace?.session.signOut(lastSync);
    await this.tasks.run(() => this.followSignOut());
  }

  /** The browser's own address is not checked, nor one where this device has work to deliver. */
  private serverUrlOf(typed?: string): string {
    const { profiles = [], lastServerUrl } = this.account?.state ?? {};
    const { defaultServerUrl } = this.ports;
    const address = typed?.trim() ?? defaultServerUrl ?? lastServerUrl ?? '';
    if (address === defaultServerUrl || profiles.some(({ serverUrl }) => serverUrl === address))
      return address;
    const { data: serverUrl, error } = serverAddressField.safeParse(address);
    if (error) throw new ApiError('refused', error.issues[0]?.message ?? '', 'server_address');
    return serverUrl;
  }

  private storedProfile(): Profile | undefined {
    const { profiles, signedInProfileId } = this.account?.state ?? {};
    return profiles?.find(({ id }) => id === signedInProfileId);
  }

  private showChallenge(): void {
    this.challenge = this.auth.state.challenge;
    this.publish();
  }

  private async finishSignIn(): Promise<void> {
    await this.tasks.run(() => this.followSignIn());
    // The picker asks again, and shows the failure.
    await this.signedIn?.refreshCompanies().catch(() => {});
    this.showChallenge();
  }

  /** In a browser, the dashboard has signed in or out, or has renewed the tokens. */
  private async followOtherPage(): Promise<void> {
    await this.auth.load();
    // It has no screen to fail on, and the next start does the same.
    await this.tasks.run(() => this.followSignIn()).catch(() => {});
    this.showChallenge();
  }

  private async followSignOut(): Promise<void> {
    const workspace = this.signedIn;
    if (!workspace?.session.isOver) return;
    this.signedIn = null;
    const left = await workspace.leave();
    await this.account?.commit(signedOut(left));
  }

  /** Opens the workspace of whoever holds the tokens, after closing anyone else's. */
  private async followSignIn(): Promise<void> {
    await this.followSignOut();
    const { account } = this;
    const { person, tokens } = this.auth.state;
    if (!account || !person || !tokens) return;
    const blank = { companies: [], storedCompanyIds: [], openCompanyId: null, unsentCount: 0 };
    const known = account.state.profiles.find(profile => isSamePerson(profile, person));
    const profile = { ...(known ?? { id: this.newId(), ...blank }), ...person };
    if (this.signedIn?.profile.user.id !== person.user.id) await account.commit(signedIn(profile));
    if (this.signedIn) this.signedIn.syncNow();
    else await this.enter(account, profile);
  }

  private async enter(account: DurableStore<AccountState>, profile: Profile): Promise<void> {
    const { ports, newId, serverClock } = this;
    const session = this.auth.sessionOf(profile);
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
    await workspace.resume().catch(async (error: unknown) => {
      await workspace.close();
      throw error;
    });
    this.signedIn = workspace;
  }

  private async shutDown(): Promise<void> {
    const { signedIn: workspace, account } = this;
    this.signedIn = null;
    this.account = null;
    this.stopWatchingSecrets?.();
    await workspace?.close();
    await account?.close();
  }

  private http(serverUrl: string): HttpSettings {
    const { ports } = this;
    return {
      serverUrl,
      clock: { ...ports.clock, now: () => this.serverClock.localMs() },
      adapter: ports.httpAdapter,
      onServerTime: reading => this.serverClock.correct(reading),
    };
  }

  /** A browser may first ask the user, so nothing waits for the answer. */
  private async askToKeepStorage(): Promise<void> {
    if (!this.ports.keepStorage) return;
    this.isStorageAtRisk = !(await this.ports.keepStorage().catch(() => false));
    this.publish();
  }

  private publish(): void {
    const { account, signedIn: workspace, isStorageAtRisk, challenge } = this;
    if (!account) return;
    this.store.dispatch(
      published({ ...stateOf(account.state, workspace), isStorageAtRisk, challenge }),
    );
  }
}

export const createDevice = (ports: Ports): Device => new Device(ports);
