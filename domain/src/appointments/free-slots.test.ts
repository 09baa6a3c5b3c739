import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Booking } from './appointment';
import { createCalendarDay } from './calendar-day';
import { findFreeSlot, listFreeSlots } from './free-slots';
import { findScheduleRefusal, listSlotWarnings, overlapsSlot } from './slot-rules';

const getInstant = (time: string) => new Date(`2025-01-15T${time}Z`);

function createBooking(time: string, durationMin: number, overrides: Partial<Booking> = {}): Booking {
  return {
    customerId: 'hala',
    staffId: 'dentist',
    status: 'booked',
    start: getInstant(time),
    durationMin,
    ...overrides,
  };
}

/** Searches the cell from 10:00 to 10:30. */
function findSlot(appointments: Booking[], minDurationMin = 5) {
  const cell = { start: getInstant('10:00'), minute: 600, isRepeated: false, openPeriod: null };
  return findFreeSlot(cell, {
    staffId: 'dentist',
    workingRanges: [{ open: 540, close: 720 }],
    minDurationMin,
    appointments,
  });
}

it('ignores earlier appointments, cancelled and missed ones, and those of other staff', () => {
  const appointments = [
    createBooking('09:30', 30),
    createBooking('10:00', 30, { status: 'cancelled' }),
    createBooking('10:00', 30, { status: 'no_show' }),
    createBooking('10:00', 30, { staffId: 'hygienist' }),
  ];
  expect(findSlot(appointments)).toEqual({ staffId: 'dentist', start: getInstant('10:00'), durationMin: 30 });
});

it('returns the gap between two appointments', () => {
  const appointments = [createBooking('09:30', 45), createBooking('10:35', 30)];
  expect(findSlot(appointments)).toMatchObject({ start: getInstant('10:15'), durationMin: 20 });
});

it('returns null if the cell is occupied', () => {
  expect(findSlot([createBooking('09:45', 30), createBooking('10:15', 15)])).toBeNull();
});

it('returns null if the gap is shorter than minDurationMin', () => {
  expect(findSlot([createBooking('10:45', 30)], 60)).toBeNull();
});

describe('listFreeSlots', () => {
  const createHours = (open: string, close: string) => [{ day: 3, open, close }];
  const schedule = { timezone: 'UTC', hours: createHours('09:00', '12:00') };
  const defaults = { schedule, staff: { id: 'dentist' }, now: getInstant('00:00'), durationMin: 60, appointments: [] };
  const appointments = [createBooking('09:00', 90, { staffId: 'hygienist', familyMember: 'أحمد' })];

  it.each([
    ['end by closing time', {}, '09:00 09:30 10:00 10:30 11:00'],
    ['are upcoming', { now: getInstant('10:01') }, '10:30 11:00'],
    [
      'are within both weekly hours',
      { staff: { id: 'dentist', hours: createHours('10:15', '18:00') } },
      '10:15 10:30 11:00',
    ],
    ['are not in time off', { staff: { id: 'dentist', timeOff: [{ from: '2025-01-14', to: '2025-01-15' }] } }, ''],
    [
      'are free for the patient',
      { appointments, patient: { customerId: 'hala', familyMember: 'احمد' } },
      '10:30 11:00',
    ],
    [
      'overlap only a relative’s visit',
      { appointments, patient: { customerId: 'hala' } },
      '09:00 09:30 10:00 10:30 11:00',
    ],
  ])('lists the slots that %s', (_, overrides, expectedTimes) => {
    const slots = listFreeSlots(createCalendarDay('2025-01-15', schedule), { ...defaults, ...overrides });
    expect(slots.map(({ start }) => start.toISOString().slice(11, 16)).join(' ')).toBe(expectedTimes);
  });

  it.each(['2025-01-15', '2025-04-24', '2025-10-30'])('lists no slot that saving refuses in Cairo on %s', (date) => {
    const time = fc.tuple(fc.nat(23), fc.constantFrom('00', '20')).map((parts) => parts.join(':').padStart(5, '0'));
    const hours = fc.array(fc.record({ day: fc.integer({ min: 2, max: 5 }), open: time, close: time }));
    const property = fc.property(
      hours,
      fc.option(hours),
      fc.integer({ min: 5, max: 240 }),
      (projectHours, staffHours, durationMin) => {
        const criteria = {
          ...defaults,
          durationMin,
          schedule: { timezone: 'Africa/Cairo', hours: projectHours },
          staff: { id: 'dentist', hours: staffHours },
          appointments: [createBooking('00:00', 200, { start: new Date(`${date}T10:10Z`) })],
        };
        for (const slot of listFreeSlots(createCalendarDay(date, criteria.schedule), criteria)) {
          expect(findScheduleRefusal(slot, criteria.staff, criteria.schedule)).toBeNull();
          expect(listSlotWarnings(slot, criteria)).toEqual([]);
          expect(criteria.appointments.some((booking) => overlapsSlot(booking, slot))).toBe(false);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
