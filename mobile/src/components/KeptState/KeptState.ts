import { createContext, useContext, useState } from 'react';

import { createObservable, type Observable } from '../observable';

/**
 * Holds state for a screen that is mounted anew when the window turns: a tab's first screen, which
 * moves between the stack and the list pane. Other screens have none, and keep state as usual.
 */
export const KeptStateContext = createContext<Map<string, unknown> | null>(null);

/** A value that is kept under `name` when the window turns. Setting it renders nothing. */
export function useKeptValue<T>(name: string, initial: T): Observable<T> {
  const kept = useContext(KeptStateContext);
  const [value] = useState(() => {
    const found = kept?.get(name) ?? createObservable(initial);
    kept?.set(name, found);
    return found as Observable<T>;
  });
  return value;
}

/** `useState`, kept under `name` when the window turns. A setter from before the turn still works. */
export function useKeptState<T>(name: string, initial: T): [T, (value: T) => void] {
  const { useValue, set } = useKeptValue(name, initial);
  return [useValue(), set];
}
