import { INVALID_BARCODE, type Item, readBarcode, skuKeyOf } from '@mbi/domain';

import { quote } from '../reading/cells';
import type { Amount, Entry, Values } from '../reading/entries';
import type { LinePlan } from '../result';
import { Attempt, Obstacle, type Setting } from './attempt';
import { unitsIn } from './catalogue';
import { createItem, detailItem, type Statements, updateItem } from './items';
import { type Hints, type Match, matchItem, suspectsOf, unitsOf } from './matching';
import { NamesByCode } from './names';
import { type Area, namesZone, Places } from './places';
import { JOIN_OR_TELL_APART, type Stocktake } from './stocktake';

type Placed = Amount & { area: Area };

/** Plans the lines of a stock file, each seeing what the earlier ones did. */
export class StockPlanner {
  private readonly places: Places;
  private readonly names = new NamesByCode();
  private readonly statementsByItem = new Map<string, Statements>();
  /** For lines without a quantity, by item and place. */
  private readonly listingLines = new Map<string, number>();

  /** Every line is surveyed before the first is planned, since later lines bear on earlier ones. */
  constructor(
    private readonly setting: Setting,
    private readonly stocktake: Stocktake,
    private readonly entries: Entry[],
  ) {
    this.places = new Places(setting, entries);
    for (const entry of entries) this.names.add(entry);
  }

  *plan(headingLine: number): Generator<LinePlan> {
    for (const entry of this.entries) yield this.planLine(entry);
    yield* this.stocktake.planMissing(headingLine);
  }

  private planLine(entry: Entry): LinePlan {
    const attempt = new Attempt(this.setting, entry);
    const { name, sku, barcode } = entry.values;
    const hasItem = name ?? sku ?? barcode;
    const skipped = attempt.inLine(() =>
      hasItem ? this.planItem(attempt) : this.planPlace(attempt),
    );
    if (skipped) this.stocktake.spare(suspectsOf(this.setting.catalogue, entry.values));
    return skipped ?? attempt.keep();
  }

  /** A line without an item may still add a zone or a branch. */
  private planPlace(attempt: Attempt): void {
    const { amounts, unread, values } = attempt.entry;
    if (amounts.length + unread.length > 0 || !(namesZone(values) || values.branch)) {
      attempt.fail('name', 'This line has no name, SKU or barcode.');
    }
    this.namedPlaceId(attempt);
  }

  private namedPlaceId(attempt: Attempt): string | undefined {
    const { values } = attempt.entry;
    if (namesZone(values)) return this.places.areaOf(attempt)?.zoneId();
    return values.branch ? this.places.areaOf(attempt)?.branchId : undefined;
  }

  private planItem(attempt: Attempt): void {
    const { entry } = attempt;
    const values = this.valuesOf(attempt);
    const placed = entry.amounts.flatMap(amount => this.place(attempt, amount) ?? []);
    const placeId = entry.amounts.length === 0 ? (this.namedPlaceId(attempt) ?? '') : undefined;
    const match = matchItem(attempt, values, this.hintsFor(values, placed, placeId));
    if (match?.by === 'name') this.names.refuseGuess(attempt, match.item);
    const itemId = (attempt.itemId = match?.item.id ?? createItem(attempt, values));
    const stated = { ...this.statementsByItem.get(itemId) };
    if (match) updateItem(attempt, match, values, stated);

    const earlier = this.listingLines.get(itemId + placeId);
    if (earlier !== undefined) {
      const message = `Line ${earlier} has the same item${placeId && ' and zone'}. ${JOIN_OR_TELL_APART}`;
      attempt.fail(match?.by ?? 'name', message);
    }
    const counted = placed.filter(amount => this.count(attempt, amount, match));
    detailItem(attempt, itemId, this.places, stated);

    if (entry.hasGap || counted.length < entry.amounts.length)
      this.stocktake.spare([{ id: itemId }]);
    if (placeId !== undefined) this.listingLines.set(itemId + placeId, entry.line);
    if (values.name && !match?.unitsPerScan) stated.name ??= entry.line;
    if (values.unit && !match?.unitsPerScan) stated.unit ??= entry.line;
    this.statementsByItem.set(itemId, stated);
  }

  private valuesOf(attempt: Attempt): Values {
    const values = { ...attempt.entry.values };
    const flaw = this.flawOfBarcode(values);
    if (flaw) {
      attempt.inCell(() => attempt.fail('barcode', flaw));
      values.barcode = attempt.row.barcode = null;
    }
    return { ...values, name: this.names.nameFor(attempt, values) };
  }

  /** Why the line's item cannot have its barcode, where that leaves no doubt about the item. */
  private flawOfBarcode({ barcode, sku }: Values): string | undefined {
    const code = readBarcode(barcode ?? '');
    if (!code.valid) return undefined;
    const holder = this.setting.catalogue.itemByBarcode(code.key);
    if (!holder && code.type === 'gtin14') {
      return `${INVALID_BARCODE} “${barcode}”. It is a case’s code: give it under Case barcode, with its units.`;
    }
    // The file itself lists the two as different items.
    const line = holder?.sku && this.statementsByItem.get(holder.id)?.name;
    const isOther = line && sku && skuKeyOf(sku) !== skuKeyOf(holder.sku!);
    return isOther ? `Line ${line} has this barcode for ${quote(holder.name)}.` : undefined;
  }

  private place(attempt: Attempt, amount: Amount): Placed | undefined {
    return attempt.inColumn(amount, () => {
      const area = this.places.areaOf(attempt, amount);
      if (area || amount.quantity === 0) return area && { ...amount, area };
      const message = 'The line names no zone. Choose a place for rows that name none.';
      throw new Obstacle(amount.column, message, 'place', 'zoneId');
    });
  }

  private count(attempt: Attempt, amount: Placed, match?: Match): boolean | undefined {
    return attempt.inColumn(amount, () => {
      const quantity = unitsOf(attempt, amount.quantity, match);
      return this.stocktake.count(
        attempt,
        { ...amount, quantity },
        amount.area,
        match?.by ?? 'name',
      );
    });
  }

  private hintsFor({ unit }: Values, placed: Placed[], placeId?: string): Hints {
    const levelsOf = ({ id }: Item): ReturnType<Area['levelsOf']> =>
      placed.flatMap(({ area }) => area.levelsOf(id));
    const isListed = (item: Item): boolean =>
      this.listingLines.has(item.id + placeId) ||
      levelsOf(item).some(level => this.stocktake.hasCounted(level.id));
    const isThere = (item: Item): boolean =>
      levelsOf(item).length > 0 ||
      !!this.setting.catalogue.level(item.id, placeId ?? '') ||
      (placeId ?? '') in item.minimums;
    const agrees = (item: Item): boolean =>
      levelsOf(item).length > 0 &&
      item.unit === (unit ?? item.unit) &&
      placed.every(({ area, quantity }) => unitsIn(area.levelsOf(item.id)) === quantity);
    return { preferences: [isThere, item => !isListed(item)], agrees };
  }
}
