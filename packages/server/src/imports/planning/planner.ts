import { placeLabel, stockLevelIdOf } from '@mbi/domain';
import type {
  ImportAction,
  ImportProblem,
  ImportQuery,
  ImportRow,
  ImportStock,
} from '@mbi/domain/src/imports';

import type { Amount, Entry } from '../reading/entries';
import { Attempt, type Author, type Decided, LineProblem } from './attempt';
import type { Catalogue } from './catalogue';
import { createItem, type Statements, updateItem } from './items';
import { matchItem } from './matching';
import { NamesByCode } from './names';
import { namesZone, Places } from './places';

export interface LinePlan {
  row: ImportRow;
  problems: ImportProblem[];
  decided: Decided[];
}

type Outcome = Pick<ImportRow, 'action' | 'stock' | 'edits'>;
type PlacedAmount = Amount & { zoneId: string };

function rowOf({ line, values, amounts }: Entry, { action, stock, edits }: Outcome): ImportRow {
  const total = amounts.reduce((sum, amount) => sum + amount.quantity, 0);
  return { line, action, ...values, quantity: amounts.length > 0 ? total : null, stock, edits };
}

export function skipped(entry: Entry, problems: ImportProblem[]): LinePlan {
  return { row: rowOf(entry, { action: 'skip', stock: [], edits: [] }), problems, decided: [] };
}

/** Turns a file's lines into operations, each line seeing what the earlier ones did. */
export class Planner {
  private readonly places: Places;
  private readonly names = new NamesByCode();
  private readonly statementsByItem = new Map<string, Statements>();
  private readonly lineByLevel = new Map<string, number>();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly query: ImportQuery,
  ) {
    this.places = new Places(catalogue, query);
  }

  /** Every line is surveyed before the first is planned, since later lines bear on earlier ones. */
  survey(entry: Entry): void {
    this.places.add(entry.values);
    this.names.add(entry);
  }

  plan(entry: Entry, author: Author): LinePlan {
    if (entry.problems.length > 0) return skipped(entry, entry.problems);
    const attempt = new Attempt(this.catalogue, author, entry.headingOf);
    const { name, sku, barcode } = entry.values;
    try {
      const outcome =
        (name ?? sku ?? barcode) ? this.planItem(attempt, entry) : this.planPlace(attempt, entry);
      for (const { effects } of attempt.decided) this.catalogue.absorb(effects);
      return { row: rowOf(entry, outcome), problems: [], decided: attempt.decided };
    } catch (thrown) {
      if (!(thrown instanceof LineProblem)) throw thrown;
      return skipped(entry, [{ line: entry.line, ...thrown }]);
    }
  }

  /** A line without an item may still add a zone or a branch. */
  private planPlace(attempt: Attempt, entry: Entry): Outcome {
    if (entry.amounts.length > 0 || !this.addNamedPlace(attempt, entry)) {
      attempt.fail('name', 'This line has no name, SKU or barcode.');
    }
    return { action: attempt.decided.length > 0 ? 'create' : 'unchanged', stock: [], edits: [] };
  }

  private addNamedPlace(attempt: Attempt, { values, amounts }: Entry): string | undefined {
    if (amounts.length > 0) return undefined;
    return namesZone(values)
      ? this.places.zoneIdFor(attempt, values, null)
      : this.places.namedBranchId(attempt, values);
  }

  private planItem(attempt: Attempt, entry: Entry): Outcome {
    const { line } = entry;
    const values = { ...entry.values, name: this.names.nameFor(attempt, entry) };
    const amounts = this.place(attempt, entry);
    const zoneIds = amounts.map(amount => amount.zoneId);
    const placeIds = zoneIds.length > 0 ? zoneIds : [this.addNamedPlace(attempt, entry) ?? ''];
    const match = matchItem(this.catalogue, attempt, values, placeIds);
    if (match?.by === 'name') this.names.refuseGuess(attempt, match.item);
    const itemId = match?.item.id ?? createItem(attempt, values);
    const stated = this.statementsByItem.get(itemId) ?? {};
    const edits = match ? updateItem(attempt, match, values, stated) : [];

    const levelIds = placeIds.map(placeId => stockLevelIdOf(itemId, placeId));
    for (const levelId of levelIds) {
      const earlier = this.lineByLevel.get(levelId);
      if (earlier === undefined) continue;
      const same = levelId === itemId ? 'item' : 'item and zone';
      attempt.fail(
        match?.by ?? 'name',
        `Line ${earlier} has the same ${same}. Make them one line.`,
      );
    }
    const stock = amounts.map(amount => this.planStock(attempt, itemId, amount));

    for (const levelId of levelIds) this.lineByLevel.set(levelId, line);
    if (values.name) stated.name ??= line;
    if (values.unit) stated.unit ??= line;
    this.statementsByItem.set(itemId, stated);
    const action: ImportAction = attempt.decided.length > 0 ? 'update' : 'unchanged';
    return { action: match ? action : 'create', stock, edits };
  }

  private place(attempt: Attempt, { values, amounts }: Entry): PlacedAmount[] {
    const placed: PlacedAmount[] = [];
    for (const amount of amounts) {
      const zoneId = this.places.zoneIdFor(attempt, values, amount.location);
      const twin = placed.find(other => other.zoneId === zoneId);
      if (twin) throw new LineProblem(amount.column, `“${twin.column}” is for the same zone.`);
      if (zoneId) placed.push({ zoneId, ...amount });
      else if (amount.quantity > 0) {
        const message = 'The line names no zone. Choose a zone for rows that name none.';
        throw new LineProblem(amount.column, message);
      }
    }
    return placed;
  }

  private planStock(attempt: Attempt, itemId: string, amount: PlacedAmount): ImportStock {
    const { column, zoneId, quantity } = amount;
    const { overwrite, filename } = this.query;
    const before = attempt.draft.level(itemId, zoneId)?.quantity ?? null;
    const delta = quantity - (before ?? 0);
    const zone = attempt.draft.zone(zoneId);
    const place = zone ? placeLabel(zone, attempt.draft.branch(zone.branchId)?.name) : '';
    if (delta === 0) return { place, quantity, before, effect: 'none' };
    if (before !== null && !overwrite) return { place, quantity, before, effect: 'keep' };
    // As a count, it is not added to by an earlier movement that an offline device sends later.
    attempt.apply(column, 'stock.adjust', {
      itemId,
      zoneId,
      delta,
      reason: 'counted',
      count: { quantity },
      note: filename ? `Imported from ${filename}` : 'Imported',
    });
    return { place, quantity, before, effect: before === null ? 'fill' : 'replace' };
  }
}
