import { sumOf } from '@mbi/domain';
import { DateTime } from 'luxon';

import type { MovementRow } from '../../database/tables';
import type { When } from '../reading/dates';
import { idOf, orderOf } from './ids';

const MINUTE_MS = 60_000;
/** An id's order is its time as digits, 20300131093000. The last six are the time of day. */
const TIME_OF_DAY = 1_000_000;

/** A sale or a delivery, or a return of either. */
export interface Sale {
  itemId: string;
  branchId: string;
  when: When;
  /** As in the file, so below zero for a return. */
  quantity: number;
  reason: 'sold' | 'received' | 'other';
}

export type ImportedLine = Pick<
  MovementRow,
  'operationId' | 'itemId' | 'branchId' | 'madeAt' | 'delta' | 'reason'
>;

/** The whole minutes or days that a file covers. `endMs` is outside it. */
export interface Span {
  startMs: number;
  endMs: number;
}

export function spanOf(times: When[]): Span {
  const span = { startMs: Number.MAX_SAFE_INTEGER, endMs: 0 };
  for (const { ms, day } of times) {
    const minuteMs = ms - (ms % MINUTE_MS);
    span.startMs = Math.min(span.startMs, day?.startMs ?? minuteMs);
    span.endMs = Math.max(span.endMs, day?.endMs ?? minuteMs + MINUTE_MS);
  }
  return span;
}

const dayKeyOf = (
  of: Omit<ImportedLine, 'operationId' | 'madeAt' | 'delta'>,
  day: string,
): string => `${of.itemId}${of.branchId}${of.reason}${day}`;

const keyOf = (sale: Sale): string => dayKeyOf(sale, sale.when.text.slice(0, 10));

/** Tells which of a file's sales the book already has. */
export class Repeats {
  /** How often each sale has come so far, since two true sales can be alike in everything. */
  private readonly occurrences = new Map<string, number>();
  private readonly ids = new Map<Sale, string>();
  private readonly unmatchedUnits = new Map<string, number>();
  private bookedIds: ReadonlySet<string> = new Set();

  constructor(
    private readonly companyId: string,
    /** What a quantity above zero does to stock. */
    private readonly sign: 1 | -1,
  ) {}

  /** A sale is known again by its id, so no release may change how that is made. */
  add(sale: Sale): void {
    const { itemId, branchId, when, quantity } = sale;
    // The time is the one on the company's clock, so that a change of time zone makes no new sale.
    const facts = [this.sign, itemId, branchId, when.text, quantity].join();
    const occurrence = (this.occurrences.get(facts) ?? 0) + 1;
    this.occurrences.set(facts, occurrence);
    const order = Number(when.text.replace(/\D/g, '').padEnd(14, '0'));
    this.ids.set(sale, idOf(order, this.companyId, facts, occurrence));
  }

  firstIds(): string[] {
    return [...this.ids.values()];
  }

  /** A sale has an operation for each shelf that it takes from. */
  idOf(sale: Sale, shelf: number): string {
    const first = this.ids.get(sale)!;
    return shelf === 0 ? first : idOf(orderOf(first), first, shelf);
  }

  isBooked(sale: Sale): boolean {
    return this.bookedIds.has(this.idOf(sale, 0));
  }

  /**
   * Finds what other files booked in this file's time, and no line of this one matches. It may be
   * the same goods in another form: a day's total that has grown since, receipts in place of a
   * total, or times that lost their seconds in a spreadsheet.
   */
  compare(bookedIds: ReadonlySet<string>, lines: ImportedLine[], span: Span, zone: string): void {
    this.bookedIds = bookedIds;
    const add = (key: string, units: number): unknown =>
      this.unmatchedUnits.set(key, (this.unmatchedUnits.get(key) ?? 0) + units);
    const unmatched = new Map(lines.map(line => [line.operationId, line]));
    const inQuestion = new Set<string>();
    for (const sale of this.ids.keys()) {
      if (!this.isBooked(sale)) inQuestion.add(dayKeyOf(sale, ''));
      const own: ImportedLine[] = [];
      for (let line; (line = unmatched.get(this.idOf(sale, own.length)));) own.push(line);
      for (const { operationId } of own) unmatched.delete(operationId);
      // A total of which only the growth was booked also stands for the earlier total.
      const earlier = Math.abs(sale.quantity) - Math.abs(sumOf(own, line => line.delta));
      if (own.length > 0 && earlier > 0) add(keyOf(sale), -earlier);
    }
    for (const line of unmatched.values()) {
      const { operationId, madeAt, delta, reason } = line;
      const isOfThisKind = reason !== 'other' || delta * this.sign < 0;
      const hadOnlyDay = orderOf(operationId) % TIME_OF_DAY === 0;
      const isInSpan = hadOnlyDay || (madeAt >= span.startMs && madeAt < span.endMs);
      if (!isOfThisKind || !isInSpan || !inQuestion.has(dayKeyOf(line, ''))) continue;
      add(dayKeyOf(line, DateTime.fromMillis(madeAt, { zone }).toISODate()!), Math.abs(delta));
    }
  }

  /** The unmatched units of the sale's item, branch and day. */
  unmatchedFor(sale: Sale): number {
    return Math.max(0, this.unmatchedUnits.get(keyOf(sale)) ?? 0);
  }

  /** Takes as many of those as the sale has for a part of it, and gives what is left to book. */
  subtractUnmatched(sale: Sale): number {
    const unmatched = this.unmatchedFor(sale);
    const units = Math.min(unmatched, Math.abs(sale.quantity));
    this.unmatchedUnits.set(keyOf(sale), unmatched - units);
    return sale.quantity - Math.sign(sale.quantity) * units;
  }
}
