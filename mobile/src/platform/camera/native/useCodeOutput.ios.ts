import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import { isLabel } from '../sighting';
import type { CodeOutputOptions, NativeCode } from './codeOutput';

// A new array would rebuild the native output. UPC-A arrives as an EAN-13 that starts with 0.
const TYPES: ScannedObjectType[] = ['ean-13', 'upc-e', 'ean-8', 'itf-14', 'qr'];
const SILENCE_MS = 100;

/** Apple's boxes run from 0 to 1, in the sensor's own orientation. */
function codesOf(object: ScannedObject): NativeCode[] {
  if (!isScannedCode(object) || !object.value) return [];
  if (object.type === 'qr' && !isLabel(object.value)) return [];
  const box = object.boundingBox;
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const centreIn: NativeCode['centreIn'] = ({ width, height, isTurned }) =>
    isTurned ? { x: y * width, y: x * height } : { x: x * width, y: y * height };
  return [{ text: object.value, centreIn }];
}

export function useCodeOutput({ isLive, onCodes }: CodeOutputOptions): CameraOutput {
  const latest = useRef(onCodes);
  useLayoutEffect(() => {
    latest.current = onCodes;
  });

  const wasSilent = useRef(true);
  // iOS says nothing of frames without a code, so silence stands for them.
  useEffect(() => {
    if (!isLive) return undefined;
    const timer = setInterval(() => {
      if (wasSilent.current) latest.current([]);
      wasSilent.current = true;
    }, SILENCE_MS);
    return () => clearInterval(timer);
  }, [isLive]);

  // The camera's thread reads this callback without a lock, so it is handed over only once.
  const onObjectsScanned = useCallback((objects: ScannedObject[]) => {
    wasSilent.current = false;
    latest.current(objects.flatMap(codesOf));
  }, []);
  return useObjectOutput({ types: TYPES, onObjectsScanned });
}
