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
  symbology?: string;
}

const SYMBOLOGIES: Record<number, string> = { 8: 'upce', 12: 'upca', 13: 'ean13' };
const [PAPER, INK] = [215, 35];
const BAR_MODULES = 40;
const STEPS_PER_MODULE = 16;

/** How much ink lies at each distance from the middle of the code, in modules. */
function inkProfile({ text, blur = 0.2, symbology = SYMBOLOGIES[text.length]! }: PlacedCode) {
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
  return (modules: number) => soft[Math.round(modules * STEPS_PER_MODULE + soft.length / 2)] ?? 0;
}

/** Printed codes as a camera sees them, one byte of brightness a pixel. */
export function drawCodes(codes: PlacedCode[], width: number, height: number): Uint8Array {
  const picture = new Uint8Array(width * height).fill(PAPER);
  for (const code of codes) {
    const { x = 0, y = 0, modulePixels = 2.5, degrees = 0 } = code;
    const inkAt = inkProfile(code);
    const cos = Math.cos((degrees * Math.PI) / 180) / modulePixels;
    const sin = Math.sin((degrees * Math.PI) / 180) / modulePixels;
    picture.forEach((brightness, at) => {
      const right = (at % width) - width / 2 - x;
      const down = Math.floor(at / width) - height / 2 - y;
      if (Math.abs(down * cos - right * sin) > BAR_MODULES / 2) return;
      picture[at] = brightness - (PAPER - INK) * inkAt(right * cos + down * sin);
    });
  }
  return picture;
}
