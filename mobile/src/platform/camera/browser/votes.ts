import type { Point, Size } from '../sighting';

/** A code that one pass over a frame read on one or more lines. */
export interface Vote {
  text: string;
  lines: number;
  start: Point;
  end: Point;
}

/** All the votes for one code in one place. */
interface Code extends Pick<Vote, 'text' | 'lines'> {
  centre: Point;
  length: number;
}

/** One wrong line in ten passes the check digit, but the same mistake is rarely made this often. */
const MIN_LINES = 4;
/** Distances, in lengths of a code, within which two readings are of the same code or of neighbours. */
const SAME_PLACE = 0.25;
const NEARBY = 1;
/** The blank margin that a UPC-E must have, as a share of its length. */
const UPCE_MARGIN = 7 / 51;

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** The left half of an EAN-13 that the frame's edge cuts off can be a valid UPC-E. */
function mayBeCutOff({ text, start, end }: Vote, { width, height }: Size): boolean {
  const margins = [between(start, end, -UPCE_MARGIN), between(start, end, 1 + UPCE_MARGIN)];
  return text.length === 8 && margins.some(({ x, y }) => x < 0 || y < 0 || x > width || y > height);
}

function merged(a: Code, b: Code): Code {
  const lines = a.lines + b.lines;
  return { ...a, lines, centre: between(a.centre, b.centre, b.lines / lines) };
}

/** A wrong read is worse than none, so a disputed place yields nothing without a clear majority. */
function isOutvoted(code: Code, rival: Code): boolean {
  const apart = distance(code.centre, rival.centre) / Math.max(code.length, rival.length);
  if (apart < SAME_PLACE) return code.lines < 2 * rival.lines;
  return apart < NEARBY && 3 * code.lines < rival.lines;
}

/** The codes that the votes bear out, each with all of its lines. */
export function elect(votes: readonly Vote[], frame: Size): Code[] {
  const codes: Code[] = [];
  for (const cast of votes) {
    if (mayBeCutOff(cast, frame)) continue;
    const { start, end } = cast;
    const vote = { ...cast, centre: between(start, end, 0.5), length: distance(start, end) };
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
