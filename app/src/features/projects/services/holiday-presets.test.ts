import { expect, it } from 'vitest';
import { listHolidayPresets } from './holiday-presets';

it.each([
  [
    '2027-01-08',
    ['ramadan 2027-02-08 2027-03-08', 'eidAlFitr 2027-03-09 2027-03-11', 'eidAlAdha 2027-05-16 2027-05-19'],
  ],
  [
    '2024-04-09',
    ['ramadan 2024-03-11 2024-04-09', 'eidAlFitr 2024-04-10 2024-04-12', 'eidAlAdha 2024-06-16 2024-06-19'],
  ],
  [
    '2024-04-10',
    ['eidAlFitr 2024-04-10 2024-04-12', 'eidAlAdha 2024-06-16 2024-06-19', 'ramadan 2025-03-01 2025-03-29'],
  ],
])('lists the holidays that have not ended on %s', (today, expected) => {
  expect(listHolidayPresets(today, []).map(({ key, exception }) => `${key} ${exception.from} ${exception.to}`)).toEqual(
    expected,
  );
});
