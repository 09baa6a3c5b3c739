import { getInboxQuery } from '@tafaddal/app/src/features/conversations/services/conversations.service';
import { convertQuery } from '@tafaddal/app/src/infrastructure/firestore/sdk/convert-query';
import { listenToPages } from '@tafaddal/app/src/infrastructure/firestore/sdk/paged-listener';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, writeBatch } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished } from 'vitest';

const POLL_OPTIONS = { timeout: 30_000 };
const createIds = (start, end) => Array.from({ length: end - start }, (_, index) => `c${start + index}`);

/** Listens to an Inbox of 100 conversations, of which c0 is the newest. */
async function listenToInbox() {
  const app = initializeApp({ projectId: `demo-${randomUUID().slice(0, 8)}` }, randomUUID());
  const firestore = getFirestore(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(firestore, host, Number(port), { mockUserToken: 'owner' });

  function writeConversations(entries) {
    const batch = writeBatch(firestore);
    for (const [id, data] of entries) batch.set(doc(firestore, 'projects/p1/conversations', id), data, { merge: true });
    return batch.commit();
  }
  await writeConversations(createIds(0, 100).map((id, index) => [id, { lastMessageAt: new Date(1000 - index) }]));

  let result = { items: [], hasMore: false };
  const definition = getInboxQuery(
    { firestore, projectId: 'p1' },
    { role: 'owner', status: 'active' },
    { view: 'all' },
  );
  const listener = listenToPages(convertQuery(firestore, definition), definition.limit, {
    onData: (data) => (result = data),
    onUnreachable() {},
    onError: expect.unreachable,
  });
  onTestFinished(() => {
    listener.unsubscribe();
    return deleteApp(app);
  });

  const expectIds = (ids) => expect.poll(() => result.items.map(({ id }) => id), POLL_OPTIONS).toEqual(ids);
  return { ...listener, writeConversations, expectIds, getResult: () => result };
}

async function openInbox() {
  const inbox = await listenToInbox();
  await inbox.expectIds(createIds(0, 20));
  return inbox;
}

it('loads the second page when it is requested before the first result', async () => {
  const inbox = await listenToInbox();
  inbox.loadMore();
  await inbox.expectIds(createIds(0, 95));
});

it('loads one page per request and keeps the objects of earlier pages', async () => {
  const inbox = await openInbox();
  const [firstItem] = inbox.getResult().items;

  inbox.loadMore();
  inbox.loadMore();
  await inbox.expectIds(createIds(0, 95));
  expect(inbox.getResult().hasMore).toBe(true);

  inbox.loadMore();
  await inbox.expectIds(createIds(0, 100));
  expect(inbox.getResult().hasMore).toBe(false);
  expect(inbox.getResult().items[0]).toBe(firstItem);
});

it('has no gap or duplicate when conversations move to the top, and keeps every page live', async () => {
  const inbox = await openInbox();
  inbox.loadMore();
  await inbox.expectIds(createIds(0, 95));

  await inbox.writeConversations([
    ['c50', { lastMessageAt: new Date(2000) }],
    ['new', { lastMessageAt: new Date(3000) }],
  ]);
  await inbox.expectIds(['new', 'c50', ...createIds(0, 50), ...createIds(51, 96)]);

  await inbox.writeConversations(['c19', 'c80'].map((id) => [id, { status: 'closed' }]));
  const getClosedIds = () => inbox.getResult().items.flatMap(({ id, status }) => (status === 'closed' ? id : []));
  await expect.poll(getClosedIds, POLL_OPTIONS).toEqual(['c19', 'c80']);
});
