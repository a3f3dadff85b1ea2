import type { Movement } from '../movements';
import { stockLevelIdOf } from '../records';

function append(index: Map<string, Movement[]>, key: string | null, line: Movement): void {
  if (key === null) return;
  const lines = index.get(key);
  if (lines) lines.push(line);
  else index.set(key, [line]);
}

/** Ledger lines in memory, indexed for the two questions that the rules ask of them. */
export class Ledger {
  private readonly byLevel = new Map<string, Movement[]>();
  private readonly byOperation = new Map<string, Movement[]>();

  add(line: Movement): void {
    append(this.byLevel, stockLevelIdOf(line.itemId, line.zoneId), line);
    append(this.byOperation, line.operationId, line);
    append(this.byOperation, line.undoes, line);
    append(this.byOperation, line.corrects, line);
  }

  movementsAfter(itemId: string, zoneId: string, time: string): Movement[] {
    const lines = this.byLevel.get(stockLevelIdOf(itemId, zoneId)) ?? [];
    return lines.filter(line => line.madeAt > time);
  }

  movementsAbout(operationId: string): Movement[] {
    return this.byOperation.get(operationId) ?? [];
  }
}
