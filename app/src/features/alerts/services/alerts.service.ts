import {
  SECOND_MS,
  type Alert,
  type Conversation,
  type Principal,
  type Project,
  type UserNotification,
  type WithId,
} from '@tafaddal/domain';
import type { LazyFirestore } from '@/infrastructure/firebase/firebase-client';
import { defineChannelScopedQuery } from '@/infrastructure/firestore/channel-scoped-query';
import { getProjectCollection, getProjectDocument, type ProjectScope } from '@/infrastructure/firestore/collections';
import { startListener, type ListenerSource } from '@/infrastructure/firestore/listener-registry';
import { collection, orderBy, query } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';
import type { SnapshotObserver } from '@/infrastructure/firestore/sdk/snapshot-listeners';
import { getProjectReference, getUserReference } from '@/infrastructure/session/session.service';

// Simultaneous alerts are announced together, so a few documents are enough.
const RECENT_ALERT_LIMIT = 5;
const RETRY_DELAY_MS = 30 * SECOND_MS;

export function getRecentAlertsQuery(scope: ProjectScope, member: Principal): QueryDefinition<WithId<Alert>> {
  return defineChannelScopedQuery(getProjectCollection(scope, 'alerts'), member, {
    parameters: ['recent'],
    limit: RECENT_ALERT_LIMIT,
    build: (alerts) => query(alerts, orderBy('createdAt', 'desc')),
  });
}

export function getRecentNotificationsQuery(
  firestore: LazyFirestore,
  userId: string,
): QueryDefinition<WithId<UserNotification>> {
  const notifications = collection<WithId<UserNotification>>(getUserReference(firestore, userId), 'notifications');
  return defineQuery(notifications, {
    parameters: ['recent'],
    limit: RECENT_ALERT_LIMIT,
    build: (source) => query(source, orderBy('createdAt', 'desc')),
  });
}

/** Reports the notifications that arrive after the listener's first result, oldest first. */
export function listenToNewNotifications(
  firestore: LazyFirestore,
  userId: string,
  callback: (notification: UserNotification) => void,
): () => void {
  let knownIds: string[] | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const source: ListenerSource<WithId<UserNotification>[]> = {
    firestore,
    listen: (connection, observer) =>
      connection.listenToQuery(getRecentNotificationsQuery(firestore, userId), observer),
  };
  const observer: SnapshotObserver<WithId<UserNotification>[]> = {
    onData(items) {
      const newItems = items.filter(({ id }) => knownIds && !knownIds.includes(id));
      knownIds = items.map(({ id }) => id);
      newItems.reverse().forEach(callback);
    },
    onUnreachable: () => undefined,
    // The SDK's download has failed, or the session has ended, in which case the caller stops this listener.
    onError() {
      retryTimer = setTimeout(() => (listener = startListener(source, observer)), RETRY_DELAY_MS);
    },
  };
  let listener = startListener(source, observer, { isDeferred: true });
  return () => {
    clearTimeout(retryTimer);
    listener.unsubscribe();
  };
}

/** Reads under the rules, so it rejects if the user may no longer read the conversation. */
export async function readNotificationSubject(
  firestore: LazyFirestore,
  { projectId, conversationId }: UserNotification,
): Promise<{ project?: Project; conversation?: Conversation }> {
  const scope = { firestore, projectId };
  const connection = await firestore.connect();
  const [project, conversation] = await Promise.all([
    connection.readDocument(getProjectReference(scope)),
    connection.readDocument(getProjectDocument(scope, 'conversations', conversationId)),
  ]);
  return { project, conversation };
}
