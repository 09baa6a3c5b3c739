import { readSample } from '@tafaddal/dev/fakes/graph/webhook-sender';
import { DAY_MS } from '@tafaddal/domain';
import { randomUUID } from 'node:crypto';
import { afterEach } from 'vitest';
import { createAttachmentsClient } from '../../support/attachments-client';
import { takeDatabaseSnapshot } from '../../support/database-snapshot';
import { EMPLOYEE_GRANTS } from '../../support/principals';
import { connectTestChannel } from '../../support/test-channel';
import { createTestProject, createTestUser, type TestProject } from '../../support/test-project';
import { startTestServer, type TestServer } from '../../support/test-server';

export const ORDER_FIELDS = { items: [{ name: 'كنافة', qty: 1, unitPrice: 5 }], notes: '', status: 'new' };
export const APPOINTMENT_FIELDS = { service: 'تنظيف', start: '2030-01-17T08:00:00Z', durationMin: 30 };

/** Creates one record of each kind, and returns their ids by input field name. */
async function createRecords(server: TestServer, project: TestProject, assigneeId: string) {
  const { owner } = project;
  const channel = await connectTestChannel(server, project);
  const waiting = await channel.startConversation('مرحبا', { name: 'Customer Waiting' });
  const own = await channel.startConversation('مرحبا', { name: 'Customer Own' });
  const { conversationId, readConversation } = await channel.startConversation('مرحبا', { name: 'Customer Other' });
  await owner.call('assignConversation', { conversationId: own.conversationId, assigneeId });
  await owner.call('takeOverConversation', { conversationId });
  const { customerId, lastMessageId } = await readConversation();
  const noteId = randomUUID();
  await owner.call('addNote', { conversationId, noteId, text: 'اتصلي بها' });
  const attachmentId = randomUUID();
  await (
    await createAttachmentsClient(server, project)
  ).upload(conversationId, attachmentId, readSample('photo').bytes);

  const { disclosureId } = await owner.call('getAiDisclosure');
  await owner.call('grantAiConsent', { disclosureId });
  await owner.call('setChannelAssistant', { channelId: channel.id, enabled: true });
  const { faqEntryId } = await owner.call('saveFaqEntry', { question: 'متى تفتحون؟', answer: 'من 9 إلى 5' });
  const { catalogItemId } = await owner.call('saveCatalogItem', { name: 'كنافة', price: 5 });
  const { savedReplyId } = await owner.call('saveSavedReply', { shortcut: 'شكر', text: 'شكراً' });
  const { orderId } = await owner.call('saveOrder', { ...ORDER_FIELDS, customerId });

  // One project holds the records of both types, so that all rows share one set of principals.
  await project.ref.update({ type: 'clinic' });
  const { staffId } = await owner.call('saveStaff', { displayName: 'د. رامي', bookable: true });
  const { appointmentId } = await owner.call('saveAppointment', { ...APPOINTMENT_FIELDS, customerId, staffId });
  await project.ref.update({ type: 'shop' });

  return {
    appointmentId,
    attachmentIds: [attachmentId],
    attachmentId,
    quotedMessageId: 'quoted',
    catalogItemId,
    savedReplyId,
    channelId: channel.id,
    channelIds: [channel.id],
    /** Assigned to the owner, and so outside the scope `assigned`, as its customer is. */
    conversationId,
    conversationIds: [conversationId],
    customerId,
    disclosureId,
    duplicateId: (await own.readConversation()).customerId,
    faqEntryId,
    messageId: lastMessageId,
    messageIds: [lastMessageId],
    noteId,
    orderId,
    recordId: orderId,
    noticeId: (await owner.call('previewRecordNotice', { recordId: orderId })).noticeId,
    draftId: randomUUID(),
    staffId,
    waitingConversationId: waiting.conversationId,
    ownConversationId: own.conversationId,
  };
}

async function createPrincipals(server: TestServer, project: TestProject, otherProject: TestProject) {
  const { owner } = project;
  async function inviteNewUser() {
    const user = await createTestUser(server);
    return { ...user, ...(await owner.call('inviteMember', { email: user.email, ...EMPLOYEE_GRANTS.all })) };
  }

  const invited = await inviteNewUser();
  const removed = await inviteNewUser();
  await removed.call('acceptInvitation', { projectId: project.id });
  await owner.call('removeMember', { memberId: removed.id });
  server.clock.advance(-8 * DAY_MS);
  const expiredInvitee = await inviteNewUser();
  server.clock.reset();

  const userIds = {
    signedOut: null,
    authAccountOnly: (await server.dependencies.auth.createUser({ uid: invited.memberId, email: invited.email })).uid,
    outsider: (await createTestUser(server)).id,
    otherOwner: otherProject.owner.id,
    invited: invited.id,
    expiredInvitation: expiredInvitee.id,
    removed: removed.id,
    owner: owner.id,
  };
  for (const [name, grant] of Object.entries(EMPLOYEE_GRANTS)) userIds[name] = (await project.insertMember(grant)).id;
  await server.call('signOutEverywhere', {}, { userId: userIds.all });
  return { ...userIds, revokedSession: userIds.all };
}

/** A project with every principal, and a second one. The database returns to this state after each test. */
export async function startAccessFixture() {
  const server = await startTestServer();
  const [project, otherProject] = [await createTestProject(server), await createTestProject(server)];
  const userIds = await createPrincipals(server, project, otherProject);
  const invitation = await project.owner.call('inviteMember', { email: 'pending@example.com', permissions: [] });
  const ids = { ...(await createRecords(server, project, userIds.scopedInbox)), invitationId: invitation.memberId };
  for (const memberId of [userIds.sameChannel, userIds.scopedSameChannel]) {
    await project.owner.call('updateMember', { memberId, permissions: ['inbox'], channelIds: ids.channelIds });
  }
  const { id: otherMemberId } = await otherProject.insertMember({ permissions: ['inbox'] });
  const otherIds = {
    ...(await createRecords(server, otherProject, otherMemberId)),
    memberId: otherMemberId,
    assigneeId: otherMemberId,
  };

  await server.deleteTasks();
  const snapshot = await takeDatabaseSnapshot(server);
  afterEach(() => snapshot.revertChanges());
  return { server, project, otherProject, userIds, ids, otherIds };
}

export type AccessFixture = Awaited<ReturnType<typeof startAccessFixture>>;
