import { getGrant, LIMITS } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { expectRefusal } from '../../support/expect-refusal';
import { insertDocuments } from '../../support/insert-documents';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject, createTestUser } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();

async function createClinic() {
  const project = await createTestProject(server, { type: 'clinic' });
  const { owner } = project;
  const whatsapp = await connectTestChannel(server, project, 'whatsapp');
  const instagram = await connectTestChannel(server, project, 'instagram');
  const member = await project.insertMember({ permissions: ['inbox'] });
  const updateMember = (grant) => owner.call('updateMember', { memberId: member.id, permissions: ['inbox'], ...grant });
  const insertConversations = (fields) =>
    Promise.all([whatsapp, instagram].map(({ id }) => project.insertConversation({ channelId: id, ...fields })));
  return { project, owner, member, whatsapp, instagram, updateMember, insertConversations };
}

it('keeps omitted channelIds, also while inbox is withdrawn, and widens only for null', async () => {
  const { project, owner, member, instagram, updateMember } = await createClinic();
  const channelIds = [instagram.id];
  await updateMember({ channelIds: [instagram.id, instagram.id] });
  await updateMember({ permissions: [] });
  await updateMember({});
  expect(await project.readDocument(`members/${member.id}`)).toMatchObject({ channelIds });
  expect(await project.readDocument(`staff/${member.id}`)).toMatchObject({ channelIds });

  const invitation = { email: 'new@example.com', permissions: ['inbox'] };
  await owner.call('inviteMember', { ...invitation, channelIds });
  const { memberId } = await owner.call('inviteMember', invitation);
  expect(await project.readDocument(`members/${memberId}`)).toMatchObject({ channelIds });

  const excessiveIds = Array.from({ length: LIMITS.channelsPerGrant + 1 }, (_, index) => `channel${index}`);
  await expectRefusal(updateMember({ channelIds: excessiveIds }), 'invalid_input');
  await expectRefusal(updateMember({ channelIds: [] }), 'invalid_input');
  await updateMember({ channelIds: null });
  expect(await project.readDocument(`members/${member.id}`)).toMatchObject({ channelIds: null });
});

it('releases only the conversations of a lost channel, and refuses to assign or close them', async () => {
  const { project, owner, member, instagram, updateMember, insertConversations } = await createClinic();
  const ids = await insertConversations({ status: 'assigned', assigneeId: member.id });
  const readStatuses = () =>
    Promise.all(ids.map(async (id) => (await project.readDocument(`conversations/${id}`)).status));
  const channelIds = [instagram.id];
  expect(await owner.call('getMemberImpact', { memberId: member.id, channelIds })).toMatchObject({
    conversationCount: 1,
  });
  await updateMember({ channelIds });
  await server.runTasks();
  expect(await readStatuses()).toEqual(['waiting', 'assigned']);

  await expectRefusal(
    owner.call('assignConversation', { conversationId: ids[0], assigneeId: member.id }),
    'assignee_not_eligible',
  );
  await member.call('closeConversations', {
    conversations: ids.map((conversationId) => ({ conversationId, lastSeenSequence: 0 })),
  });
  expect(await readStatuses()).toEqual(['waiting', 'closed']);
});

it('lets a manager grant and manage only the channels that they hold', async () => {
  const { project, member: manager, whatsapp, instagram, updateMember } = await createClinic();
  const permissions = ['inbox', 'team'];
  const inviteMember = (channelIds) =>
    manager.call('inviteMember', { email: 'new@example.com', permissions: ['inbox'], channelIds });
  await updateMember({ permissions });
  const { memberId } = await inviteMember([whatsapp.id]);
  await updateMember({ permissions, channelIds: [instagram.id] });
  expect(await project.readDocument(`members/${memberId}`)).toBeUndefined();

  for (const channelIds of [undefined, null, [whatsapp.id], [whatsapp.id, instagram.id]]) {
    await expectRefusal(inviteMember(channelIds), 'grant_not_allowed');
  }
  await inviteMember([instagram.id]);
  const colleague = await project.insertMember({ permissions: ['inbox'] });
  await expectRefusal(
    manager.call('updateMember', { memberId: colleague.id, permissions: [] }),
    'member_not_manageable',
  );
});

it('limits the assistant’s conversations to the member’s channels', async () => {
  const { owner, member, instagram, updateMember, insertConversations } = await createClinic();
  await updateMember({ channelIds: [instagram.id] });
  const now = server.clock.now();
  const [, id] = await insertConversations({
    status: 'waiting',
    waitingSince: now,
    unansweredSince: now,
    unreadCount: 1,
  });
  const disclosure = await owner.call('getAiDisclosure');
  await owner.call('grantAiConsent', disclosure);
  await member.call('setMemberAiConsent', disclosure);
  for (const text of ['who is waiting?', 'unread conversations', 'open conversations']) {
    expect((await member.call('assistantAsk', { text })).cards, text).toEqual([{ kind: 'conversation', id }]);
  }
});

it('lists the unanswered questions of the member’s channels, behind any number of newer ones', async () => {
  const { project, member, whatsapp, instagram, updateMember } = await createClinic();
  await updateMember({ permissions: ['inbox', 'settings'], channelIds: [instagram.id] });
  for (const [channel, text, recordCount] of [
    [instagram, 'هل عندكم عروض؟', 1],
    [whatsapp, 'ما نتيجة تحليلي؟', 150],
  ] as const) {
    const {
      id: conversationId,
      channelId,
      lastMessageId,
    } = await (await channel.startConversation(text)).readConversation();
    const record = { conversationId, channelId, messageIds: [lastMessageId], createdAt: new Date(recordCount) };
    await insertDocuments(project.ref.collection('unansweredQuestions'), Array(recordCount).fill(record));
  }
  expect((await member.call('listUnansweredQuestions')).questions).toMatchObject([{ question: 'هل عندكم عروض؟' }]);
});

it('replaces an invitation only at its revision, and accepts only the grant that the invitee saw', async () => {
  const { project, owner, instagram } = await createClinic();
  const invitee = await createTestUser(server);
  const invitation = { email: invitee.email, permissions: ['inbox'], expectedRevision: null };
  const readInvitation = async () => (await invitee.call('listInvitations')).invitations[0];
  const acceptInvitation = (summary) =>
    invitee.call('acceptInvitation', { projectId: project.id, expectedGrant: getGrant(summary) });
  await owner.call('inviteMember', invitation);
  const staleSummary = await readInvitation();

  const channelIds = [instagram.id];
  await expectRefusal(owner.call('inviteMember', { ...invitation, channelIds }), 'edit_conflict');
  await owner.call('inviteMember', { ...invitation, channelIds, expectedRevision: 0 });
  await expectRefusal(acceptInvitation(staleSummary), 'invitation_changed');

  const summary = await readInvitation();
  expect(summary.channels).toEqual([{ id: instagram.id, kind: 'instagram', name: expect.any(String) }]);
  await acceptInvitation(summary);
  expect(await project.readDocument(`members/${invitee.id}`)).toMatchObject({ channelIds });
  expect(await project.readDocument(`staff/${invitee.id}`)).toMatchObject({ channelIds });
});
