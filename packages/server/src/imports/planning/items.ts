import type { ImportRow } from '@mbi/domain/src/imports';

import { quote } from '../reading/cells';
import type { Entry } from '../reading/entries';
import type { Attempt } from './attempt';
import { nextId } from './ids';
import type { Match } from './matching';

/** The first line of the file that gave an item's name, and the first that gave its unit. */
export type Statements = Partial<Record<'name' | 'unit', number>>;

export function createItem(
  attempt: Attempt,
  { name, sku, barcode, unit }: Entry['values'],
): string {
  if (!name) attempt.fail('name', 'No item has this SKU or barcode, and a new item needs a name.');
  const id = nextId();
  attempt.apply(attempt.headingOf('name'), 'item.create', { id, name, sku, barcode, unit });
  return id;
}

/** An empty cell clears nothing, and a code is only ever added. */
export function updateItem(
  attempt: Attempt,
  { item, by }: Match,
  values: Entry['values'],
  stated: Statements,
): ImportRow['edits'] {
  const hasCode = Boolean(values.sku ?? values.barcode);
  if (by === 'name' && hasCode && stated.name !== undefined) {
    const advice = 'Give both lines the same codes, or different names.';
    attempt.fail(by, `Line ${stated.name} has this name without this SKU or barcode. ${advice}`);
  }
  const edits: ImportRow['edits'] = [];
  for (const field of ['name', 'unit'] as const) {
    const [from, to] = [item[field], values[field]];
    if (to === null || to === from) continue;
    const line = stated[field];
    if (line !== undefined && to.toLowerCase() !== from.toLowerCase()) {
      const conflict = `Line ${line} is the same item, with the ${field} ${quote(from)}.`;
      attempt.fail(field === 'name' ? by : field, conflict);
    }
    // A name that only served to find the item does not respell it.
    const isLookUp = field === 'name' && !hasCode;
    if (line === undefined && !isLookUp) edits.push({ field, from, to });
  }
  for (const field of ['sku', 'barcode'] as const) {
    const to = values[field];
    if (to && !item[field]) edits.push({ field, from: null, to });
  }
  if (edits.length > 0) {
    attempt.apply(attempt.headingOf(by), 'item.update', {
      id: item.id,
      changes: Object.fromEntries(edits.map(({ field, to }) => [field, to])),
      updatedAt: attempt.author.now,
    });
  }
  return edits;
}
