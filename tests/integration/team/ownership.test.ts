import { MINUTE_MS } from '@tafaddal/domain';
import { describe, expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject, PROJECT_INPUT } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

async function setUpTransfer() {
  const project = await createTestProject(server);
  const { owner } = project;
  const member = await project.insertMember({ permissions: ['orders'], inboxScope: 'assigned' });
  await owner.call('requestOwnershipCode');
  const code = server.smtpServer.getLatestCode(owner.email);
  const transferOwnership = (overrides = {}) =>
    owner.call('transferOwnership', { memberId: member.id, code, ...overrides });
  return { project, owner, member, code, transferOwnership };
}

it('refuses to edit or remove the owner, or to let them leave', async () => {
  const { owner } = await createTestProject(server);
  await expectRefusal(owner.call('updateMember', { memberId: owner.id, permissions: [] }), 'owner_protected');
  await expectRefusal(owner.call('removeMember', { memberId: owner.id }), 'owner_protected');
  await expectRefusal(owner.call('leaveProject'), 'owner_protected');
});

describe('transferOwnership', () => {
  it('makes the member the owner, and the former owner a manager', async () => {
    const { project, owner, member, transferOwnership } = await setUpTransfer();
    await transferOwnership();
    expect(await project.readDocument()).toMatchObject({ ownerId: member.id });
    expect(await project.readDocument(`members/${member.id}`)).toMatchObject({ role: 'owner', inboxScope: 'all' });
    expect(await project.readDocument(`staff/${member.id}`)).toMatchObject({ assignable: true });
    expect(await project.readDocument(`members/${owner.id}`)).toMatchObject({
      role: 'employee',
      permissions: ['inbox', 'orders', 'analytics', 'settings', 'team'],
    });
    expect(await project.listDocuments('auditEvents')).toContainEqual(
      expect.objectContaining({ type: 'ownership_transferred', actorUserId: owner.id, subjectUserId: member.id }),
    );
    await expectRefusal(owner.call('removeMember', { memberId: member.id }), 'permission_denied');
  });

  it('tells the new owner, with the advice on channel keys, and retries a refused mail', async () => {
    await server.deleteTasks();
    const { project, owner, member, transferOwnership } = await setUpTransfer();
    server.smtpServer.enqueueResponse({ responseCode: 451 });
    await transferOwnership();
    await expect(server.runTasks()).rejects.toMatchObject({ reason: 'mail_unavailable' });
    server.clock.advance(MINUTE_MS);
    await server.runJob('runDueTasks');
    expect(await project.readDocument(`members/${member.id}`)).toMatchObject({ ownershipReceivedAt: expect.any(Date) });
    const { to, text } = server.smtpServer.mails.at(-1);
    expect(to).toContain(member.email);
    expect(text).toContain(owner.email);
    expect(text).toContain('جدّدها في ميتا');
  });

  it('audits the cancellation of a scheduled deletion', async () => {
    const { project, owner, transferOwnership } = await setUpTransfer();
    await owner.call('deleteProject');
    await transferOwnership();
    expect((await project.listDocuments('auditEvents')).map(({ type }) => type)).toContain(
      'project_deletion_cancelled',
    );
  });

  it('voids the invitations that only an owner could issue', async () => {
    const { project, owner, transferOwnership } = await setUpTransfer();
    await owner.call('inviteMember', { email: 'manager@example.com', permissions: ['team'] });
    await owner.call('inviteMember', { email: 'agent@example.com', permissions: ['inbox'] });
    await transferOwnership();
    const invitations = (await project.listDocuments('members')).filter(({ status }) => status === 'invited');
    expect(invitations).toMatchObject([{ invitedEmail: 'agent@example.com' }]);
  });

  it('refuses a wrong code and one older than 10 minutes', async () => {
    const { project, owner, code, transferOwnership } = await setUpTransfer();
    await expectRefusal(transferOwnership({ code: code === '000000' ? '111111' : '000000' }), 'code_incorrect');
    server.clock.advance(10 * MINUTE_MS);
    await expectRefusal(transferOwnership(), 'code_expired');
    expect(await project.readDocument()).toMatchObject({ ownerId: owner.id });
  });

  it('accepts a code once', async () => {
    const { owner, member, transferOwnership } = await setUpTransfer();
    await transferOwnership();
    await member.call('requestOwnershipCode');
    await member.call('transferOwnership', { memberId: owner.id, code: server.smtpServer.getLatestCode(member.email) });
    await expectRefusal(transferOwnership(), 'code_expired');
  });

  it('accepts neither a sign-in code nor the code of another project, and its code does not sign in', async () => {
    const project = await createTestProject(server);
    const { owner } = project;
    const { id: memberId } = await project.insertMember();
    const getCode = () => server.smtpServer.getLatestCode(owner.email);
    await owner.call('requestCode', { email: owner.email });
    await expectRefusal(owner.call('transferOwnership', { memberId, code: getCode() }), 'code_expired');
    await owner.call('verifyCode', { email: owner.email, code: getCode() });

    await owner.call(
      'requestOwnershipCode',
      await owner.call('createProject', { ...PROJECT_INPUT, projectId: undefined }),
    );
    await expectRefusal(owner.call('transferOwnership', { memberId, code: getCode() }), 'code_expired');
    await expectRefusal(owner.call('verifyCode', { email: owner.email, code: getCode() }), 'code_expired');
  });

  it('refuses an ineligible member without consuming the code', async () => {
    const { project, owner, member, transferOwnership } = await setUpTransfer();
    const invitation = await owner.call('inviteMember', { email: 'new@example.com', permissions: [] });
    const departingMember = await project.insertMember();
    await server.db.doc(`users/${departingMember.id}`).update({ deletionScheduledAt: server.clock.now() });
    await expectRefusal(transferOwnership({ memberId: invitation.memberId }), 'not_found');
    await expectRefusal(transferOwnership({ memberId: owner.id }), 'owner_protected');
    await expectRefusal(transferOwnership({ memberId: departingMember.id }), 'account_deletion_pending');
    await transferOwnership();
    expect(await project.readDocument()).toMatchObject({ ownerId: member.id });
  });

  it('refuses a member who already owns 20 projects', async () => {
    const { member, transferOwnership } = await setUpTransfer();
    await Promise.all(Array.from({ length: 20 }, () => server.db.collection('projects').add({ ownerId: member.id })));
    await expectRefusal(transferOwnership(), 'project_limit_reached');
  });

  it('detaches the project from the deletion of the former owner’s account', async () => {
    const { project, transferOwnership } = await setUpTransfer();
    await project.ref.update({ deletionScheduledAt: server.clock.now() });
    await transferOwnership();
    expect(await project.readDocument()).toMatchObject({ deletionScheduledAt: null });
  });
});
