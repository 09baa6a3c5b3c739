import {
  DAY_MS,
  isUrgent,
  isWithinBusinessHours,
  type Conversation,
  type NotificationKind,
  type NotificationPriority,
  type User,
  type UserNotification,
} from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { createDocumentOnce } from '@server/infrastructure/firestore/create-once';
import type { Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import { composeNotificationText } from './alert-texts';
import { sendPush } from './send-push';
import type { NotifyingProject } from './tasks';

export const DELIVERY_CONCURRENCY = 16;
/** Longer than a task's retries. */
export const CLAIM_LIFETIME_MS = 2 * DAY_MS;

/** A subcollection of a user. Each document is also the claim that keeps a repeated task from pushing twice. */
export const NOTIFICATIONS = defineCollection<UserNotification>('notifications');

interface NotificationRequest {
  /** The same in every run of one task. */
  eventId: string;
  kind: NotificationKind;
  project: NotifyingProject;
  conversation: Stored<Conversation>;
}

function getPriority({ project, conversation }: NotificationRequest, now: Date): NotificationPriority {
  if (isUrgent(conversation)) return 'urgent';
  // A project that has not entered its hours is never known to be closed.
  return project.hours.length === 0 || isWithinBusinessHours(now, project) ? 'normal' : 'silent';
}

/** Notifies the user's open apps, and then their devices. A failed push is not retried, since the app shows it anyway. */
export async function notifyUser(
  dependencies: Dependencies,
  user: Stored<User>,
  request: NotificationRequest,
): Promise<void> {
  const { eventId, kind, project, conversation } = request;
  const now = dependencies.clock.now();
  const fields = {
    projectId: conversation.projectId,
    conversationId: conversation.id,
    priority: getPriority(request, now),
  };
  const ref = getDocumentRef(user.ref, NOTIFICATIONS, createHashedId(eventId, conversation.id));
  const timestamps = { createdAt: now, expiresAt: addMilliseconds(now, CLAIM_LIFETIME_MS) };
  if (!(await createDocumentOnce(ref, { ...fields, ...timestamps, kind }))) return;
  const text = composeNotificationText(user.locale, { kind, project, conversation, now });
  await sendPush(dependencies, user.id, { ...fields, ...text });
}
