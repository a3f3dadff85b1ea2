import { earlierOf, Ledger, type StockLevel, toIso } from '@mbi/domain';

import { prepared } from '../database/prepared';
import { movementOf } from '../database/rows';
import type { MovementRow, OutcomeRow } from '../database/tables';
import { type Commit, keysOf } from './commit';
import type { Needs } from './needs';

const findLinesAfter = prepared(
  (db, line: Pick<MovementRow, 'companyId' | 'itemId' | 'zoneId' | 'madeAt'>) => {
    const entries = db
      .selectFrom('activity')
      .select('position')
      .where('companyId', '=', line.companyId)
      .where('itemId', '=', line.itemId)
      .where('at', '>', line.madeAt);
    return db
      .selectFrom('movements')
      .selectAll()
      .where('companyId', '=', line.companyId)
      .where('position', 'in', entries)
      .where('zoneId', '=', line.zoneId);
  },
);

function positionsOf({ firstPosition: first, lastPosition: last }: OutcomeRow): number[][] {
  if (first === null || last === null) return [];
  return Array.from({ length: last - first + 1 }, (_, offset) => [first + offset]);
}

/** The ledger lines that undos name, and those made after an operation that arrives late. */
export async function loadLedger(
  commit: Commit,
  needs: Needs,
  levels: ReadonlyMap<string, StockLevel>,
): Promise<Ledger> {
  const undoneIds = keysOf(needs.undoneIds);
  const originals = await commit.findRows('outcomes', ['operationId'], undoneIds);
  const found = [
    await commit.findRows('movements', ['position'], originals.flatMap(positionsOf)),
    await commit.findRows('movements', ['undoes'], undoneIds),
    await commit.findRows('movements', ['corrects'], undoneIds),
  ];
  const now = toIso(commit.nowMs);
  for (const [id, { earliestAt, hasCount }] of needs.levels) {
    const level = levels.get(id);
    const at = earlierOf(earliestAt, now);
    // A count in the batch makes the operations behind it look back too, so it loads for them all.
    if (level && (hasCount ? level.updatedAt : (level.countedAt ?? '')) > at) {
      found.push(await findLinesAfter(commit.tx, { ...level, madeAt: Date.parse(at) }));
    }
  }
  const distinct = new Map(found.flat().map(row => [`${row.position}.${row.line}`, row]));
  const ledger = new Ledger();
  for (const row of [...distinct.values()].sort(
    (a, b) => a.position - b.position || a.line - b.line,
  )) {
    ledger.add(movementOf(row));
  }
  return ledger;
}
