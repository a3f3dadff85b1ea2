// A browser needs neither library: its stacks do not slide, and its sheets slide by CSS.
export { Box as GestureRoot } from '@/components/Elements/elements';
export const useReducedMotion = (): boolean => true;
