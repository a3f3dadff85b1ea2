import { useIsFocused } from '@react-navigation/native';
import { type EffectCallback, useEffect, useEffectEvent } from 'react';

interface Props {
  effect: EffectCallback;
  /** The effect runs again when this changes. */
  againOn?: unknown;
}

/** Runs an effect whenever its screen comes to the front. As a hook it would redraw a whole form. */
export function WhileInFront({ effect, againOn }: Props): null {
  const inFront = useIsFocused();
  const run = useEffectEvent(effect);
  useEffect(() => (inFront ? run() : undefined), [inFront, againOn]);
  return null;
}
