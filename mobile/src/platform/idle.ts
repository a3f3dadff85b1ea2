import type { Clock } from '@mbi/sync';

// React Native has both, and its types lack them.
declare function requestIdleCallback(task: () => void): number;
declare function cancelIdleCallback(request: number): void;

export const whenIdle: Clock['whenIdle'] = task => {
  const request = requestIdleCallback(task);
  return () => cancelIdleCallback(request);
};
