import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';

import { isInsecureAddress } from '../address';
import { hasTorch, openCamera, problemOf, setTorch } from './browser/cameraStream';
import { watchVideo } from './browser/watchVideo';
import type { BarcodeCamera, CameraOptions, CameraProblem } from './camera';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  filter: 'grayscale(1)',
} as const;

/** Calls back when the user changes this site's camera permission in the browser's settings. */
function usePermissionChange(watching: boolean, onChange: () => void): void {
  useEffect(() => {
    if (!watching) return undefined;
    const stop = new AbortController();
    navigator.permissions.query({ name: 'camera' }).then(
      permission => {
        permission.addEventListener('change', onChange, { signal: stop.signal });
        // It may have been given in the moment since the refusal.
        if (permission.state === 'granted' && !stop.signal.aborted) onChange();
      },
      // "Try again" remains where the browser does not tell.
      () => {},
    );
    return () => stop.abort();
  }, [watching, onChange]);
}

export function useBarcodeCamera({ active, torchOn, onFrame }: CameraOptions): BarcodeCamera {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack | null>(null);
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  // A page's first video is slow to style, so it waits for the camera's start too.
  const [hasStarted, setStarted] = useState(active);
  if (active && !hasStarted) setStarted(true);
  const report = useEffectEvent(onFrame);
  usePermissionChange(problem === 'blocked', retry);

  useEffect(() => {
    const video = videoRef.current;
    if (!active || isInsecureAddress || !video) return undefined;
    const running = new AbortController();
    const stop = (): void => {
      running.abort();
      // It would play on without its camera, and wake the page four times a second.
      video.pause();
      setTrack(null);
    };
    const fail = (cause: CameraProblem): void => {
      if (running.signal.aborted) return;
      stop();
      setProblem(cause);
    };
    const run = async (): Promise<void> => {
      const opened = await openCamera(running.signal);
      opened.onended = () => fail('failed');
      video.srcObject = new MediaStream([opened]);
      await video.play();
      running.signal.throwIfAborted();
      setTrack(opened);
      setProblem(null);
      await watchVideo(video, report, running.signal);
    };
    run().catch((error: Error) => fail(problemOf(error)));
    return stop;
  }, [active, attempt]);

  const canLight = track !== null && hasTorch(track);
  useEffect(() => {
    // A torch that fails is no reason to stop scanning.
    if (canLight) setTorch(track, torchOn).catch(() => {});
  }, [canLight, track, torchOn]);

  return {
    status: isInsecureAddress ? 'insecure' : (problem ?? (track ? 'live' : 'starting')),
    hasTorch: canLight,
    preview: hasStarted ? (
      <video ref={videoRef} aria-hidden muted playsInline style={VIDEO_STYLE} />
    ) : null,
    retry,
    openSettings: null,
  };
}
