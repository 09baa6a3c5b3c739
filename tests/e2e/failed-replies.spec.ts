import { attachPhoto, getConversationRow, getMessage, openConversation, sendReply } from './support/conversations';
import { expect, test } from './support/fixtures';

test('an earlier failure marks the row until dismissed, and a takeover leaves every unsent reply on the device', async ({
  page,
  context,
  stack,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const agent = await project.addEmployee({ permissions: ['inbox'], inboxScope: 'assigned' });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar' });
  await customer.sendMessage('Is my order ready?');
  const [{ id: conversationId }] = (await project.ref.collection('conversations').get()).docs;
  const text = `Reply to ${customer.id}`;
  await stack.callConsole('enqueueSendResponse', { error: { code: 131026 } }, { containing: text });
  await agent.call('sendMessage', { conversationId, messageId: 'failed', text });
  await agent.call('sendMessage', { conversationId, messageId: 'sent', text: 'One moment' });

  await signIn(page, agent);
  const row = getConversationRow(page, 'Omar');
  await expect(row.getByRole('img', { name: 'Not sent' })).toBeVisible();
  await openConversation(page, 'Omar');
  const dismissButtons = page.getByTestId('conversation').getByRole('button', { name: 'Dismiss' });
  await dismissButtons.first().click();
  await expect(dismissButtons).toHaveCount(0);

  const error = { status: 'FAILED_PRECONDITION', message: 'Refused', details: { reason: 'reply_window_closed' } };
  await page.route(/sendMessage$/, (route) => route.fulfill({ status: 400, json: { error } }), { times: 1 });
  await sendReply(page, 'Bring the receipt');
  await expect(getMessage(page, 'Bring the receipt')).toContainText('Not sent');

  await context.setOffline(true);
  await sendReply(page, 'Ready at six');
  await expect(getMessage(page, 'Ready at six')).toContainText('Queued');
  await project.owner.call('takeOverConversation', { conversationId });
  await context.setOffline(false);
  const notice = page.getByRole('alert').filter({ hasText: /Omar.*took over.*Ready at six/s });
  await expect(notice.last()).toBeVisible();

  await page.goto('/');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await notice.getByRole('button', { name: 'Copy text' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Bring the receipt\nReady at six');
  expect(await customer.listReplies()).toEqual(['One moment']);
});

test('a reply whose response is lost before a takeover is not reported as unsent', async ({
  page,
  context,
  createProject,
  signIn,
}) => {
  const project = await createProject();
  const agent = await project.addEmployee({ permissions: ['inbox'], inboxScope: 'assigned', locale: 'en' });
  const customer = await (await project.connectChannel('whatsapp')).startConversation('Hello', { name: 'Omar' });
  const [{ id: conversationId }] = await project.ref.collection('conversations').listDocuments();
  await signIn(page, agent, `/conversation/${conversationId}`);
  await page.route(
    /sendMessage$/,
    async (route) => {
      await route.fetch();
      await context.setOffline(true);
      await project.owner.call('takeOverConversation', { conversationId });
      await route.abort();
      await context.setOffline(false);
    },
    { times: 1 },
  );
  await attachPhoto(page);
  await context.setOffline(true);
  await sendReply(page, 'Ready at six');
  // An open conversation would learn from its listener that the message is stored.
  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(false);

  const readQueue = () =>
    page.evaluate(() => String(Object.entries(localStorage).filter(([key]) => key.includes('.sendQueue.'))));
  await expect.poll(readQueue).not.toContain('"queued"');
  await expect(page.getByText(/was not sent/)).toHaveCount(0);
  expect(await customer.listReplies()).toEqual(['Ready at six']);
});
