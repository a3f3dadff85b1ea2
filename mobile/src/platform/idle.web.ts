import type { Cancel, Clock } from '@mbi/sync';

declare const scheduler: {
  postTask(task: () => void, options: { priority: 'background' }): Promise<void>;
};

// An idle callback comes once a frame at most, which would spread the work over the first taps.
function inBackground(task: () => void): Cancel {
  let isWanted = true;
  void scheduler.postTask(() => isWanted && task(), { priority: 'background' });
  return () => (isWanted = false);
}

/** Safari has no scheduler. */
export const whenIdle: Clock['whenIdle'] = 'scheduler' in globalThis ? inBackground : undefined;
