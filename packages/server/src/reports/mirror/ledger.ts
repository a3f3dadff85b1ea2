import type { Movement } from '@mbi/domain';

import type { Database } from '../../database/database';
import { countInSlices, giveWay } from '../slices';
import type { Catalogue } from './catalogue';
import { byPlace, type Level, type PersonNode } from './records';
import { readLines, readUndoneTimes, type StoredLine } from './storedLines';

// A company's counter rises at least once for each line, so this is also the most lines a read has.
const STAMPS_PER_READ = 5000;
const ID_LENGTH = 36;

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

  private readonly level: number[] = [];
  private readonly person: PersonNode[] = [];
  private readonly reason: Movement['reason'][] = [];
  private readonly delta: number[] = [];
  private readonly madeMs: number[] = [];
  private readonly undoneMs: (number | undefined)[] = [];
  private readonly levelById = new Map<string, number>();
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
    return countInSlices(this.length, index =>
      visit({
        level: this.level[index]!,
        person: this.person[index]!,
        reason: this.reason[index]!,
        delta: this.delta[index]!,
        madeMs: this.madeMs[index]!,
        undoneMs: this.undoneMs[index],
      }),
    );
  }

  private append(line: StoredLine, undoneTimes: Map<string, number>): void {
    const [levelId, userId, reason, delta, madeMs, undoes] = line;
    const level = this.levelById.get(levelId) ?? this.addLevel(levelId, madeMs);
    this.level.push(level);
    this.person.push(this.catalogue.personById.get(userId)!);
    this.reason.push(reason);
    this.delta.push(delta);
    this.madeMs.push(madeMs);
    this.undoneMs.push(undoes ? undoneTimes.get(undoes + levelId) : undefined);
    this.quantities[level]! += delta;
    this.firstMovedMs[level] = Math.min(this.firstMovedMs[level]!, madeMs);
    this.lastMovedMs[level] = Math.max(this.lastMovedMs[level]!, madeMs);
  }

  private addLevel(levelId: string, madeMs: number): number {
    const item = this.catalogue.itemById.get(levelId.slice(0, ID_LENGTH))!;
    const zone = this.catalogue.zoneById.get(levelId.slice(ID_LENGTH))!;
    const branch = this.catalogue.branchById.get(zone.record.branchId)!;
    const level = { index: this.levels.length, item, zone, branch };
    this.levelById.set(levelId, level.index);
    this.levels.push(level);
    this.quantities.push(0);
    this.firstMovedMs.push(madeMs);
    this.lastMovedMs.push(madeMs);
    item.levels = item.levels.toSpliced(
      item.levels.findLastIndex(other => byPlace(other, level) < 0) + 1,
      0,
      level,
    );
    return level.index;
  }
}
