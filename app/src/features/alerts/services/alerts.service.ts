import type { Alert, Conversation, Principal, Project, UserNotification, WithId } from '@tafaddal/domain';
import { collection, getDoc, orderBy, query, type Firestore } from 'firebase/firestore';
import { defineChannelScopedQuery } from '@/infrastructure/firestore/channel-scoped-query';
import {
  createConverter,
  getProjectCollection,
  getProjectDocument,
  type ProjectScope,
} from '@/infrastructure/firestore/collections';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';
import { listenToQuery } from '@/infrastructure/firestore/snapshot-listeners';
import { getProjectReference, getUserReference } from '@/infrastructure/session/session.service';

// Simultaneous alerts are announced together, so a few documents are enough.
const RECENT_ALERT_LIMIT = 5;

export function getRecentAlertsQuery(scope: ProjectScope, member: Principal): QueryDefinition<WithId<Alert>> {
  return defineChannelScopedQuery(getProjectCollection(scope, 'alerts'), member, {
    parameters: ['recent'],
    limit: RECENT_ALERT_LIMIT,
    build: (alerts) => query(alerts, orderBy('createdAt', 'desc')),
  });
}

export function getRecentNotificationsQuery(
  firestore: Firestore,
  userId: string,
): QueryDefinition<WithId<UserNotification>> {
  const notifications = collection(getUserReference(firestore, userId), 'notifications');
  return defineQuery(notifications.withConverter(createConverter<UserNotification>()), {
    parameters: ['recent'],
    limit: RECENT_ALERT_LIMIT,
    build: (source) => query(source, orderBy('createdAt', 'desc')),
  });
}

/** Reports the notifications that arrive after the listener's first result, oldest first. */
export function listenToNewNotifications(
  firestore: Firestore,
  userId: string,
  callback: (notification: UserNotification) => void,
): () => void {
  let knownIds: string[] | undefined;
  return listenToQuery(getRecentNotificationsQuery(firestore, userId).query, {
    onData({ items }) {
      const newItems = items.filter(({ id }) => knownIds && !knownIds.includes(id));
      knownIds = items.map(({ id }) => id);
      newItems.reverse().forEach(callback);
    },
    onUnreachable: () => undefined,
    // The rules refuse this listener only after the session has ended.
    onError: () => undefined,
  });
}

/** Reads under the rules, so it rejects if the user may no longer read the conversation. */
export async function readNotificationSubject(
  firestore: Firestore,
  { projectId, conversationId }: UserNotification,
): Promise<{ project?: Project; conversation?: Conversation }> {
  const scope = { firestore, projectId };
  const [project, conversation] = await Promise.all([
    getDoc(getProjectReference(scope)),
    getDoc(getProjectDocument(scope, 'conversations', conversationId)),
  ]);
  return { project: project.data(), conversation: conversation.data() };
}
