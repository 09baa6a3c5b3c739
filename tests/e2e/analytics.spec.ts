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

  await signIn(page, project.owner);
  await page.getByRole('tab', { name: 'Analytics' }).click();

  await expect(page.getByRole('radio', { name: /Conversations 15/ })).toContainText('+50%');
  await expect(page.getByRole('radio', { name: /New customers 0/ })).toContainText('—');
  await expect(page.getByRole('img', { name: /: 15/ })).toBeVisible();
  await page.getByRole('button', { name: /Team performance/ }).click();
  await expect(page.getByTestId('performance-row')).toContainText(/Rana.*1.*4 min/);
});
