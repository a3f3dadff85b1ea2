import type { CameraProblem } from '../camera';

const PROBLEMS_BY_ERROR: Partial<Record<string, CameraProblem>> = {
  NotAllowedError: 'blocked',
  SecurityError: 'blocked',
  NotFoundError: 'no-camera',
  NotReadableError: 'busy',
};

export const problemOf = (error: Error): CameraProblem => PROBLEMS_BY_ERROR[error.name] ?? 'failed';

/** The back camera if there is one. It is released when the signal aborts. */
export async function openCamera(signal: AbortSignal): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920, height: 1080 },
  });
  const track = stream.getVideoTracks()[0]!;
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => track.stop());
  return track;
}

// The torch belongs to the Image Capture standard, which TypeScript's types leave out.
export function hasTorch(track: MediaStreamTrack): boolean {
  return Boolean((track.getCapabilities() as { torch?: boolean }).torch);
}

export function setTorch(track: MediaStreamTrack, torch: boolean): Promise<void> {
  const advanced = [{ torch } as MediaTrackConstraintSet];
  return track.applyConstraints({ ...track.getConstraints(), advanced });
}
