import { Keyboard, type KeyboardEvent } from 'react-native';

import { createObservable } from '../observable';

const keyboardTop = createObservable<number | null>(null);

// With "Prefer Cross-Fade Transitions", iOS reports 0 for a keyboard that is not there.
const shown = ({ endCoordinates }: KeyboardEvent): void =>
  keyboardTop.set(endCoordinates.screenY || null);
const hidden = (): void => keyboardTop.set(null);

// Only iOS tells beforehand.
Keyboard.addListener('keyboardWillShow', shown);
Keyboard.addListener('keyboardDidShow', shown);
Keyboard.addListener('keyboardWillHide', hidden);
Keyboard.addListener('keyboardDidHide', hidden);

/** How far down the window the on-screen keyboard begins. Null without one, and in a browser. */
export const useKeyboardTop = keyboardTop.useValue;
