import { expect, test } from './support/fixtures';

test('profile changes survive a reload, and sign-out returns to sign-in', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const { owner } = await createProject();
  await signIn(page, owner, '/settings/profile');

  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'Alert me by email' }).click();
  await page.getByRole('button', { name: 'Edit name' }).click();
  await page.getByLabel('Your name').fill('  Laila   Haddad ');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await stack.db.doc(`users/${owner.userId}`).get()).data()).toMatchObject({
    displayName: 'Laila Haddad',
    locale: 'en',
    notificationSettings: { waitAlerts: true, waitAlertEmails: false },
  });

  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('the wide layout lists only the permitted settings beside the open page', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, await project.addEmployee({ permissions: ['team'] }), '/settings');

  const entries = page.getByRole('button', { name: /^(Profile|Business info|FAQ|Channels|AI|Team|Audit log)$/ });
  await expect(entries).toHaveText([/Profile/, /Team/, /Audit log/]);
  await entries.last().click();
  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
  await expect(page).toHaveURL('/settings/audit-log');
  await expect(entries.last()).toHaveAttribute('aria-current', 'true');
});

test('Settings opens the profile for an employee who has no other entry', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner: { locale: 'en' } });
  await signIn(page, await project.addEmployee({ permissions: ['inbox'] }));

  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/conversations');
});
