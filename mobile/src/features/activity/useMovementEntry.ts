import type { ShownEntry } from '@mbi/sync';
import { useEffect, useState } from 'react';

import { messageOf } from '@/components';
import { useCompany } from '@/hooks';
import { device } from '@/platform/device';

import { type EntryAddress, isAt, isLogged, isMovement, type ShownMovement } from './entries';

let lastOpened: ShownMovement | undefined;

/** Lets the detail show an entry that its list read from the server, without a second request. */
export function cacheOpenedEntry(entry: ShownMovement): void {
  lastOpened = isLogged(entry) ? entry : undefined;
}

interface Lookup {
  entry?: ShownMovement;
  isLoading?: boolean;
  failure?: string;
}

function movementAt(entries: readonly ShownEntry[], address: EntryAddress): Lookup['entry'] {
  return entries.filter(isMovement).find(entry => isAt(entry, address));
}

export function useMovementEntry({ operationId, corrects, position }: EntryAddress): Lookup {
  const address = { operationId, corrects };
  const onDevice = useCompany(view => movementAt(view.activity(), address));
  const [fromServer, setFromServer] = useState<Lookup | undefined>(() =>
    lastOpened && isAt(lastOpened, address) ? { entry: lastOpened } : undefined,
  );
  const isLoading = !onDevice && !fromServer && position !== undefined;
  useEffect(() => {
    if (!isLoading) return;
    device.company.readActivity({ before: String(Number(position) + 1), limit: 1 }).then(
      ({ entries }) => {
        setFromServer({ entry: movementAt(entries, { operationId, corrects }) });
      },
      error => setFromServer({ failure: messageOf(error) }),
    );
  }, [isLoading, operationId, corrects, position]);
  return onDevice ? { entry: onDevice } : (fromServer ?? { isLoading });
}
