import { readSample } from '@tafaddal/dev/fakes/graph/webhook-sender';
import { DAY_MS, LIMITS, MINUTE_MS } from '@tafaddal/domain';
import { getAttachmentStore } from '@tafaddal/functions/src/features/attachments/attachment-store';
import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createAttachmentsClient } from '../../support/attachments-client';
import { expectHttpRefusal, expectRefusal } from '../../support/expect-refusal';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const project = await createTestProject(server);
const whatsapp = await connectTestChannel(server, project);
const client = await createAttachmentsClient(server, project);

const PHOTO = readSample('photo').bytes;
const MARKUP_FILES = {
  HTML: Buffer.from('<!doctype html><script>alert(1)</script>'),
  SVG: Buffer.from('<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'),
};

const createPhoto = (byteCount) => Buffer.concat([PHOTO, randomBytes(byteCount - PHOTO.length)]);
const hasBody = async (response, expected) => expected.equals(Buffer.from(await response.arrayBuffer()));
const readUsedBytes = async () =>
  (await project.listDocuments('attachmentUsage')).reduce((sum, shard) => sum + shard.byteCount, 0);

async function setRemainingQuota(remainingBytes) {
  const shardRef = project.ref.collection('attachmentUsage').doc('filler');
  await shardRef.create({ byteCount: LIMITS.projectAttachmentBytes - (await readUsedBytes()) - remainingBytes });
  onTestFinished(() => shardRef.delete());
}

function runDueTasksAfter(durationMs) {
  server.clock.advance(durationMs);
  return server.runJob('runDueTasks');
}

async function uploadPhoto(conversationId, bytes = PHOTO) {
  const attachmentId = randomUUID();
  expect((await client.upload(conversationId, attachmentId, bytes)).status).toBe(204);
  return attachmentId;
}

function sendPhoto(conversationId, attachmentId, member = project.owner, messageId = randomUUID()) {
  return member.call('sendMessage', { conversationId, messageId, text: '', attachmentIds: [attachmentId] });
}

describe('uploads', async () => {
  const { conversationId, readMessage } = await whatsapp.startConversation();

  it('delivers and serves a photo of exactly 5 MB', async () => {
    const bytes = createPhoto(LIMITS.outgoingPhotoBytes);
    await sendPhoto(conversationId, await uploadPhoto(conversationId, bytes), project.owner, 'photo');
    const [attachment] = (await readMessage('photo')).attachments;
    expect(attachment).toMatchObject({ mime: 'image/jpeg', state: 'stored' });
    expect(await hasBody(await client.download(attachment.url), bytes)).toBe(true);
    expect(server.graphApi.media.get(server.graphApi.sentMessages[0].mediaId).bytes.equals(bytes)).toBe(true);
  });

  it.each([
    ['one byte over the limit', createPhoto(LIMITS.outgoingPhotoBytes + 1), 'attachment_too_large'],
    ['HTML declared as JPEG', MARKUP_FILES.HTML, 'attachment_type_unsupported'],
    ['SVG declared as JPEG', MARKUP_FILES.SVG, 'attachment_type_unsupported'],
    ['an empty body', Buffer.alloc(0), 'attachment_type_unsupported'],
  ])('refuses %s', async (_description, bytes, reason) => {
    await expectHttpRefusal(client.upload(conversationId, 'refused', bytes), 400, reason);
    expect(await project.readDocument('attachments/refused')).toBeUndefined();
  });

  it('counts a retried upload once, even if it filled the quota', async () => {
    await setRemainingQuota(PHOTO.length);
    const attachmentId = await uploadPhoto(conversationId);
    expect((await client.upload(conversationId, attachmentId, PHOTO)).status).toBe(204);
    expect(await readUsedBytes()).toBe(21_474_836_480);
  });

  it('refuses an upload beyond the quota', async () => {
    await setRemainingQuota(PHOTO.length - 1);
    await expectHttpRefusal(client.upload(conversationId, 'refused', PHOTO), 429, 'attachment_storage_full');
  });

  it('refuses other bytes under an existing id', async () => {
    const attachmentId = await uploadPhoto(conversationId);
    await expectHttpRefusal(
      client.upload(conversationId, attachmentId, createPhoto(PHOTO.length + 1)),
      400,
      'invalid_input',
    );
  });

  it('lets only its uploader claim an upload, once, in its conversation', async () => {
    const attachmentId = await uploadPhoto(conversationId);
    await expectRefusal(sendPhoto((await whatsapp.startConversation()).conversationId, attachmentId), 'not_found');
    await expectRefusal(
      sendPhoto(conversationId, attachmentId, await project.insertMember({ permissions: ['inbox'] })),
      'not_found',
    );
    await sendPhoto(conversationId, attachmentId);
    await expectRefusal(sendPhoto(conversationId, attachmentId), 'not_found');
  });

  it('deletes only unclaimed uploads after a day, and releases their quota', async () => {
    const claimedId = await uploadPhoto(conversationId);
    await sendPhoto(conversationId, claimedId);
    const usedBytes = await readUsedBytes();
    const unclaimedId = await uploadPhoto(conversationId);
    server.clock.advance(DAY_MS);
    await server.runJob('runDueTasks');
    expect((await client.download(client.getUrl(conversationId, claimedId))).status).toBe(200);
    expect(await project.listDocuments(`attachments/${unclaimedId}/chunks`)).toEqual([]);
    expect(await readUsedBytes()).toBe(usedBytes);
  });
});

describe('downloads', async () => {
  const conversationId = await project.insertConversation({ status: 'assigned', assigneeId: project.owner.id });
  const attachmentId = randomUUID();
  await client.upload(conversationId, attachmentId, PHOTO);
  const url = client.getUrl(conversationId, attachmentId);
  const createMemberClient = async (grant) =>
    createAttachmentsClient(server, project, (await project.insertMember(grant)).id);

  it.each(['', 'Bearer invalid'])('refuses the authorization header %j', async (authorization) => {
    await expectHttpRefusal(client.download(url, { authorization }), 401, 'unauthenticated');
  });

  it.each([{ permissions: ['orders'] }, { permissions: ['inbox'], inboxScope: 'assigned' }])(
    'refuses downloads and uploads to a member with %j',
    async (grant) => {
      const memberClient = await createMemberClient(grant);
      await expectHttpRefusal(memberClient.download(url), 403, 'permission_denied');
      await expectHttpRefusal(memberClient.upload(conversationId, 'refused', PHOTO), 403, 'permission_denied');
    },
  );

  it('does not serve a file through another conversation', async () => {
    const memberClient = await createMemberClient({ permissions: ['inbox'], inboxScope: 'assigned' });
    const waitingId = await project.insertConversation({ status: 'waiting' });
    await expectHttpRefusal(memberClient.download(client.getUrl(waitingId, attachmentId)), 404, 'not_found');
  });

  it('serves a byte range', async () => {
    const response = await client.download(url, { range: 'bytes=0-1' });
    expect([response.status, await hasBody(response, Buffer.from([0xff, 0xd8]))]).toEqual([206, true]);
  });

  it('revalidates a cached copy without a body', async () => {
    const etag = (await client.download(url)).headers.get('etag');
    expect((await client.download(url, { 'if-none-match': etag, 'cache-control': 'max-age=0' })).status).toBe(304);
  });
});

describe('media from a channel', () => {
  async function receiveMedia(content, channel = whatsapp) {
    const { conversationId, listMessages } = await channel.startConversation(content);
    return { conversationId, listMessages, readAttachment: async () => (await listMessages())[0].attachments[0] };
  }

  async function downloadMedia(content, channel?) {
    const { readAttachment } = await receiveMedia(content, channel);
    await server.runTasks();
    return readAttachment();
  }

  it.each(['whatsapp', 'messenger'])('stores a voice note from %s', async (kind) => {
    const attachment = await downloadMedia({ type: 'voice' }, await connectTestChannel(server, project, kind));
    expect(attachment).toMatchObject({ state: 'stored', mime: 'audio/ogg' });
    expect(await hasBody(await client.download(attachment.url), readSample('voice').bytes)).toBe(true);
  });

  it('stores a file of exactly 16 MB', async () => {
    const bytes = createPhoto(LIMITS.incomingAttachmentBytes);
    const { url } = await downloadMedia({ type: 'photo', file: { mime: 'image/jpeg', bytes } });
    expect(await hasBody(await client.download(url), bytes)).toBe(true);
  });

  it("deletes a 16 MB file's chunks outside a transaction, which production Firestore limits to 10 MiB", async () => {
    const usedBytes = await readUsedBytes();
    const file = { mime: 'image/jpeg', bytes: createPhoto(LIMITS.incomingAttachmentBytes) };
    const { id } = await downloadMedia({ type: 'photo', file });
    const { db } = server.dependencies;
    let chunkCountAtLastTransaction;
    const deleteSpies = [];
    const runTransaction = db.runTransaction.bind(db);
    const spy = vi.spyOn(db, 'runTransaction').mockImplementation(async (update) => {
      chunkCountAtLastTransaction = (await project.ref.collection(`attachments/${id}/chunks`).count().get()).data()
        .count;
      return runTransaction((transaction) => {
        deleteSpies.push(vi.spyOn(transaction, 'delete'));
        return update(transaction);
      });
    });
    onTestFinished(() => spy.mockRestore());
    await getAttachmentStore(db.doc(project.ref.path)).delete(id);
    expect([chunkCountAtLastTransaction, await readUsedBytes()]).toEqual([0, usedBytes]);
    expect(deleteSpies.flatMap(({ mock }) => mock.calls.map(([ref]) => ref.id))).toEqual([id]);
  });

  it('leaves a placeholder for a larger file', async () => {
    const file = { mime: 'image/jpeg', bytes: createPhoto(LIMITS.incomingAttachmentBytes + 1) };
    expect(await downloadMedia({ type: 'photo', file })).toMatchObject({ state: 'too_large' });
  });

  it('fetches a file that the quota refuses once, and gives it up when WhatsApp no longer keeps it', async () => {
    await setRemainingQuota(0);
    const { readAttachment } = await receiveMedia({ type: 'voice' });
    await server.runTasks();
    await runDueTasksAfter(6 * DAY_MS);
    expect(await readAttachment()).toMatchObject({ state: 'storage_full' });
    await runDueTasksAfter(DAY_MS);
    expect(await readAttachment()).toMatchObject({ state: 'unavailable' });
    expect(server.graphApi.requests.filter(({ path }) => path.startsWith('/files/'))).toHaveLength(1);
  });

  it.each([
    ['HTML', 'text/html'],
    ['SVG', 'image/svg+xml'],
  ])('serves %s only as an opaque download', async (format, mime) => {
    const attachment = await downloadMedia({ type: 'photo', file: { mime, bytes: MARKUP_FILES[format] } });
    expect(attachment.mime).toBe('application/octet-stream');
    expect(Object.fromEntries((await client.download(attachment.url)).headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    [2, 'stored'],
    [3, 'unavailable'],
  ])('after %i provider failures in seven days, ends as %s', async (count, state) => {
    const { readAttachment } = await receiveMedia({ type: 'photo' });
    server.graphApi.requestScript.enqueueResponse({ status: 503 }, { containing: '/files/', count });
    await server.runTasks();
    await runDueTasksAfter(6 * DAY_MS);
    expect(await readAttachment()).toMatchObject({ state: 'delayed' });
    await runDueTasksAfter(DAY_MS);
    expect(await readAttachment()).toMatchObject({ state });
  });

  it('reports an expired token on the channel, and stores the file after reconnection', async () => {
    const channel = await connectTestChannel(server, project);
    server.graphApi.expireTokens(channel.account);
    const { readAttachment } = await receiveMedia({ type: 'voice' }, channel);
    await server.runTasks();
    expect(await readAttachment()).toMatchObject({ state: 'token_expired' });
    expect(await project.readDocument(`channels/${channel.id}`)).toMatchObject({ lastError: 'token_expired' });

    const account = server.graphApi.createAccount('whatsapp', { externalId: channel.account.externalId });
    await project.owner.call('connectChannel', account);
    server.clock.advance(MINUTE_MS);
    await server.runJob('runDueTasks');
    expect(await readAttachment()).toMatchObject({ state: 'stored' });
  });

  it('fetches once when its task is delivered twice', async () => {
    await receiveMedia({ type: 'photo' });
    const task = (await server.listTasks()).find(({ type }) => type === 'downloadAttachment');
    await server.triggerTask(task);
    await server.triggerTask(task);
    expect(server.graphApi.requests.filter(({ path }) => path.startsWith('/files/'))).toHaveLength(1);
  });

  it('keeps no bytes of a message that is deleted during the download', async () => {
    const { conversationId, listMessages } = await receiveMedia({ type: 'photo' });
    const [message] = await listMessages();
    const fileResponse = server.graphApi.requestScript.deferNextResponse({ containing: '/files/' });
    const tasks = server.runTasks();
    await fileResponse.received;
    await project.ref
      .collection(`conversations/${conversationId}/messages`)
      .doc(message.id)
      .update({ attachments: [] });
    fileResponse.respond();
    await tasks;
    expect(await project.readDocument(`attachments/${message.attachments[0].id}`)).toBeUndefined();
  });
});
