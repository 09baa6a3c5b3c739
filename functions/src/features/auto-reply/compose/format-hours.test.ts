import { expect, it } from 'vitest';
import { formatHours } from './format-hours';

it('groups days with equal hours, and writes split, overnight and 24-hour shifts', () => {
  const hours = [
    ...[0, 1].flatMap((day) => [
      { day, open: '16:30', close: '21:00' },
      { day, open: '09:00', close: '12:00' },
    ]),
    { day: 4, open: '18:00', close: '00:30' },
    { day: 6, open: '00:00', close: '00:00' },
  ];
  expect(formatHours(hours).split('\n')).toEqual([
    'الأحد والاثنين: من 9:00 صباحاً إلى 12:00 مساءً ومن 4:30 مساءً إلى 9:00 مساءً',
    'الثلاثاء والأربعاء والجمعة: مغلق',
    'الخميس: من 6:00 مساءً إلى 12:30 صباحاً',
    'السبت: مفتوح 24 ساعة',
  ]);
});
