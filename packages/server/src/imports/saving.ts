import { Draft, isStockOperation, outcomeOf } from '@mbi/domain';

import type { Caller } from '../auth/sessions';
import type { Commit } from '../writing/commit';
import { saveDraft } from '../writing/saveDraft';
import { submissionOf } from '../writing/submission';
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
export function saveDecided(commit: Commit, caller: Caller, decided: readonly Decided[]): void {
  const draft = draftOf(decided);
  const counts = decided
    .filter(({ operation }) => isStockOperation(operation))
    .map(({ operation, effects }) => ({
      caller,
      submission: submissionOf(operation),
      outcome: outcomeOf(operation.id, { effects }),
    }));
  saveDraft(commit, draft, NO_BOOKS, counts);
  const { type, entityId } = draft.entries.at(-1)!;
  commit.announce(type.replace(/_.*/, ''), entityId);
}
