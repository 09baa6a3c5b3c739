import { postWebhook } from '@tafaddal/dev/fakes/graph/graph-api';
import { DAY_MS, HOUR_MS } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

// Modules that an earlier file imported have the original logger.
vi.hoisted(() => vi.resetModules());
vi.mock('firebase-functions/logger', { spy: true });

const server = await startTestServer();
const { graphApi, clock } = server;
const { settings } = server.dependencies;
const { ENCRYPTION_SECRET } = settings;

const setWrongSecret = () => void (settings.ENCRYPTION_SECRET = 'another-encryption-secret');
const restoreSecret = () => void (settings.ENCRYPTION_SECRET = ENCRYPTION_SECRET);
afterEach(restoreSecret);

it('stores a connected and a renewed token only as ciphertext', async () => {
  const project = await createTestProject(server);
  const { account } = await connectTestChannel(server, project, 'instagram');
  const routes = server.db.collection('channelRoutes').where('projectId', '==', project.id);
  const readCiphertext = async () => Buffer.from((await routes.get()).docs[0].get('credentials'), 'base64');

  const connected = await readCiphertext();
  clock.advance(2 * DAY_MS);
  await server.runJob('renewChannelTokens');
  const renewed = await readCiphertext();
  expect(renewed).not.toEqual(connected);
  for (const secret of [account.accessToken, account.appSecret]) expect(`${connected}${renewed}`).not.toContain(secret);
});

describe('with a wrong ENCRYPTION_SECRET', () => {
  async function createConversation(content?) {
    const project = await createTestProject(server);
    const channel = await connectTestChannel(server, project);
    return { project, channel, ...(await channel.startConversation(content)) };
  }

  it('the webhook answers 500 and logs the setting, and the repeated event is stored', async () => {
    const { customer, listMessages } = await createConversation();
    const webhook = graphApi.createCustomerWebhook(customer, 'هل وصل طلبي؟');
    setWrongSecret();
    await expect(postWebhook(`${server.url}/channelWebhook`, webhook)).rejects.toThrow('status=500');
    expect(JSON.stringify(vi.mocked(logger.error).mock.lastCall)).toContain('ENCRYPTION_SECRET');

    restoreSecret();
    await postWebhook(`${server.url}/channelWebhook`, webhook);
    expect(await listMessages()).toHaveLength(2);
  });

  it('a reply stays queued and keeps all of its attempts', async () => {
    const { project, conversationId, customer, readMessage } = await createConversation();
    setWrongSecret();
    const result = await project.owner.call('sendMessage', { conversationId, messageId: 'reply', text: 'أهلاً' });
    expect(result).toEqual({ deliveryState: 'queued' });
    for (let runCount = 0; runCount < 3; runCount++) {
      clock.advance(HOUR_MS);
      await server.runJob('recoverStalledConversations');
    }
    expect(await readMessage('reply')).toMatchObject({ deliveryState: 'queued', failureCode: null });
    expect(await project.listDocuments('channels')).toMatchObject([{ lastError: null }]);

    restoreSecret();
    graphApi.enqueueResponse({ error: { code: 130429 } });
    await server.runJob('recoverStalledConversations');
    expect(customer.getReceivedTexts()).toEqual(['أهلاً']);
  });

  it('a download is neither marked unavailable nor abandoned', async () => {
    const { listMessages } = await createConversation({ type: 'photo' });
    const download = (await server.listTasks()).find(({ type }) => type === 'downloadAttachment');
    await download.ref.update({ retryCount: 29 });
    setWrongSecret();
    for (let runCount = 0; runCount < 2; runCount++) {
      clock.advance(HOUR_MS);
      await expect(server.runJob('runDueTasks')).rejects.toMatchObject({
        cause: { message: expect.stringContaining('ENCRYPTION_SECRET') },
      });
    }

    restoreSecret();
    clock.advance(HOUR_MS);
    await server.runJob('runDueTasks');
    expect(await listMessages()).toMatchObject([{ attachments: [{ state: 'stored' }] }]);
  });

  it('reconnecting encrypts the channel with the new secret', async () => {
    const { project, channel, customer, listMessages } = await createConversation();
    setWrongSecret();
    await project.owner.call('connectChannel', channel.account);
    await customer.sendMessage('هل وصل طلبي؟');
    expect(await listMessages()).toHaveLength(2);
  });
});
