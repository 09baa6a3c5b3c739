import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { requireConversation } from '@server/shared/require-conversation';
import { readQuestionRecords } from './unanswered-questions';

export const dismissUnansweredQuestion = defineMutation('dismissUnansweredQuestion', async (context) => {
  await requireConversation(context, context.input.conversationId);
  for (const { ref } of await readQuestionRecords(context, context.input)) context.transaction.delete(ref);
});
