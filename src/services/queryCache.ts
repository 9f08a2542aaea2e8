import { QueryClient } from '@tanstack/react-query';

import { AVAILABILITY_QUERY_KEY, MENU_QUERY_KEY } from './queryKeys';

/** The interval at which staff lists and open tickets refetch, in case an event is lost. */
export const POLL_INTERVAL_MS = 10_000;

/** A query's scope is the first element of its key. */
const PUBLIC_SCOPES: unknown[] = [...MENU_QUERY_KEY, ...AVAILABILITY_QUERY_KEY];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A request that succeeds is how the app learns that it is online again.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: 2000,
        gcTime: Infinity,
      },
      // The default mode would pause an offline mutation and send it on reconnect.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

export function removePrivateQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ predicate: (query) => !PUBLIC_SCOPES.includes(query.queryKey[0]) });
}
