import { DAY_MS, SAVED_REPLY_SCOPE, type Attachment } from '@tafaddal/domain';
import { ATTACHMENTS, setAttachmentDate } from '@server/features/attachments/attachment-store';
import { prepareAttachmentClaim } from '@server/features/attachments/message-attachments';
import { DELETE_ATTACHMENT } from '@server/features/attachments/tasks';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import type { Settings } from '@server/infrastructure/settings';
import { enqueueTask } from '@server/infrastructure/tasks/task';

/** A colleague's draft or offline queue may still need to copy a released file. */
const RELEASED_FILE_LIFETIME_MS = 7 * DAY_MS;

export function releaseFile(context: MemberTransaction, attachment: Attachment | null): void {
  if (!attachment) return;
  // Only its uploader can claim a file, so nobody can claim this one again.
  context.transaction.update(getDocumentRef(context.project.ref, ATTACHMENTS, attachment.id), { uploadedBy: null });
  const payload = { attachmentId: attachment.id, unlessClaimed: false };
  enqueueTask(context, DELETE_ATTACHMENT, payload, { delayMs: RELEASED_FILE_LIFETIME_MS });
}

/** Resolves `attachmentId`, which replaces `storedAttachment`. Call `replaceFile` after the transaction's last read. */
export async function prepareFileReplacement(
  context: MemberTransaction & { settings: Settings },
  { savedReplyId, attachmentId }: { savedReplyId: string; attachmentId: string | null },
  storedAttachment: Attachment | null,
): Promise<{ attachment: Attachment | null; replaceFile?(): void }> {
  if (attachmentId === storedAttachment?.id) return { attachment: storedAttachment };
  const { records, attachments, claimAttachments } = await prepareAttachmentClaim(context, {
    conversationId: SAVED_REPLY_SCOPE,
    messageId: savedReplyId,
    attachmentIds: attachmentId ? [attachmentId] : [],
  });
  return {
    attachment: attachments[0] ?? null,
    replaceFile() {
      releaseFile(context, storedAttachment);
      claimAttachments();
      for (const record of records) setAttachmentDate(context.transaction, record, null);
    },
  };
}
