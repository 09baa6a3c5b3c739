import type { ReactNativeAsyncStorage } from 'firebase/auth';

interface SecureStorage {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

// Some iOS releases reject values over 2,048 bytes. Values are percent-encoded, so a character is a byte.
const CHUNK_PATTERN = /.{1,2000}/g;

// SecureStore keys allow only letters, digits, `.`, `-` and `_`; Firebase's keys contain `:`, `[` and `]`.
function getChunkKey(key: string, index: number): string {
  return `${key.replace(/[^a-z0-9-]/gi, (character) => `_${character.charCodeAt(0)}_`)}.${index}`;
}

/** Adapts SecureStore to the storage interface of Firebase Auth. */
export function createChunkedStorage(store: SecureStorage): ReactNativeAsyncStorage {
  async function readChunks(key: string, startIndex = 0): Promise<string[]> {
    const chunk = await store.getItemAsync(getChunkKey(key, startIndex));
    return chunk === null ? [] : [chunk, ...(await readChunks(key, startIndex + 1))];
  }

  async function deleteChunks(key: string, startIndex = 0): Promise<void> {
    const chunks = await readChunks(key, startIndex);
    await Promise.all(chunks.map((_, offset) => store.deleteItemAsync(getChunkKey(key, startIndex + offset))));
  }

  return {
    async getItem(key) {
      const chunks = await readChunks(key);
      return chunks.length > 0 ? decodeURIComponent(chunks.join('')) : null;
    },
    async setItem(key, value) {
      const chunks = encodeURIComponent(value).match(CHUNK_PATTERN) ?? [''];
      await Promise.all(chunks.map((chunk, index) => store.setItemAsync(getChunkKey(key, index), chunk)));
      await deleteChunks(key, chunks.length);
    },
    removeItem: (key) => deleteChunks(key),
  };
}
