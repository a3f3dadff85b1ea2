import type { KeyValueStorage } from '@mbi/sync';

import { openAsyncStorage } from './phoneStorage/asyncStorage';
import { withJournal } from './phoneStorage/journal';
import { withLongValues } from './phoneStorage/longValues';

export function openStorage(name: string): KeyValueStorage {
  return withLongValues(withJournal(name, openAsyncStorage(name)));
}

/** A phone never clears an app's data by itself. */
export const keepStorage = async (): Promise<boolean> => true;
