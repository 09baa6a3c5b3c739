import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('an owner imports, adds, switches off and deletes products', async ({ page, createProject, signIn }, testInfo) => {
  const { owner, ref } = await createProject({ owner: { locale: 'en' } });
  await signIn(page, owner, '/settings/catalog');
  await expect(page.getByText('No products yet')).toBeVisible();

  await getButton(page, 'Import').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download a sample file').click(),
  ]);
  const samplePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(samplePath);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose an Excel or CSV file').click(),
  ]);
  await chooser.setFiles(samplePath);
  await getButton(page, 'Import 2 rows').click();
  await page.getByRole('switch', { name: 'Available: Kunafa' }).click();
  await expect(page.getByRole('button', { name: /Kunafa.*Unavailable/ })).toBeVisible();

  await getButton(page, 'Import').click();
  await page.getByLabel('Or paste the cells').fill('Kunafa\t٥٠\nBaklava\t1,250');
  await getButton(page, 'Preview').click();
  await expect(page.getByRole('dialog')).toContainText(/Row 2.*Baklava.*can be read in two ways/);
  await expect(page.getByText(/Was JOD\s45/)).toBeVisible();
  await getButton(page, 'Import 1 row').click();

  await getButton(page, 'Add a product').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('kunafa');
  await page.getByRole('textbox', { name: 'Price' }).fill('1.125');
  await page.getByRole('textbox', { name: 'Unit' }).fill('KG');
  await getButton(page, 'Save').click();
  await expect(page.getByText('You already have a product with this name and unit.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Unit' }).fill('plate');
  await getButton(page, 'Save').click();

  await page.getByRole('button', { name: /Date maamoul/ }).click();
  await getButton(page, 'Delete product').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Product deleted')).toBeVisible();
  expect((await ref.collection('catalogItems').orderBy('name').get()).docs.map((item) => item.data())).toMatchObject([
    { name: 'Kunafa', price: 50, unit: 'kg', soldByWeight: true, available: false },
    { name: 'kunafa', price: 1.125, unit: 'plate', soldByWeight: false, available: true },
  ]);
});

test('questions are added one after another, and show despite a search', async ({ page, createProject, signIn }) => {
  const { owner } = await createProject({ owner: { locale: 'en' }, faq: [{ question: 'توصيل؟', answer: 'نعم' }] });
  await signIn(page, owner, '/settings/faq');
  await page.getByPlaceholder('Search the FAQ').fill('توصيل');
  await getButton(page, 'Add a question').click();
  for (const [question, buttonName] of [
    ['موقف؟', 'Save and add another'],
    ['بطاقة؟', 'Save'],
  ]) {
    const questionField = page.getByRole('textbox', { name: 'Question' });
    await expect(questionField).toBeEmpty();
    await expect(questionField).toBeFocused();
    await questionField.fill(question);
    await page.getByRole('textbox', { name: 'Answer' }).fill('نعم');
    await getButton(page, buttonName).click();
  }
  await expect(page.getByRole('button', { name: /توصيل|موقف|بطاقة/ })).toHaveCount(3);
});

test('a holiday closes the calendar, and keeps a colleague’s special hours', async ({
  page,
  createProject,
  signIn,
}) => {
  const { owner, ref } = await createProject({ type: 'clinic', owner: { locale: 'en' } });
  await signIn(page, owner, '/settings/business');
  await getButton(page, 'Eid al-Adha').click();
  const firstDate = await page.getByLabel('First day').inputValue();
  await page.getByLabel('Last day').fill(firstDate);
  const stocktaking = { name: 'جرد', from: '2090-01-01', to: '2090-01-01', hours: [] };
  await owner.call('updateProject', { hoursExceptions: [stocktaking] });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Eid al-Adha')).toBeHidden();
  expect((await ref.get()).get('hoursExceptions')).toEqual([
    { name: 'عيد الأضحى', from: firstDate, to: firstDate, hours: [] },
    stocktaking,
  ]);

  await page.goto(`/calendar?date=${firstDate}&view=day`);
  await expect(page.getByText(/Special hours: .عيد الأضحى/)).toBeVisible();
  await expect(page.getByText('It has no business hours and no appointments.')).toBeVisible();
});
