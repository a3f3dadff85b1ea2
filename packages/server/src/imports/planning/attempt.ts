import {
  type Actor,
  type Books,
  Draft,
  type Effects,
  type Operation,
  type OperationKind,
  type OperationOf,
} from '@mbi/domain';
import type { ImportField } from '@mbi/domain/src/imports';

import { nextId } from './ids';

/** Stops the planning of one line. Not an Error: a file may have 100,000 of them. */
export class LineProblem {
  constructor(
    readonly column: string,
    readonly message: string,
  ) {}
}

export interface Author extends Required<Actor> {
  companyId: string;
}

/** An operation that the rules accepted, and what it does. */
export interface Decided {
  operation: Operation;
  effects: Effects;
}

/** One line's operations, tried by the real rules. If one is refused, the whole line is dropped. */
export class Attempt {
  readonly draft: Draft;
  readonly decided: Decided[] = [];

  constructor(
    books: Books,
    readonly author: Author,
    readonly headingOf: (field: ImportField) => string,
  ) {
    this.draft = new Draft(books);
  }

  /** `column` is where a refusal is reported. */
  apply<Kind extends OperationKind>(
    column: string,
    kind: Kind,
    payload: OperationOf<Kind>['payload'],
  ): void {
    const { companyId, now } = this.author;
    const operation = { id: nextId(), companyId, kind, payload, clientCreatedAt: now };
    const { effects, rejection } = this.draft.apply(operation as Operation, this.author);
    if (rejection) throw new LineProblem(column, rejection.reason.replace(/\.?$/, '.'));
    this.decided.push({ operation: operation as Operation, effects });
  }

  fail(field: ImportField, message: string): never {
    throw new LineProblem(this.headingOf(field), message);
  }
}
