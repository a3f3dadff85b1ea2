import {
  isFlow,
  type Ledger,
  levelIdOf,
  type LevelKey,
  MAX_QUANTITY,
  MemoryLedger,
  type Movement,
  movementsOf,
  type StockLevel,
  sumOfDeltas,
  toIso,
  type Unlogged,
} from '@mbi/domain';

/** A line for what the device does not hold. */
function standIn(level: StockLevel, madeAt: string, delta: number): Movement {
  const { id: operationId, itemId, zoneId, branchId } = level;
  const place = { operationId, userId: '', tallyId: null, itemId, zoneId, branchId };
  return { ...place, delta, reason: 'other', madeAt, counted: null, undoes: null, corrects: null };
}

/**
 * The ledger as far as the device can tell it, from the entries that it holds and from each level.
 * What is missing between two counts, or since the last, becomes one flow just after the earlier.
 */
export class RecentLedger implements Ledger {
  private readonly held = new MemoryLedger();
  private readonly heldFlows: Movement[] = [];
  private readonly byLevel = new Map<string, Ledger>();

  constructor(
    entries: readonly Unlogged[],
    private readonly levelOf: (key: LevelKey) => StockLevel | undefined,
  ) {
    for (const line of entries.flatMap(movementsOf)) {
      this.held.add(line);
      if (isFlow(line)) this.heldFlows.push(line);
    }
  }

  countsAround(key: LevelKey, time: string): readonly Movement[] {
    return this.ledgerOf(key).countsAround(key, time);
  }

  flowBetween(key: LevelKey, after: string | null, upTo: string | null): number {
    return this.ledgerOf(key).flowBetween(key, after, upTo);
  }

  linesAbout(operationId: string): readonly Movement[] {
    return this.held.linesAbout(operationId);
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
    const { itemId, zoneId, updatedAt, countedAt } = level;
    // Whatever is dated after the level's own times, the server has found to lie in its future.
    for (const line of this.heldFlows) {
      const isOwn = line.itemId === itemId && line.zoneId === zoneId && line.madeAt <= updatedAt;
      if (isOwn && !this.cancelsOut(line)) ledger.add(line);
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
    const counted = level.quantity - ledger.flowBetween(level, countedAt, null);
    fillUpTo(countedAt, counted);
    // The book before this count is not known, so it is left to the server to find it short.
    ledger.add(standIn(level, countedAt, MAX_QUANTITY));
    ledger.add({ ...standIn(level, countedAt, 0), counted });
    return ledger;
  }
}
