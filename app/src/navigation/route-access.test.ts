import { expect, it } from 'vitest';
import { getPermittedTabs } from './route-access';

it.each([
  ['owner', [], 'shop', ['Conversations', 'Waiting', 'Orders', 'Assistant', 'Analytics']],
  ['owner', [], 'clinic', ['Conversations', 'Waiting', 'Calendar', 'Assistant', 'Analytics']],
  ['employee', ['inbox'], 'shop', ['Conversations', 'Waiting', 'Assistant']],
  ['employee', ['orders'], 'shop', ['Orders', 'Assistant']],
  ['employee', ['orders'], 'clinic', ['Assistant']],
])('role=%s with permissions=%j in a %s has the tabs %j', (role, permissions, type, expected) => {
  expect(getPermittedTabs({ member: { role, permissions, status: 'active' }, project: { type } })).toEqual(expected);
});
