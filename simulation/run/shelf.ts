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
  /** The phone's clock went wrong and came right again while nothing could see it. */
  isClockErrorHidden?: boolean;
}

/** What is physically in the shop, and how it came to be there. */
export class Shelf {
  readonly opening: Quantities = new Map();
  readonly quantities: Quantities = new Map();
  /** In the order in which they really happened. */
  readonly events: ShelfEvent[] = [];
  /** By the id of each operation that reports one, retries included. */
  readonly eventsByOperation = new Map<string, ShelfEvent>();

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

  /** A second report of what `event` moved, for a scan that changed several lines. */
  alongWith(event: ShelfEvent): ShelfEvent {
    const twin = { ...event, moved: [] };
    this.events.splice(this.events.indexOf(event) + 1, 0, twin);
    return twin;
  }
}
