import { describe, expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject, createTestUser } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const project = await createTestProject(server);
const { owner } = project;

const AGENT_GRANT = { permissions: ['inbox'], inboxScope: 'assigned' };
const MANAGER_GRANT = { permissions: ['inbox', 'orders', 'team'], inboxScope: 'assigned' };
const EXCESS_GRANTS = [
  { permissions: ['analytics'], inboxScope: 'assigned' },
  { permissions: ['team'], inboxScope: 'assigned' },
  { permissions: ['inbox'], inboxScope: 'all' },
];

async function inviteNewUser(inviter, grant) {
  const invitee = project.bindUser(await createTestUser(server));
  const { memberId } = await inviter.call('inviteMember', { email: invitee.email, ...grant });
  return { ...invitee, memberId };
}

describe('a team holder', async () => {
  const manager = await project.insertMember(MANAGER_GRANT);

  it('invites, edits and revokes within their own permissions', async () => {
    const { memberId } = await inviteNewUser(manager, AGENT_GRANT);
    await manager.call('updateMember', { memberId, permissions: ['inbox', 'orders'] });
    expect(await project.readDocument(`members/${memberId}`)).toMatchObject({
      permissions: ['inbox', 'orders'],
      inboxScope: 'assigned',
    });
    await manager.call('revokeInvitation', { memberId });
    expect(await project.readDocument(`members/${memberId}`)).toBeUndefined();
  });

  it.each(EXCESS_GRANTS)('cannot grant %j', async (grant) => {
    const agent = await project.insertMember(AGENT_GRANT);
    await expectRefusal(inviteNewUser(manager, grant), 'grant_not_allowed');
    await expectRefusal(manager.call('updateMember', { memberId: agent.id, ...grant }), 'grant_not_allowed');
  });

  it('cannot grant the scope `all` by omitting inboxScope', async () => {
    const member = await project.insertMember({ permissions: ['orders'], inboxScope: 'all' });
    await expectRefusal(inviteNewUser(manager, { permissions: ['inbox'] }), 'grant_not_allowed');
    await expectRefusal(
      manager.call('updateMember', { memberId: member.id, permissions: ['inbox'] }),
      'grant_not_allowed',
    );
  });

  it.each(EXCESS_GRANTS)('cannot change a member or an invitation with %j', async (grant) => {
    const member = await project.insertMember(grant);
    const { memberId, email } = await inviteNewUser(owner, grant);
    await expectRefusal(
      manager.call('updateMember', { memberId: member.id, permissions: [] }),
      'member_not_manageable',
    );
    await expectRefusal(manager.call('updateMember', { memberId, permissions: [] }), 'member_not_manageable');
    await expectRefusal(manager.call('inviteMember', { email, permissions: [] }), 'member_not_manageable');
    await expectRefusal(manager.call('revokeInvitation', { memberId }), 'member_not_manageable');
  });

  it('cannot edit themselves or the owner', async () => {
    await expectRefusal(
      manager.call('updateMember', { memberId: manager.id, ...AGENT_GRANT }),
      'member_not_manageable',
    );
    await expectRefusal(manager.call('updateMember', { memberId: owner.id, ...AGENT_GRANT }), 'owner_protected');
  });

  it('cannot remove a member by revoking their id', async () => {
    const agent = await project.insertMember(AGENT_GRANT);
    await expectRefusal(manager.call('revokeInvitation', { memberId: agent.id }), 'invitation_not_found');
  });
});

describe('a team holder’s invitation', () => {
  const setPermissions = (permissions) => (manager) =>
    owner.call('updateMember', { memberId: manager.id, permissions });

  it.each([
    ['loses `team`', setPermissions(['inbox', 'orders'])],
    ['loses an offered permission', setPermissions(['orders', 'team'])],
    ['is removed', (manager) => owner.call('removeMember', { memberId: manager.id })],
    ['leaves', (manager) => manager.call('leaveProject')],
  ])('is void once the inviter %s', async (_cause, reduceAccess) => {
    const manager = await project.insertMember(MANAGER_GRANT);
    const invitee = await inviteNewUser(manager, AGENT_GRANT);
    await reduceAccess(manager);
    expect(await project.readDocument(`members/${invitee.memberId}`)).toBeUndefined();
    await expectRefusal(invitee.call('acceptInvitation'), 'invitation_not_found');
  });

  it('is void once the inviter’s scope narrows, and stays void when it widens again', async () => {
    const permissions = ['inbox', 'team'];
    const manager = await project.insertMember({ permissions });
    const invitee = await inviteNewUser(manager, { permissions: ['inbox'], inboxScope: 'all' });
    await owner.call('updateMember', { memberId: manager.id, permissions, inboxScope: 'assigned' });
    await owner.call('updateMember', { memberId: manager.id, permissions, inboxScope: 'all' });
    await expectRefusal(invitee.call('acceptInvitation'), 'invitation_not_found');
  });

  it('is void when the inviter’s document was changed outside an operation', async () => {
    const manager = await project.insertMember(MANAGER_GRANT);
    const invitee = await inviteNewUser(manager, AGENT_GRANT);
    await project.ref.collection('members').doc(manager.id).update({ permissions: [] });
    expect(await invitee.call('listInvitations')).toEqual({ invitations: [] });
    await expectRefusal(invitee.call('acceptInvitation'), 'invitation_not_found');
  });

  it('stays valid when the inviter loses a permission that it does not offer', async () => {
    const manager = await project.insertMember(MANAGER_GRANT);
    const invitee = await inviteNewUser(manager, AGENT_GRANT);
    await setPermissions(['inbox', 'team'])(manager);
    await invitee.call('acceptInvitation');
    expect(await project.readDocument(`members/${invitee.id}`)).toMatchObject({ status: 'active' });
  });

  it('outlives its inviter once the owner has edited it', async () => {
    const manager = await project.insertMember(MANAGER_GRANT);
    const invitee = await inviteNewUser(manager, AGENT_GRANT);
    await owner.call('updateMember', { memberId: invitee.memberId, permissions: ['analytics'] });
    await manager.call('leaveProject');
    await invitee.call('acceptInvitation');
    expect(await project.readDocument(`members/${invitee.id}`)).toMatchObject({ permissions: ['analytics'] });
  });
});
