import type { Size } from '../sighting';

/** More pixels than this cost decoding time without reading more codes. */
export const MAX_FRAME_SIDE = 1280;

export function frameSizeFor({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_FRAME_SIDE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
