import { QueryClient } from '@tanstack/react-query';

import { onSessionChange, readSession } from './session';

// A failure is shown at once with a button to try again, also when the browser knows it is offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

let userId = readSession()?.user.id;

onSessionChange(() => {
  const previous = userId;
  userId = readSession()?.user.id;
  // One person's reports must not be shown to the next.
  if (userId !== previous) queryClient.clear();
});
