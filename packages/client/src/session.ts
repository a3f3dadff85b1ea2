import { answers, type Session, type User } from '@mbi/domain';

import {
  type AuthState,
  type AuthStore,
  isSamePerson,
  type Person,
  type Tokens,
} from './authStore';
import { ApiError, type Call, type HttpSettings, request } from './http';

const signInNeeded = (): ApiError =>
  new ApiError('signed_out', 'Your sign-in has expired. Sign in again.');

export function stateOf(
  serverUrl: string,
  { user, token, refreshToken }: Session,
): Partial<AuthState> {
  return { person: { serverUrl, user }, tokens: { token, refreshToken } };
}

/** Exchanges a refresh token. The state has no tokens if the server has ended the session. */
export function refresh(http: HttpSettings, { refreshToken }: Tokens): Promise<Partial<AuthState>> {
  const call = { method: 'POST', path: '/auth/refresh', answer: answers.session } as const;
  return request(http, { ...call, body: { refreshToken } }).then(
    session => stateOf(http.serverUrl, session),
    (error: ApiError) => {
      if (error.kind === 'signed_out' || error.kind === 'refused') return { tokens: null };
      throw error;
    },
  );
}

/** One person's calls to one server. They never go out with the tokens of whoever signs in next. */
export class SignedSession {
  private renewal: Promise<void> | null = null;
  /** During a sign-out, when they are no longer stored. */
  private lastTokens: Tokens | null = null;

  constructor(
    private readonly http: HttpSettings,
    private readonly store: AuthStore,
    readonly person: Person,
  ) {}

  get token(): string | undefined {
    return this.tokens?.token;
  }

  /** As the server last described them, here or in another page. */
  get user(): User | undefined {
    return this.isOwn(this.store.state) ? this.store.state.person?.user : undefined;
  }

  /** This person has signed out, or another has signed in, here or in another page. */
  get isOver(): boolean {
    return this.store.state.person !== undefined && !this.isOwn(this.store.state);
  }

  call<Answer = void>(call: Call<Answer>): Promise<Answer> {
    return this.withToken(token => request(this.http, { ...call, token }));
  }

  /** If `send` fails as signed out, it gets one refresh and one more try. Then the tokens are over. */
  async withToken<Result>(
    send: (token: string) => Promise<Result>,
    mayRenew = true,
  ): Promise<Result> {
    const { tokens } = this;
    if (!tokens) throw signInNeeded();
    try {
      return await send(tokens.token);
    } catch (error) {
      if (!(error instanceof ApiError) || error.kind !== 'signed_out' || this.isOver) throw error;
      if (this.token !== tokens.token) return this.withToken(send, mayRenew);
      await (mayRenew ? this.renew(tokens) : this.exchange(tokens, { tokens: null }));
      return this.withToken(send, false);
    }
  }

  /** Send only what the user changed, since another device may have changed the rest. */
  async editUser(body: Partial<Pick<User, 'name' | 'phone'>>): Promise<User> {
    const { user } = await this.call({ method: 'PATCH', path: '/me', body, answer: answers.user });
    await this.store.update(state =>
      this.isOwn(state) ? { person: { serverUrl: this.http.serverUrl, user } } : null,
    );
    return user;
  }

  async signOutOthers(): Promise<void> {
    await this.renewal;
    if (!this.tokens) throw signInNeeded();
    await this.signOutOnServer(this.tokens, { others: true });
  }

  /**
   * The sign-out is stored first, so it holds however `lastCalls` and the server fare. Without a
   * connection, the tokens are left to lapse on the server.
   */
  async signOut(lastCalls?: () => Promise<unknown>): Promise<void> {
    this.lastTokens = this.tokens;
    await this.store.replace({ person: null, tokens: null, challenge: null });
    await lastCalls?.();
    const { lastTokens } = this;
    this.lastTokens = null;
    // The stand-in gives the same tokens to each sign-in of an email, and one may have followed.
    if (lastTokens && lastTokens.token !== this.token)
      this.signOutOnServer(lastTokens).catch(() => {});
  }

  private get tokens(): Tokens | null {
    return this.isOwn(this.store.state) ? this.store.state.tokens : this.lastTokens;
  }

  private isOwn({ person }: AuthState): boolean {
    return !!person && isSamePerson(person, this.person);
  }

  private signOutOnServer({ refreshToken }: Tokens, options?: { others: true }): Promise<void> {
    const body = { refreshToken, ...options };
    return request(this.http, { method: 'POST', path: '/auth/sign-out', body });
  }

  /** Does nothing if they were replaced meanwhile, as by a sign-out or another page's refresh. */
  private exchange(spent: Tokens, changes: Partial<AuthState>): Promise<void> {
    return this.store.update(({ tokens }) => (tokens?.token === spent.token ? changes : null));
  }

  // Two pages may refresh at once. The server takes a repeat for five minutes, and both answers work.
  private renew(spent: Tokens): Promise<void> {
    this.renewal ??= refresh(this.http, spent)
      .then(changes => this.exchange(spent, changes))
      .finally(() => (this.renewal = null));
    return this.renewal;
  }
}
