import {
  ALL_CHANNELS,
  ALL_CONVERSATIONS,
  ALL_CUSTOMERS,
  ANALYTICS,
  ANY_INBOX,
  APPOINTMENTS,
  INBOX,
  MEMBERS,
  ORDERS,
  selectWithOrders,
  SETTINGS,
  TEAM,
  WHOLE_INBOX,
} from '../support/principals';

export interface PathRow {
  path: string;
  /** The stored fields that the rules depend on. */
  data?: object;
  get?: string[];
  /** Who may list the document's collection without a filter. */
  list?: string[];
  create?: string[];
  update?: string[];
  delete?: string[];
}

const SHOP = 'projects/shop';
const MESSAGE_ACTION = { kind: 'send_message', payload: { recordId: 'waiting' } };
const CATALOG_READERS = [...SETTINGS, ...ANY_INBOX, ...ORDERS, ...APPOINTMENTS];

/** Who may do what at each path. A method that a row omits is expected to be denied to every principal. */
export const PATH_MATRIX: PathRow[] = [
  { path: 'users/onlyInbox', get: ['onlyInbox'], update: ['onlyInbox'] },
  { path: 'users/all', get: ['all'], update: ['all'] },
  { path: 'users/all/notifications/notification', list: ['all'] },
  { path: SHOP, get: MEMBERS },
  { path: 'projects/other', get: ['otherOwner'] },
  { path: 'projects/other/orders/order', get: ['otherOwner'], list: ['otherOwner'] },

  { path: `${SHOP}/members/owner`, get: TEAM, list: TEAM },
  { path: `${SHOP}/members/onlyInbox`, get: [...TEAM, 'onlyInbox'], list: TEAM },
  { path: `${SHOP}/members/openInvitation`, get: TEAM, list: TEAM },
  { path: `${SHOP}/auditEvents/event`, get: TEAM, list: TEAM },
  { path: `${SHOP}/staff/removed`, get: MEMBERS, list: MEMBERS },
  { path: `${SHOP}/channels/channel`, get: MEMBERS, list: MEMBERS },
  {
    path: `${SHOP}/customers/customer`,
    data: { channelIds: ['channel'] },
    get: [...ALL_CUSTOMERS, 'sameChannel'],
    list: ALL_CUSTOMERS,
  },
  { path: `${SHOP}/customers/withoutChannel`, data: { channelIds: [] }, get: ALL_CUSTOMERS, list: ALL_CUSTOMERS },
  { path: `${SHOP}/faqEntries/entry`, get: [...SETTINGS, ...ANY_INBOX], list: [...SETTINGS, ...ANY_INBOX] },
  { path: `${SHOP}/savedReplies/reply`, get: [...SETTINGS, ...ANY_INBOX], list: [...SETTINGS, ...ANY_INBOX] },
  { path: `${SHOP}/catalogItems/item`, get: CATALOG_READERS, list: CATALOG_READERS },
  { path: `${SHOP}/orders/order`, get: ORDERS, list: ORDERS },
  { path: `${SHOP}/appointments/appointment`, get: APPOINTMENTS, list: APPOINTMENTS },
  { path: `${SHOP}/alerts/alert`, data: { channelId: 'channel' }, get: INBOX, list: ALL_CHANNELS },
  { path: `${SHOP}/alerts/withoutChannel`, get: ALL_CHANNELS, list: ALL_CHANNELS },
  { path: `${SHOP}/dailyStats/2030-01-15`, get: ANALYTICS, list: ANALYTICS },
  { path: `${SHOP}/aiRequests/request`, get: SETTINGS, list: SETTINGS },

  {
    path: `${SHOP}/conversations/bot`,
    data: { channelId: 'channel', status: 'bot', assigneeId: null },
    get: WHOLE_INBOX,
    list: ALL_CONVERSATIONS,
  },
  { path: `${SHOP}/conversations/bot/messages/message`, get: WHOLE_INBOX, list: WHOLE_INBOX },
  {
    path: `${SHOP}/conversations/waiting`,
    data: { channelId: 'channel', status: 'waiting', assigneeId: null },
    get: INBOX,
    list: ALL_CONVERSATIONS,
  },
  { path: `${SHOP}/conversations/bot/activities/note`, get: WHOLE_INBOX, list: WHOLE_INBOX },
  { path: `${SHOP}/conversations/waiting/activities/note`, get: INBOX, list: INBOX },
  { path: `${SHOP}/conversations/waiting/messages/message`, get: INBOX, list: INBOX },
  { path: `${SHOP}/conversations/bot/recordDrafts/orders`, get: selectWithOrders(WHOLE_INBOX) },
  { path: `${SHOP}/conversations/waiting/recordDrafts/orders`, get: selectWithOrders(INBOX) },
  {
    path: `${SHOP}/conversations/waiting/recordDrafts/appointments`,
    get: INBOX.filter((name) => APPOINTMENTS.includes(name)),
  },
  {
    path: `${SHOP}/conversations/own`,
    data: { channelId: 'channel', status: 'assigned', assigneeId: 'scopedInbox' },
    get: [...WHOLE_INBOX, 'scopedInbox'],
    list: ALL_CONVERSATIONS,
  },
  {
    path: `${SHOP}/conversations/own/messages/message`,
    get: [...WHOLE_INBOX, 'scopedInbox'],
    list: [...WHOLE_INBOX, 'scopedInbox'],
  },
  // Their assignees have lost access, and the task that returns them to waiting has not run yet.
  {
    path: `${SHOP}/conversations/ofRemoved`,
    data: { channelId: 'channel', status: 'assigned', assigneeId: 'removed' },
    get: WHOLE_INBOX,
    list: ALL_CONVERSATIONS,
  },
  {
    path: `${SHOP}/conversations/ofOtherChannel`,
    data: { channelId: 'channel', status: 'assigned', assigneeId: 'otherChannel' },
    get: WHOLE_INBOX,
    list: ALL_CONVERSATIONS,
  },
  {
    path: `${SHOP}/conversations/ofReduced`,
    data: { channelId: 'channel', status: 'assigned', assigneeId: 'allButInbox' },
    get: WHOLE_INBOX,
    list: ALL_CONVERSATIONS,
  },

  { path: `${SHOP}/assistantActions/1`, data: { userId: 'onlyOrders', kind: 'update_order' }, get: ['onlyOrders'] },
  { path: `${SHOP}/assistantActions/2`, data: { userId: 'onlyInbox', kind: 'send_message' }, get: ['onlyInbox'] },
  {
    path: `${SHOP}/assistantActions/3`,
    data: { userId: 'onlyAppointments', kind: 'create_appointment' },
    get: ['onlyAppointments'],
  },
  {
    path: `${SHOP}/assistantActions/4`,
    data: { userId: 'onlyAppointments', kind: 'move_appointment' },
    get: ['onlyAppointments'],
  },
  { path: `${SHOP}/assistantActions/5`, data: { userId: 'allButOrders', kind: 'update_order' } },
  { path: `${SHOP}/assistantActions/6`, data: { userId: 'sameChannel', ...MESSAGE_ACTION }, get: ['sameChannel'] },
  { path: `${SHOP}/assistantActions/7`, data: { userId: 'otherChannel', ...MESSAGE_ACTION } },
  {
    path: `${SHOP}/assistantActions/8`,
    data: { userId: 'onlyAppointments', kind: 'cancel_appointment' },
    get: ['onlyAppointments'],
  },

  // Server only.
  { path: 'channelRoutes/route' },
  { path: 'latestSignInCodes/code' },
  { path: 'pushSubscriptions/subscription', data: { userId: 'onlyInbox' } },
  { path: 'rateLimits/limit' },
  { path: 'signInCodes/code' },
  { path: `${SHOP}/aiUsageShards/shard` },
  { path: `${SHOP}/alertDeliveries/delivery` },
  { path: `${SHOP}/analyticsEvents/event` },
  { path: `${SHOP}/attachments/attachment` },
  { path: `${SHOP}/attachments/attachment/chunks/0` },
  { path: `${SHOP}/attachmentUsage/usage` },
  { path: `${SHOP}/counters/orders` },
  { path: `${SHOP}/erasedIdentities/identity` },
  { path: `${SHOP}/erasedMessages/message` },
  { path: `${SHOP}/faqTotals/totals` },
  { path: `${SHOP}/historyBatches/batch` },
  { path: `${SHOP}/identities/identity` },
  { path: `${SHOP}/linkPreviews/preview` },
  { path: `${SHOP}/metaLogins/login`, data: { userId: 'owner' } },
  { path: `${SHOP}/outboxes/waiting` },
  { path: `${SHOP}/tasks/task` },
  { path: `${SHOP}/abandonedTasks/task` },
  { path: `${SHOP}/unansweredQuestions/question` },
];
