import {
  hasFullInboxScope,
  LIMITS,
  type Activity,
  type Conversation,
  type ConversationStatus,
  type Message,
  type Principal,
  type WithId,
} from '@tafaddal/domain';
import { defineChannelScopedQuery } from '@/infrastructure/firestore/channel-scoped-query';
import { getProjectCollection, getProjectDocument, type ProjectScope } from '@/infrastructure/firestore/collections';
import { and, collection, or, orderBy, query, where, type Filter } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

const CONVERSATION_PAGE_SIZE = 20;
const MESSAGE_PAGE_SIZE = 20;

export const INBOX_VIEWS = ['open', 'unread', 'closed', 'all'] as const;

export interface InboxFilter {
  view: (typeof INBOX_VIEWS)[number];
  channelId?: string;
  assigneeId?: string;
}

export const DEFAULT_INBOX_FILTER: InboxFilter = { view: 'open' };

/** `unread` omits `bot`, because the assistant is about to answer such a message or to hand it over. */
const VIEW_STATUSES: Record<Exclude<InboxFilter['view'], 'all'>, ConversationStatus[]> = {
  open: ['bot', 'waiting', 'assigned'],
  unread: ['waiting', 'assigned'],
  closed: ['closed'],
};

/** Has at most 3 disjunctions, of the 30 that Firestore allows in a query. */
function getStatusConditions(member: Principal, { view, assigneeId }: InboxFilter): Filter[] {
  const isScoped = !hasFullInboxScope(member);
  if (!isScoped && !assigneeId) return view === 'all' ? [] : [where('status', 'in', VIEW_STATUSES[view])];

  // The rules accept a list only when the query itself proves that every result is within the member's scope.
  const assigneeConditions = [where('assigneeId', '==', isScoped ? member.userId : assigneeId)];
  if (view !== 'all') assigneeConditions.push(where('status', '==', view === 'closed' ? 'closed' : 'assigned'));
  if (assigneeId || view === 'closed') return assigneeConditions;
  return [or(where('status', '==', 'waiting'), and(...assigneeConditions))];
}

/** Newest first. */
export function getInboxQuery(
  scope: ProjectScope,
  member: Principal,
  filter: InboxFilter,
): QueryDefinition<WithId<Conversation>> {
  const conditions = getStatusConditions(member, filter);
  if (filter.view === 'unread') conditions.push(where('unreadCount', '>', 0));
  return defineChannelScopedQuery(getProjectCollection(scope, 'conversations'), member, {
    parameters: ['inbox', hasFullInboxScope(member), filter],
    channelId: filter.channelId,
    limit: CONVERSATION_PAGE_SIZE,
    build: (conversations) => query(conversations, and(...conditions), orderBy('lastMessageAt', 'desc')),
  });
}

export function getWaitingQuery(scope: ProjectScope, member: Principal): QueryDefinition<WithId<Conversation>> {
  return defineChannelScopedQuery(getProjectCollection(scope, 'conversations'), member, {
    parameters: ['waiting'],
    limit: CONVERSATION_PAGE_SIZE,
    build: (conversations) => query(conversations, where('status', '==', 'waiting'), orderBy('waitingSince')),
  });
}

/** The conversations for which `isIdleInWaiting` holds, as many as can be closed at once. */
export function getIdleWaitingQuery(scope: ProjectScope, member: Principal): QueryDefinition<WithId<Conversation>> {
  return defineChannelScopedQuery(getProjectCollection(scope, 'conversations'), member, {
    parameters: ['idleWaiting'],
    limit: LIMITS.conversationsPerClose,
    build: (conversations) =>
      query(conversations, where('status', '==', 'waiting'), where('unansweredSince', '==', null)),
  });
}

/** Newest first. */
export function getMessagesQuery(scope: ProjectScope, conversationId: string): QueryDefinition<WithId<Message>> {
  const conversation = getProjectDocument(scope, 'conversations', conversationId);
  return defineQuery(collection<WithId<Message>>(conversation, 'messages'), {
    parameters: ['recent'],
    limit: MESSAGE_PAGE_SIZE,
    build: (messages) => query(messages, orderBy('sentAt', 'desc')),
  });
}

/** Newest first. */
export function getActivitiesQuery(scope: ProjectScope, conversationId: string): QueryDefinition<WithId<Activity>> {
  const conversation = getProjectDocument(scope, 'conversations', conversationId);
  return defineQuery(collection<WithId<Activity>>(conversation, 'activities'), {
    parameters: ['recent'],
    limit: MESSAGE_PAGE_SIZE,
    build: (activities) => query(activities, orderBy('createdAt', 'desc')),
  });
}
