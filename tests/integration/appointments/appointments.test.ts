import { describe, expect, it } from 'vitest';
import { expectRefusal, getOutcome } from '../../support/expect-refusal';
import { insertDocuments } from '../../support/insert-documents';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

/** A Wednesday in Riyadh, where the clinic is open from 09:00 to 17:00. */
const getStart = (time: string) => `2030-01-16T${time}:00+03:00`;

async function createClinic(projectOverrides = {}) {
  const project = await createTestProject(server, { type: 'clinic', ...projectOverrides });
  const { owner } = project;
  const saveStaff = (overrides = {}) =>
    owner.call('saveStaff', { staffId: 'dentist', displayName: 'د. رامي', bookable: true, ...overrides });
  await owner.call('saveCustomer', { customerId: 'hala', name: 'هالة', phone: null });
  await saveStaff();
  const input = { customerId: 'hala', staffId: 'dentist', service: 'كشف', start: getStart('10:00'), durationMin: 30 };
  return {
    project,
    owner,
    saveStaff,
    saveAppointment: (overrides = {}) => owner.call('saveAppointment', { ...input, ...overrides }),
    setStatus: (appointmentId, status) => owner.call('setAppointmentStatus', { appointmentId, status }),
    listAppointments: () => project.listDocuments('appointments'),
  };
}

describe('saveAppointment', () => {
  it('follows dated hours on their dates only', async () => {
    const { owner, saveAppointment } = await createClinic();
    const hours = [{ day: 3, open: '20:00', close: '23:00' }];
    await owner.call('updateProject', {
      hoursExceptions: [{ name: 'رمضان', from: '2030-01-15', to: '2030-01-16', hours }],
    });
    for (const start of ['2030-01-15T10:00:00+03:00', getStart('10:00')]) {
      await expectRefusal(saveAppointment({ start }), 'outside_business_hours');
    }
    for (const start of [getStart('21:00'), '2030-01-17T10:00:00+03:00']) {
      expect(await getOutcome(saveAppointment({ start }))).toBe('succeeded');
    }
  });

  it('stores one booked appointment when a request is repeated', async () => {
    const { project, saveAppointment, listAppointments } = await createClinic();
    const conversationId = await project.insertConversation({ customerId: 'hala' });
    await saveAppointment({ appointmentId: 'visit', conversationId });
    await saveAppointment({ appointmentId: 'visit', conversationId });
    expect(await listAppointments()).toEqual([
      {
        id: 'visit',
        projectId: project.id,
        customerId: 'hala',
        customerName: 'هالة',
        customerPhone: null,
        conversationId,
        staffId: 'dentist',
        service: 'كشف',
        start: new Date('2030-01-16T07:00:00Z'),
        durationMin: 30,
        status: 'booked',
      },
    ]);
  });

  it.each([
    [{ durationMin: 4 }, 'invalid_input'],
    [{ durationMin: 5 }, 'succeeded'],
    [{ durationMin: 240 }, 'succeeded'],
    [{ durationMin: 241 }, 'invalid_input'],
    [{ start: '2030-01-16T10:00:00' }, 'invalid_input'],
    [{ start: '0001-01-01T00:00:00Z' }, 'invalid_input'],
    [{ start: getStart('08:59') }, 'outside_business_hours'],
    [{ start: getStart('16:59') }, 'succeeded'],
    [{ start: getStart('17:00') }, 'outside_business_hours'],
    [{ customerId: 'unknown' }, 'not_found'],
    [{ staffId: 'unknown', status: 'cancelled' }, 'not_found'],
  ])('with %j results in %s', async (overrides, expectedOutcome) => {
    const { saveAppointment } = await createClinic();
    expect(await getOutcome(saveAppointment(overrides))).toBe(expectedOutcome);
  });

  it('refuses an appointment in a shop', async () => {
    const { saveAppointment } = await createClinic({ type: 'shop' });
    await expectRefusal(saveAppointment(), 'wrong_project_type');
  });

  it('refuses a staff member who is not bookable', async () => {
    const { saveStaff, saveAppointment } = await createClinic();
    await saveStaff({ bookable: false });
    await expectRefusal(saveAppointment(), 'staff_not_bookable');
  });

  it.each([
    ['Africa/Cairo', 5, '2025-04-25T05:59:00Z', '2025-04-25T06:00:00Z'],
    ['Africa/Casablanca', 0, '2025-02-23T08:59:00Z', '2025-02-23T09:00:00Z'],
  ])('opens at 09:00 on the day of a clock change in %s', async (timezone, day, closedStart, openStart) => {
    const { saveAppointment } = await createClinic({ timezone, hours: [{ day, open: '09:00', close: '17:00' }] });
    await expectRefusal(saveAppointment({ start: closedStart }), 'outside_business_hours');
    expect(await getOutcome(saveAppointment({ start: openStart }))).toBe('succeeded');
  });
});

describe('overlap check', () => {
  it.each([
    ['10:15', 30, 'appointment_overlap', 1],
    ['09:45', 16, 'appointment_overlap', 1],
    ['09:00', 240, 'appointment_overlap', 1],
    ['09:30', 30, 'succeeded', 2],
    ['10:30', 30, 'succeeded', 2],
  ])('against 10:00–10:30, %s for %i min results in %s', async (time, durationMin, expectedOutcome, expectedCount) => {
    const { saveAppointment, listAppointments } = await createClinic();
    await saveAppointment();
    expect(await getOutcome(saveAppointment({ start: getStart(time), durationMin }))).toBe(expectedOutcome);
    expect(await listAppointments()).toHaveLength(expectedCount);
  });

  it('finds an appointment of the maximum duration that started before midnight', async () => {
    const { saveAppointment } = await createClinic({ hours: [{ day: 3, open: '20:00', close: '04:00' }] });
    await saveAppointment({ start: getStart('22:00'), durationMin: 240 });
    await expectRefusal(saveAppointment({ start: '2030-01-17T01:59:00+03:00' }), 'appointment_overlap');
    expect(await getOutcome(saveAppointment({ start: '2030-01-17T02:00:00+03:00' }))).toBe('succeeded');
  });

  it('applies per staff member, also when an appointment is reassigned', async () => {
    const { owner, saveAppointment } = await createClinic();
    await saveAppointment();
    const { appointmentId } = await saveAppointment({ staffId: owner.id });
    await expectRefusal(saveAppointment({ appointmentId }), 'appointment_overlap');
  });

  it('ignores the appointment that is being moved, and applies when it is extended', async () => {
    const { saveAppointment } = await createClinic();
    await saveAppointment({ start: getStart('11:00') });
    const movedSlot = { ...(await saveAppointment()), start: getStart('10:15') };
    expect(await getOutcome(saveAppointment(movedSlot))).toBe('succeeded');
    await expectRefusal(saveAppointment({ ...movedSlot, durationMin: 46 }), 'appointment_overlap');
  });

  it.each(['booked', 'done'])('frees a cancelled slot, and then refuses to restore status=%s', async (status) => {
    const { saveAppointment, setStatus } = await createClinic();
    const { appointmentId } = await saveAppointment();
    await setStatus(appointmentId, 'cancelled');
    expect(await getOutcome(saveAppointment())).toBe('succeeded');
    await expectRefusal(setStatus(appointmentId, status), 'appointment_overlap');
  });

  it('saves exactly one of several concurrent overlapping bookings', async () => {
    const { saveAppointment, listAppointments } = await createClinic();
    const times = ['10:00', '10:00', '10:10', '10:20'];
    const outcomes = await Promise.all(times.map((time) => getOutcome(saveAppointment({ start: getStart(time) }))));
    expect(outcomes.sort()).toEqual(['appointment_overlap', 'appointment_overlap', 'appointment_overlap', 'succeeded']);
    expect(await listAppointments()).toHaveLength(1);
  });
});

describe('status changes', () => {
  it.each(['done', 'no_show', 'cancelled'])('allow status=%s after the hours and staff changed', async (status) => {
    const { owner, saveStaff, saveAppointment, listAppointments } = await createClinic();
    const { appointmentId } = await saveAppointment();
    await owner.call('updateProject', { hours: [] });
    await saveStaff({ bookable: false });
    await saveAppointment({ appointmentId, status });
    expect(await listAppointments()).toMatchObject([{ status }]);
  });

  it('refuse to restore a cancelled booking whose staff member is no longer bookable', async () => {
    const { saveStaff, saveAppointment, setStatus } = await createClinic();
    const { appointmentId } = await saveAppointment({ status: 'cancelled' });
    await saveStaff({ bookable: false });
    await expectRefusal(setStatus(appointmentId, 'booked'), 'staff_not_bookable');
  });

  it('persist through an update that omits status', async () => {
    const { saveAppointment, setStatus, listAppointments } = await createClinic();
    const { appointmentId } = await saveAppointment();
    await setStatus(appointmentId, 'done');
    await saveAppointment({ appointmentId, service: 'حشوة' });
    expect(await listAppointments()).toMatchObject([{ status: 'done', service: 'حشوة' }]);
  });
});

describe('saveStaff', () => {
  it('creates and renames a staff member without an account', async () => {
    const { project, saveStaff } = await createClinic();
    await saveStaff({ displayName: ' د. لينا ' });
    expect(await project.readDocument('staff/dentist')).toEqual({
      id: 'dentist',
      revision: 1,
      displayName: 'د. لينا',
      hasAccount: false,
      active: true,
      assignable: false,
      bookable: true,
    });
  });

  it('changes only bookable for a member', async () => {
    const { project, owner, saveStaff } = await createClinic();
    await saveStaff({ staffId: owner.id, bookable: false });
    expect(await project.readDocument(`staff/${owner.id}`)).toMatchObject({
      displayName: 'سلمى',
      hasAccount: true,
      assignable: true,
      bookable: false,
    });
  });

  it('refuses to make a former member bookable', async () => {
    const { project, owner, saveStaff } = await createClinic();
    const employee = await project.insertMember();
    await owner.call('removeMember', { memberId: employee.id });
    await expectRefusal(saveStaff({ staffId: employee.id }), 'staff_not_bookable');
  });

  it('accepts 200 staff without an account and refuses the next', async () => {
    const { project, saveStaff } = await createClinic();
    await insertDocuments(project.ref.collection('staff'), Array(198).fill({ hasAccount: false }));
    expect(await getOutcome(saveStaff({ staffId: undefined }))).toBe('succeeded');
    await expectRefusal(saveStaff({ staffId: undefined }), 'staff_limit_reached');
  });
});
