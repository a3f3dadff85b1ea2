import { formatQuantity, type Operation, type Rejection } from '@mbi/domain';
import type {
  ImportMissing,
  ImportResult,
  ImportRow,
  LeftOutReason,
} from '@mbi/domain/src/imports';

import type { Problem } from './reading/entries';

/** The units of one cell: booked in a branch, or left out for a reason. */
export type Share = { units: number } & ({ branch: string } | { reason: LeftOutReason });

/** What one line of the file does, or what is done about one quantity that the file leaves out. */
export interface LinePlan {
  line: number;
  /** Where a refusal of its operations is reported. */
  column: string;
  row?: ImportRow;
  missing?: ImportMissing;
  /** Its item, with the units that this had in all zones before the line. */
  item?: { id: string; units: number };
  problems: Problem[];
  shares: Share[];
  /** Applied all together or not at all. */
  operations: Operation[];
  /** In the units that the company holds now. */
  change: number;
}

/** What the answer says of the file as a whole. */
export type Outline = Pick<ImportResult, 'columns' | 'sheets' | 'sheet' | 'notices'> & {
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
    row: row && { ...row, action, stock: [], edits: [], warnings: [] },
    problems: rejection ? [...problems, { line, column, message }] : problems,
    shares: shares.map(share => ('branch' in share ? { units: share.units, reason } : share)),
    operations: [],
    change: 0,
  };
}

/** As when a file of each item's total is imported into a zone that does not hold the item. */
function warnIfDoubled({ stock: [stock, other], total, warnings }: ImportRow): void {
  if (stock?.effect !== 'fill' || other || total?.before !== stock.quantity) return;
  if (total.after !== 2 * total.before) return;
  const held = formatQuantity(total.before);
  warnings.push(`The item already has ${held} in other zones. They stay, so its total doubles.`);
}

/** Adds lines up to the answer. */
export class ResultBuilder {
  private readonly result: ImportResult;
  /** Each is shared by all the rows of its item. */
  private readonly totals = new Map<string, NonNullable<ImportRow['total']>>();

  constructor({ before, problems, ...file }: Outline) {
    this.result = {
      units: { inFile: 0, booked: [], leftOut: [], before, after: before },
      counts: { create: 0, update: 0, unchanged: 0, skip: 0 },
      quantities: { fill: 0, replace: 0, keep: 0, none: 0 },
      created: { items: 0, zones: 0, branches: [] },
      questions: [],
      missing: [],
      ...file,
      problems: [],
      rows: [],
    };
    this.addProblems(problems);
  }

  add({ row, missing, item, problems, shares, operations, change }: LinePlan): void {
    const { rows, counts, quantities, created, units } = this.result;
    if (missing) this.result.missing.push(missing);
    if (item) {
      const total = this.totals.get(item.id) ?? { before: item.units, after: item.units };
      total.after += change;
      this.totals.set(item.id, total);
      if (row) row.total = total;
    }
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
    this.result.rows.forEach(warnIfDoubled);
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
