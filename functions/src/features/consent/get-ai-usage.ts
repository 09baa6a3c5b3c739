import { countRequestsToday } from '../../infrastructure/ai/daily-limit';
import { CONVERSATIONS } from '../../infrastructure/firestore/collections';
import { countDocuments } from '../../infrastructure/firestore/read';
import { getCollection } from '../../infrastructure/firestore/references';
import { defineProcedure } from '../../infrastructure/operations/define-operation';

export const getAiUsage = defineProcedure('getAiUsage', async ({ project, now }) => {
  const [botConversationCount, requestCountToday] = await Promise.all([
    countDocuments(getCollection(project.ref, CONVERSATIONS).where('status', '==', 'bot')),
    countRequestsToday(project, now),
  ]);
  return { botConversationCount, requestCountToday };
});
