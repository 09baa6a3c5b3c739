import { getConversationRow, getMessage, openConversation, sendReply } from './support/conversations';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('a note that was queued offline is stored once and never sent, and the thread shows who acted', async ({
  page,
  context,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Huda' });
  await customer.sendMessage('Hello');
  await project.addEmployee({ displayName: 'Yazan', permissions: ['inbox'] });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const noteField = page.getByRole('textbox', { name: 'Private note' });
  await signIn(page, project.owner);
  await openConversation(page, 'Huda');

  await getButton('Private note').click();
  await noteField.fill('She owes 50');
  await getButton('Private note').click();
  await expect(page.getByRole('textbox', { name: 'Your reply' })).toHaveValue('');
  await getButton('Private note').click();
  await context.setOffline(true);
  await noteField.press('Enter');
  await expect(page.getByTestId('note')).toContainText('Not saved yet');
  await expect(getConversationRow(page, 'Huda')).toContainText('Hello');
  await context.setOffline(false);
  await expect(page.getByTestId('note')).not.toContainText('Not saved yet');
  await expect(getConversationRow(page, 'Huda')).toContainText('Waiting');
  await getMessage(page, 'Hello').getByRole('button').press('Enter');
  await getButton('Reply').click();
  await expect(noteField).toHaveCount(0);
  await getButton('Remove the quote').click();

  await getButton('Conversation options').click();
  await page.getByText('Assign to…').click();
  await getButton('Assign with a note').click();
  await page.getByRole('button', { name: 'Colleague' }).click();
  await page.getByRole('radio', { name: 'Yazan' }).click();
  await noteField.fill('Please call her');
  await getButton('Assign').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await sendReply(page, 'Welcome');
  await expect.poll(customer.listReplies).toEqual(['Welcome']);
  const closeChip = page.getByRole('group', { name: 'Quick actions' }).getByRole('button', { name: 'Close' });
  await expect(closeChip).toBeInViewport({ ratio: 0.99 });
  await closeChip.click();
  await expect(page.getByTestId('note')).toHaveCount(2);
  for (const hasText of [/assigned this to .Yazan/, 'took over', 'closed this']) {
    await expect(page.getByTestId('thread-event').filter({ hasText })).toHaveCount(1);
  }
});
