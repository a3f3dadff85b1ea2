import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import {
  type CameraDevice,
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import type { BarcodeCamera, CameraOptions, CameraProblem, CameraStatus } from './camera';
import { NativePreview } from './native/NativePreview';

/** Undefined while it is being looked for, and null if there is none. */
function useBestDevice(attempt: number): CameraDevice | null | undefined {
  const [device, setDevice] = useState<CameraDevice | null>();
  useEffect(() => {
    getDefaultCameraDevice('back')
      .then(back => back ?? getDefaultCameraDevice('front'))
      .then(
        found => setDevice(found ?? null),
        () => setDevice(null),
      );
  }, [attempt]);
  return device;
}

/** Asks once by itself. The library reads the permission again on return from the settings. */
function usePermission(needed: boolean): {
  status: 'granted' | 'starting' | CameraProblem;
  ask(): void;
} {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [request, setRequest] = useState<'none' | 'open' | 'answered'>('none');
  useEffect(() => {
    if (!needed || !canRequestPermission || request !== 'none') return;
    setRequest('open');
    const answered = (): void => setRequest('answered');
    requestPermission().then(answered, answered);
  }, [needed, canRequestPermission, request, requestPermission]);

  const ask = (): void => setRequest('none');
  if (hasPermission) return { status: 'granted', ask };
  if (!canRequestPermission) return { status: 'blocked', ask };
  // After a first refusal Android still reports the permission as not determined.
  return { status: request === 'answered' ? 'denied' : 'starting', ask };
}

export function useBarcodeCamera(options: CameraOptions): BarcodeCamera {
  const [attempt, setAttempt] = useState(0);
  const [session, setSession] = useState<CameraStatus>('starting');
  const device = useBestDevice(attempt);
  const permission = usePermission(options.active && Boolean(device));
  const isAllowed = permission.status === 'granted';
  const allowedStatus = permission.status === 'granted' ? session : permission.status;
  const status = device === null ? 'no-camera' : allowedStatus;
  return {
    status,
    hasTorch: status === 'live' && Boolean(device?.hasTorch),
    preview:
      device && isAllowed ? (
        <NativePreview
          key={attempt}
          {...options}
          device={device}
          status={session}
          onStatus={setSession}
        />
      ) : null,
    retry() {
      permission.ask();
      setSession('starting');
      setAttempt(attempt + 1);
    },
    openSettings: () => Linking.openSettings(),
  };
}
