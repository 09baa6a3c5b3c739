import { SECOND_MS, type ErrorReason, type ReceiptState } from '@tafaddal/domain';
import { CHAT_PATH } from './page';
import type { NewVisitorMessage, VisitorMessage, VisitorMessagePage } from './protocol';
import { createStoredValue } from './stored-value';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const FILE_TIMEOUT_MS = 180 * SECOND_MS;

const visitorToken = createStoredValue<string | null>(CHAT_PATH, 'token', null);

class ApiError extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
  ) {
    super(message);
  }
}

/** Null for a network error or a timeout. */
export function getErrorReason(error: unknown): ErrorReason | null {
  return error instanceof ApiError ? error.reason : null;
}

async function requestApi(path: string, body?: object, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Response> {
  const response = await fetch(`${CHAT_PATH}/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${visitorToken.get() ?? ''}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (response.ok) return response;
  const { error } = (await response.json()) as { error: { message: string; details: { reason: ErrorReason } } };
  // The server's signing secret has changed, so the next message starts a new conversation.
  if (error.details.reason === 'unauthenticated') visitorToken.set(null);
  throw new ApiError(error.details.reason, error.message);
}

async function requestJson<Result>(path: string, body?: object): Promise<Result> {
  return (await requestApi(path, body)).json() as Promise<Result>;
}

export function hasConversation(): boolean {
  return visitorToken.get() !== null;
}

/** A visitor gets their token with their first message, so that opening the page stores nothing. */
export async function postMessage(message: NewVisitorMessage): Promise<Pick<VisitorMessage, 'sentAt'>> {
  if (!hasConversation()) {
    const { token } = await requestJson<{ token: string }>('visitors', {});
    // Another tab may have stored its token during the request.
    visitorToken.set(visitorToken.get() ?? token);
  }
  return (await requestApi('messages', message, message.photoBase64 ? FILE_TIMEOUT_MS : undefined)).json();
}

export function fetchMessages(since?: string): Promise<VisitorMessagePage> {
  return requestJson(since ? `messages?since=${since}` : 'messages');
}

export function fetchOlderMessages(before: string): Promise<VisitorMessagePage> {
  return requestJson(`messages?before=${before}`);
}

export async function fetchFile(fileId: string): Promise<Blob> {
  return (await requestApi(`files/${fileId}`, undefined, FILE_TIMEOUT_MS)).blob();
}

export async function postReceipt(deliveryState: ReceiptState, until: string): Promise<void> {
  await requestApi('receipts', { deliveryState, until });
}

export async function postDetails(details: { name: string; phone: string }): Promise<void> {
  await requestApi('details', details);
}
