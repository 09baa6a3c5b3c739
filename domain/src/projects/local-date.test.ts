import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addLocalDays, getLocalDate, getLocalInstant, getLocalTime } from './local-date';

describe('getLocalDate', () => {
  it.each([
    ['2024-12-31T20:59:59Z', 'Asia/Riyadh', '2024-12-31'],
    ['2024-12-31T21:00:00Z', 'Asia/Riyadh', '2025-01-01'],
    ['2025-10-30T21:30:00Z', 'Africa/Cairo', '2025-10-30'],
    ['2025-02-20T23:30:00Z', 'Africa/Casablanca', '2025-02-21'],
    ['2025-03-10T23:30:00Z', 'Africa/Casablanca', '2025-03-10'],
  ])('maps %s in %s to %s', (instant, timezone, expected) => {
    expect(getLocalDate(new Date(instant), timezone)).toBe(expected);
  });
});

describe('addLocalDays', () => {
  it.each([
    ['2024-02-28', 1, '2024-02-29'],
    ['2025-01-01', -1, '2024-12-31'],
    ['2025-04-01', 90, '2025-06-30'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addLocalDays(date, dayCount)).toBe(expected);
  });
});

describe('getLocalInstant', () => {
  it.each([
    ['an ordinary time', '2025-01-05', 'Asia/Riyadh', 570, '2025-01-05T06:30Z'],
    ['a time past midnight', '2025-01-31', 'Asia/Riyadh', 1500, '2025-01-31T22:00Z'],
    ['the skipped midnight in Cairo', '2025-04-25', 'Africa/Cairo', 0, '2025-04-25T01:00+03:00'],
    ['the midnight after the repeated hour in Cairo', '2025-10-31', 'Africa/Cairo', 0, '2025-10-30T22:00Z'],
    ['a skipped time in Casablanca', '2025-04-06', 'Africa/Casablanca', 150, '2025-04-06T03:30+01:00'],
    [
      'the morning after the clock moves back in Casablanca',
      '2025-02-23',
      'Africa/Casablanca',
      540,
      '2025-02-23T09:00Z',
    ],
  ])('resolves %s', (_description, date, timezone, minuteOfDay, expected) => {
    expect(getLocalInstant(date, timezone, minuteOfDay)).toEqual(new Date(expected));
  });

  it('returns the first instant of any day by default', () => {
    const timezones = fc.constantFrom('Africa/Cairo', 'Africa/Casablanca', 'Asia/Beirut');
    const property = fc.property(fc.nat(365), timezones, (dayCount, timezone) => {
      const date = addLocalDays('2025-01-01', dayCount);
      const start = getLocalInstant(date, timezone);
      expect(getLocalDate(start, timezone)).toBe(date);
      expect(getLocalDate(new Date(start.getTime() - 1), timezone)).toBe(addLocalDays(date, -1));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

it.each([
  ['2026-09-19', 600, '2026-09-19T09:00Z', '10:00'],
  ['2026-09-20', 30, '2026-09-19T23:30Z', '00:30'],
  ['2026-09-20', 120, '2026-09-20T02:00Z', '02:00'],
  ['2027-01-10', 1410, '2027-01-10T23:30Z', '23:30'],
])('knows Morocco’s offset on %s at minute %i, whatever the runtime’s zone data', (date, minuteOfDay, text, time) => {
  const instant = new Date(text);
  for (const timezone of ['Africa/Casablanca', 'Africa/El_Aaiun']) {
    expect(getLocalInstant(date, timezone, minuteOfDay)).toEqual(instant);
    expect([getLocalDate(instant, timezone), getLocalTime(instant, timezone)]).toEqual([date, time]);
  }
});
