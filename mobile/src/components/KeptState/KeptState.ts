import { createContext, type RefObject, useContext, useEffect, useState } from 'react';

/**
 * Holds state for a screen that is mounted anew when the window turns: a tab's first screen, which
 * moves between the stack and the list pane. Other screens have none, and keep state as usual.
 */
export const KeptStateContext = createContext<Map<string, RefObject<unknown>> | null>(null);

/** `useRef`, kept under `name` when the window turns. */
export function useKeptRef<T>(name: string, initial: T): RefObject<T> {
  const kept = useContext(KeptStateContext);
  const [ref] = useState(() => {
    const found = kept?.get(name) ?? { current: initial };
    kept?.set(name, found);
    return found as RefObject<T>;
  });
  return ref;
}

/** `useState`, kept under `name` when the window turns. */
export function useKeptState<T>(name: string, initial: T): [T, (value: T) => void] {
  const kept = useKeptRef(name, initial);
  const [value, setValue] = useState(kept.current);
  useEffect(() => {
    kept.current = value;
  }, [kept, value]);
  return [value, setValue];
}
