import { answers, CODE_LIFE_MINUTES, type Session } from '@mbi/domain';
import * as z from 'zod';

import {
  type AuthState,
  AuthStore,
  type Challenge,
  isSamePerson,
  type Person,
  type SecretStorage,
  UNKNOWN,
  type Upgrade,
} from './authStore';
import { type HttpSettings, MAILING_TIMEOUT_MS, request } from './http';
import { SignedSession, stateOf } from './session';

const startAnswer = z.union([answers.session, answers.challenge]);

interface AuthSettings {
  secrets: SecretStorage;
  http(serverUrl: string): HttpSettings;
  upgrade: Upgrade;
}

/** Signing in by emailed code, for the app and the dashboard alike. */
export class Auth {
  private readonly store: AuthStore;
  private session?: SignedSession;

  constructor(private readonly settings: AuthSettings) {
    this.store = new AuthStore(settings.secrets, settings.upgrade);
  }

  get state(): AuthState {
    return this.store.state;
  }

  readonly subscribe = (listener: () => void): (() => void) => this.store.subscribe(listener);

  /** Reads what is stored, and drops a code that has run out. */
  async load(): Promise<void> {
    await this.store.load();
    const { challenge } = this.state;
    const nowMs = challenge && this.settings.http(challenge.serverUrl).clock.now();
    if (nowMs && nowMs >= challenge.expiresAtMs) await this.dropChallenge();
  }

  /** Returns the challenge to answer with `verify`, or null if the server needs no code. */
  async start(email: string, serverUrl: string): Promise<Challenge | null> {
    const http = this.settings.http(serverUrl);
    const answer = await request(http, {
      method: 'POST',
      path: '/auth/start',
      body: { email },
      answer: startAnswer,
      timeoutMs: MAILING_TIMEOUT_MS,
    });
    if ('token' in answer) return this.adopt(serverUrl, answer).then(() => null);
    const expiresAtMs = http.clock.now() + CODE_LIFE_MINUTES * 60_000;
    const challenge = { ...answer, serverUrl, email, expiresAtMs };
    await this.store.update(() => ({ challenge }));
    return challenge;
  }

  async verify({ challengeId, serverUrl }: Challenge, code: string): Promise<void> {
    const call = { method: 'POST', path: '/auth/verify', answer: answers.session } as const;
    const body = { challengeId, code };
    await this.adopt(serverUrl, await request(this.settings.http(serverUrl), { ...call, body }));
  }

  dropChallenge(): Promise<void> {
    return this.store.update(() => ({ challenge: null }));
  }

  /** One for all of a person's calls, so that they share a refresh. */
  sessionOf(person: Person): SignedSession {
    if (!this.session || !isSamePerson(this.session.person, person)) {
      this.session = new SignedSession(this.settings.http(person.serverUrl), this.store, person);
    }
    return this.session;
  }

  private adopt(serverUrl: string, session: Session): Promise<void> {
    return this.store.replace({ ...UNKNOWN, ...stateOf(serverUrl, session) });
  }
}
