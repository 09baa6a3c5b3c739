import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';

/** To a member with a limited inbox, the rules deny a deleted conversation exactly as they deny a colleague's. */
export const findErasedConversations = defineProcedure('findErasedConversations', async ({ project, input }) => {
  const conversations = await readDocuments(
    input.conversationIds.map((id) => getDocumentRef(project.ref, CONVERSATIONS, id)),
  );
  return { conversationIds: input.conversationIds.filter((_id, index) => !conversations[index]) };
});
