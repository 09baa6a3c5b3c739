import { randomInt } from 'node:crypto';
import { expect, test } from './support/fixtures';

test('a developer connects made-up credentials and chats as a customer in the dev console', async ({
  page,
  stack,
  createProject,
}) => {
  const faq = [{ question: 'هل عندكم توصيل؟', answer: 'نعم، نوصل داخل عمّان.' }];
  const { owner } = await createProject({ aiConsent: true, faq });
  const externalId = String(randomInt(1e12));
  const credentials = { kind: 'messenger', externalId, appSecret: 'secret' } as const;
  await expect(owner.call('connectChannel', { ...credentials, accessToken: 'invalid' })).rejects.toMatchObject({
    reason: 'channel_credentials_invalid',
  });
  const { channelId } = await owner.call('connectChannel', { ...credentials, accessToken: 'token' });
  await owner.call('setChannelAssistant', { channelId, enabled: true });

  await page.goto(stack.urls.console);
  await page.getByLabel('Channel').selectOption(externalId);
  await page.getByLabel("New customer's name").fill('<b>Rana</b>');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('heading', { name: '<b>Rana</b>' })).toBeVisible();
  await page.getByLabel('Message').fill('هل عندكم توصيل؟');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('log')).toContainText('نعم، نوصل داخل عمّان.');
  await page.getByRole('button', { name: 'Mark replies as read' }).click();
  await expect(page.getByRole('log')).toContainText('· read');
});
