import {
  createContext,
  type EffectCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

/** True in a screen that is drawn while a finger is still on its link, and may never be opened. */
export const EarlyContext = createContext(false);

/** Runs an effect when its screen opens. For whatever a mere touch of the link must not do. */
export function OnceOpen({ effect }: { effect: EffectCallback }): null {
  const isEarly = useContext(EarlyContext);
  // An open screen is early again whenever its tab is touched.
  const [hasOpened, setOpened] = useState(!isEarly);
  if (!isEarly && !hasOpened) setOpened(true);
  const run = useEffectEvent(effect);
  useEffect(() => (hasOpened ? run() : undefined), [hasOpened]);
  return null;
}
