import { DAY_MS } from '@tafaddal/domain';
import { createHashedId } from '@tafaddal/functions/src/infrastructure/hash';
import { describe, expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { createTestProject, createTestUser } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

async function setUpInvitation(grant = {}) {
  const project = await createTestProject(server);
  const invitee = project.bindUser(await createTestUser(server, { displayName: 'سارة' }));
  const input = { email: invitee.email, permissions: ['inbox'], ...grant };
  const { memberId } = await project.owner.call('inviteMember', input);
  return { project, owner: project.owner, invitee, memberId, input };
}

const listInvitations = async (user) => (await user.call('listInvitations')).invitations;

describe('inviteMember', () => {
  it.each([
    ['ar', 'دعوة للانضمام إلى فريق متجر الياسمين'],
    ['en', 'Join the team of متجر الياسمين'],
  ])('names the business and the inviter in the inviter’s locale=%s', async (locale, subject) => {
    const { owner } = await createTestProject(server);
    await server.db.doc(`users/${owner.id}`).update({ locale });
    const { emailSent } = await owner.call('inviteMember', { email: 'new@example.com', permissions: [] });
    expect(emailSent).toBe(true);
    expect(server.smtpServer.mails).toMatchObject([{ to: 'new@example.com', subject }]);
    expect(server.smtpServer.mails[0].text).toContain(`سلمى (${owner.email})`);
    expect(server.smtpServer.mails[0].text).toContain('https://app.example.com/invitations');
  });

  it('keeps markup in the business name as text', async () => {
    const { owner } = await createTestProject(server, { name: '<a href="x">Shop</a>' });
    await owner.call('inviteMember', { email: 'new@example.com', permissions: [] });
    expect(server.smtpServer.mails[0].html).toContain('&lt;a href=&quot;x&quot;&gt;Shop&lt;/a&gt;');
  });

  it('keeps the invitation when SMTP fails, ready to re-send', async () => {
    const project = await createTestProject(server);
    const invitee = await createTestUser(server);
    const input = { email: invitee.email, permissions: ['orders'] };
    server.smtpServer.enqueueResponse({ responseCode: 550 });
    const { memberId, emailSent } = await project.owner.call('inviteMember', input);
    expect(emailSent).toBe(false);
    expect(await listInvitations(invitee)).toHaveLength(1);
    expect(await project.owner.call('inviteMember', input)).toEqual({ memberId, emailSent: true });
  });

  it('treats an address in other letter case, with spaces and direction marks, as the same address', async () => {
    const { project, owner, invitee, memberId } = await setUpInvitation();
    const email = ` \u200F${invitee.email.toUpperCase()} `;
    expect(await owner.call('inviteMember', { email, permissions: [] })).toMatchObject({ memberId });
    expect(await project.listDocuments('members')).toHaveLength(2);
  });

  it('restarts the 7 days and keeps the scope when it re-sends', async () => {
    const { owner, invitee } = await setUpInvitation({ inboxScope: 'assigned' });
    server.clock.advance(10 * DAY_MS);
    await owner.call('inviteMember', { email: invitee.email, permissions: ['inbox'] });
    expect(await listInvitations(invitee)).toMatchObject([
      { expiresAt: '2030-02-02T09:00:00.000Z', inboxScope: 'assigned' },
    ]);
  });

  it('refuses the caller’s own address and a member’s', async () => {
    const project = await createTestProject(server);
    const { owner } = project;
    const member = await project.insertMember();
    await expectRefusal(
      owner.call('inviteMember', { email: owner.email.toUpperCase(), permissions: [] }),
      'cannot_invite_self',
    );
    await expectRefusal(owner.call('inviteMember', { email: member.email, permissions: ['team'] }), 'already_member');
    expect(server.smtpServer.mails).toEqual([]);
  });

  it.each([
    { email: 'sara@' },
    { email: 'a@example.com, b@example.com' },
    { email: 'a@example.com\r\nBcc: b@example.com' },
    { permissions: ['billing'] },
    { permissions: 'inbox' },
    { inboxScope: 'none' },
  ])('refuses %j', async (overrides) => {
    const { owner } = await createTestProject(server);
    await expectRefusal(
      owner.call('inviteMember', { email: 'new@example.com', permissions: [], ...overrides }),
      'invalid_input',
    );
  });

  it('ignores extra fields and repeated permissions', async () => {
    const { project, invitee } = await setUpInvitation({
      permissions: ['orders', 'inbox', 'orders'],
      role: 'owner',
      status: 'active',
    });
    await expectRefusal(invitee.call('searchCustomers', { query: 'a' }), 'permission_denied');
    await invitee.call('acceptInvitation', { role: 'owner', permissions: ['team'] });
    expect(await project.readDocument(`members/${invitee.id}`)).toMatchObject({
      role: 'employee',
      permissions: ['inbox', 'orders'],
    });
  });

  it('counts members and open invitations against limits.members, and evicts an expired one', async () => {
    const { project, owner, input } = await setUpInvitation();
    await project.ref.update({ 'limits.members': 2 });
    const secondInput = { email: 'second@example.com', permissions: [] };
    await expectRefusal(owner.call('inviteMember', secondInput), 'member_limit_reached');
    await owner.call('inviteMember', input);

    server.clock.advance(7 * DAY_MS);
    await owner.call('inviteMember', secondInput);
    const invitations = (await project.listDocuments('members')).filter(({ status }) => status === 'invited');
    expect(invitations).toMatchObject([{ invitedEmail: 'second@example.com' }]);
  });

  it('sends at most 100 e-mails a day per inviter', async () => {
    const { owner, input } = await setUpInvitation();
    await server.db.doc(`rateLimits/${createHashedId('invitationEmailsPerDay', owner.id)}`).update({ count: 99 });
    await owner.call('inviteMember', input);
    await expectRefusal(owner.call('inviteMember', input), 'invitation_limit_reached');
    server.clock.advance(DAY_MS);
    await owner.call('inviteMember', input);
    expect(server.smtpServer.mails).toHaveLength(3);
  });
});

describe('an invitation', () => {
  it('does not make a new clinic employee bookable', async () => {
    const project = await createTestProject(server, { type: 'clinic' });
    const invitee = project.bindUser(await createTestUser(server));
    await project.owner.call('inviteMember', { email: invitee.email, permissions: ['inbox', 'appointments'] });
    await invitee.call('acceptInvitation');
    expect(await project.readDocument(`staff/${invitee.id}`)).toMatchObject({ active: true, bookable: false });
  });

  it('shows the business and the offered permissions to its addressee only', async () => {
    const { project, invitee } = await setUpInvitation({ inboxScope: 'assigned' });
    expect(await listInvitations(invitee)).toEqual([
      {
        projectId: project.id,
        channelIds: null,
        channels: [],
        projectName: 'متجر الياسمين',
        projectType: 'shop',
        projectTimezone: 'Asia/Riyadh',
        inviterName: 'سلمى',
        permissions: ['inbox'],
        inboxScope: 'assigned',
        expiresAt: '2030-01-23T09:00:00.000Z',
      },
    ]);
    expect(await listInvitations(await createTestUser(server))).toEqual([]);
  });

  it('becomes one member and one staff entry, also when accepted twice', async () => {
    const { project, invitee, memberId } = await setUpInvitation();
    await invitee.call('acceptInvitation');
    await invitee.call('acceptInvitation');
    expect(await project.readDocument(`members/${memberId}`)).toBeUndefined();
    expect(await project.readDocument(`members/${invitee.id}`)).toMatchObject({
      status: 'active',
      userId: invitee.id,
      permissions: ['inbox'],
      inboxScope: 'all',
      expiresAt: null,
    });
    expect(await project.readDocument(`staff/${invitee.id}`)).toMatchObject({
      displayName: 'سارة',
      active: true,
      assignable: true,
    });
    expect(await listInvitations(invitee)).toEqual([]);
  });

  it('cannot be used again after a removal', async () => {
    const { owner, invitee } = await setUpInvitation();
    await invitee.call('acceptInvitation');
    await owner.call('removeMember', { memberId: invitee.id });
    await expectRefusal(invitee.call('acceptInvitation'), 'invitation_not_found');
  });

  it('grants the permissions of its last edit', async () => {
    const { project, owner, invitee, memberId } = await setUpInvitation();
    await owner.call('updateMember', { memberId, permissions: ['analytics'] });
    await invitee.call('acceptInvitation');
    expect(await project.readDocument(`members/${invitee.id}`)).toMatchObject({ permissions: ['analytics'] });
  });

  it('expires after exactly 7 days', async () => {
    const { invitee } = await setUpInvitation();
    server.clock.advance(7 * DAY_MS - 1);
    expect(await listInvitations(invitee)).toHaveLength(1);
    server.clock.advance(1);
    expect(await listInvitations(invitee)).toEqual([]);
    await expectRefusal(invitee.call('acceptInvitation'), 'invitation_expired');
  });

  it.each([
    ['it is declined', ({ invitee }) => invitee.call('declineInvitation')],
    ['it is revoked', ({ owner, memberId }) => owner.call('revokeInvitation', { memberId })],
    [
      'the project is scheduled for deletion',
      ({ project }) => project.ref.update({ deletionScheduledAt: server.clock.now() }),
    ],
  ])('is not offered once %s', async (_cause, endInvitation) => {
    const setup = await setUpInvitation();
    await endInvitation(setup);
    expect(await listInvitations(setup.invitee)).toEqual([]);
    await expectRefusal(setup.invitee.call('acceptInvitation'), 'invitation_not_found');
  });

  it('cannot be accepted by an account that is scheduled for deletion', async () => {
    const { invitee } = await setUpInvitation();
    await server.db.doc(`users/${invitee.id}`).update({ deletionScheduledAt: server.clock.now() });
    await expectRefusal(invitee.call('acceptInvitation'), 'account_deletion_pending');
  });

  it('gives one user different permissions in each project', async () => {
    const { invitee } = await setUpInvitation({ permissions: ['settings'] });
    const clinic = await createTestProject(server, { type: 'clinic' });
    await clinic.owner.call('inviteMember', { email: invitee.email, permissions: ['inbox'] });
    await invitee.call('acceptInvitation');
    await invitee.call('acceptInvitation', { projectId: clinic.id });
    await invitee.call('updateProject', { name: 'Renamed' });
    await expectRefusal(invitee.call('updateProject', { projectId: clinic.id, name: 'Renamed' }), 'permission_denied');
  });
});
