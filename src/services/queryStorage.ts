/** Stores each query in its own AsyncStorage row, so a change or damage affects only that query. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import type { Unsubscribe } from '@/platform/types';

import { zAvailability, zMenu, zOrderPage, zUser } from './generated/zod.gen';
import { createQueryClient } from './queryCache';
import {
  AVAILABILITY_QUERY_KEY,
  buildAccountQueryKey,
  buildMyOrdersQueryKey,
  MENU_QUERY_KEY,
} from './queryKeys';

const STORAGE_KEY_PREFIX = 'query:';

/** Android writes a row that is larger than its 2 MiB cursor window, but cannot read it back. */
const MAX_ROW_BYTES = 2_000_000;

const availabilitySnapshotSchema = z.object({
  availability: zAvailability,
  clockOffsetMs: z.number(),
});

const orderPagesSchema = z.object({
  pages: z.array(zOrderPage).min(1),
  pageParams: z.array(z.string().nullable()),
});

type StoredQuery = { queryKey: QueryKey; schema: z.ZodType };

/** A refetch keeps the identity of unchanged data, which is therefore not written again. */
const storedDataByQuery = new WeakMap<Query, unknown>();

/** Lists the only queries that are stored. `userId` is undefined for a guest. */
function listStoredQueries(userId: string | undefined): StoredQuery[] {
  return [
    { queryKey: MENU_QUERY_KEY, schema: zMenu },
    { queryKey: AVAILABILITY_QUERY_KEY, schema: availabilitySnapshotSchema },
    { queryKey: buildAccountQueryKey(userId), schema: zUser },
    { queryKey: buildMyOrdersQueryKey(userId), schema: orderPagesSchema },
  ];
}

function buildStorageKey(queryKey: QueryKey): string {
  return STORAGE_KEY_PREFIX + queryKey.join(':');
}

function listStorageKeys(userId: string | undefined): string[] {
  return listStoredQueries(userId).map(({ queryKey }) => buildStorageKey(queryKey));
}

export async function deleteStoredQueries(retainedKeys: string[] = []): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith(STORAGE_KEY_PREFIX) && !retainedKeys.includes(key))
      .map((key) => AsyncStorage.removeItem(key)),
  );
}

export function deleteOtherUsersQueries(userId: string | undefined): Promise<void> {
  return deleteStoredQueries(listStorageKeys(userId));
}

/** Resolves to undefined if the row is missing, unreadable or not valid for `schema`. */
async function loadQueryData({ queryKey, schema }: StoredQuery): Promise<unknown> {
  try {
    const json = await AsyncStorage.getItem(buildStorageKey(queryKey));
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Creates a client that holds the stored queries of `userId`, all of them stale. */
export async function loadQueryClient(userId: string | undefined): Promise<QueryClient> {
  // The app may have been terminated in the middle of a sign-out.
  await deleteOtherUsersQueries(userId);

  const queryClient = createQueryClient();
  await Promise.all(
    listStoredQueries(userId).map(async (storedQuery) => {
      const data = await loadQueryData(storedQuery);
      queryClient.setQueryData(storedQuery.queryKey, data, { updatedAt: 0 });
    }),
  );
  for (const query of queryClient.getQueryCache().getAll()) {
    storedDataByQuery.set(query, query.state.data);
  }
  return queryClient;
}

export async function saveQueryData(queryKey: QueryKey, data: unknown): Promise<void> {
  const storageKey = buildStorageKey(queryKey);
  const json = JSON.stringify(data);
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_ROW_BYTES) {
    await AsyncStorage.removeItem(storageKey);
    throw new Error(
      `Query "${queryKey[0]}" has ${byteCount} bytes; the storage limit is ${MAX_ROW_BYTES}`,
    );
  }
  await AsyncStorage.setItem(storageKey, json);
}

/** Saves the queries of `userId` now, and then each one whenever its data changes. */
export function saveQueriesOnChange(
  queryClient: QueryClient,
  userId: string | undefined,
  onError: (error: Error) => void,
): Unsubscribe {
  const storageKeys = listStorageKeys(userId);

  function saveQueryIfChanged(query: Query): void {
    const { queryKey, state } = query;
    const isChanged = state.data !== undefined && state.data !== storedDataByQuery.get(query);
    if (!isChanged || !storageKeys.includes(buildStorageKey(queryKey))) return;
    storedDataByQuery.set(query, state.data);
    saveQueryData(queryKey, state.data).catch(onError);
  }

  const queryCache = queryClient.getQueryCache();
  queryCache.getAll().forEach(saveQueryIfChanged);
  return queryCache.subscribe(({ query }) => saveQueryIfChanged(query));
}
