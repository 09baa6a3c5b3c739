import { expect, test as base } from './support/fixtures';

// Far ahead, because the form suggests only future times.
const DATE = '2090-01-11';

const test = base.extend({
  /** Creates a clinic whose owner, Dr Rana, is bookable, and opens its calendar on `date`. */
  openClinic: ({ page, createProject, signIn }, provide) =>
    provide(async ({ date = DATE, starts = [], ...options } = {}) => {
      const owner = { locale: 'en', displayName: 'Dr Rana' };
      const project = await createProject({ type: 'clinic', owner, ...options });
      const { customerId } = await project.owner.call('saveCustomer', { name: 'Omar', phone: null });
      const appointment = { customerId, staffId: project.owner.userId, service: 'Check-up', durationMin: 30 };
      for (const start of starts) await project.owner.call('saveAppointment', { ...appointment, start });
      await signIn(page, project.owner, `/calendar?date=${date}`);
      return {
        owner: project.owner,
        customerId,
        async updateAppointments(fields) {
          for (const ref of await project.ref.collection('appointments').listDocuments()) await ref.update(fields);
        },
        async listStarts() {
          const { docs } = await project.ref.collection('appointments').orderBy('start').get();
          return docs.map((document) => document.get('start').toDate());
        },
      };
    }),
});

async function selectCustomer(page, buttonName) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('searchbox').fill('om');
  await page.getByRole('dialog').last().getByRole('button', { name: 'Omar' }).click();
}

async function selectOption(page, role, name) {
  await page.getByRole('button', { name: 'View and filters' }).click();
  await page.getByRole(role, { name }).click();
}

async function fillBooking(page) {
  await selectCustomer(page, /^Patient/);
  await page.getByLabel('Service').fill('Filling');
}

test('acceptance check 9: a double booking shows an overlap error and saves nothing', async ({ page, openClinic }) => {
  const clinic = await openClinic({ starts: [`${DATE}T10:00:00+03:00`] });
  const saveButton = page.getByRole('button', { name: 'Save' });
  await page.getByRole('button', { name: /^Book 9:00\sAM/ }).click();
  await fillBooking(page);
  await page.getByLabel('Time', { exact: true }).fill('10:15');
  await saveButton.click();
  await expect(page.getByText('This time overlaps another appointment')).toBeVisible();
  expect(await clinic.listStarts()).toHaveLength(1);

  await page.getByLabel('Time', { exact: true }).fill('17:00');
  await saveButton.click();
  await expect(page.getByText('This time is outside business hours.')).toBeVisible();
  for (const [duration, expectedMessage] of [
    ['4', 'Enter 5 or more.'],
    ['241', 'Enter 240 or less.'],
  ]) {
    await page.getByLabel('Duration').fill(duration);
    await saveButton.click();
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }

  await page.getByLabel('Duration').fill('٤٥');
  await page.getByRole('button', { name: /^10:30\sAM$/ }).click();
  await saveButton.dblclick();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('appointment-block')).toHaveText([/Check-up/, /10:30\sAM – 11:15\sAM.*Filling/]);
});

test('a cancelled appointment frees its slot, and moving it books it again', async ({ page, openClinic }) => {
  const clinic = await openClinic({ date: '2025-01-15', starts: ['2025-01-15T10:00:00+03:00'] });
  const block = page.getByTestId('appointment-block');
  await block.click();
  for (const name of ['Mark done', 'Mark as booked again', 'Mark no-show', 'Mark as booked again']) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('button', { name })).toBeHidden();
  }
  await page.getByRole('button', { name: 'Cancel appointment' }).click();
  await expect(page.getByText('Cancel this appointment?')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel appointment' }).last().click();
  await expect(page.getByRole('button', { name: 'Mark as booked again' })).toBeVisible();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Book 10:00\sAM/ })).toBeVisible();

  await selectOption(page, 'button', 'Cancelled (1)');
  await block.click();
  await page.getByRole('button', { name: 'Move or edit' }).click();
  await clinic.updateAppointments({ service: 'Concurrent edit' });
  await expect(block).toContainText('Concurrent edit');
  await page.getByLabel('Date', { exact: true }).fill('2090-01-12');
  await page.getByRole('button', { name: /^4:30\sPM$/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Duration')).toBeHidden();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(block).toHaveAccessibleName(/4:30\sPM.*January 12.*Concurrent edit.*Booked/);
  await expect(block).toBeInViewport();
  expect(await clinic.listStarts()).toEqual([new Date('2090-01-12T16:30+03:00')]);
  await selectCustomer(page, 'Find a patient’s appointments');
  await expect(page.getByRole('dialog')).toContainText(/Jan 12, 2090, 4:30\sPM/);
});

test('the week view books staff without an account past midnight on a day with a clock change', async ({
  page,
  openClinic,
}) => {
  const hours = [{ day: 4, open: '22:00', close: '02:00' }];
  const clinic = await openClinic({ date: '2025-10-30', timezone: 'Africa/Cairo', hours });
  await page.getByRole('button', { name: 'Bookable staff' }).click();
  await page.getByRole('button', { name: 'Add staff member' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dr Adel');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeHidden();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await selectOption(page, 'radio', 'Week');
  await page.getByRole('button', { name: /^Thursday, October 30/ }).click();
  await expect(page.getByRole('button', { name: /^Book 11:30\sPM.*Dr Adel/ })).toHaveCount(2);
  await page.getByRole('button', { name: /^Book 1:00\sAM.*Dr Adel/ }).click();
  await fillBooking(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This time has already passed.')).toBeVisible();
  expect(await clinic.listStarts()).toEqual([]);
  await page.getByRole('button', { name: 'Book anyway' }).click();

  await selectOption(page, 'radio', 'Week');
  await expect(page.getByTestId('agenda-row')).toHaveText([/1:00\sAM.*Omar.*Dr Adel/]);
  expect(await clinic.listStarts()).toEqual([new Date('2025-10-31T01:00+02:00')]);
});

test('time off and a closure list the affected appointments, which move one by one', async ({ page, openClinic }) => {
  const { owner, listStarts } = await openClinic({ starts: [`${DATE}T10:00:00+03:00`] });
  await owner.call('saveCatalogItem', { name: 'Cleaning', price: 30, durationMin: 45 });
  for (const name of ['Adel', 'Huda', 'Sami', 'Lina']) {
    await owner.call('saveStaff', { displayName: `Dr ${name}`, bookable: true });
  }
  const dialog = page.getByRole('dialog').last();
  const affectedRow = page.getByTestId('affected-appointment');
  await page.getByRole('button', { name: 'Bookable staff' }).click();
  await dialog.getByRole('button', { name: /^Dr Rana/ }).click();
  await page.getByRole('button', { name: 'Add: Time off' }).click();
  const firstDayInput = dialog.locator('input[type=date]').first();
  await firstDayInput.fill(DATE);
  await expect(firstDayInput).toHaveCSS('opacity', '0');
  await page.getByRole('button', { name: 'Save' }).click();

  await affectedRow.click();
  await expect(page.getByRole('button', { name: 'Cancel appointment' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark done' })).toBeHidden();
  await page.getByRole('button', { name: 'Move or edit' }).click();
  await expect(page.getByText('This staff member is off on this day.')).toBeVisible();
  await page.getByLabel('Service').fill('cle');
  await page.getByRole('button', { name: /^Cleaning/ }).click();
  await expect(page.getByLabel('Duration')).toHaveValue('45');
  await page.getByLabel('Family member').fill('Yusuf');
  await page.getByLabel('Note').fill('Penicillin allergy');
  await page.getByLabel('Date', { exact: true }).fill('2090-01-12');
  await expect(page.getByRole('group', { name: 'Free times' })).toHaveText(/^9:00\sAM.*4:00\sPM$/);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Duration')).toBeHidden();
  await expect(dialog).toContainText('Penicillin allergy');
  await expect(affectedRow).toHaveCount(0);
  expect(await listStarts()).toEqual([new Date('2090-01-12T10:00+03:00')]);

  await owner.call('updateProject', {
    hoursExceptions: [{ name: 'Eid', from: '2090-01-12', to: '2090-01-12', hours: [] }],
  });
  await page.goto('/calendar?date=2090-01-12');
  await expect(page.getByTestId('appointment-block')).toHaveText(/Yusuf.*Omar.*Dr Rana.*Cleaning/);
  await expect(page.getByText('Appointments to move (1)')).toBeVisible();
  await page.goto('/settings/business');
  await expect(affectedRow).toContainText('Yusuf');
});
