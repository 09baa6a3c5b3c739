import { LIMITS } from '@tafaddal/domain';

/** The most that a grant holds, which gives each query the most disjunctions. Records are in the first. */
const CHANNEL_IDS = ['channel', ...Array.from({ length: LIMITS.channelsPerGrant - 1 }, (_, index) => `unused${index}`)];

/** The columns of the access matrix. */
export const EMPLOYEE_GRANTS = {
  noPermission: { permissions: [], inboxScope: 'all' },
  onlyInbox: { permissions: ['inbox'], inboxScope: 'all' },
  onlyOrders: { permissions: ['orders'], inboxScope: 'all' },
  onlyAppointments: { permissions: ['appointments'], inboxScope: 'all' },
  onlyAnalytics: { permissions: ['analytics'], inboxScope: 'all' },
  onlySettings: { permissions: ['settings'], inboxScope: 'all' },
  onlyTeam: { permissions: ['team'], inboxScope: 'all' },
  allButInbox: { permissions: ['orders', 'appointments', 'analytics', 'settings', 'team'], inboxScope: 'all' },
  allButOrders: { permissions: ['inbox', 'appointments', 'analytics', 'settings', 'team'], inboxScope: 'all' },
  allButAppointments: { permissions: ['inbox', 'orders', 'analytics', 'settings', 'team'], inboxScope: 'all' },
  allButAnalytics: { permissions: ['inbox', 'orders', 'appointments', 'settings', 'team'], inboxScope: 'all' },
  allButSettings: { permissions: ['inbox', 'orders', 'appointments', 'analytics', 'team'], inboxScope: 'all' },
  allButTeam: { permissions: ['inbox', 'orders', 'appointments', 'analytics', 'settings'], inboxScope: 'all' },
  all: { permissions: ['inbox', 'orders', 'appointments', 'analytics', 'settings', 'team'], inboxScope: 'all' },
  scopedInbox: { permissions: ['inbox'], inboxScope: 'assigned' },
  scopedAll: {
    permissions: ['inbox', 'orders', 'appointments', 'analytics', 'settings', 'team'],
    inboxScope: 'assigned',
  },
  sameChannel: { permissions: ['inbox'], inboxScope: 'all', channelIds: CHANNEL_IDS },
  scopedSameChannel: { permissions: ['inbox'], inboxScope: 'assigned', channelIds: CHANNEL_IDS },
  otherChannel: { permissions: ['inbox'], inboxScope: 'all', channelIds: ['otherChannel'] },
};

const splitNames = (names: string) => names.split(/\s+/);

// The audiences are written out, and never derived from EMPLOYEE_GRANTS or from the predicates under test.
export const NOBODY = [];
export const OWNER = ['owner'];
export const ALL_CONVERSATIONS = splitNames(`owner all onlyInbox
  allButOrders allButAppointments allButAnalytics allButSettings allButTeam`);
export const ALL_CHANNELS = [...ALL_CONVERSATIONS, 'scopedInbox', 'scopedAll'];
/** Who reads every conversation of the records' channel, and who reads its waiting ones. */
export const WHOLE_INBOX = [...ALL_CONVERSATIONS, 'sameChannel'];
export const INBOX = [...ALL_CHANNELS, 'sameChannel', 'scopedSameChannel'];
export const ANY_INBOX = [...INBOX, 'otherChannel'];
export const ORDERS = splitNames(`owner all scopedAll onlyOrders
  allButInbox allButAppointments allButAnalytics allButSettings allButTeam`);
export const APPOINTMENTS = splitNames(`owner all scopedAll onlyAppointments
  allButInbox allButOrders allButAnalytics allButSettings allButTeam`);
export const selectWithOrders = (audience: string[]) => audience.filter((name) => ORDERS.includes(name));
export const ANALYTICS = splitNames(`owner all scopedAll onlyAnalytics
  allButInbox allButOrders allButAppointments allButSettings allButTeam`);
export const SETTINGS = splitNames(`owner all scopedAll onlySettings
  allButInbox allButOrders allButAppointments allButAnalytics allButTeam`);
export const TEAM = splitNames(`owner all scopedAll onlyTeam
  allButInbox allButOrders allButAppointments allButAnalytics allButSettings`);
export const ALL_CUSTOMERS = [...ALL_CONVERSATIONS, 'scopedAll', 'onlyOrders', 'onlyAppointments', 'allButInbox'];
export const ANY_CUSTOMER = [...ANY_INBOX, 'onlyOrders', 'onlyAppointments', 'allButInbox'];

export const EMPLOYEES = Object.keys(EMPLOYEE_GRANTS);
export const MEMBERS = ['owner', ...EMPLOYEES];
export const USERS = [...MEMBERS, 'outsider', 'otherOwner', 'invited', 'expiredInvitation', 'removed'];

/**
 * `authAccountOnly` has no `users` document. Its token carries the address of `invited`, and its uid is the id of
 * that invitation. `revokedSession` is a session of the user `all` from before their `signOutEverywhere`.
 */
export const SIGNED_IN = [...USERS, 'authAccountOnly', 'revokedSession'];
export const EVERYONE = [...SIGNED_IN, 'signedOut'];

/** The custom claims of a principal's ID token. */
export const CLAIMS = { all: { sessionVersion: 1 } };
