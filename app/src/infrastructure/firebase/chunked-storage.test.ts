import { expect, it } from 'vitest';
import { createChunkedStorage } from './chunked-storage';

const KEY = 'firebase:authUser:key:[DEFAULT]';

function createStorage() {
  const entries = new Map();
  const storage = createChunkedStorage({
    getItemAsync: async (key) => entries.get(key) ?? null,
    deleteItemAsync: async (key) => void entries.delete(key),
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) throw new Error(`rejected key=${key}`);
      entries.set(key, value);
    },
  });
  return { entries, storage };
}

it("stores a long non-ASCII value within SecureStore's key and size limits", async () => {
  const { storage } = createStorage();
  await storage.setItem(KEY, 'سارة 🙂\n'.repeat(400));
  expect(await storage.getItem(KEY)).toBe('سارة 🙂\n'.repeat(400));
});

it('leaves no chunk of a replaced or removed value', async () => {
  const { entries, storage } = createStorage();
  await storage.setItem(KEY, 'x'.repeat(7000));
  await storage.setItem(KEY, 'short');
  expect([...entries.values()]).toEqual(['short']);

  await storage.removeItem(KEY);
  expect(await storage.getItem(KEY)).toBeNull();
});
