import { type Dispatch, type ReactNode, type SetStateAction, useEffect, useRef } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { Camera, type CameraDevice, type CameraRef } from 'react-native-vision-camera';

import type { CameraOptions, CameraStatus } from '../camera';
import { sightingsInView, type Size } from '../sighting';
import type { UprightImage } from './codeOutput';
import { useCodeOutput } from './useCodeOutput';

interface Props extends CameraOptions {
  device: CameraDevice;
  status: CameraStatus;
  onStatus: Dispatch<SetStateAction<CameraStatus>>;
}

/** Before the session has chosen one. */
const USUAL_RESOLUTION = { width: 1280, height: 720 };

/** A sensor's long side lies along the screen's long side. */
function uprightImage({ width, height }: Size = USUAL_RESOLUTION): UprightImage {
  const screen = Dimensions.get('screen');
  const isTurned = screen.height > screen.width !== height > width;
  return isTurned ? { width: height, height: width, isTurned } : { width, height, isTurned };
}

export function NativePreview(props: Props): ReactNode {
  const { device, active, torchOn, status, onFrame, onStatus } = props;
  const camera = useRef<CameraRef>(null);
  const view = useRef<Size | null>(null);
  const isLive = active && status === 'live';
  // Work that is cut short by stopping reports errors that mean nothing.
  const onError = (): void => (active ? onStatus('failed') : undefined);

  const output = useCodeOutput({
    isLive,
    onError,
    onCodes(codes) {
      if (!isLive || !view.current) return;
      const image = uprightImage(output.currentResolution);
      const placed = codes.map(({ text, centreIn }) => ({ text, centre: centreIn(image) }));
      onFrame(sightingsInView(placed, image, view.current));
    },
  });

  // Not the `torchMode` prop: it is not applied again after a restart, and on Android a switch
  // that is overtaken by the next one would be reported as an error of the camera.
  useEffect(() => {
    if (!isLive || !device.hasTorch) return;
    camera.current?.controller?.setTorchMode(torchOn ? 'on' : 'off').catch(() => {});
  }, [isLive, device, torchOn]);

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={active}
      outputs={[output]}
      orientationSource="interface"
      // Android's default surface ignores the clipping and movement of the screens around it.
      implementationMode="compatible"
      // iOS mutes haptics while a camera runs, unless told otherwise.
      allowHapticsAndSystemSoundsPlayback
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onLayout={({ nativeEvent }) => (view.current = nativeEvent.layout)}
      onStarted={() => onStatus('live')}
      onStopped={() => onStatus(last => (last === 'live' ? 'starting' : last))}
      onInterruptionStarted={reason => {
        if (reason !== 'video-device-not-available-in-background') onStatus('busy');
      }}
      onInterruptionEnded={() => onStatus(last => (last === 'busy' ? 'live' : last))}
      onError={onError}
    />
  );
}
