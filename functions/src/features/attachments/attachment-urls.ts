import { MINUTE_MS } from '@tafaddal/domain';
import type { Request } from 'firebase-functions/v2/https';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { createKeyedHash, isSameSecret } from '@server/infrastructure/hash';
import type { Settings } from '@server/infrastructure/settings';

const SIGNATURE_LIFETIME_MS = 15 * MINUTE_MS;

export interface AttachmentKey {
  projectId: string;
  conversationId: string;
  attachmentId: string;
}

export function getAttachmentUrl(settings: Settings, key: AttachmentKey): string {
  return `${settings.FUNCTIONS_URL}/attachments/${key.projectId}/${key.conversationId}/${key.attachmentId}`;
}

function createSignature(settings: Settings, key: AttachmentKey, expiresAtMs: number): string {
  return createKeyedHash(settings.SIGNING_SECRET, 'attachment', getAttachmentUrl(settings, key), String(expiresAtMs));
}

/** For a provider that fetches a file instead of accepting an upload. */
export function createSignedUrl({ settings, clock }: Dependencies, key: AttachmentKey): string {
  const expires = clock.now().getTime() + SIGNATURE_LIFETIME_MS;
  return `${getAttachmentUrl(settings, key)}?expires=${expires}&signature=${createSignature(settings, key, expires)}`;
}

export function hasValidSignature(
  { settings, clock }: Dependencies,
  key: AttachmentKey,
  { expires, signature }: Request['query'],
): boolean {
  if (typeof expires !== 'string' || typeof signature !== 'string') return false;
  const expiresAtMs = Number(expires);
  return expiresAtMs > clock.now().getTime() && isSameSecret(signature, createSignature(settings, key, expiresAtMs));
}
