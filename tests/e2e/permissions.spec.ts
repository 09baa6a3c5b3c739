import { DEV_PROJECT_ID } from '@tafaddal/dev/ports';
import { getConversationRow, getMessage, openConversation, sendReply } from './support/conversations';
import { expect, test } from './support/fixtures';

test('acceptance check 10: an employee without `analytics` has no Analytics tab, and a direct fetch is refused', async ({
  page,
  request,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const employee = await project.addEmployee({ permissions: ['inbox', 'orders', 'settings', 'team'] });
  const requestedUrls = [];
  page.on('request', (pageRequest) => requestedUrls.push(pageRequest.url()));

  await signIn(page, employee, '/analytics');

  await expect(page.getByText('You do not have access to this screen')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Conversations/, /Waiting/, /Orders/, /My assistant/]);
  expect(requestedUrls.filter((url) => url.includes('getAnalytics'))).toEqual([]);
  await expect(employee.call('getAnalytics', { periodDays: 7 })).rejects.toMatchObject({ reason: 'permission_denied' });
  const documentsUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;
  const fetchDailyStats = ({ tokens }) =>
    request.get(`${documentsUrl}/projects/${project.projectId}/dailyStats/2030-01-01`, {
      headers: { authorization: `Bearer ${tokens.idToken}` },
    });
  await project.ref.collection('dailyStats').doc('2030-01-01').create({});
  expect((await fetchDailyStats(employee)).status()).toBe(403);
  expect((await fetchDailyStats(project.owner)).status()).toBe(200);
});

test('a device that was offline during a revocation deletes its cache and queued sends on reconnection', async ({
  page,
  context,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const employee = await project.addEmployee({ permissions: ['inbox', 'orders'] });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar' });
  await customer.sendMessage('Is my order ready?');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, employee);
  await openConversation(page, 'Omar');
  await expect.poll(readStorage).toContain('Is my order ready?');
  await context.setOffline(true);
  await sendReply(page, 'Ready at six');
  await expect(getMessage(page, 'Ready at six')).toContainText('Queued');

  await project.owner.call('updateMember', { memberId: employee.userId, permissions: ['orders'] });
  await context.setOffline(false);

  await expect(page.getByText('Your permissions in')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Orders/, /My assistant/]);
  await expect.poll(readStorage).not.toMatch(/Is my order ready|Ready at six/);
  expect(await customer.listReplies()).toEqual([]);
});

test('a signed-in user accepts a second project, and a long press on Conversations switches between the two', async ({
  page,
  openPage,
  createProject,
  signIn,
  stack,
}) => {
  const shop = await createProject({ name: 'Basil Sweets', owner: { locale: 'en' } });
  const clinic = await createProject({ name: 'Pearl Clinic', type: 'clinic' });
  await (await shop.connectChannel('whatsapp')).startConversation('Hello', { name: 'Shop customer' });
  await (await clinic.connectChannel('whatsapp')).startConversation('Hello', { name: 'Clinic patient' });
  const user = shop.owner;
  await signIn(page, user);
  await expect(getConversationRow(page, 'Shop customer')).toBeVisible();

  await clinic.owner.call('inviteMember', { email: user.email, permissions: ['inbox', 'appointments'] });
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await page.getByRole('button', { name: 'Accept invitation' }).click();
  await expect(getConversationRow(page, 'Clinic patient')).toBeVisible();
  await expect(page.getByText('Shop customer')).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveText([/Conversations/, /Waiting/, /Calendar/, /My assistant/]);

  await page.getByRole('tab', { name: 'Conversations' }).hover();
  await page.mouse.down();
  const switcher = page.getByRole('dialog', { name: 'Your projects' });
  await expect(switcher).toBeVisible();
  await page.mouse.up();
  await switcher.getByRole('button', { name: 'Basil Sweets' }).click();
  await expect(getConversationRow(page, 'Shop customer')).toBeVisible();
  await expect(page.getByText('Clinic patient')).toHaveCount(0);

  const readLastProjectId = async () => (await stack.db.doc(`users/${user.userId}`).get()).get('lastProjectId');
  await expect.poll(readLastProjectId).toBe(shop.projectId);
  const secondPage = await openPage();
  await signIn(secondPage, user);
  await expect(getConversationRow(secondPage, 'Shop customer')).toBeVisible();
});
