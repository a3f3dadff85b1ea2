import type { Phone } from '../world/phone';
import { add, type Line, type Quantities } from './arithmetic';

/** Something done in the shop. Units may move with nothing entered, and the other way round. */
export interface ShelfEvent {
  atMs: number;
  /** What physically moved. */
  moved: readonly Line[];
  /** The phone on which somebody tried to enter it. */
  phone?: Phone;
  /** What was entered is not what happened, so it is to be reversed. */
  isTypo?: boolean;
}

/** What one operation reports: a single event, or for a line of a tally each of its scans. */
export interface Report {
  event: ShelfEvent;
  /** With the units that the line gained by each. The last event has the rest. */
  earlier: readonly { event: ShelfEvent; units: number }[];
}

/** What is physically in the shop, and how it came to be there. */
export class Shelf {
  readonly opening: Quantities = new Map();
  readonly quantities: Quantities = new Map();
  /** In the order in which they really happened. */
  readonly events: ShelfEvent[] = [];
  /** By the operation's id. A retry has the same one. */
  readonly reports = new Map<string, Report>();

  constructor(private readonly now: () => number) {}

  stock(lines: readonly Line[]): void {
    add(this.opening, lines);
    add(this.quantities, lines);
  }

  holds(levelId: string): number {
    return this.quantities.get(levelId) ?? 0;
  }

  happen(details: Omit<ShelfEvent, 'atMs'>): ShelfEvent {
    const event = { ...details, atMs: this.now() };
    add(this.quantities, event.moved);
    this.events.push(event);
    return event;
  }

  /** `unitsBefore` is what the operation already stood for, as a line of a tally. */
  report(operationId: string, event: ShelfEvent, unitsBefore = 0): void {
    const held = unitsBefore > 0 ? this.reports.get(operationId) : undefined;
    const units = held?.earlier.reduce((rest, scan) => rest - scan.units, unitsBefore) ?? 0;
    const earlier = held ? [...held.earlier, { event: held.event, units }] : [];
    this.reports.set(operationId, { event, earlier });
  }

  isTypo(operationId: string): boolean {
    return this.reports.get(operationId)?.event.isTypo ?? false;
  }
}
