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
  await signIn(page, project.owner);
  await openConversation(page, 'Omar');
  await page.getByRole('button', { name: 'Create order' }).click();
  await page.getByLabel('Item name').fill('Knafeh');
  await page.getByLabel('Unit price').fill('8');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByText('Customer details').click();
  await expect(page.getByRole('button', { name: /Order 1001/ })).toContainText('Knafeh');

  await page.goto('/orders');
  const row = page.getByTestId('order-row');
  await row.dragTo(row, { sourcePosition: { x: 280, y: 30 }, targetPosition: { x: 80, y: 30 }, steps: 10 });
  await page.getByRole('button', { name: 'Start preparing' }).click();
  await expect(row).toContainText('Preparing');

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
