import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistStorage } from 'zustand/middleware';

const KEY_PREFIX = 'tafaddal.user.';

let activeUserId: string | null = null;
/** Makes reads synchronous, so a store whose module loads after sign-in has its stored state before its first write. */
const valuesByName = new Map<string, string>();
const stores: { reset(): void; rehydrate(): void }[] = [];

function getStorageKey(userId: string | null, name = ''): string {
  return `${KEY_PREFIX}${userId}.${name}`;
}

/** The signed-in user's storage. It ignores writes while signed out, so a late write cannot outlive a sign-out. */
export const userStorage = {
  listNames: (): string[] => [...valuesByName.keys()],
  getItem: (name: string): string | null => valuesByName.get(name) ?? null,
  async setItem(name: string, value: string): Promise<void> {
    if (!activeUserId || valuesByName.get(name) === value) return;
    valuesByName.set(name, value);
    await AsyncStorage.setItem(getStorageKey(activeUserId, name), value);
  },
  async removeItem(name: string): Promise<void> {
    valuesByName.delete(name);
    if (activeUserId) await AsyncStorage.removeItem(getStorageKey(activeUserId, name));
  },
};

/** A zustand store of JSON values that survives a restart and is deleted on sign-out. */
export function createUserStore<State extends object>(
  name: string,
  initialState: State,
  storage: PersistStorage<State> | undefined = createJSONStorage(() => userStorage),
): UseBoundStore<StoreApi<State>> {
  const store = create(persist(() => initialState, { name, storage }));
  stores.push({ reset: () => store.setState(initialState, true), rehydrate: store.persist.rehydrate });
  return store;
}

async function listStorageKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** The user whose data is on this device. Null if there is none, or if an interrupted switch has left several. */
export async function findStoredUserId(): Promise<string | null> {
  const userIds = new Set((await listStorageKeys()).map((key) => key.slice(KEY_PREFIX.length).split('.')[0]));
  return userIds.size === 1 ? ([...userIds][0] ?? null) : null;
}

/** Deletes the stored data of every user except `userId`, then loads that user's stores. */
export async function switchStorageUser(userId: string | null): Promise<void> {
  activeUserId = null;
  valuesByName.clear();
  stores.forEach((store) => store.reset());

  const userPrefix = getStorageKey(userId);
  const keys = await listStorageKeys();
  // One unreadable value, such as a damaged cache, must not keep the others from loading.
  await Promise.allSettled(
    keys.map(async (key) => {
      if (!key.startsWith(userPrefix)) return AsyncStorage.removeItem(key);
      const value = await AsyncStorage.getItem(key);
      if (value !== null) valuesByName.set(key.slice(userPrefix.length), value);
    }),
  );
  activeUserId = userId;
  stores.forEach((store) => store.rehydrate());
}
