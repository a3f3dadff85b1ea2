import type { Span } from './bars';
import {
  MARGIN_MODULES,
  SAMPLES_PER_MODULE,
  SETS_BY_FIRST_DIGIT,
  type Shape,
  type Slot,
  SLOTS,
  standardise,
  SYMBOL_MODULES,
} from './digitShapes';

/** A reading of the symbol so far. */
interface Path {
  position: number;
  moduleWidth: number;
  misfit: number;
  digits: string;
  sets: string;
}

/** Perspective and round packs make modules grow or shrink along the code. */
const FIRST_WIDTHS = [0.8, 0.9, 1, 1.1];
const WIDTH_STEPS = [0.93, 0.965, 1, 1.035, 1.07];
const STRETCH_COST = 5;
const PATHS_KEPT = 8;
const MAX_MEAN_MISFIT = 0.15;
/** A symbol has 30 bars. Blur merges some, and noise adds some. */
const BARS = { least: 14, most: 32 };
const MIN_MARGIN_MODULES = 2.5;
const MAX_SPACE_MODULES = 6.5;

/** Runs of bars that have the proportions of an EAN-13 and a margin on both sides. */
export function symbolSpans(bars: readonly Span[]): Span[] {
  const spaceBefore = (index: number): number =>
    (bars[index]?.start ?? Infinity) - (bars[index - 1]?.end ?? -Infinity);
  const spans: Span[] = [];
  bars.forEach(({ start }, first) => {
    let widest = 0;
    for (let last = first + 1; last < Math.min(bars.length, first + BARS.most); last++) {
      const { end } = bars[last]!;
      const moduleWidth = (end - start) / SYMBOL_MODULES;
      const margin = Math.min(spaceBefore(first), spaceBefore(last + 1));
      widest = Math.max(widest, spaceBefore(last));
      const hasMargins = margin > Math.max(MIN_MARGIN_MODULES * moduleWidth, 0.8 * widest);
      const isDense = last - first + 1 >= BARS.least && widest < MAX_SPACE_MODULES * moduleWidth;
      if (hasMargins && isDense && moduleWidth >= 1) spans.push({ start, end });
    }
  });
  return spans;
}

/** `moduleWidth` is negative when reading backwards. */
function bestShape(
  line: Float32Array,
  { position, moduleWidth }: Path,
  { shapes }: Slot,
  seen: Float32Array,
): { shape: Shape; likeness: number } {
  for (let at = 0; at < seen.length; at++) {
    const wanted = position + ((at + 0.5) / SAMPLES_PER_MODULE - 0.5) * moduleWidth;
    const x = Math.max(0, Math.min(line.length - 1.001, wanted));
    seen[at] = line[x | 0]! + (line[(x | 0) + 1]! - line[x | 0]!) * (x - (x | 0));
  }
  standardise(seen);
  const best = { shape: shapes[0]!, likeness: -1 };
  for (const shape of shapes) {
    let likeness = 0;
    for (let at = 0; at < seen.length; at++) likeness += seen[at]! * shape.profile[at]!;
    if (likeness > best.likeness) Object.assign(best, { shape, likeness });
  }
  return best;
}

function extend(line: Float32Array, paths: readonly Path[], slot: Slot): Path[] {
  const seen = new Float32Array(slot.shapes[0]!.profile.length);
  const bestByEnd = new Map<number, Path>();
  for (const path of paths) {
    for (const step of WIDTH_STEPS) {
      const next = { ...path, moduleWidth: path.moduleWidth * step };
      const { shape, likeness } = bestShape(line, next, slot, seen);
      next.position += slot.modules * next.moduleWidth;
      next.misfit += 1 - likeness + STRETCH_COST * (step - 1) ** 2;
      next.digits += shape.digit;
      next.sets += shape.set;
      const end = Math.round((4 * next.position) / paths[0]!.moduleWidth);
      if (next.misfit < (bestByEnd.get(end)?.misfit ?? Infinity)) bestByEnd.set(end, next);
    }
  }
  return [...bestByEnd.values()].sort((a, b) => a.misfit - b.misfit).slice(0, PATHS_KEPT);
}

function follow(line: Float32Array, { start, end }: Span): Path | undefined {
  const meanWidth = (end - start) / SYMBOL_MODULES;
  let paths = FIRST_WIDTHS.flatMap(share =>
    [-0.4, 0, 0.4].map(shift => ({
      position: start + (shift - MARGIN_MODULES * share) * meanWidth,
      moduleWidth: meanWidth * share,
      misfit: 0,
      digits: '',
      sets: '',
    })),
  );
  for (const slot of SLOTS) {
    paths = extend(line, paths, slot);
    if (paths[0]!.misfit > MAX_MEAN_MISFIT * SLOTS.length) return undefined;
  }
  return paths.find(
    ({ position, moduleWidth }) => Math.abs((position - end) / moduleWidth - MARGIN_MODULES) < 1.5,
  );
}

/**
 * Reads an EAN-13 or UPC-A by comparing grey levels with each digit's shape, which still works
 * when thin bars have blurred away. The check digit plays no part, so it remains a real check.
 */
export function matchDigits(line: Float32Array, { start, end }: Span): string | null {
  for (const direction of [
    { start, end },
    { start: end, end: start },
  ]) {
    const path = follow(line, direction);
    const firstDigit = SETS_BY_FIRST_DIGIT.indexOf(path?.sets ?? '');
    if (path && firstDigit >= 0) return `${firstDigit}${path.digits}`;
  }
  return null;
}
