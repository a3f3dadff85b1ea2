import { expose } from 'comlink';
import { prepareZXingModule } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import { type Sighting, type Size, visiblePart } from '../sighting';
import { decodeFrame } from './decodeFrame';
import { frameSizeFor } from './frameSize';

// Left alone, the library fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

/** Reads the part of the camera's image that shows in a view of the given size. */
function decodeBitmap(bitmap: ImageBitmap, view: Size): Promise<Sighting[]> {
  const part = visiblePart(bitmap, view);
  const { width, height } = frameSizeFor(part);
  const left = Math.floor((bitmap.width - part.width) / 2);
  const top = Math.floor((bitmap.height - part.height) / 2);
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  canvas.drawImage(
    bitmap,
    left,
    top,
    Math.round(part.width),
    Math.round(part.height),
    0,
    0,
    width,
    height,
  );
  bitmap.close();
  return decodeFrame(canvas.getImageData(0, 0, width, height));
}

export type DecodeBitmap = typeof decodeBitmap;
expose(decodeBitmap);
