import { transfer, wrap } from 'comlink';

import { type Sighting, visiblePart } from '../sighting';
import type { DecodeBitmap } from './decoder.worker';
import { frameSizeFor } from './frameSize';

type Decoder = (bitmap: ImageBitmap) => Promise<Sighting[]>;

/** Started at the first scan and then kept, unless it fails. */
let decoder: Decoder | null = null;

function startDecoder(): Decoder {
  const worker = new Worker(new URL('./decoder.worker.ts', import.meta.url), { type: 'module' });
  const decode = wrap<DecodeBitmap>(worker);
  let onCrash = (_cause: Error): void => {};
  worker.onerror = () => onCrash(new Error('The decoder could not be loaded'));
  return bitmap =>
    new Promise<Sighting[]>((resolve, reject) => {
      onCrash = reject;
      decode(transfer(bitmap, [bitmap])).then(resolve, reject);
    }).catch((error: unknown) => {
      worker.terminate();
      decoder = null;
      throw error;
    });
}

function captureVisiblePart(video: HTMLVideoElement): Promise<ImageBitmap> {
  const image = { width: video.videoWidth, height: video.videoHeight };
  const part = visiblePart(image, { width: video.clientWidth, height: video.clientHeight });
  const { width: resizeWidth, height: resizeHeight } = frameSizeFor(part);
  const left = (image.width - part.width) / 2;
  const top = (image.height - part.height) / 2;
  const scaling = { resizeWidth, resizeHeight, resizeQuality: 'medium' } as const;
  return createImageBitmap(video, left, top, part.width, part.height, scaling);
}

/** Decodes the newest frame, one at a time, until aborted. */
export async function watchVideo(
  video: HTMLVideoElement,
  onFrame: (sightings: Sighting[]) => void,
  signal: AbortSignal,
): Promise<void> {
  for (;;) {
    await new Promise(resolve => video.requestVideoFrameCallback(resolve));
    if (signal.aborted) return;
    if (video.clientWidth === 0 || video.clientHeight === 0) continue;
    const bitmap = await captureVisiblePart(video);
    decoder ??= startDecoder();
    const sightings = await decoder(bitmap);
    if (signal.aborted) return;
    onFrame(sightings);
  }
}
