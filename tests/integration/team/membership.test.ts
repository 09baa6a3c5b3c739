import { HOUR_MS, SECOND_MS } from '@tafaddal/domain';
import { copyDisplayName } from '@tafaddal/functions/src/features/team/copy-display-name';
import { describe, expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject, createTestUser } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

async function setUpAssignee() {
  const project = await createTestProject(server);
  const member = await project.insertMember({ permissions: ['inbox', 'settings'] });
  const conversationId = await project.insertConversation({ status: 'assigned', assigneeId: member.id });
  const readConversation = (id = conversationId) => project.readDocument(`conversations/${id}`);
  const setPermissions = (permissions) => project.owner.call('updateMember', { memberId: member.id, permissions });
  return { project, owner: project.owner, member, conversationId, readConversation, setPermissions };
}

describe('a member’s conversations', () => {
  it.each([
    ['is removed', ({ owner, member }) => owner.call('removeMember', { memberId: member.id })],
    ['leaves', ({ member }) => member.call('leaveProject')],
    ['loses `inbox`', ({ setPermissions }) => setPermissions(['settings'])],
  ])('close to them at once and return to waiting when the member %s', async (_cause, endAccess) => {
    const setup = await setUpAssignee();
    const { owner, member, conversationId, readConversation } = setup;
    await endAccess(setup);
    await expectRefusal(member.call('markConversationRead', { conversationId }), 'permission_denied');
    await server.runTasks();
    expect(await readConversation()).toMatchObject({
      status: 'waiting',
      assigneeId: null,
      handoverReason: 'assignee_unavailable',
      waitingSince: new Date('2030-01-16T09:00:00Z'),
    });
    await expectRefusal(
      owner.call('assignConversation', { conversationId, assigneeId: member.id }),
      'assignee_not_eligible',
    );
  });

  it('do not include closed conversations or another member’s', async () => {
    const { project, owner, member, readConversation } = await setUpAssignee();
    const closedId = await project.insertConversation({ status: 'closed', assigneeId: member.id });
    const otherId = await project.insertConversation({ status: 'assigned', assigneeId: owner.id });
    await member.call('leaveProject');
    await server.runTasks();
    expect(await readConversation(closedId)).toMatchObject({ status: 'closed' });
    expect(await readConversation(otherId)).toMatchObject({ status: 'assigned' });
  });

  it('stay assigned when `inbox` is granted again before the task runs', async () => {
    const { member, readConversation, setPermissions } = await setUpAssignee();
    await setPermissions([]);
    await setPermissions(['inbox']);
    await server.runTasks();
    expect(await readConversation()).toMatchObject({ status: 'assigned', assigneeId: member.id });
  });

  it('return to waiting through the retry job when the trigger is lost', async () => {
    const { member, readConversation } = await setUpAssignee();
    await member.call('leaveProject');
    server.clock.advance(HOUR_MS);
    await server.runJob('runDueTasks');
    expect(await readConversation()).toMatchObject({ status: 'waiting' });
  });
});

describe('getMemberImpact', () => {
  it('counts assigned conversations and future bookings, and names the channels whose secrets they supplied', async () => {
    const { project, owner, member } = await setUpAssignee();
    await project.insertConversation({ status: 'closed', assigneeId: member.id });
    await member.call('connectChannel', { ...server.graphApi.createAccount('whatsapp'), name: 'Sales line' });
    await member.call('connectChannel', { kind: 'webchat' });
    await owner.call('connectChannel', server.graphApi.createAccount('messenger'));
    for (const [staffId, status, start] of [
      [member.id, 'booked', '2030-01-17'],
      [member.id, 'booked', '2030-01-18'],
      [member.id, 'booked', '2030-01-15'],
      [member.id, 'cancelled', '2030-01-17'],
      [owner.id, 'booked', '2030-01-17'],
    ]) {
      await project.ref.collection('appointments').add({ staffId, status, start: new Date(start) });
    }
    const expected = { conversationCount: 1, appointmentCount: 2, channelNames: ['Sales line'], inviteeEmails: [] };
    expect(await owner.call('getMemberImpact', { memberId: member.id })).toEqual(expected);
    expect(await member.call('getMemberImpact', { memberId: member.id })).toEqual(expected);
  });

  it('lists the employees who joined on their invitation', async () => {
    const { project, owner, member, setPermissions } = await setUpAssignee();
    const invitee = await project.insertMember();
    await invitee.call('leaveProject');
    await setPermissions(['team']);
    for (const email of [invitee.email, 'pending@example.com']) {
      await member.call('inviteMember', { email, permissions: [] });
    }
    await invitee.call('acceptInvitation');
    expect(await owner.call('getMemberImpact', { memberId: member.id })).toMatchObject({
      inviteeEmails: [invitee.email],
    });
  });
});

describe('the staff entry', () => {
  async function renameUser(userId, displayName, eventName = displayName) {
    await server.db.doc(`users/${userId}`).update({ displayName });
    await copyDisplayName.run(server.dependencies, { id: userId, before: {}, after: { displayName: eventName } });
  }

  it('keeps a former member’s name, and reactivates the entry when they rejoin', async () => {
    const { project, owner, member } = await setUpAssignee();
    await owner.call('removeMember', { memberId: member.id });
    await renameUser(member.id, 'Laila');
    expect(await project.readDocument(`staff/${member.id}`)).toMatchObject({
      displayName: 'ليلى',
      active: false,
      assignable: false,
      bookable: false,
    });

    await owner.call('inviteMember', { email: member.email, permissions: ['orders'] });
    await member.call('acceptInvitation');
    expect(await project.readDocument(`staff/${member.id}`)).toMatchObject({
      displayName: 'Laila',
      active: true,
      assignable: false,
    });
  });

  it.each([
    ['copies a changed name, normalized', ' \u202Eأم  كرم ', undefined, 'أم كرم'],
    ['copies the current name when an older event arrives late', 'Newest', 'Older', 'Newest'],
    ['ignores a blank name', '  ', undefined, 'ليلى'],
  ])('%s', async (_behaviour, displayName, eventName, expected) => {
    const { project, member } = await setUpAssignee();
    await renameUser(member.id, displayName, eventName);
    expect(await project.readDocument(`staff/${member.id}`)).toMatchObject({ displayName: expected });
  });
});

describe('the audit log', () => {
  it('has one event for each change, and none for a save that changes nothing', async () => {
    const project = await createTestProject(server);
    const { owner } = project;
    const user = project.bindUser(await createTestUser(server));
    const inviteUser = () => owner.call('inviteMember', { email: user.email, permissions: ['team'] });
    let memberId;
    const steps = [
      async () => ({ memberId } = await inviteUser()),
      inviteUser,
      () => owner.call('updateMember', { memberId, permissions: [] }),
      () => owner.call('revokeInvitation', { memberId }),
      inviteUser,
      () => user.call('declineInvitation'),
      inviteUser,
      () => user.call('acceptInvitation'),
      () => owner.call('updateMember', { memberId: user.id, permissions: ['orders'] }),
      () => owner.call('updateMember', { memberId: user.id, permissions: ['orders'] }),
      () => owner.call('removeMember', { memberId: user.id }),
    ];
    for (const runStep of steps) {
      server.clock.advance(SECOND_MS);
      await runStep();
    }
    const events = (await project.listDocuments('auditEvents')).sort(
      (first, second) => first.createdAt - second.createdAt,
    );
    const rows = events.map((event) => [
      event.type,
      event.actorUserId,
      event.subjectUserId ?? event.subjectLabel,
      event.before?.permissions,
      event.after?.permissions,
    ]);
    expect(rows).toEqual([
      ['project_created', owner.id, null, undefined, undefined],
      ['member_invited', owner.id, user.email, undefined, ['team']],
      ['invitation_resent', owner.id, user.email, ['team'], ['team']],
      ['invitation_updated', owner.id, user.email, ['team'], []],
      ['invitation_revoked', owner.id, user.email, [], undefined],
      ['member_invited', owner.id, user.email, undefined, ['team']],
      ['invitation_declined', user.id, user.email, ['team'], undefined],
      ['member_invited', owner.id, user.email, undefined, ['team']],
      ['invitation_accepted', user.id, user.email, undefined, ['team']],
      ['member_updated', owner.id, user.id, ['team'], ['orders']],
      ['member_removed', owner.id, user.id, ['orders'], undefined],
    ]);
  });

  it('records a departure and the invitations that it voids', async () => {
    const project = await createTestProject(server);
    const manager = await project.insertMember({ permissions: ['team'] });
    await manager.call('inviteMember', { email: 'new@example.com', permissions: [] });
    await manager.call('leaveProject');
    const types = (await project.listDocuments('auditEvents')).map(({ type }) => type);
    expect(types.sort()).toEqual(['invitation_voided', 'member_invited', 'member_left', 'project_created']);
  });
});
