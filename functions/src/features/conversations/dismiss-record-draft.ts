import { PROJECT_RECORD_KINDS } from '@tafaddal/domain';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { assertRecordAccess } from '@server/shared/assert-record-access';
import { requireConversation } from '@server/shared/require-conversation';
import { deleteRecordDraft } from './record-draft';

/** A draft that has replaced `draftId` stays. */
export const dismissRecordDraft = defineMutation('dismissRecordDraft', async (context) => {
  const { caller, project, input } = context;
  assertRecordAccess(caller, PROJECT_RECORD_KINDS[project.type]);
  const conversation = await requireConversation(context, input.conversationId);
  if (conversation.draftId === input.draftId) deleteRecordDraft(context, conversation);
});
