import { expect, test } from './support/fixtures';

test('the first-run checklist follows the real state, and outlasts the empty Inbox', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const { owner } = project;
  const getStep = (hasText) => page.getByTestId('setup-step').filter({ hasText });
  const completedSteps = page.getByTestId('setup-step').filter({ has: page.getByLabel('Completed') });
  await signIn(page, owner);
  await expect(page.getByRole('button', { name: 'Connect a channel' })).toBeVisible();
  await expect(getStep('Invite your staff')).toBeVisible();
  await expect(completedSteps).toHaveCount(0);

  const channel = await project.connectChannel('whatsapp');
  await owner.call('saveFaqEntry', { question: 'هل عندكم توصيل؟', answer: 'نعم، التوصيل مجاني.' });
  await owner.call('grantAiConsent', await owner.call('getAiDisclosure'));
  await expect(getStep('first channel')).toContainText('write to it as a customer');
  await expect(getStep('automatic replies')).toContainText('Switch them on');
  await expect(completedSteps).toHaveText([/Write your answers/]);

  await channel.startConversation('Hello');
  await page.getByRole('button', { name: 'Resume' }).click();
  await getStep('Try out a question').click();
  await page.getByRole('textbox', { name: 'Write as a customer would' }).fill('هل عندكم توصيل؟');
  await page.getByRole('button', { name: 'Ask the assistant' }).click();
  await expect(page.getByRole('dialog')).toContainText('نعم، التوصيل مجاني.');

  await page.goto('/');
  const notice = page.getByRole('status').filter({ hasText: 'First steps · 3 of' });
  await notice.getByRole('button', { name: 'Dismiss' }).click();
  await expect(notice).toBeHidden();
});
