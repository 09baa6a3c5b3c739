import { isIdleInWaiting, type ConversationState } from '../conversations/conversation';
import type { ConversationEvent } from '../conversations/transition';

/** Each kind is also the name of its switch in `NotificationSettings`. */
export type NotificationKind = 'handovers' | 'assignments' | 'messages' | 'failedReplies' | 'waitAlerts';

export type NotificationSetting = NotificationKind | 'waitAlertEmails';

/** A switch that is absent is on. */
export type NotificationSettings = Partial<Record<NotificationSetting, boolean>>;

export type NotificationPriority = 'silent' | 'normal' | 'urgent';

/** What an open app listens to. Its user can read it after losing access, so it holds no customer data. */
export interface UserNotification {
  kind: NotificationKind;
  priority: NotificationPriority;
  projectId: string;
  conversationId: string;
  createdAt: Date;
  /** The field of the collection's TTL policy. */
  expiresAt: Date;
}

export interface NotificationTrigger {
  kind: NotificationKind;
  /** Null addresses every member who may read the conversation. */
  userId: string | null;
}

interface ConversationChange {
  event: ConversationEvent;
  before: ConversationState;
  after: ConversationState;
  /** The member whose operation caused `event`, if any. */
  actorId?: string;
}

export function isNotificationEnabled(settings: NotificationSettings, name: NotificationSetting): boolean {
  return settings[name] ?? true;
}

export function isUrgent({ status, handoverReason }: ConversationState): boolean {
  return status === 'waiting' && handoverReason === 'urgent';
}

/** Turning the assistant off also hands over the conversations that it has answered, in which nobody waits. */
function isCustomerWaiting(state: ConversationState): boolean {
  return state.status === 'waiting' && !isIdleInWaiting(state);
}

/** The notifications that a change causes. A member whom several address gets only the first. */
export function deriveNotificationTriggers({
  event,
  before,
  after,
  actorId,
}: ConversationChange): NotificationTrigger[] {
  if (after.isBlocked) return [];
  const triggers: NotificationTrigger[] = [];
  if (event.type === 'reply_failed' && event.senderId) {
    triggers.push({ kind: 'failedReplies', userId: event.senderId });
  }

  const isHandover = (isCustomerWaiting(after) && !isCustomerWaiting(before)) || (isUrgent(after) && !isUrgent(before));
  // An assignee's deadline is the threshold, so the wait alert reports that handover.
  const isAlertDue = before.status === 'assigned' && event.type === 'handover' && event.reason === 'reply_overdue';
  if (isHandover && !isAlertDue) triggers.push({ kind: 'handovers', userId: null });

  const userId = after.status === 'assigned' ? after.assigneeId : null;
  if (userId && userId !== actorId) {
    const isNewAssignee = before.status !== 'assigned' || before.assigneeId !== userId;
    if (event.type === 'assign' && isNewAssignee) triggers.push({ kind: 'assignments', userId });
    if (after.inboundSequence > before.inboundSequence) triggers.push({ kind: 'messages', userId });
  }
  return triggers;
}

/** False once the conversation has left the state that a notification of `kind` reports to `userId`. */
export function isNotificationCurrent(
  kind: NotificationKind,
  userId: string,
  { status, assigneeId }: ConversationState,
): boolean {
  if (kind === 'handovers' || kind === 'waitAlerts') return status === 'waiting';
  return kind === 'failedReplies' || (status === 'assigned' && assigneeId === userId);
}
