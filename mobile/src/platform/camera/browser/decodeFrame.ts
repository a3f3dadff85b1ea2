import { readBarcodes, type ReaderOptions, type ReadResult } from 'zxing-wasm/reader';

import { type Point, type Sighting, sightingsInView } from '../sighting';
import { barsOf, redraw, REDRAW_SCALE, type Span, type Treatment } from './bars';
import { matchDigits, symbolSpans } from './matchDigits';
import { angleAcrossBars, LINE_COUNT, type Scanlines, scanlinesOf, toGrey } from './scanlines';
import { elect, type Vote } from './votes';

const AS_SEEN: ReaderOptions = { formats: ['EAN13', 'UPCA', 'UPCE'], tryInvert: false };
const REDRAWN: ReaderOptions = {
  ...AS_SEEN,
  binarizer: 'FixedThreshold',
  minLineCount: 1,
  tryRotate: false,
  tryDownscale: false,
};

/** From sharp to blurred, and last for grainy frames. */
const TREATMENTS: readonly (Treatment & { matchesShapes?: true })[] = [
  { radius: 0, strength: 0, minSwing: 0.1, pull: 0, matchesShapes: true },
  { radius: 1, strength: 1.5, minSwing: 0.15, pull: 0 },
  { radius: 2, strength: 1.5, minSwing: 0.2, pull: 0.5 },
  { radius: 1, strength: 4, minSwing: 0.2, pull: 0.5 },
  { radius: 2, strength: 4, minSwing: 0.3, pull: 0.5 },
  { radius: 3, strength: 3, minSwing: 0.3, pull: 0.5 },
  { radius: 1, strength: -1, minSwing: 0.1, pull: 0.5 },
];
/** With this many agreeing lines, further treatments would only cost time. */
const CONCLUSIVE_LINES = 16;
/** A view with fewer bars than this on every line, such as a wall, is given up at once. */
const MIN_BARS = 8;
/** Bounds the time spent on a frame full of stripes. */
const MAX_SHAPE_MATCHES = 48;

/** ZXing expands a UPC-E, and keeps the eight printed digits aside. */
function printedText({ format, text, extra }: ReadResult): string {
  return format === 'UPCE' ? (JSON.parse(extra) as { UPCE: string }).UPCE : text;
}

function voteOf(text: string, lines: number, start: Point, end: Point): Vote {
  const centre = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  return { text, lines, centre, length: Math.hypot(end.x - start.x, end.y - start.y) };
}

async function readAsSeen(frame: ImageData): Promise<Vote[]> {
  // ZXing reads up to 256 lines of a whole frame. So close together, they share their mistakes.
  const lineWeight = LINE_COUNT / 256;
  return (await readBarcodes(frame, AS_SEEN)).map(result => {
    const { topLeft, bottomRight } = result.position;
    return voteOf(printedText(result), result.lineCount * lineWeight, topLeft, bottomRight);
  });
}

async function readRedrawn(rows: Span[][], { lines, pointAt }: Scanlines): Promise<Vote[]> {
  const place = ({ x, y }: Point): Point => pointAt(x / REDRAW_SCALE, y);
  return (await readBarcodes(redraw(rows, lines[0]!.length), REDRAWN)).map(result => {
    const { topLeft, bottomRight } = result.position;
    return voteOf(printedText(result), result.lineCount, place(topLeft), place(bottomRight));
  });
}

/** Lines that fail the check digit vote too: they are evidence that the code is hard to make out. */
function readByShape(rows: Span[][], { lines, pointAt }: Scanlines): Vote[] {
  const offCentre = (row: number): number => Math.abs(row - LINE_COUNT / 2);
  return rows
    .flatMap((bars, row) => symbolSpans(bars).map(span => ({ span, row })))
    .sort((a, b) => offCentre(a.row) - offCentre(b.row))
    .slice(0, MAX_SHAPE_MATCHES)
    .flatMap(({ span, row }) => {
      const text = matchDigits(lines[row]!, span);
      return text ? [voteOf(text, 1, pointAt(span.start, row), pointAt(span.end, row))] : [];
    });
}

/** The codes in one camera frame, at any angle. `prepareZXingModule` must have been called. */
export async function decodeFrame(frame: ImageData): Promise<Sighting[]> {
  const grey = toGrey(frame);
  const scanlines = scanlinesOf(grey, angleAcrossBars(grey));
  const votes = await readAsSeen(frame);
  for (const treatment of TREATMENTS) {
    const rows = scanlines.lines.map(line => barsOf(line, treatment));
    if (rows.every(bars => bars.length < MIN_BARS)) break;
    votes.push(...(await readRedrawn(rows, scanlines)));
    if (elect(votes).some(code => code.lines >= CONCLUSIVE_LINES)) break;
    if (treatment.matchesShapes) votes.push(...readByShape(rows, scanlines));
  }
  return sightingsInView(elect(votes), frame, frame);
}
