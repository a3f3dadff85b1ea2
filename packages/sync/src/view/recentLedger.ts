import {
  type Act,
  type ActivityEntry,
  earlierOf,
  groupLine,
  isFlow,
  type Ledger,
  levelIdOf,
  type LevelKey,
  MAX_QUANTITY,
  MemoryLedger,
  type Movement,
  movementsOf,
  type Original,
  type Past,
  type StockLevel,
  type StockOperation,
  sumOfDeltas,
  toIso,
} from '@mbi/domain';

import { allOf, type Shards } from '../storage/shards';

const BLANK = {
  userId: '',
  branchId: '',
  durationMs: null,
  counted: null,
  undoes: null,
  corrects: null,
  note: null,
  tallyId: null,
};

/** A line for what the device does not hold. */
function standIn({ id, itemId, zoneId }: StockLevel, madeAt: string, delta: number): Movement {
  return { ...BLANK, operationId: id, itemId, zoneId, delta, reason: 'other', madeAt };
}

/** Without `original`, it is taken for a movement made just now. */
function linesUndoneBy(undo: StockOperation, original: Original | undefined): Movement[] {
  const { kind, payload, clientCreatedAt } = undo;
  const { at: madeAt = clientCreatedAt, counted = null, tallyId = null } = original ?? {};
  const line = { ...BLANK, operationId: payload.undoes!, itemId: payload.itemId, madeAt, tallyId };
  if (kind === 'stock.adjust') {
    const { zoneId, delta, reason } = payload;
    return [{ ...line, zoneId, delta: 0 - delta, reason, counted }];
  }
  return [
    { ...line, zoneId: payload.toZoneId, delta: -payload.quantity, reason: 'transfer' },
    { ...line, zoneId: payload.fromZoneId, delta: payload.quantity, reason: 'transfer' },
  ];
}

/**
 * The ledger as far as the device can tell it, from the entries that it holds and from each level.
 * What is missing between two counts, or since the last, becomes one flow just after the earlier.
 */
export class RecentLedger implements Ledger, Past {
  private readonly held = new MemoryLedger();
  private readonly linesByLevel = new Map<string, Movement[]>();
  private readonly linesByZone = new Map<string, Movement[]>();
  private readonly byLevel = new Map<string, Ledger>();

  constructor(
    entries: Shards<ActivityEntry>,
    private readonly levelOf: (key: LevelKey) => StockLevel | undefined,
  ) {
    for (const line of allOf(entries).flatMap(movementsOf)) this.add(line);
  }

  /** Adds the older movement that an undo reverses. */
  recall(undo: StockOperation, original: Original | undefined): void {
    for (const line of linesUndoneBy(undo, original)) this.add(line);
  }

  latestLines(key: LevelKey): readonly Movement[] {
    return this.linesByLevel.get(levelIdOf(key)) ?? [];
  }

  /** Among the held entries. */
  lastCountUpTo(key: LevelKey, time: string): Movement | undefined {
    return this.held
      .countsAround(key, time)
      .filter(count => count.madeAt <= time)
      .pop();
  }

  tallyCounts(zoneId: string): readonly Movement[] {
    return this.linesByZone.get(zoneId) ?? [];
  }

  countsAround(key: LevelKey, time: string): readonly Movement[] {
    return this.ledgerOf(key).countsAround(key, time);
  }

  flowBetween(key: LevelKey, after: string | null, upTo: string | null): number {
    return this.ledgerOf(key).flowBetween(key, after, upTo);
  }

  overlaps(act: Act): boolean {
    return this.held.overlaps(act);
  }

  linesAbout(operationId: string): readonly Movement[] {
    return this.held.linesAbout(operationId);
  }

  private add(line: Movement): void {
    this.held.add(line);
    groupLine(this.linesByLevel, levelIdOf(line), line);
    groupLine(this.linesByZone, line.zoneId, line);
    this.byLevel.delete(levelIdOf(line));
  }

  private ledgerOf(key: LevelKey): Ledger {
    const ledger = this.byLevel.get(levelIdOf(key)) ?? this.complete(this.levelOf(key));
    this.byLevel.set(levelIdOf(key), ledger);
    return ledger;
  }

  /** An undo and its original are left out together, since earlier releases dated them apart. */
  private cancelsOut({ operationId, undoes }: Movement): boolean {
    return this.linesAbout(undoes ?? operationId).some(
      other => other.undoes === operationId || other.operationId === undoes,
    );
  }

  private complete(level: StockLevel | undefined): Ledger {
    const ledger = new MemoryLedger();
    if (!level) return ledger;
    const { updatedAt, countedAt } = level;
    for (const line of this.latestLines(level)) {
      // What is dated after the level's own times lay in the server's future, and became a flow.
      const noLongerStands = line.counted !== null && line.madeAt > (countedAt ?? '');
      if (this.cancelsOut(line) || !(isFlow(line) || noLongerStands)) continue;
      ledger.add({ ...line, counted: null, madeAt: earlierOf(line.madeAt, updatedAt) });
    }
    const counts = this.held
      .countsAround(level, updatedAt)
      .filter(count => count.madeAt <= (countedAt ?? ''));

    let previous: Movement | undefined;
    const fillUpTo = (time: string | null, book: number): void => {
      const after = previous?.madeAt ?? null;
      const known = (previous?.counted ?? 0) + ledger.flowBetween(level, after, time);
      ledger.add(standIn(level, toIso(after ? Date.parse(after) + 1 : 0), book - known));
    };
    for (const count of counts) {
      const found = this.linesAbout(count.operationId).filter(
        line => line.counted !== null || line.corrects === count.operationId,
      );
      fillUpTo(count.madeAt, (count.counted ?? 0) - sumOfDeltas(found));
      ledger.add((previous = count));
    }
    if (countedAt === null || countedAt === previous?.madeAt) {
      fillUpTo(null, level.quantity);
      return ledger;
    }
    const counted =
      level.countedQuantity ?? level.quantity - ledger.flowBetween(level, countedAt, null);
    fillUpTo(countedAt, counted);
    // The book before this count is not known, so it is left to the server to find it short.
    ledger.add(standIn(level, countedAt, MAX_QUANTITY));
    previous = { ...standIn(level, countedAt, 0), userId: level.countedBy ?? '', counted };
    ledger.add(previous);
    fillUpTo(null, level.quantity);
    return ledger;
  }
}
