import type { Page, Route } from '@playwright/test';
import { createEmail } from '@tafaddal/dev/harness/users';
import { expect, test } from './support/fixtures';

const toArabicIndicDigits = (text: string) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));

async function submitEmail(page: Page, email: string) {
  await page.getByLabel('البريد الإلكتروني').fill(email);
  await page.getByRole('button', { name: 'إرسال الرمز' }).click();
}

test('acceptance check 1: a new user signs up, creates a clinic, and sees AI consent and then the empty Inbox', async ({
  page,
  waitForCode,
}) => {
  const email = createEmail();
  await page.goto('/');
  await page.getByRole('button', { name: 'English' }).click();
  await page.getByLabel('Email').fill(` ${email.toUpperCase()}\u200F `);
  await page.keyboard.press('Enter');
  const code = toArabicIndicDigits(await waitForCode(email));
  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.getByLabel('Your name').fill('Dana');
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByLabel('Business name').fill('D');
  await page.getByRole('button', { name: 'Create project' }).click();
  await expect(page.getByText('Enter at least 2 characters.')).toBeVisible();
  await expect(page.getByLabel('Business name')).toBeFocused();
  await page.getByLabel('Business name').fill('Demo Clinic');
  await page.getByRole('radio', { name: 'Clinic' }).click();
  await page.getByRole('button', { name: 'Create project' }).click();

  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Connect a channel' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Unread' })).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});

test('an invalid address and a wrong code are refused, the code step survives a restart, and a re-sent code works', async ({
  page,
  waitForCode,
}) => {
  const email = createEmail();
  await page.clock.install();
  await page.goto('/');
  await submitEmail(page, 'sara@example');
  await expect(page.getByRole('alert')).toHaveText('اكتب البريد كاملاً، مثل name@example.com.');

  await submitEmail(page, email);
  const wrongCode = (await waitForCode(email)) === '000000' ? '111111' : '000000';
  await expect(page.getByRole('heading', { name: 'تفقّد بريدك' })).toBeVisible();
  await page.reload();
  await page.getByLabel('رمز الدخول').fill(wrongCode);
  await expect(page.getByRole('alert')).toHaveText('الرمز غير صحيح. تأكد منه وحاول مرة أخرى.');
  await page.keyboard.type('42');
  await expect(page.getByLabel('رمز الدخول')).toHaveValue('42');

  await page.clock.fastForward(31_000);
  await page.getByRole('button', { name: 'إرسال رمز جديد' }).click();
  await expect(page.getByRole('alert')).toContainText('أرسلنا لك رمزاً جديداً.');
  await page.getByLabel('رمز الدخول').fill(await waitForCode(email, 2));
  await expect(page.getByRole('heading', { name: 'ما اسمك؟' })).toBeVisible();
});

test('a request that exceeds the 15-second timeout keeps the address and can be retried', async ({ page }) => {
  const email = createEmail();
  await page.clock.install();
  await page.goto('/');
  await page.route('**/requestCode', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/requestCode'), submitEmail(page, email)]);
  await expect(page.getByRole('button', { name: 'إرسال الرمز' })).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(15_000);
  await expect(page.getByRole('alert')).toContainText('تعذّر الوصول إلى الخادم');
  await expect(page.getByLabel('البريد الإلكتروني')).toHaveValue(email);
  await page.getByRole('button', { name: 'حاول مرة أخرى' }).click();
  await expect(page.getByRole('heading', { name: 'تفقّد بريدك' })).toBeVisible();
});

test('account deletion names only the owned projects and can be cancelled', async ({ page, createProject, signIn }) => {
  const employer = await createProject({ name: 'Cedar Sweets' });
  const user = await employer.addEmployee({ permissions: ['inbox'], locale: 'en' });
  const project = await createProject({ name: 'Olive Clinic', owner: user });
  await signIn(page, user, '/settings/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('dialog')).toContainText('Olive Clinic');
  await expect(page.getByRole('dialog')).not.toContainText('Cedar Sweets');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading', { name: 'Your account is scheduled for deletion' })).toBeVisible();

  await page.getByRole('button', { name: 'Cancel deletion' }).click();
  await expect(page.getByRole('heading', { name: 'Conversations' })).toBeVisible();
  expect((await project.ref.get()).get('deletionScheduledAt')).toBeNull();
});

test('signing out everywhere ends the other sessions and deletes their caches, and a new sign-in works', async ({
  page,
  openPage,
  createProject,
  signIn,
  waitForCode,
}) => {
  const { owner } = await createProject({ owner: { locale: 'en' } });
  const [openDevice, closedDevice] = [await openPage(), await openPage()];
  const listUserKeys = (device: Page) =>
    device.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('tafaddal.user.')));
  for (const device of [openDevice, closedDevice]) {
    await signIn(device, owner);
    await expect(device.getByText('No conversations yet')).toBeVisible();
    await expect.poll(() => listUserKeys(device)).toContainEqual(expect.stringContaining('queryCache'));
  }
  const appUrl = closedDevice.url();
  await closedDevice.goto('about:blank');

  await signIn(page, owner, '/settings/profile');
  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await closedDevice.goto(appUrl);
  for (const device of [openDevice, closedDevice]) {
    await expect(device.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect(await listUserKeys(device)).toEqual([]);
  }

  await page.getByLabel('Email').fill(owner.email);
  await page.keyboard.press('Enter');
  await page.getByLabel('Sign-in code').fill(await waitForCode(owner.email));
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test('a start shows the cache before Auth answers, and a refusal or a sign-out then deletes it', async ({
  openPage,
  createProject,
  signIn,
}) => {
  const { owner } = await createProject({ owner: { locale: 'en' } });
  for (const ending of ['refusal', 'signOut']) {
    const page = await openPage();
    const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
    await signIn(page, owner, '/settings/profile');
    await expect.poll(readStorage).toContain(`projects\\",\\"${owner.projectId}\\"]`);
    const lookup = new Promise<Route>((resolve) => void page.route('**/accounts:lookup*', resolve, { times: 1 }));
    await page.reload();
    const signOutButton = page.getByRole('button', { name: 'Sign out', exact: true });
    await expect(signOutButton).toBeVisible();

    if (ending === 'signOut') {
      await signOutButton.click();
      await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    } else {
      await (await lookup).fulfill({ status: 400, json: { error: { message: 'TOKEN_EXPIRED' } } });
    }
    await expect.poll(readStorage).not.toContain('tafaddal.user.');
    if (ending === 'signOut') await (await lookup).continue();
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    expect(await readStorage()).not.toContain(owner.userId);
  }
});

test('a user who leaves their last project keeps Profile, Delete account and Sign out', async ({
  page,
  createProject,
  signIn,
}) => {
  const employee = await (await createProject()).addEmployee({ permissions: ['inbox'], locale: 'en' });
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await signIn(page, employee, '/settings/profile');
  await getButton('Leave this project').click();
  await getButton('Leave').click();
  await expect(getButton('Create project')).toBeVisible();
  await expect(getButton('Back')).toBeHidden();
  await expect(getButton('Sign out')).toBeVisible();

  await getButton('Profile').click();
  await expect(getButton('Delete account')).toBeVisible();
  await page.reload();
  await getButton('Back').click();
  await getButton('Profile').click();
  await getButton('Delete account').click();
  await getButton('Delete my account').click();
  await expect(getButton('Cancel deletion')).toBeVisible();
  await getButton('Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Drafts and unsent messages will be removed');
});

test('a session without a device token, as in release 1, gets one at the next start', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const { owner } = await createProject();
  await signIn(page, owner);
  await expect(page.getByRole('tab').first()).toBeVisible();
  const readKnownHashes = async () => (await stack.db.doc(`users/${owner.userId}`).get()).get('knownClientHashes');
  expect(await readKnownHashes()).toBeUndefined();

  await page.evaluate(() => localStorage.removeItem('signIn'));
  await page.reload();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('signIn'))).toMatch(/"deviceToken":"[\w-]+"/);
  expect(await readKnownHashes()).toHaveLength(2);
});
