import { expect, it } from 'vitest';
import { findFreeSlot, type Booking } from './free-slots';

const getInstant = (time: string) => new Date(`2025-01-15T${time}Z`);

function createBooking(time: string, durationMin: number, overrides: Partial<Booking> = {}): Booking {
  return { staffId: 'dentist', status: 'booked', start: getInstant(time), durationMin, ...overrides };
}

/** Searches the cell from 10:00 to 10:30. */
function findSlot(appointments: Booking[], minDurationMin = 5) {
  const openPeriod = { start: getInstant('10:00'), end: getInstant('10:30') };
  const cell = { start: openPeriod.start, minute: 600, isRepeated: false, openPeriod };
  return findFreeSlot(cell, { staffId: 'dentist', minDurationMin, appointments });
}

it('ignores earlier appointments, cancelled ones and those of other staff', () => {
  const appointments = [
    createBooking('09:30', 30),
    createBooking('10:00', 30, { status: 'cancelled' }),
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
