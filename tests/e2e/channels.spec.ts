import { createEmail } from '@tafaddal/dev/harness/users';
import { expect, test } from './support/fixtures';

test("goes from a new address to the assistant's first WhatsApp answer with nothing copied", async ({
  page,
  stack,
  waitForCode,
}) => {
  const email = createEmail();
  const projectName = `Sweets ${email.slice(0, 12)}`;
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await page.goto('/');
  await pressButton('English');
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
  await page.getByLabel('Sign-in code').fill(await waitForCode(email));
  await page.getByLabel('Your name').fill('Dana');
  await pressButton('Continue');
  await page.getByLabel('Business name').fill(projectName);
  await page.getByRole('radio', { name: 'Shop' }).click();
  await pressButton('Create project');
  await pressButton('Approve');
  await expect(page.getByText('No conversations yet')).toBeVisible();

  await page.goto('/settings/faq');
  await page.getByRole('button', { name: 'Add a question' }).first().click();
  await page.getByRole('textbox', { name: 'Question' }).fill('هل يوجد توصيل؟');
  await page.getByRole('textbox', { name: 'Answer' }).fill('نعم، نوصل داخل عمّان.');
  await Promise.all([page.waitForResponse('**/saveFaqEntry'), pressButton('Save')]);

  await page.goto('/');
  await pressButton('Connect a channel');
  for (const choice of ['Cancel', /^Share my WhatsApp Business app number/]) {
    await pressButton('Connect WhatsApp');
    await pressButton('Continue with Meta');
    await pressButton(choice);
    if (choice === 'Cancel') await expect(page.getByText('You left Meta’s page')).toBeVisible();
  }
  await expect(page.getByText('Your contacts and earlier chats are imported')).toBeVisible();
  await Promise.all([
    page.waitForResponse('**/setChannelAssistant'),
    page.getByRole('dialog').getByRole('switch').click(),
  ]);

  const channel = (await stack.callConsole('listChannels')).find((candidate) => candidate.projectName === projectName);
  const customer = (await stack.callConsole('listCustomers', channel.externalId)).find(
    ({ name }) => name === 'أم يوسف',
  );
  await stack.callConsole('sendCustomerMessage', customer.id, 'هل يوجد توصيل؟');
  await expect(page.getByText('The first message arrived')).toBeVisible();
  await expect
    .poll(() => stack.callConsole('listSentMessages', customer.id))
    .toMatchObject([{ text: '*هل يوجد توصيل؟*\nنعم، نوصل داخل عمّان.' }]);

  await page.goto('/');
  await expect(page.getByText('أم يوسف')).toBeVisible();
  await expect(page.getByText('خالد المصري')).toBeHidden();
  await page.getByText('أم يوسف').click();
  await expect(page.getByText('مساء النور، جاهزة وبانتظارك.')).toBeVisible();

  await page.goto('/');
  await page.getByText('Closed', { exact: true }).click();
  await page.getByText('خالد المصري').click();
  await expect(page.getByText('has not written since this number was connected')).toBeVisible();
});

test('connects WhatsApp manually, and offers the assistant before the test message that it answers', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const faq = [{ question: 'هل يوجد توصيل؟', answer: 'نعم، نوصل داخل عمّان.' }];
  const project = await createProject({ owner: { locale: 'en' }, aiConsent: true, faq });
  const account = await stack.callConsole('createAccount', 'whatsapp');
  await signIn(page, project.owner, '/settings/channels');

  await page.getByRole('button', { name: 'Connect WhatsApp' }).click();
  await page.getByRole('button', { name: 'Connect with your own Meta app' }).click();
  await expect(page.getByText('must first be deleted from that app')).toBeVisible();
  await page.getByLabel('Phone number ID').fill(account.externalId);
  await page.getByLabel('WhatsApp Business Account ID').fill(account.businessAccountId);
  await page.getByLabel('Access token').fill('invalid');
  await page.getByLabel('App secret').fill(account.appSecret);
  await page.getByRole('button', { name: 'Check and connect' }).click();
  await expect(page.getByText('Meta did not accept these details')).toBeVisible();
  await page.getByLabel('Access token').fill(account.accessToken);
  await page.getByRole('button', { name: 'Check and connect' }).click();

  const setupSheet = page.getByRole('dialog', { name: 'WhatsApp', exact: true });
  await expect(setupSheet.getByRole('heading').nth(1)).toHaveText('Let the assistant answer?');
  await Promise.all([page.waitForResponse('**/setChannelAssistant'), setupSheet.getByRole('switch').click()]);
  await expect(page.getByText(`${stack.urls.functions}/channelWebhook`)).toBeVisible();
  await expect(page.getByText('Waiting for the first message')).toBeVisible();
  const customer = await stack.callConsole('createCustomer', account.externalId);
  await stack.callConsole('sendCustomerMessage', customer.id, 'هل يوجد توصيل؟');
  await expect(page.getByText('The first message arrived')).toBeVisible();
  await expect
    .poll(() => stack.callConsole('listSentMessages', customer.id))
    .toMatchObject([{ text: '*هل يوجد توصيل؟*\nنعم، نوصل داخل عمّان.' }]);

  await page.getByRole('button', { name: 'Done' }).click();
  const card = page.getByRole('group', { name: 'WhatsApp' });
  await expect(card).toContainText('Connected');
  await expect(card.getByRole('switch')).toBeChecked();
});

test('disconnects and reconnects web chat, whose assistant stays off without consent', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const { channelId, embedCode } = await project.connectChannel('webchat');
  await signIn(page, project.owner, `/settings/channels/${channelId}`);

  await page.getByRole('button', { name: 'Disconnect' }).click();
  await page
    .getByLabel(/^Disconnect .+\?$/)
    .getByRole('button', { name: 'Disconnect' })
    .click();
  await page.getByRole('button', { name: 'Reconnect' }).click();
  await page.getByRole('button', { name: 'Turn on web chat' }).click();

  await expect(page.getByText(embedCode)).toBeVisible();
  const assistantSwitch = page.getByRole('dialog').getByRole('switch');
  await expect(assistantSwitch).toBeDisabled();
  await expect(assistantSwitch).toContainText('Off until the owner approves AI use');
});
