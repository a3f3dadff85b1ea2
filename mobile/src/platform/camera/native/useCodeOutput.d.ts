import type { CameraOutput } from 'react-native-vision-camera';

import type { CodeOutputOptions } from './codeOutput';

/** Apple's decoder on iOS, and ML Kit's bundled one on Android. */
export function useCodeOutput(options: CodeOutputOptions): CameraOutput;
