import { readBarcode } from '@mbi/domain';
import bwip from 'bwip-js';

export interface PlacedCode {
  text: string;
  /** Its centre, in pixels from the centre of the picture. */
  x?: number;
  y?: number;
  modulePixels?: number;
  degrees?: number;
  /** The lens's blur, in modules. */
  blur?: number;
  /** As bwip-js names it. By default a barcode's own, and a QR code for any other text. */
  symbology?: string;
}

const [PAPER, INK] = [215, 35];
const BAR_MODULES = 40;
const STEPS_PER_MODULE = 16;

/** How much ink lies at a distance from the middle of the code, in modules. */
type Ink = (along: number, across: number) => number;

function symbologyOf(text: string): string {
  const reading = readBarcode(text);
  if (!reading.valid) return 'qrcode';
  return text.length === 14 ? 'interleaved2of5' : reading.type;
}

function inkOfSquares(text: string): Ink {
  const { pixs, pixx: side } = bwip.raw('qrcode', text, {})[0] as { pixs: number[]; pixx: number };
  return (along, across) => {
    if (Math.max(Math.abs(along), Math.abs(across)) >= side / 2) return 0;
    return pixs[Math.floor(across + side / 2) * side + Math.floor(along + side / 2)]!;
  };
}

function inkOf({ text, blur = 0.2, symbology = symbologyOf(text) }: PlacedCode): Ink {
  if (symbology === 'qrcode') return inkOfSquares(text);
  const widths = (bwip.raw(symbology, text, {})[0] as { sbs: number[] }).sbs;
  const bars = widths.length % 2 === 0 ? widths.slice(0, -1) : widths;
  const sharp = bars.flatMap((width, at) => Array(width * STEPS_PER_MODULE).fill(1 - (at % 2)));
  const sigma = blur * STEPS_PER_MODULE;
  const reach = Math.ceil(3 * sigma);
  const soft = Array.from({ length: sharp.length + 2 * reach }, (_, at) => {
    let ink = 0;
    for (let by = -reach; by <= reach; by++) {
      ink += (sharp[at - reach + by] ?? 0) * Math.exp(-((by / sigma) ** 2) / 2);
    }
    return ink / (sigma * Math.sqrt(2 * Math.PI));
  });
  return (along, across) =>
    Math.abs(across) > BAR_MODULES / 2
      ? 0
      : (soft[Math.round(along * STEPS_PER_MODULE + soft.length / 2)] ?? 0);
}

/** Printed codes as a camera sees them, one byte of brightness a pixel. */
export function drawCodes(codes: PlacedCode[], width: number, height: number): Uint8Array {
  const picture = new Uint8Array(width * height).fill(PAPER);
  for (const code of codes) {
    const { x = 0, y = 0, modulePixels = 2.5, degrees = 0 } = code;
    const inkAt = inkOf(code);
    const cos = Math.cos((degrees * Math.PI) / 180) / modulePixels;
    const sin = Math.sin((degrees * Math.PI) / 180) / modulePixels;
    picture.forEach((brightness, at) => {
      const right = (at % width) - width / 2 - x;
      const down = Math.floor(at / width) - height / 2 - y;
      const ink = inkAt(right * cos + down * sin, down * cos - right * sin);
      picture[at] = brightness - (PAPER - INK) * ink;
    });
  }
  return picture;
}
