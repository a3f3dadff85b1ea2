import type { Store } from '@reduxjs/toolkit';
import { createContext, type ReactNode, useContext, useLayoutEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';

const CoveredContext = createContext(false);

/** Whether another screen or tab hides this one. */
export const useCovered = (): boolean => useContext(CoveredContext);

/** A view of the store that can stand still, and catches up in one step. */
function pausable(source: Store): { store: Store; setPaused(paused: boolean): void } {
  const listeners = new Set<() => void>();
  let held: unknown;
  return {
    store: {
      ...source,
      getState: () => held ?? source.getState(),
      subscribe(listener) {
        listeners.add(listener);
        const unsubscribe = source.subscribe(() => held ?? listener());
        return () => {
          listeners.delete(listener);
          unsubscribe();
        };
      },
    },
    setPaused(paused) {
      held = paused ? source.getState() : undefined;
      if (!paused) listeners.forEach(listener => listener());
    },
  };
}

/** While covered, the children hear of no change to the store, and so do not render. */
export function Cover({ covered, children }: { covered: boolean; children: ReactNode }): ReactNode {
  const source = useStore();
  const [{ store, setPaused }] = useState(() => pausable(source));
  const hidden = useCovered() || covered;
  useLayoutEffect(() => setPaused(hidden), [hidden, setPaused]);
  return (
    <CoveredContext value={hidden}>
      <Provider store={store}>{children}</Provider>
    </CoveredContext>
  );
}
