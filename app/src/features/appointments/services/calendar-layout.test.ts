import { createCalendarDay } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { listWeekDates } from './week-dates';
import { getGridOffset, layOutBlocks, listRows } from './calendar-layout';

const createAppointment = (start: string, durationMin: number) => ({ start: new Date(start), durationMin });

function createLayout({
  dates = ['2025-01-15'],
  timezone = 'Asia/Riyadh',
  open = '09:00',
  close = '12:00',
  appointments = [] as ReturnType<typeof createAppointment>[],
}) {
  const hours = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
  const days = dates.map((date) => createCalendarDay(date, { timezone, hours }));
  const rows = listRows(days, appointments);
  return {
    rowHours: rows.filter(({ minute }) => minute % 60 === 0).map(({ minute }) => minute / 60),
    blocks: days.flatMap((day) => layOutBlocks(appointments, day, rows).map((block) => ({ ...block, date: day.date }))),
    getOffsets: (instant: string) => days.map((day) => getGridOffset(new Date(instant), day, rows)),
  };
}

describe('rows', () => {
  it('cover the whole hours around the business hours', () => {
    expect(createLayout({ open: '09:30', close: '11:15' }).rowHours).toEqual([9, 10, 11]);
  });

  it('extend to appointments outside the business hours', () => {
    const appointments = [
      createAppointment('2025-01-15T07:45+03:00', 10),
      createAppointment('2025-01-15T11:30+03:00', 90),
    ];
    expect(createLayout({ appointments }).rowHours).toEqual([7, 8, 9, 10, 11, 12]);
  });

  it('collapse the gap between two shifts into one row', () => {
    const hours = [
      { day: 3, open: '09:00', close: '10:00' },
      { day: 3, open: '16:00', close: '17:00' },
    ];
    const day = createCalendarDay('2025-01-15', { timezone: 'Asia/Riyadh', hours });
    const rows = listRows([day], []);
    expect(rows.map(({ minute }) => minute / 60)).toEqual([9, 9.5, 10, 16, 16.5]);
    expect(layOutBlocks([createAppointment('2025-01-15T16:15+03:00', 30)], day, rows)).toMatchObject([
      { top: 105, bottom: 135 },
    ]);
  });

  it('are empty on a closed day without appointments', () => {
    expect(listRows([createCalendarDay('2025-01-15', { timezone: 'Asia/Riyadh', hours: [] })], [])).toEqual([]);
  });

  it('contain an instant only in its own day and within the visible hours', () => {
    const { getOffsets } = createLayout({ dates: ['2025-01-15', '2025-01-16'] });
    expect(getOffsets('2025-01-16T10:20+03:00')).toEqual([null, 80]);
    expect(getOffsets('2025-01-16T12:00+03:00')).toEqual([null, null]);
  });
});

describe('lanes', () => {
  const getLanes = (...slots: [string, number][]) =>
    createLayout({
      appointments: slots.map(([time, durationMin]) => createAppointment(`2025-01-15T${time}+03:00`, durationMin)),
    }).blocks.map(({ laneIndex, laneCount }) => `${laneIndex}/${laneCount}`);

  it('give back-to-back appointments the full width', () => {
    expect(getLanes(['09:00', 20], ['09:20', 20], ['09:40', 50])).toEqual(['0/1', '0/1', '0/1']);
  });

  it('are reused within an overlap group and reset after it', () => {
    expect(getLanes(['09:00', 30], ['09:15', 60], ['09:30', 30], ['10:15', 30])).toEqual(['0/2', '1/2', '0/2', '0/1']);
  });

  it('separate short appointments whose minimum heights overlap', () => {
    expect(getLanes(['09:00', 5], ['09:05', 5], ['09:10', 5])).toEqual(['0/3', '1/3', '2/3']);
  });
});

describe('midnight', () => {
  it('keeps hours after midnight in the column of the day on which they open', () => {
    const { rowHours, blocks } = createLayout({
      dates: listWeekDates('2025-01-15'),
      open: '22:00',
      close: '02:00',
      appointments: [createAppointment('2025-01-16T01:00+03:00', 30)],
    });
    expect(rowHours).toEqual([22, 23, 24, 25]);
    expect(blocks).toMatchObject([{ date: '2025-01-15', top: 180, bottom: 210 }]);
  });

  it('splits an appointment between two days of a clinic that is always open', () => {
    const { blocks } = createLayout({
      dates: listWeekDates('2025-01-15'),
      open: '00:00',
      close: '00:00',
      appointments: [createAppointment('2025-01-15T23:30+03:00', 90)],
    });
    expect(blocks).toMatchObject([
      { date: '2025-01-15', top: 1410, bottom: 1440 },
      { date: '2025-01-16', top: 0, bottom: 60 },
    ]);
  });
});

describe('clock changes', () => {
  it.each([
    ['Africa/Cairo', '2025-04-24', [22, 23, 25, 26, 27]],
    ['Africa/Cairo', '2025-10-30', [22, 23, 23, 24, 25, 26, 27]],
    ['Africa/Casablanca', '2025-02-22', [22, 23, 24, 25, 26, 26, 27]],
    ['Africa/Casablanca', '2025-04-05', [22, 23, 24, 25, 27]],
  ])('omit the skipped hour or list the repeated hour twice in %s on %s', (timezone, date, expectedHours) => {
    expect(createLayout({ timezone, dates: [date], open: '22:00', close: '04:00' }).rowHours).toEqual(expectedHours);
  });

  it.each([
    ['Africa/Cairo', '2025-04-24T10:00+02:00', '2025-04-25T10:00+03:00'],
    ['Africa/Casablanca', '2025-02-22T10:00+01:00', '2025-02-23T10:00+00:00'],
  ])('keep 10:00 in one row before and after the change in %s', (timezone, ...starts) => {
    const dates = starts.map((start) => start.slice(0, 10));
    const { blocks } = createLayout({
      timezone,
      dates,
      appointments: starts.map((start) => createAppointment(start, 30)),
    });
    expect(blocks.map(({ top }) => top)).toEqual([60, 60]);
  });

  it('give each occurrence of a repeated time its own row', () => {
    const { blocks } = createLayout({
      timezone: 'Africa/Cairo',
      dates: listWeekDates('2025-10-30'),
      open: '22:00',
      close: '01:00',
      appointments: ['2025-10-29T23:30+03:00', '2025-10-30T23:30+03:00', '2025-10-30T23:30+02:00'].map((start) =>
        createAppointment(start, 30),
      ),
    });
    expect(blocks).toMatchObject([
      { date: '2025-10-29', top: 90, bottom: 120 },
      { date: '2025-10-30', top: 90, bottom: 120 },
      { date: '2025-10-30', top: 150, bottom: 180 },
    ]);
  });
});
