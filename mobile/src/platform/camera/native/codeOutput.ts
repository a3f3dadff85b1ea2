import type { Point, Size } from '../sighting';

/** The camera's image the way up that the screen shows it. */
export interface UprightImage extends Size {
  /** Whether that is a quarter turn from the sensor's own way up. */
  isTurned: boolean;
}

export interface NativeCode {
  text: string;
  /** In pixels. It may be mirrored, since only its distance from the middle matters. */
  centreIn(image: UprightImage): Point;
}

export interface CodeOutputOptions {
  isLive: boolean;
  /** Called for empty frames too. */
  onCodes(codes: NativeCode[]): void;
  onError(): void;
}
