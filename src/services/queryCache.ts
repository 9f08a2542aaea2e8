import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

export const QUERY_CACHE_STORAGE_KEY = 'queryCache';

/** Increase it when a persisted response changes shape: the old cache is then discarded. */
const QUERY_CACHE_VERSION = '1';

/** The interval at which staff lists and open tickets refetch, in case an event is lost. */
export const POLL_INTERVAL_MS = 10_000;

// A query's scope is the first element of its key. The `staff` scope is never persisted.
const PUBLIC_SCOPES: unknown[] = ['menu', 'availability'];
const PERSISTED_SCOPES: unknown[] = [...PUBLIC_SCOPES, 'account', 'orders'];

function createQueryClient(): QueryClient {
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

/** Unlike the library's default, keeps the data of a query whose last refetch failed. */
function shouldPersistQuery(query: Query): boolean {
  return PERSISTED_SCOPES.includes(query.queryKey[0]) && query.state.data !== undefined;
}

function buildPersistOptions(queryClient: QueryClient): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: QUERY_CACHE_STORAGE_KEY }),
    buster: QUERY_CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function deleteStoredQueries(): Promise<void> {
  return AsyncStorage.removeItem(QUERY_CACHE_STORAGE_KEY);
}

/** Creates a client that holds the stored queries, or an empty one if they are damaged. */
export async function loadQueryClient(): Promise<QueryClient> {
  const queryClient = createQueryClient();
  await persistQueryClientRestore(buildPersistOptions(queryClient)).catch(() =>
    queryClient.clear(),
  );
  return queryClient;
}

/** Returns a function that stops saving. */
export function saveQueriesOnChange(queryClient: QueryClient): () => void {
  return persistQueryClientSubscribe(buildPersistOptions(queryClient));
}

export function removePrivateQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ predicate: (query) => !PUBLIC_SCOPES.includes(query.queryKey[0]) });
}
