import { expect, test } from './support/fixtures';

test('business hours keep split shifts, a closing time past midnight and closed days', async ({
  page,
  createProject,
  signIn,
}) => {
  const hours = [0, 1, 2].map((day) => ({ day, open: '09:00', close: '13:00' }));
  const project = await createProject({ owner: { locale: 'en' }, hours });
  await signIn(page, project.owner, '/settings/business');

  await page.getByRole('button', { name: 'Edit: Business hours' }).click();
  await page.getByRole('switch', { name: 'Open on Tuesday' }).press('Space');
  await page.getByRole('button', { name: 'Add a shift' }).click();
  await page.getByLabel('Opens at').last().fill('17:00');
  await page.getByLabel('Closes at').last().fill('01:30');
  await expect(page.getByText('Closes the next day')).toBeVisible();
  await page.getByRole('button', { name: 'Copy to all open days' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Sunday – Monday')).toBeVisible();
  expect((await project.ref.get()).get('hours')).toEqual([
    { day: 0, open: '09:00', close: '13:00' },
    { day: 0, open: '17:00', close: '01:30' },
    { day: 1, open: '09:00', close: '13:00' },
    { day: 1, open: '17:00', close: '01:30' },
  ]);
});

test('the timezone is found by search, and the threshold accepts Arabic-Indic digits', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject();
  await signIn(page, project.owner, '/settings/business');

  await page.getByRole('button', { name: 'تعديل: البيانات الأساسية' }).click();
  await page.getByRole('button', { name: 'المنطقة الزمنية' }).click();
  await page.getByRole('searchbox', { name: 'بحث', exact: true }).fill('القاهره');
  await page.getByRole('radio', { name: 'القاهرة، مصر' }).click();
  await page.getByRole('button', { name: 'حفظ' }).click();

  await page.getByRole('button', { name: 'تعديل: حدّ الانتظار' }).click();
  await page.getByLabel('عدد الدقائق').fill('٠');
  await page.keyboard.press('Enter');
  await expect(page.getByText('اكتب 1 أو أكثر.')).toBeVisible();
  await expect(page.getByLabel('عدد الدقائق')).toBeFocused();
  await page.getByLabel('عدد الدقائق').fill('٢٥');
  await page.keyboard.press('Enter');

  await expect(page.getByText('25 دقيقة')).toBeVisible();
  expect((await project.ref.get()).data()).toMatchObject({
    timezone: 'Africa/Cairo',
    currency: 'JOD',
    waitThresholdMin: 25,
  });
});

test('typed text survives a failed save, Escape and the back button', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const businessInfoField = page.getByRole('textbox', { name: 'About the business' });
  await signIn(page, project.owner, '/settings');
  await page.getByRole('button', { name: 'Business info' }).click();
  await page.getByRole('button', { name: 'Edit: About the business' }).click();
  await businessInfoField.fill('Free <b>parking</b> behind the shop');

  await page.route('**/updateProject', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('We could not reach the server');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL('/settings/business');

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(businessInfoField).toBeHidden();
  await expect(page.getByText('Free <b>parking</b> behind the shop')).toBeVisible();
});

test('members see the deletion date until the owner cancels', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner: { locale: 'en' } });
  await signIn(page, await project.addEmployee({ permissions: ['inbox'] }));
  const notice = page.getByText(/This project will be deleted on \w+day/);

  await project.owner.call('deleteAccount');
  await expect(notice).toBeVisible();
  await project.owner.call('cancelAccountDeletion');
  await expect(notice).toBeHidden();
});
