import {
  getRecentAlertsQuery,
  getRecentNotificationsQuery,
} from '@tafaddal/app/src/features/alerts/services/alerts.service';
import {
  getAppointmentsQuery,
  getAppointmentsSinceQuery,
  getCustomerAppointmentsQuery,
  getNextAppointmentsQuery,
} from '@tafaddal/app/src/features/appointments/services/appointments.service';
import { getCatalogItemsQuery } from '@tafaddal/app/src/features/catalog/services/catalog.service';
import {
  getDraftMessagesQuery,
  getRecordDraftReference,
} from '@tafaddal/app/src/features/conversations/services/record-draft.service';
import { getSavedRepliesQuery } from '@tafaddal/app/src/features/saved-replies/services/saved-replies.service';
import { getAiRequestsQuery } from '@tafaddal/app/src/features/consent/services/ai-requests.service';
import {
  getActivitiesQuery,
  getIdleWaitingQuery,
  getInboxQuery,
  getMessagesQuery,
  getWaitingQuery,
  INBOX_VIEWS,
} from '@tafaddal/app/src/features/conversations/services/conversations.service';
import {
  getCustomerConversationsQuery,
  getLatestConversationsQuery,
  getNewestCustomersQuery,
} from '@tafaddal/app/src/features/customers/services/customers.service';
import { getFaqEntriesQuery } from '@tafaddal/app/src/features/knowledge/services/faq.service';
import { getViewFilter, VIEW_STATUSES } from '@tafaddal/app/src/features/orders/services/order-views';
import {
  getCustomerOrdersQuery,
  getOpenOrdersQuery,
  getOrderSearchQuery,
  getOrdersQuery,
  getSharedLocationQuery,
} from '@tafaddal/app/src/features/orders/services/orders.service';
import { getAnyPreviewQuery } from '@tafaddal/app/src/features/setup/services/setup.service';
import { getAuditEventsQuery, getMembersQuery } from '@tafaddal/app/src/features/team/services/team.service';
import { convertQuery, convertReference } from '@tafaddal/app/src/infrastructure/firestore/sdk/convert-query';
import {
  getChannelsQuery,
  getMembershipsQuery,
  getProjectReference,
  getStaffQuery,
  getUserReference,
} from '@tafaddal/app/src/infrastructure/session/session.service';
import { listAuditCategories } from '@tafaddal/domain';
import { getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import { afterAll, expect, it } from 'vitest';
import { findMissingIndexes } from '../support/indexes/find-missing-indexes';
import { listConjunctions } from '../support/indexes/query-shape';
import {
  ALL_CUSTOMERS,
  ANY_INBOX,
  APPOINTMENTS,
  EMPLOYEE_GRANTS,
  INBOX,
  MEMBERS,
  ORDERS,
  selectWithOrders,
  SETTINGS,
  TEAM,
  WHOLE_INBOX,
} from '../support/principals';
import { findSourceMatches } from '../support/source-matches';
import { startRulesEnvironment } from './rules-environment';

// Firestore's limits on a query in disjunctive normal form. Its components are its filters, orders and parent path.
const MAX_DISJUNCTION_COUNT = 30;
const MAX_COMPONENT_COUNT = 100;

const environment = await startRulesEnvironment();
afterAll(() => environment.stop());

const withScope =
  (...parameters) =>
  ({ scope }) => [scope, ...parameters];
const withFilter =
  (filter) =>
  ({ scope, member }) => [scope, member, filter];
const withMember = ({ scope, member }) => [scope, member];
const withUser =
  (userId) =>
  ({ scope }) => [scope.firestore, userId];

/** The builder, a variant's name, its arguments, and who may run the query. */
const QUERY_MATRIX = [
  [getUserReference, '', withUser('onlyInbox'), ['onlyInbox']],
  [getMembershipsQuery, '', withUser('onlyInbox'), ['onlyInbox']],
  [getProjectReference, '', withScope(), MEMBERS],
  [getStaffQuery, '', withScope(), MEMBERS],
  [getChannelsQuery, '', withScope(), MEMBERS],
  [getMembersQuery, '', withScope(200), TEAM],
  [getAuditEventsQuery, '', withScope(), TEAM],
  [getAuditEventsQuery, 'by actor', withScope({ actorUserId: 'owner' }), TEAM],
  [getAuditEventsQuery, 'by actor and category', withScope({ actorUserId: 'owner', category: 'team' }), TEAM],
  ...listAuditCategories().map((category) => [getAuditEventsQuery, category, withScope({ category }), TEAM]),
  ...INBOX_VIEWS.flatMap((view) => [
    [getInboxQuery, view, withFilter({ view }), ANY_INBOX],
    [getInboxQuery, `${view} by channel`, withFilter({ view, channelId: 'channel' }), ANY_INBOX],
    [getInboxQuery, `${view} by employee`, withFilter({ view, assigneeId: 'onlyInbox' }), ANY_INBOX],
  ]),
  [getIdleWaitingQuery, '', withMember, ANY_INBOX],
  [getWaitingQuery, '', withMember, ANY_INBOX],
  [getMessagesQuery, 'bot', withScope('bot'), WHOLE_INBOX],
  [getMessagesQuery, 'assigned to scopedInbox', withScope('own'), [...WHOLE_INBOX, 'scopedInbox']],
  [getMessagesQuery, 'waiting', withScope('waiting'), INBOX],
  [getActivitiesQuery, '', withScope('own'), [...WHOLE_INBOX, 'scopedInbox']],
  [getNewestCustomersQuery, '', withScope(), ALL_CUSTOMERS],
  [getLatestConversationsQuery, '', withMember, ANY_INBOX],
  [getCustomerConversationsQuery, '', withFilter('customer'), ANY_INBOX],
  [getDraftMessagesQuery, '', withScope('waiting', 1), INBOX],
  [getRecordDraftReference, '', withScope('waiting', 'orders'), selectWithOrders(INBOX)],
  [getSharedLocationQuery, '', withScope('waiting'), INBOX],
  [getRecentAlertsQuery, '', withMember, ANY_INBOX],
  [getRecentNotificationsQuery, '', withUser('onlyInbox'), ['onlyInbox']],
  [getFaqEntriesQuery, '', withScope(), [...SETTINGS, ...ANY_INBOX]],
  [getCatalogItemsQuery, '', withScope(), [...SETTINGS, ...ANY_INBOX, ...ORDERS, ...APPOINTMENTS]],
  [getSavedRepliesQuery, '', withScope(), [...SETTINGS, ...ANY_INBOX]],
  [getAiRequestsQuery, '', withScope(), SETTINGS],
  [getAnyPreviewQuery, '', withScope(), SETTINGS],
  ...Object.entries(VIEW_STATUSES).map(([view, statuses]) => [
    getOrdersQuery,
    view,
    withScope({ ...getViewFilter(view, '2030-01-16', 'Asia/Amman'), statuses }),
    ORDERS,
  ]),
  [
    getOrderSearchQuery,
    '',
    withScope({
      number: 1001,
      nameToken: 'محمد',
      customerIds: Array.from({ length: 30 }, (_, index) => `customer-${index}`),
    }),
    ORDERS,
  ],
  [getOpenOrdersQuery, '', withScope('customer'), ORDERS],
  [getCustomerOrdersQuery, '', withScope('customer'), ORDERS],
  [getAppointmentsQuery, '', withScope({ start: new Date('2030-01-16'), end: new Date('2030-01-17') }), APPOINTMENTS],
  [getAppointmentsSinceQuery, '', withScope(new Date('2030-01-16')), APPOINTMENTS],
  [getNextAppointmentsQuery, '', withScope('customer', new Date('2030-01-16')), APPOINTMENTS],
  [getCustomerAppointmentsQuery, '', withScope('customer'), APPOINTMENTS],
].map(([build, variant, getArguments, allowed]) => ({ build, variant, getArguments, allowed }));

it('has a row in QUERY_MATRIX for every query that a service of the app builds', () => {
  const builderNames = findSourceMatches('app/src', '.service.ts', /^export function (get\w+(?:Query|Reference))\(/gm);
  expect(new Set(QUERY_MATRIX.map(({ build }) => build.name))).toEqual(new Set(builderNames));
});

/** A serialized snapshot is a Firestore bundle: JSON elements, each preceded by its length. */
function getStructuredQuery(snapshot) {
  return JSON.parse(/\{"namedQuery":.*?\}(?=\d|$)/.exec(snapshot.toJSON().bundle)[0]).namedQuery.bundledQuery
    .structuredQuery;
}

it.each(QUERY_MATRIX.map((row) => [`${row.build.name} ${row.variant}`.trim(), row]))(
  '%s is allowed to its audience only, has its indexes, and is within Firestore’s limits',
  async (name, { build, getArguments, allowed }) => {
    async function send({ firestore, userId }) {
      const member = {
        ...(EMPLOYEE_GRANTS[userId] ?? EMPLOYEE_GRANTS.all),
        userId,
        role: 'employee',
        status: 'active',
      };
      const source = build(...getArguments({ scope: { firestore, projectId: 'shop' }, member }));
      if (source.type === 'document') return getDocFromServer(convertReference(firestore, source));
      const structuredQuery = getStructuredQuery(await getDocsFromServer(convertQuery(firestore, source)));
      expect(findMissingIndexes(structuredQuery)).toEqual([]);
      const conjunctions = listConjunctions(structuredQuery.where);
      expect(conjunctions.length).toBeLessThanOrEqual(MAX_DISJUNCTION_COUNT);
      expect(conjunctions.flat().length + structuredQuery.orderBy.length + 1).toBeLessThanOrEqual(MAX_COMPONENT_COUNT);
    }
    expect(await environment.findMismatches({ name, allowed, send })).toEqual([]);
  },
);
