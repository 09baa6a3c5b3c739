import { copyDisplayName } from '@tafaddal/functions/src/features/team/copy-display-name';
import { numberDuplicateStaff } from '@tafaddal/functions/src/migration/steps/number-duplicate-staff';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { expectRefusal, getOutcome } from '../../support/expect-refusal';
import { insertDocuments } from '../../support/insert-documents';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

/** A Wednesday in Riyadh, where the clinic is open from 09:00 to 17:00. */
const getStart = (time: string) => `2030-01-16T${time}:00+03:00`;
const setClockTime = (time: string) => server.clock.set(getStart(time));

beforeEach(() => setClockTime('08:00'));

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
    setClockTime('10:00');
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

describe('warnings', () => {
  it.each([
    ['appointment_in_past', { start: '2020-01-15T10:00:00+03:00' }],
    ['appointment_past_closing', { start: getStart('11:55'), durationMin: 240 }],
    ['appointment_past_closing', { start: getStart('20:55'), durationMin: 21 }],
    ['patient_double_booked', { start: getStart('10:15') }],
  ] as const)('require acceptance of %s for %j', async (warning, overrides) => {
    const hours = [
      { day: 3, open: '09:00', close: '12:00' },
      { day: 3, open: '16:00', close: '21:00' },
    ];
    const { owner, saveAppointment, listAppointments } = await createClinic({ hours });
    await saveAppointment({ staffId: owner.id });
    await expectRefusal(saveAppointment({ ...overrides, acceptedWarnings: [] }), warning);
    expect(await listAppointments()).toHaveLength(1);
    const { appointmentId } = await saveAppointment({ ...overrides, acceptedWarnings: [warning] });
    const edit = { ...overrides, appointmentId, note: 'حساسية', acceptedWarnings: [] };
    expect(await getOutcome(saveAppointment(edit))).toBe('succeeded');
  });

  it('record accepted overtime until the appointment moves', async () => {
    const { saveAppointment, listAppointments } = await createClinic();
    const input = { appointmentId: 'visit', start: getStart('16:55') };
    await saveAppointment({ ...input, acceptedWarnings: ['appointment_past_closing'] });
    await saveAppointment({ ...input, note: 'حساسية' });
    expect(await listAppointments()).toMatchObject([{ isOvertimeAccepted: true }]);
    await saveAppointment({ appointmentId: 'visit' });
    expect(await listAppointments()).toMatchObject([{ isOvertimeAccepted: false }]);
  });

  it('treat a family member as another patient, also in an edit that omits familyMember and note', async () => {
    const { project, owner, saveAppointment } = await createClinic();
    await saveAppointment({ staffId: owner.id });
    const input = { appointmentId: 'visit', acceptedWarnings: [] };
    await saveAppointment({ ...input, familyMember: ' يوسف ', note: 'حساسية' });
    await saveAppointment({ ...input, start: getStart('10:10') });
    expect(await project.readDocument('appointments/visit')).toMatchObject({ familyMember: 'يوسف', note: 'حساسية' });
    await expectRefusal(saveAppointment({ ...input, familyMember: '' }), 'patient_double_booked');
  });
});

describe('staff hours and time off', () => {
  it('refuse a start outside them, persist through an edit that omits them, and can be reset', async () => {
    const { saveStaff, saveAppointment } = await createClinic();
    await saveStaff({
      hours: [{ day: 3, open: '12:00', close: '20:00' }],
      timeOff: [{ from: '٢٠٣٠-٠١-٢٣', to: '2030-01-30' }],
    });
    await saveStaff({ displayName: 'د. رامي السعدي' });
    for (const [start, expectedOutcome] of [
      ['2030-01-16T11:59', 'staff_unavailable'],
      ['2030-01-16T12:00', 'succeeded'],
      ['2030-01-16T18:00', 'outside_business_hours'],
      ['2030-01-17T12:00', 'staff_unavailable'],
      ['2030-01-23T12:00', 'staff_unavailable'],
      ['2030-01-30T12:00', 'staff_unavailable'],
      ['2030-02-06T12:00', 'succeeded'],
    ]) {
      expect(await getOutcome(saveAppointment({ start: `${start}:00+03:00` })), start).toBe(expectedOutcome);
    }
    await expectRefusal(saveStaff({ timeOff: [{ from: '2030-01-24', to: '2030-01-23' }] }), 'invalid_input');
    await saveStaff({ hours: null, timeOff: [] });
    expect(await getOutcome(saveAppointment({ start: '2030-01-23T09:00:00+03:00' }))).toBe('succeeded');
  });
});

describe('status changes', () => {
  it.each(['done', 'no_show'])('refuse status=%s before the start', async (status) => {
    const { saveAppointment, setStatus } = await createClinic();
    await expectRefusal(saveAppointment({ status }), 'appointment_not_started');
    const { appointmentId } = await saveAppointment();
    await expectRefusal(setStatus(appointmentId, status), 'appointment_not_started');
  });

  it('free the slot of a no-show for a walk-in', async () => {
    const { saveAppointment, setStatus } = await createClinic();
    const { appointmentId } = await saveAppointment();
    setClockTime('10:12');
    await setStatus(appointmentId, 'no_show');
    expect(await getOutcome(saveAppointment({ start: getStart('10:10'), acceptedWarnings: [] }))).toBe('succeeded');
    await expectRefusal(setStatus(appointmentId, 'booked'), 'appointment_overlap');
  });

  it('book a reassigned cancelled appointment, and refuse to move a done one', async () => {
    const { owner, saveAppointment, setStatus, listAppointments } = await createClinic();
    const { appointmentId } = await saveAppointment({ status: 'cancelled' });
    const reassignment = { appointmentId, staffId: owner.id };
    await expectRefusal(saveAppointment({ ...reassignment, status: 'cancelled' }), 'appointment_not_booked');
    await saveAppointment(reassignment);
    expect(await listAppointments()).toMatchObject([{ status: 'booked', staffId: owner.id }]);
    setClockTime('10:30');
    await setStatus(appointmentId, 'done');
    await expectRefusal(saveAppointment({ ...reassignment, start: getStart('12:00') }), 'appointment_not_booked');
  });

  it.each(['done', 'no_show', 'cancelled'])('allow status=%s after the hours and staff changed', async (status) => {
    const { owner, saveStaff, saveAppointment, listAppointments } = await createClinic();
    const { appointmentId } = await saveAppointment();
    await owner.call('updateProject', { hours: [] });
    await saveStaff({ bookable: false });
    setClockTime('10:00');
    await saveAppointment({ appointmentId, status, acceptedWarnings: [] });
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
    setClockTime('10:00');
    await setStatus(appointmentId, 'done');
    await saveAppointment({ appointmentId, service: 'حشوة' });
    expect(await listAppointments()).toMatchObject([{ status: 'done', service: 'حشوة' }]);
  });
});

it('deleteStaff deletes only staff who have neither an account nor an appointment', async () => {
  const { project, owner, saveStaff, saveAppointment } = await createClinic();
  await saveAppointment({ status: 'cancelled' });
  for (const staffId of ['dentist', owner.id]) {
    await expectRefusal(owner.call('deleteStaff', { staffId }), 'staff_in_use');
  }
  await owner.call('deleteStaff', await saveStaff({ staffId: 'unused', displayName: 'د. عمر' }));
  expect(await project.listDocuments('staff')).toHaveLength(2);
});

describe('names of bookable staff', () => {
  const listNames = async (project) =>
    (await project.listDocuments('staff')).map(({ displayName }) => displayName).sort();

  it('must differ in more than spelling', async () => {
    const { saveStaff } = await createClinic();
    const duplicate = { staffId: 'second', displayName: 'د.رامى' };
    await expectRefusal(saveStaff(duplicate), 'staff_name_taken');
    await saveStaff({ ...duplicate, bookable: false });
    await expectRefusal(saveStaff(duplicate), 'staff_name_taken');
  });

  it('are numbered when a member’s profile takes a colleague’s name', async () => {
    const { project, owner } = await createClinic();
    const after = { displayName: 'د. رامي' };
    await server.db.doc(`users/${owner.id}`).update(after);
    await copyDisplayName.run(server.dependencies, { id: owner.id, before: {}, after });
    expect(await listNames(project)).toEqual(['د. رامي', 'د. رامي 2']);
  });

  it('are numbered once by the migration', async () => {
    const { project } = await createClinic();
    await project.ref.collection('staff').add({ displayName: 'د. رامي', bookable: true });
    const onDocument = vi.fn();
    for (let runIndex = 0; runIndex < 2; runIndex++) {
      await numberDuplicateStaff.run({ ...server.dependencies, project } as never, onDocument);
    }
    expect(await listNames(project)).toEqual(['د. رامي', 'د. رامي 2', 'سلمى']);
    expect(onDocument.mock.calls.filter(([isChanged]) => isChanged)).toHaveLength(1);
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
    expect(await getOutcome(saveStaff({ staffId: undefined, displayName: 'د. عمر' }))).toBe('succeeded');
    await expectRefusal(saveStaff({ staffId: undefined }), 'staff_limit_reached');
  });
});
