import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEY_PREFIX = 'tafaddal.user.';

let activeUserId: string | null = null;
const stores: { reset(): void; rehydrate(): Promise<void> | void }[] = [];

function getStorageKey(userId: string | null, name = ''): string {
  return `${KEY_PREFIX}${userId}.${name}`;
}

/** The signed-in user's storage. It ignores writes while signed out, so a late write cannot outlive a sign-out. */
export const userStorage = {
  async getItem(name: string): Promise<string | null> {
    return activeUserId ? AsyncStorage.getItem(getStorageKey(activeUserId, name)) : null;
  },
  async setItem(name: string, value: string): Promise<void> {
    if (activeUserId) await AsyncStorage.setItem(getStorageKey(activeUserId, name), value);
  },
  async removeItem(name: string): Promise<void> {
    if (activeUserId) await AsyncStorage.removeItem(getStorageKey(activeUserId, name));
  },
};

/** A zustand store of JSON values that survives a restart and is deleted on sign-out. */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create(persist(() => initialState, { name, storage: createJSONStorage(() => userStorage) }));
  stores.push({ reset: () => store.setState(initialState, true), rehydrate: store.persist.rehydrate });
  return store;
}

/** Deletes the stored data of every user except `userId`, then loads that user's stores. */
export async function switchStorageUser(userId: string | null): Promise<void> {
  activeUserId = null;
  stores.forEach((store) => store.reset());
  const keys = await AsyncStorage.getAllKeys();
  const staleKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !key.startsWith(getStorageKey(userId)));
  await Promise.all(staleKeys.map((key) => AsyncStorage.removeItem(key)));
  activeUserId = userId;
  await Promise.all(stores.map((store) => store.rehydrate()));
}
