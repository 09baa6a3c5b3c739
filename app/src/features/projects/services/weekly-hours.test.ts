import { describe, expect, it } from 'vitest';
import { appendShift, copyToOpenDays, DEFAULT_HOURS, groupDays, openDay } from './weekly-hours';

const morning = { open: '08:00', close: '12:00' };
const evening = { open: '16:00', close: '22:30' };

describe('weekly hours', () => {
  it('groups consecutive days with the same shifts', () => {
    expect(groupDays(DEFAULT_HOURS)).toEqual([
      { firstDay: 6, lastDay: 4, shifts: [{ open: '09:00', close: '17:00' }] },
      { firstDay: 5, lastDay: 5, shifts: [] },
    ]);
  });

  it('copies split shifts to open days only', () => {
    const hours = [
      { day: 0, ...morning },
      { day: 0, ...evening },
      { day: 2, open: '09:00', close: '17:00' },
    ];
    expect(copyToOpenDays(hours, 0)).toEqual([
      { day: 0, ...morning },
      { day: 0, ...evening },
      { day: 2, ...morning },
      { day: 2, ...evening },
    ]);
  });

  it('opens a day with the shifts of the first open day', () => {
    expect(openDay([{ day: 1, ...evening }], 5)).toEqual([
      { day: 1, ...evening },
      { day: 5, ...evening },
    ]);
  });

  it('opens a day of a closed week with the default shift', () => {
    expect(openDay([], 3)).toEqual([{ day: 3, open: '09:00', close: '17:00' }]);
  });

  it('wraps an appended shift past midnight', () => {
    expect(appendShift([evening])).toEqual([evening, { open: '23:30', close: '02:30' }]);
  });
});
