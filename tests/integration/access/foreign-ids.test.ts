import { OPERATIONS } from '@tafaddal/domain/schemas';
import { expect, it } from 'vitest';
import { takeDatabaseSnapshot } from '../../support/database-snapshot';
import { getOutcome } from '../../support/expect-refusal';
import { startAccessFixture } from './access-fixture';
import { OPERATION_MATRIX, proposeAction } from './operation-matrix';

const fixture = await startAccessFixture();
const { server, project, otherProject, otherIds } = fixture;

/**
 * The outcome when an owner passes the id of another project's record. `succeeded` marks an id that the app chooses
 * for a new record, or whose record may already be deleted; it then names a document of the caller's own project.
 */
const FOREIGN_ID_OUTCOMES = {
  addNote: { conversationId: 'not_found', noteId: 'succeeded' },
  assignConversation: { conversationId: 'not_found', assigneeId: 'assignee_not_eligible' },
  assistantAsk: { shownActionIds: 'succeeded' },
  cancelAction: { actionId: 'not_found' },
  checkChannel: { channelId: 'not_found' },
  closeConversation: { conversationId: 'not_found' },
  confirmAction: { actionId: 'not_found' },
  connectChannel: { channelId: 'succeeded' },
  deleteCatalogItem: { catalogItemId: 'succeeded' },
  deleteSavedReply: { savedReplyId: 'succeeded' },
  deleteFaqEntry: { faqEntryId: 'succeeded' },
  deleteStaff: { staffId: 'succeeded' },
  disconnectChannel: { channelId: 'not_found' },
  dismissDeliveryFailures: { conversationId: 'not_found', messageIds: 'succeeded' },
  dismissRecordDraft: { conversationId: 'not_found', draftId: 'succeeded' },
  dismissUnansweredQuestion: { conversationId: 'not_found', messageId: 'succeeded' },
  eraseCustomer: { customerId: 'succeeded' },
  findErasedConversations: { conversationIds: 'succeeded' },
  getChannelSetup: { channelId: 'not_found' },
  getMemberImpact: { memberId: 'not_found', channelIds: 'succeeded' },
  inviteMember: { channelIds: 'not_found' },
  listMessageTemplates: { channelId: 'not_found' },
  markConversationRead: { conversationId: 'not_found' },
  mergeCustomers: { customerId: 'not_found', duplicateId: 'not_found' },
  previewRecordNotice: { recordId: 'not_found' },
  registerChannelNumber: { channelId: 'not_found' },
  removeMember: { memberId: 'not_found' },
  returnConversationToAssistant: { conversationId: 'not_found' },
  revokeInvitation: { memberId: 'invitation_not_found' },
  saveAppointment: {
    appointmentId: 'succeeded',
    draftId: 'draft_closed',
    customerId: 'not_found',
    conversationId: 'not_found',
    staffId: 'not_found',
  },
  saveCustomer: { customerId: 'succeeded' },
  saveCatalogItem: { catalogItemId: 'succeeded' },
  saveSavedReply: { savedReplyId: 'succeeded', attachmentId: 'not_found' },
  saveFaqEntry: { faqEntryId: 'succeeded' },
  saveOrder: { draftId: 'draft_closed', orderId: 'succeeded', customerId: 'not_found', conversationId: 'not_found' },
  saveStaff: { staffId: 'succeeded' },
  sendMessage: {
    conversationId: 'not_found',
    messageId: 'succeeded',
    attachmentIds: 'not_found',
    quotedMessageId: 'succeeded',
  },
  sendRecordNotice: { recordId: 'not_found', noticeId: 'notice_outdated' },
  setAppointmentStatus: { appointmentId: 'not_found' },
  setCatalogItemAvailability: { catalogItemId: 'not_found' },
  setChannelAssistant: { channelId: 'not_found' },
  setChannelHidden: { channelId: 'not_found' },
  setCustomerBlocked: { customerId: 'not_found' },
  setOrderStatus: { orderId: 'not_found' },
  startConversation: { customerId: 'not_found', channelId: 'not_found', messageId: 'succeeded' },
  setCustomerReminders: { customerId: 'not_found' },
  syncNoticeTemplates: { channelId: 'not_found' },
  takeOverConversation: { conversationId: 'not_found' },
  transferOwnership: { memberId: 'not_found' },
  updateMember: { memberId: 'not_found', channelIds: 'not_found' },
};

/** These name no record inside a project. */
const OTHER_ID_FIELDS = ['projectId', 'disclosureId', 'externalId', 'businessAccountId'];

const CASES = Object.entries(FOREIGN_ID_OUTCOMES).flatMap(([name, outcomes]) =>
  Object.entries(outcomes).map(([field, outcome]) => [name, field, outcome]),
);

async function getForeignId(field) {
  if (field !== 'actionId' && field !== 'shownActionIds') return otherIds[field];
  const { actionId } = await proposeAction(server, otherProject, otherProject.owner.id);
  return field === 'actionId' ? actionId : [actionId];
}

it('has an outcome for every id that an operation accepts', () => {
  const idParameters = Object.entries(OPERATIONS).flatMap(([name, { input }]) =>
    Object.keys(input.shape)
      .filter((field) => /Ids?$/.test(field) && !OTHER_ID_FIELDS.includes(field))
      .map((field) => `${name}.${field}`),
  );
  expect(new Set(CASES.map(([name, field]) => `${name}.${field}`))).toEqual(new Set(idParameters));
});

it.each(CASES)(
  '%s with another project’s %s gives %s and leaves that project unchanged',
  async (name, field, expected) => {
    const input = {
      ...(await OPERATION_MATRIX.find((row) => row.name === name).createInput(fixture)),
      [field]: await getForeignId(field),
    };
    expect(input[field]).toBeDefined();
    const snapshot = await takeDatabaseSnapshot(server);
    expect(await getOutcome(project.owner.call(name, input))).toBe(expected);
    expect((await snapshot.revertChanges()).filter((path) => path.startsWith(otherProject.ref.path))).toEqual([]);
  },
);

it('accepts no id that contains a slash', () => {
  const acceptsSlash = ([name, field]) =>
    OPERATIONS[name].input.shape[field]?.safeParse(field.endsWith('s') ? ['a/b'] : 'a/b').success;
  const projectIdParameters = Object.keys(OPERATIONS).map((name) => [name, 'projectId']);
  expect([...CASES, ...projectIdParameters].filter(acceptsSlash)).toEqual([]);
});
