import type { CompanyView, DeviceState } from '@mbi/sync';
import { useState } from 'react';
import { useStore } from 'react-redux';

/** State that starts from the books as they were when the sheet opened, and then is the user's. */
export function useOpeningValue<T>(read: (view: CompanyView) => T): [T, (value: T) => void] {
  const store = useStore<DeviceState>();
  return useState(() => read(store.getState().view!));
}
