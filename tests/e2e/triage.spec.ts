import { HOUR_MS } from '@tafaddal/domain';
import { getConversationRow, getMessage, openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';
import { restartOffline } from './support/offline';

const owner = { locale: 'en' } as const;

test('filters combine, new rows keep the Tab order, and closing offers the next customer or takes several rows', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  const whatsApp = await project.connectChannel('whatsapp');
  await (await project.connectChannel('messenger')).startConversation('مرحبا', { name: 'Reem' });
  await whatsApp.startConversation('مرحبا', { name: 'Omar' });
  const [omar] = (await project.ref.collection('conversations').where('customerName', '==', 'Omar').get()).docs;
  const reply = 'طلبك جاهز للاستلام من الفرع الرئيسي بعد الساعة السادسة مساء اليوم، وشكراً لك';
  await project.owner.call('sendMessage', { conversationId: omar.id, messageId: 'reply-1', text: reply });
  await signIn(page, project.owner);
  const rows = page.getByTestId('conversation-row');
  await expect(rows.getByText(reply, { exact: true })).toHaveCSS('direction', 'rtl');

  // WhatsApp's timestamps are whole seconds, which could sort this row below the reply.
  await (await project.connectChannel('instagram')).startConversation('مرحبا', { name: 'Lina' });
  await expect(rows).toHaveCount(3);
  await getConversationRow(page, 'Lina').getByRole('button').press('Tab');
  await expect(getConversationRow(page, 'Omar').getByRole('button')).toBeFocused();

  await openConversation(page, 'Omar');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Open next' }).click();
  await expect(page.getByRole('heading', { name: 'Reem' })).toBeVisible();
  await expect(getMessage(page, 'مرحبا')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(rows).toHaveCount(2);
  await page.getByRole('radio', { name: 'Unread' }).click();
  await expect(rows).toHaveText([/Lina/]);

  await page.getByRole('radio', { name: 'Open' }).click();
  const zaid = await whatsApp.createCustomer({ name: 'Zaid' });
  await zaid.sendMessage('Thanks');
  await expect(rows).toHaveCount(3);
  await page.getByRole('button', { name: 'Select conversations' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await zaid.sendMessage('One more thing');
  await page.getByRole('button', { name: 'Close selected' }).click();
  await page.getByLabel('Close without replying?').getByRole('button', { name: 'Close selected' }).click();
  await expect(page.getByText('Closed: 2. Skipped because they have just changed: 1.')).toBeVisible();
  await expect(rows).toHaveText([/Zaid/]);

  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(rows).toHaveCount(3);
  await page.getByRole('button', { name: 'Messenger', exact: true }).click();
  await expect(rows).toHaveText([/Reem/]);
});

test('a link opens at the newest message, and a message below the viewport is neither read nor closed', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar' });
  const sentAt = new Date(Date.now() - HOUR_MS);
  await Promise.all(Array.from({ length: 18 }, (_, index) => customer.sendMessage(`Question ${index}`, sentAt)));
  for (let index = 0; index < 4; index += 1) await customer.sendMessage({ type: 'photo' });
  await customer.sendMessage('Like these');
  const [conversationRef] = await project.ref.collection('conversations').listDocuments();
  const readConversation = async () => (await conversationRef.get()).data();
  await signIn(page, project.owner, `/conversation/${conversationRef.id}`);
  await expect.poll(readConversation).toMatchObject({ unreadCount: 0 });
  await expect(page.getByRole('button', { name: 'View the photo' }).last()).toBeEnabled();
  await expect(getMessage(page, 'Like these')).toBeInViewport({ ratio: 1 });

  await page.getByRole('region', { name: 'Messages' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(getMessage(page, 'Like these')).toBeHidden({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await customer.sendMessage('Cancel my order');
  const marker = page.getByRole('button', { name: 'New message' });
  await expect(marker).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByText('Read the message before closing.')).toBeVisible();
  expect(await readConversation()).toMatchObject({ status: 'waiting', unreadCount: 1 });

  await marker.click();
  await expect(getMessage(page, 'Cancel my order')).toBeInViewport();
  await expect(marker).toBeHidden();
  await expect.poll(readConversation).toMatchObject({ unreadCount: 0 });
});

test('an edit outside the loaded page stays unread after a newer message and a retry, until the marker leads to it', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar' });
  await customer.sendMessage('2 kilos', new Date(Date.now() - 2 * HOUR_MS));
  const [conversationRef] = await project.ref.collection('conversations').listDocuments();
  const readUnreadCount = async () => (await conversationRef.get()).get('unreadCount');
  const text = `Reply to ${customer.id}`;
  await stack.callConsole('enqueueSendResponse', { error: { code: 131026 } }, { containing: text });
  await project.owner.call('sendMessage', { conversationId: conversationRef.id, messageId: 'reply', text });
  const messages = conversationRef.collection('messages');
  const earlierReply = {
    ...(await messages.doc('reply').get()).data(),
    deliveryState: 'sent',
    failureCode: null,
    sentAt: new Date(Date.now() - HOUR_MS),
  };
  await Promise.all(Array.from({ length: 45 }, () => messages.add(earlierReply)));
  await stack.callConsole('editLastCustomerMessage', customer.id, '5 kilos');
  await customer.sendMessage('Thanks');

  await signIn(page, project.owner, `/conversation/${conversationRef.id}`);
  await expect(getMessage(page, 'Thanks')).toBeInViewport();
  const marker = page.getByRole('button', { name: 'New message' });
  await expect(marker).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect.poll(customer.listReplies).toHaveLength(1);
  expect(await readUnreadCount()).toBe(2);

  await marker.click();
  await expect(getMessage(page, '5 kilos')).toBeInViewport();
  await expect.poll(readUnreadCount).toBe(1);
});

test('after an offline restart a conversation has the state that its row last had', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar' });
  await customer.sendMessage('Hello');
  const [conversationRef] = await project.ref.collection('conversations').listDocuments();
  await conversationRef.update({ lastCustomerMessageAt: new Date(Date.now() - 25 * HOUR_MS) });
  await signIn(page, project.owner);
  await openConversation(page, 'Omar');
  await expect(page.getByText('The 24-hour reply window has closed')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await customer.sendMessage('Are you there?');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Are you there?');

  await restartOffline(page, stack.urls.app, `/conversation/${conversationRef.id}`);

  await expect(page.getByRole('textbox', { name: 'Your reply' })).toBeVisible();
  await expect(page.getByText('The customer sent a newer message.')).toBeVisible();
});
