import { countRequestsToday } from '@server/infrastructure/ai/daily-limit';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { countDocuments } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';

export const getAiUsage = defineProcedure('getAiUsage', async ({ project, now }) => {
  const [botConversationCount, requestCountToday] = await Promise.all([
    countDocuments(getCollection(project.ref, CONVERSATIONS).where('status', '==', 'bot')),
    countRequestsToday(project, now),
  ]);
  return { botConversationCount, requestCountToday };
});
