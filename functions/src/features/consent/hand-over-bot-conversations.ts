import { hasUnansweredMessage, isAssistantActive } from '@tafaddal/domain';
import { FieldPath, type Transaction } from 'firebase-admin/firestore';
import { applyConversationEvent } from '@server/features/conversations/apply-conversation-event';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineTaskHandler, type TaskContext } from '@server/infrastructure/tasks/task-handler';
import { readAssistantChannels } from './assistant-channels';
import { HAND_OVER_BOT_CONVERSATIONS } from './tasks';

const BATCH_SIZE = 200;

/** Returns the cursor of the next batch, or undefined after the last one. */
async function handOverBatch(
  { clock, aiDisclosure, projectRef, payload: { channelId } }: TaskContext<{ channelId: string | null }>,
  transaction: Transaction,
  cursor: string | undefined,
): Promise<string | undefined> {
  const project = await readDocument(projectRef, transaction);
  if (!project) return undefined;
  const context = { transaction, project, now: clock.now() };

  let query = getCollection(projectRef, CONVERSATIONS).where('status', '==', 'bot').orderBy(FieldPath.documentId());
  if (channelId) query = query.where('channelId', '==', channelId);
  if (cursor) query = query.startAfter(cursor);
  const [conversations, channels] = await Promise.all([
    readQuery(query.limit(BATCH_SIZE), transaction),
    readAssistantChannels(context),
  ]);

  // A retry may run after the assistant was turned on again.
  const activeChannels = channels.filter((channel) => isAssistantActive(project, channel, aiDisclosure.disclosureId));
  const reason = channelId ? 'assistant_off' : 'consent_withdrawn';
  for (const conversation of conversations) {
    if (activeChannels.some(({ id }) => id === conversation.channelId)) continue;
    if (channelId && !hasUnansweredMessage(conversation)) continue;
    applyConversationEvent(context, conversation, { type: 'handover', reason });
  }
  return conversations[BATCH_SIZE - 1]?.id;
}

export const handOverBotConversations = defineTaskHandler(HAND_OVER_BOT_CONVERSATIONS, async (context) => {
  let cursor: string | undefined;
  do {
    cursor = await context.db.runTransaction((transaction) => handOverBatch(context, transaction, cursor));
  } while (cursor);
});
