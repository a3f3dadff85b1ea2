import type { Point } from '../sighting';

/** A code that one pass over a frame read on one or more lines. */
export interface Vote {
  text: string;
  lines: number;
  centre: Point;
  length: number;
}

/** One wrong line in ten passes the check digit, but the same mistake is rarely made this often. */
const MIN_LINES = 4;
/** Distances, in lengths of a code, within which two readings are of the same code or of neighbours. */
const SAME_PLACE = 0.25;
const NEARBY = 1;

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function merged(a: Vote, b: Vote): Vote {
  const lines = a.lines + b.lines;
  const mean = (axis: keyof Point): number =>
    (a.centre[axis] * a.lines + b.centre[axis] * b.lines) / lines;
  return { ...a, lines, centre: { x: mean('x'), y: mean('y') } };
}

/** A wrong read is worse than none, so a disputed place yields nothing without a clear majority. */
function isOutvoted(code: Vote, rival: Vote): boolean {
  const apart = distance(code.centre, rival.centre) / Math.max(code.length, rival.length);
  if (apart < SAME_PLACE) return code.lines < 2 * rival.lines;
  return apart < NEARBY && 3 * code.lines < rival.lines;
}

/** The codes that the votes bear out, each with all of its lines. */
export function elect(votes: readonly Vote[]): Vote[] {
  const codes: Vote[] = [];
  for (const vote of votes) {
    const at = codes.findIndex(
      ({ text, centre, length }) =>
        text === vote.text && distance(centre, vote.centre) < NEARBY * length,
    );
    if (at < 0) codes.push(vote);
    else codes[at] = merged(codes[at]!, vote);
  }
  return codes.filter(
    code =>
      code.lines >= MIN_LINES &&
      !codes.some(rival => rival.text !== code.text && isOutvoted(code, rival)),
  );
}
