import { expect, test } from './support/fixtures';

async function askAssistant(page, text) {
  const field = page.getByRole('textbox', { name: 'Your request' });
  await field.fill(text);
  await field.press('Enter');
  await expect(field).toBeEmpty();
  return page.getByTestId('assistant-turn').last();
}

test('acceptance check 8: an appointment moves only after Confirm', async ({ page, createProject, signIn }) => {
  const { owner, ref } = await createProject({ type: 'clinic', owner: { locale: 'en' }, aiConsent: true });
  const { customerId } = await owner.call('saveCustomer', { name: 'Omar', phone: null });
  const start = '2090-01-11T15:00:00+03:00';
  const appointment = { customerId, staffId: owner.userId, service: 'Check-up', start, durationMin: 30 };
  const { appointmentId } = await owner.call('saveAppointment', appointment);
  const readStart = async () => (await ref.collection('appointments').doc(appointmentId).get()).get('start').toDate();
  await signIn(page, owner, '/assistant');

  const lastTurn = await askAssistant(page, 'move it to 4 pm');
  await expect(lastTurn).toContainText(/From3:00\sPM.*To4:00\sPM/);
  await lastTurn.getByRole('button', { name: 'Cancel' }).click();
  await expect(lastTurn).toContainText('Cancelled. Nothing was changed.');
  expect(await readStart()).toEqual(new Date(start));

  await askAssistant(page, 'move it to 4 pm');
  await lastTurn.getByRole('button', { name: 'Confirm' }).click();
  await expect(lastTurn).toContainText('Appointment moved');
  await expect(lastTurn.getByRole('button', { name: 'Tell the patient' })).toBeVisible();
  expect(await readStart()).toEqual(new Date('2090-01-11T16:00:00+03:00'));

  await page.getByRole('button', { name: 'When is the next appointment?' }).click();
  await lastTurn.getByRole('button', { name: /Omar/ }).click();
  await expect(page.getByRole('dialog')).toContainText(/4:00\sPM/);
});

test('an employee approves, retries, chooses an order, and loses the history with the permission', async ({
  page,
  context,
  stack,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' }, aiConsent: true });
  const { owner } = project;
  const employee = await project.addEmployee({ permissions: ['inbox', 'orders'] });
  const { customerId } = await owner.call('saveCustomer', { name: 'Zubaida', phone: null });
  const order = { customerId, items: [{ name: 'Kunafa', qty: 1, unitPrice: 5 }], notes: '' };
  for (const status of ['new', 'preparing'] as const) await owner.call('saveOrder', { ...order, status });
  await signIn(page, employee, '/assistant');
  await page.getByRole('button', { name: 'Approve' }).click();

  await stack.callConsole('enqueueAiResponse', { status: 500 }, { containing: 'Zubaida' });
  const lastTurn = await askAssistant(page, "mark Zubaida's order ready");
  await expect(lastTurn).toContainText('Assistant unavailable, try again');
  await lastTurn.getByRole('button', { name: 'Try again' }).click();
  await lastTurn.getByRole('button', { name: /1001/ }).click();
  await expect(lastTurn).toContainText('Change the status of order 1001');

  await context.setOffline(true);
  await expect(lastTurn.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await expect(page.getByRole('textbox', { name: 'Your request' })).not.toBeEditable();
  await context.setOffline(false);

  await owner.call('updateMember', { memberId: employee.userId, permissions: ['inbox'] });
  await expect(page.getByTestId('assistant-turn')).toHaveCount(0);
});

test('the history is discarded when a customer is erased, and when a channel is lost', async ({
  page,
  createProject,
  signIn,
}) => {
  const project = await createProject({ owner: { locale: 'en' }, aiConsent: true });
  const { owner } = project;
  const channels = [await project.connectChannel('webchat'), await project.connectChannel('webchat')];
  const channelIds = channels.map(({ channelId }) => channelId);
  const employee = await project.addEmployee({ permissions: ['inbox', 'orders'], channelIds });
  const { customerId } = await owner.call('saveCustomer', { name: 'Zubaida Haddad', phone: null });
  await signIn(page, employee, '/assistant');
  await page.getByRole('button', { name: 'Approve' }).click();
  const field = page.getByRole('textbox', { name: 'Your request' });

  await expect(await askAssistant(page, "show Zubaida's orders")).toContainText('Haddad');
  await field.fill('who is');
  await owner.call('eraseCustomer', { customerId });
  await expect(page.getByTestId('assistant-turn')).toHaveCount(0);
  await expect(field).toHaveValue('who is');
  const purgeTasks = project.ref.collection('tasks').where('type', '==', 'purgeCustomerData');
  await expect.poll(async () => (await purgeTasks.get()).size).toBe(0);

  await expect(await askAssistant(page, 'who is waiting')).toContainText('conversations');
  await owner.call('updateMember', {
    memberId: employee.userId,
    permissions: ['inbox', 'orders'],
    channelIds: channelIds.slice(1),
  });
  await expect(page.getByTestId('assistant-turn')).toHaveCount(0);
});

test('dictation records only on the device, and otherwise offers typing', async ({ page, createProject, signIn }) => {
  const { owner } = await createProject({ owner: { locale: 'en' }, aiConsent: true });
  await signIn(page, owner, '/assistant');
  const field = page.getByRole('textbox', { name: 'Your request' });

  async function dictateWith(options: { isLocal: boolean; error?: string }) {
    await page.evaluate(({ isLocal, error }) => {
      function SpeechRecognition() {}
      Object.assign(SpeechRecognition.prototype, isLocal && { processLocally: false }, {
        start() {
          if (error) this.onerror({ error });
          else this.onresult({ results: [[{ transcript: this.processLocally ? 'who is waiting' : 'uploaded' }]] });
          this.onend();
        },
      });
      Object.assign(window, { SpeechRecognition });
    }, options);
    await page.getByRole('button', { name: 'Dictate' }).press('Enter');
  }

  await dictateWith({ isLocal: false });
  await expect(page.getByText(/can’t turn English speech into text/)).toBeVisible();
  await dictateWith({ isLocal: true, error: 'not-allowed' });
  await expect(page.getByText(/The microphone is not allowed/)).toBeVisible();
  await expect(field).toBeFocused();
  await expect(field).toBeEmpty();
  await dictateWith({ isLocal: true });
  await expect(field).toHaveValue('who is waiting');
});
