import type { Operation, Outcome } from '@mbi/domain';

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
}

export interface Verdict {
  operation: Operation;
  outcome: Outcome;
  arrivedAtMs: number;
}

/** What users were told and what crossed the wire, taken down from outside the code under test. */
export class Journal {
  readonly saved = new Map<string, Saved>();
  /** The server's first answer to each operation, in order. A restore winds it back. */
  verdicts = new Map<string, Verdict>();
  readonly violations: string[] = [];

  private readonly emailsByToken = new Map<string | undefined, string>();
  private readonly confirmedIds = new Set<string>();
  private readonly woundBackIds = new Set<string>();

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
      const saved = { operation, email, phone, isWithdrawn: false, withdrawalsUnderWay: 0 };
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

  windBack(backedUp: ReadonlyMap<string, Verdict>): void {
    for (const id of this.verdicts.keys()) if (!backedUp.has(id)) this.woundBackIds.add(id);
    this.verdicts = new Map(backedUp);
  }

  /** A restore may lose only what the device had been told was applied, after the backup. */
  mayBeLost(id: string): boolean {
    return this.woundBackIds.has(id) && this.confirmedIds.has(id);
  }

  witnessDelivery(phone: Phone, { url }: Request, { status, body }: Answer): void {
    if (status !== 200 || !/^\/ops|snapshot/.test(url) || !body.startsWith('{')) return;
    const { outcomes, reset, company } = JSON.parse(body);
    for (const outcome of outcomes as Outcome[]) {
      const isOwn = this.saved.get(outcome.id ?? '')?.phone === phone;
      if (outcome.status === 'applied' && isOwn) this.confirmedIds.add(outcome.id);
    }
    // What a device still holds when it hears of the restore, it has to send again.
    for (const { operation } of reset ? phone.disk.queued() : []) {
      if (operation.companyId === company.id) this.confirmedIds.delete(operation.id);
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
      if (this.verdicts.has(id) || (operation.resent && outcome.status === 'rejected')) return;
      this.verdicts.set(id, { operation, outcome, arrivedAtMs: this.world.scheduler.now() });
      this.world.note(outcome.status, JSON.stringify(outcome));
    });
  }
}
