import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { resources } from '@tafaddal/app/src/resources';
import { createEmail } from '@tafaddal/dev/harness/users';
import { expect, test } from './support/fixtures';
import { createSampleProjects, listScreenVisits, visitEveryScreen } from './support/screen-visits';
import { listBrokenWords, setTextScale } from './support/text-scale';

const PHONE_VIEWPORT = { width: 360, height: 740 };
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const MAX_TAB_PRESS_COUNT = 40;

async function expectNoSeriousViolation(page: Page, label: string) {
  // Legacy mode skips the second page that merges the results of frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
  expect.soft(descriptions, label).toEqual([]);
}

/** Presses Tab until `control` has the focus, which must be on screen and marked by an outline or a ring. */
async function focusWithTab(control: Locator) {
  await expect(control).toBeEnabled();
  const isFocused = () => control.evaluate((element) => element.matches(':focus-visible'));
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT && !(await isFocused()); pressCount++) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  const hasFocusIndicator = await control.evaluate((element) => {
    const { outlineStyle, outlineWidth } = getComputedStyle(element);
    const hasOutline = outlineStyle !== 'none' && outlineWidth !== '0px';
    // A text field draws the ring on its frame, and the code field on its current cell.
    const frames = element.matches('input') ? [element.parentElement!, ...element.parentElement!.children] : [];
    return hasOutline || frames.some((frame) => getComputedStyle(frame).boxShadow !== 'none');
  });
  expect(hasFocusIndicator, `focus indicator of ${control}`).toBe(true);
}

async function activateWithKeyboard(control: Locator) {
  await focusWithTab(control);
  await control.page().keyboard.press('Enter');
}

test('every route has a visit', () => {
  const visitedNames = Object.values(listScreenVisits('en', '')).flatMap((visits) =>
    visits.map(({ routeName }) => routeName),
  );
  const routeNames = Object.keys(resources.en.navigation.titles).filter((name) => name !== 'Tabs');
  expect(new Set(visitedNames)).toEqual(new Set(routeNames));
});

for (const { locale, ...display } of [
  { locale: 'ar', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { locale: 'en', colorScheme: 'dark', viewport: DESKTOP_VIEWPORT },
] as const) {
  test.describe(`axe in ${locale}, ${display.colorScheme}, at width ${display.viewport.width}`, () => {
    test.use({ ...display, locale });

    test('finds no serious violation on any route or main dialog', async ({ page, stack, signIn }) => {
      test.slow();
      const { owner, conversationId } = await createSampleProjects(stack, locale);
      await signIn(page, owner);
      await visitEveryScreen(page, locale, conversationId, (label) => expectNoSeriousViolation(page, label));
    });

    test('finds no serious violation on the screens outside the navigator', async ({
      page,
      stack,
      waitForCode,
      createProject,
    }) => {
      const { auth } = resources[locale];
      const email = createEmail();
      await page.addInitScript((value) => localStorage.setItem('preferences.locale', value), locale);
      await page.goto('/');
      await page.getByRole('button', { name: auth.email.submit }).click();
      await expect(page.getByRole('alert')).toBeVisible();
      await expectNoSeriousViolation(page, 'Sign in');

      await page.getByRole('textbox').fill(email);
      await page.keyboard.press('Enter');
      await expect(page.getByRole('heading', { name: auth.code.title })).toBeVisible();
      await expectNoSeriousViolation(page, 'Sign-in code');

      await page.getByRole('textbox').fill(await waitForCode(email));
      await expect(page.getByRole('heading', { name: auth.displayName.title })).toBeVisible();
      await expectNoSeriousViolation(page, 'Display name');

      const [user] = (await stack.db.collection('users').where('email', '==', email).get()).docs;
      await user.ref.update({ displayName: 'Layla', deletionScheduledAt: new Date('2090-01-01') });
      await expect(page.getByRole('heading', { name: auth.deletion.pendingTitle })).toBeVisible();
      await expectNoSeriousViolation(page, 'Account deletion');

      const faq = [{ question: 'هل يوجد توصيل؟', answer: 'نعم، نوصل داخل عمّان.' }];
      const project = await createProject({ aiConsent: true, faq });
      await page.goto((await project.connectChannel('webchat')).chatUrl);
      await page.getByRole('textbox').fill(faq[0].question);
      await page.keyboard.press('Enter');
      await expect(page.getByRole('log')).toContainText(faq[0].answer);
      await expectNoSeriousViolation(page, 'Web chat');
    });
  });
}

for (const { viewport, textScale } of [
  { viewport: DESKTOP_VIEWPORT, textScale: 1 },
  { viewport: PHONE_VIEWPORT, textScale: 2 },
]) {
  test(`the main flow works by keyboard alone at width ${viewport.width} with text at ${textScale * 100}%`, async ({
    page,
    createProject,
    waitForCode,
  }) => {
    const project = await createProject({ owner: { locale: 'en', displayName: 'Layla' } });
    const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar Khatib' });
    await customer.sendMessage('Do you deliver?');
    await page.setViewportSize(viewport);
    await setTextScale(page, textScale);
    await page.goto('/');

    await activateWithKeyboard(page.getByRole('button', { name: 'English' }));
    await focusWithTab(page.getByRole('textbox', { name: 'Email' }));
    await page.keyboard.type(`${project.owner.email}\n`);
    await focusWithTab(page.getByRole('textbox', { name: 'Sign-in code' }));
    await page.keyboard.type(await waitForCode(project.owner.email));

    await activateWithKeyboard(page.getByRole('tab', { name: 'Waiting' }));
    await activateWithKeyboard(page.getByTestId('waiting-row').getByRole('button'));
    const conversation = page.getByTestId('conversation');
    const question = conversation.getByText('Do you deliver?');
    await expect(question).toBeInViewport();
    await expect(question).toHaveCSS('font-size', `${15 * textScale}px`);

    await focusWithTab(page.getByRole('textbox', { name: 'Your reply' }));
    await page.keyboard.type('Yes, we do.\n');
    await expect.poll(customer.listReplies).toEqual(['Yes, we do.']);
    await expect(conversation.getByText('Yes, we do.')).toBeInViewport();
    await expect(conversation.getByTestId('conversation-status')).toContainText('Layla');

    await activateWithKeyboard(conversation.getByRole('group').getByRole('button', { name: 'Close' }));
    await expect(conversation.getByTestId('conversation-status')).toContainText('Closed');
  });
}

test('no word breaks across lines on any route or main dialog with text at 200%', async ({ page, stack, signIn }) => {
  test.slow();
  const { owner, conversationId } = await createSampleProjects(stack, 'en');
  await page.setViewportSize(PHONE_VIEWPORT);
  await setTextScale(page, 2);
  await signIn(page, owner);
  await visitEveryScreen(page, 'en', conversationId, (label) =>
    expect.poll(() => listBrokenWords(page), label).toEqual([]),
  );
});

test('a sheet traps the focus, closes on Escape and returns the focus', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner: { locale: 'en' } });
  await signIn(page, project.owner, '/settings/profile');
  const editButton = page.getByRole('button', { name: 'Edit name' });
  const dialog = page.getByRole('dialog');
  await activateWithKeyboard(editButton);
  await expect(dialog.locator(':focus')).toBeVisible();
  const controlCount = await dialog.locator('button, input').count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let pressCount = 0; pressCount <= controlCount; pressCount++) {
      await page.keyboard.press(key);
      await expect(dialog.locator(':focus')).toBeVisible();
    }
  }
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(editButton).toBeFocused();

  await page.keyboard.press('Enter');
  await focusWithTab(dialog.getByRole('textbox'));
  await page.keyboard.type('Layla');
  await page.keyboard.press('Escape');
  await expect(dialog.getByRole('heading', { name: 'Discard your changes?' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(dialog.getByRole('textbox')).toBeFocused();
  await activateWithKeyboard(dialog.getByRole('button', { name: 'Cancel' }));
  await activateWithKeyboard(dialog.getByRole('button', { name: 'Discard' }));
  await expect(dialog).toBeHidden();
  await expect(editButton).toBeFocused();
});
