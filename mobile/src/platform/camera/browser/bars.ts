/** One way to tell bars from spaces. Which works depends on the blur, the noise and the light. */
export interface Treatment {
  /** The blur to undo, in pixels, and how strongly. A negative strength smooths instead. */
  radius: number;
  strength: number;
  /** The smallest swing that counts as a bar, as a share of the contrast around it. */
  minSwing: number;
  /** How far an edge may move from halfway between its extremes (0) towards mid-grey (below 1). */
  pull: number;
}

export interface Span {
  start: number;
  end: number;
}

interface Envelope {
  light: Float32Array;
  dark: Float32Array;
}

/** Redrawn lines are this much wider, so that edges keep their place between two pixels. */
export const REDRAW_SCALE = 3;
/** Swings below this many grey levels are sensor noise. */
const NOISE_FLOOR = 4;
/** Local contrast is measured over about this share of a line. */
const NEIGHBOURHOOD = 1 / 5;

/** Two passes of a [1 2 1] filter for each square pixel of radius come close to a Gaussian blur. */
function blurred(line: Float32Array, radius: number): Float32Array {
  const result = line.slice();
  for (let pass = 0; pass < 2 * radius * radius; pass++) {
    let before = result[0]!;
    for (let at = 0; at < result.length - 1; at++) {
      const value = result[at]!;
      result[at] = (before + 2 * value + result[at + 1]!) / 4;
      before = value;
    }
  }
  return result;
}

/** The brightness of paper and of ink around each sample. Both fade with distance. */
function envelopeOf(line: Float32Array): Envelope {
  const fade = 1 / (line.length * NEIGHBOURHOOD);
  const envelope = { light: line.slice(), dark: line.slice() };
  for (const step of [1, -1]) {
    let at = step > 0 ? 0 : line.length - 1;
    let light = line[at]!;
    let dark = light;
    for (; at >= 0 && at < line.length; at += step) {
      const faded = (light - dark) * fade;
      light = Math.max(line[at]!, light - faded);
      dark = Math.min(line[at]!, dark + faded);
      envelope.light[at] = Math.max(envelope.light[at]!, light);
      envelope.dark[at] = Math.min(envelope.dark[at]!, dark);
    }
  }
  return envelope;
}

/** Kept within the envelope: a halo beside the first bar would pass for a bar of its own. */
function sharpened(
  line: Float32Array,
  { light, dark }: Envelope,
  treatment: Treatment,
): Float32Array {
  const result = blurred(line, treatment.radius);
  for (let at = 0; at < line.length; at++) {
    const value = line[at]! + treatment.strength * (line[at]! - result[at]!);
    result[at] = Math.max(dark[at]!, Math.min(light[at]!, value));
  }
  return result;
}

/** The middles of spaces and bars in turn, starting with a space. */
function turningPoints(line: Float32Array, { light, dark }: Envelope, minSwing: number): number[] {
  const points: number[] = [];
  let extreme = 0;
  let sign = 1;
  for (let at = 1; at < line.length; at++) {
    const swing = sign * (line[extreme]! - line[at]!);
    if (swing < 0) extreme = at;
    else if (swing > NOISE_FLOOR && swing > minSwing * (light[at]! - dark[at]!)) {
      points.push(extreme);
      extreme = at;
      sign = -sign;
    }
  }
  return [...points, extreme];
}

/** Where the line passes from one turning point to the next. */
function edgeBetween(
  line: Float32Array,
  envelope: Envelope,
  from: number,
  to: number,
  pull: number,
): number {
  const middle = (from + to) >> 1;
  const halfway = (line[from]! + line[to]!) / 2;
  const reach = (pull * Math.abs(line[to]! - line[from]!)) / 2;
  const midGrey = (envelope.light[middle]! + envelope.dark[middle]!) / 2;
  const level = Math.max(halfway - reach, Math.min(halfway + reach, midGrey));
  const sign = Math.sign(line[to]! - line[from]!);
  let at = from;
  while (sign * (line[at + 1]! - level) < 0) at++;
  return at + (level - line[at]!) / (line[at + 1]! - line[at]!);
}

/**
 * Edges are placed between neighbouring extremes, not at one threshold, so thin bars survive
 * blur, shadow and glare.
 */
export function barsOf(original: Float32Array, treatment: Treatment): Span[] {
  const envelope = envelopeOf(original);
  const line = sharpened(original, envelope, treatment);
  const points = turningPoints(line, envelope, treatment.minSwing);
  const edgeAfter = (point: number): number =>
    edgeBetween(line, envelope, points[point]!, points[point + 1]!, treatment.pull);
  const bars: Span[] = [];
  for (let bar = 1; bar + 1 < points.length; bar += 2) {
    bars.push({ start: edgeAfter(bar - 1), end: edgeAfter(bar) });
  }
  return bars;
}

/** Draws each line's bars in pure black and white, one row each. */
export function redraw(rows: readonly Span[][], lineLength: number): ImageData {
  const width = lineLength * REDRAW_SCALE;
  const pixels = new Uint32Array(width * rows.length).fill(0xffffffff);
  rows.forEach((bars, row) => {
    const pixelAt = (position: number): number => row * width + Math.round(position * REDRAW_SCALE);
    for (const { start, end } of bars) pixels.fill(0, pixelAt(start), pixelAt(end));
  });
  return {
    data: new Uint8ClampedArray(pixels.buffer),
    width,
    height: rows.length,
    colorSpace: 'srgb',
  };
}
