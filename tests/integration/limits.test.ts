import { signWebhook } from '@tafaddal/dev/fakes/graph/webhook-payloads';
import { createHashedId } from '@tafaddal/functions/src/infrastructure/hash';
import { describe, expect, it } from 'vitest';
import { createAssistantProject, WHATSAPP_DELIVERY_REPLY, DELIVERY_QUESTION } from '../support/assistant-project';
import { createAttachmentsClient } from '../support/attachments-client';
import { takeDatabaseSnapshot } from '../support/database-snapshot';
import { expectHttpRefusal, expectRefusal } from '../support/expect-refusal';
import { insertDocuments } from '../support/insert-documents';
import { connectTestChannel } from '../support/test-channel';
import { createTestProject } from '../support/test-project';
import { startTestServer } from '../support/test-server';
import { connectWebchat } from '../support/webchat-client';

const MEGABYTE = 1024 * 1024;
const server = await startTestServer();
const { db, graphApi } = server;

const createText = (length) => 'نعم '.repeat(length / 4).replace(/ $/, '.');

function postPaddedWebhook({ externalId, appSecret }, messaging, byteCount) {
  const payload = { object: 'page', entry: [{ id: externalId, messaging }], padding: '' };
  payload.padding = 'x'.repeat(byteCount - signWebhook(payload, appSecret).body.length);
  return graphApi.behavior.deliverWebhook(signWebhook(payload, appSecret));
}

describe('at the limit', () => {
  it.each(['whatsapp', 'messenger', 'instagram'])('delivers all of 4,096 characters on %s', async (kind) => {
    const project = await createTestProject(server);
    const { conversationId, customer } = await (await connectTestChannel(server, project, kind)).startConversation();
    await project.owner.call('sendMessage', { conversationId, messageId: 'long', text: createText(4096) });
    expect(customer.getReceivedTexts().join(' ')).toBe(createText(4096));
  });

  it('stores the 1,000 messages of a 3 MB webhook', async () => {
    const project = await createTestProject(server);
    const { account } = await connectTestChannel(server, project, 'messenger');
    const messaging = Array.from({ length: 1000 }, (_, index) => ({
      sender: { id: `${100 + (index % 10)}` },
      timestamp: server.clock.now().getTime(),
      message: { mid: `m_${index}`, text: createText(400) },
    }));
    await postPaddedWebhook(account, messaging, 3 * MEGABYTE);
    expect(await project.listDocuments('conversations')).toMatchObject(Array(10).fill({ inboundSequence: 100 }));
  });

  it('answers from 20,000 characters of business info and 500 FAQ entries of 100,000 characters', async () => {
    const { project, channel } = await createAssistantProject(server);
    const entry = { question: createText(40), answer: createText(160), createdAt: new Date(0) };
    await insertDocuments(project.ref.collection('faqEntries'), Array(499).fill(entry));
    await project.owner.call('updateProject', { businessInfo: createText(20_000) });
    const { customer } = await channel.startConversation(DELIVERY_QUESTION);
    await server.runTasks();
    expect(customer.getReceivedTexts()).toEqual([WHATSAPP_DELIVERY_REPLY]);
  });

  it('invites a 200th member, and refuses the next', async () => {
    const { owner, ref } = await createTestProject(server);
    await insertDocuments(ref.collection('members'), Array(198).fill({ status: 'active' }));
    await owner.call('inviteMember', { email: 'last@example.com', permissions: [] });
    await expectRefusal(
      owner.call('inviteMember', { email: 'next@example.com', permissions: [] }),
      'member_limit_reached',
    );
  });

  it('sends a 100th code in an hour for one client IP, and refuses the next', async () => {
    const clientIp = '203.0.113.7';
    const requestCode = (name) => server.call('requestCode', { email: `${name}@example.com` }, { clientIp });
    await requestCode('first');
    await db.doc(`rateLimits/${createHashedId('codesPerHourPerIp', clientIp)}`).update({ count: 99 });
    await requestCode('last');
    await expectRefusal(requestCode('next'), 'rate_limited');
    expect(server.smtpServer.mails).toHaveLength(2);
  });
});

describe('at ten times the limit', async () => {
  const project = await createTestProject(server);
  const channel = await connectTestChannel(server, project, 'messenger');
  const { conversationId, readConversation } = await channel.startConversation();
  const order = { customerId: (await readConversation()).customerId, notes: '', status: 'new' };

  it.each([
    ['sendMessage', 'text', { conversationId, messageId: 'long', text: createText(40_960) }],
    ['updateProject', 'businessInfo', { businessInfo: createText(200_000) }],
    ['saveFaqEntry', 'answer', { question: 'سؤال', answer: createText(1_000_000) }],
    ['saveOrder', 'items', { ...order, items: Array(2000).fill({ name: 'برازق', qty: 1, unitPrice: 1 }) }],
  ])('%s refuses %s with a short message, and writes nothing', async (name, parameter, input) => {
    const snapshot = await takeDatabaseSnapshot(server);
    await expect(project.owner.call(name, input)).rejects.toMatchObject({
      details: { reason: 'invalid_input' },
      message: expect.stringMatching(new RegExp(`^${parameter}=.{1,200}$`)),
    });
    expect(await snapshot.revertChanges()).toEqual([]);
  });

  it('refuses a 30 MB webhook', async () => {
    await expect(postPaddedWebhook(channel.account, [], 30 * MEGABYTE)).rejects.toThrow('status=413');
  });

  // The platform itself refuses a body above 32 MB.
  it('refuses a 30 MB upload, and writes nothing', async () => {
    const { upload } = await createAttachmentsClient(server, project);
    const snapshot = await takeDatabaseSnapshot(server);
    await expectHttpRefusal(upload(conversationId, 'photo', Buffer.alloc(30 * MEGABYTE)), 400, 'attachment_too_large');
    expect(await snapshot.revertChanges()).toEqual([]);
  });

  it('stores 30 of the 300 messages that a visitor sends in a minute', async () => {
    const visitor = await (await connectWebchat(project)).startVisitor();
    const statuses = [];
    while (statuses.length < 299) statuses.push((await visitor.sendMessage('مرحبا')).status);
    expect(statuses).toEqual([...Array(29).fill(200), ...Array(270).fill(429)]);
    expect(await visitor.listTexts()).toHaveLength(30);
  });
});
