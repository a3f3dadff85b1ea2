import type { ImportResult } from '@mbi/domain/src/imports';

import { giveWay } from '../slices';
import type { Job } from './job';
import type { LinePlan } from './planning/planner';

const ROWS_PER_PIECE = 200;

export function emptyResult({ file }: Job): ImportResult {
  return {
    rows: [],
    problems: [],
    counts: { create: 0, update: 0, unchanged: 0, skip: 0 },
    quantities: { fill: 0, replace: 0, keep: 0, none: 0 },
    created: { items: 0, zones: 0, branches: [] },
    ...file,
  };
}

export function addToResult(result: ImportResult, { row, problems, decided }: LinePlan): void {
  result.rows.push(row);
  result.problems.push(...problems);
  result.counts[row.action]++;
  for (const { effect } of row.stock) result.quantities[effect]++;
  for (const { operation } of decided) {
    const { kind, payload } = operation;
    if (kind === 'item.create') result.created.items++;
    if (kind === 'zone.create') result.created.zones++;
    if (kind === 'branch.create') result.created.branches.push(payload.name);
  }
}

/** In pieces, since one text of 100,000 rows would hold up other requests, and take much room. */
export async function* jsonOf({ rows, problems, ...rest }: ImportResult): AsyncGenerator<string> {
  yield JSON.stringify(rest).slice(0, -1);
  for (const [name, list] of Object.entries({ problems, rows })) {
    yield `,"${name}":[`;
    for (let start = 0; start < list.length; start += ROWS_PER_PIECE) {
      const piece = JSON.stringify(list.slice(start, start + ROWS_PER_PIECE)).slice(1, -1);
      yield start === 0 ? piece : `,${piece}`;
      await giveWay();
    }
    yield ']';
  }
  yield '}';
}
