import { describe, expect, it } from 'vitest';
import { getHoursOnDate, getOpeningStatus, getRangeDurationMin, isWithinBusinessHours } from './business-hours';
import { hoursExceptionsSchema, hoursSchema } from './hours-schema';

describe('hoursSchema', () => {
  it('converts digits and pads the hour', () => {
    expect(hoursSchema.parse([{ day: 0, open: ' ٩:٣٠', close: '17:00' }])).toEqual([
      { day: 0, open: '09:30', close: '17:00' },
    ]);
  });

  it.each([
    ['12:00-17:00 09:00-13:00', '09:00-17:00'],
    ['09:00-17:00 10:00-11:00 09:00-17:00', '09:00-17:00'],
    ['18:00-22:00 22:00-02:00', '18:00-02:00'],
    ['16:00-21:00 09:00-12:00', '09:00-12:00 16:00-21:00'],
    ['00:00-00:00 20:00-02:00', '00:00-20:00 20:00-02:00'],
  ])('stores the shifts %s as %s', (shifts, expected) => {
    const parseShifts = (text) =>
      text.split(' ').map((shift) => ({ day: 0, open: shift.slice(0, 5), close: shift.slice(6) }));
    expect(hoursSchema.parse(parseShifts(shifts))).toEqual(parseShifts(expected));
  });

  it.each([{ day: 7 }, { day: -1 }, { open: '' }, { open: '09:60' }, { close: '24:00' }])('rejects %j', (fields) => {
    expect(hoursSchema.safeParse([{ day: 0, open: '09:00', close: '17:00', ...fields }]).success).toBe(false);
  });
});

describe('getRangeDurationMin', () => {
  it.each([
    ['09:15', '17:00', 465],
    ['16:00', '01:00', 540],
    ['00:00', '00:00', 1440],
  ])('measures %s to %s as %i minutes', (open, close, expected) => {
    expect(getRangeDurationMin({ day: 0, open, close })).toBe(expected);
  });
});

describe.each([
  {
    name: 'a split shift',
    timezone: 'Asia/Riyadh',
    hours: [
      { day: 0, open: '09:00', close: '12:00' },
      { day: 0, open: '16:00', close: '22:00' },
    ],
    openInstants: ['2025-01-05T09:00+03:00', '2025-01-05T11:59+03:00', '2025-01-05T16:00+03:00'],
    closedInstants: ['2025-01-05T08:59+03:00', '2025-01-05T12:00+03:00', '2025-01-06T10:00+03:00'],
  },
  {
    name: 'a Saturday shift that ends after midnight',
    timezone: 'Asia/Riyadh',
    hours: [{ day: 6, open: '20:00', close: '02:00' }],
    openInstants: ['2025-01-04T23:59+03:00', '2025-01-05T01:59+03:00'],
    closedInstants: ['2025-01-04T01:00+03:00', '2025-01-05T02:00+03:00'],
  },
  {
    name: 'the start of summer time in Cairo',
    timezone: 'Africa/Cairo',
    hours: [{ day: 5, open: '09:00', close: '17:00' }],
    openInstants: ['2025-04-18T14:30Z', '2025-04-25T06:00Z'],
    closedInstants: ['2025-04-18T06:00Z', '2025-04-25T14:30Z'],
  },
  {
    name: 'the repeated hour in Cairo',
    timezone: 'Africa/Cairo',
    hours: [{ day: 4, open: '18:00', close: '00:00' }],
    openInstants: ['2025-10-30T23:30+03:00', '2025-10-30T23:30+02:00'],
    closedInstants: ['2025-10-31T00:00+02:00'],
  },
  {
    name: 'the Ramadan clock change in Casablanca',
    timezone: 'Africa/Casablanca',
    hours: [{ day: 1, open: '09:00', close: '17:00' }],
    openInstants: ['2025-02-17T08:00Z', '2025-02-24T16:30Z'],
    closedInstants: ['2025-02-17T16:30Z', '2025-02-24T08:00Z'],
  },
])('isWithinBusinessHours with $name', ({ timezone, hours, openInstants, closedInstants }) => {
  it.each(openInstants)('is open at %s', (instant) => {
    expect(isWithinBusinessHours(new Date(instant), { hours, timezone })).toBe(true);
  });

  it.each(closedInstants)('is closed at %s', (instant) => {
    expect(isWithinBusinessHours(new Date(instant), { hours, timezone })).toBe(false);
  });
});

describe('dated hours', () => {
  const createDailyHours = (open, close) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
  const ramadan = { name: 'رمضان', from: '2027-02-08', to: '2027-03-09', hours: createDailyHours('20:00', '02:00') };
  const eid = { name: 'العيد', from: '2027-03-09', to: '2027-03-20', hours: [] };
  const schedule = {
    timezone: 'Asia/Riyadh',
    hours: createDailyHours('09:00', '17:00'),
    hoursExceptions: [ramadan, eid],
  };
  const getInstant = (text) => new Date(`2027-${text}+03:00`);

  it.each([
    ['02-07T10:00', true, '02-07T17:00'],
    ['02-07T17:00', false, '02-08T20:00'],
    ['02-08T01:00', false, '02-08T20:00'],
    ['02-08T20:00', true, '02-09T02:00'],
    ['03-09T01:00', true, '03-09T02:00'],
    ['03-09T21:00', false, '03-21T09:00'],
  ])('at %s give isOpen=%s until %s', (time, isOpen, changeTime) => {
    expect(isWithinBusinessHours(getInstant(time), schedule)).toBe(isOpen);
    expect(getOpeningStatus(getInstant(time), schedule)).toEqual({
      isOpen,
      [isOpen ? 'closesAt' : 'opensAt']: getInstant(changeTime),
    });
  });

  it('apply the shorter of two overlapping exceptions in either order', () => {
    expect(getHoursOnDate('2027-03-09', schedule)).toEqual([]);
    expect(getHoursOnDate('2027-03-09', { ...schedule, hoursExceptions: [eid, ramadan] })).toEqual([]);
  });

  it('close a business that is otherwise always open', () => {
    const alwaysOpen = { ...schedule, hours: createDailyHours('00:00', '00:00') };
    expect(getOpeningStatus(getInstant('01-01T12:00'), alwaysOpen)).toEqual({
      isOpen: true,
      closesAt: getInstant('02-08T00:00'),
    });
    expect(getOpeningStatus(getInstant('04-01T12:00'), alwaysOpen)).toEqual({ isOpen: true, closesAt: null });
  });

  it.each([[[{ ...eid, to: '2027-03-08' }]], [[{ ...eid, from: '2027-02-30' }]], [[eid, { ...eid, name: 'جرد' }]]])(
    'reject %j',
    (exceptions) => expect(hoursExceptionsSchema.safeParse(exceptions).success).toBe(false),
  );
});
