import { expect, it } from 'vitest';
import { listAffectedAppointments } from './affected-appointments';

const DATES = { from: '2030-01-16', to: '2030-01-16' };
const createHours = (close: string) => [{ day: 3, open: '09:00', close }];

it.each([
  [0, {}, {}, {}],
  [1, {}, { timeOff: [DATES] }, {}],
  [1, {}, { hours: createHours('14:30') }, {}],
  [1, {}, { active: false }, {}],
  [1, {}, {}, { hoursExceptions: [{ ...DATES, name: 'عيد', hours: [] }] }],
  [0, { status: 'cancelled' }, { timeOff: [DATES] }, {}],
  [0, { start: new Date('2030-01-16T09:00Z') }, { timeOff: [DATES] }, {}],
  [0, { isOvertimeAccepted: true }, {}, { hours: createHours('14:30') }],
  [1, { isOvertimeAccepted: true }, {}, { hours: createHours('14:00') }],
])('lists %i for appointment=%j, staff=%j and schedule=%j', (expectedCount, appointment, member, schedule) => {
  const data = {
    appointments: [
      { staffId: 'dentist', status: 'booked', start: new Date('2030-01-16T14:00Z'), durationMin: 60, ...appointment },
    ],
    staff: [{ id: 'dentist', active: true, ...member }],
  };
  const projectSchedule = { timezone: 'UTC', hours: createHours('17:00'), ...schedule };
  expect(listAffectedAppointments(data as never, projectSchedule, new Date('2030-01-16T10:00Z'))).toHaveLength(
    expectedCount,
  );
});
