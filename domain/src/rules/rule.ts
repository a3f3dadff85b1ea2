import type { OperationKind, OperationOf } from '../operations';
import type { Rejection, RejectionCode } from '../outcomes';
import type { CatalogueRecord } from '../records';
import type { Books, Effects } from './books';

export interface RuleContext {
  books: Books;
  companyId: string;
  operationId: string;
  userId: string;
  /** When the user acted, cut to the server's time if that is in the future. */
  at: string;
  /** The server's clock, which a device leaves out. */
  now?: string;
}

export type Rule<Kind extends OperationKind> = (
  payload: OperationOf<Kind>['payload'],
  context: RuleContext,
) => Effects;

/** Not an Error: a refusal is an ordinary result, and a stack trace costs more than a rule. */
export class Refusal {
  constructor(readonly rejection: Rejection) {}
}

export function refuse(
  code: RejectionCode,
  reason: string,
  details?: Omit<Rejection, 'code' | 'reason'>,
): never {
  throw new Refusal({ code, reason, ...details });
}

export function existing<T extends CatalogueRecord>(noun: string, record: T | undefined): T {
  if (!record) refuse('not_found', `That ${noun} does not exist in this company`);
  if (record.deletedAt) refuse('not_found', `The ${noun} ${record.name} was deleted`);
  return record;
}

export function refuseIfArchived(record: CatalogueRecord, consequence: string): void {
  if (record.archived) refuse('archived', `${record.name} is archived, so ${consequence}`);
}
