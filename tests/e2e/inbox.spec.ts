import { MINUTE_MS } from '@tafaddal/domain';
import { getConversationRow, getMessage, openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

const DANGER_COLOR = 'rgb(179, 38, 30)';
const owner = { locale: 'en' } as const;
const faq = [{ question: 'Opening hours?', answer: '9 to 5' }];

test('acceptance check 2: a request for a person appears in Waiting with a timer', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'ar' }, aiConsent: true });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'نورة السالم' });
  await signIn(page, project.owner);

  await customer.sendMessage('أبغى أكلم موظف لو سمحت');

  await expect(getConversationRow(page, 'نورة السالم').getByTestId('conversation-status')).toContainText('بالانتظار');
  await page.getByRole('tab', { name: 'الانتظار 1' }).click();
  const row = page.getByTestId('waiting-row');
  await expect(row).toContainText('العميل طلب موظفاً');
  const timer = row.getByRole('timer');
  await expect(timer).not.toHaveText(await timer.innerText());
});

test('acceptance check 3: with the assistant off a message waits and gets no reply', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner, aiConsent: true, faq });
  const channel = await project.connectChannel('whatsapp', { assistantEnabled: false });
  const customer = await channel.createCustomer({ name: 'Omar' });
  await customer.sendMessage('ما هي ساعات العمل؟');
  await signIn(page, project.owner);

  await expect(getConversationRow(page, 'Omar').getByTestId('conversation-status')).toContainText('Waiting');
  await openConversation(page, 'Omar');
  await expect(page.getByText('Handed to staff: The assistant is off on this channel')).toBeVisible();
  await expect(page.getByTestId('message')).toHaveCount(1);
  expect(await customer.listReplies()).toEqual([]);
});

test('acceptance check 4: a question about hours gets an Arabic FAQ answer', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner, aiConsent: true, faq });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar' });
  await customer.sendMessage('ما هي ساعات العمل؟');
  await signIn(page, project.owner);

  await openConversation(page, 'Omar');
  await expect.poll(customer.listReplies).toEqual([expect.stringMatching(/\p{Script=Arabic}.*9.*5/su)]);
  const [reply] = await customer.listReplies();
  await expect(getMessage(page, reply.replaceAll('*', ''))).toContainText(/Source: .?Opening hours\?/);
  await expect(page.getByTestId('conversation').getByTestId('conversation-status')).toContainText('Assistant');
});

test('acceptance check 5: a wait of 11 minutes turns the row red and fires one alert', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  const channel = await project.connectChannel('whatsapp');
  await channel.startConversation('مرحبا', { name: 'Omar' });
  const [conversation] = (await project.ref.collection('conversations').get()).docs;
  await channel.startConversation('مرحبا', { name: 'Lina' });
  await signIn(page, project.owner, '/waiting');
  const rows = page.getByTestId('waiting-row');
  await expect(rows).toHaveCount(2);

  await conversation.ref.update({
    waitingSince: new Date(Date.now() - 11 * MINUTE_MS),
    alertDueAt: new Date(Date.now() - MINUTE_MS),
  });
  const alert = page.getByRole('alert').filter({ hasText: /Omar.*Has waited more than 10 min/ });
  await Promise.all([expect(alert).toBeVisible(), stack.runScheduledJobs('sendWaitAlerts')]);
  await stack.runScheduledJobs('sendWaitAlerts');

  await page.reload();
  await expect(rows.filter({ hasText: 'Omar' }).getByRole('timer')).toHaveText(/^1[12] min$/);
  await expect(rows.filter({ hasText: 'Omar' }).getByRole('timer').locator('..')).toHaveCSS(
    'background-color',
    DANGER_COLOR,
  );
  await expect(rows.getByText('Omar')).toHaveCSS('color', DANGER_COLOR);
  await expect(rows.filter({ hasText: 'Lina' }).getByRole('timer').locator('..')).toHaveCSS(
    'background-color',
    'rgba(0, 0, 0, 0)',
  );
  await expect(rows.getByText('Lina')).not.toHaveCSS('color', DANGER_COLOR);
  expect((await project.ref.collection('alerts').get()).size).toBe(1);
  // Two handovers and one alert.
  await expect.poll(() => stack.callConsole('listPushNotifications', project.owner.userId)).toHaveLength(3);
  expect(await alert.count()).toBe(0);
});

test('acceptance check 7: a channel chip lists only that channel, beyond the loaded page', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  await (await project.connectChannel('messenger')).startConversation('مرحبا', { name: 'Reem' });
  await (await project.connectChannel('whatsapp')).startConversation('مرحبا', { name: 'Omar' });
  const conversations = project.ref.collection('conversations');
  const [template] = (await conversations.where('channelKind', '==', 'whatsapp').get()).docs;
  const batch = stack.db.batch();
  for (let index = 0; index < 60; index += 1) {
    batch.set(conversations.doc(`copy${index}`), {
      ...template.data(),
      customerName: `Customer ${index}`,
      lastMessageAt: new Date(Date.now() + index),
    });
  }
  await batch.commit();
  await signIn(page, project.owner);
  await expect(getConversationRow(page, 'Customer 59')).toBeVisible();

  await page.getByRole('button', { name: 'Messenger', exact: true }).click();
  await expect(page.getByTestId('conversation-row')).toHaveText([/Reem/]);

  await page.getByRole('button', { name: 'Messenger', exact: true }).click();
  await getConversationRow(page, 'Customer 59').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getConversationRow(page, 'Reem')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('search finds a customer by a spelling variant and by a local number in Arabic-Indic digits', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  const channel = await project.connectChannel('whatsapp');
  await channel.startConversation('مرحبا', { name: 'أسامة الأحمد', phone: '962791234567' });
  await channel.startConversation('مرحبا', { name: 'ليلى حداد', phone: '962785550123' });
  await signIn(page, project.owner);
  const rows = page.getByTestId('conversation-row');
  await expect(rows).toHaveCount(2);

  await page.getByRole('searchbox').fill('اسامه');
  await expect(rows).toHaveText([/أسامة الأحمد/]);
  await page.getByRole('searchbox').fill('٠٧٨ ٥٥٥ ٠١٢٣');
  await expect(rows).toHaveText([/ليلى حداد/]);
  await page.getByRole('searchbox').fill('زياد');
  await expect(page.getByText('No customer found by this name or number')).toBeVisible();
});

test('an assigned-scope member loses the open conversation when a colleague takes it', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner });
  await (await project.connectChannel('whatsapp')).startConversation('private question', { name: 'Omar' });
  await signIn(page, await project.addEmployee({ permissions: ['inbox'], inboxScope: 'assigned' }));
  await page.getByRole('button', { name: 'WhatsApp', exact: true }).click();
  await openConversation(page, 'Omar');

  await project.owner.call('takeOverConversation', { conversationId: page.url().split('/').at(-1) });

  await expect(page.getByText('This conversation is not available to you')).toBeVisible();
  await expect(page.getByText('private question')).toHaveCount(0);
});

test('an assigned-scope member gets a confirmation after assigning or returning a conversation', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { ...owner, displayName: 'Sara' }, aiConsent: true });
  const channel = await project.connectChannel('whatsapp');
  for (const name of ['Omar', 'Lina']) await (await channel.createCustomer({ name })).sendMessage('بدي احكي مع موظف');
  await project.addEmployee({ permissions: ['inbox'], displayName: 'Zaid' });
  await signIn(
    page,
    await project.addEmployee({ permissions: ['inbox'], inboxScope: 'assigned', displayName: 'Adam' }),
  );

  await openConversation(page, 'Omar');
  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByText('Assign to…').click();
  await expect(page.getByRole('radio')).toHaveText([/Adam/, /Sara/, /Zaid/]);
  await page.getByRole('radio', { name: 'Sara' }).click();
  await expect(page.getByText('Assigned to Sara')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await openConversation(page, 'Lina');
  await page.getByRole('button', { name: 'Take over' }).click();
  await page.getByRole('button', { name: 'Return to assistant' }).click();
  await expect(page.getByText('Returned to the assistant')).toBeVisible();
});

test("a phone and a wide screen show a colleague's chip without scrolling", async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner });
  for (const kind of ['whatsapp', 'instagram', 'webchat'] as const) await project.connectChannel(kind);
  await project.addEmployee({ permissions: ['inbox'], displayName: 'Zaid' });
  await page.setViewportSize({ width: 1440, height: 900 });
  await signIn(page, project.owner);

  await expect(page.getByRole('button', { name: 'Instagram', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Zaid' })).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 360, height: 640 });
  await expect(page.getByRole('button', { name: 'Zaid' })).toBeInViewport({ ratio: 1 });
});
