import {
  canReadAllConversations,
  LIMITS,
  type Conversation,
  type Message,
  type Principal,
  type WithId,
} from '@tafaddal/domain';
import { and, collection, or, orderBy, query, where, type QueryFilterConstraint } from 'firebase/firestore';
import {
  createConverter,
  getProjectCollection,
  getProjectDocument,
  type ProjectScope,
} from '@/infrastructure/firestore/collections';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

const CONVERSATION_PAGE_SIZE = 20;
const MESSAGE_PAGE_SIZE = 20;

export type InboxFilter = { field: 'channelId' | 'assigneeId'; id: string } | null;

export function getInboxQuery(
  scope: ProjectScope,
  member: Principal,
  filter: InboxFilter,
): QueryDefinition<WithId<Conversation>> {
  const isScoped = !canReadAllConversations(member);
  const isOwnFilter = filter?.field === 'assigneeId' && filter.id === member.userId;
  const conditions: QueryFilterConstraint[] = [];
  if (filter) conditions.push(where(filter.field, '==', filter.id));
  // The rules accept a list only when the query itself proves that every result is within the member's scope.
  if (isScoped && !isOwnFilter) {
    conditions.push(or(where('assigneeId', '==', member.userId), where('status', '==', 'waiting')));
  }
  return defineQuery(getProjectCollection(scope, 'conversations'), {
    parameters: ['inbox', isScoped, filter],
    limit: CONVERSATION_PAGE_SIZE,
    build: (conversations) => query(conversations, and(...conditions), orderBy('lastMessageAt', 'desc')),
  });
}

/** The conversations that a person should read, newest first. The status filter keeps closed ones out of the scan. */
export function getUnreadQuery(scope: ProjectScope, member: Principal): QueryDefinition<WithId<Conversation>> {
  const isScoped = !canReadAllConversations(member);
  const assigneeConditions = isScoped ? [where('assigneeId', '==', member.userId)] : [];
  const needsPerson = or(
    where('status', '==', 'waiting'),
    and(where('status', '==', 'assigned'), ...assigneeConditions),
  );
  return defineQuery(getProjectCollection(scope, 'conversations'), {
    parameters: ['unread', isScoped],
    limit: CONVERSATION_PAGE_SIZE,
    build: (conversations) =>
      query(conversations, and(needsPerson, where('unreadCount', '>', 0)), orderBy('lastMessageAt', 'desc')),
  });
}

export function getWaitingQuery(scope: ProjectScope): QueryDefinition<WithId<Conversation>> {
  return defineQuery(getProjectCollection(scope, 'conversations'), {
    parameters: ['waiting'],
    limit: CONVERSATION_PAGE_SIZE,
    build: (conversations) => query(conversations, where('status', '==', 'waiting'), orderBy('waitingSince')),
  });
}

/** The conversations for which `isIdleInWaiting` holds, as many as can be closed at once. */
export function getIdleWaitingQuery(scope: ProjectScope): QueryDefinition<WithId<Conversation>> {
  return defineQuery(getProjectCollection(scope, 'conversations'), {
    parameters: ['idleWaiting'],
    limit: LIMITS.conversationsPerClose,
    build: (conversations) =>
      query(conversations, where('status', '==', 'waiting'), where('unansweredSince', '==', null)),
  });
}

/** Newest first. */
export function getMessagesQuery(scope: ProjectScope, conversationId: string): QueryDefinition<WithId<Message>> {
  const conversation = getProjectDocument(scope, 'conversations', conversationId);
  return defineQuery(collection(conversation, 'messages').withConverter(createConverter<Message>()), {
    parameters: ['recent'],
    limit: MESSAGE_PAGE_SIZE,
    build: (messages) => query(messages, orderBy('sentAt', 'desc')),
  });
}
