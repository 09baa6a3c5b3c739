import { DAY_MS, MINUTE_MS } from '@tafaddal/domain';
import { expect, test } from './support/fixtures';

test('acceptance check 11: 15 conversations after 10 show +50%', async ({ page, createProject, signIn, stack }) => {
  const project = await createProject({ owner: { locale: 'en', displayName: 'Rana' } });
  const batch = stack.db.batch();
  const addEvent = (event, ageDays) =>
    batch.create(project.ref.collection('analyticsEvents').doc(), {
      ...event,
      occurredAt: new Date(Date.now() - ageDays * DAY_MS),
    });
  for (let index = 0; index < 25; index++) addEvent({ type: 'conversation_opened' }, index < 10 ? 10 : 3);
  addEvent({ type: 'first_response', userId: project.owner.userId, durationMs: 4 * MINUTE_MS }, 3);
  await batch.commit();
  const { customerId } = await project.owner.call('saveCustomer', { name: 'Huda', phone: null });
  const items = [{ name: 'Knafeh', qty: 2, unitPrice: 8 }];
  await project.owner.call('saveOrder', { customerId, items, notes: '', status: 'new' });

  await signIn(page, project.owner);
  await page.getByRole('tab', { name: 'Analytics' }).click();

  await expect(page.getByRole('radio', { name: /Conversations 15/ })).toContainText('+50%');
  await expect(page.getByRole('radio', { name: /New customers 1/ })).toContainText('—');
  await expect(page.getByRole('img', { name: /: 15/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Team performance/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('group', { name: 'Sales' })).toContainText(/JOD\s16\.000/);

  await test.step('figures that cannot be refreshed show their time and a retry', async () => {
    await page.route('**/getAnalytics', (route) => route.abort());
    await page.getByRole('tab', { name: 'Orders' }).click();
    await page.getByRole('tab', { name: 'Analytics' }).click();
    const notice = page.getByText(/Could not refresh\. Last updated: \w+, \d/);
    await expect(notice).toBeVisible();
    await page.getByRole('button', { name: 'Try again' }).click();
    await page.unroute('**/getAnalytics');
    await expect(notice).toBeHidden();
  });

  await test.step("the month's orders download as a workbook", async () => {
    await page.getByRole('button', { name: 'Export' }).click();
    const download = page.waitForEvent('download');
    await page.getByRole('dialog').getByRole('button', { name: 'Export' }).click();
    expect((await download).suggestedFilename()).toMatch(/^orders_[\d-]+-01_[\d-]+\.xlsx$/);
  });

  await page.getByRole('button', { name: /Team performance/ }).click();
  await expect(page.getByTestId('performance-row')).toContainText(/Rana.*1.*4 min/);
});
