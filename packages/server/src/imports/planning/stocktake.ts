import { type OperationOf, placeLabel, type StockLevel, stockLevelIdOf } from '@mbi/domain';
import type { ImportField, ImportStock, LeftOutReason } from '@mbi/domain/src/imports';

import { type Amount, emptyEntry } from '../reading/entries';
import type { LinePlan } from '../result';
import { Attempt, Obstacle, type Setting } from './attempt';
import { lineIdOf } from './ids';
import { type Area, labelOf, shelfAmong } from './places';

export const JOIN_OR_TELL_APART =
  'Make them one line, or map the column that tells them apart as a variant option.';

type Adjustment = OperationOf<'stock.adjust'>['payload'];

/** Compares a file's quantities with the book as it was when they were counted. */
export class Stocktake {
  private readonly linesByLevel = new Map<string, number>();
  private readonly zoneIds = new Set<string>();
  private readonly sparedItemIds = new Set<string>();

  constructor(
    private readonly setting: Setting,
    private readonly at: string,
    /** By level: the net of what was done by then, but reached the server after the preview. */
    private readonly unseen: ReadonlyMap<string, number>,
  ) {}

  hasCounted(levelId: string): boolean {
    return this.linesByLevel.has(levelId);
  }

  /** The file has these items, but not all their quantities. So none of their stock is missing. */
  spare(items: { id: string }[]): void {
    for (const { id } of items) this.sparedItemIds.add(id);
  }

  /** Plans one quantity of the attempt's item. False if it is a 0 that has no place to go. */
  count(attempt: Attempt, amount: Amount, area: Area, matchedBy: ImportField): boolean {
    const { draft, entry, row, shares } = attempt;
    const { column, quantity } = amount;
    const itemId = attempt.itemId!;
    const shelves = this.shelvesOf(area.levelsOf(itemId));
    const zoneIds =
      shelves.length > 0 ? shelves.map(shelf => shelf.zoneId) : this.firstZoneIds(area, quantity);
    const [zoneId, otherZoneId] = zoneIds;
    if (!zoneId) return false;
    const levelIds = zoneIds.map(id => stockLevelIdOf(itemId, id));
    const earlier = levelIds.map(id => this.linesByLevel.get(id)).find(Boolean);
    if (earlier === entry.line) {
      throw new Obstacle(column, 'Another column is for the same zone.', 'repeated');
    }
    if (earlier) {
      const message = `Line ${earlier} has the same item and zone. ${JOIN_OR_TELL_APART}`;
      throw new Obstacle(entry.headingOf(matchedBy), message, 'repeated');
    }

    const branch = draft.branch(area.branchId)!.name;
    const hasHistory = shelves.some(shelf => shelf.heldSince ?? shelf.countedAt);
    const before = hasHistory ? shelves.reduce((sum, at) => sum + this.shownOf(at), 0) : null;
    const { effect, reason } = this.judge(shelves, before, quantity);
    if (!reason && otherZoneId) {
      const message = `${branch} has ${before} of this on ${zoneIds.length} shelves. Name a zone, with a line for each.`;
      throw new Obstacle(column, message, 'place');
    }
    if (!reason) this.logCount(attempt, column, zoneId, quantity);
    else if (quantity === 0 && !shelves[0]?.carriedSince) {
      const { note } = this.setting;
      this.log(attempt, column, { itemId, zoneId, delta: 0, reason: 'other', belongs: true, note });
    }
    if (reason === 'recounted') row.warnings.push('This was counted again since, and stays.');
    row.stock.push({
      place: otherZoneId ? branch : labelOf(draft, zoneId),
      quantity,
      before,
      effect,
    });
    shares.push(reason ? { units: quantity, reason } : { units: quantity, branch });
    for (const id of levelIds) this.linesByLevel.set(id, entry.line);
    for (const id of zoneIds) this.zoneIds.add(id);
    return true;
  }

  /** Lists what the file's zones hold and the file leaves out, and sets it to 0 if asked to. */
  *planMissing(headingLine: number): Generator<LinePlan> {
    const { catalogue, query } = this.setting;
    for (const level of catalogue.levels.values()) {
      const { id, itemId, zoneId, branchId } = level;
      if (!this.zoneIds.has(zoneId) || this.hasCounted(id) || this.sparedItemIds.has(itemId))
        continue;
      if (this.isRecounted(level) || Math.min(this.heldOf(level), this.shownOf(level)) <= 0)
        continue;
      const { name } = catalogue.item(itemId)!;
      const missing = {
        name,
        branch: catalogue.branch(branchId)!.name,
        zone: placeLabel(catalogue.zone(zoneId)!),
        quantity: this.shownOf(level),
      };
      const attempt = new Attempt(this.setting, emptyEntry(headingLine));
      attempt.itemId = itemId;
      const refused = attempt.inLine(() => {
        if (query.zeroMissing && query.overwrite) this.logCount(attempt, name, zoneId, 0);
      });
      yield { ...(refused ?? attempt.keep()), column: name, row: undefined, missing };
    }
  }

  /** The levels that a quantity is about: those that held stock, or else the item's own shelf. */
  private shelvesOf(levels: StockLevel[]): StockLevel[] {
    const stocked = levels.filter(level => this.shownOf(level) > 0 || this.hasCounted(level.id));
    const own = shelfAmong(this.setting.catalogue, levels) ?? levels[0];
    return stocked.length > 0 || !own ? stocked : [own];
  }

  private firstZoneIds(area: Area, quantity: number): string[] {
    try {
      return [area.zoneId()];
    } catch (thrown) {
      // It is not worth asking on which shelf there is none.
      if (quantity === 0 && thrown instanceof Obstacle && thrown.question) return [];
      throw thrown;
    }
  }

  /** The quantity is logged as a count, unless there is a reason to leave it out. */
  private judge(
    shelves: StockLevel[],
    before: number | null,
    quantity: number,
  ): { effect: ImportStock['effect']; reason?: LeftOutReason } {
    const { at, overwrite } = this.setting.query;
    const [shelf, other] = shelves;
    if (shelves.some(level => this.isRecounted(level)))
      return { effect: 'keep', reason: 'recounted' };
    const isLogged = !other && shelf?.countedAt === this.at && this.heldOf(shelf) === quantity;
    if (isLogged || quantity === (before ?? 0)) {
      return { effect: 'none', reason: at && !isLogged && !other ? undefined : 'inBook' };
    }
    if (before === null) return { effect: 'fill' };
    return overwrite ? { effect: 'replace' } : { effect: 'keep', reason: 'kept' };
  }

  private isRecounted(level: StockLevel): boolean {
    const counts = level.countedAt
      ? this.setting.catalogue.ledger.countsAround(level, this.at)
      : [];
    return counts.some(count => count.madeAt > this.at);
  }

  /** The book at the time of the count. */
  private heldOf(level: StockLevel): number {
    return level.quantity - this.setting.catalogue.ledger.flowBetween(level, this.at, null);
  }

  /** The same, as the preview knew it. */
  private shownOf(level: StockLevel): number {
    return this.heldOf(level) - (this.unseen.get(level.id) ?? 0);
  }

  private logCount(attempt: Attempt, column: string, zoneId: string, quantity: number): void {
    const itemId = attempt.itemId!;
    const level = attempt.draft.level(itemId, zoneId);
    const delta = quantity - (level ? this.heldOf(level) : 0);
    const { note } = this.setting;
    this.log(attempt, column, {
      itemId,
      zoneId,
      delta,
      reason: 'counted',
      count: { quantity },
      note,
    });
  }

  /** The level's version is a part of the id, since the same file may be counted again later. */
  private log(attempt: Attempt, column: string, payload: Adjustment): void {
    const { itemId, zoneId } = payload;
    const version = attempt.draft.level(itemId, zoneId)?.version ?? 0;
    const id = lineIdOf(this.setting.seed, attempt.entry.line, itemId, zoneId, version);
    attempt.apply(column, 'stock.adjust', payload, { at: this.at, id });
  }
}
