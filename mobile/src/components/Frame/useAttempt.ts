import { useRef, useState } from 'react';

import { messageOf } from '../Snackbar/snackbarMessages';

interface Attempt {
  /** Runs the work unless some is under way, or `once` work has succeeded by not returning false. */
  attempt(work: () => unknown): Promise<void>;
  /** Never with `once`: such a form is about to close, and redrawing it would hold that up. */
  busy: boolean;
  failure: string | undefined;
}

/** A save that works once however fast it is tapped, and keeps the reason why it failed. */
export function useAttempt({ once = false } = {}): Attempt {
  const locked = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const attempt = async (work: () => unknown): Promise<void> => {
    if (locked.current) return;
    locked.current = true;
    setBusy(!once);
    setFailure(undefined);
    try {
      if ((await work()) !== false && once) return;
    } catch (error) {
      setFailure(messageOf(error));
    }
    locked.current = false;
    setBusy(false);
  };
  return { attempt, busy, failure };
}
