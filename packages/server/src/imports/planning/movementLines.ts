import { formatQuantity, type Item, type StockLevel, toIso } from '@mbi/domain';

import type { When } from '../reading/dates';
import type { Amount, Entry } from '../reading/entries';
import type { LinePlan } from '../result';
import { Attempt, Obstacle, type Setting } from './attempt';
import { idOf } from './ids';
import { matchItem, unitsOf } from './matching';
import { type Area, labelOf, Places, shelfAmong } from './places';

/** A till's clock may be this far ahead of the server's. */
export const CLOCK_SLACK_MS = 5 * 60_000;

/** One quantity of a line of sales or deliveries. */
interface Move extends Amount {
  area: Area;
  when: When;
  /** Of its operation on the first shelf, and on each further one. */
  idAt(shelf: number): string;
}

/** Plans the lines of a file of sales or deliveries as ordinary adjustments. */
export class MovementPlanner {
  private readonly places: Places;
  private readonly lines: { attempt: Attempt; moves: Move[] }[] = [];
  private readonly skipped: LinePlan[] = [];
  /** How often each sale has come so far, since two true sales can be alike in everything. */
  private readonly occurrences = new Map<string, number>();
  /** What a quantity above zero does to stock. */
  private readonly sign: 1 | -1;

  constructor(
    private readonly setting: Setting,
    entries: Entry[],
    /** For lines without a date. */
    private readonly when: When | undefined,
  ) {
    this.places = new Places(setting, entries);
    this.sign = setting.query.as === 'sold' ? -1 : 1;
    for (const entry of entries) {
      const attempt = new Attempt(setting, entry);
      const skipped = attempt.inLine(() =>
        this.lines.push({ attempt, moves: this.movesOf(attempt) }),
      );
      if (skipped) this.skipped.push(skipped);
    }
  }

  /** The ids that the file's sales have if they were booked before. */
  firstIds(): string[] {
    return this.lines.flatMap(({ moves }) => moves.map(move => move.idAt(0)));
  }

  *plan(bookedIds: ReadonlySet<string>): Generator<LinePlan> {
    yield* this.skipped;
    // An item's lines go together, which commits fastest. What adds stock comes first, so that
    // whether a sale fits does not depend on the file's order.
    const keyed = this.lines.splice(0).map(line => {
      const takes = line.moves.some(({ quantity }) => quantity * this.sign < 0);
      return { key: `${line.attempt.itemId}${Number(takes)}${line.attempt.row.date}`, line };
    });
    keyed.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key)).reverse();
    while (keyed.length > 0) {
      const { attempt, moves } = keyed.pop()!.line;
      const skipped = attempt.inLine(() => {
        for (const move of moves) {
          attempt.inColumn(move, () => this.book(attempt, move, bookedIds.has(move.idAt(0))));
        }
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
    const when = this.whenOf(attempt);
    const { companyId } = this.setting.author;
    attempt.itemId = match.item.id;
    attempt.row.date = when.text;
    return placed.map(amount => {
      const quantity = unitsOf(attempt, amount.quantity, match);
      // The time is the one on the company's clock, so that a change of time zone makes no new sale.
      const facts = [this.sign, match.item.id, amount.area.branchId, when.text, quantity].join();
      const occurrence = (this.occurrences.get(facts) ?? 0) + 1;
      this.occurrences.set(facts, occurrence);
      const order = Number(when.text.replace(/\D/g, '').padEnd(14, '0'));
      const firstId = idOf(order, companyId, facts, occurrence);
      const idAt = (shelf: number): string => (shelf === 0 ? firstId : idOf(order, firstId, shelf));
      return { ...amount, quantity, when, idAt };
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

  private book(attempt: Attempt, move: Move, isBooked: boolean): void {
    const { draft, row, shares } = attempt;
    const { column, area, quantity } = move;
    const itemId = attempt.itemId!;
    const branch = draft.branch(area.branchId)!.name;
    if (isBooked) {
      row.stock.push({ place: branch, quantity, before: null, effect: 'none' });
      return void shares.push({ units: quantity, reason: 'inBook' });
    }
    const levels = area.levelsOf(itemId);
    const at = this.timeOf(attempt, move.when, levels);
    const parts = this.split(move, levels, at);
    if (!parts) {
      const held = formatQuantity(levels.reduce((sum, level) => sum + level.quantity, 0));
      throw new Obstacle(column, `Only ${held} available in ${branch}.`, 'uncovered');
    }
    const reason = quantity > 0 ? (this.sign < 0 ? 'sold' : 'received') : 'other';
    const note = quantity > 0 ? this.setting.note : `Returned. ${this.setting.note}`;
    parts.forEach(({ zoneId, delta }, shelf) => {
      const before = draft.level(itemId, zoneId)?.quantity ?? null;
      const payload = { itemId, zoneId, delta, reason, note } as const;
      attempt.apply(column, 'stock.adjust', payload, { at, id: move.idAt(shelf) });
      const place = labelOf(draft, zoneId);
      row.stock.push({ place, quantity: delta * this.sign, before, effect: 'move' });
    });
    shares.push({ units: quantity, branch });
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
    { area, quantity }: Move,
    levels: StockLevel[],
    at: string,
  ): { zoneId: string; delta: number }[] | undefined {
    const own = shelfAmong(this.setting.catalogue, levels);
    const delta = quantity * this.sign;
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
