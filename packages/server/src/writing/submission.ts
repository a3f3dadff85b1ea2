import {
  describeIssues,
  fields,
  NOT_A_MEMBER_MESSAGE,
  type Operation,
  operationSchema,
  type Outcome,
  type RejectionCode,
} from '@mbi/domain';

import { isId } from '../access';
import type { OutcomeRow } from '../database/tables';

const MAX_REASON_LENGTH = 500;
const MAX_KEPT_PAYLOAD_LENGTH = 4000;

/** Something sent as an operation, with at least an id and a company to keep its outcome under. */
export interface Submission {
  id: string;
  companyId: string;
  sent: Record<string, unknown>;
  /** Missing when it is malformed, and then `problem` says how. */
  operation?: Operation;
  problem?: string;
}

function rejection(id: string | null, code: RejectionCode, reason: string): Outcome {
  return { id, status: 'rejected', code, reason };
}

/** The outcome of a submission that never reaches the rules. */
export function refusalOf({ id, problem }: Submission): Outcome {
  return problem
    ? rejection(id, 'malformed', problem)
    : rejection(id, 'not_a_member', NOT_A_MEMBER_MESSAGE);
}

export function submissionOf(operation: Operation): Submission {
  return { id: operation.id, companyId: operation.companyId, sent: operation, operation };
}

/** Gives an outcome at once when there is nowhere to keep one. */
export function readSubmission(input: unknown): Submission | Outcome {
  const { data: operation, error } = operationSchema.safeParse(input);
  if (operation) return submissionOf(operation);
  const problem = describeIssues(error.issues).slice(0, MAX_REASON_LENGTH);
  const sent: Submission['sent'] = Object(input);
  const { id, companyId } = sent;
  if (isId(id) && isId(companyId)) return { id, companyId, sent, problem };
  return rejection(typeof id === 'string' ? id : null, 'malformed', problem);
}

function keptPayload(payload: unknown): string | null {
  try {
    const json = JSON.stringify(payload ?? null);
    return json.length <= MAX_KEPT_PAYLOAD_LENGTH ? json : null;
  } catch {
    return null; // Nested too deeply to write out.
  }
}

/** What a rejected submission asked for, as far as that can be stored. */
export function requestOf({ sent }: Submission): Pick<OutcomeRow, 'kind' | 'payload' | 'madeAt'> {
  const { kind, payload, clientCreatedAt } = sent;
  const madeAt = fields.time.safeParse(clientCreatedAt).data;
  return {
    kind: typeof kind === 'string' && /^[\w.]{1,64}$/.test(kind) ? kind : null,
    payload: keptPayload(payload),
    madeAt: madeAt ? Date.parse(madeAt) : null,
  };
}
