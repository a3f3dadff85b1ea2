import { transfer, wrap } from 'comlink';

import type { Sighting } from '../sighting';
import type { DecodeBitmap } from './decoder.worker';

/** Copying a frame holds up the page, so none is copied while a touch becomes a tap. */
const REST_AFTER_TOUCH_MS = 150;

/** Started at the first scan and then kept, unless it fails. */
let decoder: DecodeBitmap | null = null;

function startDecoder(): DecodeBitmap {
  const worker = new Worker(new URL('./decoder.worker.ts', import.meta.url), { type: 'module' });
  const decode = wrap<DecodeBitmap>(worker);
  let onCrash = (_cause: Error): void => {};
  worker.onerror = () => onCrash(new Error('The decoder could not be loaded'));
  return (bitmap, view) =>
    new Promise<Sighting[]>((resolve, reject) => {
      onCrash = reject;
      decode(transfer(bitmap, [bitmap]), view).then(resolve, reject);
    }).catch((error: unknown) => {
      worker.terminate();
      decoder = null;
      throw error;
    });
}

/** Decodes the newest frame, one at a time, until aborted. */
export async function watchVideo(
  video: HTMLVideoElement,
  onFrame: (sightings: Sighting[]) => void,
  signal: AbortSignal,
): Promise<void> {
  let touchedMs = -Infinity;
  addEventListener('pointerdown', () => (touchedMs = performance.now()), { signal });
  for (;;) {
    await new Promise(resolve => video.requestVideoFrameCallback(resolve));
    if (signal.aborted) return;
    if (performance.now() - touchedMs < REST_AFTER_TOUCH_MS) continue;
    const view = { width: video.clientWidth, height: video.clientHeight };
    if (view.width === 0 || view.height === 0) continue;
    const bitmap = await createImageBitmap(video);
    decoder ??= startDecoder();
    const sightings = await decoder(bitmap, view);
    if (signal.aborted) return;
    onFrame(sightings);
  }
}
