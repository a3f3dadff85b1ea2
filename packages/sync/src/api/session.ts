import { answers, type Session } from '@mbi/domain';

import type { SecretStorage } from '../ports';
import { ApiError, type Call, type HttpSettings, request } from './http';

type Tokens = Pick<Session, 'token' | 'refreshToken'>;

const signInNeeded = (): ApiError =>
  new ApiError('signed_out', 'Your sign-in has expired. Sign in again.');

/** One user's tokens for one server, and the calls made with them. */
export class SignedSession {
  onChange: () => void = () => {};

  private tokens: Tokens | null = null;
  private renewal: Promise<void> | null = null;

  /** `owner` is stored with the tokens, so that they can never send another user's queue. */
  constructor(
    private readonly http: HttpSettings,
    private readonly secrets: SecretStorage,
    private readonly owner: string,
  ) {}

  get token(): string | undefined {
    return this.tokens?.token;
  }

  async load(): Promise<void> {
    // Unreadable tokens only cost a sign-in; the user's work must still open.
    const stored = await this.secrets
      .read()
      .then(secret => JSON.parse(secret ?? 'null') as (Tokens & { owner: string }) | null)
      .catch(() => null);
    this.tokens = stored?.owner === this.owner ? stored : null;
  }

  async adopt(tokens: Tokens | null): Promise<void> {
    this.tokens = tokens && { token: tokens.token, refreshToken: tokens.refreshToken };
    this.onChange();
    const secret = JSON.stringify({ ...this.tokens, owner: this.owner });
    // Tokens that cannot be stored still work until the app closes.
    await (tokens ? this.secrets.write(secret) : this.secrets.clear()).catch(() => {});
  }

  /** A 401 gets one refresh and one more try. After that the session is over. */
  async call<Answer = void>(call: Call<Answer>, mayRenew = true): Promise<Answer> {
    const { tokens } = this;
    if (!tokens) throw signInNeeded();
    try {
      return await request(this.http, { ...call, token: tokens.token });
    } catch (error) {
      if (!(error instanceof ApiError) || error.kind !== 'signed_out') throw error;
      if (this.tokens !== tokens) return this.call(call, mayRenew);
      await (mayRenew ? this.renew(tokens) : this.adopt(null));
      return this.call(call, false);
    }
  }

  async signOutOthers(): Promise<void> {
    await this.renewal;
    if (!this.tokens) throw signInNeeded();
    await this.signOutOnServer(this.tokens, { others: true });
  }

  /** Forgets the tokens at once. Without a connection, they are left to lapse on the server. */
  async end(): Promise<void> {
    const { tokens } = this;
    await Promise.all([this.adopt(null), tokens && this.signOutOnServer(tokens).catch(() => {})]);
  }

  private signOutOnServer({ refreshToken }: Tokens, options?: { others: true }): Promise<void> {
    const body = { refreshToken, ...options };
    return request(this.http, { method: 'POST', path: '/auth/sign-out', body });
  }

  private renew(spent: Tokens): Promise<void> {
    const body = { refreshToken: spent.refreshToken };
    this.renewal ??= request(this.http, {
      method: 'POST',
      path: '/auth/refresh',
      body,
      answer: answers.session,
    })
      .catch((error: ApiError) => {
        if (error.kind === 'signed_out' || error.kind === 'refused') return null;
        throw error;
      })
      .then(renewed => (this.tokens === spent ? this.adopt(renewed) : undefined))
      .finally(() => (this.renewal = null));
    return this.renewal;
  }
}
