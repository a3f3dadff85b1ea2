import type { ReactElement } from 'react';

import type { Sighting } from './sighting';

export type CameraProblem =
  /** Refused, and the app may ask again. */
  | 'denied'
  /** Refused, and only the system's or the browser's settings can change that. */
  | 'blocked'
  | 'no-camera'
  | 'insecure'
  | 'busy'
  | 'failed';

export type CameraStatus = 'starting' | 'live' | CameraProblem;

export interface CameraOptions {
  active: boolean;
  torchOn: boolean;
  /** Called for every frame looked at, also when it holds no code. */
  onFrame(sightings: Sighting[]): void;
}

/** What `useBarcodeCamera` gives on every platform. */
export interface BarcodeCamera {
  status: CameraStatus;
  hasTorch: boolean;
  /** Fills its parent, cropped around the centre. */
  preview: ReactElement | null;
  retry(): void;
  /** Null in a browser, where a page cannot open the settings. */
  openSettings: (() => void) | null;
}
