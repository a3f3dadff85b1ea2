import type { Operation, Outcome } from '@mbi/domain';
import type { Notice } from '@mbi/sync';

import type { Answer, Request } from '../world/host';
import { OWNER } from '../world/office';
import type { Phone } from '../world/phone';
import type { World } from '../world/world';

/** A change that a user was told is saved. */
export interface Saved {
  operation: Operation;
  email: string;
  phone: Phone;
  /** The user discarded it, or retried it under a new id. */
  isWithdrawn: boolean;
  withdrawalsUnderWay: number;
  /** Its phone has rightly forgotten it, and so cannot send it again after a restore. */
  isErased: boolean;
}

export interface Answered {
  operation: Operation;
  outcome: Outcome;
  arrivedAtMs: number;
}

/** What users were told and what crossed the wire, taken down from outside the code under test. */
export class Journal {
  readonly saved = new Map<string, Saved>();
  /** The server's stored answer to each operation, in order. A restore winds it back. */
  outcomes = new Map<string, Answered>();
  /** The tally lines that users saw, by their operations' ids. */
  readonly scanned = new Map<
    string,
    { phone: Phone; email: string; companyId: string; itemId: string }
  >();
  readonly shownNoticeIds = new Set<string>();
  /** By level: when a screen last asked for it to be counted again. */
  readonly toldToCountAtMs = new Map<string, number>();
  /** Those that the user has followed with a count. */
  readonly answeredNotices = new WeakSet<Notice>();
  /** Rejected changes that a user tried to discard, and stock changes that were retried. */
  readonly unwantedIds = new Set<string>();
  readonly retriedIds = new Set<string>();
  /** Those sent again after a restore. One of them may be applied even as it is discarded. */
  readonly resentIds = new Set<string>();
  readonly violations: string[] = [];

  private readonly emailsByToken = new Map<string | undefined, string>();
  private readonly lostAtMs = new Map<string, number>();

  constructor(private readonly world: World) {
    const { handle } = world.host;
    world.host.handle = async request => {
      const answer = await handle(request);
      if (answer.status === 200) this.witnessAnswer(request, answer);
      return answer;
    };
  }

  require(isTrue: unknown, violation: string): void {
    if (isTrue) return;
    this.violations.push(violation);
    this.world.trace.push(`VIOLATION ${violation}`);
  }

  add(phone: Phone, email: string, operations: readonly Operation[]): void {
    for (const operation of operations.filter(({ id }) => !this.saved.has(id))) {
      const saved = {
        operation,
        email,
        phone,
        isWithdrawn: false,
        withdrawalsUnderWay: 0,
        isErased: false,
      };
      this.saved.set(operation.id, saved);
      this.world.note('saved', `${phone.name} ${email} ${JSON.stringify(operation)}`);
    }
  }

  savedOn(phone: Phone, email: string | undefined, companyId?: string): Saved[] {
    return [...this.saved.values()].filter(
      saved =>
        saved.phone === phone &&
        saved.email === email &&
        (!companyId || saved.operation.companyId === companyId),
    );
  }

  witnessNotice(notice: Notice): void {
    if (notice.kind === 'outcome') this.shownNoticeIds.add(notice.id);
    else if (!this.answeredNotices.has(notice))
      this.toldToCountAtMs.set(notice.id, this.world.scheduler.now());
  }

  windBack(backedUp: ReadonlyMap<string, Answered>): void {
    const nowMs = this.world.scheduler.now();
    for (const id of this.outcomes.keys()) if (!backedUp.has(id)) this.lostAtMs.set(id, nowMs);
    this.outcomes = new Map(backedUp);
  }

  /**
   * At a sign-out or a removal, a phone may forget what it had confirmed, but only if the server
   * still had that when the phone last checked. Nothing else excuses a change that a restore loses.
   */
  witnessErasure(phone: Phone, companyId: string): void {
    const check = phone.link.sent.findLast(({ url }) => url.includes(`${companyId}/check`));
    for (const [id, saved] of this.saved) {
      if (saved.phone !== phone || saved.operation.companyId !== companyId) continue;
      const isApplied = this.outcomes.get(id)?.outcome.status === 'applied';
      const wasHeld = isApplied || (this.lostAtMs.get(id) ?? -1) >= (check?.atMs ?? Infinity);
      saved.isErased ||= wasHeld && !phone.disk.remembers(id);
    }
  }

  private witnessAnswer(request: Request, { body }: Answer): void {
    if (request.url.startsWith('/auth/')) {
      const { token, user } = JSON.parse(body);
      this.emailsByToken.set(token, user.email);
    }
    if (request.url !== '/ops/batch' || this.emailsByToken.get(request.token) === OWNER) return;
    const { outcomes } = JSON.parse(body) as { outcomes: Outcome[] };
    const { ops } = JSON.parse(request.body ?? '') as { ops: Operation[] };
    ops.forEach((operation, index) => {
      const { id } = operation;
      const outcome = outcomes[index] as Outcome;
      const sender = this.emailsByToken.get(request.token);
      this.require(
        this.saved.get(id)?.email === sender,
        `${sender} sent ${id} but did not save it`,
      );
      if (operation.resent) this.resentIds.add(id);
      if (this.outcomes.has(id) || (operation.resent && outcome.status === 'rejected')) return;
      this.outcomes.set(id, { operation, outcome, arrivedAtMs: this.world.host.now() });
      this.world.note(outcome.status, `${JSON.stringify(outcome)} ${operation.clientCreatedAt}`);
    });
  }
}
