import { openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

test("the owner opens a reply's source, corrects Arabic texts and writes the urgent reply", async ({
  page,
  createProject,
  signIn,
}) => {
  const faq = [{ question: 'Opening hours?', answer: '9 to 5' }];
  const project = await createProject({ owner: { locale: 'en' }, aiConsent: true, faq });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar' });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  async function saveAndExpectReply(question: string, expectedText: string) {
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await customer.sendMessage(question);
    await expect.poll(customer.listReplies).toContainEqual(expect.stringContaining(expectedText));
  }
  await customer.sendMessage('ما هي ساعات العمل؟');
  await signIn(page, project.owner);

  await test.step('edit the cited entry', async () => {
    await openConversation(page, 'Omar');
    const sources = page.getByRole('button', { name: /^Source:/ });
    await sources.click();
    await expect(getField('Answer in Arabic')).toHaveValue('9 إلى 5');
    await getField('Question').fill('Working hours?');
    await expect(getField('Answer in Arabic')).toHaveValue('');
    await getField('Question in Arabic').fill('متى الدوام؟');
    await getField('Answer in Arabic').fill('من 9 صباحاً إلى 5 مساءً');
    await saveAndExpectReply('متى تفتحون؟', '*متى الدوام؟*\nمن 9 صباحاً إلى 5 مساءً');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(sources).toHaveCount(2);
    await expect(sources.filter({ hasText: 'Opening hours?' })).toHaveCount(1);
  });

  await test.step('write passages', async () => {
    await page.goto('/settings/business');
    await page.getByRole('button', { name: 'Edit: About the business' }).click();
    await getField('About the business').fill('نحن في عمّان.\nقرب الدوار.\n\nParking is free');
    await expect(page.getByTestId('passage')).toHaveCount(2);
    await getField('In Arabic').fill('الموقف مجاني');
    await saveAndExpectReply('Parking?', 'الموقف مجاني');
  });

  await test.step('write the urgent reply', async () => {
    await page.getByRole('button', { name: 'Edit: Reply to an urgent message' }).click();
    await getField('Reply to an urgent message').fill('اتصل بنا فوراً.');
    await saveAndExpectReply('صار عندي تسمم', 'اتصل بنا فوراً.');
  });

  await test.step('try a question about a price and the hours', async () => {
    await project.owner.call('saveCatalogItem', { name: 'هريسة', price: 5 });
    await page.goto('/settings/faq');
    await page.getByRole('button', { name: 'Try a question' }).click();
    await getField('Write as a customer would').fill('بكم الهريسة؟ فاتحين هسا؟');
    await page.getByRole('button', { name: 'Ask the assistant' }).click();
    await expect(page.getByRole('dialog')).toContainText(/Source: .هريسة. · Business hours/);
  });

  await test.step("see an entry's question as a heading in the web chat", async () => {
    await page.goto((await project.connectChannel('webchat')).chatUrl);
    await page.getByRole('textbox').fill('متى تفتحون؟');
    await page.getByRole('button', { name: 'Send' }).click();
    await expect(page.getByRole('log').locator('strong')).toHaveText('متى الدوام؟');
  });
});
