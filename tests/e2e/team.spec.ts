import { createEmail } from '@tafaddal/dev/harness/users';
import { getConversationRow, getMessage, openConversation } from './support/conversations';
import { expect, test } from './support/fixtures';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

test('two browsers: the employee’s open screen follows as the owner invites, narrows and removes, in Arabic', async ({
  page: ownerPage,
  openPage,
  createProject,
  signIn,
  waitForCode,
}) => {
  const project = await createProject();
  const channel = await project.connectChannel('whatsapp');
  await channel.startConversation('سؤال للمالك', { name: 'نورة' });
  const [ownerConversation] = await project.ref.collection('conversations').listDocuments();
  await project.owner.call('takeOverConversation', { conversationId: ownerConversation.id });
  await channel.startConversation('هل طلبي جاهز؟', { name: 'خالد' });
  const email = createEmail('sara');
  const employeePage = await openPage();
  const readEmployeeStorage = () => employeePage.evaluate(() => JSON.stringify(localStorage));

  await test.step('invite', async () => {
    await signIn(ownerPage, project.owner, '/settings/team');
    await getButton(ownerPage, 'دعوة موظف').click();
    const emailField = ownerPage.getByRole('textbox', { name: 'البريد الإلكتروني' });
    await emailField.fill(project.owner.email);
    await getButton(ownerPage, 'مبيعات').click();
    await getButton(ownerPage, 'إرسال الدعوة').click();
    await expect(ownerPage.getByText('هذا بريدك أنت.')).toBeVisible();

    await emailField.fill(` ${email.toUpperCase()}`);
    await expect(ownerPage.getByText('سيظهر له: المحادثات، الانتظار، الطلبات، مساعدي.')).toBeVisible();
    await getButton(ownerPage, 'إرسال الدعوة').click();
    await expect(getButton(ownerPage, `خيارات ${email}`)).toBeVisible();
  });

  await test.step('accept as a new user', async () => {
    await employeePage.goto(new URL(ownerPage.url()).origin);
    await employeePage.getByRole('textbox', { name: 'البريد الإلكتروني' }).fill(email);
    await getButton(employeePage, 'إرسال الرمز').click();
    await employeePage.getByRole('textbox', { name: 'رمز الدخول' }).fill(await waitForCode(email));
    await employeePage.getByRole('textbox', { name: 'اسمك' }).fill('سارة');
    await getButton(employeePage, 'متابعة').click();
    await expect(employeePage.getByRole('heading', { name: 'حلويات الريحان' })).toBeVisible();
    await getButton(employeePage, 'قبول الدعوة').click();
    await openConversation(employeePage, 'نورة');
    await expect(getMessage(employeePage, 'سؤال للمالك')).toBeVisible();
    await expect.poll(readEmployeeStorage).toContain('سؤال للمالك');
  });

  await test.step('narrow', async () => {
    await getButton(ownerPage, 'خيارات سارة').click();
    await getButton(ownerPage, 'تعديل الصلاحيات').click();
    await getButton(ownerPage, 'محادثاته والمنتظِرة فقط').click();
    await ownerPage.getByRole('switch', { name: 'الطلبات' }).click();
    await getButton(ownerPage, 'حفظ').click();

    await expect(employeePage.getByText('تغيّرت صلاحياتك')).toBeVisible();
    await expect(employeePage.getByText('هذه المحادثة غير متاحة لك')).toBeVisible();
    await expect.poll(readEmployeeStorage).not.toContain('سؤال للمالك');
    await getButton(employeePage, 'رجوع').click();
    await expect(getConversationRow(employeePage, 'خالد')).toBeVisible();
    await expect(getConversationRow(employeePage, 'نورة')).toHaveCount(0);
    await expect(employeePage.getByRole('tab', { name: 'الطلبات' })).toHaveCount(0);
  });

  await test.step('remove', async () => {
    await openConversation(employeePage, 'خالد');
    await getButton(employeePage, 'استلام المحادثة').click();
    await expect(employeePage.getByTestId('conversation').getByTestId('conversation-status')).toContainText('سارة');
    await getButton(ownerPage, 'خيارات سارة').click();
    await getButton(ownerPage, 'إزالة من الفريق').click();
    await expect(ownerPage.getByText('تعود محادثة واحدة إلى الانتظار.')).toBeVisible();
    await getButton(ownerPage, 'إزالة').click();

    await expect(employeePage.getByText('لم تعد عضواً')).toBeVisible();
    await expect(employeePage.getByText('هل طلبي جاهز؟')).toHaveCount(0);
    await expect.poll(readEmployeeStorage).not.toMatch(/خالد|حلويات الريحان/);
    await ownerPage.goto('/waiting');
    await expect(ownerPage.getByTestId('waiting-row')).toContainText('خالد');
    await ownerPage.goto('/settings/audit-log');
    await expect(ownerPage.getByText(/تمت إزالة .سارة. من الفريق بواسطة .ليلى الحوراني./)).toBeVisible();
    await expect(ownerPage.getByText('سُحبت: الطلبات')).toBeVisible();
  });
});

test('losing a channel closes its conversation, and deletes its cached messages and draft', async ({
  page: ownerPage,
  openPage,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  await (await project.connectChannel('whatsapp')).startConversation('My test results', { name: 'Noura' });
  await (await project.connectChannel('instagram')).startConversation('Any offers?');
  const employee = await project.addEmployee({ permissions: ['inbox'], displayName: 'Yazan' });
  const employeePage = await openPage();
  const readStorage = () => employeePage.evaluate(() => JSON.stringify(localStorage));
  await signIn(employeePage, employee);
  await openConversation(employeePage, 'Noura');
  await employeePage.getByTestId('conversation').getByRole('textbox').fill('Unsent reply');
  await expect.poll(readStorage).toContain('My test results');
  await expect.poll(readStorage).toContain('Unsent reply');

  await signIn(ownerPage, project.owner, '/settings/team');
  await getButton(ownerPage, 'Options for Yazan').click();
  await getButton(ownerPage, 'Edit permissions').click();
  await getButton(ownerPage, 'Instagram').click();
  await getButton(ownerPage, 'Save').click();
  await expect(ownerPage.getByText(/Conversations \(.Instagram.\)/)).toBeVisible();

  await expect(employeePage.getByText('Conversations of some channels')).toBeVisible();
  await expect(employeePage.getByText('My test results')).toHaveCount(0);
  await expect.poll(readStorage).not.toMatch(/Noura|My test results|Unsent reply/);
  await getButton(employeePage, 'Back').click();
  await expect(getConversationRow(employeePage, 'Any offers?')).toBeVisible();
});

test('replacing an invitation needs a confirmation, and the audit log filters by kind', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const email = createEmail('sara');
  await project.owner.call('inviteMember', { email, permissions: ['inbox', 'orders'] });
  await project.owner.call('updateProject', { waitThresholdMin: 25 });
  await project.owner.call('exportRecords', { kind: 'orders', from: '2026-03-01', to: '2026-03-31' });
  await signIn(page, project.owner, '/settings/team');
  await getButton(page, 'Invite an employee').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await getButton(page, 'Send invitation').click();
  await expect(page.getByText('Current invitation: Sales')).toBeVisible();
  await getButton(page, 'Replace').click();
  await expect(page.getByText('Own and waiting conversations')).toBeVisible();

  await page.goto('/settings/audit-log');
  await expect(page.getByText('Taken away: Orders')).toBeVisible();
  await expect(page.getByText('Mar 1, 2026 – Mar 31, 2026')).toBeVisible();
  await page.getByRole('button', { name: 'Kind of change' }).click();
  await page.getByRole('dialog').getByText('Business info').click();
  await expect(page.getByText('Taken away: Orders')).toHaveCount(0);
  await expect(page.getByText('After: 25')).toBeVisible();
});

test('a manager’s form disables what they may not grant, and says why', async ({ page, createProject, signIn }) => {
  const project = await createProject({ owner: { locale: 'en' } });
  await signIn(
    page,
    await project.addEmployee({ permissions: ['inbox', 'team'], inboxScope: 'assigned' }),
    '/settings/team',
  );
  await getButton(page, 'Invite an employee').click();

  await expect(page.getByRole('switch', { disabled: false })).toHaveAccessibleName('Conversations');
  await expect(page.getByRole('switch', { name: 'Orders' })).toContainText('You do not have this');
  await expect(page.getByRole('switch', { name: 'Team' })).toContainText('Only the owner can give this');
  await expect(getButton(page, 'All conversations')).toBeDisabled();
  await expect(getButton(page, 'Manager')).toBeDisabled();
});

test('the owner transfers ownership with a mailed code, leaves, and rejoins from another device', async ({
  page,
  openPage,
  createProject,
  signIn,
  waitForCode,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const employee = await project.addEmployee({ permissions: [], displayName: 'Yazan' });
  await project.connectChannel('whatsapp');
  await signIn(page, project.owner, '/settings/team');
  await getButton(page, 'Options for Yazan').click();
  await getButton(page, 'Transfer ownership').click();
  await getButton(page, 'Send the code').click();
  await page.getByRole('textbox', { name: 'Confirmation code' }).fill(await waitForCode(project.owner.email));
  await getButton(page, 'Transfer ownership').click();
  await expect(page.getByText('is now the owner')).toBeVisible();
  expect((await project.ref.get()).get('ownerId')).toBe(employee.userId);

  const newOwnerPage = await openPage();
  await signIn(newOwnerPage, employee);
  const notice = newOwnerPage.getByRole('status').filter({ hasText: 'You now own' });
  await expect(notice).toContainText('Renew them at Meta');
  await notice.getByRole('button').last().click();
  await expect(notice).toHaveCount(0);

  await page.goto('/settings/profile');
  await getButton(page, 'Leave this project').click();
  await getButton(page, 'Leave').click();
  await expect(page).toHaveURL('/projects/new');

  await employee.call('inviteMember', { email: project.owner.email, permissions: ['inbox'] });
  await expect(getButton(page, 'View')).toBeVisible();
  await project.owner.call('acceptInvitation');
  await expect(page.getByRole('heading', { name: 'Conversations', exact: true })).toBeVisible();
});
