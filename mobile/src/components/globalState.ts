import { useSyncExternalStore } from 'react';

interface GlobalState<T> {
  get(): T | null;
  set(value: T | null): void;
  useValue(): T | null;
}

/** A value that code outside React may set, and that components follow. */
export function createGlobalState<T>(): GlobalState<T> {
  let current: T | null = null;
  const listeners = new Set<() => void>();
  const get = (): T | null => current;
  const subscribe = (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };
  return {
    get,
    set(value) {
      current = value;
      listeners.forEach(listener => listener());
    },
    useValue: () => useSyncExternalStore(subscribe, get),
  };
}
