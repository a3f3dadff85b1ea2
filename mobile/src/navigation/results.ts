// The callbacks that wait for a modal's result. They cannot be params, which live in the URL.
import { useEffect } from 'react';

export type OnResult = (result: never) => void;

const callbacks = new Map<string, OnResult>();

export function awaitResult(routeName: string, onResult: OnResult): void {
  callbacks.set(routeName, onResult);
}

export function takeResultCallback(routeName: string): OnResult | undefined {
  const onResult = callbacks.get(routeName);
  callbacks.delete(routeName);
  return onResult;
}

/** If the modal closes with no result, a later one of its name must not call the same callback. */
export function useDropResultCallbackOnClose(routeName: string): void {
  useEffect(() => {
    const onResult = callbacks.get(routeName);
    return () => {
      if (callbacks.get(routeName) === onResult) callbacks.delete(routeName);
    };
  }, [routeName]);
}
