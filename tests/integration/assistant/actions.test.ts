import { EMPTY_INTENT } from '@tafaddal/dev/fakes/ai/parse-staff-request';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { grantConsent } from '../../support/assistant-project';
import { expectRefusal } from '../../support/expect-refusal';
import { connectTestChannel } from '../../support/test-channel';
import { startTestServer } from '../../support/test-server';
import { createAssistantFixture, getCardIds } from './assistant-fixture';

const server = await startTestServer();

describe('an order update', () => {
  async function proposeOrderUpdate() {
    const fixture = await createAssistantFixture(server);
    const customerId = await fixture.addCustomer('Noura');
    const orderId = await fixture.addOrder(customerId);
    const employee = await fixture.addEmployee({ permissions: ['orders'] });
    const action = await employee.proposeAction('mark order 1001 ready');
    const readStatus = async () => (await fixture.project.readDocument(`orders/${orderId}`)).status;
    return { ...fixture, employee, customerId, orderId, action, readStatus };
  }

  it('changes nothing until it is confirmed, and runs once', async () => {
    const { owner, employee, orderId, action, readAction, readStatus } = await proposeOrderUpdate();
    expect(await readAction(action)).toMatchObject({
      state: 'proposed',
      payload: { before: 'new', after: 'ready' },
      retainUntil: new Date(+server.clock.now() + 30 * DAY_MS),
    });
    expect(await readStatus()).toBe('new');
    await expectRefusal(owner.call('confirmAction', action), 'not_found');
    server.clock.advance(10 * MINUTE_MS - 1);
    expect(await employee.call('confirmAction', action)).toEqual({ state: 'done' });
    expect(await readStatus()).toBe('ready');

    await owner.call('setOrderStatus', { orderId, status: 'delivered' });
    await employee.call('confirmAction', action);
    expect(await readStatus()).toBe('delivered');
    await expectRefusal(employee.call('cancelAction', action), 'action_not_pending');
  });

  it.each([
    ['Cancel', 'action_not_pending', 'cancelled', ({ employee, action }) => employee.call('cancelAction', action)],
    ['10 minutes', 'action_expired', 'failed', () => server.clock.advance(10 * MINUTE_MS)],
    [
      'an edit',
      'action_record_changed',
      'failed',
      ({ addOrder, customerId, orderId }) => addOrder(customerId, { orderId, notes: 'No nuts' }),
    ],
    [
      'a permission loss',
      'permission_denied',
      'proposed',
      ({ owner, employee }) => owner.call('updateMember', { memberId: employee.id, permissions: ['inbox'] }),
    ],
    [
      'the member’s withdrawal',
      'member_ai_consent_required',
      'cancelled',
      ({ employee }) => employee.call('setMemberAiConsent', { disclosureId: null }),
    ],
    ['the project’s withdrawal', 'ai_consent_required', 'cancelled', ({ owner }) => owner.call('withdrawAiConsent')],
    [
      'a withdrawal and a new approval',
      'action_not_pending',
      'cancelled',
      ({ owner, project }) => owner.call('withdrawAiConsent').then(() => grantConsent(server, project)),
    ],
  ] as const)('after %s is refused with %s', async (_title, reason, expectedState, interruptAction) => {
    const proposal = await proposeOrderUpdate();
    await interruptAction(proposal);
    await expectRefusal(proposal.employee.call('confirmAction', proposal.action), reason);
    await server.runTasks();
    expect(await proposal.readAction(proposal.action)).toMatchObject({ state: expectedState });
    expect(await proposal.readStatus()).toBe('new');
  });

  it('is cancelled by its own member’s correction, also one that ends in a question', async () => {
    const { owner, employee, customerId, action, addOrder, readAction } = await proposeOrderUpdate();
    const input = { shownActionIds: [action.actionId] };
    await addOrder(customerId);
    await owner.proposeAction('cancel order 1001', input);
    for (const text of ['new orders', 'send Noura: hello']) await employee.askAssistant(text, input);
    expect(await readAction(action)).toMatchObject({ state: 'proposed' });
    expect(await employee.askAssistant("mark Noura's order delivered", input)).toMatchObject({ followUp: 'choice' });
    await expectRefusal(employee.call('confirmAction', action), 'action_not_pending');
  });

  it('asks which of several orders is meant, and accepts a card or a position', async () => {
    const { owner, customerId, orderId, addOrder, readAction } = await proposeOrderUpdate();
    const laterOrderId = await addOrder(customerId);
    const text = "mark Noura's order ready";
    const answer = await owner.askAssistant(text);
    expect([answer.followUp, getCardIds(answer)]).toEqual(['choice', [laterOrderId, orderId]]);

    const byCard = await owner.proposeAction(text, { contextCards: [answer.cards[0]] });
    const byPosition = await owner.proposeAction('the second one', {
      pendingTexts: [text],
      contextCards: answer.cards,
    });
    const byAction = await owner.proposeAction('cancel it', {
      contextCards: [{ kind: 'action', id: byPosition.actionId }],
    });
    const actions = await Promise.all([byCard, byPosition, byAction].map(readAction));
    expect(actions.map(({ payload }) => [payload.orderNumber, payload.after])).toEqual([
      [1002, 'ready'],
      [1001, 'ready'],
      [1001, 'cancelled'],
    ]);
  });
});

describe('an appointment', () => {
  async function createClinic({ start = '2030-01-16T15:00:00+03:00', ...overrides }: Record<string, unknown> = {}) {
    const fixture = await createAssistantFixture(server, { type: 'clinic', ...overrides });
    const customerId = await fixture.addCustomer('Noura');
    const appointmentId = await fixture.addAppointment(customerId, String(start));
    return { ...fixture, customerId, appointmentId };
  }

  it.each([
    ['move it to 4 pm', '2030-01-16T16:00:00+03:00', {}],
    ['أخّره ربع ساعة', '2030-01-16T15:15:00+03:00', {}],
    [
      'move it to 1 am',
      '2030-01-17T01:00:00+03:00',
      { start: '2030-01-16T23:00:00+03:00', hours: [{ day: 3, open: '20:00', close: '02:00' }] },
    ],
    [
      'move it to 28 April',
      '2030-04-28T15:00:00+03:00',
      { start: '2030-04-25T15:00:00+02:00', timezone: 'Africa/Cairo' },
    ],
  ])('is moved by %j to %s', async (text, expectedStart, overrides) => {
    const { project, owner } = await createClinic(overrides);
    await owner.call('confirmAction', await owner.proposeAction(text));
    expect(await project.listDocuments('appointments')).toMatchObject([
      { start: new Date(expectedStart), service: 'Filling', durationMin: 30 },
    ]);
  });

  it('is not proposed for a slot that the booking form would refuse', async () => {
    const { project, owner } = await createClinic();
    for (const [text, expectedText] of [
      ['book Noura today at 3:15 pm', /overlaps another appointment/],
      ['move it to 9 pm', /outside business hours/],
      ['book Noura tomorrow at 10 for 241 minutes', /5 to 240 minutes/],
      ['book Noura tomorrow', /at what time/],
      ['book Noura tomorrow at 10 with Dr Nobody', /no available staff member/],
    ] as const) {
      expect(await owner.askAssistant(text)).toEqual({
        text: expect.stringMatching(expectedText),
        cards: [],
        followUp: 'detail',
      });
    }
    expect(await project.listDocuments('assistantActions')).toEqual([]);
  });

  it('follows the staff member’s time off and the duration of the service', async () => {
    const { owner, readAction } = await createClinic();
    const timeOff = [{ from: '2030-01-17', to: '2030-01-17' }];
    const staleAction = await owner.proposeAction('book Noura tomorrow at 10 am');
    await owner.call('saveStaff', { staffId: owner.id, displayName: 'سلمى', bookable: true, timeOff });
    await expectRefusal(owner.call('confirmAction', staleAction), 'staff_unavailable');
    expect((await owner.askAssistant('book Noura tomorrow at 10 am')).text).toMatch(/time off/);

    await owner.call('saveCatalogItem', { name: 'Cleaning', price: 30, durationMin: 45 });
    const fields = { customerSpellings: ['Noura'], service: 'cleaning', newDate: '2030-01-20', newTime: '14:00' };
    server.aiService.enqueueResponse({ content: { ...EMPTY_INTENT, intent: 'create_appointment', ...fields } });
    const { payload } = await readAction(await owner.proposeAction('book Noura a cleaning on Sunday at 2'));
    expect(payload).toMatchObject({ after: { durationMin: 45 }, warnings: [] });
  });

  it('is confirmed only with the warnings that its card showed', async () => {
    const { owner, customerId, addAppointment, readAction } = await createClinic();
    const staff = await owner.call('saveStaff', { displayName: 'Dr Rana', bookable: true });
    const staleAction = await owner.proposeAction('move it to 4:30 pm');
    await addAppointment(customerId, '2030-01-16T16:30:00+03:00', staff);
    await expectRefusal(owner.call('confirmAction', staleAction), 'patient_double_booked');

    const action = await owner.proposeAction('book Noura today at 4:55 pm');
    expect((await readAction(action)).payload.warnings).toEqual(['patient_double_booked', 'appointment_past_closing']);
    expect(await owner.call('confirmAction', action)).toEqual({ state: 'done' });
  });

  it('is cancelled only after Confirm, and not in place of an unconfirmed booking', async () => {
    const { project, owner, customerId, readAction } = await createClinic();
    const booking = await owner.proposeAction('book Noura tomorrow at 10');
    const answer = await owner.askAssistant('cancel it', { contextCards: [{ kind: 'action', id: booking.actionId }] });
    expect([answer.cards, (await readAction(booking)).state]).toEqual([[], 'cancelled']);

    const action = await owner.proposeAction('cancel her appointment', {
      contextCards: [{ kind: 'contact', id: customerId }],
    });
    expect(await project.listDocuments('appointments')).toMatchObject([{ status: 'booked' }]);
    await owner.call('confirmAction', action);
    expect(await project.listDocuments('appointments')).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is not the next one after a no-show', async () => {
    const { project, owner, customerId, appointmentId, addAppointment } = await createClinic();
    const id = await addAppointment(customerId, '2030-01-16T16:00:00+03:00');
    await project.ref.collection('appointments').doc(appointmentId).update({ status: 'no_show' });
    expect((await owner.askAssistant('When is the next appointment?')).cards).toEqual([{ kind: 'appointment', id }]);
  });

  it('follows dated hours, also past midnight', async () => {
    const { project, owner } = await createClinic();
    const hours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '20:00', close: '02:00' }));
    await owner.call('updateProject', {
      hoursExceptions: [{ name: 'رمضان', from: '2000-01-01', to: '2099-01-01', hours }],
    });
    expect((await owner.askAssistant('book Noura tomorrow at 10 am')).text).toMatch(/outside business hours/);

    const [{ start }] = await project.listDocuments('appointments');
    await owner.call('confirmAction', await owner.proposeAction('move it to 1 am'));
    expect(await project.listDocuments('appointments')).toMatchObject([{ start: new Date(+start + 10 * HOUR_MS) }]);
  });

  it('is booked once with a free staff member, also after a corrected proposal and a double tap', async () => {
    const { project, owner } = await createClinic();
    const { staffId } = await owner.call('saveStaff', { displayName: 'Dr Rana', bookable: true });
    const first = await owner.proposeAction('book Noura today at 3 pm');
    const corrected = await owner.proposeAction('make it 4', {
      contextCards: [{ kind: 'action', id: first.actionId }],
    });
    await Promise.all([owner.call('confirmAction', corrected), owner.call('confirmAction', corrected)]);
    await expectRefusal(owner.call('confirmAction', first), 'action_not_pending');
    const appointments = await project.listDocuments('appointments');
    expect(appointments.filter((appointment) => appointment.staffId === staffId)).toMatchObject([
      { customerName: 'Noura', start: new Date('2030-01-16T16:00:00+03:00'), status: 'booked' },
    ]);
  });

  it('is booked for the stated day and staff member if the model used the fields of an existing record', async () => {
    const { owner, readAction } = await createClinic();
    const { staffId } = await owner.call('saveStaff', { displayName: 'د. رنا', bookable: true });
    const fields = { customerSpellings: ['Noura'], staffSpellings: ['Rana', 'رنا'], date: '2030-01-20', time: '14:00' };
    server.aiService.enqueueResponse({ content: { ...EMPTY_INTENT, intent: 'create_appointment', ...fields } });
    const action = await readAction(await owner.proposeAction('book Noura with Rana on Sunday at 2'));
    expect(action.payload.after).toEqual({ staffId, start: '2030-01-20T11:00:00.000Z', durationMin: 30 });
  });

  it('is refused if its slot was taken, or if it was cancelled, after the proposal', async () => {
    const { owner, customerId, appointmentId, addAppointment, readAction } = await createClinic();
    const toTakenSlot = await owner.proposeAction('move it to 4 pm');
    const toFreeSlot = await owner.proposeAction('move it to 2 pm');
    await addAppointment(customerId, '2030-01-16T16:15:00+03:00');
    await expectRefusal(owner.call('confirmAction', toTakenSlot), 'appointment_overlap');
    expect(await readAction(toTakenSlot)).toMatchObject({ state: 'failed', failureReason: 'appointment_overlap' });
    await owner.call('setAppointmentStatus', { appointmentId, status: 'cancelled' });
    await expectRefusal(owner.call('confirmAction', toFreeSlot), 'action_record_changed');
  });
});

describe('a message', () => {
  async function createInbox() {
    const fixture = await createAssistantFixture(server);
    const channel = await connectTestChannel(server, fixture.project);
    return { ...fixture, conversation: await channel.startConversation('Hello', { name: 'Noura' }) };
  }

  it('reaches the customer once, with the number that the AI service never received', async () => {
    const { owner, conversation } = await createInbox();
    const action = await owner.proposeAction('send Noura: call us on 0551234567');
    expect(conversation.customer.getReceivedTexts()).toEqual([]);
    await Promise.all([owner.call('confirmAction', action), owner.call('confirmAction', action)]);
    await server.runTasks();
    expect(conversation.customer.getReceivedTexts()).toEqual(['call us on 0551234567']);
    expect(await conversation.readConversation()).toMatchObject({ status: 'assigned', assigneeId: owner.id });
    expect(JSON.stringify(server.aiService.requests)).not.toContain('551234567');
  });

  it('is refused after a new customer message, outside the inbox scope, and after 24 hours', async () => {
    const { owner, conversation, addEmployee } = await createInbox();
    const employee = await addEmployee({ permissions: ['inbox'], inboxScope: 'assigned' });
    const outdated = await employee.proposeAction('send Noura: it is ready');
    await conversation.customer.sendMessage('Please cancel it');
    await expectRefusal(employee.call('confirmAction', outdated), 'action_record_changed');

    const outOfScope = await employee.proposeAction('send Noura: it is cancelled');
    await owner.call('takeOverConversation', { conversationId: conversation.conversationId });
    await expectRefusal(employee.call('confirmAction', outOfScope), 'permission_denied');

    server.clock.advance(DAY_MS);
    expect((await owner.askAssistant('send Noura: hello')).text).toMatch(/more than 24 hours ago/);
    expect(conversation.customer.getReceivedTexts()).toEqual([]);
  });
});
