import type { Operation } from '@mbi/domain';

import { add, linesOf, type Quantities } from './arithmetic';
import type { ServerState } from './finalOracle';
import type { Run } from './run';
import type { ShelfEvent } from './shelf';

/** A corrected clock is right to within the network's delay, and smaller errors are left alone. */
const CLOCK_PRECISION_MS = 2_200;

export function bookOf(states: readonly ServerState[]): Quantities {
  const levels = states.flatMap(state => state.stockLevels);
  return new Map(levels.map(level => [level.id, level.quantity]));
}

/** The operation that the server applied for each event, unless it was undone since. */
function standingOperations(run: Run, states: readonly ServerState[]): Map<ShelfEvent, Operation> {
  const { journal, shelf } = run;
  const entries = states.flatMap(({ log }) => log);
  const undoneIds = new Set(entries.map(({ after }) => after && 'undoes' in after && after.undoes));
  const operations = new Map<ShelfEvent, Operation>();
  for (const { operation, outcome } of journal.outcomes.values()) {
    const event = shelf.eventsByOperation.get(operation.id);
    if (!event || outcome.status !== 'applied' || undoneIds.has(operation.id)) continue;
    journal.require(!operations.has(event), `${operation.id} was applied beside its own retry`);
    operations.set(event, operation);
  }
  return operations;
}

/**
 * How far each level's book has to lie from its shelf: by what nobody entered since its last count,
 * such as theft or a change that is still rejected, and by typos that nobody could reverse.
 */
function unrecordedOf({ shelf }: Run, operations: Map<ShelfEvent, Operation>): Quantities {
  const onShelf = new Map(shelf.opening);
  const gaps: Quantities = new Map();
  for (const event of shelf.events) {
    add(onShelf, event.moved);
    add(gaps, event.moved, -1);
    const payload = operations.get(event)?.payload;
    if (payload && 'count' in payload && payload.count) {
      const levelId = payload.itemId + payload.zoneId;
      gaps.set(levelId, payload.count.quantity - (onShelf.get(levelId) ?? 0));
    } else if (payload) add(gaps, linesOf({ payload }));
  }
  return gaps;
}

/** The levels with a change whose wrong time no device could have found, each with the reason. */
function undetectablyMisdated(
  run: Run,
  operations: Map<ShelfEvent, Operation>,
): Map<string, string> {
  const reasons = new Map<string, string>();
  for (const [event, operation] of operations) {
    if (Math.abs(Date.parse(operation.clientCreatedAt) - event.atMs) <= CLOCK_PRECISION_MS)
      continue;
    for (const [levelId] of linesOf(operation)) {
      if (event.isClockErrorHidden) reasons.set(levelId, 'a clock error left no trace');
      if (run.world.counts['server clock jump'])
        reasons.set(levelId, 'the server’s clock was wrong');
    }
  }
  return reasons;
}

/** Checks the book against the shelf, and returns the levels at which they rightly differ. */
export function checkShelf(run: Run, states: readonly ServerState[]): string[] {
  const { world, journal, shelf } = run;
  const book = bookOf(states);
  const operations = standingOperations(run, states);
  const unrecorded = unrecordedOf(run, operations);
  const misdated = undetectablyMisdated(run, operations);
  const levelIds = [...new Set([...book.keys(), ...shelf.quantities.keys()])];
  for (const levelId of levelIds) {
    const [booked, held] = [book.get(levelId) ?? 0, shelf.holds(levelId)];
    const gap = unrecorded.get(levelId) ?? 0;
    const excuse = journal.toldToCount.has(levelId) ? 'the user was told' : misdated.get(levelId);
    if (booked === held + gap) {
      world.note(gap === 0 ? 'level: equal to the shelf' : 'level: off by what was never entered');
    } else if (excuse) world.note(`level: wrong, ${excuse}`, levelId);
    else
      journal.require(
        false,
        `the book is ${booked}, the shelf ${held}, unrecorded ${gap} at ${levelId}`,
      );
  }
  return levelIds.filter(levelId => (book.get(levelId) ?? 0) !== shelf.holds(levelId));
}
