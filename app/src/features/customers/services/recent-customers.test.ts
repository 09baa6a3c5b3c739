import { expect, it } from 'vitest';
import { listRecentCustomers } from './recent-customers';

const customers = Object.entries({ walkIn: 8, oldWalkIn: 3, regular: 1 }).map(([id, time]) => ({
  id,
  firstSeenAt: new Date(time),
}));
const conversations = [
  ['regular', 9],
  ['visitor', 7],
  ['regular', 6],
].map(([customerId, time]) => ({ customerId, lastMessageAt: new Date(time) }));

it.each([
  [false, ['regular', 'walkIn', 'visitor', 'oldWalkIn']],
  [true, ['regular', 'walkIn', 'visitor']],
])('lists each customer once, most recent first, with conversations.hasMore=%s', (hasMore, expectedIds) => {
  const result = listRecentCustomers({ data: customers, hasMore: false }, { data: conversations, hasMore });
  expect(result.map(({ id }) => id)).toEqual(expectedIds);
});
