import type { Store } from '@reduxjs/toolkit';
import { createContext, type ReactNode, useContext, useLayoutEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';

import { Inert } from '@/components';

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
      const missedChange = held && held !== source.getState();
      held = paused ? source.getState() : undefined;
      if (missedChange) listeners.forEach(listener => listener());
    },
  };
}

interface Props {
  covered: boolean;
  /** Behind a sheet or a dialog, and out of reach. */
  behind?: boolean;
  children: ReactNode;
}

/** While covered, the children are out of reach and hear of no change to the store. */
export function Cover({ covered, behind = false, children }: Props): ReactNode {
  const source = useStore();
  const [{ store, setPaused }] = useState(() => pausable(source));
  const hidden = useCovered() || covered;
  useLayoutEffect(() => setPaused(hidden), [hidden, setPaused]);
  return (
    <CoveredContext value={hidden}>
      <Provider store={store}>
        <Inert when={behind} unseen={covered}>
          {children}
        </Inert>
      </Provider>
    </CoveredContext>
  );
}
