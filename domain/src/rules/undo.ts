import type { Original } from '../activity';
import { type Movement, sumOfDeltas } from '../movements';
import { laterOf } from '../time';
import { refuse, type RuleContext } from './rule';

export interface Reversal {
  original: Movement;
  delta: number;
  context: RuleContext;
}

/** What the entry of an undo says of the line that it undoes. */
export function summaryOf({ madeAt, counted, tallyId }: Movement): Original {
  return { at: madeAt, counted, ...(tallyId && { tallyId }) };
}

/** Finds the line that an undo names, and the delta that reverses what it really applied. */
export function reversalOf(
  undoes: string,
  isOriginal: (line: Movement) => boolean,
  context: RuleContext,
): Reversal {
  const related = context.books.ledger.linesAbout(undoes);
  const named = related.filter(line => line.operationId === undoes);
  if (named.length === 0) refuse('cannot_undo', 'The change to undo was not applied');
  if (named.some(line => line.undoes)) {
    refuse('cannot_undo', 'An undo cannot be undone. Make a new change instead');
  }
  const original = named.find(line => line.corrects === null && isOriginal(line));
  if (!original) refuse('cannot_undo', 'An undo must have the item and zones of its change');
  if (related.some(line => line.undoes === undoes)) {
    refuse('cannot_undo', 'That change was already undone');
  }
  const corrections = related.filter(line => line.corrects === undoes);
  return {
    original,
    delta: 0 - sumOfDeltas([original, ...corrections]),
    context: { ...context, at: laterOf(context.at, original.madeAt) },
  };
}
