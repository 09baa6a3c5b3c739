import { readSample } from '@tafaddal/dev/fakes/graph/webhook-sender';
import { HOUR_MS } from '@tafaddal/domain';
import { createThumbnail } from '@tafaddal/functions/src/features/link-previews/create-thumbnail';
import { attachPhoto, getConversationRow, getMessage, openConversation, sendReply } from './support/conversations';
import { test as base, expect } from './support/fixtures';
import { restartOffline, waitForDeferredChunk } from './support/offline';

const test = base.extend({
  /** An open WhatsApp conversation with Omar, who has written once. */
  chat: async ({ page, createProject, signIn }, provide) => {
    const project = await createProject({ owner: { locale: 'en', displayName: 'Sara' } });
    const channel = await project.connectChannel('whatsapp');
    const customer = await channel.createCustomer({ name: 'Omar' });
    await customer.sendMessage('Is my order ready?');
    await signIn(page, project.owner);
    await openConversation(page, 'Omar');
    await provide({ project, channel, customer });
  },
});

test('acceptance check 6: a reply shows "Seen" once the customer reads it', async ({ page, chat: { customer } }) => {
  await sendReply(page, 'Ready at six');
  await expect(getMessage(page, 'Ready at six')).toContainText(/Sent|Delivered/);
  await expect(page.getByTestId('conversation').getByTestId('conversation-status')).toContainText('Sara');

  await customer.markRead();

  await expect(getMessage(page, 'Ready at six')).toContainText('Seen');
  expect(await customer.listReplies()).toEqual(['Ready at six']);
});

test('acceptance check 12: an offline reply is queued and sent on reconnection', async ({
  page,
  context,
  chat: { customer },
}) => {
  await context.setOffline(true);
  await sendReply(page, 'Ready at six');
  await expect(getMessage(page, 'Ready at six')).toContainText('Queued');

  await context.setOffline(false);

  await expect(getMessage(page, 'Ready at six')).toContainText(/Sent|Delivered/);
  expect(await customer.listReplies()).toEqual(['Ready at six']);
});

test('cached messages, queued sends and the draft survive an offline restart', async ({
  page,
  context,
  stack,
  chat: { customer },
}) => {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('deliveryState');
  await waitForDeferredChunk(page);
  await context.setOffline(true);
  await sendReply(page, 'First reply');
  await attachPhoto(page);
  await sendReply(page, 'Second reply');
  await expect(getMessage(page, 'Second reply').locator('img')).toBeAttached();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Unfinished');

  await restartOffline(page, stack.urls.app, page.url());

  await expect(getMessage(page, 'Is my order ready?')).toBeVisible();
  await expect(getMessage(page, 'Second reply')).toContainText('Queued');
  await expect(page.getByRole('textbox', { name: 'Your reply' })).toHaveValue('Unfinished');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Offline. Showing what was last saved.')).toBeVisible();
  await expect(getConversationRow(page, 'Omar').getByRole('img', { name: 'Queued' })).toBeVisible();

  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect
    .poll(() => stack.callConsole('listSentMessages', customer.id))
    .toMatchObject([
      { type: 'text', text: 'First reply' },
      { type: 'image', text: 'Second reply' },
    ]);
});

test('a corrupt cache is discarded without losing a queued send', async ({ page, context, chat: { customer } }) => {
  await context.setOffline(true);
  await sendReply(page, 'Ready at six');
  await expect(getMessage(page, 'Ready at six')).toContainText('Queued');
  await page.goto('about:blank');
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.endsWith('queryCache')) localStorage.setItem(key, '{"trunc');
  });

  await context.setOffline(false);
  await page.goto('/');

  await expect(getConversationRow(page, 'Omar')).toContainText('Ready at six');
  await expect.poll(customer.listReplies).toEqual(['Ready at six']);
});

test('photos, voice notes and locations open, and a photo can be sent', async ({ page, stack, chat: { customer } }) => {
  await customer.sendMessage({ type: 'location', latitude: 31.95, longitude: 35.91, name: 'Rainbow Street' });
  await expect(page.getByRole('link', { name: /Rainbow Street/ })).toBeVisible();

  await customer.sendMessage({ type: 'voice' });
  await page.getByRole('button', { name: 'Play the voice note' }).click();
  await expect(page.getByText(/0:0[1-9] \/ 0:0[1-9]/)).toBeVisible();

  await customer.sendMessage({ type: 'photo', caption: 'This one' });
  const photo = getMessage(page, 'This one').locator('img');
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);

  await attachPhoto(page);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect.poll(() => stack.callConsole('listSentMessages', customer.id)).toMatchObject([{ type: 'image' }]);
});

test("the browser's accessibility tree has the messages in order", async ({ page, context, chat: { channel } }) => {
  const customer = await channel.createCustomer({ name: 'Lina' });
  const texts = ['Question 1', 'Question 2', 'Question 3'];
  for (const text of texts) await customer.sendMessage(text);
  await page.getByRole('button', { name: 'Back' }).click();
  await openConversation(page, 'Lina');
  await expect(page.getByTestId('message')).toHaveCount(3);

  // Playwright's own ARIA snapshot ignores the order in `aria-owns`.
  const session = await context.newCDPSession(page);
  const { result } = await session.send('Runtime.evaluate', {
    expression: `document.querySelector('[aria-label=Messages]')`,
  });
  const { nodes } = await session.send('Accessibility.queryAXTree', { objectId: result.objectId, role: 'StaticText' });
  expect(nodes.map(({ name }) => name?.value).filter((text) => texts.includes(text))).toEqual(texts);
});

test('"Close conversation" in the menu closes the conversation', async ({ page, chat: { project } }) => {
  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close conversation' }).click();

  await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
  expect((await project.ref.collection('conversations').get()).docs[0].get('status')).toBe('closed');
});

test('markup in a message stays text', async ({ page, chat: { customer } }) => {
  const markup = '<img src=x onerror=alert(1)><b>bold</b> {{name}} $t(appName) javascript://alert(1)';
  await customer.sendMessage(markup);
  await expect(getMessage(page, markup)).toBeVisible();
  await expect(getMessage(page, markup).locator('img, b, a')).toHaveCount(0);

  await sendReply(page, markup);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getConversationRow(page, 'Omar')).toContainText(`You:${markup}`);
});

test('a failed delivery is explained and marks its row, and Retry delivers it', async ({
  page,
  stack,
  chat: { customer },
}) => {
  const text = `Reply to ${customer.id}`;
  await stack.callConsole('enqueueSendResponse', { error: { code: 131026 } }, { containing: text });
  await sendReply(page, text);
  await expect(getMessage(page, text)).toContainText('This customer cannot receive messages at the moment.');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getConversationRow(page, 'Omar').getByRole('img', { name: 'Not sent' })).toBeVisible();

  await openConversation(page, 'Omar');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getMessage(page, text)).toContainText(/Sent|Delivered/);
  expect(await customer.listReplies()).toEqual([text]);
});

test('after the 24-hour window WhatsApp offers an approved template', async ({ page, chat: { project, customer } }) => {
  const [conversation] = (await project.ref.collection('conversations').get()).docs;
  await conversation.ref.update({ lastCustomerMessageAt: new Date(Date.now() - 25 * HOUR_MS) });

  await page.getByRole('button', { name: 'Choose a template' }).click();
  await page.getByRole('button', { name: /طلبك رقم/ }).click();
  await page.getByRole('textbox', { name: 'Customer name' }).fill('عمر');
  await page.getByRole('textbox', { name: 'Order number' }).fill('1042');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect.poll(customer.listReplies).toEqual(['مرحباً عمر، طلبك رقم 1042 جاهز للاستلام.']);
  await expect(page.getByRole('textbox', { name: 'Your reply' })).toHaveCount(0);
});

test('a link preview shows its thumbnail, and never an image URL of release 1', async ({ page, chat: { project } }) => {
  const [conversationRef] = await project.ref.collection('conversations').listDocuments();
  const [messageRef] = await conversationRef.collection('messages').listDocuments();
  const requestedUrls = [];
  await page.route('https://shop.test/**', (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });

  await messageRef.update({
    linkPreview: { url: 'https://shop.test/oud', title: 'Oud', image: 'https://shop.test/oud.jpg' },
  });
  const card = page.getByRole('link', { name: /Oud/ });
  await expect(card).toBeVisible();
  await messageRef.update('linkPreview.image', await createThumbnail(readSample('photo').bytes));
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 168);
  expect(requestedUrls).toEqual([]);
});
