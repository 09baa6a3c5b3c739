import { LIMITS, normalizeText, OperationError, type AuditValues, type SavedReply } from '@tafaddal/domain';
import { countDocuments, readDocument, readQuery } from '@server/infrastructure/firestore/read';
import { defineCollection, getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { assertRevision, reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { auditRecordEdit } from '@server/shared/record-audit-event';
import { prepareFileReplacement, releaseFile } from './saved-reply-file';

const SAVED_REPLIES = defineCollection<SavedReply>('savedReplies');

function getAuditValues({ shortcut, text, attachment }: SavedReply): AuditValues {
  return { shortcut, text, file: attachment ? (attachment.fileName ?? attachment.id) : '' };
}

export const saveSavedReply = defineMutation('saveSavedReply', async (context) => {
  const { input, project, transaction } = context;
  const { shortcut, text, attachmentId } = input;
  if (!text && !attachmentId) throw new OperationError('message_empty', 'text and attachmentId are both empty');
  const replies = getCollection(project.ref, SAVED_REPLIES);
  const ref = getDocumentRef(project.ref, SAVED_REPLIES, input.savedReplyId);
  const shortcutKey = normalizeText(shortcut);
  const [storedReply, [shortcutOwner]] = await Promise.all([
    readDocument(ref, transaction),
    readQuery(replies.where('shortcutKey', '==', shortcutKey).limit(1), transaction),
  ]);
  if (shortcutOwner && shortcutOwner.id !== ref.id) {
    throw new OperationError('shortcut_taken', `shortcut=${shortcut} belongs to savedReplyId=${shortcutOwner.id}`);
  }
  if (!storedReply && (await countDocuments(replies, transaction)) >= LIMITS.savedReplyCount) {
    throw new OperationError(
      'saved_reply_limit_reached',
      `projectId=${project.id} has limit=${LIMITS.savedReplyCount} saved replies`,
    );
  }
  const storedAttachment = storedReply?.attachment ?? null;
  // A stale edit may name a file that a colleague has replaced, which is a conflict and not a missing upload.
  if (attachmentId && attachmentId !== storedAttachment?.id) {
    assertRevision(storedReply, input.expectedRevision, ['shortcut', 'text', 'attachment']);
  }

  const { attachment, replaceFile } = await prepareFileReplacement(
    context,
    { savedReplyId: ref.id, attachmentId },
    storedAttachment,
  );
  const reply = reviseFields(storedReply, { shortcut, shortcutKey, text, attachment }, input.expectedRevision);
  transaction.set(ref, reply);
  replaceFile?.();
  const before = storedReply && getAuditValues(storedReply);
  await auditRecordEdit(context, 'saved_reply', { label: shortcut, before, after: getAuditValues(reply) });
  return { savedReplyId: ref.id };
});

export const deleteSavedReply = defineMutation('deleteSavedReply', async (context) => {
  const { input, project, transaction } = context;
  const reply = await readDocument(getDocumentRef(project.ref, SAVED_REPLIES, input.savedReplyId), transaction);
  if (!reply) return;
  assertRevision(reply, input.expectedRevision);
  transaction.delete(reply.ref);
  releaseFile(context, reply.attachment);
  await auditRecordEdit(context, 'saved_reply', { label: reply.shortcut, before: getAuditValues(reply), after: null });
});
