import { getConversationRow, getMessage, openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

test('a member writes first from the directory, merges a duplicate, and blocks and unblocks', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const { owner } = project;
  await project.connectChannel('whatsapp');
  await (await project.connectChannel('instagram')).startConversation('Hello', { name: 'Hudhud' });
  const customer = await owner.call('saveCustomer', { name: 'Huda Salem', phone: '+962795550177', note: 'No nuts' });
  await owner.call('saveOrder', {
    ...customer,
    items: [{ name: 'Cake', qty: 1, unitPrice: 5 }],
    notes: '',
    status: 'new',
  });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await signIn(page, owner);

  await getButton('Customers').click();
  await getButton(/Huda Salem.*No nuts/).click();
  await getButton(/Write on WhatsApp/).click();
  await getButton(/طلبك رقم/).click();
  await expect(getField('Customer name')).toHaveValue('Huda Salem');
  await expect(getField('Order number')).toHaveValue('1001');
  await getButton('Send').click();
  await expect(getMessage(page, 'Huda Salem')).toContainText('1001');

  await page.goto('/conversations');
  await openConversation(page, 'Hudhud');
  await getButton('Open customer').click();
  await getButton('Edit details').click();
  await getField('Name').fill('Huda S');
  await getField('Phone number').fill('+96279555017');
  await getButton('Save').click();
  await expect(page.getByText('Not a valid number')).toBeVisible();
  await getField('Phone number').fill('+962 79 555 0177');
  await getButton('Save').click();
  await getButton('Merge them').click();
  await getButton('Merge').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getButton(/1001.*Cake/)).toBeVisible();
  await expect(getButton(/^WhatsApp/)).toBeVisible();

  await getButton('Block this customer').click();
  await getButton('Block').click();
  await expect(getButton('Block this customer')).toHaveCount(0);
  await page.goBack();
  await expect(getButton('Standing note: No nuts')).toBeVisible();
  await getButton('Unblock').click();
  await expect(getField('Your reply')).toBeVisible();
  await page.goBack();
  await page.getByPlaceholder('Search by name or number').fill('Huda');
  await expect(getConversationRow(page, 'Huda S')).toHaveCount(2);
});

test('a limited member finds a colleague’s customer by another spelling, and is told nothing untrue', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({});
  await (await project.connectChannel('instagram')).startConversation('مرحبا', { name: 'داوود سالم' });
  const [conversation] = (await project.ref.collection('conversations').get()).docs;
  await project.owner.call('takeOverConversation', { conversationId: conversation.id });
  const member = await project.addEmployee({ locale: 'en', permissions: ['inbox', 'orders'], inboxScope: 'assigned' });
  await signIn(page, member);

  await page.getByPlaceholder('Search by name or number').fill('داود');
  const result = page.getByRole('button', { name: 'داوود سالم' });
  await expect(result).not.toContainText(/conversation/i);
  await result.click();
  await expect(page.getByText('Only the conversations that you can open are listed.')).toBeVisible();
  await expect(page.getByText('Nobody has written yet.')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Instagram/ })).toHaveCount(0);
});

test('a merge is offered when a web visitor leaves another customer’s number', async ({
  page,
  openPage,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const { chatUrl } = await project.owner.call('connectChannel', { kind: 'webchat' });
  await project.owner.call('saveCustomer', { name: 'Huda Salem', phone: '+962795550177', note: 'No nuts' });
  const visitorPage = await openPage({ locale: 'ar' });
  await visitorPage.goto(chatUrl);
  await visitorPage.getByRole('textbox').fill('Hello');
  await visitorPage.getByRole('button', { name: 'إرسال' }).click();
  await visitorPage.getByRole('button', { name: 'اترك اسمك ورقمك' }).click();
  await visitorPage.getByLabel('رقم الهاتف').fill('+962795550177');
  await visitorPage.getByRole('button', { name: 'حفظ' }).click();
  await signIn(page, project.owner);
  await openConversation(page, 'Hello');
  await page.getByRole('button', { name: 'Open customer' }).click();
  await page.getByRole('button', { name: 'Merge them' }).last().click();
  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Standing note: No nuts' }).last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Merge them' })).toHaveCount(0);
});
