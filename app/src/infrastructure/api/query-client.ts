import { DAY_MS } from '@tafaddal/domain';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { stopListenersWhenUnobserved } from '../firestore/listener-registry';
import { hasErrorReason } from './operation-error';

export function createQueryClient(): QueryClient {
  const client = new QueryClient({
    // With networkMode `always`, a request made offline fails with a message instead of pausing behind a spinner.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: DAY_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && hasErrorReason(error, 'unavailable') && onlineManager.isOnline(),
      },
      mutations: { networkMode: 'always' },
    },
  });
  stopListenersWhenUnobserved(client);
  return client;
}
