import { uploadFile } from '@/features/attachments/services/file-transfer';
import { callOperation } from '@/infrastructure/api/operation-client';
import { hasErrorReason } from '@/infrastructure/api/operation-error';
import type { FirebaseClient } from '@/infrastructure/firebase/firebase-client';
import type { QueuedSend } from './send-queue';
import { resolveFileUri } from './unsent-files';

/** Makes the requests that store `send` on the server. Each is idempotent, so the queue may repeat them all. */
export async function submitSend(firebase: FirebaseClient, send: QueuedSend): Promise<unknown> {
  const { projectId, conversationId, messageId, text, template, files, quote, lastSeenSequence } = send;
  if (send.isNote) return callOperation(firebase, 'addNote', { projectId, conversationId, noteId: messageId, text });
  await Promise.all(
    files.map(async (file) => uploadFile(firebase, send, { ...file, uri: await resolveFileUri(file) })),
  ).catch((error: unknown) => {
    // An earlier attempt may have stored the message before a takeover, which only `sendMessage` can tell.
    if (!hasErrorReason(error, 'permission_denied')) throw error;
  });
  const attachmentIds = files.map((file) => file.attachmentId);
  const input = { projectId, conversationId, messageId, text, template, attachmentIds, lastSeenSequence };
  return callOperation(firebase, 'sendMessage', { ...input, quotedMessageId: quote?.id, skipIfStored: true });
}
