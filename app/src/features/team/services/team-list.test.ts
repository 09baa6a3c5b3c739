import { expect, it } from 'vitest';
import { createTeamList } from './team-list';

const members = [
  { id: 'employee', role: 'employee', status: 'active', invitedEmail: 'ahmad@example.com' },
  { id: 'olderInvitation', role: 'employee', status: 'invited', invitedEmail: 'sara7@example.com' },
  { id: 'owner', role: 'owner', status: 'active', invitedEmail: 'laila@example.com' },
  { id: 'newerInvitation', role: 'employee', status: 'invited', invitedEmail: 'omar@example.com' },
];
const staffNames = new Map([
  ['employee', 'أحمد سلامة'],
  ['owner', 'ليلى'],
]);

it.each([
  ['', ['invitations', 'newerInvitation', 'olderInvitation', 'members', 'owner', 'employee']],
  [' سلامه  احمد ', ['members', 'employee']],
  ['SARA٧', ['invitations', 'olderInvitation']],
  ['nobody', []],
])('lists the matches of searchText=%j in sections', (searchText, expectedIds) => {
  expect(createTeamList(members, staffNames, searchText).map(({ id }) => id)).toEqual(expectedIds);
});
