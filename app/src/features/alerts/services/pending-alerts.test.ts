import { expect, it } from 'vitest';
import { selectPendingAlerts } from './pending-alerts';

const alert = { id: 'a1', conversationId: 'c1', createdAt: new Date('2026-03-01T10:10Z') };
const sameWait = { id: 'c1', waitingSince: new Date('2026-03-01T10:00Z') };
const laterWait = { id: 'c1', waitingSince: new Date('2026-03-01T11:00Z') };

it.each([
  ['its conversation is still waiting', 1, [], [sameWait], false],
  ['it has been shown', 0, ['a1'], [sameWait], false],
  ['its conversation has been answered', 0, [], [], false],
  ['it belongs to an earlier wait', 0, [], [laterWait], false],
  ['its conversation may be on a later page', 1, [], [], true],
])('an alert where %s gives %i pending', (_, expectedCount, shownIds, conversations, hasMore) => {
  expect(selectPendingAlerts([alert], shownIds, { conversations, hasMore })).toHaveLength(expectedCount);
});
