import { readSample } from '@tafaddal/dev/fakes/graph/webhook-sender';
import { DAY_MS } from '@tafaddal/domain';
import { expect, it, vi } from 'vitest';
import { insertDocuments } from '../../support/insert-documents';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const GIGABYTE = 2 ** 30;
const PHOTO_BYTES = readSample('photo').bytes.length;

async function createShop() {
  const project = await createTestProject(server);
  const channel = await connectTestChannel(server, project);
  async function receivePhoto() {
    const { listMessages } = await channel.startConversation({ type: 'photo' });
    await server.runTasks();
    return async () => (await listMessages())[0].attachments[0].state;
  }
  return { project, receivePhoto, readLevel: async () => (await project.ref.get()).get('storageLevel') };
}

it('mails the owner once at 80% of 20 GB, and once when storage is full', async () => {
  const { project, receivePhoto, readLevel } = await createShop();
  const sendMail = vi.spyOn(server.dependencies.mailer, 'send');
  for (const [usedGigabytes, ...expected] of [
    [15.9, 'stored', undefined, 0],
    [16, 'stored', 'warning', 1],
    [17, 'stored', 'warning', 1],
    [20, 'storage_full', 'full', 2],
  ]) {
    await project.ref
      .collection('attachmentUsage')
      .doc('filler')
      .set({ byteCount: usedGigabytes * GIGABYTE });
    const readState = await receivePhoto();
    expect([await readState(), await readLevel(), sendMail.mock.calls.length]).toEqual(expected);
  }
  expect(sendMail.mock.calls[0][0]).toMatchObject({
    to: project.owner.email,
    text: expect.stringMatching(`/settings/storage.*${project.id}`),
  });
});

it('deletes only the old files, and then fetches a refused one without waiting for its backoff', async () => {
  const { project, receivePhoto, readLevel } = await createShop();
  await project.ref.update({ 'limits.storageBytes': 2 * PHOTO_BYTES });
  const stateReaders = [await receivePhoto()];
  server.clock.advance(100 * DAY_MS);
  stateReaders.push(await receivePhoto(), await receivePhoto());
  const readStates = () => Promise.all(stateReaders.map((readState) => readState()));
  expect(await readStates()).toEqual(['stored', 'stored', 'storage_full']);

  await project.owner.call('deleteOldAttachments', { olderThanDays: 90 });
  expect(await project.owner.call('getStorageUsage')).toMatchObject({
    usedBytes: 2 * PHOTO_BYTES,
    isDeleting: true,
    oldFiles: [0, 0, 1, 1].map((fileCount) => ({ fileCount, byteCount: fileCount * PHOTO_BYTES })),
  });
  await server.runTasks();
  expect(await project.owner.call('getStorageUsage')).toMatchObject({
    usedBytes: PHOTO_BYTES,
    isDeleting: false,
    oldFiles: Array(4).fill({ fileCount: 0, byteCount: 0 }),
  });
  expect(await readLevel()).toBe('normal');
  await server.runJob('runDueTasks');
  expect(await readStates()).toEqual(['deleted', 'stored', 'stored']);
});

it('deletes past the first page of files', async () => {
  const project = await createTestProject(server);
  const record = { conversationId: 'deleted', messageId: null, byteCount: 0, createdAt: new Date(0) };
  await insertDocuments(project.ref.collection('attachments'), Array(101).fill(record));
  await project.owner.call('deleteOldAttachments', { olderThanDays: 365 });
  await server.runTasks();
  expect(await project.listDocuments('attachments')).toEqual([]);
});
