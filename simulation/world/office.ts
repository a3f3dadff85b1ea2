import {
  type ActivityEntry,
  type ActivityPage,
  MAX_BATCH_OPERATIONS,
  type Membership,
  type Outcome,
  type Role,
  type Session,
  type Snapshot,
  toIso,
} from '@mbi/domain';
import type { Change } from '@mbi/sync';

import type { Answer, Request } from './host';
import type { World } from './world';

export const OWNER = 'owner@example.com';
/** The server's limit on sign-in codes starts afresh after this long. */
export const SIGN_IN_LIMIT_MS = 15 * 60_000;

export type Records = Pick<Snapshot, 'branches' | 'zones' | 'items' | 'stockLevels'>;

/** People at a desk with a perfect connection, who use the server's public calls and no device. */
export class Office {
  private readonly sessions = new Map<string, Session>();

  constructor(private readonly world: World) {}

  async call<T>(email: string, method: Request['method'], url: string, body?: object): Promise<T> {
    const answer = await this.request(email, { method, url, body: JSON.stringify(body) });
    if (answer.status >= 300) throw new Error(`${method} ${url} answered ${answer.body}`);
    return JSON.parse(answer.body || 'null');
  }

  async request(email: string, request: Request): Promise<Answer> {
    const { token } = this.sessions.get(email) ?? (await this.signIn(email));
    const answer = await this.world.serve({ ...request, token });
    if (answer.status !== 401) return answer;
    return this.world.serve({ ...request, token: (await this.signIn(email)).token });
  }

  async createCompany(name: string, id = this.world.random.id()): Promise<string> {
    await this.call(OWNER, 'POST', '/companies', { id, name });
    return id;
  }

  /** Invites, promotes, demotes or, with null, removes. */
  async setRole(companyId: string, email: string, role: Role | null): Promise<void> {
    const path = `/companies/${companyId}/members`;
    const { members } = await this.call<{ members: Membership[] }>(OWNER, 'GET', path);
    const member = members.find(candidate => candidate.email === email);
    if (member) await this.call(OWNER, role ? 'PATCH' : 'DELETE', `${path}/${member.id}`, { role });
    else if (role) await this.admit(companyId, email, role);
  }

  async admit(companyId: string, email: string, role: Role): Promise<void> {
    await this.call(OWNER, 'POST', `/companies/${companyId}/members`, { email, role });
    await this.call(email, 'POST', `/companies/${companyId}/join`);
  }

  async endDeviceSessions(email: string): Promise<void> {
    const { refreshToken } = await this.signIn(email);
    await this.call(email, 'POST', '/auth/sign-out', { refreshToken, others: true });
  }

  /** The owner makes changes that must all be applied. */
  async apply(companyId: string, changes: readonly Omit<Change, 'id'>[]): Promise<void> {
    const refused = (await this.send(companyId, changes)).find(
      ({ status }) => status === 'rejected',
    );
    if (refused) throw new Error(`The owner’s change was refused: ${JSON.stringify(refused)}`);
  }

  async send(companyId: string, changes: readonly Omit<Change, 'id'>[]): Promise<Outcome[]> {
    const { random, host } = this.world;
    const time = toIso(host.now());
    const outcomes: Outcome[] = [];
    for (let sent = 0; sent < changes.length; sent += MAX_BATCH_OPERATIONS) {
      const ops = changes.slice(sent, sent + MAX_BATCH_OPERATIONS).map(({ kind, payload }) => ({
        id: random.id(),
        companyId,
        kind,
        payload: { ...payload, updatedAt: time },
        clientCreatedAt: time,
      }));
      const answer = await this.call<{ outcomes: Outcome[] }>(OWNER, 'POST', '/ops/batch', { ops });
      outcomes.push(...answer.outcomes);
    }
    return outcomes;
  }

  async records(companyId: string): Promise<Records> {
    const pages: Snapshot[] = [];
    do {
      const query = pages.length > 0 ? `?since=${pages.at(-1)?.cursor}` : '';
      pages.push(await this.call(OWNER, 'GET', `/companies/${companyId}/snapshot${query}`));
    } while (pages.at(-1)?.more);
    return {
      branches: pages.flatMap(page => page.branches),
      zones: pages.flatMap(page => page.zones),
      items: pages.flatMap(page => page.items),
      stockLevels: pages.flatMap(page => page.stockLevels),
    };
  }

  /** The whole activity log, newest first. */
  async log(companyId: string): Promise<ActivityEntry[]> {
    const pages: ActivityPage[] = [];
    do {
      const before = pages.length > 0 ? `&before=${pages.at(-1)?.next}` : '';
      const url = `/companies/${companyId}/activity?limit=500${before}`;
      pages.push(await this.call(OWNER, 'GET', url));
    } while (pages.at(-1)?.next);
    return pages.flatMap(page => page.entries);
  }

  async signIn(email: string): Promise<Session> {
    const { host } = this.world;
    const post = async <T>(url: string, body: object): Promise<T> =>
      JSON.parse((await host.handle({ method: 'POST', url, body: JSON.stringify(body) })).body);
    const challenge = await post<object>('/auth/start', { email });
    if ('error' in challenge) {
      this.world.scheduler.skip(SIGN_IN_LIMIT_MS);
      return this.signIn(email);
    }
    const proof = { ...challenge, code: host.codes.get(email) };
    const session = await post<Session>('/auth/verify', proof);
    this.sessions.set(email, session);
    return session;
  }
}
