export type { CameraProblem } from './camera';
export { type Scanner, useScanner } from './useScanner';
