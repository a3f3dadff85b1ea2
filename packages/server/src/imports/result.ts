import type { Operation, Rejection } from '@mbi/domain';
import type { ImportResult, ImportRow, LeftOutReason } from '@mbi/domain/src/imports';

import type { Problem } from './reading/entries';

/** The units of one cell: booked in a branch, or left out for a reason. */
export type Share = { units: number } & ({ branch: string } | { reason: LeftOutReason });

/** What one line of the file does, or the count that sets one missing quantity to 0. */
export interface LinePlan {
  line: number;
  /** Where a refusal of its operations is reported. */
  column: string;
  row?: ImportRow;
  itemId?: string;
  problems: Problem[];
  shares: Share[];
  /** Applied all together or not at all. */
  operations: Operation[];
  /** In the units that the company holds now. */
  change: number;
}

/** What the answer says of the file as a whole. */
export type Outline = Pick<ImportResult, 'columns' | 'sheets' | 'sheet' | 'notices' | 'missing'> & {
  before: number;
  problems: Problem[];
};

export function problemOf({ code, reason, hint }: Rejection): {
  message: string;
  reason: LeftOutReason;
} {
  const message = [reason.replace(/\.?$/, '.'), hint].filter(Boolean).join(' ');
  return { message, reason: code === 'insufficient_stock' ? 'uncovered' : 'other' };
}

/** The line as it ends if it no longer fits when its turn comes, or if another import has done it. */
export function dropped(plan: LinePlan, rejection?: Rejection): LinePlan {
  const { line, column, row, problems, shares } = plan;
  const { message, reason } = rejection
    ? problemOf(rejection)
    : { reason: 'inBook' as const, message: '' };
  const action = rejection ? 'skip' : 'unchanged';
  return {
    ...plan,
    row: row && { ...row, action, stock: [], edits: [], warnings: [], total: null },
    problems: rejection ? [...problems, { line, column, message }] : problems,
    shares: shares.map(share => ('branch' in share ? { units: share.units, reason } : share)),
    operations: [],
    change: 0,
  };
}

/** Adds lines up to the answer. */
export class ResultBuilder {
  private readonly result: ImportResult;

  constructor({ before, problems, ...file }: Outline) {
    this.result = {
      units: { inFile: 0, booked: [], leftOut: [], before, after: before },
      counts: { create: 0, update: 0, unchanged: 0, skip: 0 },
      quantities: { fill: 0, replace: 0, keep: 0, none: 0 },
      created: { items: 0, zones: 0, branches: [] },
      questions: [],
      ...file,
      problems: [],
      rows: [],
    };
    this.addProblems(problems);
  }

  add({ row, problems, shares, operations, change }: LinePlan): void {
    const { rows, counts, quantities, created, units } = this.result;
    if (row) {
      rows.push(row);
      counts[row.action]++;
      for (const { effect } of row.stock) if (effect !== 'move') quantities[effect]++;
    }
    for (const { kind, payload } of operations) {
      if (kind === 'item.create') created.items++;
      if (kind === 'zone.create') created.zones++;
      if (kind === 'branch.create') created.branches.push(payload.name);
    }
    units.after += change;
    shares.forEach(share => this.addShare(share));
    this.addProblems(problems);
  }

  finish(): ImportResult {
    for (const list of [this.result.rows, this.result.problems])
      list.sort((a, b) => a.line - b.line);
    return this.result;
  }

  private addShare(share: Share): void {
    const { units } = this.result;
    // Sums of fractions are cut to what a spreadsheet would show.
    const plus = (sum: number): number => Number((sum + share.units).toFixed(6));
    units.inFile = plus(units.inFile);
    if ('branch' in share) {
      const known = units.booked.find(({ branch }) => branch === share.branch);
      if (known) known.units += share.units;
      else units.booked.push({ ...share });
    } else if (share.reason !== 'inBook' || share.units !== 0) {
      const known = units.leftOut.find(({ reason }) => reason === share.reason);
      if (known)
        Object.assign(known, { units: plus(known.units), quantities: known.quantities + 1 });
      else units.leftOut.push({ ...share, quantities: 1 });
    }
  }

  private addProblems(problems: Problem[]): void {
    const { questions } = this.result;
    for (const { question, ...problem } of problems) {
      this.result.problems.push(problem);
      if (question && !questions.includes(question)) questions.push(question);
    }
  }
}
