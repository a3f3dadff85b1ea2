import { readBarcode } from '@mbi/domain';
import { readBarcodes, type ReaderOptions, type ReadResult } from 'zxing-wasm/reader';

import {
  type Found,
  isCaseCode,
  isLabel,
  type Point,
  type Sighting,
  sightingsInView,
} from '../sighting';
import { barsOf, redraw, REDRAW_SCALE, type Span, type Treatment } from './bars';
import { matchDigits, symbolSpans } from './matchDigits';
import { angleAcrossBars, LINE_COUNT, type Scanlines, scanlinesOf, toGrey } from './scanlines';
import { between, elect, type Vote } from './votes';

const BAR_FORMATS = ['EAN13', 'UPCA', 'UPCE', 'EAN8', 'ITF'] as const;
const AS_SEEN: ReaderOptions = { formats: [...BAR_FORMATS, 'QRCodeModel2'], tryInvert: false };
const REDRAWN: ReaderOptions = {
  ...AS_SEEN,
  formats: [...BAR_FORMATS],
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

function voteOf(result: ReadResult, lines: number, place = (point: Point) => point): Vote {
  const { topLeft, bottomLeft, topRight, bottomRight } = result.position;
  const start = place(between(topLeft, bottomLeft, 0.5));
  return {
    text: printedText(result),
    lines,
    start,
    end: place(between(topRight, bottomRight, 0.5)),
  };
}

const isQrCode = ({ symbology }: ReadResult): boolean => symbology === 'QRCode';

function isOurs({ symbology, text }: ReadResult): boolean {
  // ITF has no fixed length, so part of a code can read as a shorter one.
  if (symbology === 'ITF') return isCaseCode(text) && readBarcode(text).valid;
  return symbology !== 'QRCode' || isLabel(text);
}

async function readAsSeen(frame: ImageData): Promise<{ votes: Vote[]; qrCodes: Found[] }> {
  // ZXing reads up to 256 lines of a whole frame. So close together, they share their mistakes.
  const lineWeight = LINE_COUNT / 256;
  const results = (await readBarcodes(frame, AS_SEEN)).filter(isOurs);
  return {
    votes: results
      .filter(result => !isQrCode(result))
      .map(result => voteOf(result, result.lineCount * lineWeight)),
    // Its error correction makes one reading of a QR code certain.
    qrCodes: results.filter(isQrCode).map(({ text, position }) => ({
      text,
      centre: between(position.topLeft, position.bottomRight, 0.5),
    })),
  };
}

async function readRedrawn(rows: Span[][], { lines, pointAt }: Scanlines): Promise<Vote[]> {
  const place = ({ x, y }: Point): Point => pointAt(x / REDRAW_SCALE, y);
  const results = await readBarcodes(redraw(rows, lines[0]!.length), REDRAWN);
  return results.filter(isOurs).map(result => voteOf(result, result.lineCount, place));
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
      return text
        ? [{ text, lines: 1, start: pointAt(span.start, row), end: pointAt(span.end, row) }]
        : [];
    });
}

/** The codes in one camera frame, at any angle. `prepareZXingModule` must have been called. */
export async function decodeFrame(frame: ImageData): Promise<Sighting[]> {
  const grey = toGrey(frame);
  const scanlines = scanlinesOf(grey, angleAcrossBars(grey));
  const { votes, qrCodes } = await readAsSeen(frame);
  for (const treatment of TREATMENTS) {
    const rows = scanlines.lines.map(line => barsOf(line, treatment));
    if (rows.every(bars => bars.length < MIN_BARS)) break;
    votes.push(...(await readRedrawn(rows, scanlines)));
    if (elect(votes, frame).some(code => code.lines >= CONCLUSIVE_LINES)) break;
    if (treatment.matchesShapes) votes.push(...readByShape(rows, scanlines));
  }
  // A case's code and a unit's are printed side by side, and are no rival readings of one code.
  const cases = votes.filter(({ text }) => isCaseCode(text));
  const units = votes.filter(({ text }) => !isCaseCode(text));
  return sightingsInView(
    [...elect(cases, frame), ...elect(units, frame), ...qrCodes],
    frame,
    frame,
  );
}
