import { expect, test } from './support/fixtures';

test('connects WhatsApp, and offers the assistant before the test message that it answers', async ({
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
