import { randomUUID } from 'node:crypto';

import {
  Draft,
  type Effects,
  type Operation,
  type OperationKind,
  type OperationOf,
  type Role,
  sumOf,
} from '@mbi/domain';
import type {
  ImportField,
  ImportQuery,
  ImportQuestion,
  ImportRow,
  LeftOutReason,
} from '@mbi/domain/src/imports';

import { type Amount, DOUBTS, type Entry, type Problem } from '../reading/entries';
import { type LinePlan, problemOf, type Share } from '../result';
import type { Catalogue } from './catalogue';
import { lineIdOf } from './ids';

/** What all the lines of one import are planned with. */
export interface Setting {
  catalogue: Catalogue;
  query: ImportQuery;
  author: { companyId: string; userId: string; role: Role; now: string };
  /** When the user saw the preview, or else now. */
  seenAt: string;
  /** A hash of the company and the file. */
  seed: string;
  note: string;
}

/** Stops the planning of a line or a cell. Not an Error: a file may have 100,000 of them. */
export class Obstacle {
  constructor(
    readonly column: string,
    readonly message: string,
    readonly reason: LeftOutReason,
    readonly question?: ImportQuestion,
  ) {}
}

function rowOf({ line, values, amounts, when }: Entry): ImportRow {
  return {
    line,
    action: 'unchanged',
    ...values,
    quantity: amounts.length > 0 ? sumOf(amounts, at => at.quantity) : null,
    date: when?.text ?? null,
    stock: [],
    edits: [],
    warnings: [],
    total: null,
  };
}

/** One line's operations, tried by the real rules. The catalogue sees them only if the line is kept. */
export class Attempt {
  readonly row: ImportRow;
  readonly shares: Share[] = [];
  itemId?: string;
  private ownDraft?: Draft;
  private readonly operations: Operation[] = [];
  private readonly effects: Effects[] = [];
  private readonly problems: Problem[];

  constructor(
    readonly setting: Setting,
    readonly entry: Entry,
  ) {
    this.row = rowOf(entry);
    this.problems = [...entry.problems];
  }

  /** Made when it is first needed, since all the attempts of a file of sales wait at once. */
  get draft(): Draft {
    return (this.ownDraft ??= new Draft(this.setting.catalogue));
  }

  /** The same for the same file and line, unless a record has it already, such as a deleted one. */
  newId(kind: 'branch' | 'zone' | 'item', ...facts: unknown[]): string {
    for (let taken = 0; ; taken++) {
      const id = lineIdOf(this.setting.seed, this.entry.line, kind, taken, ...facts);
      if (!this.draft[kind](id)) return id;
    }
  }

  /** `column` is where a refusal is reported. */
  apply<Kind extends OperationKind>(
    column: string,
    kind: Kind,
    payload: OperationOf<Kind>['payload'],
    { at = this.setting.seenAt, id = randomUUID() as string } = {},
  ): void {
    const { author } = this.setting;
    const { companyId } = author;
    const operation = { id, companyId, kind, payload, clientCreatedAt: at } as Operation;
    const { effects, rejection } = this.draft.apply(operation, author);
    if (rejection) {
      const { message, reason } = problemOf(rejection);
      throw new Obstacle(column, message, reason);
    }
    if (effects.notice) this.row.warnings.push(`${effects.notice}.`);
    this.operations.push(operation);
    this.effects.push(effects);
  }

  fail(field: ImportField, message: string, question?: ImportQuestion): never {
    const reason = DOUBTS[field] ?? (field === 'sku' || field === 'barcode' ? 'item' : 'other');
    throw new Obstacle(this.entry.headingOf(field), message, reason, question);
  }

  /** Runs a step whose problem costs only its own cell, which holds `units` if it is a quantity. */
  inCell<T>(step: () => T, units?: number): T | undefined {
    try {
      return step();
    } catch (thrown) {
      const { reason } = this.note(thrown);
      if (units !== undefined) this.shares.push({ units, reason });
      return undefined;
    }
  }

  /** A problem in one shop's column costs only that cell. With a plain quantity, it costs the line. */
  inColumn<T>({ location, quantity }: Amount, step: () => T): T | undefined {
    return location ? this.inCell(step, quantity) : step();
  }

  /** Runs a step whose problem costs the whole line, and gives that line's plan if it has one. */
  inLine(step: () => void): LinePlan | undefined {
    const { skip } = this.entry;
    if (skip) return this.skipped(skip === 'stray' ? 'other' : skip);
    try {
      step();
      return undefined;
    } catch (thrown) {
      return this.skipped(this.note(thrown).reason);
    }
  }

  skipped(reason: LeftOutReason): LinePlan {
    const shares = this.entry.amounts.map(({ quantity }) => ({ units: quantity, reason }));
    return this.planOf({ ...rowOf(this.entry), name: this.row.name, action: 'skip' }, shares);
  }

  keep(): LinePlan {
    const { row, operations, itemId, draft } = this;
    const { catalogue } = this.setting;
    const item = itemId ? { id: itemId, units: catalogue.unitsOfItem(itemId) } : undefined;
    for (const effects of this.effects) catalogue.absorb(effects);
    const isNew = itemId ? operations.some(({ kind }) => kind === 'item.create') : true;
    if (operations.length > 0) row.action = isNew ? 'create' : 'update';
    const change = draft.itemDeltas.get(itemId ?? '') ?? 0;
    return { ...this.planOf(row, this.shares), operations, change, item };
  }

  private planOf(row: ImportRow, shares: Share[]): LinePlan {
    const { line, unread, headingOf } = this.entry;
    return {
      line,
      column: headingOf('quantity'),
      row,
      problems: this.problems,
      shares: [...shares, ...unread.map(units => ({ units, reason: 'quantity' as const }))],
      operations: [],
      change: 0,
    };
  }

  private note(thrown: unknown): Obstacle {
    if (!(thrown instanceof Obstacle)) throw thrown;
    const { column, message, question } = thrown;
    this.problems.push({ line: this.entry.line, column, message, question });
    return thrown;
  }
}
