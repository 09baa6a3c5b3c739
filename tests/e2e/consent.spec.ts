import { expect, test } from './support/fixtures';

const QUESTION = 'هل عندكم توصيل؟';
const ANSWER = 'نعم، التوصيل بثلاثة دنانير.';

test('consent lifecycle: the owner declines, approves, tries a question, reads AI activity and withdraws', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer();
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, project.owner, '/settings/faq');

  await test.step('decline', async () => {
    await getButton('Try a question').click();
    await getButton('Review and approve').click();
    const { providerName, providerHost } = await project.owner.call('getAiDisclosure');
    await expect(page.getByText(`${providerName} (${providerHost})`)).toBeVisible();
    await getButton('Decline').click();
    await getButton('AI').click();
    await expect(page.getByText('The assistant is off')).toBeVisible();
    expect((await project.ref.get()).get('aiConsentAt')).toBeNull();
  });

  await test.step('approve', async () => {
    await getButton('Review and approve').click();
    await getButton('Approve').click();
    await getButton('Turn on for all channels').click();
    await expect(page.getByText('1 of 1')).toBeVisible();
  });

  await test.step('try a question before and after writing its answer', async () => {
    async function tryQuestion() {
      await getButton('Try a question').click();
      await page.getByLabel('Write as a customer would').fill(QUESTION);
      await getButton('Ask the assistant').click();
    }
    await getButton('FAQ').click();
    await tryQuestion();
    await getButton('Write an answer').click();
    await page.getByRole('textbox', { name: 'Answer' }).fill(ANSWER);
    await getButton('Save').click();
    await tryQuestion();
    await expect(page.getByRole('dialog').getByRole('status')).toContainText(ANSWER);
    await expect(page.getByText(/^Source:/)).toContainText(QUESTION);
  });

  await test.step('read AI activity', async () => {
    await customer.sendMessage(QUESTION);
    await expect.poll(customer.listReplies).toEqual([`*${QUESTION}*\n${ANSWER}`]);
    await page.goto('/settings/ai/activity');
    await expect(page.getByText('Reply to a customer')).toHaveCount(1);
    await expect(page.getByText('Trial question')).toHaveCount(2);
  });

  await test.step('withdraw', async () => {
    await getButton('AI').click();
    await getButton('Withdraw approval').click();
    await expect(page.getByText('1 conversation moves to Waiting.')).toBeVisible();
    await getButton('Withdraw').click();
    await expect(page.getByText('The assistant is off')).toBeVisible();
    await page.goto('/waiting');
    await expect(page.getByTestId('waiting-row')).toContainText('AI use is not approved');
  });
});
