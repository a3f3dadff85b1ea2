import { barcodeKeyOf, findBarcode } from '@mbi/domain';

import { quote } from '../reading/cells';
import type { Values } from '../reading/entries';
import { type Attempt, Obstacle } from './attempt';
import { type Match, namesakesOf } from './matching';
import type { Places } from './places';

/** The first line of the file that gave each of an item's fields: its name, its unit, a minimum. */
export type Statements = Partial<Record<string, number>>;

export function createItem(attempt: Attempt, { name, sku, barcode, unit }: Values): string {
  if (!name) attempt.fail('name', 'No item has this SKU or barcode, and a new item needs a name.');
  const [twin] = namesakesOf(attempt.setting.catalogue, name);
  if (twin) {
    const codes = [twin.sku, twin.barcode].filter(Boolean).join(', ');
    attempt.row.warnings.push(`This adds a second item of this name. The other is ${codes}.`);
  }
  const id = attempt.newId('item');
  attempt.apply(attempt.entry.headingOf('name'), 'item.create', { id, name, sku, barcode, unit });
  return id;
}

/** An empty cell clears nothing, and a code is only ever added. */
export function updateItem(
  attempt: Attempt,
  { item, by, unitsPerScan }: Match,
  values: Values,
  stated: Statements,
): void {
  // The name and unit beside a further code are those of the case.
  if (unitsPerScan) return;
  const hasCode = Boolean(values.sku ?? values.barcode);
  if (by === 'name' && hasCode && stated.name !== undefined) {
    const advice = 'Give both lines the same codes, or different names.';
    attempt.fail(by, `Line ${stated.name} has this name without this SKU or barcode. ${advice}`);
  }
  const { edits } = attempt.row;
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
  if (edits.length === 0) return;
  attempt.apply(attempt.entry.headingOf(by), 'item.update', {
    id: item.id,
    changes: Object.fromEntries(edits.map(({ field, to }) => [field, to])),
    updatedAt: attempt.setting.seenAt,
  });
}

/** Sets the line's further codes and minimums. A problem with one costs only that one. */
export function detailItem(attempt: Attempt, id: string, places: Places, stated: Statements): void {
  const { draft, entry, row } = attempt;
  const state = (key: string, column: string, isSame: boolean, edit: () => void): void => {
    const line = stated[key] ?? entry.line;
    if (!isSame && key in stated)
      throw new Obstacle(column, `Line ${line} says otherwise.`, 'other');
    if (!isSame) edit();
    stated[key] = line;
  };
  for (const { barcode, units } of entry.otherBarcodes) {
    const [key, column] = [barcodeKeyOf(barcode), entry.headingOf('caseBarcode')];
    const item = draft.item(id)!;
    const isMain = key === barcodeKeyOf(item.barcode ?? '');
    const held = isMain ? 1 : findBarcode(item.otherBarcodes, key)?.units;
    attempt.inCell(() =>
      state(key, column, held === units, () => {
        attempt.apply(column, 'item.addBarcode', { id, barcode, units });
        const from = held ? `${barcode} for ${held}` : null;
        row.edits.push({ field: 'caseBarcode', from, to: `${barcode} for ${units}` });
      }),
    );
  }
  for (const amount of entry.minimums) {
    const { column, quantity: minimum } = amount;
    attempt.inCell(() => {
      const branchId = places.branchIdForMinimum(attempt, amount);
      const held = draft.item(id)!.minimums[branchId];
      state(branchId, column, held === minimum, () => {
        attempt.apply(column, 'item.setMinimum', { id, branchId, minimum });
        const to = `${minimum} in ${draft.branch(branchId)?.name}`;
        row.edits.push({ field: 'minimum', from: held?.toString() ?? null, to });
      });
    });
  }
}
