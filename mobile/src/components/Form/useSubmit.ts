import { useRef, useState } from 'react';

import { messageOf } from '../Snackbar/snackbarMessages';

interface Submission {
  /** Does nothing while earlier work is under way, or, with `once`, after some has succeeded. */
  run(work: () => unknown): Promise<void>;
  /** Never with `once`: such a form is about to close, and redrawing it would hold that up. */
  busy: boolean;
  failure: string | undefined;
}

/**
 * A save that works once however fast it is tapped, and keeps the reason why it failed. Work fails
 * by throwing, or by returning false when it has shown the reason itself.
 */
export function useSubmit({ once = false } = {}): Submission {
  const locked = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const run = async (work: () => unknown): Promise<void> => {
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
  return { run, busy, failure };
}
