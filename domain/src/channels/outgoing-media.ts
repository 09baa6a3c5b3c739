import { LIMITS } from '../limits';
import { CHANNEL_CAPABILITIES, type OutgoingMediaType } from './capabilities';
import type { ChannelKind } from './channel';

export type MediaRefusal = 'attachment_type_unsupported' | 'attachment_too_large';

/** The JPEG quality of a resized photo. */
export const PHOTO_QUALITY = 0.8;
/** Replaces transparency, which JPEG would turn black. */
export const PHOTO_BACKDROP = 'white';

interface PhotoSize {
  width: number;
  height: number;
}

export function getMediaType(mime: string): OutgoingMediaType {
  const [type] = mime.split('/');
  return type === 'image' || type === 'audio' ? type : 'document';
}

/** Why a channel of `kind` does not take the file. A null `kind` asks whether any channel takes it. */
export function findMediaRefusal(
  kind: ChannelKind | null,
  { mime, byteCount }: { mime: string; byteCount: number },
): MediaRefusal | null {
  const channels = kind ? [CHANNEL_CAPABILITIES[kind]] : Object.values(CHANNEL_CAPABILITIES);
  const capabilities = channels
    .flatMap(({ media }) => Object.values(media))
    .filter(({ mimeTypes }) => mimeTypes.includes(mime));
  if (capabilities.length === 0) return 'attachment_type_unsupported';
  return capabilities.some(({ maxBytes }) => byteCount <= maxBytes) ? null : 'attachment_too_large';
}

/** Scales down, never up, so that the longer side is at most `LIMITS.photoSidePixels`. */
export function fitPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, LIMITS.photoSidePixels / Math.max(width, height));
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
}
