import { Draft, outcomeOf } from '@mbi/domain';

import type { Caller } from '../auth/sessions';
import type { OutcomeRow } from '../database/tables';
import type { Commit } from '../writing/commit';
import { recordRowsOf } from '../writing/recordRows';
import type { Decided } from './planning/attempt';
import { Catalogue } from './planning/catalogue';

/** An import only adds codes, so it does not matter what its items were before. */
const NO_BOOKS = new Catalogue();

function draftOf(decided: readonly Decided[]): Draft {
  const draft = new Draft(NO_BOOKS);
  for (const { effects } of decided) {
    effects.branches?.forEach(branch => draft.branches.set(branch.id, branch));
    effects.zones?.forEach(zone => draft.zones.set(zone.id, zone));
    effects.items?.forEach(item => draft.items.set(item.id, item));
    effects.levels?.forEach(level => draft.levels.set(level.id, level));
    draft.entries.push(...effects.entries);
  }
  return draft;
}

/**
 * Writes what the rules decided inside this commit's lock. Nobody can send these operations again,
 * so only a count keeps its outcome: that is how an undo finds it.
 */
export async function saveDecided(
  commit: Commit,
  caller: Caller,
  decided: readonly Decided[],
): Promise<void> {
  const draft = draftOf(decided);
  const records = recordRowsOf(commit, draft, NO_BOOKS);
  const [entries, lines] = commit.logRowsOf(draft.entries);
  const positions = new Map(lines.rows.map(line => [line.operationId, line.position]));
  const outcomes = decided
    .filter(({ operation }) => positions.has(operation.id))
    .map(({ operation: { id, companyId }, effects }): OutcomeRow => ({
      companyId,
      userId: caller.id,
      operationId: id,
      stamp: commit.nextStamp(),
      status: 'applied',
      outcome: JSON.stringify(outcomeOf(id, { effects })),
      receivedAt: commit.nowMs,
      kind: null,
      payload: null,
      madeAt: null,
      firstPosition: positions.get(id)!,
      lastPosition: positions.get(id)!,
    }));
  const { type, entityId } = draft.entries.at(-1)!;
  commit.announce(type.replace(/_.*/, ''), entityId);
  await commit.saveRows(...records, entries, lines, { table: 'outcomes', rows: outcomes });
}
