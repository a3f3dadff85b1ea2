import type { Movement } from '../movements';
import { laterOf } from '../time';
import { uncorrectedDelta } from './counts';
import { refuse, type RuleContext } from './rule';

export interface Reversal {
  original: Movement;
  delta: number;
  context: RuleContext;
}

/** Finds the line that an undo names, and the delta that reverses what it really applied. */
export function reversalOf(
  undoes: string,
  isOriginal: (line: Movement) => boolean,
  context: RuleContext,
): Reversal {
  const related = context.books.movementsAbout(undoes);
  const named = related.filter(line => line.operationId === undoes && line.corrects === null);
  if (named.length === 0) refuse('cannot_undo', 'The change to undo was not applied');
  const original = named.find(isOriginal);
  if (!original) refuse('cannot_undo', 'An undo must have the item and zones of its change');
  if (original.undoes) refuse('cannot_undo', 'An undo cannot be undone. Make a new change instead');
  if (related.some(line => line.undoes === undoes)) {
    refuse('cannot_undo', 'That change was already undone');
  }
  return {
    original,
    delta: 0 - uncorrectedDelta(original, related),
    context: { ...context, at: laterOf(context.at, original.madeAt) },
  };
}
