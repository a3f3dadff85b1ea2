import { formatQuantity, type Item, type StockLevel, toIso } from '@mbi/domain';

import type { When } from '../reading/dates';
import type { Amount, Entry } from '../reading/entries';
import type { LinePlan } from '../result';
import { Attempt, Obstacle, type Setting } from './attempt';
import { unitsIn } from './catalogue';
import { type CompanyLoader, findKnown } from './loading';
import { matchItem, unitsOf } from './matching';
import { type Area, labelOf, Places, shelfAmong } from './places';
import { Repeats, type Sale, spanOf } from './repeats';

/** A till's clock may be this far ahead of the server's. */
export const CLOCK_SLACK_MS = 5 * 60_000;

/** One quantity of a line of sales or deliveries. */
type Move = Amount & Sale & { area: Area };

/** Plans the lines of a file of sales or deliveries as ordinary adjustments. */
export class MovementPlanner {
  private readonly places: Places;
  private readonly repeats: Repeats;
  private readonly lines: { attempt: Attempt; moves: Move[] }[] = [];
  private readonly skipped: LinePlan[] = [];
  /** What a quantity above zero does to stock. */
  private readonly sign: 1 | -1;

  constructor(
    private readonly setting: Setting,
    private readonly entries: Entry[],
    /** For lines without a date. */
    private readonly when: When | undefined,
  ) {
    this.places = new Places(setting, entries);
    this.sign = setting.query.as === 'sold' ? -1 : 1;
    this.repeats = new Repeats(setting.author.companyId, this.sign);
  }

  async plan(loader: CompanyLoader, timeZone: string): Promise<Iterable<LinePlan>> {
    const { setting, entries, repeats } = this;
    for (const entry of entries) {
      const attempt = new Attempt(setting, entry);
      const skipped = attempt.inLine(() =>
        this.lines.push({ attempt, moves: this.movesOf(attempt) }),
      );
      if (skipped) this.skipped.push(skipped);
    }
    const span = spanOf(entries.flatMap(({ when = this.when }) => when ?? []));
    await loader.addHistory(setting.catalogue, Math.min(span.startMs, loader.nowMs), 'counts');
    const bookedIds = await findKnown(loader, repeats.firstIds());
    repeats.compare(bookedIds, await loader.importedLines(span), span, timeZone);
    return this.planLines();
  }

  private *planLines(): Generator<LinePlan> {
    yield* this.skipped;
    // An item's lines go together, which commits fastest. What adds stock comes first, so that
    // whether a sale fits does not depend on the file's order.
    const keyed = this.lines.splice(0).map(line => {
      const takes = line.moves.some(({ quantity }) => quantity * this.sign < 0);
      return { key: `${line.attempt.itemId}${Number(takes)}${line.attempt.row.date}`, line };
    });
    keyed.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key)).reverse();
    // Each line is let go once it is planned, to keep the memory small.
    while (keyed.length > 0) {
      const { attempt, moves } = keyed.pop()!.line;
      const skipped = attempt.inLine(() => {
        for (const move of moves) attempt.inColumn(move, () => this.book(attempt, move));
      });
      yield skipped ?? attempt.keep();
    }
  }

  private movesOf(attempt: Attempt): Move[] {
    const { values, amounts, unread } = attempt.entry;
    if (amounts.length + unread.length === 0) attempt.fail('quantity', 'The line has no quantity.');
    const placed = amounts
      .filter(({ quantity }) => quantity !== 0)
      .flatMap(amount => attempt.inColumn(amount, () => this.place(attempt, amount)) ?? []);
    const isThere = ({ id }: Item): boolean => placed.some(({ area }) => area.levelsOf(id).length);
    const match =
      matchItem(attempt, values, { preferences: [isThere] }) ??
      attempt.fail(
        values.sku ? 'sku' : values.barcode ? 'barcode' : 'name',
        'No item has this name, SKU or barcode. Add it in the app, or import it as stock.',
      );
    attempt.row.name ??= match.item.name;
    const when = this.whenOf(attempt);
    const itemId = (attempt.itemId = match.item.id);
    attempt.row.date = when.text;
    return placed.map(amount => {
      const quantity = unitsOf(attempt, amount.quantity, match);
      const reason = quantity < 0 ? 'other' : this.sign < 0 ? 'sold' : 'received';
      const move: Move = {
        ...amount,
        itemId,
        branchId: amount.area.branchId,
        when,
        quantity,
        reason,
      };
      this.repeats.add(move);
      return move;
    });
  }

  private place(attempt: Attempt, amount: Amount): Amount & { area: Area } {
    const message = 'The line names no branch. Choose a place for rows that name none.';
    const area = this.places.areaOf(attempt, amount) ?? attempt.fail('branch', message, 'zoneId');
    return { ...amount, area };
  }

  private whenOf(attempt: Attempt): When {
    const when =
      attempt.entry.when ??
      this.when ??
      attempt.fail('date', 'The line has no date. Say when its goods moved.', 'at');
    if ((when.day?.startMs ?? when.ms) > Date.parse(this.setting.author.now) + CLOCK_SLACK_MS) {
      attempt.fail('date', `${when.text} is in the future. Check the company’s time zone.`);
    }
    return when;
  }

  private book(attempt: Attempt, move: Move): void {
    const { row, shares } = attempt;
    const branch = this.setting.catalogue.branch(move.branchId)!.name;
    const quantity = this.unbookedOf(attempt, move, branch);
    if (quantity !== 0) {
      this.adjust(attempt, move, quantity, branch);
      shares.push({ units: quantity, branch });
    }
    if (quantity === move.quantity) return;
    const units = move.quantity - quantity;
    row.stock.push({ place: branch, quantity: units, before: null, effect: 'none' });
    shares.push({ units, reason: 'inBook' });
  }

  /** The part of the quantity that the book does not have yet. */
  private unbookedOf(attempt: Attempt, move: Move, branch: string): number {
    const { overlap } = this.setting.query;
    if (this.repeats.isBooked(move)) return 0;
    const unmatched = this.repeats.unmatchedFor(move);
    if (unmatched === 0 || overlap === 'extra') return move.quantity;
    const fact = `Another file booked ${formatQuantity(unmatched)} of this in ${branch} that day`;
    if (!overlap) {
      const message = `${fact}. Say whether this file includes them.`;
      throw new Obstacle(move.column, message, 'overlap', 'overlap');
    }
    const rest = this.repeats.subtractUnmatched(move);
    attempt.row.warnings.push(`${fact}, so this line adds ${formatQuantity(Math.abs(rest))}.`);
    return rest;
  }

  private adjust(attempt: Attempt, move: Move, quantity: number, branch: string): void {
    const { draft, row } = attempt;
    const { column, area, itemId, reason } = move;
    const levels = area.levelsOf(itemId);
    const at = this.timeOf(attempt, move.when, levels);
    const parts = this.split(area, quantity * this.sign, levels, at);
    if (!parts) {
      const message = `Only ${formatQuantity(unitsIn(levels))} available in ${branch}.`;
      throw new Obstacle(column, message, 'uncovered');
    }
    const note = quantity > 0 ? this.setting.note : `Returned. ${this.setting.note}`;
    parts.forEach(({ zoneId, delta }, shelf) => {
      const before = draft.level(itemId, zoneId)?.quantity ?? null;
      const id = this.repeats.idOf(move, shelf);
      attempt.apply(column, 'stock.adjust', { itemId, zoneId, delta, reason, note }, { at, id });
      const place = labelOf(draft, zoneId);
      row.stock.push({ place, quantity: delta * this.sign, before, effect: 'move' });
    });
  }

  /** A line with only a day is dated at noon, or on the side of that day's count that the user says. */
  private timeOf(attempt: Attempt, { ms, day, text }: When, levels: StockLevel[]): string {
    const { catalogue, query, author } = this.setting;
    const counts = (day ? levels : [])
      .flatMap(level => catalogue.ledger.countsAround(level, toIso(ms)))
      .map(count => Date.parse(count.madeAt))
      .filter(countMs => countMs >= day!.startMs && countMs < day!.endMs);
    if (counts.length > 0 && !query.countDay) {
      const message = `The line has only a day, and its item was counted on ${text}. Say whether the goods moved before or after the count.`;
      attempt.fail('date', message, 'countDay');
    }
    const sided =
      query.countDay === 'before' ? Math.min(ms, ...counts) : Math.max(ms - 1, ...counts) + 1;
    return toIso(Math.min(sided, Date.parse(author.now)));
  }

  /** The item's own shelf first, then the fullest. Undefined if they do not hold enough together. */
  private split(
    area: Area,
    delta: number,
    levels: StockLevel[],
    at: string,
  ): { zoneId: string; delta: number }[] | undefined {
    const own = shelfAmong(this.setting.catalogue, levels);
    if (delta > 0) return [{ zoneId: own?.zoneId ?? area.zoneId(), delta }];
    const parts = [];
    let left = -delta;
    levels.sort((a, b) => Number(b === own) - Number(a === own) || b.quantity - a.quantity);
    for (const { zoneId, quantity: held, countedAt } of levels) {
      // A later count has already found these units gone, however many they were.
      const units = (countedAt ?? '') >= at ? left : Math.min(left, held);
      if (units > 0) parts.push({ zoneId, delta: -units });
      left -= units;
    }
    return left === 0 ? parts : undefined;
  }
}
