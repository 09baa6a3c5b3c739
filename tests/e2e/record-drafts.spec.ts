import { DAY_MS } from '@tafaddal/domain';
import { getMessage, openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

const ORDER_REQUEST = 'أبغى 2 كيلو كنافة ونص كيلو بقلاوة الخميس 5 العصر توصيل';
const APPOINTMENT_REQUEST = 'أبغى موعد تنظيف بكرة الساعة 11';

test('a message becomes a confirmed order in two taps, and a failed message is reported apart', async ({
  page,
  stack,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' }, aiConsent: true });
  for (const [name, price] of Object.entries({ كنافة: 8, بقلاوة: 14 })) {
    await project.owner.call('saveCatalogItem', { name, price, unit: 'كيلو', soldByWeight: true });
  }
  const channel = await project.connectChannel('whatsapp');
  const customer = await channel.startConversation(ORDER_REQUEST, { name: 'Abeer' });
  const unreachableCustomer = await channel.startConversation(ORDER_REQUEST, { name: 'Huda' });
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await signIn(page, project.owner);
  await openConversation(page, 'Abeer');
  await expect(page.getByTestId('record-draft')).toContainText(/Thursday.*5:00\sPM.*Delivery.*23/);
  await expect(page.getByRole('button', { name: 'Create order' })).toBeHidden();

  await clickButton('Review order');
  await expect(page.getByTestId('customer-words').getByText(ORDER_REQUEST)).toBeInViewport();
  await clickButton('Save and send confirmation');

  await expect(page.getByRole('alert').filter({ hasText: 'Order saved' })).toContainText('The message was sent');
  await expect(getMessage(page, 'تم تأكيد طلبك')).toContainText('Delivered');
  await expect(page.getByTestId('record-draft')).toBeHidden();
  expect((await customer.listReplies()).at(-1)).toMatch(
    /1001.*2 كيلو كنافة، 0.5 كيلو بقلاوة.*23.*الخميس.*5:00 مساءً \(توصيل\)/s,
  );
  const { docs } = await project.ref.collection('orders').get();
  expect(docs.map((order) => order.data())).toMatchObject([{ total: 23, fulfillment: 'delivery' }]);

  await test.step('a later draft changes the open order, and keeps what it does not name', async () => {
    await project.owner.call('returnConversationToAssistant', { conversationId: docs[0].get('conversationId') });
    await customer.sendMessage('أبغى 3 كيلو كنافة');
    await expect(page.getByTestId('record-draft')).toContainText('already has an open order');
    await clickButton('Review order');
    await page.getByRole('button', { name: /Order 1001.*Change this order/ }).click();
    await clickButton('Save and send confirmation');
    await expect.poll(customer.listReplies).toContainEqual(expect.stringMatching(/1001.*3 كيلو كنافة، 0.5.*5:00/s));
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByTestId('record-draft')).toBeHidden();
    expect(await project.ref.collection('orders').listDocuments()).toHaveLength(1);
  });

  await test.step('marking the pinned order ready offers its message', async () => {
    await page.getByTestId('pinned-record').filter({ hasText: 'Order 1001' }).click();
    await page.getByRole('dialog').getByText('Ready', { exact: true }).click();
    await page.getByRole('alert').getByRole('button', { name: 'Tell the customer' }).click();
    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(/جاهزاً للتوصيل/);
    await page.getByRole('dialog', { name: 'Tell the customer' }).getByRole('button', { name: 'Send' }).click();
    await expect.poll(customer.listReplies).toContainEqual(expect.stringContaining('جاهزاً للتوصيل'));
  });

  await test.step('a draft follows the current prices and hours, and is saved although its confirmation fails', async () => {
    await page.goto('/');
    await openConversation(page, 'Huda');
    const { docs: catalogItems } = await project.ref.collection('catalogItems').where('name', '==', 'كنافة').get();
    await project.owner.call('saveCatalogItem', { catalogItemId: catalogItems[0].id, name: 'كنافة', price: 10 });
    await expect(page.getByTestId('record-draft')).toContainText(/JOD\s27\.000/);
    await expect(page.getByText('You are closed at the requested time.')).toBeHidden();
    await project.owner.call('updateProject', { hours: [{ day: 4, open: '09:00', close: '16:00' }] });
    await expect(page.getByText('You are closed at the requested time.')).toBeVisible();
    await clickButton('Review order');
    await stack.callConsole('enqueueSendResponse', { error: { code: 131026 } }, { containing: unreachableCustomer.id });
    await clickButton('Save and send confirmation');
    const sheet = page.getByRole('dialog', { name: 'Tell the customer' });
    await expect(sheet).toContainText(/Order saved.*did not confirm the message.*Call the customer/s);
  });
});

test('a message becomes a confirmed appointment in two taps, and a later change goes as a template', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ type: 'clinic', owner: { locale: 'en' }, aiConsent: true });
  await project.owner.call('saveCatalogItem', { name: 'تنظيف', price: 30, durationMin: 45 });
  const patient = await (
    await project.connectChannel('whatsapp')
  ).startConversation(APPOINTMENT_REQUEST, { name: 'Hala' });
  await signIn(page, project.owner);
  await openConversation(page, 'Hala');
  await expect(page.getByTestId('draft-slot')).toHaveText([/11:00/, /10:30/, /11:30/]);

  await page.getByTestId('draft-slot').first().click();
  await expect(page.getByTestId('customer-words').getByText(APPOINTMENT_REQUEST)).toBeInViewport();
  await page.getByRole('button', { name: 'Save and send confirmation' }).click();

  await expect(getMessage(page, 'تم تأكيد موعدك')).toContainText('Delivered');
  expect((await patient.listReplies()).at(-1)).toContain('الساعة 11:00 صباحاً');
  const { docs } = await project.ref.collection('appointments').get();
  expect(docs.map((appointment) => appointment.data())).toMatchObject([{ service: 'تنظيف', durationMin: 45 }]);

  await test.step('move it after the reply window has closed', async () => {
    const [conversationRef] = await project.ref.collection('conversations').listDocuments();
    await conversationRef.update({ lastCustomerMessageAt: new Date(Date.now() - DAY_MS) });
    await page.getByTestId('pinned-record').click();
    await page.getByRole('dialog').getByRole('button', { name: /move/i }).click();
    await page
      .getByRole('dialog')
      .getByText(/^2:00\sPM$/)
      .click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await page.getByRole('alert').getByRole('button', { name: 'Tell the patient' }).click();
    const sheet = page.getByRole('dialog', { name: 'Tell the patient' });
    await expect(sheet).toContainText('which Meta charges for');
    await sheet.getByRole('button', { name: 'Send' }).click();
    await expect.poll(patient.listReplies).toContainEqual(expect.stringMatching(/تم تغيير موعدك.*2:00 مساءً/));
  });

  await test.step('reminders start after the owner is told of charges and agreement', async () => {
    await page.goto('/settings/business');
    await page.getByRole('switch', { name: 'Remind patients on WhatsApp' }).click();
    await expect(page.getByText(/Meta charges.*Patients must have agreed/)).toBeVisible();
    await page.getByRole('button', { name: 'Turn on', exact: true }).click();
    await expect(page.getByTestId('notice-template').last()).toContainText(/Appointment reminder.*Approved/);
  });
});
