import { OperationError, type Attachment, type Message } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { InboundMedia } from '@server/infrastructure/channels/inbound-event';
import { CONVERSATIONS, getParentProjectRef, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { MemberTransaction, ProjectTransaction } from '@server/infrastructure/operations/context';
import type { Settings } from '@server/infrastructure/settings';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { ATTACHMENTS, getAttachmentStore, type AttachmentRecord } from './attachment-store';
import { getAttachmentUrl } from './attachment-urls';
import { DELETE_ATTACHMENT, DOWNLOAD_ATTACHMENT } from './tasks';

interface MessageKey {
  conversationId: string;
  messageId: string;
}

/** Returns a message's attachments. It claims each uploaded one, enqueues each other's download, and reads nothing. */
export function createInboundAttachments(
  context: ProjectTransaction & { settings: Settings },
  { channelId, conversationId, messageId }: MessageKey & { channelId: string },
  media: InboundMedia[],
): Attachment[] {
  const { settings, project, transaction } = context;
  return media.map(({ source, mime, fileName, isUploaded }, index) => {
    const attachmentId = isUploaded ? source : createHashedId(conversationId, messageId, String(index));
    if (isUploaded) transaction.update(getDocumentRef(project.ref, ATTACHMENTS, source), { conversationId, messageId });
    else enqueueTask(context, DOWNLOAD_ATTACHMENT, { attachmentId, channelId, conversationId, messageId, source });
    const url = getAttachmentUrl(settings, { projectId: project.id, conversationId, attachmentId });
    return { id: attachmentId, url, mime, fileName, state: isUploaded ? 'stored' : 'pending' };
  });
}

/** Resolves the caller's uploads for a message. `claimAttachments` must be called after the transaction's last read. */
export async function prepareAttachmentClaim(
  context: MemberTransaction & { settings: Settings },
  { conversationId, messageId, attachmentIds = [] }: MessageKey & { attachmentIds?: string[] },
): Promise<{ records: Stored<AttachmentRecord>[]; attachments: Attachment[]; claimAttachments(): void }> {
  const { project, caller, transaction } = context;
  const store = getAttachmentStore(project.ref);
  const records = await Promise.all(
    [...new Set(attachmentIds)].map((id) => store.requireRecord(id, conversationId, transaction)),
  );
  for (const record of records) {
    if (record.uploadedBy !== caller.userId || (record.messageId ?? messageId) !== messageId) {
      throw new OperationError(
        'not_found',
        `attachmentId=${record.id} is not an unclaimed upload of userId=${caller.userId}`,
      );
    }
  }
  return {
    records,
    attachments: records.map(({ id, mime, fileName, durationSeconds }) => ({
      id,
      url: getAttachmentUrl(context.settings, { projectId: project.id, conversationId, attachmentId: id }),
      mime,
      fileName,
      ...(durationSeconds && { durationSeconds }),
      state: 'stored',
    })),
    claimAttachments: () => records.forEach(({ ref }) => transaction.update(ref, { messageId })),
  };
}

/** Deletes the bytes of `attachments`, which the same transaction must remove from their message. */
export function enqueueAttachmentDeletions(context: ProjectTransaction, attachments: Attachment[]): void {
  for (const { id } of attachments) enqueueTask(context, DELETE_ATTACHMENT, { attachmentId: id, unlessClaimed: false });
}

export async function readAttachmentMessage(
  { ref, conversationId, messageId }: Stored<AttachmentRecord>,
  transaction: Transaction,
): Promise<Stored<Message> | null> {
  if (!messageId) return null;
  const conversationRef = getDocumentRef(getParentProjectRef(ref), CONVERSATIONS, conversationId);
  return readDocument(getDocumentRef(conversationRef, MESSAGES, messageId), transaction);
}
