import { getConversationRow, getMessage, sendReply } from './support/conversations';
import { expect, test } from './support/fixtures';

test('Waiting counts only unanswered customers, whom neither a greeting nor an earlier reply hides', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const faq = [{ question: 'هل عندكم توصيل؟', answer: 'نعم، داخل المدينة.' }];
  const project = await createProject({ owner: { locale: 'en' }, aiConsent: true, faq });
  const channel = await project.connectChannel('whatsapp');
  for (const name of ['Lina', 'Reem']) {
    const answered = await channel.createCustomer({ name });
    await answered.sendMessage(faq[0].question);
    await expect.poll(answered.listReplies).toHaveLength(1);
  }
  await project.owner.call('withdrawAiConsent');
  const customer = await channel.createCustomer({ name: 'Omar' });
  await Promise.all([customer.sendMessage('2 kilos'), stack.callConsole('sendAutomaticGreeting', customer.id)]);
  await signIn(page, project.owner, '/waiting');

  const rows = page.getByTestId('waiting-row');
  await expect(page.getByText('Already answered: 2')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Waiting 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Close them' }).click();
  await expect(rows).toHaveText([/Omar.*2 kilos.*AI use is not approved/s]);

  await rows.click();
  await expect(page.getByText('Looks automatic, so not counted as a reply')).toBeVisible();
  await sendReply(page, 'Done');
  await expect.poll(customer.listReplies).toEqual(['Done']);
  await page.goto('/');
  await stack.callConsole('editLastCustomerMessage', customer.id, '5 kilos');
  await expect(getConversationRow(page, 'Omar').getByLabel('Unread messages: 1')).toBeVisible();
  await getConversationRow(page, 'Omar').click();
  await expect(getMessage(page, '5 kilos')).toContainText(/Before the edit: .?2 kilos/);
});
