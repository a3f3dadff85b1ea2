import { readFileSync } from 'node:fs';

import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { prepareZXingModule } from 'zxing-wasm/reader';

import { decodeFrame } from '../../mobile/src/platform/camera/browser/decodeFrame';

const DPI = 200;
const pixels = (mm: number) => Math.round((mm / 25.4) * DPI);

function inkIn(rgba: Uint8Array) {
  let dots = 0;
  for (let at = 0; at < rgba.length; at += 4) if (rgba[at]! < 250) dots++;
  return dots;
}

/** Where the maker of a sheet cuts its labels, in millimetres from the top left corner. */
export interface Template {
  left: number;
  top: number;
  width: number;
  height: number;
  columnPitch: number;
  rows: number;
}

/** Each page's size in millimetres, what the app reads on each label, and the ink that is on none. */
export async function readPrintedLabels(pdf: Buffer, template: Template) {
  const wasmBinary = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBinary).buffer } });
  const library = await PDFiumLibrary.init();
  const pages = [];
  for (const page of (await library.loadDocument(pdf)).pages()) {
    const { data, width, height } = await page.render({ scale: DPI / 72, render: 'bitmap' });
    let strayInk = inkIn(data);
    const reads: string[] = [];
    for (let place = 0; place < 3 * template.rows; place++) {
      // A millimetre of each edge is left out, for a printer that feeds a little off.
      const area = {
        left: pixels(template.left + (place % 3) * template.columnPitch + 1),
        top: pixels(template.top + Math.floor(place / 3) * template.height + 1),
        width: pixels(template.width - 2),
        height: pixels(template.height - 2),
      };
      const picture = sharp(data, { raw: { width, height, channels: 4 } });
      const label = await picture.extract(area).raw().toBuffer();
      const ink = inkIn(label);
      strayInk -= ink;
      const frame = { ...area, data: new Uint8ClampedArray(label) };
      const seen = ink > 0 ? await decodeFrame(frame as never) : [];
      reads.push(seen.map(({ text }) => text).join());
    }
    const size = [width, height].map(dots => Math.round((dots / DPI) * 25.4));
    pages.push({ size, reads, strayInk });
  }
  library.destroy();
  return pages;
}
