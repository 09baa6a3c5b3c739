import { expect, it } from 'vitest';
import { listWeekDates } from './week-dates';

it('lists the dates of a week from Saturday, across a year boundary', () => {
  expect(listWeekDates('2025-01-01').join(' ')).toBe(
    '2024-12-28 2024-12-29 2024-12-30 2024-12-31 2025-01-01 2025-01-02 2025-01-03',
  );
});
