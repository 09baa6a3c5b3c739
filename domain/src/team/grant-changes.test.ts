import { expect, it } from 'vitest';
import { getGrantChanges } from './grant-changes';

it.each([
  [
    'a first grant',
    null,
    { permissions: ['inbox'], inboxScope: 'all' },
    { added: ['inbox'], removed: [], inboxScope: 'all' },
  ],
  [
    'an exchanged permission',
    { permissions: ['inbox', 'orders'], inboxScope: 'all' },
    { permissions: ['inbox', 'team'], inboxScope: 'all' },
    { added: ['team'], removed: ['orders'], inboxScope: null },
  ],
  [
    'a narrowed scope',
    { permissions: ['inbox'], inboxScope: 'all' },
    { permissions: ['inbox'], inboxScope: 'assigned' },
    { added: [], removed: [], inboxScope: 'assigned' },
  ],
  [
    'no scope for a grant without `inbox`',
    { permissions: ['inbox'], inboxScope: 'assigned' },
    { permissions: [], inboxScope: 'all' },
    { added: [], removed: ['inbox'], inboxScope: null },
  ],
])('reports %s', (_change, before, after, expected) => {
  expect(getGrantChanges(before, after)).toEqual(expected);
});
