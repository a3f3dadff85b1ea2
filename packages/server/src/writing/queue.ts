import type { Outcome } from '@mbi/domain';

import { codeOf } from '../errors';
import type { Caller } from '../sessions/sessions';
import { applyRequests, type Request } from './apply';
import type { Commits } from './commits';
import { readSubmission, refusalOf, type Submission } from './submission';

/** Bounds how long a shared commit holds the company. A larger request commits alone. */
const SHARED_COMMIT_OPERATIONS = 1000;
const MAX_GATHERING_TURNS = 8;

interface Waiting extends Request {
  resolve(outcomes: Outcome[]): void;
  reject(error: unknown): void;
}

function takeGroup(line: Waiting[]): Waiting[] {
  let operations = 0;
  const overflow = line.findIndex(
    ({ submissions }) => (operations += submissions.length) > SHARED_COMMIT_OPERATIONS,
  );
  return line.splice(0, overflow === -1 ? line.length : Math.max(1, overflow));
}

/** Lets turns of the event loop pass for as long as each brings more requests. */
async function gather(line: readonly Waiting[]): Promise<void> {
  for (let turn = 0, seen = 0; turn < MAX_GATHERING_TURNS && seen < line.length; turn++) {
    seen = line.length;
    await new Promise(setImmediate);
  }
}

/** The one way in for operations. Requests that wait for the same company share a commit. */
export class OperationQueue {
  private readonly lines = new Map<string, Waiting[]>();

  constructor(private readonly commits: Commits) {}

  /** Validates and applies each input alone. Those of one company are saved in one commit. */
  async submit(caller: Caller, inputs: readonly unknown[]): Promise<Outcome[]> {
    const read = inputs.map(readSubmission);
    const byCompany = new Map<string, Submission[]>();
    for (const submission of read) {
      if ('status' in submission) continue;
      const submissions = byCompany.get(submission.companyId) ?? [];
      submissions.push(submission);
      byCompany.set(submission.companyId, submissions);
    }
    const outcomes = new Map<string, Iterator<Outcome>>();
    for (const [companyId, submissions] of byCompany) {
      outcomes.set(companyId, (await this.enqueue(companyId, { caller, submissions })).values());
    }
    return read.map(each => ('status' in each ? each : outcomes.get(each.companyId)?.next().value));
  }

  private enqueue(companyId: string, request: Request): Promise<Outcome[]> {
    return new Promise((resolve, reject) => {
      const line = this.lines.get(companyId) ?? [];
      line.push({ resolve, reject, ...request });
      if (this.lines.has(companyId)) return;
      this.lines.set(companyId, line);
      this.drain(companyId, line);
    });
  }

  private async drain(companyId: string, line: Waiting[]): Promise<void> {
    while (line.length > 0) {
      await gather(line);
      await this.commit(companyId, takeGroup(line));
    }
    this.lines.delete(companyId);
  }

  private async commit(companyId: string, group: readonly Waiting[]): Promise<void> {
    try {
      const outcomes = await this.commits.run(companyId, commit => applyRequests(commit, group));
      outcomes.forEach((own, index) => group[index]?.resolve(own));
    } catch (error) {
      for (const waiting of group) {
        if (codeOf(error) === 'not_a_member') waiting.resolve(waiting.submissions.map(refusalOf));
        // Each is tried alone, so that only the request that caused the failure gets it.
        else if (group.length > 1) await this.commit(companyId, [waiting]);
        else waiting.reject(error);
      }
    }
  }
}
