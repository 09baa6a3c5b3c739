import { MINUTE_MS } from '@tafaddal/domain';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const PHONE = '+962795550101';

async function startConversation() {
  const project = await createTestProject(server);
  const channel = await connectTestChannel(server, project);
  const conversation = await channel.startConversation('مرحبا', { phone: PHONE });
  async function sendMessage(content = { text: 'أهلاً' }) {
    const messageId = randomUUID();
    await project.owner.call('sendMessage', { conversationId: conversation.conversationId, messageId, ...content });
    return server.graphApi.sentMessages.find(({ callbackData }) => callbackData?.startsWith(messageId));
  }
  return { ...conversation, project, channel, sendMessage };
}

it('replies to the number that has just written, whatever staff saved, and later to the user id', async () => {
  const { project, readConversation, sendMessage } = await startConversation();
  const { customerId, customerExternalId } = await readConversation();
  await project.owner.call('saveCustomer', { customerId, name: 'هدى', phone: '+962795550102' });
  await server.runTasks();
  expect((await sendMessage()).body.to).toBe(PHONE);
  server.clock.advance(10 * MINUTE_MS);
  expect((await sendMessage()).recipient).toBe(customerExternalId);
});

it('names the Messaging account, but only once a webhook has confirmed it', async () => {
  const { project, channel, sendMessage } = await startConversation();
  const account = server.graphApi.getAccount(channel.account.externalId);
  account.hasOtherMessagingAccount = true;
  const template = { name: 'follow_up', language: 'ar', parameters: [] };
  expect((await sendMessage({ text: 'مرحباً', template })).body.messaging_account_id).toBe(account.businessAccountId);

  // A pending receipt would confirm the account again.
  await server.graphApi.waitForWebhooks();
  const routes = await server.db.collection('channelRoutes').where('projectId', '==', project.id).get();
  await routes.docs[0].ref.update({ confirmedAccountId: null });
  expect((await sendMessage()).body).not.toHaveProperty('messaging_account_id');
});

it('retries a download whose bytes differ from the media’s sha256', async () => {
  const { account } = (await startConversation()).channel;
  const { graphApi, dependencies } = server;
  const bytes = Buffer.from('%PDF-1.7');
  const mediaId = graphApi.addMedia(account.externalId, { mime: 'application/pdf', bytes });
  const downloadMedia = () => dependencies.channelAdapters.whatsapp.downloadMedia(account, mediaId);
  expect(await downloadMedia()).toMatchObject({ state: 'stored', bytes });

  const fileResponse = graphApi.requestScript.deferNextResponse({ containing: '/files/' });
  const download = downloadMedia();
  await fileResponse.received;
  graphApi.media.get(mediaId).bytes = Buffer.from('<h1>Error</h1>');
  fileResponse.respond();
  await expect(download).rejects.toMatchObject({ isRetryable: true });
});
