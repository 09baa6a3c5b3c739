import { DAY_MS, SAVED_REPLY_SCOPE } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { createAttachmentsClient } from '../../support/attachments-client';
import { expectHttpRefusal, getOutcome } from '../../support/expect-refusal';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';
import { connectWebchat } from '../../support/webchat-client';

const server = await startTestServer();
const project = await createTestProject(server);
const { owner } = project;
const client = await createAttachmentsClient(server, project);

const PDF = Buffer.from('%PDF-1.7\n%%EOF');

async function saveWithFile(savedReplyId, attachmentId) {
  await client.upload(SAVED_REPLY_SCOPE, attachmentId, PDF, { mime: 'application/pdf', fileName: 'menu.pdf' });
  await owner.call('saveSavedReply', { savedReplyId, shortcut: savedReplyId, text: '', attachmentId });
}

async function runTasksAfter(dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  await server.runJob('runDueTasks');
}

it('keeps shortcuts unique however they are typed, and refuses an empty reply', async () => {
  const { savedReplyId } = await owner.call('saveSavedReply', { shortcut: ' /آيبان ١', text: 'JO94' });
  expect(await project.readDocument(`savedReplies/${savedReplyId}`)).toMatchObject({ shortcut: 'آيبان ١' });
  expect(await getOutcome(owner.call('saveSavedReply', { shortcut: 'ايبان  1', text: 'x' }))).toBe('shortcut_taken');
  expect(await getOutcome(owner.call('saveSavedReply', { shortcut: '/', text: 'x' }))).toBe('invalid_input');
  expect(await getOutcome(owner.call('saveSavedReply', { shortcut: 'فارغ', text: ' ' }))).toBe('message_empty');
});

it.each(['whatsapp', 'messenger', 'instagram'])(
  "sends a copy of the file on %s, and keeps the original when the copy's age or customer deletes it",
  async (kind) => {
    await saveWithFile(kind, `${kind}-menu`);
    const { conversationId, readConversation } = await (
      await connectTestChannel(server, project, kind)
    ).startConversation();
    await client.upload(conversationId, `${kind}-copy`, undefined, { copyOf: `${kind}-menu` });
    await owner.call('sendMessage', { conversationId, messageId: 'reply', text: '', attachmentIds: [`${kind}-copy`] });
    expect(server.graphApi.media.get(server.graphApi.sentMessages[0].mediaId).bytes).toEqual(PDF);
    await expectHttpRefusal(
      client.upload(conversationId, 'other', undefined, { copyOf: `${kind}-copy` }),
      404,
      'not_found',
    );
    await server.graphApi.waitForWebhooks();

    await runTasksAfter(31);
    if (kind === 'whatsapp') await owner.call('eraseCustomer', { customerId: (await readConversation()).customerId });
    else await owner.call('deleteOldAttachments', { olderThanDays: 30 });
    await server.runTasks();
    expect(await project.readDocument(`attachments/${kind}-copy`)).toBeUndefined();
    expect((await owner.call('getStorageUsage')).oldFiles.at(-1)).toMatchObject({ olderThanDays: 30, fileCount: 0 });
    expect(await (await client.download(client.getUrl(SAVED_REPLY_SCOPE, `${kind}-menu`))).text()).toBe(PDF.toString());
  },
);

it("lets a web chat visitor download the copy of a reply's file, and not the original", async () => {
  await saveWithFile('webchat', 'webchat-menu');
  const visitor = await (await connectWebchat(project)).startVisitor();
  await client.upload(visitor.conversationRef.id, 'webchat-copy', undefined, { copyOf: 'webchat-menu' });
  await visitor.sendStaffReply({ attachmentIds: ['webchat-copy'] });
  expect(await (await visitor.call('files/webchat-copy')).text()).toBe(PDF.toString());
  await expectHttpRefusal(visitor.call('files/webchat-menu'), 404, 'not_found');
});

it('deletes a replaced or deleted file after a week, so that a queued send can still copy it', async () => {
  await saveWithFile('prices', 'first');
  await saveWithFile('prices', 'second');
  const staleEdit = {
    savedReplyId: 'prices',
    shortcut: 'prices',
    text: 'x',
    attachmentId: 'first',
    expectedRevision: 0,
  };
  expect(await getOutcome(owner.call('saveSavedReply', staleEdit))).toBe('edit_conflict');
  await owner.call('deleteSavedReply', { savedReplyId: 'prices' });
  const readFiles = () => Promise.all(['first', 'second'].map((id) => project.readDocument(`attachments/${id}`)));

  await runTasksAfter(6);
  expect(await readFiles()).toMatchObject([{ isComplete: true }, { isComplete: true }]);
  await runTasksAfter(2);
  expect(await readFiles()).toEqual([undefined, undefined]);
});
