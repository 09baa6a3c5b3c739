import type { Page } from '@playwright/test';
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
  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});

test('an invalid address and a wrong code are refused, and a re-sent code works', async ({ page, waitForCode }) => {
  const email = createEmail();
  await page.clock.install();
  await page.goto('/');
  await submitEmail(page, 'sara@example');
  await expect(page.getByRole('alert')).toHaveText('اكتب البريد كاملاً، مثل name@example.com.');

  await submitEmail(page, email);
  const wrongCode = (await waitForCode(email)) === '000000' ? '111111' : '000000';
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
