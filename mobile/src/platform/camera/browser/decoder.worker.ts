import { expose } from 'comlink';
import { prepareZXingModule } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

import type { Sighting } from '../sighting';
import { decodeFrame } from './decodeFrame';

// Left alone, the library fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

function decodeBitmap(bitmap: ImageBitmap): Promise<Sighting[]> {
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  canvas.drawImage(bitmap, 0, 0);
  bitmap.close();
  return decodeFrame(canvas.getImageData(0, 0, width, height));
}

export type DecodeBitmap = typeof decodeBitmap;
expose(decodeBitmap);
