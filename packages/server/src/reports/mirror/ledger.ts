import type { Movement } from '@mbi/domain';
import { MOVEMENT_REASONS } from '@mbi/domain/src/reports';
import { sql } from 'kysely';

import type { Db } from '../../database/database';
import { countInSlices, giveWay } from '../slices';
import type { Catalogue } from './catalogue';
import type { Level, PersonNode } from './records';

// A company's counter rises at least once for each line, so this is also the most lines a read has.
const STAMPS_PER_READ = 6000;
const FIELDS_PER_LINE = 7;

export interface Line {
  level: Level;
  person: PersonNode;
  reason: Movement['reason'];
  delta: number;
  madeMs: number;
  /** If it is an undo, when the movement that it reverses was made. */
  undoneMs: number | undefined;
}

/** The drivers take several times longer to hand over rows than one text with the same values. */
async function readFields(
  db: Db,
  companyId: string,
  after: number,
  upTo: number,
): Promise<string[]> {
  const { rows } = await sql<{ text: string | null }>`
    select string_agg(fields, ' ') as text from (
      select concat_ws(' ', "itemId", "zoneId", "userId", reason, delta, "madeAt",
        case when undoes is null then '-' else (
          select cast(min(original."madeAt") as text) from movements original
          where original."companyId" = ${companyId} and original."operationId" = movements.undoes
            and +original.position < movements.position and original.corrects is null
        ) end) as fields
      from movements
      where "companyId" = ${companyId} and position > ${after} and position <= ${upTo}
      order by position, line
    ) lines`.execute(db);
  return rows[0]?.text?.split(' ') ?? [];
}

/** A company's movements in order of arrival. They never change, so each is read only once. */
export class LedgerColumns {
  readonly levels: Level[] = [];
  private readonly level: Level[] = [];
  private readonly person: PersonNode[] = [];
  private readonly reason: Movement['reason'][] = [];
  private readonly delta: number[] = [];
  private readonly madeMs: number[] = [];
  private readonly undoneMs = new Map<number, number>();
  private readUpTo = 0;

  constructor(
    private readonly db: Db,
    private readonly companyId: string,
    private readonly catalogue: Catalogue,
  ) {}

  get length(): number {
    return this.delta.length;
  }

  async catchUp(stamp: number): Promise<void> {
    while (this.readUpTo < stamp) {
      const upTo = Math.min(stamp, this.readUpTo + STAMPS_PER_READ);
      const fields = await readFields(this.db, this.companyId, this.readUpTo, upTo);
      for (let at = 0; at < fields.length; at += FIELDS_PER_LINE) this.append(fields, at);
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
        undoneMs: this.undoneMs.get(index),
      }),
    );
  }

  private append(fields: string[], at: number): void {
    const level = this.levelOf(fields[at]!, fields[at + 1]!);
    const delta = Number(fields[at + 4]);
    const madeMs = Number(fields[at + 5]);
    if (fields[at + 6] !== '-') this.undoneMs.set(this.length, Number(fields[at + 6]));
    this.level.push(level);
    this.person.push(this.catalogue.personById.get(fields[at + 2]!)!);
    this.reason.push(MOVEMENT_REASONS.find(reason => reason === fields[at + 3])!);
    this.delta.push(delta);
    this.madeMs.push(madeMs);
    level.quantity += delta;
    level.firstMovedMs = Math.min(level.firstMovedMs, madeMs);
    level.lastMovedMs = Math.max(level.lastMovedMs, madeMs);
  }

  private levelOf(itemId: string, zoneId: string): Level {
    const item = this.catalogue.itemById.get(itemId)!;
    const zone = this.catalogue.zoneById.get(zoneId)!;
    const known = item.levels.find(level => level.zone === zone);
    if (known) return known;
    const level = {
      index: this.levels.length,
      item,
      zone,
      branch: this.catalogue.branchById.get(zone.record.branchId)!,
      quantity: 0,
      firstMovedMs: Infinity,
      lastMovedMs: -Infinity,
    };
    this.levels.push(level);
    item.levels.push(level);
    return level;
  }
}
