import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useCameraPermission } from 'react-native-vision-camera';

import type { BarcodeCamera, CameraOptions, CameraProblem, CameraStatus } from './camera';
import { NativePreview } from './native/NativePreview';
import { useBestDevice } from './native/useBestDevice';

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

export function useBarcodeCamera({ active, ...options }: CameraOptions): BarcodeCamera {
  const [attempt, setAttempt] = useState(0);
  const [session, setSession] = useState<CameraStatus>('starting');
  // Work that is cut short by stopping reports errors that mean nothing.
  if (!active && session !== 'starting') setSession('starting');
  const device = useBestDevice(attempt);
  const permission = usePermission(active && Boolean(device));
  const isAllowed = permission.status === 'granted';
  const allowedStatus = permission.status === 'granted' ? session : permission.status;
  const status = device === null ? 'no-camera' : allowedStatus;
  return {
    status,
    hasTorch: status === 'live' && Boolean(device?.hasTorch),
    preview:
      active && device && isAllowed ? (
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
