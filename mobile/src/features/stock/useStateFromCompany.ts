import type { CompanyView, DeviceState } from '@mbi/sync';
import { useState } from 'react';
import { useStore } from 'react-redux';

/** `useState`, with a first value that is read from the open company. */
export function useStateFromCompany<T>(read: (view: CompanyView) => T): [T, (value: T) => void] {
  const store = useStore<DeviceState>();
  return useState(() => read(store.getState().view!));
}
