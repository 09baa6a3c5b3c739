import { describe, expect, it } from 'vitest';
import { getRangeDurationMin, isWithinBusinessHours } from './business-hours';
import { hoursSchema } from './hours-schema';

describe('hoursSchema', () => {
  it('converts digits and pads the hour', () => {
    expect(hoursSchema.parse([{ day: 0, open: ' ٩:٣٠', close: '17:00' }])).toEqual([
      { day: 0, open: '09:30', close: '17:00' },
    ]);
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
