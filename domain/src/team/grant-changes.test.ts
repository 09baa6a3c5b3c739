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
  expect(getGrantChanges(before, after)).toMatchObject(expected);
});

it.each([
  [{}, { channelIds: null }, false, false],
  [{}, { channelIds: ['a'] }, false, true],
  [{ channelIds: ['a'] }, { channelIds: null }, true, false],
  [{ channelIds: ['a'] }, { channelIds: ['a', 'b'] }, true, false],
  [{ channelIds: ['a'] }, { channelIds: ['b'] }, true, true],
  [{}, { permissions: [] }, false, true],
  [{ permissions: [] }, { channelIds: ['a'] }, true, false],
])('compares the channels of %j and %j', (before, after, addsChannels, removesChannels) => {
  const createGrant = (fields) => ({ permissions: ['inbox'], inboxScope: 'all', ...fields });
  expect(getGrantChanges(createGrant(before), createGrant(after))).toMatchObject({ addsChannels, removesChannels });
});
