import { resources } from '@tafaddal/app/src/resources';
import { getConversationPath, getProjectLink, HOUR_MS } from '@tafaddal/domain';
import { getConversationRow, getMessage, openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';
import { restartOffline } from './support/offline';

const owner = { locale: 'en' } as const;

test("a conversation's URL survives Back, a reload and a change of layout", async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner });
  const channel = await project.connectChannel('whatsapp');
  await channel.startConversation('First question', { name: 'Omar' });
  await channel.startConversation('Second question', { name: 'Lina' });
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, project.owner);

  await openConversation(page, 'Omar');
  await openConversation(page, 'Lina');
  await page.getByRole('tab', { name: 'Waiting' }).click();
  await expect(page).toHaveURL('/waiting');
  await page.goBack();
  await expect(getMessage(page, 'Second question')).toBeVisible();
  await page.goBack();
  await expect(getMessage(page, 'First question')).toBeVisible();
  await page.reload();
  await expect(getMessage(page, 'First question')).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getConversationRow(page, 'Lina')).toBeVisible();
  await expect(page).toHaveURL('/conversations');

  await test.step("a notification's link opens the conversation without rendering the Inbox below it", async () => {
    const { docs } = await project.ref.collection('conversations').where('customerName', '==', 'Omar').get();
    await page.goto(getProjectLink(project.projectId, getConversationPath(docs[0].id)));
    await expect(getMessage(page, 'First question')).toBeVisible();
    await expect(page.getByTestId('conversation-row')).toHaveCount(0);
    await page.getByRole('button', { name: 'Back' }).click();
    await openConversation(page, 'Lina');
    await page.goBack();
    await expect(getConversationRow(page, 'Omar')).toBeVisible();
  });
});

for (const { type, tabName, testId } of [
  { type: 'shop', tabName: 'Orders', testId: 'order-row' },
  { type: 'clinic', tabName: 'Calendar', testId: 'appointment-block' },
] as const) {
  test(`${tabName} opens offline on a device that has never opened it`, async ({
    page,
    context,
    createProject,
    signIn,
  }) => {
    // The appointment is today's, so the project's time zone is one in which it is about noon.
    const offsetHours = 12 - new Date().getUTCHours();
    const timezone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
    const project = await createProject({ type, owner, timezone });
    const { customerId } = await project.owner.call('saveCustomer', { name: 'Omar', phone: null });
    const start = new Date((Math.floor(Date.now() / HOUR_MS) + 2) * HOUR_MS).toISOString();
    const items = [{ name: 'Kunafa', qty: 1, unitPrice: 8 }];
    await (type === 'shop'
      ? project.owner.call('saveOrder', { customerId, items, notes: '', status: 'new' })
      : project.owner.call('saveAppointment', {
          customerId,
          staffId: project.owner.userId,
          service: 'Check-up',
          durationMin: 30,
          start,
        }));
    await signIn(page, project.owner);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toMatch(/Kunafa|Check-up/);

    await context.setOffline(true);
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByTestId(testId)).toContainText('Omar');
  });
}

for (const width of [390, 1440]) {
  test(`a tab keeps its params until it is pressed while selected, at width=${width}`, async ({
    page,
    createProject,
    signIn,
  }) => {
    const project = await createProject({ owner, type: 'clinic' });
    await page.setViewportSize({ width, height: 900 });
    await signIn(page, project.owner, '/calendar?date=2031-01-12&view=week');

    await page.getByRole('tab', { name: 'Waiting' }).click();
    await expect(page).toHaveURL('/waiting');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect(page).toHaveURL('/calendar?date=2031-01-12&view=week');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await expect(page).toHaveURL('/calendar');
  });
}

test('an unknown URL and a forbidden URL lead back to the home tab', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner });
  await signIn(page, await project.addEmployee({ permissions: ['orders'] }), '/no/such/page');
  await expect(page.getByText('This page does not exist')).toBeVisible();

  await page.goto('/calendar');
  await expect(page.getByText('This page does not exist')).toBeVisible();

  await page.goto('/waiting');
  await expect(page.getByText('You do not have access to this screen')).toBeVisible();
  await page.getByRole('button', { name: 'Go to the home screen' }).click();
  await expect(page).toHaveURL('/orders');
});

test('a conversation URL with an invalid id is not found', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner });
  for (const conversationId of ['__reserved__', 'a%2Fb']) {
    await signIn(page, project.owner, `/conversation/${conversationId}`);
    await expect(page.getByText('This conversation does not exist')).toBeVisible();
  }
});

test('a screen whose chunk failed to load opens on a retry', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner });
  await page.route(/deferred-components/, (route) => route.abort());
  await signIn(page, project.owner, '/settings');
  await expect(page.getByText('This screen could not be shown')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Team' })).toBeVisible();
});

test('a start without the English chunk falls back to Arabic, names the cause and keeps the selection', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  await page.route(/\/resources-/, (route) => route.abort());
  await signIn(page, project.owner);
  await expect(page.getByText(resources.ar.common.errors.unavailable)).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Waiting' })).toBeVisible();
});

test('the offline banner shows while the device is online but the listeners get no data', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  const channel = await project.connectChannel('whatsapp');
  const banner = page.getByText('Offline. Showing what was last saved.');
  await channel.startConversation('Hello', { name: 'Omar' });
  await signIn(page, project.owner);
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('["inbox",true')));
  await expect(banner).toBeHidden();

  const blockedUrlsByCause = {
    'a start without the server': (url: URL) => url.origin !== stack.urls.app,
    'a start without the Firestore chunk': /firestore-connection/,
  };
  for (const [cause, blockedUrl] of Object.entries(blockedUrlsByCause)) {
    await test.step(cause, async () => {
      await page.route(blockedUrl, (route) => route.abort());
      await page.reload();
      await expect(banner).toBeVisible();
      await expect(getConversationRow(page, 'Omar')).toBeVisible();
      await page.unrouteAll();
      await expect(banner).toBeHidden();
    });
  }
});

test('an outdated cache that breaks a screen is deleted by a restart, and a draft is kept', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  const cacheKey = `tafaddal.user.${project.owner.userId}.queryCache`;
  const channel = await project.connectChannel('whatsapp');
  await (await channel.createCustomer({ name: 'Omar' })).sendMessage('First question');
  await signIn(page, project.owner);
  await openConversation(page, 'Omar');
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Draft reply');
  await page.waitForFunction((key) => localStorage.getItem(key)?.includes('["inbox",true'), cacheKey);

  // The app must not be running while its storage is changed.
  await page.goto('/favicon.ico');
  await page.evaluate(
    (key) => localStorage.setItem(key, localStorage[key].replaceAll('lastMessageAt', 'renamed')),
    cacheKey,
  );
  await page.goto('/');
  await page.getByRole('button', { name: 'Restart the app' }).click();
  await openConversation(page, 'Omar');
  await expect(page.getByRole('textbox', { name: 'Your reply' })).toHaveValue('Draft reply');
});

test("an uncached project's link leaves the cached project usable offline, and opens on reconnection", async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const shop = await createProject({ owner });
  await (await shop.connectChannel('whatsapp')).startConversation('Hello', { name: 'Omar' });
  const branch = await createProject({ name: 'Branch', owner: shop.owner });
  await (await branch.connectChannel('whatsapp')).startConversation('Hello', { name: 'Lina' });
  await stack.db.doc(`users/${shop.owner.userId}`).update({ lastProjectId: shop.projectId });
  await signIn(page, shop.owner);
  await expect(getConversationRow(page, 'Omar')).toBeVisible();

  await restartOffline(page, stack.urls.app, getProjectLink(branch.projectId, '/waiting'));
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('/waiting');
  await page.goto('/');
  await expect(getConversationRow(page, 'Omar')).toBeVisible();

  await page.unrouteAll();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByTestId('waiting-row')).toHaveText([/Lina/]);
});
