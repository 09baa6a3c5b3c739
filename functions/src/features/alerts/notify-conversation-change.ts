import { isNotificationCurrent, isNotificationEnabled } from '@tafaddal/domain';
import pMap from 'p-map';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { DELIVERY_CONCURRENCY, notifyUser } from './notify-user';
import { readRecipients } from './recipients';
import { NOTIFY_CONVERSATION_CHANGE } from './tasks';

export const notifyConversationChange = defineTaskHandler(NOTIFY_CONVERSATION_CHANGE, async (context) => {
  const { eventId, conversationId, project, triggers } = context.payload;
  const conversation = await readDocument(getDocumentRef(context.projectRef, CONVERSATIONS, conversationId));
  if (!conversation) return;

  const userIds = triggers.map(({ userId }) => userId);
  const candidateIds = userIds.every((userId) => userId !== null) ? userIds : undefined;
  await pMap(
    await readRecipients(context, [conversation], candidateIds),
    async ({ user }) => {
      const trigger = triggers.find(
        ({ kind, userId }) =>
          (userId === null || userId === user.id) &&
          isNotificationEnabled(user.notificationSettings, kind) &&
          isNotificationCurrent(kind, user.id, conversation),
      );
      if (trigger) await notifyUser(context, user, { eventId, kind: trigger.kind, project, conversation });
    },
    { concurrency: DELIVERY_CONCURRENCY, stopOnError: false },
  );
});
