import { useEffect, useState } from 'react';
import {
  type CameraDevice,
  getAllCameraDevices,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

/**
 * The main lens of a recent iPhone Pro cannot focus on a near barcode. A device that joins it to
 * the ultra-wide lens changes over by itself. Android lists no such change-over points.
 */
const focusesNear = ({ position, zoomLensSwitchFactors, physicalDevices }: CameraDevice): boolean =>
  position === 'back' &&
  zoomLensSwitchFactors.length > 0 &&
  physicalDevices.some(lens => lens.type === 'ultra-wide-angle');

async function findBestDevice(): Promise<CameraDevice | undefined> {
  // The library's list is empty until this has answered.
  const back = await getDefaultCameraDevice('back');
  return getAllCameraDevices().find(focusesNear) ?? back ?? getDefaultCameraDevice('front');
}

/** Undefined while it is being looked for, and null if there is none. */
export function useBestDevice(attempt: number): CameraDevice | null | undefined {
  const [device, setDevice] = useState<CameraDevice | null>();
  useEffect(() => {
    findBestDevice().then(
      found => setDevice(found ?? null),
      () => setDevice(null),
    );
  }, [attempt]);
  return device;
}
