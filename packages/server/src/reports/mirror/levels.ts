import type { LineColumns } from '../chunks/columns';
import type { ZoneNode } from './records';

const NONE = -1;

/** A level is an item in a zone where it has had a movement. Each list has an entry for each. */
export class Levels {
  /** The item's index. */
  readonly item: number[] = [];
  readonly zone: ZoneNode[] = [];
  readonly quantity: number[] = [];
  readonly firstMovedMs: number[] = [];
  readonly lastMovedMs: number[] = [];
  /** An item's levels form a chain, from the one that was added last. */
  private readonly previous: number[] = [];
  private readonly lastOfItem: number[] = [];

  get length(): number {
    return this.item.length;
  }

  add(item: number, zone: ZoneNode): number {
    while (this.lastOfItem.length <= item) this.lastOfItem.push(NONE);
    this.previous.push(this.lastOfItem[item]!);
    this.zone.push(zone);
    this.quantity.push(0);
    this.firstMovedMs.push(Infinity);
    this.lastMovedMs.push(-Infinity);
    return (this.lastOfItem[item] = this.item.push(item) - 1);
  }

  findOrAdd(item: number, zone: ZoneNode): number {
    let level = this.lastOfItem[item] ?? NONE;
    while (level !== NONE && this.zone[level] !== zone) level = this.previous[level]!;
    return level === NONE ? this.add(item, zone) : level;
  }

  /** Counts the lines from `start` on. */
  sumUp({ level: levels, delta, madeMs, length }: LineColumns, start: number): void {
    const { quantity, firstMovedMs, lastMovedMs } = this;
    for (let line = start; line < length; line++) {
      const level = levels[line]!;
      const atMs = madeMs[line]!;
      quantity[level]! += delta[line]!;
      if (atMs < firstMovedMs[level]!) firstMovedMs[level] = atMs;
      if (atMs > lastMovedMs[level]!) lastMovedMs[level] = atMs;
    }
  }
}
