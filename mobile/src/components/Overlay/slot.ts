import { useSyncExternalStore } from 'react';

export interface Slot<T> {
  get(): T | null;
  set(value: T | null): void;
  useValue(): T | null;
}

/** One value that any code may set and one host draws. */
export function createSlot<T>(): Slot<T> {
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
