import { transitionConversation, type Conversation, type ConversationEvent } from '@tafaddal/domain';
import { appendAnalyticsEvent } from '@server/features/analytics/append-analytics-event';
import type { Stored } from '@server/infrastructure/firestore/read';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

/** Writes the transition for `event` together with `otherChanges`, and returns the updated conversation. */
export function applyConversationEvent(
  context: ProjectTransaction,
  conversation: Stored<Conversation>,
  event: ConversationEvent,
  otherChanges: Partial<Conversation> = {},
): Stored<Conversation> {
  const { transaction, project, now } = context;
  const transition = transitionConversation(conversation, event, { now, waitThresholdMin: project.waitThresholdMin });
  const changes = { ...otherChanges, ...transition.changes };
  // The assistant's topic ends when the conversation closes or a person takes it.
  if (conversation.topic && (changes.status === 'closed' || changes.status === 'assigned')) changes.topic = null;
  if (Object.keys(changes).length > 0) transaction.update(conversation.ref, changes);
  for (const analyticsEvent of transition.analyticsEvents) appendAnalyticsEvent(context, analyticsEvent);
  return { ...conversation, ...changes };
}
