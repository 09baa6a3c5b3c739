import {
  deriveActivity,
  deriveNotificationTriggers,
  transitionConversation,
  type Conversation,
  type ConversationEvent,
} from '@tafaddal/domain';
import { randomUUID } from 'node:crypto';
import { NOTIFY_CONVERSATION_CHANGE } from '@server/features/alerts/tasks';
import { appendAnalyticsEvent } from '@server/features/analytics/append-analytics-event';
import { ACTIVITIES } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { deleteRecordDraft } from './record-draft';

/** Writes the transition for `event` together with `otherChanges`, and returns the updated conversation. */
export function applyConversationEvent(
  context: ProjectTransaction & { caller?: { userId: string } },
  conversation: Stored<Conversation>,
  event: ConversationEvent,
  otherChanges: Partial<Conversation> = {},
): Stored<Conversation> {
  const { transaction, project, now } = context;
  const transition = transitionConversation(conversation, event, { now, waitThresholdMin: project.waitThresholdMin });
  const changes = { ...otherChanges, ...transition.changes };
  const endsTopic = changes.status === 'closed' || changes.status === 'assigned' || event.type === 'reply_failed';
  if (conversation.topic && endsTopic) changes.topic = null;
  if (changes.status === 'closed') deleteRecordDraft(context, conversation);
  if (Object.keys(changes).length > 0) transaction.update(conversation.ref, changes);
  for (const analyticsEvent of transition.analyticsEvents) appendAnalyticsEvent(context, analyticsEvent);
  const activity = deriveActivity(conversation, event, { actorUserId: context.caller?.userId ?? null, now });
  if (activity) transaction.create(getDocumentRef(conversation.ref, ACTIVITIES), activity);

  const after = { ...conversation, ...changes };
  const triggers = deriveNotificationTriggers({ event, before: conversation, after, actorId: context.caller?.userId });
  if (triggers.length > 0) {
    const { name, type, timezone, hours, hoursExceptions = [] } = project;
    enqueueTask(context, NOTIFY_CONVERSATION_CHANGE, {
      eventId: randomUUID(),
      conversationId: after.id,
      project: { name, type, timezone, hours, hoursExceptions },
      triggers,
    });
  }
  return after;
}
