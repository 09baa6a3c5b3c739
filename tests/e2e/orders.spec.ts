import { createNameTokens, createSearchTokens, DAY_MS } from '@tafaddal/domain';
import { openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

test('the order form rejects invalid amounts, keeps the input and saves a walk-in order once', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  await signIn(page, await project.addEmployee({ permissions: ['orders'] }), '/orders');
  await page.getByRole('button', { name: 'New order' }).first().click();
  await page.getByRole('button', { name: /^Customer/ }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Huda');
  await page.getByRole('button', { name: 'New customer' }).click();
  await page.getByLabel('Phone number').fill('٠٧٩٠٠٠٠١٢٣');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog').getByRole('searchbox')).toBeHidden();
  await page.getByLabel('Item name').fill('Knafeh');

  for (const [qty, unitPrice, expectedMessage] of [
    ['0', '5', 'Enter 1 or more.'],
    ['1.5', '5', 'Enter a whole number.'],
    ['1', '-5', 'Enter 0 or more.'],
    ['1', '1,250', 'Do you mean 1250 or 1.25?'],
  ]) {
    await page.getByLabel('Quantity').fill(qty);
    await page.getByLabel('Unit price').fill(unitPrice);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('group', { name: 'Item 1' })).toContainText(expectedMessage);
    await expect(page.getByLabel('Quantity')).toHaveValue(qty);
    await expect(page.getByLabel('Unit price')).toHaveValue(unitPrice);
  }

  await page.getByLabel('Quantity').fill('٣');
  await page.getByLabel('Unit price').fill('١٢٫٥');
  for (const unitPrice of ['12,5', '1.005']) {
    await page.getByRole('button', { name: 'Add item' }).click();
    await page.getByLabel('Item name').last().fill('Baklava');
    await page.getByLabel('Unit price').last().fill(unitPrice);
  }
  await expect(page.getByTestId('order-total')).toContainText('51.005');
  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('order-row')).toHaveText([/Huda.*51\.005.*3\s×\s.Knafeh.*Order 1001.*New/]);
  await expect(page.getByTestId('order-row')).not.toContainText('Unpaid');

  await test.step('an edit keeps a concurrent change to another field', async () => {
    await page.getByTestId('order-row').click();
    await page.getByRole('button', { name: 'Edit order' }).click();
    await page.getByRole('button', { name: 'Remove item 3' }).click();
    const [orderRef] = await project.ref.collection('orders').listDocuments();
    await orderRef.update({ notes: 'No nuts' });
    await expect(page.getByText('No nuts')).toBeAttached();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(async () => (await orderRef.get()).data()).toMatchObject({ total: 50, notes: 'No nuts' });
  });
});

test('an order from a conversation shows beside it, changes status by swipe and menu, and is searchable', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const customer = await (await project.connectChannel('whatsapp')).createCustomer({ name: 'Omar' });
  await customer.sendMessage('One knafeh, please');
  await project.owner.call('saveCatalogItem', { name: 'Knafeh', price: 8, unit: 'kg', soldByWeight: true });
  const [conversationRef] = await project.ref.collection('conversations').listDocuments();
  const [messageRef] = await conversationRef.collection('messages').listDocuments();
  await messageRef.update({ contentType: 'location', location: { latitude: 31.9, longitude: 35.8, label: 'Khalda' } });
  await signIn(page, project.owner);
  await openConversation(page, 'Omar');
  await page.getByRole('button', { name: 'Create order' }).click();
  await page
    .getByRole('group', { name: 'From your price list' })
    .getByRole('button', { name: /Knafeh/ })
    .click();
  await page.getByLabel('Quantity').fill('٠٫٥');
  await page.getByRole('button', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Use shared location' }).click();
  await expect(page.getByLabel('Address')).toHaveValue('Khalda\nhttps://maps.google.com/?q=31.9,35.8');
  await page.getByLabel('Amount paid').fill('1');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByText('Customer details').click();
  await expect(page.getByRole('button', { name: /Order 1001/ })).toContainText('Knafeh');

  await page.goto('/orders');
  const row = page.getByTestId('order-row');
  await page.getByRole('button', { name: 'Tomorrow 1', exact: true }).click();
  await expect(row).toContainText(/JOD\s4\.000.*JOD\s3\.000 left.*Tomorrow.*Delivery/);
  await page.getByRole('button', { name: 'Prep list' }).click();
  await expect(page.getByRole('row').last()).toContainText(/Knafeh.*0\.5\s.kg/);
  await page.getByRole('button', { name: 'Print' }).click();
  await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', /Knafeh.*0\.5/);
  await page.getByRole('button', { name: 'Close' }).click();

  await row.dragTo(row, { sourcePosition: { x: 280, y: 30 }, targetPosition: { x: 80, y: 30 }, steps: 10 });
  await page.getByRole('button', { name: 'Start preparing' }).click();
  await expect(row).toContainText('Preparing');

  await expect(page.getByRole('button', { name: 'Unpaid 1' })).toBeVisible();
  await row.click();
  await page.getByRole('button', { name: 'Mark as paid' }).click();
  await expect(page.getByText(/JOD\s4\.000 received/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Unpaid', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Preparing', exact: true }).click();
  await page.getByRole('button', { name: 'Change status of order 1001' }).click();
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Show all orders' }).click();
  await expect(row).toContainText('Cancelled');

  for (const searchText of ['#١٠٠١', 'omar']) {
    await page.getByRole('searchbox').fill('nobody');
    await expect(page.getByText('No order matches this search')).toBeVisible();
    await page.getByRole('searchbox').fill(searchText);
    await expect(row).toBeVisible();
  }
  await row.click();
  await page.getByRole('button', { name: 'Open conversation' }).click();
  await expect(page.getByTestId('message')).toContainText(['One knafeh, please']);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('lists open orders first, mirrors the swipe in Arabic, and finds the orders of 40 customers of one name', async ({
  page,
  createProject,
  signIn,
  stack,
}) => {
  const project = await createProject({ owner: { locale: 'ar' } });
  const batch = stack.db.batch();
  for (let index = 0; index < 40; index++) {
    const customer = { name: `محمد ${index % 2 ? 'علي' : 'حسن'}`, phone: null };
    const customerRef = project.ref.collection('customers').doc(`customer-${99 - index}`);
    batch.create(customerRef, { ...customer, searchTokens: createSearchTokens(customer) });
    batch.create(project.ref.collection('orders').doc(), {
      number: 1001 + index,
      customerId: customerRef.id,
      customerName: customer.name,
      customerNameTokens: createNameTokens(customer.name),
      customerPhone: null,
      items: [{ name: 'كنافة', qty: 1, unitPrice: 8 }],
      total: 8,
      status: index === 0 ? 'new' : 'delivered',
      dueAt: new Date(Date.now() - 2 * DAY_MS),
      createdAt: new Date(),
    });
  }
  await batch.commit();
  await signIn(page, project.owner, '/orders');

  const rows = page.getByTestId('order-row');
  await expect(rows.first()).toContainText('طلب 1001');
  await page.getByRole('button', { name: 'متأخرة 1' }).click();
  await expect(rows).toHaveCount(1);
  await rows.dragTo(rows, { sourcePosition: { x: 80, y: 30 }, targetPosition: { x: 280, y: 30 }, steps: 10 });
  await page.getByRole('button', { name: 'بدء التحضير' }).click();
  await expect(rows).toContainText('قيد التحضير');

  await page.getByRole('searchbox').fill('محمد');
  await page.getByText('طلب 1040').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText(/^طلب 1001/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
