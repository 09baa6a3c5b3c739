import { DAY_MS } from '@tafaddal/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestProject, createTestUser } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

const COMMANDS = {
  inviteMember: ({ actor, target, grant }) => actor.call('inviteMember', { email: target.email, ...grant }),
  acceptInvitation: ({ actor }) => actor.call('acceptInvitation'),
  declineInvitation: ({ actor }) => actor.call('declineInvitation'),
  revokeInvitation: ({ actor, memberId }) => actor.call('revokeInvitation', { memberId }),
  updateMember: ({ actor, memberId, grant }) => actor.call('updateMember', { memberId, ...grant }),
  removeMember: ({ actor, memberId }) => actor.call('removeMember', { memberId }),
  leaveProject: ({ actor }) => actor.call('leaveProject'),
  async transferOwnership({ actor, memberId }) {
    await actor.call('requestOwnershipCode');
    await actor.call('transferOwnership', { memberId, code: server.smtpServer.getLatestCode(actor.email) });
  },
};

// The operations that grant access are repeated, so that they are drawn more often than those that end it.
const GRANTING_NAMES = ['inviteMember', 'acceptInvitation', 'updateMember'];

const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS), ...GRANTING_NAMES, ...GRANTING_NAMES),
  actorIndex: fc.nat(4),
  targetIndex: fc.nat(4),
  grant: fc.record({
    permissions: fc.subarray(['inbox', 'orders', 'analytics', 'team']),
    inboxScope: fc.constantFrom('all', 'assigned', undefined),
  }),
});

/** An independent model of what a member holds; it uses none of the predicates under test. */
function listRights(member) {
  if (!member) return [];
  const hasWholeInbox = member.permissions.includes('inbox') && member.inboxScope === 'all';
  return hasWholeInbox ? [...member.permissions, 'wholeInbox'] : member.permissions;
}

function expectWithinAuthority(grantor, member) {
  expect(grantor?.status).toBe('active');
  if (grantor.role === 'owner') return;
  expect(listRights(member)).not.toContain('team');
  expect(listRights(grantor)).toEqual(expect.arrayContaining(['team', ...listRights(member)]));
}

async function setUpTeam() {
  const project = await createTestProject(server);
  const users = [
    project.owner,
    await project.insertMember({ permissions: ['inbox', 'orders', 'team'], inboxScope: 'assigned' }),
    await project.insertMember({ permissions: ['inbox', 'analytics', 'team'] }),
    await project.insertMember({ permissions: ['orders'] }),
    project.bindUser(await createTestUser(server)),
  ];
  async function readState() {
    const [{ ownerId }, members] = await Promise.all([project.readDocument(), project.listDocuments('members')]);
    const findMember = (user) => members.find(({ invitedEmail }) => invitedEmail === user.email);
    const findInviter = (invitation) => members.find(({ id }) => id === invitation.invitedBy);
    return { ownerId, members, findMember, findInviter };
  }
  return { users, readState };
}

function expectLegitimateChange({ name, actor, user, before, after }) {
  const [previous, next] = [before.findMember(user), after.findMember(user)];
  if (JSON.stringify(previous) === JSON.stringify(next)) return;
  if (name === 'acceptInvitation') {
    expect(user).toBe(actor);
    expectWithinAuthority(before.findInviter(previous), next);
  } else if (next) {
    expectWithinAuthority(before.findMember(actor), previous);
    expectWithinAuthority(before.findMember(actor), next);
  } else if (previous.status === 'active') {
    expect(actor.id).toBeOneOf([user.id, before.ownerId]);
  }
}

it('keeps exactly one owner, and never gives a member what their grantor lacked', async () => {
  const succeededNames = new Set();

  async function checkSequence(commands) {
    const { users, readState } = await setUpTeam();
    let before = await readState();
    for (const { name, actorIndex, targetIndex, grant } of commands) {
      const [actor, target] = [users[actorIndex], users[targetIndex]];
      server.clock.advance(DAY_MS / 4);
      await COMMANDS[name]({ actor, target, grant, memberId: before.findMember(target)?.id ?? target.id }).then(
        () => succeededNames.add(name),
        (error) => expect(error).toHaveProperty('details.reason'),
      );

      const after = await readState();
      expect(after.members.filter(({ role }) => role === 'owner')).toMatchObject([
        { id: after.ownerId, status: 'active' },
      ]);
      for (const user of users) expectLegitimateChange({ name, actor, user, before, after });
      for (const invitation of after.members.filter(({ status }) => status === 'invited')) {
        expectWithinAuthority(after.findInviter(invitation), invitation);
      }
      before = after;
    }
  }

  const sequenceArbitrary = fc.array(commandArbitrary, { minLength: 40, maxLength: 40 });
  await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), { seed: 1, numRuns: 15, endOnFailure: true });
  expect(succeededNames).toEqual(new Set(Object.keys(COMMANDS)));
});
