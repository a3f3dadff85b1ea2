export type { CameraProblem } from './camera';
export { HardwareScanner } from './HardwareScanner';
export { type Scanner, useScanner } from './useScanner';
