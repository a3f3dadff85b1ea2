import { type Movement, stockLevelIdOf } from '@mbi/domain';
import { MOVEMENT_REASONS } from '@mbi/domain/src/reports';

import type { Database } from '../../database/database';
import { countInSlices, giveWay } from '../../slices';
import { firstIndexWhere } from '../bisect';
import { Groups } from '../groups';
import type { Catalogue } from './catalogue';
import { Column } from './column';
import { type ItemNode, type Level, type PersonNode, type ZoneNode } from './records';
import { readLines, readUndoneTimes, type StoredLine } from './storedLines';

// A company's counter rises at least once for each line, so this is also the most lines a read has.
const STAMPS_PER_READ = 1500;

export interface Line {
  /** An index into `levels`. */
  level: number;
  person: PersonNode;
  reason: Movement['reason'];
  delta: number;
  madeMs: number;
  /** If it is an undo, when the movement that it reverses was made. */
  undoneMs: number | undefined;
}

/**
 * A company's movements in order of arrival. They never change, so each is read only once.
 * Columns of numbers are several times smaller than objects, and as much faster to go through.
 */
export class LedgerColumns {
  /** These four have an entry for each level. */
  readonly levels: Level[] = [];
  readonly quantities: number[] = [];
  readonly firstMovedMs: number[] = [];
  readonly lastMovedMs: number[] = [];

  private readonly level = new Column(Int32Array);
  /** An index into `people`. */
  private readonly person = new Column(Int32Array);
  /** An index into MOVEMENT_REASONS. */
  private readonly reason = new Column(Uint8Array);
  private readonly delta = new Column(Int32Array);
  private readonly madeMs = new Column(Float64Array);
  /** NaN unless the line is an undo. */
  private readonly undoneMs = new Column(Float64Array);
  private readonly people: PersonNode[] = [];
  private readonly personIndexes = new Groups(
    (id: string) => this.people.push(this.catalogue.personById.get(id)!) - 1,
  );
  private readUpTo = 0;

  constructor(
    private readonly database: Database,
    private readonly companyId: string,
    private readonly catalogue: Catalogue,
  ) {}

  get length(): number {
    return this.delta.length;
  }

  async catchUp(stamp: number): Promise<void> {
    while (this.readUpTo < stamp) {
      const upTo = Math.min(stamp, this.readUpTo + STAMPS_PER_READ);
      const lines = await readLines(this.database, this.companyId, this.readUpTo, upTo);
      const undoneTimes = await readUndoneTimes(this.database, this.companyId, lines);
      for (const line of lines) this.append(line, undoneTimes);
      this.readUpTo = upTo;
      await giveWay();
    }
  }

  /** A transfer's source comes right before its destination. */
  each(visit: (line: Line) => void): Promise<void> {
    const { people, level, person, reason, delta, madeMs, undoneMs } = this;
    return countInSlices(this.length, index => {
      const undone = undoneMs.values[index]!;
      visit({
        level: level.values[index]!,
        person: people[person.values[index]!]!,
        reason: MOVEMENT_REASONS[reason.values[index]!]!,
        delta: delta.values[index]!,
        madeMs: madeMs.values[index]!,
        undoneMs: Number.isNaN(undone) ? undefined : undone,
      });
    });
  }

  private append(line: StoredLine, undoneTimes: Map<string, number>): void {
    const [itemId, zoneId, userId, reason, delta, madeMs, undoes] = line;
    const item = this.catalogue.itemById.get(itemId)!;
    const zone = this.catalogue.zoneById.get(zoneId)!;
    const level = this.levelOf(item, zone, madeMs);
    const undoneMs = undoes ? undoneTimes.get(undoes + stockLevelIdOf(itemId, zoneId)) : undefined;
    this.level.push(level);
    this.person.push(this.personIndexes.of(userId));
    this.reason.push(MOVEMENT_REASONS.indexOf(reason));
    this.delta.push(delta);
    this.madeMs.push(madeMs);
    this.undoneMs.push(undoneMs ?? NaN);
    this.quantities[level]! += delta;
    this.firstMovedMs[level] = Math.min(this.firstMovedMs[level]!, madeMs);
    this.lastMovedMs[level] = Math.max(this.lastMovedMs[level]!, madeMs);
  }

  /** The level's index. It is added at its first movement. */
  private levelOf(item: ItemNode, zone: ZoneNode, madeMs: number): number {
    const at = firstIndexWhere(
      item.levels.length,
      index => item.levels[index]!.zone.rank >= zone.rank,
    );
    const found = item.levels[at];
    if (found?.zone === zone) return found.index;
    const branch = this.catalogue.branchById.get(zone.record.branchId)!;
    const level = { index: this.levels.length, item, zone, branch };
    this.levels.push(level);
    this.quantities.push(0);
    this.firstMovedMs.push(madeMs);
    this.lastMovedMs.push(madeMs);
    item.levels = item.levels.toSpliced(at, 0, level);
    return level.index;
  }
}
