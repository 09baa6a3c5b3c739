import { getMessage, openConversation, sendReply } from './support/conversations';
import { expect, test } from './support/fixtures';

const QUESTION = 'هل تؤجرون الدراجات؟';
const REPLY = 'اتصل +962 79 123 4567';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

/** Runs in the page. Returns `groups` as they appear from left to right. */
function sortByPosition(element: Element, groups: string[]) {
  const node = element.firstChild!;
  const getLeft = (group: string) => {
    const range = new Range();
    const index = node.textContent!.indexOf(group);
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    return range.getBoundingClientRect().left;
  };
  return groups.toSorted((first, second) => getLeft(first) - getLeft(second));
}

test('an unanswered question and its reply become an FAQ entry', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner: { locale: 'en' }, aiConsent: true });
  const channel = await project.connectChannel('whatsapp');
  const customers = [
    await channel.startConversation(QUESTION, { name: 'Omar' }),
    await channel.startConversation('هل تبيعون الزهور؟', { name: 'Lina' }),
  ];
  for (const customer of customers) await expect.poll(customer.listReplies).toHaveLength(1);
  await signIn(page, project.owner);
  await openConversation(page, 'Omar');
  await sendReply(page, REPLY);

  await test.step('its phone number is shown and sent in order, and copied as typed', async () => {
    await expect.poll(customers[0].listReplies).toContain('اتصل \u2066+962 79 123 4567\u2069');
    const message = getMessage(page, '4567');
    const groups = ['+', '962', '79', '123', '4567'];
    expect(await message.getByText('4567').evaluate(sortByPosition, groups)).toEqual(groups);
    await message.getByText('4567').hover();
    await message.getByRole('button', { name: 'Message options' }).click();
    await page.getByRole('button', { name: 'Copy', exact: true }).click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(REPLY);
  });

  await test.step('a long press on the question offers the entry', async () => {
    await getMessage(page, QUESTION).getByText(QUESTION).hover();
    await page.mouse.down();
    await expect(page.getByRole('button', { name: 'Add to FAQ' })).toBeVisible();
    await page.mouse.up();
    await page.getByRole('button', { name: 'Add to FAQ' }).click();
    // The field shows no-break spaces, which keep the groups in order. The stored answer has plain ones.
    await expect(page.getByRole('textbox', { name: 'Answer' })).toHaveValue('اتصل +962\u00a079\u00a0123\u00a04567');
  });

  await page.goto('/settings/faq');
  await page.getByRole('button', { name: 'Unanswered questions 2' }).click();
  const rows = page.getByTestId('unanswered-question');
  await rows.filter({ hasText: QUESTION }).getByRole('button', { name: 'Add to FAQ' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(rows.filter({ visible: true })).toHaveCount(1);
  await rows.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText('No unanswered questions')).toBeVisible();
  const { docs } = await project.ref.collection('faqEntries').get();
  expect(docs.map((entry) => entry.data())).toMatchObject([{ question: QUESTION, answer: REPLY }]);
});
