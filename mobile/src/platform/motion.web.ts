// A browser needs neither library: its stacks do not slide, and its sheets slide by CSS.
export { View as GestureRoot } from 'react-native';
export const useReducedMotion = (): boolean => true;
