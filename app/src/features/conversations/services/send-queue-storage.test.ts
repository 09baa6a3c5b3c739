import { beforeEach, expect, it, vi } from 'vitest';
// Compiles the modules outside the first test's timeout.
import './send-queue.store';

const deviceStorage = vi.hoisted(() => new Map());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...deviceStorage.keys()].reverse(),
    getItem: async (key) => (deviceStorage.get(key) instanceof Error ? Promise.reject() : deviceStorage.get(key)),
    setItem: async (key, value) => deviceStorage.set(key, value),
    removeItem: async (key) => deviceStorage.delete(key),
  },
}));

/** Starts a separate instance of the app, as a restart or a second browser tab does. The queue loads after sign-in. */
async function startApp(userId = 'layla') {
  vi.resetModules();
  const { switchStorageUser } = await import('@/infrastructure/storage/user-storage');
  await switchStorageUser(userId);
  const { discardSend, enqueueSend, useSendQueueStore } = await import('./send-queue.store');
  return {
    signOut: () => switchStorageUser(null),
    listTexts: () => useSendQueueStore.getState().sends.map((send) => send.text),
    discardFirstSend: () => discardSend(useSendQueueStore.getState().sends[0].messageId),
    enqueueText(text) {
      vi.setSystemTime(Date.now() + 1000);
      enqueueSend({ projectId: 'shop', conversationId: 'omar', text, files: [] });
    },
  };
}

beforeEach(() => deviceStorage.clear());

it('restores the remaining sends of two browser tabs in order', async () => {
  const firstTab = await startApp();
  const secondTab = await startApp();
  firstTab.enqueueText('first');
  secondTab.enqueueText('discarded');
  secondTab.enqueueText('second');
  secondTab.discardFirstSend();
  expect((await startApp()).listTexts()).toEqual(['first', 'second']);
});

it.each([
  ['queryCache', new Error('Row too big to fit into CursorWindow')],
  ['sendQueue.damaged', '{"text":'],
])('keeps the queued sends when %s cannot be read', async (name, value) => {
  (await startApp()).enqueueText('first');
  deviceStorage.set(`tafaddal.user.layla.${name}`, value);
  expect((await startApp()).listTexts()).toEqual(['first']);
});

it('stores nothing after a sign-out', async () => {
  const app = await startApp();
  app.enqueueText('before');
  await app.signOut();
  app.enqueueText('after');
  expect([...deviceStorage.keys()]).toEqual([]);
});

it("deletes a user's sends when another user signs in", async () => {
  (await startApp()).enqueueText('first');
  expect([(await startApp('yazan')).listTexts(), deviceStorage.size]).toEqual([[], 0]);
});
