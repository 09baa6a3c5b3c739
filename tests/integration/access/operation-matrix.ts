import { createFakeSubscription } from '@tafaddal/dev/fakes/push-subscription';
import type { ErrorReason, OperationName } from '@tafaddal/domain';
import { requestLoginTicket } from '../../support/meta-login';
import {
  ALL_CUSTOMERS,
  ANALYTICS,
  ANY_CUSTOMER,
  ANY_INBOX,
  APPOINTMENTS,
  CLAIMS,
  EMPLOYEES,
  EVERYONE,
  INBOX,
  MEMBERS,
  NOBODY,
  ORDERS,
  OWNER,
  selectWithOrders,
  SETTINGS,
  TEAM,
  USERS,
  WHOLE_INBOX,
} from '../../support/principals';
import { PROJECT_INPUT, type TestProject } from '../../support/test-project';
import type { TestServer } from '../../support/test-server';
import { APPOINTMENT_FIELDS, ORDER_FIELDS, type AccessFixture } from './access-fixture';

export interface OperationRow {
  name: OperationName;
  variant?: string;
  /** The principals whose call succeeds. Every other principal must be refused. */
  allowed: string[];
  /** The expected refusals besides `unauthenticated` and `permission_denied`. */
  refusals?: ErrorReason[];
  /** Returns a valid input without `projectId`, after any further set-up that it needs. */
  createInput?: (fixture: AccessFixture) => object | Promise<object>;
}

const TEMPLATE_FIELDS = { messageId: 'new', text: '', template: { name: 'follow_up', language: 'ar' } };

const withAnalytics = (audience: string[]) => audience.filter((name) => ANALYTICS.includes(name));
const withFields = (fields: object) => () => fields;
const withId =
  (field: string, fields = {}) =>
  ({ ids }: AccessFixture) => ({ [field]: ids[field], ...fields });

export async function proposeAction(server: TestServer, project: TestProject, userId: string) {
  const callAsUser = (name, input) => server.call(name, { projectId: project.id, ...input }, { userId });
  await callAsUser('setMemberAiConsent', await callAsUser('getAiDisclosure', {}));
  await callAsUser('assistantAsk', { text: 'mark order 1001 as ready' });
  const actions = await project.listDocuments('assistantActions');
  return { actionId: actions.find((action) => action.userId === userId).id };
}

function createActionInput(changeAccess?: (owner: TestProject['owner'], memberId: string) => Promise<unknown>) {
  return async ({ server, project, userIds }: AccessFixture) => {
    const input = await proposeAction(server, project, userIds.onlyOrders);
    await changeAccess?.(project.owner, userIds.onlyOrders);
    return input;
  };
}

async function createAppointmentInput({ project, ids: { appointmentId, customerId, staffId } }: AccessFixture) {
  await project.ref.update({ type: 'clinic' });
  return { ...APPOINTMENT_FIELDS, start: '2030-01-17T10:00:00Z', appointmentId, customerId, staffId };
}

async function createReminderInput(fixture: AccessFixture) {
  return { ...(await createAppointmentInput(fixture)), enabled: true };
}

/** One row for each relation of a conversation to the scope `assigned`. */
function createConversationRows(name: OperationName, createFields = (_fixture: AccessFixture) => ({})): OperationRow[] {
  return [
    { variant: 'assigned to the owner', idName: 'conversationId', allowed: WHOLE_INBOX },
    { variant: 'assigned to scopedInbox', idName: 'ownConversationId', allowed: [...WHOLE_INBOX, 'scopedInbox'] },
    { variant: 'waiting', idName: 'waitingConversationId', allowed: INBOX },
  ].map(({ idName, ...row }) => ({
    ...row,
    name,
    createInput: (fixture) => ({ conversationId: fixture.ids[idName], ...createFields(fixture) }),
  }));
}

export const OPERATION_MATRIX: OperationRow[] = [
  { name: 'requestCode', allowed: EVERYONE, createInput: withFields({ email: 'new@example.com' }) },
  {
    name: 'verifyCode',
    allowed: EVERYONE,
    async createInput({ server }) {
      await server.call('requestCode', { email: 'new@example.com' });
      return { email: 'new@example.com', code: server.smtpServer.getLatestCode('new@example.com') };
    },
  },
  { name: 'getPushPublicKey', allowed: USERS },
  { name: 'savePushSubscription', allowed: USERS, createInput: withFields(createFakeSubscription('device')) },
  { name: 'deletePushSubscription', allowed: EVERYONE, createInput: withFields(createFakeSubscription('device')) },
  { name: 'sendTestNotification', allowed: USERS },
  { name: 'registerDevice', allowed: USERS },
  { name: 'signOutEverywhere', allowed: USERS },
  { name: 'deleteAccount', allowed: USERS },
  { name: 'cancelAccountDeletion', allowed: USERS },
  { name: 'createProject', allowed: USERS, createInput: withFields({ ...PROJECT_INPUT, projectId: 'new' }) },
  { name: 'createProject', variant: 'existing projectId', allowed: OWNER, createInput: withFields(PROJECT_INPUT) },
  { name: 'deleteProject', allowed: OWNER },
  { name: 'cancelProjectDeletion', allowed: OWNER },
  { name: 'updateProject', allowed: SETTINGS, createInput: withFields({ waitThresholdMin: 5 }) },

  { name: 'inviteMember', allowed: TEAM, createInput: withFields({ email: 'new@example.com', permissions: [] }) },
  {
    name: 'inviteMember',
    variant: 'granting team',
    allowed: OWNER,
    refusals: ['grant_not_allowed'],
    createInput: withFields({ email: 'new@example.com', permissions: ['team'] }),
  },
  { name: 'revokeInvitation', allowed: TEAM, createInput: ({ ids }) => ({ memberId: ids.invitationId }) },
  { name: 'listInvitations', allowed: USERS },
  // For a member it is a repeated call, which changes nothing.
  {
    name: 'acceptInvitation',
    allowed: ['invited', ...MEMBERS],
    refusals: ['invitation_not_found', 'invitation_expired'],
  },
  { name: 'declineInvitation', allowed: ['invited', 'expiredInvitation'], refusals: ['invitation_not_found'] },
  {
    name: 'updateMember',
    allowed: TEAM,
    createInput: ({ userIds }) => ({ memberId: userIds.noPermission, permissions: [], inboxScope: 'assigned' }),
  },
  {
    name: 'getMemberImpact',
    allowed: [...TEAM, 'noPermission'],
    refusals: ['member_not_manageable'],
    createInput: ({ userIds }) => ({ memberId: userIds.noPermission }),
  },
  { name: 'removeMember', allowed: OWNER, createInput: ({ userIds }) => ({ memberId: userIds.noPermission }) },
  { name: 'leaveProject', allowed: EMPLOYEES, refusals: ['owner_protected'] },
  { name: 'requestOwnershipCode', allowed: OWNER },
  {
    name: 'transferOwnership',
    allowed: OWNER,
    async createInput({ server, project: { owner }, userIds }) {
      await owner.call('requestOwnershipCode');
      return { memberId: userIds.all, code: server.smtpServer.getLatestCode(owner.email) };
    },
  },

  { name: 'getAiDisclosure', allowed: USERS },
  { name: 'grantAiConsent', allowed: OWNER, createInput: withId('disclosureId') },
  { name: 'withdrawAiConsent', allowed: SETTINGS },
  { name: 'getAiUsage', allowed: SETTINGS },
  { name: 'setMemberAiConsent', allowed: MEMBERS, createInput: withId('disclosureId') },
  { name: 'saveFaqEntry', allowed: SETTINGS, createInput: withId('faqEntryId', { question: 'أين؟', answer: 'هنا' }) },
  { name: 'deleteFaqEntry', allowed: SETTINGS, createInput: withId('faqEntryId') },
  { name: 'listUnansweredQuestions', allowed: SETTINGS },
  {
    name: 'dismissUnansweredQuestion',
    allowed: SETTINGS.filter((principal) => WHOLE_INBOX.includes(principal)),
    createInput: ({ ids: { conversationId, messageId } }) => ({ conversationId, messageId }),
  },
  { name: 'saveCatalogItem', allowed: SETTINGS, createInput: withId('catalogItemId', { name: 'هريسة', price: 6 }) },
  { name: 'setCatalogItemAvailability', allowed: SETTINGS, createInput: withId('catalogItemId', { available: false }) },
  { name: 'deleteCatalogItem', allowed: SETTINGS, createInput: withId('catalogItemId') },
  {
    name: 'saveSavedReply',
    allowed: SETTINGS,
    createInput: withId('savedReplyId', { shortcut: 'أهلا', text: 'أهلاً' }),
  },
  { name: 'deleteSavedReply', allowed: SETTINGS, createInput: withId('savedReplyId') },
  { name: 'getImportSample', allowed: SETTINGS, createInput: withFields({ kind: 'faq', locale: 'ar' }) },
  {
    name: 'previewImport',
    allowed: SETTINGS,
    createInput: withFields({ kind: 'catalog', fileName: 'prices.csv', contentBase64: btoa('Kunafa,5') }),
  },
  {
    name: 'commitImport',
    allowed: SETTINGS,
    createInput: withFields({ kind: 'catalog', rows: [{ name: 'برازق', price: 4 }] }),
  },
  { name: 'previewAssistantReply', allowed: SETTINGS, createInput: withFields({ text: 'متى تفتحون؟' }) },

  { name: 'connectChannel', allowed: SETTINGS, createInput: ({ server }) => server.graphApi.createAccount('whatsapp') },
  { name: 'listMetaLoginKinds', allowed: SETTINGS },
  { name: 'startMetaLogin', allowed: SETTINGS, createInput: withFields({ kind: 'whatsapp', platform: 'web' }) },
  {
    name: 'completeMetaLogin',
    variant: 'started by the owner',
    allowed: OWNER,
    refusals: ['meta_login_expired'],
    createInput: async ({ server, project }) => ({
      ticket: await requestLoginTicket(server, project.owner, [server.graphApi.createAccount('whatsapp')]),
    }),
  },
  { name: 'checkChannel', allowed: SETTINGS, createInput: withId('channelId') },
  { name: 'registerChannelNumber', allowed: SETTINGS, createInput: withId('channelId', { pin: '123456' }) },
  { name: 'getChannelSetup', allowed: SETTINGS, createInput: withId('channelId') },
  { name: 'disconnectChannel', allowed: SETTINGS, createInput: withId('channelId') },
  { name: 'setChannelHidden', allowed: SETTINGS, createInput: withId('channelId', { hidden: false }) },
  { name: 'setChannelAssistant', allowed: SETTINGS, createInput: withId('channelId', { enabled: false }) },
  { name: 'listMessageTemplates', allowed: INBOX, createInput: withId('channelId') },

  ...createConversationRows('sendMessage', withFields({ messageId: 'reply', text: 'أهلاً' })),
  ...createConversationRows('takeOverConversation'),
  ...createConversationRows('assignConversation', ({ userIds }) => ({ assigneeId: userIds.all })),
  {
    name: 'startConversation',
    allowed: WHOLE_INBOX,
    createInput: ({ ids: { customerId, channelId } }) => ({ ...TEMPLATE_FIELDS, customerId, channelId }),
  },
  {
    name: 'startConversation',
    variant: 'customer without a conversation',
    allowed: INBOX.filter((name) => ALL_CUSTOMERS.includes(name)),
    createInput: async ({ project, ids: { channelId } }) => ({
      ...TEMPLATE_FIELDS,
      ...(await project.owner.call('saveCustomer', { name: null, phone: '+962795550177' })),
      channelId,
    }),
  },
  ...createConversationRows('addNote', withFields({ noteId: 'note', text: 'عليها 50' })),
  {
    name: 'setCustomerBlocked',
    allowed: WHOLE_INBOX,
    refusals: ['customer_outside_scope'],
    createInput: withId('customerId', { blocked: true }),
  },
  {
    name: 'mergeCustomers',
    allowed: WHOLE_INBOX,
    refusals: ['customer_outside_scope'],
    createInput: ({ ids: { customerId, duplicateId } }) => ({ customerId, duplicateId }),
  },
  ...createConversationRows('closeConversation'),
  {
    name: 'closeConversations',
    allowed: ANY_INBOX,
    createInput: ({ ids: { conversationId } }) => ({ conversations: [{ conversationId, lastSeenSequence: 1 }] }),
  },
  ...createConversationRows('dismissDeliveryFailures', () => ({ messageIds: ['failed'] })),
  ...createConversationRows('markConversationRead'),
  ...createConversationRows('returnConversationToAssistant').filter(({ variant }) => variant !== 'waiting'),

  { name: 'getStorageUsage', allowed: OWNER },
  { name: 'deleteOldAttachments', allowed: OWNER, createInput: withFields({ olderThanDays: 30 }) },

  { name: 'eraseCustomer', allowed: OWNER, createInput: withId('customerId') },
  { name: 'findErasedConversations', allowed: ANY_INBOX, createInput: withId('conversationIds') },
  { name: 'searchCustomers', allowed: ANY_CUSTOMER, createInput: withFields({ query: 'Own' }) },
  {
    name: 'saveCustomer',
    allowed: [...ALL_CUSTOMERS, 'sameChannel'],
    createInput: withId('customerId', { name: 'نورة', phone: null }),
  },
  {
    name: 'saveCustomer',
    variant: 'new customer',
    allowed: ANY_CUSTOMER,
    createInput: withFields({ name: 'نورة', phone: null }),
  },
  { name: 'saveOrder', allowed: ORDERS, createInput: withId('customerId', ORDER_FIELDS) },
  {
    name: 'saveOrder',
    variant: 'linked to the owner’s conversation',
    allowed: ['owner', 'all', 'allButAppointments', 'allButAnalytics', 'allButSettings', 'allButTeam'],
    createInput: ({ ids: { customerId, conversationId } }) => ({ ...ORDER_FIELDS, customerId, conversationId }),
  },
  { name: 'setOrderStatus', allowed: ORDERS, createInput: withId('orderId', { status: 'ready' }) },
  {
    name: 'saveStaff',
    allowed: APPOINTMENTS,
    createInput: withId('staffId', { displayName: 'د. منى', bookable: true }),
  },
  {
    name: 'deleteStaff',
    allowed: APPOINTMENTS,
    createInput: ({ project }) => project.owner.call('saveStaff', { displayName: 'د. عمر', bookable: false }),
  },
  { name: 'saveAppointment', allowed: APPOINTMENTS, createInput: createAppointmentInput },
  {
    name: 'saveAppointment',
    variant: 'linked to the owner’s conversation',
    allowed: ['owner', 'all', 'allButOrders', 'allButAnalytics', 'allButSettings', 'allButTeam'],
    createInput: async (fixture) => ({
      ...(await createAppointmentInput(fixture)),
      conversationId: fixture.ids.conversationId,
    }),
  },
  {
    name: 'setAppointmentStatus',
    allowed: APPOINTMENTS,
    createInput: async (fixture) => ({ ...(await createAppointmentInput(fixture)), status: 'cancelled' }),
  },
  ...createConversationRows('dismissRecordDraft', () => ({ draftId: 'draft' })).map((row) => ({
    ...row,
    allowed: selectWithOrders(row.allowed),
  })),
  { name: 'previewRecordNotice', allowed: selectWithOrders(ANY_INBOX), createInput: withId('recordId') },
  {
    name: 'sendRecordNotice',
    allowed: selectWithOrders(WHOLE_INBOX),
    refusals: ['notice_unreachable'],
    createInput: withId('recordId'),
  },
  { name: 'syncNoticeTemplates', allowed: SETTINGS, createInput: withId('channelId') },
  { name: 'setRemindersEnabled', allowed: OWNER, createInput: createReminderInput },
  { name: 'setCustomerReminders', allowed: APPOINTMENTS, createInput: createReminderInput },
  { name: 'getAnalytics', allowed: ANALYTICS, createInput: withFields({ periodDays: 7 }) },
  { name: 'getPerformance', allowed: ANALYTICS, createInput: withFields({ periodDays: 7 }) },
  { name: 'getSales', allowed: withAnalytics(ORDERS), createInput: withFields({ periodDays: 7 }) },
  { name: 'getVisits', allowed: withAnalytics(APPOINTMENTS), createInput: withFields({ periodDays: 7 }) },
  ...Object.entries({ orders: ORDERS, appointments: APPOINTMENTS, customers: ALL_CUSTOMERS }).map(
    ([kind, audience]) => ({
      name: 'exportRecords' as const,
      variant: kind,
      allowed: withAnalytics(audience),
      createInput: withFields({ kind, from: '2030-01-01', to: '2030-01-31' }),
    }),
  ),

  {
    name: 'assistantAsk',
    allowed: MEMBERS,
    async createInput({ server, project, userIds, ids: { disclosureId } }) {
      const input = { projectId: project.id, disclosureId };
      for (const name of MEMBERS) {
        await server.call('setMemberAiConsent', input, { userId: userIds[name], ...CLAIMS[name] });
      }
      return { text: 'who is waiting?' };
    },
  },
  { name: 'cancelAction', allowed: ['onlyOrders'], refusals: ['not_found'], createInput: createActionInput() },
  { name: 'confirmAction', allowed: ['onlyOrders'], refusals: ['not_found'], createInput: createActionInput() },
  {
    name: 'confirmAction',
    variant: 'proposer lost the permission',
    allowed: NOBODY,
    refusals: ['not_found'],
    createInput: createActionInput((owner, memberId) => owner.call('updateMember', { memberId, permissions: [] })),
  },
  {
    name: 'confirmAction',
    variant: 'proposer was removed',
    allowed: NOBODY,
    refusals: ['not_found'],
    createInput: createActionInput((owner, memberId) => owner.call('removeMember', { memberId })),
  },
];
