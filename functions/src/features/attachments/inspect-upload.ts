import {
  findMediaRefusal,
  LEGACY_OFFICE_MIME_TYPES,
  LIMITS,
  OperationError,
  VOICE_REPLY_MIME,
  type Attachment,
  type ChannelKind,
} from '@tafaddal/domain';
import { isUtf8 } from 'node:buffer';
import { readAudioMetadata } from './read-audio-metadata';
import { sniffMime } from './sniff-mime';

/** Plain text has no signature and the legacy Office formats share one, so `declaredMime` decides for those. */
async function detectUploadMime(bytes: Buffer, declaredMime: string): Promise<string> {
  if (declaredMime === 'text/plain' && bytes.length > 0 && isUtf8(bytes)) return declaredMime;
  const mime = await sniffMime(bytes, declaredMime);
  if (mime === 'application/x-cfb' && LEGACY_OFFICE_MIME_TYPES.includes(declaredMime)) return declaredMime;
  return mime === 'audio/x-m4a' ? VOICE_REPLY_MIME : mime;
}

/** Throws unless a channel of `channelKind` takes the file. If that is null, any channel suffices. */
export async function inspectUpload(
  { bytes, mime: declaredMime }: { bytes: Buffer; mime: string },
  channelKind: ChannelKind | null,
): Promise<Pick<Attachment, 'mime' | 'durationSeconds'>> {
  const byteCount = bytes.length;
  if (byteCount > LIMITS.outgoingAttachmentBytes) {
    throw new OperationError(
      'attachment_too_large',
      `byteCount=${byteCount} exceeds limit=${LIMITS.outgoingAttachmentBytes}`,
    );
  }
  const mime = await detectUploadMime(bytes, declaredMime);
  const refusal = findMediaRefusal(channelKind, { mime, byteCount });
  if (refusal) {
    throw new OperationError(
      refusal,
      `mime=${mime} with byteCount=${byteCount} cannot be sent on channelKind=${channelKind}`,
    );
  }
  if (mime !== VOICE_REPLY_MIME) return { mime };

  const audio = await readAudioMetadata(bytes);
  if (audio?.codec === 'aac') return { mime, durationSeconds: audio.durationSeconds };
  throw new OperationError(
    'attachment_type_unsupported',
    `mime=${mime} must hold one AAC track, not codec=${audio?.codec}`,
  );
}
