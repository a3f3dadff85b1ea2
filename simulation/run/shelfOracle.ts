import type { Operation } from '@mbi/domain';

import { add, type Line, linesOf, type Quantities } from './arithmetic';
import type { ServerState } from './finalOracle';
import { wasErrorHidden } from './hiddenErrors';
import { hasWrongClocks } from './plan';
import type { Run } from './run';
import type { Report, ShelfEvent } from './shelf';

/** No exchange sets a clock more exactly than the time that it takes, which here is up to this. */
const ROUND_TRIP_MS = 160;

/** What the log says of one event at one level. */
interface Entered {
  event: ShelfEvent;
  operation: Operation;
  levelId: string;
  delta: number;
  counted?: number;
}

export function bookOf(states: readonly ServerState[]): Quantities {
  const levels = states.flatMap(state => state.stockLevels);
  return new Map(levels.map(level => [level.id, level.quantity]));
}

/** Each scan of a line counts from when it was made, whatever time its operation has. */
function enteredBy(operation: Operation, { event, earlier }: Report): Entered[] {
  const { payload } = operation;
  const counted = 'count' in payload ? payload.count?.quantity : undefined;
  return linesOf(operation).flatMap(([levelId, whole]: Line) => {
    const sign = Math.sign(whole);
    const rest = earlier.reduce((left, { units }) => left - sign * units, whole);
    return [
      ...earlier.map(scan => ({ event: scan.event, operation, levelId, delta: sign * scan.units })),
      { event, operation, levelId, delta: rest, counted },
    ];
  });
}

/** All that the server applied and nobody has undone. */
function standingEntries(run: Run, states: readonly ServerState[]): Entered[] {
  const { journal, shelf } = run;
  const log = states.flatMap(state => state.log);
  const undoneIds = new Set(log.map(({ after }) => after && 'undoes' in after && after.undoes));
  const applied = new Set<Report>();
  return [...journal.outcomes.values()].flatMap(({ operation, outcome }) => {
    const report = shelf.reports.get(operation.id);
    if (!report || outcome.status !== 'applied' || undoneIds.has(operation.id)) return [];
    journal.require(!applied.has(report), `${operation.id} was applied beside its own retry`);
    applied.add(report);
    return enteredBy(operation, report);
  });
}

/**
 * How far each level's book has to lie from its shelf: by what nobody entered since its last count,
 * such as theft or a change that is still rejected, and by typos that nobody could reverse.
 */
function unrecordedOf({ shelf }: Run, entries: readonly Entered[]): Quantities {
  const onShelf = new Map(shelf.opening);
  const gaps: Quantities = new Map();
  for (const event of shelf.events) {
    add(onShelf, event.moved);
    add(gaps, event.moved, -1);
    for (const { levelId, delta, counted } of entries.filter(each => each.event === event)) {
      if (counted === undefined) add(gaps, [[levelId, delta]]);
      else gaps.set(levelId, counted - (onShelf.get(levelId) ?? 0));
    }
  }
  return gaps;
}

const datedMs = ({ operation }: Entered): number => Date.parse(operation.clientCreatedAt);

/** Why a level may be wrong, if it may. `entries` are its own. */
function reasonForError(
  run: Run,
  levelId: string,
  entries: readonly Entered[],
): string | undefined {
  const [count] = entries
    .filter(({ counted }) => counted !== undefined)
    .sort((a, b) => b.event.atMs - a.event.atMs);
  // A notice that a count has followed excuses nothing more.
  const isTold = (run.journal.toldToCountAtMs.get(levelId) ?? -1) >= (count?.event.atMs ?? 0);
  if (!hasWrongClocks(run.plan)) return isTold ? 'counted between two scans, and told' : undefined;
  if (isTold) return 'a clock was wrong, and told';

  const isHidden = ({ event }: Entered): boolean => wasErrorHidden(event.phone!, event.atMs);
  for (const other of entries) {
    if (!count || other === count) continue;
    const trueMs = other.event.atMs - count.event.atMs;
    const shownMs = datedMs(other) - datedMs(count);
    if (trueMs > 0 === shownMs > 0) continue;
    if (isHidden(other) || isHidden(count)) return 'a clock error left no trace';
    if (Math.abs(trueMs) <= 2 * ROUND_TRIP_MS && other.event.phone !== count.event.phone)
      return 'counted in the same instant';
  }
  return undefined;
}

/** Checks the book against the shelf, and returns the levels at which they rightly differ. */
export function checkShelf(run: Run, states: readonly ServerState[]): string[] {
  const { world, journal, shelf } = run;
  const book = bookOf(states);
  const entries = standingEntries(run, states);
  const unrecorded = unrecordedOf(run, entries);
  const levelIds = [...new Set([...book.keys(), ...shelf.quantities.keys()])];
  for (const levelId of levelIds) {
    const [booked, held] = [book.get(levelId) ?? 0, shelf.holds(levelId)];
    const gap = unrecorded.get(levelId) ?? 0;
    if (booked === held + gap) {
      world.note(gap === 0 ? 'level: equal to the shelf' : 'level: off by what was never entered');
      continue;
    }
    const own = entries.filter(entry => entry.levelId === levelId);
    const reason = reasonForError(run, levelId, own);
    if (reason) world.note(`level: wrong, ${reason}`, levelId);
    journal.require(
      reason,
      `the book is ${booked}, the shelf ${held}, unrecorded ${gap} at ${levelId}`,
    );
  }
  return levelIds.filter(levelId => (book.get(levelId) ?? 0) !== shelf.holds(levelId));
}
