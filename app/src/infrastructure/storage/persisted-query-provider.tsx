import { PROJECT_SCHEMA_VERSION, SECOND_MS } from '@tafaddal/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, type QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  persistQueryClientSave,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createQueryClient } from '../api/query-client';
import { CACHE_MAX_AGE_MS, deserializeCache, serializeCache } from './cache-serializer';
import { userStorage } from './user-storage';

/** Increment when the shape of a cache key or of cached data changes. */
const CACHE_VERSION = 1;
const STORAGE_KEY = 'queryCache';
const WRITE_INTERVAL_MS = SECOND_MS;

type PersistOptions = PersistQueryClientProviderProps['persistOptions'];

let isCacheDeleted = false;

/** Nothing is stored again until the app restarts, because a pending write would restore the deleted data. */
export function deletePersistedQueries(): Promise<void> {
  isCacheDeleted = true;
  return userStorage.removeItem(STORAGE_KEY);
}

function createPersistOptions(client: QueryClient, userId: string, throttleTime: number): PersistOptions {
  const isActive = (queryHash: string): boolean => client.getQueryCache().get(queryHash)?.isActive() ?? false;
  return {
    persister: createAsyncStoragePersister({
      storage: { ...userStorage, setItem: (key, value) => isCacheDeleted || userStorage.setItem(key, value) },
      key: STORAGE_KEY,
      throttleTime,
      serialize: (persistedClient) => serializeCache(persistedClient, isActive),
      deserialize: deserializeCache,
    }),
    buster: `${CACHE_VERSION}.${PROJECT_SCHEMA_VERSION}.${userId}`,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
    },
  };
}

/** Mount with `key={userId}`: each user has their own query client. */
export function PersistedQueryProvider({ userId, children }: PropsWithChildren<{ userId: string }>): ReactNode {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(client, userId, WRITE_INTERVAL_MS));

  // An app that leaves the foreground may be closed before its throttled write.
  useEffect(() => {
    const saveOptions = { ...createPersistOptions(client, userId, 0), queryClient: client };
    return focusManager.subscribe((isFocused) => {
      if (!isFocused) void persistQueryClientSave(saveOptions);
    });
  }, [client, userId]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
