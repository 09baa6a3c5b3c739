import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Lets the next call of `operationName` reach the server, and drops its response. */
function dropNextResponse(page, operationName) {
  return page.route(`**/${operationName}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

test('two users edit the same records, and neither undoes the other', async ({
  page,
  openPage,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' } });
  const manager = await project.addEmployee({ permissions: ['inbox', 'orders', 'analytics', 'settings', 'team'] });
  const employee = await project.addEmployee({ displayName: 'Sara', permissions: ['inbox', 'orders'] });
  const { faqEntryId } = await project.owner.call('saveFaqEntry', { question: 'Any parking?', answer: 'Yes' });
  const ownerPage = await openPage();
  const pages = [page, ownerPage];
  await Promise.all([signIn(page, manager, '/settings/team'), signIn(ownerPage, project.owner, '/settings/team')]);

  async function saveForm(formPage, buttonName = 'Save') {
    await getButton(formPage, buttonName).click();
    await expect(formPage.getByRole('dialog')).toBeHidden();
  }

  await test.step('permission switches merge one by one', async () => {
    for (const formPage of pages) await formPage.getByText(employee.email).click();
    await ownerPage.getByRole('switch', { name: 'Orders' }).click();
    await saveForm(ownerPage);
    await page.getByRole('switch', { name: 'Analytics' }).click();
    await saveForm(page);
    const member = await project.ref.collection('members').doc(employee.userId).get();
    expect(member.get('permissions')).toEqual(['inbox', 'analytics']);
  });

  await test.step('two edits of one text are a conflict that keeps both', async () => {
    const getField = (formPage) => formPage.getByRole('textbox', { name: 'About the business' });
    await Promise.all(pages.map((formPage) => formPage.goto('/settings/business')));
    for (const formPage of pages) await getButton(formPage, 'Edit: About the business').click();
    await getField(ownerPage).fill('Free parking');
    await saveForm(ownerPage);
    await getField(page).fill('We deliver');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('group', { name: 'Saved by someone else' })).toContainText('Free parking');
    await expect(getField(page)).toHaveValue('We deliver');
    expect((await project.ref.get()).get('businessInfo')).toBe('Free parking');

    await getField(page).fill('Free parking. We deliver');
    await saveForm(page, 'Save my version');
    await expect(ownerPage.getByText('Free parking. We deliver')).toBeVisible();
  });

  await test.step('a correction after a lost response merges with a changed currency', async () => {
    const nameField = page.getByRole('dialog').getByRole('textbox');
    await getButton(page, 'Edit: Details').click();
    await nameField.fill('Basil Swets');
    await dropNextResponse(page, 'updateProject');
    await getButton(page, 'Save').click();
    await expect(page.getByText('We could not reach the server')).toBeVisible();
    await project.owner.call('updateProject', { currency: 'KWD' });
    await nameField.fill('Basil Sweets');
    await saveForm(page);
    expect((await project.ref.get()).data()).toMatchObject({ name: 'Basil Sweets', currency: 'KWD' });
  });

  await test.step('a deleted FAQ entry returns only on request', async () => {
    const entryRef = project.ref.collection('faqEntries').doc(faqEntryId);
    await page.goto('/settings/faq');
    await page.getByText('Any parking?').click();
    await page.getByRole('textbox', { name: 'Answer', exact: true }).fill('Behind the shop');
    await project.owner.call('deleteFaqEntry', { faqEntryId });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('someone deleted this');
    await expect(getButton(page, 'Delete question')).toBeHidden();
    expect((await entryRef.get()).exists).toBe(false);
    await saveForm(page, 'Add it again');
    expect((await entryRef.get()).get('answer')).toBe('Behind the shop');
  });
});

test('a project corrected after a lost response is not reported as saved', async ({ page, createProject, signIn }) => {
  const { owner } = await createProject({ owner: { locale: 'en' } });
  await signIn(page, owner, '/projects/new');
  await page.getByRole('textbox').fill('Basil Swets');
  await dropNextResponse(page, 'createProject');
  await getButton(page, 'Create project').click();
  await expect(page.getByRole('alert')).toContainText('We could not reach the server');
  await page.getByRole('textbox').fill('Basil Sweets');
  await getButton(page, 'Create project').click();
  await expect(page.getByText(/Basil Swets.* was already created/)).toBeVisible();
  await getButton(page, 'Open the project').click();
  await expect(getButton(page, 'Create project')).toBeHidden();
});
