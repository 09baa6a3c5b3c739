import { MINUTE_MS, OperationError, type Attachment } from '@tafaddal/domain';
import { toOperationError } from '@/infrastructure/api/operation-error';
import type { FirebaseClient } from '@/infrastructure/firebase/firebase-client';
import { readLocalFile } from './local-files';
import { resolvePhotoUri } from './local-photos';
import type { LocalPhoto, OutgoingMessage } from './send-queue';

const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

/** Calls the `attachments` function with the user's ID token. Rejects only with `OperationError`. */
async function requestAttachment(
  { auth }: FirebaseClient,
  url: string,
  request: RequestInit = {},
): Promise<ArrayBuffer> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
  try {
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
export async function uploadPhoto(
  firebase: FirebaseClient,
  { projectId, conversationId }: OutgoingMessage,
  photo: LocalPhoto,
): Promise<void> {
  const { attachmentId, mime } = photo;
  const body = await readLocalFile(await resolvePhotoUri(photo)).catch(() => {
    throw new OperationError('attachment_unreadable', `cannot read the file of attachmentId=${attachmentId}`);
  });
  const url = `${firebase.functionsUrl}/attachments/${projectId}/${conversationId}/${attachmentId}`;
  await requestAttachment(firebase, url, { method: 'PUT', headers: { 'Content-Type': mime }, body });
}
