import type { ImportResult } from '@mbi/domain/src/imports';

import type { Job } from './job';
import type { LinePlan } from './planning/planner';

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

export function addToResult(result: ImportResult, { row, problems, operations }: LinePlan): void {
  result.rows.push(row);
  result.problems.push(...problems);
  result.counts[row.action]++;
  for (const { effect } of row.stock) result.quantities[effect]++;
  for (const { kind, payload } of operations) {
    if (kind === 'item.create') result.created.items++;
    if (kind === 'zone.create') result.created.zones++;
    if (kind === 'branch.create') result.created.branches.push(payload.name);
  }
}
