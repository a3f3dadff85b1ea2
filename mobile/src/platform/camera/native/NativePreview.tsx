import { type Dispatch, type ReactNode, type SetStateAction, useEffect, useRef } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { Camera, type CameraDevice, type CameraRef } from 'react-native-vision-camera';

import type { CameraOptions, CameraStatus } from '../camera';
import { sightingsInView, type Size } from '../sighting';
import type { UprightImage } from './codeOutput';
import { useCodeOutput } from './useCodeOutput';

interface Props extends Omit<CameraOptions, 'active'> {
  device: CameraDevice;
  status: CameraStatus;
  onStatus: Dispatch<SetStateAction<CameraStatus>>;
}

/** Until the session has chosen one. On iOS an output that carries no picture may say 0 by 0. */
const USUAL_RESOLUTION = { width: 1280, height: 720 };

/** A sensor's long side lies along the screen's long side. */
function uprightImage(resolution: Size | undefined): UprightImage {
  const { width, height } = resolution?.width ? resolution : USUAL_RESOLUTION;
  const screen = Dimensions.get('screen');
  const isTurned = screen.height > screen.width !== height > width;
  return isTurned ? { width: height, height: width, isTurned } : { width, height, isTurned };
}

/**
 * Runs for as long as it is mounted. Only one may be: on Android each new session takes the camera
 * from all others, and they never get it back.
 */
export function NativePreview(props: Props): ReactNode {
  const { device, torchOn, status, onFrame, onStatus } = props;
  const camera = useRef<CameraRef>(null);
  const view = useRef<Size | null>(null);
  const isLive = status === 'live';
  const onError = (): void => onStatus('failed');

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

  // Several lenses start at their widest. The `zoom` prop cannot be used beside the pinch gesture.
  useEffect(() => {
    const [mainLensZoom] = device.zoomLensSwitchFactors;
    if (isLive && mainLensZoom) camera.current?.controller?.setZoom(mainLensZoom).catch(() => {});
  }, [isLive, device]);

  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive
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
