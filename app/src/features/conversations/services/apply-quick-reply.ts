import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';
import { createId } from '@/infrastructure/api/create-id';
import { addDraftFile } from './attach-files';
import { getDraft, updateDraft, type ReplyTarget } from './drafts.store';
import type { QuickReply } from './quick-replies';
import { enqueueSend } from './send-queue.store';

function createFileCopies({ attachment, isSendable }: QuickReply): OutgoingFile[] {
  if (!attachment || !isSendable) return [];
  return [
    { attachmentId: createId(), savedFileId: attachment.id, mime: attachment.mime, fileName: attachment.fileName },
  ];
}

/** Appends `reply` to the draft. */
export function insertQuickReply(target: ReplyTarget, reply: QuickReply): void {
  updateDraft(target, ({ text }) => ({ text: [text.trimEnd(), reply.text].filter(Boolean).join('\n') }));
  for (const file of createFileCopies(reply)) addDraftFile(target, file);
}

/** Sends `reply` with the draft's quote. The draft keeps its text and files. */
export function sendQuickReply(target: ReplyTarget, reply: QuickReply): void {
  enqueueSend({ ...target, text: reply.text, files: createFileCopies(reply), quote: getDraft(target).quote });
  updateDraft(target, () => ({ quote: undefined }));
}
