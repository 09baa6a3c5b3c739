import {
  hasFullInboxScope,
  LIMITS,
  type Conversation,
  type Customer,
  type Principal,
  type WithId,
} from '@tafaddal/domain';
import { defineChannelScopedQuery } from '@/infrastructure/firestore/channel-scoped-query';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { and, or, orderBy, query, where, type Filter } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

const PAGE_SIZE = 20;

function getScopeConditions(member: Principal): Filter[] {
  return hasFullInboxScope(member)
    ? []
    : [or(where('status', '==', 'waiting'), where('assigneeId', '==', member.userId))];
}

export function getNewestCustomersQuery(scope: ProjectScope): QueryDefinition<WithId<Customer>> {
  return defineQuery(getProjectCollection(scope, 'customers'), {
    parameters: ['newest'],
    limit: PAGE_SIZE,
    build: (customers) => query(customers, orderBy('firstSeenAt', 'desc')),
  });
}

export function getLatestConversationsQuery(
  scope: ProjectScope,
  member: Principal,
): QueryDefinition<WithId<Conversation>> {
  return defineChannelScopedQuery(getProjectCollection(scope, 'conversations'), member, {
    parameters: ['latest', hasFullInboxScope(member)],
    limit: PAGE_SIZE,
    build: (conversations) =>
      query(conversations, and(...getScopeConditions(member)), orderBy('lastMessageAt', 'desc')),
  });
}

/** Unordered, so that it needs no composite index. */
export function getCustomerConversationsQuery(
  scope: ProjectScope,
  member: Principal,
  customerId: string,
): QueryDefinition<WithId<Conversation>> {
  return defineChannelScopedQuery(getProjectCollection(scope, 'conversations'), member, {
    parameters: ['byCustomer', hasFullInboxScope(member), customerId],
    limit: LIMITS.channelCount * (LIMITS.mergesPerCustomer + 1),
    build: (conversations) =>
      query(conversations, and(where('customerId', '==', customerId), ...getScopeConditions(member))),
  });
}
