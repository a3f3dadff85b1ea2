import type { Point, Size } from '../sighting';

/** One brightness value for each pixel, row by row. */
export interface GreyImage extends Size {
  values: Uint8Array;
}

/** Parallel lines of brightness, laid across the bars of a code. */
export interface Scanlines {
  lines: Float32Array[];
  /** Where a sample of a line lies in the image. */
  pointAt(sample: number, line: number): Point;
}

export const LINE_COUNT = 64;
/** Each sample is the mean of this many pixels along the bars, which evens out sensor noise. */
const LINE_THICKNESS = 2;
const ANGLE_BINS = 60;

export function toGrey({ data, width, height }: Size & { data: Uint8ClampedArray }): GreyImage {
  const values = new Uint8Array(width * height);
  for (let pixel = 0, at = 0; pixel < values.length; pixel++, at += 4) {
    values[pixel] = (77 * data[at]! + 150 * data[at + 1]! + 29 * data[at + 2]!) >> 8;
  }
  return { values, width, height };
}

/** The mean gradient of a square, as a vector of twice its angle, so that both sides of a bar add up. */
function grainOf({ values, width }: GreyImage, corner: Point, side: number): Point {
  const grain = { x: 0, y: 0 };
  for (let y = corner.y; y < corner.y + side; y += 2) {
    for (let at = y * width + corner.x, end = at + side; at < end; at++) {
      const falling = values[at + width + 1]! - values[at]!;
      const rising = values[at + 1]! - values[at + width]!;
      const dx = falling + rising;
      const dy = falling - rising;
      grain.x += dx * dx - dy * dy;
      grain.y += 2 * dx * dy;
    }
  }
  return grain;
}

/** The direction across the bars, in radians: the one that most of the striped patches share. */
export function angleAcrossBars(image: GreyImage): number {
  const side = 16;
  const bins = Array.from({ length: ANGLE_BINS }, () => ({ x: 0, y: 0 }));
  for (let y = 0; y + side < image.height; y += side) {
    for (let x = 0; x + side < image.width; x += side) {
      const grain = grainOf(image, { x, y }, side);
      // The root keeps one hard edge, such as a box's, from outweighing many faint bars.
      const damping = Math.sqrt(Math.hypot(grain.x, grain.y)) || 1;
      const turn = Math.atan2(grain.y, grain.x) / (2 * Math.PI) + 1;
      for (let spread = -2; spread <= 2; spread++) {
        const bin = bins[(Math.round(turn * ANGLE_BINS) + spread) % ANGLE_BINS]!;
        bin.x += grain.x / damping;
        bin.y += grain.y / damping;
      }
    }
  }
  const strongest = bins.reduce((a, b) => (Math.hypot(b.x, b.y) > Math.hypot(a.x, a.y) ? b : a));
  return Math.atan2(strongest.y, strongest.x) / 2;
}

/** Interpolates between pixels. Beyond the image its border goes on. */
function brightnessAt({ values, width, height }: GreyImage, anyX: number, anyY: number): number {
  const x = Math.max(0, Math.min(width - 1.001, anyX));
  const y = Math.max(0, Math.min(height - 1.001, anyY));
  const right = x - (x | 0);
  const down = y - (y | 0);
  const at = (y | 0) * width + (x | 0);
  const upper = values[at]! * (1 - right) + values[at + 1]! * right;
  const lower = values[at + width]! * (1 - right) + values[at + width + 1]! * right;
  return upper * (1 - down) + lower * down;
}

export function scanlinesOf(image: GreyImage, angle: number): Scanlines {
  const { width, height } = image;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const length = Math.round(width * Math.abs(cos) + height * Math.abs(sin));
  const spacing = (width * Math.abs(sin) + height * Math.abs(cos)) / LINE_COUNT;
  const pointAt = (sample: number, line: number): Point => {
    const along = sample - length / 2;
    const across = (line + 0.5 - LINE_COUNT / 2) * spacing;
    return {
      x: width / 2 + along * cos - across * sin,
      y: height / 2 + along * sin + across * cos,
    };
  };
  const lines = Array.from({ length: LINE_COUNT }, (_, line) => {
    const samples = new Float32Array(length);
    for (let strand = 0; strand < LINE_THICKNESS; strand++) {
      const start = pointAt(0, line + (strand - (LINE_THICKNESS - 1) / 2) / spacing);
      for (let at = 0; at < length; at++) {
        samples[at]! +=
          brightnessAt(image, start.x + at * cos, start.y + at * sin) / LINE_THICKNESS;
      }
    }
    return samples;
  });
  return { lines, pointAt };
}
