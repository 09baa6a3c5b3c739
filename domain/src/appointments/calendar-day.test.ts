import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isWithinBusinessHours } from '../projects/business-hours';
import { addLocalDays } from '../projects/local-date';
import { createCalendarDay, findNextOpenStart, getCalendarDate } from './calendar-day';

const WEDNESDAY_HOURS = { timezone: 'Asia/Riyadh', hours: [{ day: 3, open: '09:15', close: '17:00' }] };
const OVERNIGHT_HOURS = { timezone: 'Asia/Riyadh', hours: [{ day: 3, open: '20:00', close: '01:30' }] };

describe('createCalendarDay', () => {
  const timeOfDay = fc
    .tuple(fc.nat(23), fc.constantFrom('00', '15', '30', '50'))
    .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
  const weeklyHours = fc.array(fc.record({ day: fc.nat(6), open: timeOfDay, close: timeOfDay }), { maxLength: 14 });

  it.each([
    ['Asia/Riyadh', '2025-01-15'],
    ['Asia/Kathmandu', '2025-01-15'],
    ['Africa/Cairo', '2025-04-25'],
    ['Africa/Cairo', '2025-10-30'],
    ['Africa/Casablanca', '2025-02-23'],
    ['Africa/Casablanca', '2025-04-06'],
  ])('agrees with isWithinBusinessHours and getCalendarDate in %s around %s', (timezone, centerDate) => {
    const property = fc.property(weeklyHours, fc.integer({ min: -1, max: 1 }), (hours, dayOffset) => {
      const schedule = { timezone, hours };
      const date = addLocalDays(centerDate, dayOffset);
      for (const { start, openPeriod } of createCalendarDay(date, schedule).cells) {
        expect(getCalendarDate(start, schedule)).toBe(date);
        expect(openPeriod?.start.getTime() === start.getTime()).toBe(isWithinBusinessHours(start, schedule));
        if (openPeriod) expect(isWithinBusinessHours(new Date(+openPeriod.end - 1), schedule)).toBe(true);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('getCalendarDate', () => {
  it.each([
    ['2025-01-16T01:15+03:00', '2025-01-15'],
    ['2025-01-16T02:00+03:00', '2025-01-16'],
    ['2025-01-15T00:00+03:00', '2025-01-15'],
  ])('maps %s to %s when Wednesday closes at 01:30', (instant, expected) => {
    expect(getCalendarDate(new Date(instant), OVERNIGHT_HOURS)).toBe(expected);
  });
});

describe('findNextOpenStart', () => {
  it.each([
    ['2025-01-15T07:00+03:00', '2025-01-15T09:15+03:00'],
    ['2025-01-15T10:05+03:00', '2025-01-15T10:30+03:00'],
    ['2025-01-15T16:45+03:00', '2025-01-22T09:15+03:00'],
  ])('maps %s to %s', (instant, expected) => {
    expect(findNextOpenStart(new Date(instant), WEDNESDAY_HOURS)).toEqual(new Date(expected));
  });

  it('returns null without business hours', () => {
    expect(findNextOpenStart(new Date('2025-01-15'), { timezone: 'Asia/Riyadh', hours: [] })).toBeNull();
  });
});

it('finds the next open cell after a closure of several weeks', () => {
  const hoursExceptions = [{ name: 'إجازة', from: '2027-07-01', to: '2027-07-31', hours: [] }];
  const schedule = { timezone: 'UTC', hours: [{ day: 1, open: '09:00', close: '17:00' }], hoursExceptions };
  expect(findNextOpenStart(new Date('2027-07-05T08:00Z'), schedule)).toEqual(new Date('2027-08-02T09:00Z'));
});
