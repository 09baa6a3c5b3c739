import { readSample } from '@tafaddal/dev/fakes/graph/webhook-sender';
import { createMessage, HOUR_MS, MINUTE_MS, SECOND_MS } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { enableAssistant } from '../../support/assistant-project';
import { createAttachmentsClient } from '../../support/attachments-client';
import { expectHttpRefusal } from '../../support/expect-refusal';
import { insertDocuments } from '../../support/insert-documents';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';
import { connectWebchat } from '../../support/webchat-client';

const server = await startTestServer();
const project = await createTestProject(server, { name: '<i>ورد</i> & عود' });
const webchat = await connectWebchat(project);

describe('page and widget', () => {
  const fetchPage = (language) => fetch(webchat.chatUrl, { headers: { 'accept-language': language } });

  it.each([
    ['ar-JO,en;q=0.8', '<html lang="ar" dir="rtl">'],
    ['en-GB', '<html lang="en" dir="ltr">'],
    ['fr', '<html lang="ar" dir="rtl">'],
  ])('answers the language %s with %s', async (language, expected) => {
    expect(await (await fetchPage(language)).text()).toContain(expected);
  });

  it("escapes the business's name and allows only its own script", async () => {
    const response = await fetchPage('ar');
    const html = await response.text();
    expect(html).toContain('<title>&lt;i&gt;ورد&lt;/i&gt; &amp; عود</title>');
    expect(html).not.toContain('<i>');
    expect(response.headers.get('content-security-policy')).toMatch(/^default-src 'none'; script-src 'sha256-[^']+';/);
  });

  it('transfers at most 20 kB', async () => {
    const responses = await Promise.all([fetchPage('ar'), webchat.request('widget.js')]);
    expect(responses.map(({ headers }) => headers.get('content-encoding'))).toEqual(['gzip', 'gzip']);
    const [pageBytes, widgetBytes] = responses.map(({ headers }) => parseInt(headers.get('content-length')));
    expect(pageBytes + widgetBytes).toBeLessThanOrEqual(20_000);
  });

  it('closes the page and the API of a disconnected channel', async () => {
    const otherProject = await createTestProject(server);
    const otherWebchat = await connectWebchat(otherProject);
    const visitor = await otherWebchat.startVisitor();
    await otherProject.owner.call('disconnectChannel', { channelId: otherWebchat.channelId });
    const response = await fetch(otherWebchat.chatUrl);
    expect([response.status, await response.text()]).toEqual([404, expect.stringContaining('المحادثة غير متاحة')]);
    await expectHttpRefusal(visitor.sendMessage('مرحبا'), 404, 'not_found');
    await expectHttpRefusal(visitor.call('messages'), 404, 'not_found');
  });
});

describe('messages', () => {
  it('shows a visitor their own conversation, without staff data', async () => {
    await webchat.startVisitor('رسالة زائر آخر');
    const visitor = await webchat.startVisitor('أين القائمة؟');
    server.clock.advance(SECOND_MS);
    await visitor.sendStaffReply({ messageId: 'reply', text: 'هنا example.com' });
    expect((await visitor.poll()).messages).toEqual([
      expect.objectContaining({ id: 'first', sender: 'customer', text: 'أين القائمة؟' }),
      {
        id: 'reply',
        sender: 'employee',
        text: 'هنا example.com',
        links: [{ href: 'https://example.com', start: 4, end: 15 }],
        photoIds: [],
        files: [],
        readSequence: 1,
        sentAt: '2030-01-16T09:00:01.000Z',
        deliveryState: 'sent',
      },
    ]);
  });

  it('stores a retried message once', async () => {
    const visitor = await webchat.startVisitor('مرحبا');
    expect((await visitor.sendMessage('مرحبا', 'first')).status).toBe(200);
    expect(await visitor.listTexts()).toEqual(['مرحبا']);
  });

  it('returns no old message after the cursor', async () => {
    const visitor = await webchat.startVisitor();
    server.clock.advance(MINUTE_MS);
    const { cursor } = await visitor.poll();
    await visitor.sendStaffReply({ text: 'أهلاً' });
    expect(await visitor.listTexts(cursor)).toEqual(['أهلاً']);
  });

  it('hides failed and queued messages, and shows a queued one once it is sent', async () => {
    const visitor = await webchat.startVisitor('مرحبا');
    const messages = visitor.conversationRef.collection('messages');
    const fields = {
      conversationId: visitor.conversationRef.id,
      sender: 'assistant',
      sentAt: new Date('2030-01-16T09:00:01Z'),
    };
    for (const deliveryState of ['queued', 'failed']) {
      await messages.doc(deliveryState).create(createMessage({ ...fields, text: deliveryState, deliveryState }));
    }
    server.clock.advance(5 * MINUTE_MS);
    const page = await visitor.poll();
    expect(page.messages).toMatchObject([{ text: 'مرحبا' }]);
    await messages.doc('queued').update({ deliveryState: 'sent' });
    expect(await visitor.listTexts(page.cursor)).toEqual(['queued']);
  });

  it('shows no assistant reply when consent is withdrawn during the AI request', async () => {
    const shop = await createTestProject(server);
    const shopWebchat = await connectWebchat(shop);
    await shop.owner.call('saveFaqEntry', { question: 'هل يوجد توصيل؟', answer: 'نعم، يوجد توصيل.' });
    await enableAssistant(server, shop, shopWebchat.channelId);
    const aiRequest = server.aiService.deferNextResponse();
    const visitor = await shopWebchat.startVisitor('هل يوجد توصيل؟');
    const tasks = server.runTasks();
    await aiRequest.received;
    await shop.owner.call('withdrawAiConsent');
    aiRequest.respond();
    await tasks;
    expect(await visitor.listTexts()).toEqual(['هل يوجد توصيل؟']);
  });

  it('pages through a long chat whose messages share one instant', async () => {
    const { conversationRef, poll, call } = await webchat.startVisitor();
    const fields = {
      conversationId: conversationRef.id,
      sender: 'employee',
      sentAt: server.clock.now(),
      deliveryState: 'sent',
    };
    const replies = Array.from({ length: 199 }, (_value, index) => createMessage({ ...fields, text: String(index) }));
    await insertDocuments(conversationRef.collection('messages'), replies);
    const newerPage = await poll();
    const olderPage = await (await call(`messages?before=${newerPage.olderCursor}`)).json();
    expect(new Set([...newerPage.messages, ...olderPage.messages].map(({ text }) => text)).size).toBe(200);
    expect(olderPage.olderCursor).toBeUndefined();
  });

  it('applies receipts up to the message shown, and never downgrades one', async () => {
    const visitor = await webchat.startVisitor();
    for (const text of ['1', '2', '3']) await visitor.sendStaffReply({ text });
    const [, firstReply, secondReply] = (await visitor.poll()).messages;
    await visitor.call('receipts', { deliveryState: 'seen', until: firstReply.sentAt });
    await visitor.call('receipts', { deliveryState: 'delivered', until: secondReply.sentAt });
    const { messages } = await visitor.poll();
    expect(messages.slice(1).map(({ deliveryState }) => deliveryState)).toEqual(['seen', 'delivered', 'sent']);
  });

  it('serves a photo only to its visitor, and only once it is sent', async () => {
    const [visitor, otherVisitor] = [await webchat.startVisitor(), await webchat.startVisitor()];
    const { bytes } = readSample('photo');
    await (await createAttachmentsClient(server, project)).upload(visitor.conversationRef.id, 'photo', bytes);
    await expectHttpRefusal(visitor.call('photos/photo'), 404, 'not_found');
    await visitor.sendStaffReply({ attachmentIds: ['photo'] });
    expect((await visitor.poll()).messages[1].photoIds).toEqual(['photo']);
    expect(bytes.equals(Buffer.from(await (await visitor.call('photos/photo')).arrayBuffer()))).toBe(true);
    await expectHttpRefusal(otherVisitor.call('photos/photo'), 404, 'not_found');
  });
});

describe('visitors', () => {
  it("refuses a missing token, a bare visitor id and another chat's token", async () => {
    const visitor = await webchat.startVisitor();
    const foreignVisitor = await (await connectWebchat(await createTestProject(server))).startVisitor();
    for (const token of ['', visitor.token.split('.')[0], foreignVisitor.token]) {
      await expectHttpRefusal(
        webchat.request('messages', { headers: { authorization: `Bearer ${token}` } }),
        401,
        'unauthenticated',
      );
    }
  });

  it('shows staff once the details that differ from the saved ones, and keeps those', async () => {
    const visitor = await webchat.startVisitor('مرحبا');
    for (const phone of ['0505550171', '٠٥٠٥٥٥٠١٧١', '0505550172', '0505550172']) {
      expect((await visitor.call('details', { name: 'نور', phone })).status).toBe(204);
    }
    await server.runTasks();
    expect((await visitor.conversationRef.get()).data()).toMatchObject({
      customerPhone: '+966505550171',
      lastPreview: 'نور +966505550172',
      unreadCount: 2,
    });
  });

  it("shows staff a visitor's details, without merging them into the number's owner", async () => {
    await project.owner.call('saveCustomer', { name: 'هبة', phone: '0505550148' });
    const visitor = await webchat.startVisitor();
    await visitor.call('details', { name: ' رامي ', phone: '٠٥٠ ٥٥٥ ٠١٤٨' });
    await server.runTasks();
    expect((await visitor.conversationRef.get()).data()).toMatchObject({
      customerName: 'رامي',
      customerPhone: '+966505550148',
    });
    const { customers } = await project.owner.call('searchCustomers', { query: '0505550148' });
    expect(Object.fromEntries(customers.map(({ name, conversationIds }) => [name, conversationIds.length]))).toEqual({
      رامي: 1,
      هبة: 0,
    });
  });
});

describe('limits and bad input', () => {
  it.each([
    ['a blank message', 'messages', { id: 'a', text: ' \n' }, 'invalid_input'],
    ['a message over the limit', 'messages', { id: 'a', text: 'ب'.repeat(4097) }, 'invalid_input'],
    ['an id with a slash', 'messages', { id: 'a/b', text: 'مرحبا' }, 'invalid_input'],
    ['a malformed cursor', 'messages?since=yesterday', undefined, 'invalid_input'],
    ['a cursor outside the range of a timestamp', 'messages?since=0000-01-01T00:00:00Z', undefined, 'invalid_input'],
    ['a failure receipt', 'receipts', { deliveryState: 'failed', until: '2030-01-16T09:00:00Z' }, 'invalid_input'],
    ['a photo without an id', 'photos', undefined, 'invalid_input'],
    ['an incomplete number', 'details', { name: 'رامي', phone: '050' }, 'phone_invalid'],
    ['a number that is one digit short', 'details', { name: 'رامي', phone: '+96279555014' }, 'phone_invalid'],
  ])('refuses %s', async (_description, path, body, reason) => {
    await expectHttpRefusal((await webchat.startVisitor()).call(path, body), 400, reason);
  });

  it('accepts 30 messages of 4,096 characters a minute from a visitor', async () => {
    const text = 'ب'.repeat(4096);
    const visitor = await webchat.startVisitor(text);
    for (let count = 1; count < 30; count++) await visitor.sendMessage(text);
    await expectHttpRefusal(visitor.sendMessage(text), 429, 'rate_limited');
    expect(await visitor.listTexts()).toHaveLength(30);
    server.clock.advance(MINUTE_MS);
    expect((await visitor.sendMessage(text)).status).toBe(200);
  });

  it('accepts 60 new visitors an hour per channel from a client IP', async () => {
    for (let count = 0; count < 60; count++) expect((await webchat.requestToken('203.0.113.7')).status).toBe(200);
    await expectHttpRefusal(webchat.requestToken('198.51.100.1, 203.0.113.7'), 429, 'rate_limited');
    const otherWebchat = await connectWebchat(await createTestProject(server));
    expect((await otherWebchat.requestToken('203.0.113.7')).status).toBe(200);
    expect((await webchat.requestToken('203.0.113.8')).status).toBe(200);
    server.clock.advance(HOUR_MS);
    expect((await webchat.requestToken('203.0.113.7')).status).toBe(200);
  });
});
