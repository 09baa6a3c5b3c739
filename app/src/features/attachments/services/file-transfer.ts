import { MINUTE_MS, OperationError, type Attachment } from '@tafaddal/domain';
import { toOperationError } from '@/infrastructure/api/operation-error';
import { readFileBytes } from '@/infrastructure/files/device-files';
import type { FirebaseClient } from '@/infrastructure/firebase/firebase-client';
import type { OutgoingFile } from './outgoing-file';

const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

/** Calls the `attachments` function with the user's ID token. Rejects only with `OperationError`. */
async function requestAttachment(
  { auth }: FirebaseClient,
  url: string,
  request: RequestInit = {},
): Promise<ArrayBuffer> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
  try {
    await auth.authStateReady();
    const headers = { ...request.headers, Authorization: `Bearer ${await auth.currentUser?.getIdToken()}` };
    const response = await fetch(url, { ...request, headers, signal: controller.signal });
    if (!response.ok) throw toOperationError((await response.json()).error);
    return await response.arrayBuffer();
  } catch (error) {
    throw toOperationError(error);
  } finally {
    clearTimeout(timer);
  }
}

export function downloadAttachment(firebase: FirebaseClient, attachment: Attachment): Promise<ArrayBuffer> {
  return requestAttachment(firebase, attachment.url);
}

/** Idempotent for one `attachmentId`. */
export async function uploadFile(
  firebase: FirebaseClient,
  { projectId, conversationId }: { projectId: string; conversationId: string },
  { attachmentId, mime, fileName, uri = '', savedFileId }: OutgoingFile,
): Promise<unknown> {
  const url = `${firebase.functionsUrl}/attachments/${projectId}/${conversationId}/${attachmentId}`;
  if (savedFileId) return requestAttachment(firebase, `${url}?copyOf=${savedFileId}`, { method: 'PUT' });

  const body = await readFileBytes(uri).catch(() => {
    throw new OperationError('attachment_unreadable', `cannot read the file of attachmentId=${attachmentId}`);
  });
  const query = fileName ? `?fileName=${encodeURIComponent(fileName)}` : '';
  return requestAttachment(firebase, url + query, { method: 'PUT', headers: { 'Content-Type': mime }, body });
}
