import { getConversationRow, getMessage, openConversation, sendReply } from './support/conversations';
import { expect, test } from './support/fixtures';

test('an earlier failure marks the row until dismissed, and a takeover leaves an offline reply on the device', async ({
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
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Ready at six');
  expect(await customer.listReplies()).toEqual(['One moment']);
});
