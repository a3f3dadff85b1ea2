import { MAILING_TIMEOUT_MS, type RequestOptions, type SignedSession } from '@mbi/client';
import {
  type ActivityPage,
  answers,
  type EntryFilter,
  type Forecast,
  type Membership,
  type Operation,
  type Outcome,
  type PackedSnapshot,
  type Role,
  type SyncCheck,
} from '@mbi/domain';
import * as z from 'zod';

// Enough to tell this server's page from a stranger's answer; a page is too large to check whole.
const pageEnvelope = z.object({
  cursor: z.string(),
  more: z.boolean(),
  packed: z.object({ items: z.custom(Array.isArray), levels: z.custom(Array.isArray) }),
});
const pageAnswer = z.custom<PackedSnapshot>(page => pageEnvelope.safeParse(page).success);

export interface ActivityQuery extends EntryFilter {
  before?: string;
  limit?: number;
  collapse?: 'tallies';
}

/** The server's calls about one company. Each needs a connection, and throws an ApiError. */
export class CompanyApi {
  private readonly path: string;

  constructor(
    private readonly session: SignedSession,
    companyId: string,
  ) {
    this.path = `/companies/${companyId}`;
  }

  check(since: string | null, options?: RequestOptions): Promise<SyncCheck> {
    const call = { method: 'GET', path: `${this.path}/check`, answer: answers.syncCheck } as const;
    return this.session.call({ ...call, query: { since: since ?? undefined }, ...options });
  }

  async push(ops: readonly Operation[], options: RequestOptions): Promise<Outcome[]> {
    const answer = answers.outcomes.refine(({ outcomes }) =>
      ops.every((operation, index) => operation.id === outcomes[index]?.id),
    );
    const call = { method: 'POST', path: '/ops/batch', body: { ops }, answer } as const;
    return (await this.session.call({ ...call, ...options })).outcomes;
  }

  pull(since: string | null, options: RequestOptions, records?: 'all'): Promise<PackedSnapshot> {
    const query = { since: since ?? undefined, format: 'packed', records };
    const path = `${this.path}/snapshot`;
    return this.session.call({ method: 'GET', path, query, answer: pageAnswer, ...options });
  }

  async preview(ops: readonly Operation[], options: RequestOptions): Promise<Forecast[]> {
    const call = { method: 'POST', path: `${this.path}/preview`, body: { ops } } as const;
    return (await this.session.call({ ...call, answer: answers.preview, ...options })).forecasts;
  }

  activity(query: ActivityQuery): Promise<ActivityPage> {
    const path = `${this.path}/activity`;
    return this.session.call({ method: 'GET', path, query, answer: answers.activity });
  }

  async members(): Promise<Membership[]> {
    const path = `${this.path}/members`;
    return (await this.session.call({ method: 'GET', path, answer: answers.members })).members;
  }

  invite(body: { email: string; role: Role }): Promise<{ mailFailed: boolean }> {
    const call = { method: 'POST', path: `${this.path}/members`, body } as const;
    return this.session.call({
      ...call,
      answer: answers.invitation,
      timeoutMs: MAILING_TIMEOUT_MS,
    });
  }

  async changeRole(memberId: string, role: Role): Promise<void> {
    const path = `${this.path}/members/${memberId}`;
    await this.session.call({ method: 'PATCH', path, body: { role }, answer: answers.member });
  }

  removeMember(memberId: string): Promise<void> {
    return this.session.call({ method: 'DELETE', path: `${this.path}/members/${memberId}` });
  }

  async join(): Promise<void> {
    const answer = z.object({});
    await this.session.call({ method: 'POST', path: `${this.path}/join`, body: {}, answer });
  }

  decline(): Promise<void> {
    return this.session.call({ method: 'POST', path: `${this.path}/decline`, body: {} });
  }

  leave(): Promise<void> {
    return this.session.call({ method: 'POST', path: `${this.path}/leave`, body: {} });
  }

  async rename(name: string): Promise<void> {
    const { path } = this;
    await this.session.call({ method: 'PATCH', path, body: { name }, answer: answers.company });
  }

  delete(): Promise<void> {
    return this.session.call({ method: 'DELETE', path: this.path });
  }
}
