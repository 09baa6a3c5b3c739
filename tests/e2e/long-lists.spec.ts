import type { Page } from '@playwright/test';
import { createBenchProject } from '@tafaddal/dev/harness/bench-project';
import { expect, test } from './support/fixtures';

const countAnimations = (page: Page) => page.evaluate(() => document.getAnimations().length);

test('long lists open without zod or a running animation, and page to their end', async ({ page, stack, signIn }) => {
  const project = await createBenchProject(stack, 'shop', 'new');
  const messages = project.ref.collection(`conversations/${project.getCustomer(0).conversationId}/messages`);
  await messages.doc('message-49').update({ text: 'أول رسالة' });
  await page.setViewportSize({ width: 390, height: 844 });
  const [script] = await Promise.all([page.waitForResponse('**/_expo/**'), signIn(page, project.owner)]);
  expect((await script.text()).includes('ZodError')).toBe(false);

  await page.getByTestId('conversation-row').first().click();
  await expect(page.getByTestId('message').filter({ hasText: 'هل طلبي جاهز؟' })).toBeInViewport();
  await expect.poll(() => countAnimations(page)).toBe(0);

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('أول رسالة')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => countAnimations(page)).toBe(0);
});
