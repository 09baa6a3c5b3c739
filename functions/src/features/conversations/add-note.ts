import { getActivityTime, OperationError, type Conversation } from '@tafaddal/domain';
import { ACTIVITIES } from '@server/infrastructure/firestore/collections';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { requireConversation } from '@server/shared/require-conversation';

/** Idempotent; reads and then writes. It leaves the conversation as it is, so a note is neither answer nor preview. */
export async function storeNote(
  { transaction, caller, now }: MemberTransaction,
  conversation: Stored<Conversation>,
  { noteId, text }: { noteId: string; text: string },
): Promise<void> {
  const ref = getDocumentRef(conversation.ref, ACTIVITIES, noteId);
  const storedNote = await readDocument(ref, transaction);
  if (storedNote?.text === text && storedNote.actorUserId === caller.userId) return;
  if (storedNote) throw new OperationError('edit_conflict', `noteId=${noteId} identifies another note`);
  transaction.create(ref, {
    type: 'note',
    actorUserId: caller.userId,
    text,
    createdAt: getActivityTime(conversation, now),
  });
}

export const addNote = defineMutation('addNote', async (context) => {
  await storeNote(context, await requireConversation(context, context.input.conversationId), context.input);
});
