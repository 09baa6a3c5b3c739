import { DAY_MS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { buildThreadRows } from './thread-rows';

it('interleaves activities with messages, and starts each day at its first row', () => {
  const entries = [
    { message: { id: 'question', sentAt: new Date(1) } },
    { message: { id: 'reply', sentAt: new Date(DAY_MS) } },
  ];
  const activities = ['note', 'assigned'].map((type) => ({
    activity: { id: type, type, createdAt: new Date(DAY_MS) },
  }));
  expect(buildThreadRows(entries, activities, 'UTC').map(({ id, startsDay }) => [id, startsDay])).toEqual([
    ['question', true],
    ['activity-assigned', true],
    ['activity-note', false],
    ['reply', false],
  ]);
});
