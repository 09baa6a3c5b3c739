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
};

const splitNames = (names: string) => names.split(/\s+/);

// The audiences are written out, and never derived from EMPLOYEE_GRANTS or from the predicates under test.
export const NOBODY = [];
export const OWNER = ['owner'];
export const WHOLE_INBOX = splitNames(`owner all onlyInbox
  allButOrders allButAppointments allButAnalytics allButSettings allButTeam`);
export const INBOX = [...WHOLE_INBOX, 'scopedInbox', 'scopedAll'];
export const ORDERS = splitNames(`owner all scopedAll onlyOrders
  allButInbox allButAppointments allButAnalytics allButSettings allButTeam`);
export const APPOINTMENTS = splitNames(`owner all scopedAll onlyAppointments
  allButInbox allButOrders allButAnalytics allButSettings allButTeam`);
export const ANALYTICS = splitNames(`owner all scopedAll onlyAnalytics
  allButInbox allButOrders allButAppointments allButSettings allButTeam`);
export const SETTINGS = splitNames(`owner all scopedAll onlySettings
  allButInbox allButOrders allButAppointments allButAnalytics allButTeam`);
export const TEAM = splitNames(`owner all scopedAll onlyTeam
  allButInbox allButOrders allButAppointments allButAnalytics allButSettings`);
export const ALL_CUSTOMERS = [...WHOLE_INBOX, 'scopedAll', 'onlyOrders', 'onlyAppointments', 'allButInbox'];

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
