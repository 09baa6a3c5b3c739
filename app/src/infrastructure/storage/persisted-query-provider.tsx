import { PROJECT_SCHEMA_VERSION } from '@tafaddal/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { PersistQueryClientProvider, type PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { createQueryClient } from '../api/query-client';
import { CACHE_MAX_AGE_MS, deserializeCache, serializeCache } from './cache-serializer';
import { userStorage } from './user-storage';

/** Increment when the shape of a cache key or of cached data changes. */
const CACHE_VERSION = 1;
const STORAGE_KEY = 'queryCache';

let isCacheDeleted = false;

/** Nothing is stored again until the app restarts, because a pending write would restore the deleted data. */
export function deletePersistedQueries(): Promise<void> {
  isCacheDeleted = true;
  return userStorage.removeItem(STORAGE_KEY);
}

function createProviderProps(userId: string): PersistQueryClientProviderProps {
  const client = createQueryClient();
  const isActive = (queryHash: string): boolean => client.getQueryCache().get(queryHash)?.isActive() ?? false;
  return {
    client,
    persistOptions: {
      persister: createAsyncStoragePersister({
        storage: { ...userStorage, setItem: (key, value) => isCacheDeleted || userStorage.setItem(key, value) },
        key: STORAGE_KEY,
        serialize: (persistedClient) => serializeCache(persistedClient, isActive),
        deserialize: deserializeCache,
      }),
      buster: `${CACHE_VERSION}.${PROJECT_SCHEMA_VERSION}.${userId}`,
      maxAge: CACHE_MAX_AGE_MS,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
      },
    },
  };
}

/** Mount with `key={userId}`: each user has their own query client. */
export function PersistedQueryProvider({ userId, children }: PropsWithChildren<{ userId: string }>): ReactNode {
  const [providerProps] = useState(() => createProviderProps(userId));
  return <PersistQueryClientProvider {...providerProps}>{children}</PersistQueryClientProvider>;
}
